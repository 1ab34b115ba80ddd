from tests.support.invites import read_invite_code


async def assign_driver(manager, vehicles, driver_id):
    body = {"vehicleIds": [vehicle["id"] for vehicle in vehicles], "driverId": None}
    if driver_id:
        body["driverId"] = str(driver_id)
    return await manager.put("/fleet/assignments", json=body)


async def accept_invite(harness, email, name="Dana Okafor"):
    """Sign up with `email` and accept the newest invite mailed to it."""
    code = await read_invite_code(harness, email)
    account = await harness.create_account(email=email, name=name)
    await account.post_json("/invites/accept", code=code)
    return account


async def list_items(manager, path, **params):
    return (await manager.get_json(f"/fleet/{path}", **params))["items"]


async def list_all_pages(manager, path, **params):
    page = await manager.get_json(f"/fleet/{path}", **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await manager.get_json(f"/fleet/{path}", **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def import_file(manager, content, **params):
    content = content.encode() if isinstance(content, str) else content
    files = {"file": ("vans.csv", content, "text/csv")}
    return await manager.post("/fleet/vehicles/import", files=files, params=params)


async def list_alert_push_ids(harness, account):
    return [str(push.alert_id) for push in await harness.list_pushes(account) if push.alert_id]

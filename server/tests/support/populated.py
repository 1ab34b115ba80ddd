"""An account that has one of every resource."""

from tests.support.invites import read_invite_code
from tests.support.stickers import ADDRESS, create_sticker, place_order


async def create_populated_account(harness, marker):
    """Return a Business account whose name, e-mail, plates and addresses contain `marker`.

    Its `resource_ids` has an ID for each kind of resource, keyed by the API's parameter name.
    """
    account = await harness.create_account(
        tier="business", name=f"{marker} Person", email=f"{marker.lower()}@example.com"
    )
    account.vehicle = vehicle = await account.create_vehicle(plate=f"{marker.upper()} 1")
    address = ADDRESS | {"name": f"{marker} Person", "line1": f"12 {marker} Lane"}
    await account.patch_json("/gift", address=address)
    await account.patch_json("/fleet", name=f"{marker} Couriers")
    sticker = await create_sticker(harness)
    await account.post_json(
        "/stickers/link", stickerCode=sticker.short_code, vehicleId=vehicle["id"]
    )
    alert_id = await harness.send_alert(vehicle)
    await account.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")

    driver = await harness.add_member(account, "driver", [vehicle])
    other_owner = await harness.create_account(tier="ultimate")
    shared_vehicle = await other_owner.create_vehicle()
    await other_owner.post_json(
        "/recipients", email=account.email, vehicleIds=[shared_vehicle["id"]]
    )
    invite_code = await read_invite_code(harness, account.email)
    await account.post_json("/invites/accept", code=invite_code)

    async def find_first_id(path):
        return (await account.get_json(path))["items"][0]["id"]

    recipient = await account.post_json(
        "/recipients", email=f"{marker.lower()}.friend@example.com", vehicleIds=[vehicle["id"]]
    )
    reply = await account.post_json("/quick-replies", text="Coming now")
    account.secrets = [account.token, invite_code, vehicle["qrToken"], vehicle["shortCode"]]
    account.resource_ids = {
        "alert_id": alert_id,
        "block_id": await find_first_id("/blocks"),
        "device_id": await account.register_device(),
        "driver_id": str(driver.membership_id),
        "fleet_id": (await account.get_json("/account"))["fleetId"],
        "ids": reply["id"],
        "member_id": str(driver.membership_id),
        "membership_id": await find_first_id("/memberships"),
        "order_id": (await place_order(account, vehicle, address=address))["id"],
        "quick_reply_id": reply["id"],
        "recipient_id": recipient["id"],
        "reply_id": reply["id"],
        "session_id": await find_first_id("/account/sessions"),
        "sticker_id": str(sticker.id),
        "vehicle_id": vehicle["id"],
        "vehicle_ids": vehicle["id"],
    }
    return account

async def send_ordered_alerts(harness, vehicles):
    alert_ids = []
    for vehicle in vehicles:
        harness.skip_time(seconds=1)
        alert_ids.append(await harness.send_alert(vehicle))
    return alert_ids


async def read_all_pages(account, limit):
    page = await account.get_json("/alerts", limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = await account.get_json("/alerts", limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    return [item["id"] for item in items]


async def test_pages_merge_owned_and_shared_alerts_newest_first(harness):
    partner = await harness.create_account(tier="ultimate")
    shared_vehicle = await partner.create_vehicle("Camper")
    user = await harness.add_member(partner, "recipient", [shared_vehicle])
    own_vehicle = await user.create_vehicle()
    alert_ids = await send_ordered_alerts(harness, [own_vehicle, shared_vehicle] * 3)

    assert await read_all_pages(user, limit=2) == alert_ids[::-1]


async def test_pages_lose_no_alert_with_the_same_timestamp(harness, owner, vehicle):
    alert_ids = [await harness.send_alert(vehicle) for _ in range(5)]

    assert sorted(await read_all_pages(owner, limit=2)) == sorted(alert_ids)


async def test_vehicle_filter_omits_other_vehicles(harness):
    owner = await harness.create_account(tier="premium")
    hatch, camper = await owner.create_vehicle(), await owner.create_vehicle("Camper")
    _, camper_alert_id = await send_ordered_alerts(harness, [hatch, camper])

    alerts = await owner.list_alerts(vehicleId=camper["id"])

    assert [alert["id"] for alert in alerts] == [camper_alert_id]


async def test_status_filter_omits_other_statuses(harness, owner, vehicle):
    resolved_id, _ = await send_ordered_alerts(harness, [vehicle, vehicle])
    await owner.post_json(f"/alerts/{resolved_id}/resolve")

    assert [alert["id"] for alert in await owner.list_alerts(status="resolved")] == [resolved_id]


async def test_unread_count_omits_answered_alerts(harness, owner, vehicle):
    answered_id, *_ = await send_ordered_alerts(harness, [vehicle] * 3)
    await owner.post_json(f"/alerts/{answered_id}/acknowledge")

    assert await owner.get_json("/alerts/unread-count") == {"count": 2}


async def test_alert_has_the_time_of_the_scan_that_led_to_it(harness, owner, vehicle):
    scanner = harness.create_scanner()
    await scanner.get(f"/s/{vehicle['qrToken']}", headers={"User-Agent": "Mozilla/5.0"})
    harness.skip_time(seconds=90)

    await harness.send_alert(vehicle, scanner=scanner)

    assert (await owner.list_alerts())[0]["scannedAt"] == "2027-01-11T12:00:00Z"

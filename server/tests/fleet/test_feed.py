import pytest

from tests.support.fleet import assign_driver, list_all_pages, list_items


@pytest.fixture
def send_alert(harness):
    async def send_later_alert(vehicle, category="headlights_on"):
        harness.skip_time(seconds=1)
        return await harness.send_alert(vehicle, category)

    return send_later_alert


async def list_alert_ids(manager, **params):
    return [alert["id"] for alert in await list_all_pages(manager, "alerts", **params)]


@pytest.mark.parametrize("limit", [1, 2, 3, 50])
async def test_feed_lists_open_emergencies_first_across_pages(owner, vehicle, send_alert, limit):
    oldest = await send_alert(vehicle, "flat_tyre")
    acknowledged_emergency = await send_alert(vehicle, "emergency")
    new_emergency = await send_alert(vehicle, "emergency")
    resolved_emergency = await send_alert(vehicle, "emergency")
    newest = await send_alert(vehicle)
    await owner.post(f"/alerts/{acknowledged_emergency}/acknowledge")
    await owner.post(f"/alerts/{resolved_emergency}/resolve")
    expected = [new_emergency, acknowledged_emergency, newest, resolved_emergency, oldest]

    assert await list_alert_ids(owner, limit=limit) == expected
    assert await list_alert_ids(owner, limit=limit, vehicleId=vehicle["id"]) == expected


async def test_manager_sees_every_vehicles_alerts(owner, vehicle, manager, send_alert):
    first = await send_alert(vehicle)
    second = await send_alert(await owner.create_vehicle("Van 2"))

    assert await list_alert_ids(manager) == [second, first]


async def test_feed_filters_by_status(owner, vehicle, send_alert):
    new, acknowledged, resolved = [await send_alert(vehicle) for _ in range(3)]
    await owner.post(f"/alerts/{acknowledged}/acknowledge")
    await owner.post(f"/alerts/{resolved}/resolve")

    assert await list_alert_ids(owner, status="resolved") == [resolved]
    assert await list_alert_ids(owner, status="open") == [acknowledged, new]


async def test_feed_filters_by_category(owner, vehicle, send_alert):
    await send_alert(vehicle, "emergency")
    alert_id = await send_alert(vehicle, "flat_tyre")

    assert await list_alert_ids(owner, category="flat_tyre") == [alert_id]


async def test_feed_filters_by_vehicle_and_category(owner, vehicle, send_alert):
    await send_alert(await owner.create_vehicle("Van 2"), "flat_tyre")
    await send_alert(vehicle)
    alert_id = await send_alert(vehicle, "flat_tyre")

    assert await list_alert_ids(owner, vehicleId=vehicle["id"], category="flat_tyre") == [alert_id]


async def test_driver_filter_lists_the_alerts_of_their_assignment(
    harness, owner, vehicle, driver, send_alert
):
    await send_alert(vehicle)
    harness.skip_time(seconds=1)
    await assign_driver(owner, [vehicle], driver.membership_id)
    alert_id = await send_alert(vehicle)
    await send_alert(await owner.create_vehicle("Van 2"))

    assert await list_alert_ids(owner, driverId=str(driver.membership_id)) == [alert_id]


async def test_feed_does_not_attribute_an_earlier_alert_to_a_new_driver(
    harness, owner, vehicle, driver, send_alert
):
    await send_alert(vehicle)
    harness.skip_time(seconds=1)
    await assign_driver(owner, [vehicle], driver.membership_id)

    assert (await list_items(owner, "alerts"))[0]["driverName"] is None


async def test_feed_omits_a_blocked_scanners_alerts(harness, owner, vehicle):
    scanner = harness.create_scanner()
    alert_id = await harness.send_alert(vehicle, scanner=scanner)
    await owner.post(f"/alerts/{alert_id}/block")
    harness.skip_time(minutes=3)
    await harness.send_alert(vehicle, "emergency", scanner=scanner)

    assert await list_alert_ids(owner) == [alert_id]
    assert await list_alert_ids(owner, vehicleId=vehicle["id"]) == [alert_id]


async def test_feed_refuses_a_malformed_cursor(owner):
    assert (await owner.get("/fleet/alerts", params={"cursor": "e1"})).status_code == 422


async def test_deleted_vehicles_acknowledged_emergency_is_no_longer_open(harness, owner, vehicle):
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle, 'emergency')}/acknowledge")

    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert (await owner.get_json("/fleet/summary"))["openEmergencyCount"] == 0

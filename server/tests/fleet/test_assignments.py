import asyncio
from uuid import uuid4

import pytest

from tests.support.fleet import accept_invite, assign_driver, list_alert_push_ids, list_items
from tests.support.live import connect_live, receive_event, serve_worker


async def list_notices(harness, account):
    return [push.body for push in await harness.list_pushes(account) if not push.alert_id]


@pytest.fixture(params=["unassigned", "removed", "left"])
async def end_access(request, owner, vehicle, driver):
    """Assign `driver` to `vehicle`, and return a function that ends the driver's access."""
    await assign_driver(owner, [vehicle], driver.membership_id)
    return {
        "unassigned": lambda: assign_driver(owner, [vehicle], None),
        "removed": lambda: owner.delete(f"/fleet/members/{driver.membership_id}"),
        "left": lambda: driver.delete(f"/memberships/{driver.membership_id}"),
    }[request.param]


async def test_acceptance_check_12_assigned_driver_gets_the_push_and_the_feed_has_the_alert(
    harness, owner, vehicle
):
    member = await owner.post_json("/fleet/members", email="dana@example.com")
    driver = await accept_invite(harness, "dana@example.com")
    await assign_driver(owner, [vehicle], member["id"])

    alert_id = await harness.send_alert(vehicle)

    assert await list_alert_push_ids(harness, driver) == [alert_id]
    (alert,) = await list_items(owner, "alerts")
    assert (alert["id"], alert["driverName"]) == (alert_id, "Dana Okafor")


async def test_driver_sees_assigned_vehicles_beside_their_own_car(harness, owner, vehicle, driver):
    other_vehicle = await owner.create_vehicle("Van 2")
    await driver.create_vehicle("Own car")
    await assign_driver(owner, [vehicle], driver.membership_id)
    await harness.send_alert(other_vehicle)

    vehicles = (await driver.get_json("/vehicles"))["items"]

    assert sorted(item["nickname"] for item in vehicles) == ["Own car", "Van 1"]
    assert await list_alert_push_ids(harness, driver) == []


async def test_driver_does_not_see_alerts_from_before_the_assignment(
    harness, owner, vehicle, driver
):
    await harness.send_alert(vehicle)
    harness.skip_time(minutes=1)
    await assign_driver(owner, [vehicle], driver.membership_id)

    assert await driver.list_alerts() == []


async def test_assigning_the_same_driver_again_keeps_their_alerts(harness, owner, vehicle, driver):
    await assign_driver(owner, [vehicle], driver.membership_id)
    await harness.send_alert(vehicle)
    harness.skip_time(minutes=1)
    await assign_driver(owner, [vehicle], driver.membership_id)

    assert len(await driver.list_alerts()) == 1


async def test_assignment_to_a_pending_invite_gives_no_access(harness, owner, vehicle):
    account = await harness.create_account(email="dana@example.com")
    member = await owner.post_json("/fleet/members", email=account.email)
    await assign_driver(owner, [vehicle], member["id"])

    await harness.send_alert(vehicle)

    assert await harness.list_pushes(account) == []
    assert (await account.get(f"/vehicles/{vehicle['id']}")).status_code == 404


async def test_accepting_an_invite_activates_its_assignment(harness, owner, vehicle):
    member = await owner.post_json("/fleet/members", email="dana@example.com")
    await assign_driver(owner, [vehicle], member["id"])

    driver = await accept_invite(harness, "dana@example.com")

    assert (await driver.get_json(f"/vehicles/{vehicle['id']}"))["role"] == "driver"


async def test_reassignment_notifies_both_drivers(harness, owner, vehicle, driver):
    previous_driver = await harness.add_member(owner, "driver", [vehicle])

    await assign_driver(owner, [vehicle], driver.membership_id)

    assert await list_notices(harness, driver) == ["You now drive Van 1 and will get its alerts."]
    assert await list_notices(harness, previous_driver) == [
        "You no longer drive Van 1, so its alerts have stopped."
    ]


async def test_bulk_assignment_sends_one_notice(harness, owner, vehicle, driver, manager):
    vehicles = [vehicle, await owner.create_vehicle("Van 2")]

    await assign_driver(manager, vehicles, driver.membership_id)

    assert await list_notices(harness, driver) == [
        "You’ve been assigned 2 vehicles and will get their alerts."
    ]


async def test_bulk_unassignment_notifies_each_driver(harness, owner, vehicle):
    vehicles = [vehicle, await owner.create_vehicle("Van 2")]
    drivers = [await harness.add_member(owner, "driver", [item]) for item in vehicles]

    await assign_driver(owner, vehicles, None)

    assert [len(await list_notices(harness, driver)) for driver in drivers] == [1, 1]


async def test_unassignment_keeps_a_recipient_of_the_vehicle(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await harness.add_member(owner, "driver", [vehicle])

    await assign_driver(owner, [vehicle], None)

    assert (await recipient.get(f"/vehicles/{vehicle['id']}")).status_code == 200


async def test_assignment_with_an_unknown_vehicle_changes_nothing(owner, vehicle, driver):
    response = await assign_driver(owner, [vehicle, {"id": str(uuid4())}], driver.membership_id)

    assert response.status_code == 404
    assert (await list_items(owner, "vehicles"))[0]["driver"] is None


async def test_manager_membership_cannot_be_assigned(owner, vehicle, manager):
    assert (await assign_driver(owner, [vehicle], manager.membership_id)).status_code == 404


async def test_former_driver_loses_api_access(harness, vehicle, driver, end_access):
    alert_id = await harness.send_alert(vehicle)

    await end_access()

    assert await driver.list_alerts() == []
    assert (await driver.get(f"/vehicles/{vehicle['id']}")).status_code == 404
    assert (await driver.post(f"/alerts/{alert_id}/acknowledge")).status_code == 404


async def test_former_driver_gets_no_new_push(harness, vehicle, driver, end_access):
    await end_access()

    await harness.send_alert(vehicle)

    assert await list_alert_push_ids(harness, driver) == []


async def test_former_driver_gets_no_queued_push(harness, vehicle, driver, end_access):
    await harness.create_scanner().submit_alert(vehicle, "emergency")

    await end_access()
    await harness.advance_clock(minutes=10)

    assert await list_alert_push_ids(harness, driver) == []


async def test_former_driver_gets_no_live_event_on_an_open_websocket(
    harness, vehicle, driver, end_access
):
    own_car = await driver.create_vehicle("Own car")
    async with (
        harness.worker.run_in_background(),
        serve_worker(harness) as base_url,
        connect_live(base_url, driver) as websocket,
    ):
        await end_access()
        await harness.send_alert(vehicle)
        # Events keep their order, so this one shows that the fleet's alert was not sent.
        await harness.send_alert(own_car)

        while (event := await receive_event(websocket))["type"] != "alert.created":
            pass

    assert event["vehicleId"] == own_car["id"]


async def test_deleting_a_vehicle_notifies_only_its_driver(harness, owner, vehicle, manager):
    driver = await harness.add_member(owner, "driver", [vehicle])

    await owner.request_json("DELETE", f"/vehicles/{vehicle['id']}")

    assert [(push.user_id, push.body) for push in await harness.list_pushes()] == [
        (driver.id, "Van 1 was deleted, so its alerts have stopped.")
    ]


async def test_concurrent_removals_notify_the_driver_once(harness, owner, driver):
    path = f"/fleet/members/{driver.membership_id}"

    await asyncio.gather(*(owner.delete(path) for _ in range(4)))

    assert len(await harness.list_pushes(driver)) == 1

import pytest
from sqlalchemy import update

from kerbnote.fleet.models import Fleet
from kerbnote.memberships.models import Membership, MembershipStatus


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="business")


async def list_push_user_ids(harness):
    return {push.user_id for push in await harness.list_pushes()}


@pytest.mark.parametrize("role", ["recipient", "driver"])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/vehicles/{vehicle_id}"),
        ("DELETE", "/vehicles/{vehicle_id}"),
        ("POST", "/vehicles/{vehicle_id}/regenerate"),
        ("POST", "/alerts/{alert_id}/block"),
    ],
)
async def test_recipients_and_drivers_cannot_manage(harness, owner, vehicle, role, method, path):
    member = await harness.add_member(owner, role, [vehicle])
    url = path.format(vehicle_id=vehicle["id"], alert_id=await harness.send_alert(vehicle))

    response = await member.request(method, url, json={})

    assert (response.status_code, response.json()["code"]) == (403, "role_forbidden")


@pytest.mark.parametrize("role", ["recipient", "driver"])
async def test_owner_sees_which_member_replied(harness, owner, vehicle, role):
    member = await harness.add_member(owner, role, [vehicle])
    path = f"/alerts/{await harness.send_alert(vehicle)}"

    await member.post_json(f"{path}/reply", preset="on_my_way")

    assert (await owner.get_json(path))["repliedBy"]["name"] == "Sam Taylor"


async def test_driver_sees_no_alert_from_before_the_assignment(harness, owner, vehicle):
    earlier_id = await harness.send_alert(vehicle)
    harness.skip_time(seconds=1)

    driver = await harness.add_member(owner, "driver", [vehicle])

    assert await driver.list_alerts() == []
    assert await driver.list_alerts(vehicleId=vehicle["id"]) == []
    assert await driver.get_json("/alerts/unread-count") == {"count": 0}
    assert (await driver.get(f"/alerts/{earlier_id}")).status_code == 404


async def test_member_gets_nothing_for_a_vehicle_that_is_not_shared(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [await owner.create_vehicle("Van")])

    await harness.send_alert(vehicle)

    assert await list_push_user_ids(harness) == {owner.id}
    assert await recipient.list_alerts() == []


async def test_removal_cancels_a_queued_push(harness, owner, vehicle):
    await harness.add_member(owner, "recipient", [vehicle])
    await harness.create_scanner().submit_alert(vehicle)

    await harness.execute(update(Membership).values(status=MembershipStatus.REMOVED))

    assert await list_push_user_ids(harness) == {owner.id}


async def test_manager_gets_no_push_by_default(harness, owner, vehicle):
    await harness.add_member(owner, "manager")

    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(minutes=10)

    assert await list_push_user_ids(harness) == {owner.id}


async def test_opted_in_manager_gets_an_unanswered_emergency_at_four_minutes(
    harness, owner, vehicle
):
    manager = await harness.add_member(owner, "manager", notify_unanswered_emergencies=True)
    await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(seconds=239)
    early_count = len(await harness.list_pushes(manager))
    await harness.advance_clock(seconds=1)

    assert (early_count, len(await harness.list_pushes(manager))) == (0, 1)


async def test_answered_emergency_is_not_escalated(harness, owner, vehicle):
    manager = await harness.add_member(owner, "manager", notify_unanswered_emergencies=True)

    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle, 'emergency')}/acknowledge")
    await harness.advance_clock(minutes=10)

    assert await harness.list_pushes(manager) == []


async def test_fleet_owner_can_be_notified_only_for_vehicles_without_a_driver(
    harness, owner, vehicle
):
    await harness.add_member(owner, "driver", [vehicle])
    await harness.execute(update(Fleet).values(notify_only_unassigned=True))

    await harness.send_alert(vehicle)
    await harness.send_alert(await owner.create_vehicle("Spare"))

    assert [push.title for push in await harness.list_pushes(owner)] == ["Headlights on · Spare"]

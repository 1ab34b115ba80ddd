import asyncio

import pytest

from kerbnote.alerts.reminders import enqueue_reminders
from kerbnote.push.dispatcher import PushDispatcher
from tests.support.harness import START_TIME


def list_send_seconds(harness):
    pushes = harness.services.push_gateway.accepted_pushes
    return [(push.sent_at - START_TIME).total_seconds() for push in pushes]


async def test_acceptance_check_6_unanswered_emergency_gets_exactly_five_reminders(
    harness, vehicle
):
    await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(minutes=30)

    assert list_send_seconds(harness) == [0, 120, 240, 360, 480, 600]


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
async def test_acceptance_check_6_answer_stops_an_enqueued_reminder(
    harness, owner, vehicle, action
):
    alert_id = await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(seconds=235)

    alert = await owner.post_json(f"/alerts/{alert_id}/{action}")
    await harness.advance_clock(minutes=10)

    assert list_send_seconds(harness) == [0, 120]
    assert (alert["reminderCount"], alert["nextReminderAt"]) == (1, None)


async def test_acceptance_check_7_reminders_off_gives_one_siren_push(harness, owner, vehicle):
    await owner.patch_json("/preferences", reminders=False)

    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(minutes=12)

    assert [push.sound for push in await harness.list_pushes()] == ["siren"]


async def test_turning_reminders_off_cancels_an_enqueued_reminder(harness, owner, vehicle):
    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(seconds=110)

    await owner.patch_json("/preferences", reminders=False)
    await harness.advance_clock(minutes=10)

    assert list_send_seconds(harness) == [0]


async def test_other_categories_get_no_reminders(harness, vehicle):
    await harness.send_alert(vehicle, "alarm_sounding")

    await harness.advance_clock(minutes=12)

    assert list_send_seconds(harness) == [0]


async def test_enqueued_reminder_is_not_counted_before_it_is_due(harness, owner, vehicle):
    await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(seconds=230)

    [alert] = await owner.list_alerts()
    assert (alert["reminderCount"], alert["nextReminderAt"]) == (1, "2027-01-11T12:04:00Z")


async def test_each_reminder_has_its_own_collapse_id(harness, vehicle):
    alert_id = await harness.send_alert(vehicle, "emergency")

    await harness.advance_clock(minutes=2)

    collapse_ids = [push.collapse_id for push in await harness.list_pushes()]
    assert collapse_ids == [f"{alert_id}:0", f"{alert_id}:1"]


async def test_two_workers_send_exactly_five_reminders_on_time(harness, vehicle):
    await harness.send_alert(vehicle, "emergency")
    dispatchers = [PushDispatcher(harness.runtime) for _ in range(2)]

    for _ in range(24):
        harness.skip_time(seconds=30)
        await asyncio.gather(*(enqueue_reminders(harness.runtime) for _ in dispatchers))
        await asyncio.gather(*(dispatcher.drain_outbox() for dispatcher in dispatchers))

    assert list_send_seconds(harness) == [0, 120, 240, 360, 480, 600]


@pytest.mark.parametrize("stop_second", [250, 350], ids=["nothing enqueued", "one enqueued"])
async def test_restart_after_downtime_sends_one_and_resumes_the_spacing(
    harness, vehicle, stop_second
):
    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(seconds=stop_second)

    harness.skip_time(seconds=1000 - stop_second)
    await enqueue_reminders(harness.runtime)
    await harness.advance_clock(minutes=20)

    assert list_send_seconds(harness) == [0, 120, 240, 1000, 1120, 1240]


async def test_acknowledgement_by_a_recipient_stops_everyone_s_reminders(harness):
    owner = await harness.create_account(tier="ultimate")
    vehicle = await owner.create_vehicle()
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    alert_id = await harness.send_alert(vehicle, "emergency")

    await recipient.post_json(f"/alerts/{alert_id}/acknowledge")
    await harness.advance_clock(minutes=10)

    assert list_send_seconds(harness) == [0, 0]


async def test_reminders_follow_each_recipient_s_own_preference(harness):
    owner = await harness.create_account(tier="ultimate")
    vehicle = await owner.create_vehicle()
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await owner.patch_json("/preferences", reminders=False)

    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(minutes=10)

    assert len(await harness.list_pushes(owner)) == 1
    assert len(await harness.list_pushes(recipient)) == 6

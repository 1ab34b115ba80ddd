from datetime import UTC, datetime, time

import pytest

from kerbnote.preferences.quiet_hours import QuietHours

FRIDAY, SATURDAY = 5, 6


@pytest.fixture
async def owner(harness):
    """A Premium account, at 23:00 in its quiet hours."""
    account = await harness.create_account(tier="premium")
    await account.patch_json(
        "/preferences", quietStart="22:00", quietEnd="07:00", timezone="Europe/Berlin"
    )
    harness.clock.set_time(datetime(2027, 1, 11, 22, 0, tzinfo=UTC))
    return account


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-15T02:00Z", False),
        ("2027-01-15T21:59Z", False),
        ("2027-01-15T22:00Z", True),
        ("2027-01-16T02:00Z", True),
        ("2027-01-16T07:00Z", False),
        ("2027-01-16T23:00Z", False),
    ],
)
def test_overnight_window_belongs_to_the_day_it_starts(instant, expected):
    friday_night = QuietHours(time(22), time(7), [FRIDAY], "Europe/London")

    assert (datetime.fromisoformat(instant) in friday_night) is expected


@pytest.mark.parametrize(
    ("instant", "expected"),
    [("2027-01-15T08:59Z", False), ("2027-01-15T09:00Z", True), ("2027-01-15T17:00Z", False)],
)
def test_daytime_window_includes_its_start_and_not_its_end(instant, expected):
    office_hours = QuietHours(time(9), time(17), [FRIDAY], "UTC")

    assert (datetime.fromisoformat(instant) in office_hours) is expected


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-03-28T01:30Z", True),
        ("2027-03-28T05:59Z", True),
        ("2027-03-28T06:00Z", False),
        ("2027-10-30T21:00Z", True),
        ("2027-10-31T00:30Z", True),
        ("2027-10-31T01:30Z", True),
        ("2027-10-31T06:59Z", True),
        ("2027-10-31T07:00Z", False),
    ],
)
def test_window_follows_the_wall_clock_on_daylight_saving_nights(instant, expected):
    saturday_night = QuietHours(time(22), time(7), [SATURDAY], "Europe/London")

    assert (datetime.fromisoformat(instant) in saturday_night) is expected


async def test_acceptance_check_8_quiet_hours_store_the_alert_and_auto_reply_without_a_push(
    harness, owner, vehicle
):
    scanner = harness.create_scanner()

    response = await scanner.submit_alert(vehicle, "bad_parking")

    assert await harness.list_pushes() == []
    assert [alert["category"] for alert in await owner.list_alerts()] == ["bad_parking"]
    assert "Thanks, I’ll check soon" in (await scanner.get(response.headers["location"])).text


async def test_suppressed_push_is_not_sent_later(harness, owner, vehicle):
    alert_id = await harness.send_alert(vehicle)

    await harness.advance_clock(hours=10)

    assert await harness.list_pushes() == []
    assert (await owner.get_json(f"/alerts/{alert_id}"))["delivery"]["state"] == "quiet_hours"


async def test_emergency_bypasses_quiet_hours(harness, vehicle):
    await harness.send_alert(vehicle, "emergency")

    assert [push.sound for push in await harness.list_pushes()] == ["siren"]


async def test_quiet_hours_are_ignored_after_a_downgrade(harness, owner, vehicle):
    await harness.set_tier(owner, "free")

    await harness.send_alert(vehicle)

    assert len(await harness.list_pushes()) == 1


async def test_owner_s_quiet_hours_do_not_silence_a_recipient(harness, owner, vehicle):
    await harness.set_tier(owner, "ultimate")
    recipient = await harness.add_member(owner, "recipient", [vehicle])

    await harness.send_alert(vehicle)

    assert [push.user_id for push in await harness.list_pushes()] == [recipient.id]

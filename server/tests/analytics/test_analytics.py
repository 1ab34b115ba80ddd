from datetime import datetime

import pytest

from tests.support.pages import get_page_path


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


def get_path(vehicle):
    return f"/vehicles/{vehicle['id']}/analytics"


async def scan_and_send(harness, vehicle, category="headlights_on", *, at=None, scanner=None):
    if at:
        harness.clock.set_time(datetime.fromisoformat(at))
    scanner = scanner or harness.create_scanner()
    await scanner.get(get_page_path(vehicle))
    return await harness.send_alert(vehicle, category, scanner=scanner)


async def get_active_days(account, vehicle):
    """Return the scan and alert counts of the days that have any."""
    days = (await account.get_json(get_path(vehicle)))["days"]
    counts = {day["date"]: (day["scanCount"], day["alertCount"]) for day in days}
    return {date: pair for date, pair in counts.items() if any(pair)}


async def test_period_is_30_days_ending_today(owner, vehicle):
    days = (await owner.get_json(get_path(vehicle)))["days"]

    assert (len(days), days[0]["date"], days[-1]["date"]) == (30, "2026-12-13", "2027-01-11")


async def test_totals_count_scans_and_alerts_separately(harness, owner, vehicle):
    await scan_and_send(harness, vehicle)
    await harness.create_scanner().get(get_page_path(vehicle))

    analytics = await owner.get_json(get_path(vehicle))

    assert (analytics["scanCount"], analytics["alertCount"]) == (2, 1)


async def test_categories_are_listed_most_frequent_first(harness, owner, vehicle):
    for category in ("flat_tyre", "window_open", "window_open"):
        await scan_and_send(harness, vehicle, category)

    assert (await owner.get_json(get_path(vehicle)))["categories"] == [
        {"category": "window_open", "alertCount": 2},
        {"category": "flat_tyre", "alertCount": 1},
    ]


async def test_days_follow_the_owners_time_zone(harness, owner, vehicle):
    await owner.patch_json("/preferences", timezone="Pacific/Auckland")
    await scan_and_send(harness, vehicle, at="2027-01-12T10:59:59Z")
    await scan_and_send(harness, vehicle, at="2027-01-12T11:00:00Z")

    assert await get_active_days(owner, vehicle) == {"2027-01-12": (1, 1), "2027-01-13": (1, 1)}


async def test_day_on_which_the_clocks_change_has_23_hours(harness, owner, vehicle):
    await owner.patch_json("/preferences", timezone="Europe/London")
    for time in ("2027-03-28T00:00:00Z", "2027-03-28T22:59:00Z", "2027-03-28T23:00:00Z"):
        await scan_and_send(harness, vehicle, at=time)

    assert await get_active_days(owner, vehicle) == {"2027-03-28": (2, 2), "2027-03-29": (1, 1)}


async def test_activity_before_the_period_is_excluded(harness, owner, vehicle):
    await scan_and_send(harness, vehicle, at="2027-01-11T23:59:59Z")
    await scan_and_send(harness, vehicle, at="2027-01-12T00:00:00Z")
    harness.skip_time(days=29)

    analytics = await owner.get_json(get_path(vehicle))

    assert (analytics["scanCount"], analytics["alertCount"]) == (1, 1)


async def test_another_vehicles_activity_is_excluded(harness, owner, vehicle):
    await scan_and_send(harness, await owner.create_vehicle("Camper"))

    assert await get_active_days(owner, vehicle) == {}


async def test_test_alert_is_excluded(owner, vehicle):
    await owner.post_json("/alerts/test", vehicleId=vehicle["id"])

    assert await get_active_days(owner, vehicle) == {}


async def test_scanner_is_excluded_once_blocked(harness, owner, vehicle):
    scanner = harness.create_scanner()
    alert_id = await scan_and_send(harness, vehicle, scanner=scanner)
    await owner.post_json(f"/alerts/{alert_id}/block")

    await scan_and_send(harness, vehicle, scanner=scanner, at="2027-01-12T12:00:00Z")

    assert await get_active_days(owner, vehicle) == {"2027-01-11": (1, 1)}


async def test_fleet_manager_reads_under_the_owners_tier(harness, owner, vehicle):
    await harness.set_tier(owner, "business")
    manager = await harness.add_member(owner, "manager")
    await scan_and_send(harness, vehicle)

    assert await get_active_days(manager, vehicle) == {"2027-01-11": (1, 1)}


async def test_recipient_is_refused(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle], tier="ultimate")

    assert (await recipient.get(get_path(vehicle))).json()["code"] == "role_forbidden"


async def test_lower_tier_is_refused(harness, owner, vehicle):
    await harness.set_tier(owner, "premium")

    assert (await owner.get(get_path(vehicle))).json()["code"] == "feature_locked"


async def test_anonymous_request_returns_401(harness, vehicle):
    assert (await harness.anonymous.get(get_path(vehicle))).status_code == 401


async def test_another_accounts_vehicle_returns_404(harness, vehicle):
    stranger = await harness.create_account(tier="ultimate")

    assert (await stranger.get(get_path(vehicle))).status_code == 404

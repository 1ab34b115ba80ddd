import pytest
from sqlalchemy import select

from kerbnote.scanner.models import ScanEvent
from tests.support.pages import get_page_path


async def list_sent_flags(harness):
    """Return `sent_alert` of each recorded scan."""
    return list((await harness.execute(select(ScanEvent.sent_alert))).scalars())


async def test_opening_the_page_is_a_scan(harness, scanner, vehicle):
    await scanner.get(get_page_path(vehicle))

    assert await list_sent_flags(harness) == [False]


async def test_sending_marks_the_first_visits_scan(harness, vehicle):
    scanner = harness.create_scanner(has_cookie=False)
    await scanner.get(get_page_path(vehicle))

    await scanner.submit_alert(vehicle)

    assert await list_sent_flags(harness) == [True]


@pytest.mark.parametrize("keeps_cookies", [True, False])
@pytest.mark.parametrize(("seconds", "scan_count"), [(599, 1), (600, 2)])
async def test_reload_within_ten_minutes_is_not_a_scan(
    harness, vehicle, keeps_cookies, seconds, scan_count
):
    scanner = harness.create_scanner(has_cookie=False)
    await scanner.get(get_page_path(vehicle))
    if not keeps_cookies:
        scanner.cookies.clear()
    harness.skip_time(seconds=seconds)

    await scanner.get(get_page_path(vehicle))

    assert len(await list_sent_flags(harness)) == scan_count


async def test_browsers_behind_one_address_are_separate_scans(harness, vehicle):
    for _ in range(2):
        await harness.create_scanner(address="203.0.113.9").get(get_page_path(vehicle))

    assert len(await list_sent_flags(harness)) == 2


async def test_each_of_an_owners_vehicles_counts_its_own_scan(harness, scanner, ultimate_owner):
    for _ in range(2):
        await scanner.get(get_page_path(await ultimate_owner.create_vehicle()))

    assert len(await list_sent_flags(harness)) == 2


async def test_head_request_is_not_a_scan(harness, scanner, vehicle):
    response = await scanner.head(get_page_path(vehicle))

    assert response.status_code == 200
    assert await list_sent_flags(harness) == []


@pytest.mark.parametrize(
    ("user_agent", "scan_count"),
    [
        ("WhatsApp/2.23.20.0 A", 0),
        ("Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot", 0),
        ("TelegramBot (like TwitterBot)", 0),
        ("Slackbot-LinkExpanding 1.0", 0),
        ("Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5", 0),
        ("Mozilla/5.0 (Linux; Android 12; CUBOT X50) Chrome/120.0 Mobile Safari/537.36", 1),
        ("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148 Safari/604.1", 1),
    ],
)
async def test_link_preview_is_not_a_scan(harness, scanner, vehicle, user_agent, scan_count):
    await scanner.get(get_page_path(vehicle), headers={"User-Agent": user_agent})

    assert len(await list_sent_flags(harness)) == scan_count


async def test_status_page_and_poll_are_not_scans(harness, scanner, vehicle):
    status_path = (await scanner.submit_alert(vehicle)).headers["location"]

    await scanner.get(status_path)
    await scanner.get(f"{status_path}/progress")

    assert await list_sent_flags(harness) == []


async def test_blocked_scanner_is_not_counted(harness, scanner, owner, vehicle):
    alert_id = await harness.send_alert(vehicle, scanner=scanner)
    await owner.post_json(f"/alerts/{alert_id}/block")

    await scanner.get(get_page_path(vehicle))

    assert await list_sent_flags(harness) == []

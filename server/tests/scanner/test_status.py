import asyncio
import re

import pytest

from kerbnote.scanner.status import MAX_LONG_POLLS_PER_ALERT
from kerbnote.scanner.status_tokens import read_status_token
from tests.support.live import RECEIVE_TIMEOUT_SECONDS
from tests.support.pages import read_heading, read_text


class SentAlert:
    def __init__(self, harness, scanner, redirect):
        self.runtime = harness.runtime
        self.scanner = scanner
        self.path = redirect.headers["location"]
        self.id = read_status_token(harness.settings, self.path.removeprefix("/status/"))

    async def get_progress(self, **params):
        return await self.scanner.get_json(f"{self.path}/progress", **params)

    async def start_poll(self):
        """Return the task of a long poll once it is waiting."""
        version = (await self.get_progress())["version"]
        expected_count = self.runtime.long_poll_count + 1
        task = asyncio.create_task(self.get_progress(version=version))
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while self.runtime.long_poll_count < expected_count:  # noqa: ASYNC110
                await asyncio.sleep(0)
        return task


@pytest.fixture
async def owner(harness):
    account = await harness.create_account(tier="ultimate")
    await account.patch_json("/preferences", autoReplyPreset="will_check_soon")
    return account


@pytest.fixture
async def alert(harness, scanner, vehicle):
    return SentAlert(harness, scanner, await scanner.submit_alert(vehicle))


async def test_status_shows_the_auto_reply_at_once(scanner, alert):
    response = await scanner.get(alert.path)

    assert "Automatic replyThanks, I’ll check soon" in read_text(response)


async def test_reply_does_not_erase_the_auto_reply(scanner, owner, alert):
    await owner.post_json(f"/alerts/{alert.id}/reply", preset="on_my_way")

    response = await scanner.get(alert.path)

    assert "ReplyOn my way Automatic replyThanks, I’ll check soon" in read_text(response)


async def test_status_gives_ages_because_it_knows_no_time_zone(harness, scanner, owner, alert):
    harness.skip_time(minutes=5)
    await owner.post_json(f"/alerts/{alert.id}/acknowledge")

    response = await scanner.get(alert.path)

    assert "Sent5 minutes ago Seenjust now" in read_text(response)


async def test_progress_holds_nothing_about_who_replied(owner, alert):
    await owner.post_json(f"/alerts/{alert.id}/reply", preset="on_my_way")

    progress = await alert.get_progress()

    assert progress == {
        "version": progress["version"],
        "seenAt": "2027-01-11T12:00:00Z",
        "autoReply": "Thanks, I’ll check soon",
        "reply": "On my way",
    }


async def test_preset_reply_is_in_the_scanners_language(owner, alert):
    await owner.post_json(f"/alerts/{alert.id}/reply", preset="on_my_way")

    assert (await alert.get_progress(lang="de"))["reply"] == "Bin unterwegs"


async def test_status_opens_in_another_browser_until_24_hours(harness, alert):
    harness.skip_time(hours=23, minutes=59)

    response = await harness.anonymous.get(alert.path)

    assert read_heading(response) == "Owner notified"


async def test_status_expires_after_24_hours(harness, scanner, alert):
    harness.skip_time(hours=24)

    page = await scanner.get(alert.path)
    poll = await scanner.get(f"{alert.path}/progress")

    assert (page.status_code, read_heading(page)) == (404, "This page has expired")
    assert poll.status_code == 404


@pytest.mark.parametrize("suffix", ["", ".AAAA", "%00", ".AAAA/progress"])
async def test_alert_id_without_its_signature_opens_no_status(scanner, alert, suffix):
    response = await scanner.get(f"/status/{alert.id.hex}{suffix}")

    assert response.status_code == 404


@pytest.mark.parametrize(("seconds", "is_refreshing"), [(119, True), (120, False)])
async def test_page_without_script_refreshes_for_two_minutes(
    harness, scanner, alert, seconds, is_refreshing
):
    harness.skip_time(seconds=seconds)

    response = await scanner.get(alert.path)

    assert ('<noscript><meta http-equiv="refresh"' in response.text) is is_refreshing


async def test_blocked_scanner_sees_the_same_status_as_others(
    harness, scanner, owner, vehicle, alert
):
    await owner.post_json(f"/alerts/{alert.id}/block")
    harness.skip_time(minutes=3)

    pages = [
        await browser.send((await browser.submit_alert(vehicle)).next_request)
        for browser in (scanner, harness.create_scanner())
    ]

    blocked_html, other_html = (re.sub(r"/status/[\w.-]+", "", page.text) for page in pages)
    assert blocked_html == other_html


async def test_waiting_poll_returns_the_reply(owner, alert):
    poll = await alert.start_poll()

    await owner.post_json(f"/alerts/{alert.id}/reply", preset="on_my_way")

    assert (await poll)["reply"] == "On my way"


async def test_poll_with_an_old_version_returns_at_once(harness, owner, alert):
    harness.settings.max_long_polls_per_worker = 0
    version = (await alert.get_progress())["version"]
    await owner.post_json(f"/alerts/{alert.id}/acknowledge")

    assert (await alert.get_progress(version=version))["seenAt"] == "2027-01-11T12:00:00Z"


async def test_poll_returns_the_same_version_at_its_timeout(harness, alert):
    harness.settings.long_poll_timeout_seconds = 0.001
    version = (await alert.get_progress())["version"]

    assert (await alert.get_progress(version=version))["version"] == version
    assert harness.runtime.long_poll_count == 0


async def test_waiting_poll_holds_no_database_connection(harness, owner, alert):
    poll = await alert.start_poll()

    assert harness.runtime.engine.pool.checkedout() == 0

    await owner.post_json(f"/alerts/{alert.id}/acknowledge")
    await poll


@pytest.mark.parametrize(("worker_limit", "poll_count"), [(2, 2), (5000, MAX_LONG_POLLS_PER_ALERT)])
async def test_poll_past_a_limit_returns_429(
    harness, scanner, owner, alert, worker_limit, poll_count
):
    harness.settings.max_long_polls_per_worker = worker_limit
    polls = [await alert.start_poll() for _ in range(poll_count)]
    version = (await alert.get_progress())["version"]

    response = await scanner.get(f"{alert.path}/progress", params={"version": version})

    assert (response.status_code, response.headers["retry-after"]) == (429, "3")
    await owner.post_json(f"/alerts/{alert.id}/acknowledge")
    await asyncio.gather(*polls)


async def test_status_does_not_reveal_quiet_hours(harness, owner, vehicle):
    pages = []
    for quiet_end in ("11:30", "13:00"):
        await owner.patch_json("/preferences", quietStart="11:00", quietEnd=quiet_end)
        browser = harness.create_scanner()
        page = await browser.send((await browser.submit_alert(vehicle)).next_request)
        pages.append(re.sub(r"/status/[\w.-]+", "", page.text))

    assert len(await harness.list_pushes()) == 1
    assert pages[0] == pages[1]


async def test_age_is_in_the_scanners_language(harness, scanner, alert):
    harness.skip_time(minutes=5)

    response = await scanner.get(alert.path, headers={"Accept-Language": "de"})

    assert "vor 5 Minuten" in read_text(response)

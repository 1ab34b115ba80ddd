import asyncio
from collections import Counter
from datetime import UTC, datetime
from uuid import UUID

from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.submission import AlertSubmission, store_submissions
from kerbnote.core.errors import RateLimitError
from kerbnote.scanner.identity import Visitor

ADDRESS = "198.51.100.7"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def send_spaced_alerts(harness, vehicle, scanner, count):
    for _ in range(count):
        await harness.send_alert(vehicle, scanner=scanner)
        harness.skip_time(seconds=121)


async def exhaust_address_limit(harness, vehicle, address=ADDRESS):
    for _ in range(10):
        await harness.send_alert(vehicle, scanner=harness.create_scanner(address=address))


async def test_second_alert_within_two_minutes_is_refused_with_the_time_left(harness, vehicle):
    scanner = harness.create_scanner()
    await harness.send_alert(vehicle, scanner=scanner)
    harness.skip_time(seconds=45)

    response = await scanner.submit_alert(vehicle)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "75")


async def test_alert_after_exactly_two_minutes_is_accepted(harness, vehicle):
    scanner = harness.create_scanner()
    await harness.send_alert(vehicle, scanner=scanner)
    harness.skip_time(minutes=2)

    assert (await scanner.submit_alert(vehicle)).status_code == 303


async def test_sixth_alert_waits_until_the_first_is_an_hour_old(harness, vehicle):
    scanner = harness.create_scanner()
    await send_spaced_alerts(harness, vehicle, scanner, 5)

    response = await scanner.submit_alert(vehicle)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "2995")


async def test_limits_are_per_vehicle(harness):
    owner = await harness.create_account(tier="premium")
    scanner = harness.create_scanner()
    await harness.send_alert(await owner.create_vehicle(), scanner=scanner)

    assert (await scanner.submit_alert(await owner.create_vehicle())).status_code == 303


async def test_limit_follows_the_cookie_to_another_network(harness, vehicle):
    scanner, moved_scanner = harness.create_scanner(), harness.create_scanner()
    moved_scanner.cookies = scanner.cookies
    await harness.send_alert(vehicle, scanner=scanner)

    assert (await moved_scanner.submit_alert(vehicle)).status_code == 429


async def test_cookieless_browsers_behind_one_address_count_as_one(harness, vehicle):
    first, second = (harness.create_scanner(address=ADDRESS, has_cookie=False) for _ in range(2))
    await harness.send_alert(vehicle, scanner=first)

    assert (await second.submit_alert(vehicle)).status_code == 429


async def test_unsigned_cookie_counts_as_no_cookie(harness, vehicle):
    first, second = (harness.create_scanner(address=ADDRESS, has_cookie=False) for _ in range(2))
    second.cookies.set("scanner", "invented.value")
    await harness.send_alert(vehicle, scanner=first)

    assert (await second.submit_alert(vehicle)).status_code == 429


async def test_cookieless_limit_continues_across_midnight(harness, vehicle):
    harness.clock.set_time(datetime(2027, 1, 11, 23, 59, 30, tzinfo=UTC))
    scanner = harness.create_scanner(has_cookie=False)
    await harness.send_alert(vehicle, scanner=scanner)
    harness.skip_time(seconds=60)

    assert (await scanner.submit_alert(vehicle)).status_code == 429


async def test_eleventh_browser_behind_one_address_is_refused(harness, vehicle):
    await exhaust_address_limit(harness, vehicle)

    response = await harness.create_scanner(address=ADDRESS).submit_alert(vehicle)

    assert response.status_code == 429


async def test_address_limit_covers_a_whole_ipv6_subnet(harness, vehicle):
    await exhaust_address_limit(harness, vehicle, "2001:db8:ffff::1")

    response = await harness.create_scanner(address="2001:db8:ffff::2").submit_alert(vehicle)

    assert response.status_code == 429


async def test_address_limit_counts_emergencies_separately(harness, vehicle):
    await exhaust_address_limit(harness, vehicle)

    response = await harness.create_scanner(address=ADDRESS).submit_alert(vehicle, "emergency")

    assert response.status_code == 303


async def test_concurrent_alerts_from_one_scanner_admit_one(harness, vehicle):
    scanner = harness.create_scanner()

    responses = await asyncio.gather(*(scanner.submit_alert(vehicle) for _ in range(16)))

    assert count_statuses(responses) == {303: 1, 429: 15}


async def test_concurrent_alerts_from_one_address_admit_ten(harness, vehicle):
    scanners = [harness.create_scanner(address=ADDRESS) for _ in range(16)]

    responses = await asyncio.gather(*(scanner.submit_alert(vehicle) for scanner in scanners))

    assert count_statuses(responses) == {303: 10, 429: 6}


async def test_repeated_submission_id_returns_the_first_result(harness, owner, vehicle):
    scanner = harness.create_scanner()

    responses = await asyncio.gather(
        *(scanner.submit_alert(vehicle, submission_id="a" * 32) for _ in range(5))
    )

    assert len({response.headers["location"] for response in responses}) == 1
    assert len(await owner.list_alerts()) == 1


async def test_acceptance_check_10_third_alert_from_one_browser_is_flagged(harness, owner, vehicle):
    await send_spaced_alerts(harness, vehicle, harness.create_scanner(), 3)

    assert [alert["repeatedFlag"] for alert in await owner.list_alerts()] == [True, False, False]


async def test_acceptance_check_10_alerts_from_three_browsers_are_not_flagged(
    harness, owner, vehicle
):
    for _ in range(3):
        await send_spaced_alerts(harness, vehicle, harness.create_scanner(address=ADDRESS), 1)

    assert [alert["repeatedFlag"] for alert in await owner.list_alerts()] == [False] * 3


async def test_alerts_older_than_24_hours_do_not_count_as_repeats(harness, owner, vehicle):
    scanner = harness.create_scanner()
    await send_spaced_alerts(harness, vehicle, scanner, 2)
    harness.skip_time(hours=24)

    await harness.send_alert(vehicle, scanner=scanner)

    assert (await owner.list_alerts())[0]["repeatedFlag"] is False


async def test_concurrent_alerts_through_separate_workers_admit_one(harness, vehicle):
    visitor = Visitor(cookie_id="cookie", address=ADDRESS, salts=(b"salt",))
    batches = [
        [AlertSubmission(vehicle["qrToken"], AlertCategory.FLAT_TYRE, str(index), visitor)]
        for index in range(12)
    ]

    results = await asyncio.gather(*(store_submissions(harness.runtime, item) for item in batches))

    assert Counter(type(result) for [result] in results) == {UUID: 1, RateLimitError: 11}


async def test_refused_submission_does_not_affect_those_arriving_with_it(harness, vehicle):
    vehicles = [vehicle, {"qrToken": "a" * 22}, vehicle, {"qrToken": "%00"}, vehicle]

    responses = await asyncio.gather(*(harness.create_scanner().submit_alert(v) for v in vehicles))

    assert [response.status_code for response in responses] == [303, 404, 303, 404, 303]


async def test_repeated_flag_follows_the_cookie_across_networks_and_midnight(
    harness, owner, vehicle
):
    cookies = harness.create_scanner().cookies
    for _ in range(3):
        harness.skip_time(hours=5)
        scanner = harness.create_scanner()
        scanner.cookies = cookies
        await harness.send_alert(vehicle, scanner=scanner)

    assert [alert["repeatedFlag"] for alert in await owner.list_alerts()] == [True, False, False]

import asyncio

import pytest

from kerbnote.alerts.emergency_mail import mail_undelivered_emergencies
from kerbnote.push.gateway import PushOutcome, PushResult
from tests.support.codes import confirm_email


@pytest.fixture
async def owner(harness):
    account = await harness.create_account(tier="ultimate")
    await confirm_email(harness, account)
    return account


def fail_pushes(harness, outcome=PushOutcome.PERMANENT_FAILURE, retry_after_seconds=None):
    result = PushResult(outcome, "Failure", retry_after_seconds)
    harness.services.push_gateway.decide_result = lambda _device: result


async def list_recipients_after(harness, **duration):
    await harness.advance_clock(**duration)
    return [message.recipient for message in await harness.list_mail()]


async def test_mail_names_the_vehicle_and_the_local_time(harness, owner, vehicle):
    await owner.patch_json("/preferences", timezone="Europe/Berlin")
    fail_pushes(harness)

    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(seconds=5)

    (message,) = await harness.list_mail(owner.email)
    assert message.subject == "Emergency at Blue hatch"
    assert "11/01/2027, 13:00" in message.text


async def test_owner_without_a_device_is_mailed(harness, owner, vehicle):
    await owner.post_json("/auth/signout")

    await harness.send_alert(vehicle, "emergency")

    assert await list_recipients_after(harness, seconds=5) == [owner.email]


async def test_mail_is_sent_once_after_the_last_retry(harness, owner, vehicle):
    fail_pushes(harness, PushOutcome.TRANSIENT_FAILURE)
    await harness.send_alert(vehicle, "emergency")

    assert await list_recipients_after(harness, seconds=99) == []
    assert await list_recipients_after(harness, minutes=15) == [owner.email]


async def test_long_retry_after_delays_the_mail_by_two_minutes_at_most(harness, owner, vehicle):
    fail_pushes(harness, PushOutcome.TRANSIENT_FAILURE, retry_after_seconds=900)

    await harness.send_alert(vehicle, "emergency")

    assert await list_recipients_after(harness, minutes=2) == [owner.email]


async def test_concurrent_jobs_send_one_mail(harness, owner, vehicle):
    fail_pushes(harness)
    await harness.send_alert(vehicle, "emergency")

    await asyncio.gather(*(mail_undelivered_emergencies(harness.runtime) for _ in range(3)))

    assert len(await harness.list_mail()) == 1


async def test_only_confirmed_addresses_of_the_audience_are_mailed(harness, owner, vehicle):
    confirmed_recipient = await harness.add_member(owner, "recipient", [vehicle])
    await confirm_email(harness, confirmed_recipient)
    await harness.add_member(owner, "recipient", [vehicle])
    fail_pushes(harness)

    await harness.send_alert(vehicle, "emergency")

    recipients = await list_recipients_after(harness, seconds=5)
    assert sorted(recipients) == sorted([owner.email, confirmed_recipient.email])


async def test_accepted_push_prevents_the_mail(harness, owner, vehicle):
    await harness.send_alert(vehicle, "emergency")

    assert await list_recipients_after(harness, minutes=3) == []


async def test_other_categories_are_not_mailed(harness, owner, vehicle):
    fail_pushes(harness)

    await harness.send_alert(vehicle, "flat_tyre")

    assert await list_recipients_after(harness, minutes=3) == []


async def test_acknowledged_emergency_is_not_mailed(harness, owner, vehicle):
    fail_pushes(harness, PushOutcome.TRANSIENT_FAILURE)

    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle, 'emergency')}/acknowledge")

    assert await list_recipients_after(harness, minutes=3) == []


async def test_emergency_of_a_blocked_scanner_is_not_mailed(harness, owner, vehicle):
    scanner = harness.create_scanner()
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle, scanner=scanner)}/block")
    harness.skip_time(minutes=3)

    await harness.send_alert(vehicle, "emergency", scanner=scanner)

    assert await list_recipients_after(harness, minutes=3) == []


async def test_each_reader_gets_their_own_language_and_time_zone(harness, owner, vehicle):
    recipient = await harness.add_member(owner, "recipient", [vehicle])
    await confirm_email(harness, recipient)
    await recipient.patch_json("/account", language="de")
    await recipient.patch_json("/preferences", timezone="Europe/Berlin")
    fail_pushes(harness)

    await harness.send_alert(vehicle, "emergency")
    await harness.advance_clock(seconds=5)

    assert "11/01/2027, 12:00" in (await harness.list_mail(owner.email))[-1].text
    assert "11.01.27, 13:00" in (await harness.list_mail(recipient.email))[-1].text

import asyncio

import pytest

from kerbnote.push.claims import claim_deliveries
from kerbnote.push.dispatcher import PushDispatcher
from kerbnote.push.gateway import PushOutcome, PushResult
from tests.support.harness import START_TIME

ACCEPTED = PushResult(PushOutcome.ACCEPTED)
TRANSIENT_FAILURE = PushResult(PushOutcome.TRANSIENT_FAILURE)


@pytest.fixture
def gateway(harness):
    return harness.services.push_gateway


def list_attempt_seconds(gateway, device_id=None):
    return [
        (attempt.sent_at - START_TIME).total_seconds()
        for attempt in gateway.attempts
        if device_id in (None, attempt.device.device_id)
    ]


async def test_failing_gateway_gets_three_retries(harness, gateway, vehicle):
    gateway.decide_result = lambda _: TRANSIENT_FAILURE

    await harness.send_alert(vehicle)
    await harness.advance_clock(hours=1)

    assert list_attempt_seconds(gateway) == [0, 10, 40, 100]


async def test_alert_is_in_the_inbox_although_every_push_failed(harness, gateway, owner, vehicle):
    gateway.decide_result = lambda _: TRANSIENT_FAILURE

    alert_id = await harness.send_alert(vehicle)
    await harness.advance_clock(hours=1)

    alert = await owner.get_json(f"/alerts/{alert_id}")
    assert (alert["status"], alert["delivery"]["state"]) == ("new", "failed")


async def test_scanner_is_told_owner_notified_although_the_push_fails(harness, gateway, vehicle):
    gateway.decide_result = lambda _: TRANSIENT_FAILURE
    scanner = harness.create_scanner()

    response = await scanner.submit_alert(vehicle)
    await harness.advance_clock(minutes=5)

    assert "Owner notified" in (await scanner.get(response.headers["location"])).text


async def test_gateway_exception_is_retried(harness, gateway, vehicle):
    def raise_connection_error(_device):
        gateway.decide_result = lambda _: ACCEPTED
        raise ConnectionError

    gateway.decide_result = raise_connection_error

    await harness.send_alert(vehicle)
    await harness.advance_clock(minutes=5)

    assert list_attempt_seconds(gateway) == [10]


async def test_retry_waits_as_long_as_the_push_service_asks(harness, gateway, vehicle):
    gateway.decide_result = lambda _: PushResult(PushOutcome.TRANSIENT_FAILURE, None, 900)

    await harness.send_alert(vehicle)
    await harness.advance_clock(minutes=16)

    assert list_attempt_seconds(gateway) == [0, 900]


async def test_permanent_failure_is_not_retried(harness, gateway, vehicle):
    gateway.decide_result = lambda _: PushResult(PushOutcome.PERMANENT_FAILURE)

    await harness.send_alert(vehicle)
    await harness.advance_clock(hours=1)

    assert list_attempt_seconds(gateway) == [0]


async def test_invalid_token_is_deleted(harness, gateway, vehicle):
    gateway.decide_result = lambda _: PushResult(PushOutcome.INVALID_TOKEN)

    await harness.send_alert(vehicle)
    await harness.send_alert(vehicle)

    assert len(gateway.attempts) == 1


async def test_retry_does_not_repeat_the_push_to_another_device(harness, gateway, owner, vehicle):
    await owner.register_device("healthy")
    gateway.decide_result = lambda device: (
        ACCEPTED if device.device_id == "healthy" else TRANSIENT_FAILURE
    )

    await harness.send_alert(vehicle)
    await harness.advance_clock(hours=1)

    assert list_attempt_seconds(gateway, "healthy") == [0]


async def test_stalled_device_does_not_delay_another(harness, gateway, owner, vehicle):
    await owner.register_device("healthy")
    healthy_was_sent = asyncio.Event()
    record_send = gateway.send

    async def send_healthy_first(device, payload):
        if device.device_id != "healthy":
            await healthy_was_sent.wait()
        healthy_was_sent.set()
        return await record_send(device, payload)

    gateway.send = send_healthy_first

    await harness.send_alert(vehicle)

    assert [push.device.device_id == "healthy" for push in gateway.attempts] == [True, False]


async def test_push_survives_a_crash_between_commit_and_claim(harness, gateway, vehicle):
    await harness.create_scanner().submit_alert(vehicle)

    await PushDispatcher(harness.runtime).drain_outbox()

    assert list_attempt_seconds(gateway) == [0]


async def test_push_survives_a_crash_between_claim_and_send(harness, gateway, vehicle):
    await harness.create_scanner().submit_alert(vehicle)
    await claim_deliveries(harness.runtime)

    await harness.advance_clock(minutes=5)

    assert list_attempt_seconds(gateway) == [30]


async def test_concurrent_dispatchers_send_each_push_once(harness, gateway, vehicle):
    for _ in range(10):
        await harness.create_scanner().submit_alert(vehicle)

    await asyncio.gather(*(PushDispatcher(harness.runtime).drain_outbox() for _ in range(3)))

    assert len(gateway.attempts) == 10


async def test_retry_of_an_answered_emergency_has_no_siren(harness, gateway, owner, vehicle):
    gateway.decide_result = lambda _: TRANSIENT_FAILURE
    alert_id = await harness.send_alert(vehicle, "emergency")
    gateway.decide_result = lambda _: ACCEPTED

    await owner.post_json(f"/alerts/{alert_id}/acknowledge")
    await harness.advance_clock(minutes=1)

    assert [push.sound for push in await harness.list_pushes()] == ["default"]

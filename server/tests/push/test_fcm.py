import asyncio
from contextlib import aclosing
from datetime import timedelta
from types import SimpleNamespace

import pytest
from starlette.responses import PlainTextResponse

from kerbnote.core.google_oauth import load_service_account_key
from kerbnote.push.fcm import FcmGateway
from kerbnote.push.gateway import Platform, PushOutcome, PushResult
from tests.support.loopback import serve_asgi
from tests.support.push_services import (
    SLOW_PUSH_TOKEN,
    START_TIME,
    FakeFcm,
    create_device,
    create_fcm_error,
    create_payload,
)

DEVICE = create_device(Platform.ANDROID)
PAYLOAD = create_payload()


@pytest.fixture
def clock():
    return SimpleNamespace(now=lambda: START_TIME)


@pytest.fixture
def fcm():
    return FakeFcm()


@pytest.fixture
async def gateway(fcm, clock, tmp_path):
    async with serve_asgi(fcm.app) as base_url:
        key = load_service_account_key(fcm.oauth.write_key_file(tmp_path, base_url))
        async with aclosing(FcmGateway(key=key, base_url=base_url, clock=clock)) as gateway:
            yield gateway


async def test_send_is_accepted_after_the_oauth_exchange(gateway):
    assert await gateway.send(DEVICE, PAYLOAD) == PushResult(PushOutcome.ACCEPTED)


async def test_concurrent_sends_share_one_access_token(gateway, fcm):
    await asyncio.gather(*(gateway.send(DEVICE, PAYLOAD) for _ in range(10)))

    assert (len(fcm.messages), fcm.oauth.request_count) == (10, 1)


async def test_consecutive_sends_share_one_connection(gateway, fcm):
    for _ in range(3):
        await gateway.send(DEVICE, PAYLOAD)

    assert fcm.count_connections() == 1


async def test_access_token_is_renewed_before_it_expires(gateway, fcm, clock):
    await gateway.send(DEVICE, PAYLOAD)
    clock.now = lambda: START_TIME + timedelta(minutes=58)
    await gateway.send(DEVICE, PAYLOAD)

    assert fcm.oauth.request_count == 2


async def test_revoked_access_token_is_replaced_for_the_retry(gateway, fcm):
    await gateway.send(DEVICE, PAYLOAD)
    fcm.oauth.valid_tokens.clear()

    outcomes = [(await gateway.send(DEVICE, PAYLOAD)).outcome for _ in range(2)]

    assert outcomes == [PushOutcome.TRANSIENT_FAILURE, PushOutcome.ACCEPTED]


@pytest.mark.parametrize(
    ("status_code", "status", "error_code", "expected_outcome", "expected_delay"),
    [
        (400, "INVALID_ARGUMENT", "INVALID_ARGUMENT", "permanent_failure", None),
        (401, "UNAUTHENTICATED", "THIRD_PARTY_AUTH_ERROR", "permanent_failure", None),
        (403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH", "permanent_failure", None),
        (404, "NOT_FOUND", "UNREGISTERED", "invalid_token", None),
        (429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED", "transient_failure", 60),
        (500, "INTERNAL", "INTERNAL", "transient_failure", 10),
        (500, "UNKNOWN", "UNSPECIFIED_ERROR", "transient_failure", 10),
        (503, "UNAVAILABLE", "UNAVAILABLE", "transient_failure", 10),
    ],
)
async def test_documented_error_is_classified(
    gateway, fcm, status_code, status, error_code, expected_outcome, expected_delay
):
    fcm.error_response = create_fcm_error(status_code, status, error_code)

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome(expected_outcome), error_code, expected_delay)


async def test_404_for_an_unknown_project_keeps_the_device_token(gateway, fcm):
    fcm.error_response = create_fcm_error(404, "NOT_FOUND")

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome.PERMANENT_FAILURE, "NOT_FOUND")


@pytest.mark.parametrize(
    ("status_code", "retry_after", "expected_delay"),
    [
        (429, "120", 120),
        (429, "Mon, 04 Jan 2027 12:01:30 GMT", 90),
        (429, "soon", 60),
        (503, "45", 45),
        (503, "1", 10),
    ],
)
async def test_retry_after_sets_the_delay(gateway, fcm, status_code, retry_after, expected_delay):
    fcm.error_response = PlainTextResponse("Busy", status_code, {"Retry-After": retry_after})

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result.retry_after_seconds == expected_delay


@pytest.mark.parametrize(
    ("status_code", "expected_result"),
    [
        (400, PushResult(PushOutcome.PERMANENT_FAILURE, "OAUTH_REFUSED")),
        (503, PushResult(PushOutcome.TRANSIENT_FAILURE, "OAUTH_UNAVAILABLE", 10)),
    ],
)
async def test_oauth_error_is_classified(gateway, fcm, status_code, expected_result):
    fcm.oauth.error_status_code = status_code

    assert await gateway.send(DEVICE, PAYLOAD) == expected_result


async def test_slow_device_does_not_delay_another_device(gateway, fcm):
    slow_device = create_device(Platform.ANDROID, push_token=SLOW_PUSH_TOKEN)
    slow_send = asyncio.create_task(gateway.send(slow_device, PAYLOAD))
    await fcm.held_requests.get()

    result = await asyncio.wait_for(gateway.send(DEVICE, PAYLOAD), timeout=30)

    assert (result.outcome, slow_send.done()) == (PushOutcome.ACCEPTED, False)
    fcm.release.set()
    await slow_send

import asyncio
from contextlib import aclosing
from datetime import timedelta
from types import SimpleNamespace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from starlette.responses import PlainTextResponse

from kerbnote.push.apns import ApnsGateway
from kerbnote.push.gateway import Platform, PushOutcome, PushResult
from tests.support.loopback import serve_asgi
from tests.support.push_services import (
    ALERT_ID,
    SLOW_PUSH_TOKEN,
    START_TIME,
    FakeApns,
    create_apns_error,
    create_device,
    create_payload,
)

DEVICE = create_device(Platform.IOS)
PAYLOAD = create_payload()


@pytest.fixture
def clock():
    return SimpleNamespace(now=lambda: START_TIME)


@pytest.fixture
def apns(clock):
    return FakeApns(clock)


def create_gateway(settings, clock):
    return ApnsGateway(settings=settings, signing_key=settings.key_path.read_bytes(), clock=clock)


@pytest.fixture
async def gateway(apns, clock, tmp_path):
    async with (
        serve_asgi(apns.app) as base_url,
        aclosing(create_gateway(apns.create_settings(tmp_path, base_url), clock)) as gateway,
    ):
        yield gateway


async def test_send_is_accepted_over_http2_with_a_signed_provider_token(gateway):
    assert await gateway.send(DEVICE, PAYLOAD) == PushResult(PushOutcome.ACCEPTED)


async def test_send_sets_priority_expiration_and_collapse_id(gateway, apns):
    await gateway.send(DEVICE, PAYLOAD)

    headers = apns.requests[0].headers
    assert headers["apns-priority"] == "10"
    assert int(headers["apns-expiration"]) - START_TIME.timestamp() == 86_400
    assert headers["apns-collapse-id"] == f"{ALERT_ID}:0"


async def test_sends_share_one_connection_and_one_provider_token(gateway, apns):
    await gateway.send(DEVICE, PAYLOAD)
    await asyncio.gather(*(gateway.send(DEVICE, PAYLOAD) for _ in range(20)))

    assert len(apns.messages) == 21
    assert (apns.count_connections(), apns.count_provider_tokens()) == (1, 1)


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_renewed_between_20_and_60_minutes(
    gateway, apns, clock, elapsed_minutes, expected_token_count
):
    await gateway.send(DEVICE, PAYLOAD)
    clock.now = lambda: START_TIME + timedelta(minutes=elapsed_minutes)
    await gateway.send(DEVICE, PAYLOAD)

    assert apns.count_provider_tokens() == expected_token_count


async def test_expired_provider_token_is_replaced_for_the_retry(gateway, apns):
    apns.error_response = create_apns_error(403, "ExpiredProviderToken")
    await gateway.send(DEVICE, PAYLOAD)
    await gateway.send(DEVICE, PAYLOAD)

    assert apns.count_provider_tokens() == 2


async def test_token_signed_with_another_key_is_a_permanent_failure(gateway, apns):
    apns.signing_key = ec.generate_private_key(ec.SECP256R1())

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome.PERMANENT_FAILURE, "InvalidProviderToken")


PERMANENT_REASONS = {
    400: "BadCollapseId BadDeviceToken BadExpirationDate BadMessageId BadPriority BadTopic "
    "DeviceTokenNotForTopic DuplicateHeaders InvalidPushType MissingDeviceToken MissingTopic "
    "PayloadEmpty TopicDisallowed",
    403: "BadCertificate BadCertificateEnvironment BadEnvironmentKeyIdInToken Forbidden "
    "InvalidProviderToken MissingProviderToken UnrelatedKeyIdInToken",
    404: "BadPath",
    405: "MethodNotAllowed",
    413: "PayloadTooLarge",
}


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_outcome", "expected_delay"),
    [
        *(
            (status_code, reason, "permanent_failure", None)
            for status_code, reasons in PERMANENT_REASONS.items()
            for reason in reasons.split()
        ),
        (400, "IdleTimeout", "transient_failure", None),
        (403, "ExpiredProviderToken", "transient_failure", None),
        (410, "ExpiredToken", "invalid_token", None),
        (410, "Unregistered", "invalid_token", None),
        (429, "TooManyProviderTokenUpdates", "transient_failure", 60),
        (429, "TooManyRequests", "transient_failure", 60),
        (500, "InternalServerError", "transient_failure", 900),
        (503, "ServiceUnavailable", "transient_failure", 900),
        (503, "Shutdown", "transient_failure", 900),
    ],
)
async def test_documented_error_is_classified(
    gateway, apns, status_code, reason, expected_outcome, expected_delay
):
    apns.error_response = create_apns_error(status_code, reason)

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome(expected_outcome), reason, expected_delay)


async def test_error_without_a_json_body_is_classified_by_status(gateway, apns):
    apns.error_response = PlainTextResponse("Bad Gateway", 502)

    result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome.TRANSIENT_FAILURE, "HTTP_502", 900)


async def test_malformed_device_token_stays_inside_its_path_segment(gateway):
    device = create_device(Platform.IOS, push_token=f"{DEVICE.push_token}?#é")

    result = await gateway.send(device, PAYLOAD)

    assert result == PushResult(PushOutcome.PERMANENT_FAILURE, "BadDeviceToken")


async def test_slow_devices_do_not_delay_another_device(gateway, apns):
    slow_device = create_device(Platform.IOS, push_token=SLOW_PUSH_TOKEN)
    slow_sends = [asyncio.create_task(gateway.send(slow_device, PAYLOAD)) for _ in range(5)]
    for _ in slow_sends:
        await apns.held_requests.get()

    result = await asyncio.wait_for(gateway.send(DEVICE, PAYLOAD), timeout=30)

    assert result.outcome == PushOutcome.ACCEPTED
    assert not any(send.done() for send in slow_sends)
    apns.release.set()
    await asyncio.gather(*slow_sends)


async def test_cancelled_send_leaves_the_connection_usable(gateway, apns):
    slow_device = create_device(Platform.IOS, push_token=SLOW_PUSH_TOKEN)
    slow_send = asyncio.create_task(gateway.send(slow_device, PAYLOAD))
    await apns.held_requests.get()
    slow_send.cancel()

    result = await gateway.send(DEVICE, PAYLOAD)

    assert (result.outcome, apns.count_connections()) == (PushOutcome.ACCEPTED, 1)
    apns.release.set()


async def test_stopped_service_is_a_transient_failure(apns, clock, tmp_path):
    async with serve_asgi(apns.app) as base_url:
        settings = apns.create_settings(tmp_path, base_url)

    async with aclosing(create_gateway(settings, clock)) as gateway:
        result = await gateway.send(DEVICE, PAYLOAD)

    assert result == PushResult(PushOutcome.TRANSIENT_FAILURE, "ConnectError")

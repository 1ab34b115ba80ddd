from contextlib import aclosing

import pytest
from pydantic import ValidationError

from kerbnote.core.clock import SystemClock
from kerbnote.push.gateway import Platform, PushOutcome, PushResult
from kerbnote.push.platform_gateway import PlatformPushGateway
from kerbnote.push.settings import ApnsSettings, FcmSettings
from tests.support.loopback import serve_asgi
from tests.support.push_services import FakeApns, FakeFcm, create_device, create_payload

CLOCK = SystemClock()


@pytest.mark.parametrize(
    ("platform", "expected_counts"), [(Platform.IOS, (1, 0)), (Platform.ANDROID, (0, 1))]
)
async def test_send_uses_the_service_of_the_device_platform(tmp_path, platform, expected_counts):
    apns, fcm = FakeApns(CLOCK), FakeFcm()
    async with serve_asgi(apns.app) as apns_url, serve_asgi(fcm.app) as fcm_url:
        gateway = PlatformPushGateway(
            apns_settings=apns.create_settings(tmp_path, apns_url),
            fcm_settings=FcmSettings(
                service_account_path=fcm.oauth.write_key_file(tmp_path, fcm_url), base_url=fcm_url
            ),
            clock=CLOCK,
        )
        async with aclosing(gateway):
            await gateway.send(create_device(platform), create_payload())

    assert (len(apns.messages), len(fcm.messages)) == expected_counts


@pytest.mark.parametrize("platform", Platform)
async def test_send_without_credentials_is_a_permanent_failure(platform):
    gateway = PlatformPushGateway(
        apns_settings=ApnsSettings(key_path=None, key_id="", team_id="", bundle_id=""),
        fcm_settings=FcmSettings(service_account_path=None),
        clock=CLOCK,
    )

    result = await gateway.send(create_device(platform), create_payload())

    assert result == PushResult(PushOutcome.PERMANENT_FAILURE, "NOT_CONFIGURED")


def test_partial_apns_settings_name_the_missing_variables():
    with pytest.raises(ValidationError, match="set APNS_KEY_PATH, APNS_BUNDLE_ID"):
        ApnsSettings(key_path=None, key_id="KEY1234567", team_id="TEAM123456", bundle_id="")

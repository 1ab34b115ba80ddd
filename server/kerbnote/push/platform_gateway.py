"""The production `PushGateway`: APNs for iOS devices and FCM for Android devices."""

import structlog

from kerbnote.core.clock import Clock
from kerbnote.core.google_oauth import load_service_account_key
from kerbnote.push.apns import ApnsGateway
from kerbnote.push.fcm import FcmGateway
from kerbnote.push.gateway import (
    Platform,
    PushDevice,
    PushGateway,
    PushOutcome,
    PushPayload,
    PushResult,
)
from kerbnote.push.settings import ApnsSettings, FcmSettings

logger = structlog.get_logger()


class PlatformPushGateway:
    def __init__(
        self, *, apns_settings: ApnsSettings, fcm_settings: FcmSettings, clock: Clock
    ) -> None:
        self._gateways: dict[Platform, PushGateway] = {}
        if apns_settings.key_path is not None:
            self._gateways[Platform.IOS] = ApnsGateway(
                settings=apns_settings, signing_key=apns_settings.key_path.read_bytes(), clock=clock
            )
        if fcm_settings.service_account_path is not None:
            self._gateways[Platform.ANDROID] = FcmGateway(
                key=load_service_account_key(fcm_settings.service_account_path),
                base_url=fcm_settings.base_url,
                clock=clock,
            )
        for platform in Platform:
            if platform not in self._gateways:
                logger.warning("push_service_not_configured", platform=platform.value)

    async def send(self, device: PushDevice, payload: PushPayload) -> PushResult:
        gateway = self._gateways.get(device.platform)
        if gateway is None:
            return PushResult(PushOutcome.PERMANENT_FAILURE, "NOT_CONFIGURED")
        return await gateway.send(device, payload)

    async def aclose(self) -> None:
        for gateway in self._gateways.values():
            await gateway.aclose()

"""Apple Push Notification service: HTTP/2 with token-based authentication."""

from datetime import datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import jwt
from pydantic import BaseModel, ValidationError
from pyreqwest.exceptions import RequestError

from kerbnote.core.clock import Clock
from kerbnote.push.gateway import PushDevice, PushOutcome, PushPayload, PushResult
from kerbnote.push.http_client import create_client_builder
from kerbnote.push.messages import MESSAGE_LIFETIME, build_apns_message
from kerbnote.push.settings import ApnsSettings

# APNs refuses a token older than 60 minutes, and a new one more often than every 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_SECONDS = 15 * 60
THROTTLED_RETRY_SECONDS = 60
EXPIRED_PROVIDER_TOKEN = "ExpiredProviderToken"


class _ErrorBody(BaseModel):
    reason: str


class ApnsGateway:
    def __init__(self, *, settings: ApnsSettings, signing_key: bytes, clock: Clock) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(signing_key, "ES256")
        self._clock = clock
        self._sign_provider_token(clock.now())
        self._client = create_client_builder(settings.base_url).http2_prior_knowledge().build()

    async def send(self, device: PushDevice, payload: PushPayload) -> PushResult:
        now = self._clock.now()
        if now - self._signed_at >= PROVIDER_TOKEN_LIFETIME:
            self._sign_provider_token(now)
        provider_token = self._provider_token
        request = (
            self._client.post(f"3/device/{quote(device.push_token, safe='')}")
            .headers(
                {
                    "authorization": f"bearer {provider_token}",
                    "apns-topic": self._settings.bundle_id,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-expiration": str(int((now + MESSAGE_LIFETIME).timestamp())),
                    "apns-collapse-id": payload.collapse_id,
                }
            )
            .body_json(build_apns_message(device, payload))
        )
        try:
            response = await request.build().send()
        except RequestError as error:
            # The exception's text holds the URL, and so the device token.
            return PushResult(PushOutcome.TRANSIENT_FAILURE, type(error).__name__)
        if response.status == HTTPStatus.OK:
            return PushResult(PushOutcome.ACCEPTED)

        reason = _parse_reason(response.status, await response.text())
        if reason == EXPIRED_PROVIDER_TOKEN and provider_token == self._provider_token:
            self._sign_provider_token(self._clock.now())
        return _classify_error(response.status, reason)

    async def aclose(self) -> None:
        await self._client.close()

    def _sign_provider_token(self, now: datetime) -> None:
        self._signed_at = now
        self._provider_token = jwt.encode(
            {"iss": self._settings.team_id, "iat": now},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.key_id},
        )


def _parse_reason(status_code: int, body: str) -> str:
    try:
        return _ErrorBody.model_validate_json(body).reason
    except ValidationError:
        return f"HTTP_{status_code}"


def _classify_error(status_code: int, reason: str) -> PushResult:
    if status_code == HTTPStatus.GONE:
        return PushResult(PushOutcome.INVALID_TOKEN, reason)
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, SERVER_ERROR_RETRY_SECONDS)
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, THROTTLED_RETRY_SECONDS)
    if reason in (EXPIRED_PROVIDER_TOKEN, "IdleTimeout"):
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason)
    # BadDeviceToken keeps its token: a wrong APNS_BASE_URL returns it for every device.
    return PushResult(PushOutcome.PERMANENT_FAILURE, reason)

"""Firebase Cloud Messaging: the HTTP v1 API with a service account."""

from contextlib import suppress
from datetime import datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field, ValidationError
from pyreqwest.exceptions import RequestError

from kerbnote.core.clock import Clock
from kerbnote.core.google_oauth import GoogleOAuthError, GoogleTokenProvider, ServiceAccountKey
from kerbnote.push.gateway import PushDevice, PushOutcome, PushPayload, PushResult
from kerbnote.push.http_client import create_client_builder
from kerbnote.push.messages import build_fcm_message

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
MINIMUM_RETRY_SECONDS = 10
THROTTLED_RETRY_SECONDS = 60


class _ErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")


class _Error(BaseModel):
    status: str
    details: list[_ErrorDetail] = []


class _ErrorBody(BaseModel):
    error: _Error


class FcmGateway:
    def __init__(self, *, key: ServiceAccountKey, base_url: str, clock: Clock) -> None:
        self._clock = clock
        self._send_path = f"v1/projects/{key.project_id}/messages:send"
        self._client = create_client_builder(base_url).build()
        self._oauth_client = httpx.AsyncClient(trust_env=False)
        self._token_provider = GoogleTokenProvider(
            key=key, scope=OAUTH_SCOPE, http_client=self._oauth_client, clock=clock
        )

    async def send(self, device: PushDevice, payload: PushPayload) -> PushResult:
        try:
            access_token = await self._token_provider.get_access_token()
            request = self._client.post(self._send_path).bearer_auth(access_token)
            response = await request.body_json(build_fcm_message(device, payload)).build().send()
        except GoogleOAuthError as error:
            if error.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
                return PushResult(PushOutcome.PERMANENT_FAILURE, "OAUTH_REFUSED")
            return _create_transient_result("OAUTH_UNAVAILABLE")
        except RequestError as error:
            return _create_transient_result(type(error).__name__)
        if response.status == HTTPStatus.OK:
            return PushResult(PushOutcome.ACCEPTED)

        error_code = _parse_error_code(response.status, await response.text())
        if error_code == "UNAUTHENTICATED":
            # The fault is in the access token, not the message, and the retry gets a new one.
            self._token_provider.invalidate_access_token(access_token)
            return _create_transient_result(error_code)
        retry_after = _parse_retry_after(response.get_header("retry-after"), self._clock.now())
        return _classify_error(response.status, error_code, retry_after)

    async def aclose(self) -> None:
        await self._client.close()
        await self._oauth_client.aclose()


def _parse_error_code(status_code: int, body: str) -> str:
    """Return the FCM error code, or the generic Google status when the body has none."""
    try:
        error = _ErrorBody.model_validate_json(body).error
    except ValidationError:
        return f"HTTP_{status_code}"
    return next((detail.error_code for detail in error.details if detail.error_code), error.status)


def _parse_retry_after(header: str | None, now: datetime) -> float | None:
    """Return the delay in seconds from either form of the header: a number or an HTTP date."""
    if header is None:
        return None
    if header.isdecimal():
        return int(header)
    with suppress(TypeError, ValueError):
        return (parsedate_to_datetime(header) - now).total_seconds()
    return None


def _classify_error(status_code: int, error_code: str, retry_after: float | None) -> PushResult:
    # The code decides, not the status: a wrong project ID returns 404 for every device.
    if error_code == "UNREGISTERED":
        return PushResult(PushOutcome.INVALID_TOKEN, error_code)
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return _create_transient_result(error_code, retry_after or THROTTLED_RETRY_SECONDS)
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return _create_transient_result(error_code, retry_after)
    return PushResult(PushOutcome.PERMANENT_FAILURE, error_code)


def _create_transient_result(error_code: str, retry_after: float | None = None) -> PushResult:
    delay_seconds = max(retry_after or 0, MINIMUM_RETRY_SECONDS)
    return PushResult(PushOutcome.TRANSIENT_FAILURE, error_code, delay_seconds)

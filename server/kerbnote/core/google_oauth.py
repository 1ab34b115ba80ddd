"""Google's OAuth 2.0 JWT bearer grant for service accounts (RFC 7523)."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

from kerbnote.core.clock import Clock

# Google requires this audience whichever `token_uri` receives the assertion.
ASSERTION_AUDIENCE = "https://oauth2.googleapis.com/token"
ASSERTION_LIFETIME = timedelta(hours=1)
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
REFRESH_MARGIN = timedelta(minutes=5)


class ServiceAccountKey(BaseModel):
    """The JSON key file that the Google Cloud console issues for a service account."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


def load_service_account_key(path: Path) -> ServiceAccountKey:
    return ServiceAccountKey.model_validate_json(path.read_bytes())


class GoogleOAuthError(Exception):
    """The token endpoint returned no access token. `status_code` is None without a response."""

    def __init__(self, message: str, *, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class GoogleTokenProvider:
    """Caches the access token for one scope. Concurrent callers share one refresh."""

    def __init__(
        self, *, key: ServiceAccountKey, scope: str, http_client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._key = key
        self._signing_key = jwt.Key.load(key.private_key.get_secret_value(), "RS256")
        self._scope = scope
        self._http_client = http_client
        self._clock = clock
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._refresh_at: datetime | None = None

    async def get_access_token(self) -> str:
        async with self._lock:
            now = self._clock.now()
            if self._refresh_at is None or now >= self._refresh_at:
                response = await self._request_token(now)
                self._access_token = response.access_token
                self._refresh_at = now + timedelta(seconds=response.expires_in) - REFRESH_MARGIN
            return self._access_token

    def invalidate_access_token(self, access_token: str) -> None:
        """Drop `access_token` after an API answered 401, unless it was already replaced."""
        if access_token == self._access_token:
            self._refresh_at = None

    async def _request_token(self, now: datetime) -> _TokenResponse:
        assertion = jwt.encode(
            {
                "iss": self._key.client_email,
                "scope": self._scope,
                "aud": ASSERTION_AUDIENCE,
                "iat": now,
                "exp": now + ASSERTION_LIFETIME,
            },
            self._signing_key,
            headers={"kid": self._key.private_key_id},
        )
        try:
            response = await self._http_client.post(
                self._key.token_uri, data={"grant_type": GRANT_TYPE, "assertion": assertion}
            )
        except httpx.HTTPError as error:
            raise GoogleOAuthError(f"token request failed with {type(error).__name__}") from error
        try:
            return _TokenResponse.model_validate_json(response.content)
        except ValidationError:
            raise GoogleOAuthError(
                f"token endpoint returned status_code={response.status_code} "
                "without an access_token",
                status_code=response.status_code,
            ) from None

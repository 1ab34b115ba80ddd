import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import httpx
import pytest
from starlette.applications import Starlette

from kerbnote.core.google_oauth import (
    GoogleOAuthError,
    GoogleTokenProvider,
    load_service_account_key,
)
from tests.support.google_oauth import FakeGoogleOAuth
from tests.support.loopback import serve_asgi

NOW = datetime(2027, 1, 10, tzinfo=UTC)


@pytest.fixture
def oauth():
    return FakeGoogleOAuth(scope="test-scope")


@pytest.fixture
def clock():
    return Mock(now=Mock(return_value=NOW))


@pytest.fixture
async def provider(oauth, clock, tmp_path):
    async with (
        serve_asgi(Starlette(routes=[oauth.route])) as base_url,
        httpx.AsyncClient(trust_env=False) as http_client,
    ):
        key = load_service_account_key(oauth.write_key_file(tmp_path, base_url))
        yield GoogleTokenProvider(key=key, scope="test-scope", http_client=http_client, clock=clock)


async def test_concurrent_callers_share_one_token_request(provider):
    tokens = await asyncio.gather(*(provider.get_access_token() for _ in range(5)))

    assert tokens == ["access-token-1"] * 5


async def test_token_is_refreshed_before_it_expires(provider, clock):
    await provider.get_access_token()
    clock.now.return_value = NOW + timedelta(minutes=56)

    assert await provider.get_access_token() == "access-token-2"


async def test_invalidating_a_replaced_token_keeps_the_current_token(provider):
    first_token = await provider.get_access_token()
    provider.invalidate_access_token(first_token)
    await provider.get_access_token()

    provider.invalidate_access_token(first_token)

    assert await provider.get_access_token() == "access-token-2"


async def test_refused_grant_raises_with_the_status_code(provider, oauth):
    oauth.error_status_code = 400

    with pytest.raises(GoogleOAuthError) as raised:
        await provider.get_access_token()

    assert raised.value.status_code == 400

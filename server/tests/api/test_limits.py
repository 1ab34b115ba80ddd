from contextlib import AsyncExitStack

import pytest
from websockets import ConnectionClosed

from tests.support.harness import PASSWORD, Client
from tests.support.live import connect_live, serve_worker


async def test_twenty_first_websocket_of_an_account_is_told_to_try_later(harness, owner):
    async with serve_worker(harness) as base_url, AsyncExitStack() as sockets:
        for _ in range(20):
            await sockets.enter_async_context(connect_live(base_url, owner))

        with pytest.raises(ConnectionClosed, match="1013"):
            await sockets.enter_async_context(connect_live(base_url, owner))


async def test_sign_in_limit_applies_to_one_address_only(harness, owner):
    harness.settings.signins_per_address_per_hour = 2
    body = {"email": owner.email, "password": PASSWORD}
    clients = [harness.anonymous] * 3 + [Client(harness.app, "198.51.100.7")]

    statuses = [(await client.post("/auth/signin", json=body)).status_code for client in clients]

    assert statuses == [200, 200, 429, 200]


async def test_one_address_requests_at_most_100_resets_an_hour(harness):
    path = "/auth/password-reset/request"
    for index in range(100):
        await harness.anonymous.post_json(path, email=f"person{index}@example.com")

    response = await harness.anonymous.post(path, json={"email": "last@example.com"})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")

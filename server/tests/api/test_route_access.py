"""Walks every route, so that a new one is covered without a test of its own."""

import re
from uuid import uuid4

from fastapi.routing import iter_route_contexts

from tests.support.database import dump_database
from tests.support.operations import list_operations, send_request
from tests.support.populated import create_populated_account

PUBLIC_ROUTES = {
    "GET /health",
    "GET /invite/{code}",
    "GET /openapi.json",
    "GET /plans",
    "GET /privacy",
    "GET /s/{qr_token}",
    "GET /status/{status_token}",
    "GET /status/{status_token}/progress",
    "POST /auth/password-reset",
    "POST /auth/password-reset/request",
    "POST /auth/signin",
    "POST /auth/signup",
    "POST /s/{qr_token}",
    # It authenticates in its first message.
    "WEBSOCKET /live",
}


async def test_only_the_listed_routes_answer_without_a_session(harness):
    open_routes = set()
    for route in iter_route_contexts(harness.app.routes):
        for method in (route.methods or {"WEBSOCKET"}) - {"HEAD"}:
            response = await harness.anonymous.request(
                method, re.sub(r"{\w+}", str(uuid4()), route.path)
            )
            if response.status_code != 401:
                open_routes.add(f"{method} {route.path}")

    assert open_routes == PUBLIC_ROUTES


async def test_no_route_accepts_the_id_of_another_account(harness):
    owner = await create_populated_account(harness, "Quillfox")
    caller = await create_populated_account(harness, "Bramble")
    rows_before = await dump_database(harness)

    unrefused_requests = {}
    for method, path, parameters in list_operations(harness.app):
        for parameter in parameters:
            # Registering a device takes it over from its previous account by design.
            if parameter.is_id and (method, path) != ("POST", "/devices"):
                response = await send_request(
                    caller, method, path, parameters, foreign_parameter=parameter, owner=owner
                )
                is_empty_list = response.is_success and '"items":[]' in response.text
                if response.status_code != 404 and not is_empty_list:
                    unrefused_requests[f"{method} {path} {parameter.name}"] = response.status_code

    # Removing a device is idempotent, so it succeeds without effect.
    assert unrefused_requests == {"DELETE /devices/{device_id} device_id": 204}
    assert await dump_database(harness) == rows_before


async def test_no_read_returns_the_data_of_another_account(harness):
    owner = await create_populated_account(harness, "Quillfox")
    caller = await create_populated_account(harness, "Bramble")

    responses = [await caller.post("/account/export")] + [
        await send_request(caller, method, path, parameters)
        for method, path, parameters in list_operations(harness.app)
        if method == "GET"
    ]

    foreign_values = ["quillfox", *owner.resource_ids.values()]
    assert [response.url.path for response in responses if response.is_error] == []
    assert [
        response.url.path
        for response in responses
        if any(value in response.text.lower() for value in foreign_values)
    ] == []

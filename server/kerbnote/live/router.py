"""The WebSocket. The client sends `{"token": ...}`; the server answers `ready`, then events."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from kerbnote.auth.sessions import authenticate_token
from kerbnote.core.dependencies import get_runtime
from kerbnote.core.error_handlers import DATABASE_ERRORS
from kerbnote.core.errors import ApiError
from kerbnote.core.events import Event, EventType, get_user_topic
from kerbnote.core.runtime import Runtime
from kerbnote.core.schemas import Schema

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_USER = 20
MAX_SUBSCRIPTIONS_PER_WORKER = 20_000

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_MALFORMED_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401

router = APIRouter()


class Authentication(Schema):
    token: str


@router.websocket("/live")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, get_runtime(websocket))
        except ValidationError:
            await websocket.close(CLOSE_MALFORMED_MESSAGE)
        except ApiError:
            await websocket.close(CLOSE_UNAUTHENTICATED)
        except DATABASE_ERRORS:  # These include the TimeoutError of a silent client.
            await websocket.close(CLOSE_TRY_AGAIN_LATER)


async def _serve_socket(websocket: WebSocket, runtime: Runtime) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        return
    token = Authentication.model_validate_json(message.get("text") or "").token
    topic = get_user_topic(await _authenticate_user(runtime, token))
    if (
        runtime.events.count_subscribers(topic) >= MAX_SOCKETS_PER_USER
        or runtime.events.subscription_count >= MAX_SUBSCRIPTIONS_PER_WORKER
    ):
        await websocket.close(CLOSE_TRY_AGAIN_LATER)
        return

    with runtime.events.subscribe(topic) as queue:
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(_forward_events(websocket, queue, runtime, token)),
            asyncio.create_task(_wait_for_disconnect(websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            await asyncio.gather(*finished_tasks)
        finally:
            for task in tasks:
                task.cancel()


async def _forward_events(
    websocket: WebSocket, queue: asyncio.Queue[Event], runtime: Runtime, token: str
) -> None:
    while True:
        event = await queue.get()
        # A resync may stand for a lost revocation.
        if event["type"] in (EventType.SESSIONS_REVOKED, EventType.RESYNC):
            await _authenticate_user(runtime, token)
        if event["type"] is not EventType.SESSIONS_REVOKED:
            await websocket.send_json(event)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _authenticate_user(runtime: Runtime, token: str) -> UUID:
    async with runtime.open_unit_of_work() as uow:
        return (await authenticate_token(uow, token)).user.id

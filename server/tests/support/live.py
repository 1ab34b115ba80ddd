import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from kerbnote.app import create_app
from tests.support.loopback import serve_asgi

# Bounds a test that would otherwise hang; no test expects to reach it.
RECEIVE_TIMEOUT_SECONDS = 30


def serve_worker(harness):
    """Serve another worker on loopback, with its background tasks, and yield its base URL."""
    return serve_asgi(create_app(harness.settings, harness.services))


@asynccontextmanager
async def connect_live(base_url, account):
    """Yield an authenticated WebSocket."""
    async with connect(f"{base_url.replace('http', 'ws')}/live", proxy=None) as websocket:
        await websocket.send(json.dumps({"token": account.token}))
        assert await receive_event(websocket) == {"type": "ready"}
        yield websocket


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))

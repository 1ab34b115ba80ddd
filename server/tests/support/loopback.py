import asyncio
import socket
from contextlib import asynccontextmanager

from hypercorn.asyncio import serve
from hypercorn.config import Config


@asynccontextmanager
async def serve_asgi(app):
    """Serve `app` on a free loopback port (HTTP/1.1 and h2c) and yield its base URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    config = Config()
    config.bind = [f"fd://{listener.detach()}"]
    config.graceful_timeout = 0
    config.errorlog = None
    shutdown = asyncio.Event()
    task = asyncio.create_task(serve(app, config, shutdown_trigger=shutdown.wait))
    try:
        yield base_url
    finally:
        shutdown.set()
        await task

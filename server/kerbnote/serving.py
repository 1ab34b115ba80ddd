"""Runs the production application under uvicorn."""

import asyncio
import gc
import signal
from types import FrameType

import uvicorn
from fastapi import FastAPI

from kerbnote.billing.stores.settings import (
    list_enabled_store_settings,
)
from kerbnote.core.command_errors import check_settings, exit_with_error
from kerbnote.core.settings import Settings
from kerbnote.mail.smtp import SmtpSettings
from kerbnote.main import create_production_app
from kerbnote.push.settings import ApnsSettings, FcmSettings

GRACEFUL_SHUTDOWN_SECONDS = 20
# Longer than a reverse proxy's idle timeout, so the proxy never reuses a closed connection.
KEEP_ALIVE_SECONDS = 75
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
WORKER_HEALTH_CHECK_SECONDS = 30
# Above what the requests in flight allocate, so that their objects are freed without a collection.
GC_ALLOCATION_THRESHOLD = 20_000
# uvicorn stops accepting within 0.1 s, so a repeated poll cannot reach the stopping worker.
LONG_POLL_RELEASE_DELAY_SECONDS = 0.5


def run_server(*, host: str, port: int, worker_count: int, trusted_proxies: list[str]) -> None:
    """Serve until SIGTERM or SIGINT. With several workers, one that dies is replaced."""
    _check_configuration()
    uvicorn.run(
        "kerbnote.serving:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=trusted_proxies,
        server_header=False,
        # uvicorn's access log contains client addresses and the tokens in paths.
        access_log=False,
        log_config=None,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # A compression context would multiply the memory of each idle WebSocket.
        ws_per_message_deflate=False,
    )


def create_worker_app() -> FastAPI:
    """Create the application in a worker, after uvicorn has installed its signal handler.

    uvicorn closes WebSockets when it stops, but it would wait for each long poll to time out.
    """
    app = create_production_app()
    # A full collection would otherwise traverse every imported module and stall all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    loop = asyncio.get_running_loop()
    stop_server = signal.getsignal(signal.SIGTERM)

    def handle_sigterm(signal_number: int, frame: FrameType | None) -> None:
        if callable(stop_server):
            stop_server(signal_number, frame)
        release_long_polls = app.state.runtime.events.resync_subscribers
        loop.call_soon_threadsafe(
            loop.call_later, LONG_POLL_RELEASE_DELAY_SECONDS, release_long_polls
        )

    signal.signal(signal.SIGTERM, handle_sigterm)
    return app


def _check_configuration() -> None:
    """Fail in the parent process, which would otherwise restart a failing worker for ever."""
    check_settings(
        Settings, SmtpSettings, ApnsSettings, FcmSettings, *list_enabled_store_settings()
    )
    try:
        create_production_app()
    except (OSError, ValueError) as error:
        exit_with_error(f"a push or store key file cannot be used ({type(error).__name__})")

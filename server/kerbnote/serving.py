"""Runs the production application under uvicorn."""

import uvicorn

from kerbnote.observability.logs import configure_logging

GRACEFUL_SHUTDOWN_SECONDS = 20
# Longer than a reverse proxy's idle timeout, so the proxy never reuses a closed connection.
KEEP_ALIVE_SECONDS = 75
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
WORKER_HEALTH_CHECK_SECONDS = 30


def run_server(*, host: str, port: int, worker_count: int, trusted_proxies: list[str]) -> None:
    """Serve until SIGTERM or SIGINT. With several workers, one that dies is replaced."""
    configure_logging()
    uvicorn.run(
        "kerbnote.main:create_production_app",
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

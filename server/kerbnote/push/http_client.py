"""The HTTP client of both push adapters.

It is pyreqwest rather than httpx, whose HTTP/2 streams share one read lock: a slow response there
holds up the responses for other devices on the same connection.
"""

from datetime import timedelta

from pyreqwest.client import ClientBuilder

PING_INTERVAL = timedelta(minutes=1)
PING_TIMEOUT = timedelta(seconds=10)


def create_client_builder(base_url: str) -> ClientBuilder:
    """Keep the connection open, and ping it so that a dead one is replaced before a push."""
    return (
        ClientBuilder()
        .base_url(f"{base_url.rstrip('/')}/")
        .no_proxy()
        .follow_redirects(False)
        .pool_idle_timeout(None)
        .http2(True)
        .http2_keep_alive_interval(PING_INTERVAL)
        .http2_keep_alive_timeout(PING_TIMEOUT)
        .http2_keep_alive_while_idle(True)
    )

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 256 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body through the error handlers; Starlette's limit answers in text."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("content-length", 0)) <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            raise HTTPException(413, f"request body exceeds max_bytes={max_bytes}")

        await self.app(scope, receive_within_limit, send)

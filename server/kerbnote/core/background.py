import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

import structlog

logger = structlog.get_logger()

RESTART_DELAY_SECONDS = 1


async def repeat_forever(step: Callable[[], Awaitable[object]]) -> None:
    """Call `step` until cancelled. A failure, such as a database restart, only delays it."""
    while True:
        try:
            await step()
        except Exception:
            logger.exception("background_step_failed", step=step.__qualname__)
            await asyncio.sleep(RESTART_DELAY_SECONDS)


async def wait_for_wakeup(wakeup: asyncio.Event, timeout_seconds: float) -> None:
    """Wait until `wakeup` is set or `timeout_seconds` pass, then clear it."""
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await wakeup.wait()
    wakeup.clear()

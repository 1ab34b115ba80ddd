import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

import structlog

logger = structlog.get_logger()

RESTART_DELAY_SECONDS = 1
BATCHING_DELAY_SECONDS = 0.01


async def repeat_forever(step: Callable[[], Awaitable[object]]) -> None:
    """Call `step` until cancelled. A failure, such as a database restart, only delays it."""
    while True:
        try:
            await step()
        except Exception:
            logger.exception("background_step_failed", step=step.__qualname__)
            await asyncio.sleep(RESTART_DELAY_SECONDS)


async def wait_for_next_batch(batch_size: int, max_batch_size: int) -> None:
    """Under load, let work accumulate: a statement costs far more than one of its rows.

    After a lone item the worker is idle, and after a full batch it is behind, so neither waits.
    """
    if 1 < batch_size < max_batch_size:
        await asyncio.sleep(BATCHING_DELAY_SECONDS)


async def wait_for_wakeup(wakeup: asyncio.Event, timeout_seconds: float) -> None:
    """Wait until `wakeup` is set or `timeout_seconds` pass, then clear it."""
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await wakeup.wait()
    wakeup.clear()

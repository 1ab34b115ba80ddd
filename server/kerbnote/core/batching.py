"""Groups concurrent calls, so that they share statements and one commit."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from contextvars import Context
from typing import Generic, TypeVar

from kerbnote.core.background import wait_for_next_batch

MAX_BATCH_SIZE = 100
MAX_WAITING_COUNT = 5000

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


class Batcher(Generic[ItemT, ResultT]):
    """Runs one batch at a time. A lone item starts at once; later ones form the next batch."""

    def __init__(
        self, process_batch: Callable[[list[ItemT]], Awaitable[Sequence[ResultT | Exception]]]
    ) -> None:
        self._process_batch = process_batch
        self._waiting: deque[tuple[ItemT, asyncio.Future[ResultT]]] = deque()
        self._task: asyncio.Task[None] | None = None

    async def submit(self, item: ItemT) -> ResultT:
        """Return the item's result, or raise its own or its batch's exception."""
        if len(self._waiting) >= MAX_WAITING_COUNT:
            raise TimeoutError(f"waiting_count has reached the limit of {MAX_WAITING_COUNT}")
        future: asyncio.Future[ResultT] = asyncio.get_running_loop().create_future()
        self._waiting.append((item, future))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._process_waiting_items(), context=Context())
        return await future

    async def _process_waiting_items(self) -> None:
        while self._waiting:
            batch = [
                self._waiting.popleft() for _ in range(min(len(self._waiting), MAX_BATCH_SIZE))
            ]
            try:
                results = await self._process_batch([item for item, _ in batch])
            except Exception as error:
                results = [error] * len(batch)
            for (_, future), result in zip(batch, results, strict=True):
                if future.cancelled():
                    continue
                if isinstance(result, Exception):
                    future.set_exception(result)
                else:
                    future.set_result(result)
            await wait_for_next_batch(len(batch), MAX_BATCH_SIZE)

import asyncio

import pytest

from kerbnote.core.batching import Batcher


async def test_items_that_arrive_together_share_batches_of_at_most_100():
    batch_sizes = []

    async def double_items(items):
        batch_sizes.append(len(items))
        return [item * 2 for item in items]

    batcher = Batcher(double_items)

    results = await asyncio.gather(*(batcher.submit(item) for item in range(130)))

    assert (batch_sizes, results) == ([100, 30], list(range(0, 260, 2)))


async def test_failed_batch_does_not_stop_the_next():
    async def invert_items(items):
        return [1 / item for item in items]

    batcher = Batcher(invert_items)
    with pytest.raises(ZeroDivisionError):
        await batcher.submit(0)

    assert await batcher.submit(2) == 0.5


async def test_cancelled_caller_does_not_affect_its_batch():
    async def cancel_first_caller(items):
        first_caller.cancel()
        return items

    batcher = Batcher(cancel_first_caller)
    first_caller, second_caller = (asyncio.create_task(batcher.submit(item)) for item in "ab")

    assert await second_caller == "b"

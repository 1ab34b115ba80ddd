"""Sends due outbox rows. Each send is its own task, and no connection is held during it."""

import asyncio

import structlog

from kerbnote.core.background import wait_for_next_batch, wait_for_wakeup
from kerbnote.core.runtime import Runtime
from kerbnote.push.claims import CLAIM_BATCH_SIZE, Claim, claim_deliveries
from kerbnote.push.gateway import PushDevice, PushOutcome, PushPayload, PushResult
from kerbnote.push.outcomes import AttemptOutcome, decide_outcome, record_outcomes

logger = structlog.get_logger()

POLL_INTERVAL_SECONDS = 0.5
SEND_TIMEOUT_SECONDS = 10
MAX_CONCURRENT_SEND_COUNT = 1000
# Outcomes are collected for this long, so that one statement records many.
RECORDING_DELAY_SECONDS = 0.1


class PushDispatcher:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._send_tasks: set[asyncio.Task[None]] = set()
        self._outcomes: list[AttemptOutcome] = []
        self._has_outcomes = asyncio.Event()
        self._claim_lock = asyncio.Lock()
        self._record_lock = asyncio.Lock()

    async def dispatch_when_due(self) -> None:
        if len(self._send_tasks) >= MAX_CONCURRENT_SEND_COUNT:
            await asyncio.wait(self._send_tasks, return_when=asyncio.FIRST_COMPLETED)
            return
        claimed_count = await self._start_sends()
        await wait_for_next_batch(claimed_count, CLAIM_BATCH_SIZE)
        if claimed_count < CLAIM_BATCH_SIZE:
            await wait_for_wakeup(self._runtime.push_wakeup, POLL_INTERVAL_SECONDS)

    async def record_when_ready(self) -> None:
        await self._has_outcomes.wait()
        await asyncio.sleep(RECORDING_DELAY_SECONDS)
        await self._record_outcomes()

    async def finish_sends(self) -> None:
        """Wait for the sends that have started, and record their outcomes."""
        if self._send_tasks:
            await asyncio.wait(self._send_tasks)
        await self._record_outcomes()

    async def drain_outbox(self) -> None:
        """Attempt and record every delivery that is due."""
        claimed_count = CLAIM_BATCH_SIZE
        while claimed_count:
            claimed_count = await self._start_sends()
            await self.finish_sends()

    async def _start_sends(self) -> int:
        async with self._claim_lock:
            claims = await claim_deliveries(self._runtime)
            for claim in claims:
                task = asyncio.create_task(self._deliver_claim(claim))
                self._send_tasks.add(task)
                task.add_done_callback(self._send_tasks.discard)
        return len(claims)

    async def _deliver_claim(self, claim: Claim) -> None:
        result = await self._send_push(*claim.push) if claim.push else None
        self._outcomes.append(decide_outcome(claim, result, self._runtime.services.clock.now()))
        self._has_outcomes.set()

    async def _send_push(self, device: PushDevice, payload: PushPayload) -> PushResult:
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                return await self._runtime.services.push_gateway.send(device, payload)
        except Exception as error:
            logger.exception("push_send_failed", platform=device.platform)
            return PushResult(PushOutcome.TRANSIENT_FAILURE, type(error).__name__)

    async def _record_outcomes(self) -> None:
        async with self._record_lock:
            # Removed only once recorded, so that a database failure keeps them for the next try.
            if outcomes := self._outcomes.copy():
                await record_outcomes(self._runtime, outcomes)
                del self._outcomes[: len(outcomes)]
            if not self._outcomes:
                self._has_outcomes.clear()

"""The background work of one server process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kerbnote.alerts.submission import AlertSubmission, store_submissions
from kerbnote.core.background import repeat_forever
from kerbnote.core.batching import Batcher
from kerbnote.core.error_handlers import DATABASE_ERRORS
from kerbnote.core.event_relay import EventRelay
from kerbnote.core.runtime import Runtime
from kerbnote.jobs import JOBS
from kerbnote.mail.dispatcher import MailDispatcher
from kerbnote.push.dispatcher import PushDispatcher

RELAY_STARTUP_TIMEOUT_SECONDS = 2


class Worker:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.submission_batcher = Batcher[AlertSubmission, UUID](
            partial(store_submissions, runtime)
        )
        self.push_dispatcher = PushDispatcher(runtime)
        self.mail_dispatcher = MailDispatcher(runtime)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        relay = EventRelay(self.runtime.settings.database_url, self.runtime.events)
        steps = (
            relay.relay_events,
            self.push_dispatcher.dispatch_when_due,
            self.push_dispatcher.record_when_ready,
            self.mail_dispatcher.dispatch_when_due,
        )
        tasks = [asyncio.create_task(repeat_forever(step)) for step in steps]
        # The process also starts while the database is down, to serve the try-again page.
        with suppress(TimeoutError):
            await asyncio.wait_for(relay.connected.wait(), RELAY_STARTUP_TIMEOUT_SECONDS)
        scheduler = self._create_scheduler()
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown(wait=False)
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
            with suppress(*DATABASE_ERRORS):
                await self.push_dispatcher.finish_sends()
            await self.runtime.services.push_gateway.aclose()
            for store in self.runtime.services.stores.values():
                await store.aclose()
            await self.runtime.close_connections()

    def _create_scheduler(self) -> AsyncIOScheduler:
        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        for job in JOBS:
            scheduler.add_job(
                job.run,
                "interval",
                args=[self.runtime],
                seconds=job.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
            )
        return scheduler

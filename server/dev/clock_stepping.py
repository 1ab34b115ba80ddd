"""Moves the clock while running every job tick and delivery on the way."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from dev.clock import AdjustableClock
from kerbnote.alerts.models import Alert
from kerbnote.alerts.reminders import JOB_INTERVAL
from kerbnote.jobs import JOBS
from kerbnote.mail.models import QueuedMail
from kerbnote.push.models import IS_PENDING, PushDelivery
from kerbnote.worker import Worker

# While nothing is queued, the jobs catch up on their own, and one run a day is enough.
IDLE_STEP = timedelta(days=1)


async def move_clock(worker: Worker, clock: AdjustableClock, target: datetime) -> None:
    await run_due_work(worker)
    while (next_stop := await _find_next_stop(worker, clock.now())) < target:
        clock.set_time(next_stop)
        await run_due_work(worker)
    clock.set_time(target)
    await run_due_work(worker)


async def run_due_work(worker: Worker) -> None:
    await worker.push_dispatcher.drain_outbox()
    for job in JOBS:
        await job.run(worker.runtime)
    await worker.push_dispatcher.drain_outbox()
    await worker.mail_dispatcher.drain_outbox()


async def _find_next_stop(worker: Worker, now: datetime) -> datetime:
    earliest_due_time = func.least(
        select(func.min(PushDelivery.send_at)).where(IS_PENDING).scalar_subquery(),
        select(func.min(QueuedMail.send_at)).scalar_subquery(),
        select(func.min(Alert.next_reminder_at) - JOB_INTERVAL).scalar_subquery(),
        now + IDLE_STEP,
    )
    async with worker.runtime.open_unit_of_work() as uow:
        next_stop: datetime = (await uow.session.execute(select(earliest_due_time))).scalar_one()
    return next_stop if next_stop > now else now + timedelta(seconds=1)

"""Repeats an unanswered emergency."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from kerbnote.alerts.models import Alert
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.push.audience import load_audience
from kerbnote.push.models import PushDelivery, PushKind
from kerbnote.push.outbox import INSERT_DELIVERIES, NEW_DELIVERIES
from kerbnote.push.routing import plan_reminder_deliveries

REMINDER_INTERVAL = timedelta(minutes=2)
MAX_REMINDER_COUNT = 5
JOB_INTERVAL = timedelta(seconds=30)
# The margin keeps a reminder on time when the next run starts late.
LOOKAHEAD = JOB_INTERVAL + timedelta(seconds=5)
BATCH_SIZE = 50


async def enqueue_reminders(runtime: Runtime) -> None:
    """Enqueue each reminder that falls due before the next run, for its exact time."""
    while True:
        async with runtime.open_unit_of_work() as uow:
            alerts = (
                await uow.session.scalars(
                    select(Alert)
                    .where(Alert.next_reminder_at <= uow.now + LOOKAHEAD)
                    .order_by(Alert.next_reminder_at)
                    .limit(BATCH_SIZE)
                    .with_for_update(skip_locked=True, key_share=True)
                )
            ).all()
            for alert in alerts:
                await _schedule_reminder(uow, alert)
        if len(alerts) < BATCH_SIZE:
            return


def get_reminder_progress(alert: Alert, now: datetime) -> tuple[int, datetime | None]:
    """Return the number of reminders sent by `now`, and when the next one is due."""
    if alert.last_reminder_at and alert.last_reminder_at > now:
        return alert.reminder_count - 1, alert.last_reminder_at
    return alert.reminder_count, alert.next_reminder_at


def stop_reminders(alert: Alert, now: datetime) -> None:
    """The dispatcher cancels a reminder that is already enqueued, since the status has changed."""
    alert.reminder_count, _ = get_reminder_progress(alert, now)
    alert.last_reminder_at = alert.next_reminder_at = None


async def _schedule_reminder(uow: UnitOfWork, alert: Alert) -> None:
    due_at = alert.next_reminder_at or uow.now
    # After downtime the previous push goes out late, and the spacing resumes from it.
    previous_sent_at = await _find_previous_send_time(uow, alert)
    if previous_sent_at and previous_sent_at + REMINDER_INTERVAL > due_at + JOB_INTERVAL:
        alert.next_reminder_at = previous_sent_at + REMINDER_INTERVAL
        return

    audience = await load_audience(uow, alert.vehicle_id, at=alert.created_at)
    if not any(member.receives_reminders for member in audience):
        alert.next_reminder_at = None
        return
    send_at = max(due_at, uow.now)
    alert.reminder_count += 1
    alert.last_reminder_at = send_at
    is_last = alert.reminder_count == MAX_REMINDER_COUNT
    alert.next_reminder_at = None if is_last else send_at + REMINDER_INTERVAL
    deliveries = plan_reminder_deliveries(audience, alert.id, alert.reminder_count, send_at)
    connection = await uow.session.connection()
    await connection.execute(INSERT_DELIVERIES, NEW_DELIVERIES.bind_rows(deliveries))
    uow.call_after_commit(uow.runtime.push_wakeup.set)


async def _find_previous_send_time(uow: UnitOfWork, alert: Alert) -> datetime | None:
    """A push that has not been attempted yet counts as sent now."""
    return await uow.session.scalar(
        select(func.min(func.coalesce(PushDelivery.first_attempt_at, uow.now))).where(
            PushDelivery.alert_id == alert.id,
            PushDelivery.kind != PushKind.ESCALATION,
            PushDelivery.reminder_index == alert.reminder_count,
        )
    )

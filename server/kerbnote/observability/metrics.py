"""Metrics read from the outboxes, so any worker on any machine reports the whole service."""

from datetime import datetime, timedelta

from prometheus_client import CollectorRegistry, Gauge, generate_latest
from sqlalchemy import func, select

from kerbnote.alerts.models import Alert
from kerbnote.core.runtime import UnitOfWork
from kerbnote.mail.models import QueuedMail
from kerbnote.push.models import IS_PENDING, PushDelivery, PushKind, PushState

WINDOW = timedelta(minutes=5)
QUANTILES = (0.5, 0.95, 0.99)
FINAL_STATES = (PushState.ACCEPTED, PushState.FAILED, PushState.CANCELLED)


async def render_metrics(uow: UnitOfWork) -> bytes:
    """Return the metrics in Prometheus's text format."""
    registry = CollectorRegistry()
    await _measure_outboxes(uow, registry)
    await _measure_push_outcomes(uow, registry)
    await _measure_push_latency(uow, registry)
    return generate_latest(registry)


async def _measure_outboxes(uow: UnitOfWork, registry: CollectorRegistry) -> None:
    depth, retrying, delay = (
        Gauge(f"kerbnote_outbox_{name}", description, ["outbox"], registry=registry)
        for name, description in (
            ("depth", "Messages that are waiting or being sent."),
            ("retrying", "Waiting messages whose earlier attempt failed."),
            ("delay_seconds", "Wait of the oldest due push and of the oldest unsent mail."),
        )
    )
    statements = {
        "push": select(
            func.count(), func.count(PushDelivery.error_code), func.min(PushDelivery.send_at)
        ).where(IS_PENDING),
        "mail": select(
            func.count(),
            func.count().filter(QueuedMail.attempt_count > 1),
            func.min(QueuedMail.created_at),
        ),
    }
    for outbox, statement in statements.items():
        oldest_time: datetime | None
        row_count, retrying_count, oldest_time = (await uow.session.execute(statement)).one()
        depth.labels(outbox).set(row_count)
        retrying.labels(outbox).set(retrying_count)
        delay.labels(outbox).set(max(0, (uow.now - (oldest_time or uow.now)).total_seconds()))


async def _measure_push_outcomes(uow: UnitOfWork, registry: CollectorRegistry) -> None:
    description = "Pushes that finished in the last 5 minutes."
    gauge = Gauge("kerbnote_recent_pushes", description, ["state"], registry=registry)
    rows = await uow.session.execute(
        select(PushDelivery.state, func.count())
        .where(PushDelivery.finished_at > uow.now - WINDOW)
        .group_by(PushDelivery.state)
    )
    counts_by_state = dict(rows.all())
    for state in FINAL_STATES:
        gauge.labels(state.value).set(counts_by_state.get(state, 0))


async def _measure_push_latency(uow: UnitOfWork, registry: CollectorRegistry) -> None:
    description = "From an alert to its acceptance by the push service, over the last 5 minutes."
    gauge = Gauge("kerbnote_push_latency_seconds", description, ["percentile"], registry=registry)
    latency = PushDelivery.finished_at - Alert.created_at
    result = await uow.session.execute(
        select(*(func.percentile_cont(value).within_group(latency) for value in QUANTILES))
        .select_from(PushDelivery)
        .join(Alert)
        .where(
            PushDelivery.finished_at > uow.now - WINDOW,
            PushDelivery.state == PushState.ACCEPTED,
            PushDelivery.kind == PushKind.ALERT,
        )
    )
    for quantile, duration in zip(QUANTILES, result.one(), strict=True):
        if duration is not None:
            gauge.labels(round(quantile * 100)).set(duration.total_seconds())

"""Records what became of delivery attempts, and schedules the retries."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete, update

from kerbnote.core.row_parameter import RowParameter
from kerbnote.core.runtime import Runtime
from kerbnote.devices.models import Device
from kerbnote.push.claims import Claim
from kerbnote.push.gateway import PushOutcome, PushResult
from kerbnote.push.models import PushDelivery, PushState

RETRY_DELAYS_SECONDS = (10, 30, 60)


class AttemptOutcome(NamedTuple):
    id: int
    state: PushState
    send_at: datetime
    finished_at: datetime | None
    error_code: str | None = None
    invalid_push_token: str | None = None


_CHANGED_COLUMNS = ("state", "send_at", "finished_at", "error_code")
_OUTCOMES = RowParameter.from_model("outcomes", PushDelivery, ("id", *_CHANGED_COLUMNS))
_UPDATE_DELIVERIES = (
    update(PushDelivery)
    .where(PushDelivery.id == _OUTCOMES.table.c.id, PushDelivery.finished_at.is_(None))
    .values({name: _OUTCOMES.table.c[name] for name in _CHANGED_COLUMNS})
)


def decide_outcome(claim: Claim, result: PushResult | None, now: datetime) -> AttemptOutcome:
    """`result` is None for a claim that had nothing to send."""
    if claim.push is None or result is None:
        return AttemptOutcome(claim.delivery_id, PushState.CANCELLED, now, now)
    if result.outcome is PushOutcome.ACCEPTED:
        return AttemptOutcome(claim.delivery_id, PushState.ACCEPTED, now, now)
    has_retries_left = claim.attempt_count <= len(RETRY_DELAYS_SECONDS)
    if result.outcome is PushOutcome.TRANSIENT_FAILURE and has_retries_left:
        delay = max(RETRY_DELAYS_SECONDS[claim.attempt_count - 1], result.retry_after_seconds or 0)
        retry_at = now + timedelta(seconds=delay)
        return AttemptOutcome(
            claim.delivery_id, PushState.PENDING, retry_at, None, result.error_code
        )
    device, _ = claim.push
    invalid_token = device.push_token if result.outcome is PushOutcome.INVALID_TOKEN else None
    return AttemptOutcome(
        claim.delivery_id, PushState.FAILED, now, now, result.error_code, invalid_token
    )


async def record_outcomes(runtime: Runtime, outcomes: Sequence[AttemptOutcome]) -> None:
    invalid_tokens = [item.invalid_push_token for item in outcomes if item.invalid_push_token]
    async with runtime.pipeline_engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(_UPDATE_DELIVERIES, _OUTCOMES.bind_rows(outcomes))
        if invalid_tokens:
            await connection.execute(delete(Device).where(Device.push_token.in_(invalid_tokens)))

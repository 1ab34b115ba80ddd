"""Records what became of delivery attempts, and schedules the retries."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import BigInteger, DateTime, Text, bindparam, delete, func, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from kerbnote.core.runtime import Runtime
from kerbnote.devices.models import Device
from kerbnote.push.claims import Claim
from kerbnote.push.gateway import PushOutcome, PushResult
from kerbnote.push.models import PushDelivery, PushState

RETRY_DELAYS_SECONDS = (10, 30, 60)


class AttemptOutcome(NamedTuple):
    delivery_id: int
    state: PushState
    send_at: datetime
    finished_at: datetime | None
    error_code: str | None = None
    invalid_push_token: str | None = None


_COLUMN_NAMES = ("delivery_id", "state", "send_at", "finished_at", "error_code")
_COLUMN_TYPES: tuple[TypeEngine[Any], ...] = (
    BigInteger(),
    Text(),
    DateTime(timezone=True),
    DateTime(timezone=True),
    Text(),
)
_outcomes = (
    func.unnest(
        *(
            bindparam(f"outcome_{name}", type_=ARRAY(column_type, dimensions=1))
            for name, column_type in zip(_COLUMN_NAMES, _COLUMN_TYPES, strict=True)
        )
    )
    .table_valued(*_COLUMN_NAMES)
    .render_derived("outcomes")
)
_UPDATE_DELIVERIES = (
    update(PushDelivery)
    .where(PushDelivery.id == _outcomes.c.delivery_id, PushDelivery.finished_at.is_(None))
    .values({name: _outcomes.c[name] for name in _COLUMN_NAMES[1:]})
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
    parameters = {
        f"outcome_{name}": [getattr(outcome, name) for outcome in outcomes]
        for name in _COLUMN_NAMES
    }
    invalid_tokens = [item.invalid_push_token for item in outcomes if item.invalid_push_token]
    async with runtime.autocommit_engine.connect() as connection:
        await connection.execute(_UPDATE_DELIVERIES, parameters)
        if invalid_tokens:
            await connection.execute(delete(Device).where(Device.push_token.in_(invalid_tokens)))

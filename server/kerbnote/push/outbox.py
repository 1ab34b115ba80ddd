"""Inserts any number of alert pushes with one prepared statement."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import DateTime, SmallInteger, Text, Uuid, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from kerbnote.push.models import PushDelivery, PushKind, PushState


class NewDelivery(NamedTuple):
    alert_id: UUID
    user_id: UUID
    device_id: str
    kind: PushKind
    send_at: datetime
    state: PushState = PushState.PENDING
    reminder_index: int = 0


_COLUMN_TYPES: dict[str, TypeEngine[Any]] = {
    "alert_id": Uuid(),
    "user_id": Uuid(),
    "device_id": Text(),
    "kind": Text(),
    "send_at": DateTime(timezone=True),
    "state": Text(),
    "reminder_index": SmallInteger(),
}

INSERT_DELIVERIES = insert(PushDelivery).from_select(
    list(_COLUMN_TYPES),
    select(
        *(
            func.unnest(bindparam(f"delivery_{name}", type_=ARRAY(column_type, dimensions=1)))
            for name, column_type in _COLUMN_TYPES.items()
        )
    ),
)


def bind_deliveries(deliveries: Sequence[NewDelivery]) -> dict[str, list[object]]:
    """Return the parameters of `INSERT_DELIVERIES`: one array for each column."""
    return {
        f"delivery_{name}": [getattr(delivery, name) for delivery in deliveries]
        for name in _COLUMN_TYPES
    }

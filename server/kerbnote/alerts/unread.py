"""Unread counts. They stop at a cap, so that a large backlog costs no more than a small one."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    select,
    true,
    union_all,
)

from kerbnote.access.queries import select_shared_vehicles
from kerbnote.alerts.models import IS_UNREAD, Alert
from kerbnote.vehicles.models import Vehicle

MAX_UNREAD_COUNT = 100


_CAP: ColumnElement[int] = literal_column(str(MAX_UNREAD_COUNT))
_UNREAD_ALERTS = select(Alert.vehicle_id).where(IS_UNREAD).correlate_except(Alert)


def select_vehicle_unread_count(*, since: SQLColumnExpression[datetime]) -> ScalarSelect[int]:
    """Count for the `Vehicle` of the enclosing query."""
    return _count_rows(_select_vehicle_unread_alerts(Vehicle.owner_id, Vehicle.id, since))


def select_user_unread_count(user_id: UUID | SQLColumnExpression[Any]) -> ScalarSelect[int]:
    """Count for the vehicles that the user owns, covers or drives."""
    shared = select_shared_vehicles(user_id)
    # The limit keeps this one index lookup a vehicle; as a join it may read every unread alert.
    shared_alerts = (
        _select_vehicle_unread_alerts(shared.c.owner_id, shared.c.vehicle_id, shared.c.since)
        .limit(_CAP)
        .lateral()
    )
    return _count_rows(
        union_all(
            _UNREAD_ALERTS.where(Alert.owner_id == user_id),
            select(shared_alerts).select_from(shared).join(shared_alerts, true()),
        )
    )


def _select_vehicle_unread_alerts(
    owner_id: SQLColumnExpression[UUID],
    vehicle_id: SQLColumnExpression[UUID],
    since: SQLColumnExpression[datetime],
) -> Select[UUID]:
    return _UNREAD_ALERTS.where(
        Alert.owner_id == owner_id, Alert.vehicle_id == vehicle_id, Alert.created_at >= since
    )


def _count_rows(rows: Select[UUID] | CompoundSelect[UUID]) -> ScalarSelect[int]:
    capped_rows = rows.limit(_CAP).subquery()
    return select(func.count()).select_from(capped_rows).scalar_subquery()

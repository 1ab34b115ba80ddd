"""Unread counts. They stop at a cap, so that a large backlog costs no more than a small one."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    select,
    union_all,
)

from kerbnote.access.queries import select_shared_vehicles
from kerbnote.alerts.models import IS_UNREAD, Alert
from kerbnote.vehicles.models import Vehicle

MAX_UNREAD_COUNT = 100


def select_vehicle_unread_count(*, since: SQLColumnExpression[datetime]) -> ScalarSelect[int]:
    """Count for the `Vehicle` of the enclosing query."""
    return _count_rows(
        select(Alert.vehicle_id)
        .where(
            IS_UNREAD,
            Alert.owner_id == Vehicle.owner_id,
            Alert.vehicle_id == Vehicle.id,
            Alert.created_at >= since,
        )
        .correlate_except(Alert)
    )


def select_user_unread_count(user_id: UUID | SQLColumnExpression[Any]) -> ScalarSelect[int]:
    """Count for the vehicles that the user owns, covers or drives."""
    shared = select_shared_vehicles(user_id)
    is_shared_alert = (
        (Alert.owner_id == shared.c.owner_id)
        & (Alert.vehicle_id == shared.c.vehicle_id)
        & (Alert.created_at >= shared.c.since)
    )
    unread_alerts = select(Alert.vehicle_id).where(IS_UNREAD)
    return _count_rows(
        union_all(
            unread_alerts.where(Alert.owner_id == user_id).correlate_except(Alert),
            unread_alerts.join(shared, is_shared_alert).correlate_except(Alert, shared),
        )
    )


def _count_rows(rows: Select[UUID] | CompoundSelect[UUID]) -> ScalarSelect[int]:
    capped_rows = rows.limit(literal_column(str(MAX_UNREAD_COUNT))).subquery()
    return select(func.count()).select_from(capped_rows).scalar_subquery()

"""Lists alerts, newest first."""

from datetime import datetime
from functools import cache
from itertools import product
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Integer,
    Select,
    Uuid,
    bindparam,
    select,
    true,
    tuple_,
    union_all,
)

from kerbnote.access.queries import select_shared_vehicles
from kerbnote.access.service import find_vehicle_grant
from kerbnote.accounts.models import User
from kerbnote.alerts import schemas
from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.alerts.models import Alert
from kerbnote.alerts.pair_scans import select_per_pair
from kerbnote.alerts.presentation import present_alert
from kerbnote.alerts.unread import select_user_unread_count
from kerbnote.core.database import inline_enum
from kerbnote.core.errors import NotFoundError
from kerbnote.core.pagination import decode_cursor, split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.vehicles.models import Vehicle

NEWEST_FIRST = (Alert.created_at.desc(), Alert.id.desc())
_USER_ID = bindparam("user_id", type_=Uuid)
_SELECT_UNREAD_COUNT = select(select_user_unread_count(_USER_ID))


async def list_alerts(
    uow: UnitOfWork,
    *,
    user: User,
    vehicle_id: UUID | None,
    status: AlertStatus | None,
    cursor: str | None,
    limit: int,
) -> schemas.AlertPage:
    """List the alerts of one vehicle, or of all that the user owns, covers or drives."""
    parameters: dict[str, object] = {"user_id": user.id, "row_limit": limit + 1}
    if cursor:
        parameters["cursor_created_at"], parameters["cursor_id"] = decode_cursor(cursor)
    if vehicle_id:
        grant = await find_vehicle_grant(uow, user=user, vehicle_id=vehicle_id)
        if grant is None:
            raise NotFoundError("vehicle", vehicle_id)
        parameters |= {"vehicle_id": vehicle_id, "since": grant.since}

    statement = _build_page_query(status, has_vehicle=bool(vehicle_id), has_cursor=bool(cursor))
    rows = await uow.session.execute(statement, parameters)
    alerts = [present_alert(alert, nickname, user.language, uow.now) for alert, nickname in rows]
    items, next_cursor = split_page(alerts, limit)
    return schemas.AlertPage(items=items, next_cursor=next_cursor)


async def count_unread_alerts(uow: UnitOfWork, *, user: User) -> int:
    return (await uow.session.execute(_SELECT_UNREAD_COUNT, {"user_id": user.id})).scalar_one()


# Cached, because building the statement takes longer than running it.
@cache
def _build_page_query(
    status: AlertStatus | None, *, has_vehicle: bool, has_cursor: bool
) -> Select[Alert, str]:
    row_limit = bindparam("row_limit", type_=Integer)
    candidates = (
        select(Alert.id, Alert.created_at)
        .where(~Alert.is_hidden)
        .order_by(*NEWEST_FIRST)
        .limit(row_limit)
    )
    if status:
        candidates = candidates.where(Alert.status == inline_enum(status))
    if has_cursor:
        cursor = tuple_(
            bindparam("cursor_created_at", type_=Alert.created_at.type),
            bindparam("cursor_id", type_=Uuid),
        )
        candidates = candidates.where(tuple_(Alert.created_at, Alert.id) < cursor)

    matches: Select[UUID, datetime] | CompoundSelect[*tuple[Any, ...]]
    if has_vehicle:
        matches = candidates.where(
            Alert.vehicle_id == bindparam("vehicle_id"), Alert.created_at >= bindparam("since")
        )
    else:
        # Planned for the average owner, one scan by owner would read and sort a fleet's alerts.
        pairs = list(product([status] if status else AlertStatus, AlertCategory))
        shared = select_shared_vehicles(_USER_ID)
        shared_page = candidates.where(
            Alert.vehicle_id == shared.c.vehicle_id, Alert.created_at >= shared.c.since
        ).lateral()
        matches = union_all(
            select_per_pair(candidates, _USER_ID, pairs, row_limit),
            select(shared_page).select_from(shared).join(shared_page, true()),
        )

    columns = matches.subquery().c
    page_ids = (
        select(columns.id)
        .order_by(columns.created_at.desc(), columns.id.desc())
        .limit(row_limit)
        .subquery()
    )
    return (
        select(Alert, Vehicle.nickname)
        .join(page_ids, page_ids.c.id == Alert.id)
        .join(Vehicle, Vehicle.id == Alert.vehicle_id)
        .order_by(*NEWEST_FIRST)
    )

"""Reads vehicles as one user sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Row,
    Select,
    or_,
    select,
    tuple_,
    union_all,
)

from kerbnote.access.queries import (
    NO_START,
    OWNER_ROLE,
    ROLE_RANK,
    select_shared_vehicles,
    vehicle_access,
)
from kerbnote.access.roles import AccessRole
from kerbnote.accounts.models import User
from kerbnote.alerts.unread import select_vehicle_unread_count
from kerbnote.codes.models import IS_CURRENT_OWN_CODE, Code
from kerbnote.codes.tokens import build_qr_url
from kerbnote.core.errors import NotFoundError
from kerbnote.core.pagination import decode_cursor, split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.search import match_search
from kerbnote.vehicles import schemas
from kerbnote.vehicles.models import Vehicle


def match_vehicle_search(search: str) -> ColumnElement[bool]:
    """Match a part of the nickname, or of the plate whatever its spacing."""
    compact_search = search.replace(" ", "").replace("-", "") or search
    return or_(*(match_search(Vehicle.search_text, text) for text in {search, compact_search}))


async def list_vehicles(
    uow: UnitOfWork, *, user: User, search: str, cursor: str | None, limit: int
) -> schemas.VehiclePage:
    """List the vehicles that the user owns, covers or drives, oldest first."""
    conditions: list[ColumnElement[bool]] = [Vehicle.deleted_at.is_(None)]
    if search:
        conditions.append(match_vehicle_search(search))
    if cursor:
        conditions.append(tuple_(Vehicle.created_at, Vehicle.id) > decode_cursor(cursor))

    shared = select_shared_vehicles(user.id)
    owned_page = (
        select(Vehicle.id.label("vehicle_id"), OWNER_ROLE.label("role"), NO_START.label("since"))
        .where(Vehicle.owner_id == user.id, *conditions)
        .order_by(Vehicle.created_at, Vehicle.id)
        .limit(limit + 1)
    )
    grants = union_all(owned_page, select(shared.c.vehicle_id, shared.c.role, shared.c.since))
    rows = await uow.session.execute(
        _select_vehicle_rows(grants.subquery())
        .where(*conditions)
        .order_by(Vehicle.created_at, Vehicle.id)
        .limit(limit + 1)
    )
    items, next_cursor = split_page([_build_vehicle(uow, row) for row in rows], limit)
    return schemas.VehiclePage(items=items, next_cursor=next_cursor)


async def describe_vehicle(uow: UnitOfWork, *, user: User, vehicle_id: UUID) -> schemas.Vehicle:
    await uow.session.flush()
    result = await uow.session.execute(
        _select_vehicle_rows(vehicle_access)
        .where(vehicle_access.c.user_id == user.id, Vehicle.id == vehicle_id)
        .order_by(ROLE_RANK)
    )
    row = result.first()
    if row is None or row.deleted_at:
        raise NotFoundError("vehicle", vehicle_id)
    return _build_vehicle(uow, row)


def _select_vehicle_rows(grants: FromClause) -> Select[*tuple[Any, ...]]:
    return (
        select(
            *Vehicle.__table__.c,
            Code.qr_token,
            Code.short_code,
            User.name.label("owner_name"),
            grants.c.role,
            select_vehicle_unread_count(since=grants.c.since).label("unread_count"),
        )
        .select_from(grants)
        .join(Vehicle, Vehicle.id == grants.c.vehicle_id)
        .join(Code, (Code.vehicle_id == Vehicle.id) & IS_CURRENT_OWN_CODE)
        .join(User, User.id == Vehicle.owner_id)
    )


def _build_vehicle(uow: UnitOfWork, row: Row[*tuple[Any, ...]]) -> schemas.Vehicle:
    return schemas.Vehicle(
        **row._asdict(),
        qr_url=build_qr_url(uow.settings, row.qr_token),
        can_manage=AccessRole(row.role).can_manage,
    )

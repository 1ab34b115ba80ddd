"""A fleet's vehicles with their drivers."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select, tuple_

from kerbnote.access.queries import NO_START
from kerbnote.alerts.unread import select_vehicle_unread_count
from kerbnote.codes.models import Code
from kerbnote.codes.tokens import SHORT_CODE_LENGTH, normalize_short_code
from kerbnote.core.database import inline_enum
from kerbnote.core.pagination import decode_cursor, split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.search import match_search
from kerbnote.fleet import schemas
from kerbnote.fleet.members import describe_person
from kerbnote.fleet.scope import FleetScope
from kerbnote.memberships.models import Membership, MembershipRole, VehicleAssignment
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles
from kerbnote.vehicles.queries import match_vehicle_search

OLDEST_FIRST = (Vehicle.created_at, Vehicle.id)
IS_DRIVER_ASSIGNMENT = VehicleAssignment.role == inline_enum(MembershipRole.DRIVER)
IS_VEHICLE_DRIVER = (VehicleAssignment.vehicle_id == Vehicle.id) & IS_DRIVER_ASSIGNMENT
HAS_DRIVER = exists().where(IS_VEHICLE_DRIVER).correlate(Vehicle)
_UNREAD_COUNT = select_vehicle_unread_count(since=NO_START)


async def list_vehicles(
    uow: UnitOfWork,
    scope: FleetScope,
    *,
    search: str,
    driver_id: UUID | None,
    unassigned: bool,
    cursor: str | None,
    limit: int,
) -> schemas.FleetVehiclePage:
    conditions = [match_owned_vehicles(scope.owner.id)]
    if search:
        conditions.append(_match_search(scope, search))
    if driver_id:
        conditions.append(HAS_DRIVER.where(VehicleAssignment.membership_id == driver_id))
    if unassigned:
        conditions.append(~HAS_DRIVER)
    if cursor:
        conditions.append(tuple_(*OLDEST_FIRST) > decode_cursor(cursor))
    # The page is cut first, so that drivers and unread counts are read for its rows alone.
    page = select(Vehicle.id).where(*conditions).order_by(*OLDEST_FIRST).limit(limit + 1).subquery()

    rows = await uow.session.execute(
        select(Vehicle, _UNREAD_COUNT, Membership)
        .join_from(page, Vehicle, Vehicle.id == page.c.id)
        .outerjoin(VehicleAssignment, IS_VEHICLE_DRIVER)
        .outerjoin(Membership, Membership.id == VehicleAssignment.membership_id)
        .order_by(*OLDEST_FIRST)
    )
    vehicles = [
        schemas.FleetVehicle(
            id=vehicle.id,
            nickname=vehicle.nickname,
            plate=vehicle.plate,
            colour=vehicle.colour,
            driver=describe_person(driver, uow.now) if driver else None,
            unread_count=unread_count,
            created_at=vehicle.created_at,
        )
        for vehicle, unread_count, driver in rows
    ]
    items, next_cursor = split_page(vehicles, limit)
    return schemas.FleetVehiclePage(items=items, next_cursor=next_cursor)


def _match_search(scope: FleetScope, search: str) -> ColumnElement[bool]:
    """Match the nickname, the plate, the driver or a whole short code."""
    driven_ids = (
        select(VehicleAssignment.vehicle_id)
        .join(Membership, Membership.id == VehicleAssignment.membership_id)
        .where(Membership.owner_id == scope.owner.id, IS_DRIVER_ASSIGNMENT)
        .where(match_search(Membership.search_text, search))
    )
    matches = [match_vehicle_search(search), Vehicle.id.in_(driven_ids)]
    if len(short_code := normalize_short_code(search)) == SHORT_CODE_LENGTH:
        matches.append(Vehicle.id.in_(select(Code.vehicle_id).where(Code.short_code == short_code)))
    return or_(*matches)

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query

from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.fields import SearchText
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize
from kerbnote.fleet import assignments, feed, members, service, vehicles
from kerbnote.fleet.schemas import (
    DriverAssignment,
    Fleet,
    FleetAlertPage,
    FleetInvite,
    FleetMember,
    FleetMemberPage,
    FleetPage,
    FleetSummary,
    FleetUpdate,
    FleetVehiclePage,
)
from kerbnote.fleet.scope import CurrentFleet, list_fleet_scopes
from kerbnote.memberships.invites import invite_member, resend_invite
from kerbnote.memberships.models import MembershipRole
from kerbnote.memberships.service import remove_member
from kerbnote.vehicles.queries import describe_vehicle
from kerbnote.vehicles.schemas import Vehicle, VehicleCreate
from kerbnote.vehicles.service import create_vehicle

router = APIRouter(tags=["fleet"])

DriverId = Annotated[UUID | None, Query(alias="driverId")]
Search = Annotated[SearchText, Query()]


@router.get("/fleets")
async def list_fleets(user: CurrentUser, uow: RequestUnitOfWork) -> FleetPage:
    """List the account's own fleet, then the fleets that it manages for others."""
    scopes = await list_fleet_scopes(uow, user=user)
    return FleetPage(items=[service.describe_fleet(scope) for scope in scopes if scope.is_active])


@router.get("/fleet")
async def get_fleet(scope: CurrentFleet) -> Fleet:
    return service.describe_fleet(scope)


@router.patch("/fleet")
async def update_fleet(body: FleetUpdate, scope: CurrentFleet, uow: RequestUnitOfWork) -> Fleet:
    await service.update_fleet(uow, scope, body)
    return service.describe_fleet(scope)


@router.get("/fleet/summary")
async def get_fleet_summary(scope: CurrentFleet, uow: RequestUnitOfWork) -> FleetSummary:
    return await service.summarize_fleet(uow, scope)


@router.get("/fleet/alerts")
async def list_fleet_alerts(
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    status: AlertStatus | Literal["open"] | None = None,
    category: AlertCategory | None = None,
    vehicle_id: Annotated[UUID | None, Query(alias="vehicleId")] = None,
    driver_id: DriverId = None,
    cursor: Annotated[str | None, Query(pattern=feed.CURSOR_PATTERN)] = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> FleetAlertPage:
    """List open emergencies first, then the rest. `open` means new or acknowledged."""
    feed_filter = feed.FeedFilter(status, category, vehicle_id, driver_id)
    return await feed.list_alerts(uow, scope, feed_filter, cursor=cursor, limit=limit)


@router.get("/fleet/vehicles")
async def list_fleet_vehicles(
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    search: Search = "",
    driver_id: DriverId = None,
    unassigned: bool = False,
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> FleetVehiclePage:
    return await vehicles.list_vehicles(
        uow,
        scope,
        search=search,
        driver_id=driver_id,
        unassigned=unassigned,
        cursor=cursor,
        limit=limit,
    )


@router.post("/fleet/vehicles", status_code=201)
async def create_fleet_vehicle(
    body: VehicleCreate, scope: CurrentFleet, uow: RequestUnitOfWork
) -> Vehicle:
    vehicle = await create_vehicle(uow, owner=scope.owner, fields=body)
    return await describe_vehicle(uow, user=scope.user, vehicle_id=vehicle.id)


@router.put("/fleet/assignments", status_code=204)
async def assign_driver(
    body: DriverAssignment, scope: CurrentFleet, uow: RequestUnitOfWork
) -> None:
    """Give the vehicles one driver, or none. An invited driver gets access on accepting."""
    await assignments.assign_driver(
        uow, scope, vehicle_ids=body.vehicle_ids, driver_id=body.driver_id
    )


@router.get("/fleet/members")
async def list_fleet_members(
    scope: CurrentFleet,
    uow: RequestUnitOfWork,
    role: MembershipRole | None = None,
    search: Search = "",
    cursor: UUID | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> FleetMemberPage:
    return await members.list_members(
        uow, scope, role=role, search=search, cursor=cursor, limit=limit
    )


@router.post("/fleet/members", status_code=201)
async def invite_fleet_member(
    body: FleetInvite, scope: CurrentFleet, uow: RequestUnitOfWork
) -> FleetMember:
    membership = await invite_member(
        uow, owner=scope.owner, inviter=scope.user, role=MembershipRole(body.role), email=body.email
    )
    return await members.describe_member(uow, scope, membership.id)


@router.post("/fleet/members/{member_id}/resend", status_code=204)
async def resend_fleet_invite(member_id: UUID, scope: CurrentFleet, uow: RequestUnitOfWork) -> None:
    membership = await members.get_fleet_membership(uow, scope, member_id)
    await resend_invite(uow, owner=scope.owner, inviter=scope.user, membership=membership)


@router.delete("/fleet/members/{member_id}", status_code=204)
async def remove_fleet_member(member_id: UUID, scope: CurrentFleet, uow: RequestUnitOfWork) -> None:
    await remove_member(uow, membership=await members.get_fleet_membership(uow, scope, member_id))

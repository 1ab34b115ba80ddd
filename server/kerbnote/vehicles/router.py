from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kerbnote.access.service import get_management_grant
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.fields import SearchText
from kerbnote.core.pagination import DEFAULT_PAGE_SIZE, CursorParameter, PageSize
from kerbnote.vehicles import activation, queries, service
from kerbnote.vehicles.schemas import (
    ActiveVehicleChoice,
    RegenerationImpact,
    Vehicle,
    VehicleCreate,
    VehiclePage,
    VehicleUpdate,
)

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles")
async def list_vehicles(
    user: CurrentUser,
    uow: RequestUnitOfWork,
    search: Annotated[SearchText, Query()] = "",
    cursor: CursorParameter = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> VehiclePage:
    return await queries.list_vehicles(uow, user=user, search=search, cursor=cursor, limit=limit)


@router.post("/vehicles", status_code=201)
async def create_vehicle(body: VehicleCreate, user: CurrentUser, uow: RequestUnitOfWork) -> Vehicle:
    vehicle = await service.create_vehicle(uow, owner=user, fields=body)
    return await queries.describe_vehicle(uow, user=user, vehicle_id=vehicle.id)


@router.put("/active-vehicles", status_code=204)
async def choose_active_vehicles(
    body: ActiveVehicleChoice, user: CurrentUser, uow: RequestUnitOfWork
) -> None:
    """Choose the vehicles that stay active when the account has more than its tier allows."""
    await activation.choose_active_vehicles(uow, user=user, vehicle_ids=set(body.vehicle_ids))


@router.get("/vehicles/{vehicle_id}")
async def get_vehicle(vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> Vehicle:
    return await queries.describe_vehicle(uow, user=user, vehicle_id=vehicle_id)


@router.patch("/vehicles/{vehicle_id}")
async def update_vehicle(
    vehicle_id: UUID, body: VehicleUpdate, user: CurrentUser, uow: RequestUnitOfWork
) -> Vehicle:
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    await service.update_vehicle(uow, grant=grant, fields=body)
    return await queries.describe_vehicle(uow, user=user, vehicle_id=vehicle_id)


@router.delete("/vehicles/{vehicle_id}", status_code=204)
async def delete_vehicle(vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    await service.delete_vehicle(uow, vehicle=grant.vehicle)


@router.get("/vehicles/{vehicle_id}/regeneration-impact")
async def get_regeneration_impact(
    vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork
) -> RegenerationImpact:
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    return await service.measure_regeneration_impact(uow, vehicle=grant.vehicle)


@router.post("/vehicles/{vehicle_id}/regenerate")
async def regenerate_code(vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> Vehicle:
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    await service.regenerate_code(uow, vehicle=grant.vehicle)
    return await queries.describe_vehicle(uow, user=user, vehicle_id=vehicle_id)

from collections.abc import Set
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from kerbnote.access.queries import ROLE_RANK, vehicle_access
from kerbnote.access.roles import AccessRole
from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles

_access = vehicle_access.c
_SELECT_GRANTS = (
    select(Vehicle, User, _access.role, _access.since)
    .join(User, User.id == Vehicle.owner_id)
    .join(vehicle_access, _access.vehicle_id == Vehicle.id)
    .where(_access.user_id == bindparam("user_id"), Vehicle.id == bindparam("vehicle_id"))
    .where(User.deleted_at.is_(None))
    .order_by(ROLE_RANK)
)
_SELECT_VIEWER_IDS = select(_access.user_id).where(
    _access.vehicle_id == bindparam("vehicle_id"), _access.since <= bindparam("at")
)


@dataclass(frozen=True)
class VehicleGrant:
    vehicle: Vehicle
    owner: User
    role: AccessRole
    # The user sees only the alerts created from this time on.
    since: datetime

    def require_management(self) -> None:
        if not self.role.can_manage:
            raise ApiError(
                ErrorCode.ROLE_FORBIDDEN,
                f"role={self.role} cannot manage vehicle id={self.vehicle.id}",
            )


async def find_vehicle_grant(
    uow: UnitOfWork, *, user: User, vehicle_id: UUID
) -> VehicleGrant | None:
    """Return the user's strongest relationship to the vehicle, which may be a deleted one."""
    result = await uow.session.execute(
        _SELECT_GRANTS, {"user_id": user.id, "vehicle_id": vehicle_id}
    )
    row = result.first()
    return VehicleGrant(row.Vehicle, row.User, AccessRole(row.role), row.since) if row else None


async def get_vehicle_grant(uow: UnitOfWork, *, user: User, vehicle_id: UUID) -> VehicleGrant:
    grant = await find_vehicle_grant(uow, user=user, vehicle_id=vehicle_id)
    if grant is None or grant.vehicle.deleted_at:
        raise NotFoundError("vehicle", vehicle_id)
    return grant


async def get_management_grant(uow: UnitOfWork, *, user: User, vehicle_id: UUID) -> VehicleGrant:
    """Like `get_vehicle_grant`, and refuses recipients and drivers."""
    grant = await get_vehicle_grant(uow, user=user, vehicle_id=vehicle_id)
    grant.require_management()
    return grant


async def require_owned_vehicles(
    uow: UnitOfWork, *, owner_id: UUID, vehicle_ids: Set[UUID]
) -> None:
    owned_ids = await uow.session.scalars(
        select(Vehicle.id).where(match_owned_vehicles(owner_id), Vehicle.id.in_(vehicle_ids))
    )
    if unknown_ids := vehicle_ids - set(owned_ids):
        raise NotFoundError("vehicle", min(unknown_ids))


async def list_viewer_ids(uow: UnitOfWork, *, vehicle_id: UUID, at: datetime) -> set[UUID]:
    """Return the users who may see an alert that was created for the vehicle `at` that time."""
    return set(await uow.session.scalars(_SELECT_VIEWER_IDS, {"vehicle_id": vehicle_id, "at": at}))

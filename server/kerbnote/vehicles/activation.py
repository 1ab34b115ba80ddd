"""Keeps the number of active vehicles within the tier's limit."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from kerbnote.access.changes import announce_access_change, list_shared_grants
from kerbnote.access.service import require_owned_vehicles
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.tiers.entitlements import VEHICLE_LIMITS
from kerbnote.vehicles.models import Vehicle, match_owned_vehicles


def check_vehicle_limit(owner: User, *, vehicle_count: int) -> None:
    """Raise if the owner's tier does not allow `vehicle_count` vehicles."""
    limit = VEHICLE_LIMITS[owner.tier]
    if limit is not None and vehicle_count > limit:
        raise ApiError(
            ErrorCode.VEHICLE_LIMIT_REACHED,
            f"vehicle_count={vehicle_count} would exceed vehicle_limit={limit} "
            f"for tier={owner.tier}",
            {"vehicleLimit": limit},
        )


async def apply_vehicle_limit(
    uow: UnitOfWork, owner: User, *, preferred_ids: Collection[UUID] = ()
) -> int:
    """Fill the limit with preferred, then active, then oldest vehicles, and pause the rest.

    The caller holds the owner's lock. Returns the number of vehicles that this call paused.
    """
    is_owned = match_owned_vehicles(owner.id)
    kept_ids = (
        select(Vehicle.id)
        .where(is_owned)
        .order_by(~Vehicle.id.in_(preferred_ids), ~Vehicle.active, Vehicle.created_at, Vehicle.id)
        .limit(VEHICLE_LIMITS[owner.tier])
        .correlate(None)
    )
    is_kept = Vehicle.id.in_(kept_ids)
    new_states = await uow.session.scalars(
        update(Vehicle)
        .where(is_owned, Vehicle.active != is_kept)
        .values(active=~Vehicle.active)
        .returning(Vehicle.active)
        .execution_options(synchronize_session=False)
    )
    paused_count = list(new_states).count(False)
    if not await uow.session.scalar(select(Vehicle.id).where(is_owned, ~Vehicle.active).limit(1)):
        owner.vehicle_choice_pending = False
    return paused_count


async def choose_active_vehicles(uow: UnitOfWork, *, user: User, vehicle_ids: set[UUID]) -> None:
    owner = await lock_user(uow, user.id)
    await require_owned_vehicles(uow, owner_id=owner.id, vehicle_ids=vehicle_ids)
    check_vehicle_limit(owner, vehicle_count=len(vehicle_ids))

    previous_grants = await list_shared_grants(uow, owner)
    await apply_vehicle_limit(uow, owner, preferred_ids=vehicle_ids)
    owner.vehicle_choice_pending = False
    await announce_access_change(uow, owner, previous_grants=previous_grants)

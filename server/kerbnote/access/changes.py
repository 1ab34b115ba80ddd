"""Tells an owner's recipients, drivers and managers when their access changes."""

from uuid import UUID

from sqlalchemy import select

from kerbnote.access.queries import vehicle_access
from kerbnote.access.roles import AccessRole
from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.models import Membership
from kerbnote.push.notices import send_notice
from kerbnote.vehicles.models import Vehicle

SharedGrants = set[tuple[UUID, UUID]]


async def list_shared_grants(uow: UnitOfWork, owner: User) -> SharedGrants:
    """Return `(user_id, vehicle_id)` for each other user who sees an active vehicle's alerts."""
    await uow.session.flush()
    access = vehicle_access.c
    rows = await uow.session.execute(
        select(access.user_id, Vehicle.id)
        .join(Vehicle, Vehicle.id == access.vehicle_id)
        .where(access.owner_id == owner.id, access.user_id != owner.id, Vehicle.active)
    )
    return {(user_id, vehicle_id) for user_id, vehicle_id in rows}


async def announce_vehicle_deletion(uow: UnitOfWork, vehicle: Vehicle) -> None:
    """Notify the vehicle's driver and recipients. Call it while their assignments exist."""
    access = vehicle_access.c
    roles = [role for role in AccessRole if not role.can_manage]
    user_ids = await uow.session.scalars(
        select(access.user_id).where(access.vehicle_id == vehicle.id, access.role.in_(roles))
    )
    await send_notice(
        uow, set(user_ids), "memberships.vehicle_deleted", "/", nickname=vehicle.nickname
    )


async def announce_access_change(
    uow: UnitOfWork, owner: User, *, previous_grants: SharedGrants
) -> bool:
    """Refresh every member's app and notify those who lost alerts. Returns whether any did."""
    lost_grants = previous_grants - await list_shared_grants(uow, owner)
    affected_ids = {user_id for user_id, _ in lost_grants}
    await send_notice(uow, affected_ids, "tiers.alerts_stopped", "/", owner_name=owner.name)
    member_ids = await uow.session.scalars(
        select(Membership.user_id).where(Membership.owner_id == owner.id)
    )
    uow.publish_account_change([owner.id, *filter(None, member_ids)])
    return bool(affected_ids)

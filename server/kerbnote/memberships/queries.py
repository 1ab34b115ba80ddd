from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from kerbnote.access.roles import REQUIRED_FEATURES
from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.memberships import schemas
from kerbnote.memberships.models import (
    Membership,
    MembershipRole,
    MembershipStatus,
    VehicleAssignment,
)
from kerbnote.tiers.entitlements import has_feature
from kerbnote.vehicles.models import Vehicle


async def list_memberships(uow: UnitOfWork, *, user: User) -> list[schemas.Membership]:
    """List the invites that the user has accepted, oldest first."""
    result = await uow.session.execute(
        select(Membership.id, Membership.role, User.name, User.tier, Fleet.name.label("fleet_name"))
        .join(User, User.id == Membership.owner_id)
        .outerjoin(Fleet, Fleet.owner_id == Membership.owner_id)
        .where(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.accepted_at, Membership.id)
    )
    rows = result.all()
    effective_ids = {row.id for row in rows if has_feature(row.tier, REQUIRED_FEATURES[row.role])}
    vehicles = await list_shared_vehicles(uow, membership_ids=effective_ids)
    return [
        schemas.Membership(
            id=row.id,
            role=row.role,
            owner_name=row.name,
            fleet_name=None if row.role is MembershipRole.RECIPIENT else row.fleet_name,
            paused=row.id not in effective_ids,
            vehicles=vehicles[row.id],
        )
        for row in rows
    ]


async def list_shared_vehicles(
    uow: UnitOfWork, *, membership_ids: Collection[UUID]
) -> defaultdict[UUID, list[schemas.SharedVehicle]]:
    """Return the vehicles of each membership, oldest first."""
    rows = await uow.session.execute(
        select(VehicleAssignment.membership_id, Vehicle.id, Vehicle.nickname, Vehicle.colour)
        .join(Vehicle, Vehicle.id == VehicleAssignment.vehicle_id)
        .where(VehicleAssignment.membership_id.in_(membership_ids), Vehicle.deleted_at.is_(None))
        .order_by(Vehicle.created_at, Vehicle.id)
    )
    vehicles = defaultdict[UUID, list[schemas.SharedVehicle]](list)
    for row in rows:
        vehicles[row.membership_id].append(schemas.SharedVehicle.model_validate(row))
    return vehicles

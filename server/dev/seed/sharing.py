from sqlalchemy import select

from dev.billing import grant_tier
from dev.seed.factories import add_member, add_user, add_vehicle, get_user
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.invites import invite_members
from kerbnote.memberships.models import (
    MembershipRole,
    VehicleAssignment,
)
from kerbnote.tiers.entitlements import Tier
from kerbnote.vehicles.models import Vehicle


async def seed_recipients(uow: UnitOfWork) -> None:
    """The Ultimate owner gets an active recipient and a pending invite."""
    owner = await get_user(uow, "ultimate")
    member = await add_user(uow, "recipient", "Sam Taylor")
    role = MembershipRole.RECIPIENT
    active = await add_member(uow, owner, member, role)
    invited_ids = await invite_members(
        uow, owner=owner, inviter=owner, role=role, emails=["robin@example.com"]
    )
    vehicle_ids = await uow.session.scalars(
        select(Vehicle.id).where(Vehicle.owner_id == owner.id).order_by(Vehicle.created_at).limit(2)
    )
    uow.session.add_all(
        VehicleAssignment(
            membership_id=membership_id, vehicle_id=vehicle_id, role=role, assigned_at=uow.now
        )
        for vehicle_id in vehicle_ids
        for membership_id in (active.id, *invited_ids.values())
    )


async def seed_downgraded_owner(uow: UnitOfWork) -> None:
    """A former Premium owner who has yet to choose the vehicle that stays active."""
    owner = await add_user(uow, "downgraded", "Chris Okafor", Tier.PREMIUM)
    await add_vehicle(uow, owner, "Old saloon", colour="grey")
    await add_vehicle(uow, owner, "New estate", colour="teal")
    await grant_tier(uow, user_id=owner.id, tier=Tier.FREE)

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kerbnote.access.service import require_owned_vehicles
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.invite_codes import is_invite_expired
from kerbnote.memberships.invites import invite_member
from kerbnote.memberships.models import Membership, MembershipRole, VehicleAssignment
from kerbnote.memberships.queries import list_shared_vehicles
from kerbnote.memberships.service import IS_CURRENT, get_membership, publish_membership_change
from kerbnote.recipients.schemas import Recipient
from kerbnote.tiers.entitlements import Feature, require_feature


async def list_recipients(uow: UnitOfWork, *, owner: User) -> list[Recipient]:
    result = await uow.session.scalars(
        select(Membership)
        .where(Membership.owner_id == owner.id, Membership.role == MembershipRole.RECIPIENT)
        .where(IS_CURRENT)
        .order_by(Membership.created_at, Membership.email)
    )
    memberships = result.all()
    vehicles = await list_shared_vehicles(uow, membership_ids=[item.id for item in memberships])
    return [
        Recipient(
            id=membership.id,
            email=membership.email,
            name=membership.member_name,
            status=membership.status,
            invite_expires_at=membership.invite_expires_at,
            invite_expired=is_invite_expired(membership, uow.now),
            vehicles=vehicles[membership.id],
        )
        for membership in memberships
    ]


async def describe_recipient(uow: UnitOfWork, *, owner: User, recipient_id: UUID) -> Recipient:
    recipients = await list_recipients(uow, owner=owner)
    return next(recipient for recipient in recipients if recipient.id == recipient_id)


async def get_recipient(uow: UnitOfWork, *, owner: User, recipient_id: UUID) -> Membership:
    return await get_membership(
        uow, owner_id=owner.id, membership_id=recipient_id, roles=[MembershipRole.RECIPIENT]
    )


async def invite_recipient(
    uow: UnitOfWork, *, owner: User, email: str, vehicle_ids: set[UUID]
) -> Membership:
    membership = await invite_member(
        uow, owner=owner, inviter=owner, role=MembershipRole.RECIPIENT, email=email
    )
    await _replace_vehicles(uow, membership, vehicle_ids)
    return membership


async def update_recipient(
    uow: UnitOfWork, *, owner: User, recipient_id: UUID, vehicle_ids: set[UUID]
) -> None:
    owner = await lock_user(uow, owner.id)
    membership = await get_recipient(uow, owner=owner, recipient_id=recipient_id)
    require_feature(owner.tier, Feature.RECIPIENTS)
    await _replace_vehicles(uow, membership, vehicle_ids)
    await publish_membership_change(uow, owner_id=owner.id, member_id=membership.user_id)


async def _replace_vehicles(
    uow: UnitOfWork, membership: Membership, vehicle_ids: set[UUID]
) -> None:
    await require_owned_vehicles(uow, owner_id=membership.owner_id, vehicle_ids=vehicle_ids)
    await uow.session.execute(
        delete(VehicleAssignment).where(
            VehicleAssignment.membership_id == membership.id,
            VehicleAssignment.vehicle_id.not_in(vehicle_ids),
        )
    )
    await uow.session.execute(
        insert(VehicleAssignment)
        .values(membership_id=membership.id, role=membership.role, assigned_at=uow.now)
        .on_conflict_do_nothing(),
        [{"vehicle_id": vehicle_id} for vehicle_id in vehicle_ids],
    )

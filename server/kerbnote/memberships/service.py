"""Finds and ends memberships. Every change is made under the owner's lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.database import inline_enum
from kerbnote.core.errors import NotFoundError
from kerbnote.core.runtime import UnitOfWork
from kerbnote.memberships.models import (
    Membership,
    MembershipRole,
    MembershipStatus,
    VehicleAssignment,
)
from kerbnote.push.notices import send_notice

# Invited or active.
IS_CURRENT = Membership.status != inline_enum(MembershipStatus.REMOVED)


async def get_membership(
    uow: UnitOfWork, *, owner_id: UUID, membership_id: UUID, roles: Collection[MembershipRole]
) -> Membership:
    """Load an invited or active membership of the owner, or raise `NotFoundError`."""
    membership = await uow.session.scalar(
        select(Membership)
        .where(Membership.id == membership_id, Membership.owner_id == owner_id)
        .where(Membership.role.in_(roles), IS_CURRENT)
        .execution_options(populate_existing=True)
    )
    if membership is None:
        raise NotFoundError("membership", membership_id)
    return membership


async def remove_member(uow: UnitOfWork, *, membership: Membership) -> None:
    """Withdraw an invite or end a member's access, and tell the member."""
    owner = await _end_membership(uow, membership)
    if membership.user_id:
        key = f"memberships.removed.{membership.role}"
        await send_notice(uow, [membership.user_id], key, "/invite", name=owner.name)


async def leave_membership(uow: UnitOfWork, *, user: User, membership_id: UUID) -> None:
    membership = await uow.session.get(Membership, membership_id)
    if (
        membership is None
        or membership.user_id != user.id
        or membership.status is not MembershipStatus.ACTIVE
    ):
        raise NotFoundError("membership", membership_id)
    await _end_membership(uow, membership)
    route = "/recipients" if membership.role is MembershipRole.RECIPIENT else "/fleet"
    key = f"memberships.left.{membership.role}"
    await send_notice(uow, [membership.owner_id], key, route, name=user.name)


async def publish_membership_change(
    uow: UnitOfWork, *, owner_id: UUID, member_id: UUID | None = None
) -> None:
    """Refresh the open apps of the owner, the owner's managers and the member."""
    manager_ids = await uow.session.scalars(
        select(Membership.user_id).where(
            Membership.owner_id == owner_id, Membership.role == MembershipRole.MANAGER, IS_CURRENT
        )
    )
    uow.publish_account_change(filter(None, [owner_id, member_id, *manager_ids]))


async def _end_membership(uow: UnitOfWork, membership: Membership) -> User:
    """Return the owner. Access is read from these rows at each request, event and push."""
    owner = await lock_user(uow, membership.owner_id)
    # A concurrent request may have ended it.
    await get_membership(
        uow, owner_id=owner.id, membership_id=membership.id, roles=[membership.role]
    )
    membership.status = MembershipStatus.REMOVED
    membership.invite_code_hash = membership.invite_expires_at = None
    await uow.session.execute(
        delete(VehicleAssignment).where(VehicleAssignment.membership_id == membership.id)
    )
    await publish_membership_change(uow, owner_id=owner.id, member_id=membership.user_id)
    return owner

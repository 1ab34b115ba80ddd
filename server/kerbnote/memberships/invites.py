"""Sends the invites of recipients, drivers and managers."""

from collections.abc import Collection, Sequence
from uuid import UUID, uuid4

from sqlalchemy import Text, any_, false, func, literal, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from kerbnote.access.roles import REQUIRED_FEATURES
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt, count_attempt
from kerbnote.memberships.invite_codes import mail_invite_codes
from kerbnote.memberships.models import Membership, MembershipRole, MembershipStatus
from kerbnote.memberships.service import (
    IS_CURRENT,
    get_membership,
    publish_membership_change,
)
from kerbnote.tiers.entitlements import require_feature

# Pending invites count. Drivers and managers are unlimited.
MAX_RECIPIENT_COUNT = 4

INVITER_THROTTLE = Throttle("invites_per_account", max_attempts=300)
ADDRESS_THROTTLE = Throttle("invites_per_address", max_attempts=5)


async def invite_member(
    uow: UnitOfWork, *, owner: User, inviter: User, role: MembershipRole, email: str
) -> Membership:
    """Invite one address. The throttle commits, so call this before other writes."""
    await _consume_invite_attempt(uow, inviter=inviter, email=email)
    owner = await _lock_entitled_owner(uow, owner, role)
    if email == owner.email:
        raise ApiError(ErrorCode.INVITE_TO_SELF, "email is the address of the owner's account")
    if await find_membership_ids(uow, owner=owner, role=role, emails=[email]):
        raise ApiError(ErrorCode.ALREADY_INVITED, f"email already has a membership as role={role}")
    if role is MembershipRole.RECIPIENT:
        await _check_recipient_limit(uow, owner)
    (membership,) = await _create_invites(uow, owner, inviter, role, [email])
    return membership


async def invite_members(
    uow: UnitOfWork, *, owner: User, inviter: User, role: MembershipRole, emails: Collection[str]
) -> dict[str, UUID]:
    """Invite each of `emails` that has no membership yet, without a throttle or a count limit.

    Returns the membership ID of each address except the owner's own.
    """
    owner = await _lock_entitled_owner(uow, owner, role)
    known_ids = await find_membership_ids(uow, owner=owner, role=role, emails=emails)
    new_emails = sorted(set(emails) - known_ids.keys() - {owner.email})
    memberships = await _create_invites(uow, owner, inviter, role, new_emails)
    return known_ids | {membership.email: membership.id for membership in memberships}


async def resend_invite(
    uow: UnitOfWork, *, owner: User, inviter: User, membership: Membership
) -> None:
    """Replace the code and restart its lifetime. The throttle commits."""
    await _consume_invite_attempt(uow, inviter=inviter, email=membership.email)
    await _lock_entitled_owner(uow, owner, membership.role)
    membership = await get_membership(
        uow, owner_id=owner.id, membership_id=membership.id, roles=[membership.role]
    )
    if membership.status is not MembershipStatus.INVITED:
        raise ApiError(
            ErrorCode.INVITE_ALREADY_ACCEPTED, f"membership id={membership.id} is already active"
        )
    await mail_invite_codes(uow, owner, inviter, membership.role, [membership])


async def find_membership_ids(
    uow: UnitOfWork, *, owner: User, role: MembershipRole, emails: Collection[str]
) -> dict[str, UUID]:
    """Map each of `emails` to the membership mailed to it, else to one that its account accepted.

    An account's address counts only once confirmed, since a member can change it to any other.
    """
    addresses = any_(literal(list(emails), ARRAY(Text)))
    is_current = (Membership.owner_id == owner.id) & (Membership.role == role) & IS_CURRENT
    # A branch for each kind of address, because an OR across the join would read the whole fleet.
    rows = await uow.session.execute(
        union_all(
            select(User.email, Membership.id, false().label("is_invited_address"))
            .join(Membership, Membership.user_id == User.id)
            .where(is_current, User.email == addresses, User.email_confirmed_at.is_not(None)),
            select(Membership.email, Membership.id, true()).where(
                is_current, Membership.email == addresses
            ),
        ).order_by("is_invited_address")
    )
    return {row.email: row.id for row in rows}


async def _consume_invite_attempt(uow: UnitOfWork, *, inviter: User, email: str) -> None:
    await count_attempt(uow, INVITER_THROTTLE, inviter.id)
    await consume_attempt(uow, ADDRESS_THROTTLE, inviter.id, email)


async def _lock_entitled_owner(uow: UnitOfWork, owner: User, role: MembershipRole) -> User:
    owner = await lock_user(uow, owner.id)
    require_feature(owner.tier, REQUIRED_FEATURES[role])
    return owner


async def _check_recipient_limit(uow: UnitOfWork, owner: User) -> None:
    result = await uow.session.execute(
        select(func.count()).where(
            Membership.owner_id == owner.id, Membership.role == MembershipRole.RECIPIENT, IS_CURRENT
        )
    )
    recipient_count = result.scalar_one()
    if recipient_count >= MAX_RECIPIENT_COUNT:
        raise ApiError(
            ErrorCode.RECIPIENT_LIMIT_REACHED,
            f"recipient_count={recipient_count} has reached recipient_limit={MAX_RECIPIENT_COUNT}",
            {"recipientLimit": MAX_RECIPIENT_COUNT},
        )


async def _create_invites(
    uow: UnitOfWork, owner: User, inviter: User, role: MembershipRole, emails: Sequence[str]
) -> list[Membership]:
    memberships = [
        Membership(id=uuid4(), owner_id=owner.id, role=role, email=email, created_at=uow.now)
        for email in emails
    ]
    await mail_invite_codes(uow, owner, inviter, role, memberships)
    uow.session.add_all(memberships)
    await publish_membership_change(uow, owner_id=owner.id)
    return memberships

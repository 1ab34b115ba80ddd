"""Turns an invite into an active membership."""

from datetime import timedelta

from sqlalchemy import select

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.codes.tokens import normalize_short_code
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.memberships.invite_codes import INVITE_LIFETIME, hash_invite_code, is_invite_expired
from kerbnote.memberships.models import Membership, MembershipRole, MembershipStatus
from kerbnote.memberships.service import (
    IS_CURRENT,
    publish_membership_change,
)
from kerbnote.push.notices import send_notice

ACCEPT_THROTTLE = Throttle("invite_code_attempts", max_attempts=10, window=timedelta(minutes=15))


async def accept_invite(uow: UnitOfWork, *, user: User, code: str) -> Membership:
    """Activate the membership that `code` was mailed for, whatever the user's own address."""
    await consume_attempt(uow, ACCEPT_THROTTLE, user.id)
    membership = await _lock_invite(uow, code, user)
    if is_invite_expired(membership, uow.now):
        raise ApiError(ErrorCode.INVITE_EXPIRED, f"code is older than {INVITE_LIFETIME.days} days")
    if membership.owner_id == user.id:
        raise ApiError(ErrorCode.INVITE_TO_SELF, "code belongs to an invite from this account")
    existing_id = await uow.session.scalar(
        select(Membership.id).where(
            Membership.owner_id == membership.owner_id,
            Membership.role == membership.role,
            Membership.user_id == user.id,
            IS_CURRENT,
        )
    )
    if existing_id:
        raise ApiError(
            ErrorCode.ALREADY_MEMBER, f"account is already this owner's role={membership.role}"
        )

    membership.user_id, membership.member_name = user.id, user.name
    membership.status = MembershipStatus.ACTIVE
    membership.accepted_at = uow.now
    membership.invite_code_hash = membership.invite_expires_at = None
    await publish_membership_change(uow, owner_id=membership.owner_id, member_id=user.id)
    # A fleet's hundreds of acceptances show in its console instead.
    if membership.role is MembershipRole.RECIPIENT:
        await send_notice(
            uow, [membership.owner_id], "memberships.accepted", "/recipients", name=user.name
        )
    return membership


async def _lock_invite(uow: UnitOfWork, code: str, invitee: User) -> Membership:
    has_code = Membership.invite_code_hash == hash_invite_code(uow, normalize_short_code(code))
    if owner_id := await uow.session.scalar(select(Membership.owner_id).where(has_code)):
        # In ID order, since two accounts may accept each other's invites at once.
        for user_id in sorted({owner_id, invitee.id}):
            await lock_user(uow, user_id)
    # Read under the owner's lock: a concurrent request may have used the code.
    membership = await uow.session.scalar(select(Membership).where(has_code, IS_CURRENT))
    if membership is None:
        raise ApiError(ErrorCode.INVITE_CODE_INVALID, "code is unknown, used or replaced")
    return membership

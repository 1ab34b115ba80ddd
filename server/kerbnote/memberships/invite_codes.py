"""Generates invite codes and mails them. Only a keyed hash of each code is kept."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from kerbnote.accounts.models import User
from kerbnote.codes.tokens import format_short_code, generate_short_code
from kerbnote.core.hashing import compute_secret_digest
from kerbnote.core.i18n import translate
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fleet.models import Fleet
from kerbnote.mail.outbox import enqueue_mail
from kerbnote.memberships.models import Membership, MembershipRole

INVITE_CODE_LENGTH = 12
INVITE_LIFETIME = timedelta(days=7)


async def mail_invite_codes(
    uow: UnitOfWork,
    owner: User,
    inviter: User,
    role: MembershipRole,
    memberships: Sequence[Membership],
) -> None:
    sender_name = inviter.name
    if role is not MembershipRole.RECIPIENT and (
        fleet_name := await uow.session.scalar(select(Fleet.name).filter_by(owner_id=owner.id))
    ):
        sender_name += f" ({fleet_name})"
    emails = literal([membership.email for membership in memberships], ARRAY(Text))
    accounts = await uow.session.execute(
        select(User.email, User.language).where(User.email == any_(emails))
    )
    languages = {account.email: account.language for account in accounts}
    for membership in memberships:
        code = generate_short_code(INVITE_CODE_LENGTH)
        membership.invite_code_hash = hash_invite_code(uow, code)
        membership.invite_expires_at = uow.now + INVITE_LIFETIME
        language = languages.get(membership.email, inviter.language)
        key = f"memberships.invite.{role}"
        enqueue_mail(
            uow,
            account_id=inviter.id,
            recipient=membership.email,
            subject=translate(language, f"{key}.subject", name=sender_name),
            text=translate(
                language,
                "memberships.invite.text",
                introduction=translate(language, f"{key}.introduction", name=sender_name),
                url=f"{uow.settings.public_url}/invite/{code}",
                code=format_short_code(code),
                day_count=INVITE_LIFETIME.days,
            ),
        )


def hash_invite_code(uow: UnitOfWork, code: str) -> bytes:
    return compute_secret_digest(uow.settings, "invite_code", code)


def is_invite_expired(membership: Membership, now: datetime) -> bool:
    return membership.invite_expires_at is not None and membership.invite_expires_at <= now

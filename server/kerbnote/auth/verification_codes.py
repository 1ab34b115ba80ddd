"""E-mailed codes. A new code leaves earlier ones valid, so a stranger cannot invalidate one."""

from datetime import timedelta

from babel.dates import format_timedelta
from sqlalchemy import delete

from kerbnote.accounts.mail import mail_user
from kerbnote.accounts.models import User
from kerbnote.auth.models import CodePurpose, VerificationCode
from kerbnote.codes.tokens import format_short_code, generate_short_code, normalize_short_code
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.hashing import compute_secret_digest
from kerbnote.core.i18n import get_locale
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle

CODE_LIFETIMES = {
    CodePurpose.PASSWORD_RESET: timedelta(hours=1),
    CodePurpose.EMAIL_CONFIRMATION: timedelta(hours=24),
}
SENDING_THROTTLE = Throttle("code_sending", max_attempts=5)
ENTRY_THROTTLE = Throttle("code_entry", max_attempts=10)


def send_code(uow: UnitOfWork, *, user: User, purpose: CodePurpose) -> None:
    code = generate_short_code()
    lifetime = CODE_LIFETIMES[purpose]
    uow.session.add(
        VerificationCode(
            code_hash=_hash_code(uow, user, purpose, code),
            user_id=user.id,
            purpose=purpose,
            expires_at=uow.now + lifetime,
        )
    )
    lifetime_text = format_timedelta(lifetime, threshold=1, locale=get_locale(user.language))
    mail_user(uow, user, f"account.{purpose}", code=format_short_code(code), lifetime=lifetime_text)


async def redeem_code(
    uow: UnitOfWork, *, user: User | None, purpose: CodePurpose, code: str
) -> User:
    """Use up the user's codes for `purpose` if `code` is one of them, and confirm the address."""
    if user is not None:
        redeemed_hash = await uow.session.scalar(
            delete(VerificationCode)
            .where(
                VerificationCode.code_hash == _hash_code(uow, user, purpose, code),
                VerificationCode.expires_at > uow.now,
            )
            .returning(VerificationCode.code_hash)
        )
        if redeemed_hash is not None:
            await revoke_codes(uow, user=user, purpose=purpose)
            user.email_confirmed_at = user.email_confirmed_at or uow.now
            return user
    raise ApiError(ErrorCode.CODE_INVALID, "code is incorrect, used or expired", {"field": "code"})


async def revoke_codes(uow: UnitOfWork, *, user: User, purpose: CodePurpose) -> None:
    await uow.session.execute(
        delete(VerificationCode).where(
            VerificationCode.user_id == user.id, VerificationCode.purpose == purpose
        )
    )


def _hash_code(uow: UnitOfWork, user: User, purpose: CodePurpose, code: str) -> bytes:
    return compute_secret_digest(
        uow.settings, purpose, user.id, user.email, normalize_short_code(code)
    )

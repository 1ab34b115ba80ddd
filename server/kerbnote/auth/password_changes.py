"""Resetting a forgotten password and changing a known one. Both end the other sessions."""

from sqlalchemy import ColumnElement

from kerbnote.accounts.locking import lock_user_even_if_deleted
from kerbnote.accounts.mail import mail_user
from kerbnote.accounts.models import User
from kerbnote.auth.models import CodePurpose, UserSession
from kerbnote.auth.passwords import hash_password
from kerbnote.auth.schemas import PasswordChange, PasswordReset
from kerbnote.auth.service import (
    CREDENTIAL_CHANGE_THROTTLE,
    PASSWORD_THROTTLE,
    find_user,
    require_password,
)
from kerbnote.auth.sessions import Principal, revoke_sessions
from kerbnote.auth.verification_codes import (
    ENTRY_THROTTLE,
    SENDING_THROTTLE,
    redeem_code,
    revoke_codes,
    send_code,
)
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt, count_attempt, reset_attempts

CLIENT_ADDRESS_THROTTLE = Throttle("password_reset", max_attempts=100)
# Far above the limit for one client address, so that one stranger cannot prevent a reset.
TOTAL_ENTRY_THROTTLE = Throttle("password_reset_entry", max_attempts=200)


async def request_password_reset(uow: UnitOfWork, *, email: str, client_address: str) -> None:
    """Mail a code if `email` has an account. The result and the limits are the same if not."""
    await consume_attempt(uow, CLIENT_ADDRESS_THROTTLE, client_address)
    # In the code's transaction, so that an unknown address takes a writing commit too.
    await count_attempt(uow, SENDING_THROTTLE, CodePurpose.PASSWORD_RESET, email)
    if user := await find_user(uow, email=email):
        send_code(uow, user=user, purpose=CodePurpose.PASSWORD_RESET)


async def reset_password(uow: UnitOfWork, *, reset: PasswordReset, client_address: str) -> User:
    await consume_attempt(uow, CLIENT_ADDRESS_THROTTLE, client_address)
    await consume_attempt(uow, ENTRY_THROTTLE, reset.email, client_address)
    await consume_attempt(uow, TOTAL_ENTRY_THROTTLE, reset.email)
    # Hashed before the transaction, which would otherwise hold a connection meanwhile.
    password_hash = await hash_password(uow.settings, reset.password)
    if user := await find_user(uow, email=reset.email):
        await lock_user_even_if_deleted(uow, user.id)
    user = await redeem_code(uow, user=user, purpose=CodePurpose.PASSWORD_RESET, code=reset.code)
    await _replace_password(uow, user, password_hash)
    await reset_attempts(uow, PASSWORD_THROTTLE, reset.email, client_address)
    return user


async def change_password(uow: UnitOfWork, *, principal: Principal, change: PasswordChange) -> None:
    await consume_attempt(uow, CREDENTIAL_CHANGE_THROTTLE, principal.session_id)
    password_hash = await hash_password(uow.settings, change.new_password)
    await require_password(uow, user=principal.user, password=change.current_password)
    await _replace_password(
        uow, principal.user, password_hash, UserSession.id != principal.session_id
    )


async def _replace_password(
    uow: UnitOfWork, user: User, password_hash: str, *session_conditions: ColumnElement[bool]
) -> None:
    user.password_hash = password_hash
    await revoke_codes(uow, user=user, purpose=CodePurpose.PASSWORD_RESET)
    await revoke_sessions(uow, *session_conditions, user=user)
    mail_user(uow, user, "account.password_changed")

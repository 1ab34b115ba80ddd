"""Confirming and changing the account's e-mail address."""

from sqlalchemy.exc import IntegrityError

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.mail import mail_user
from kerbnote.accounts.models import User
from kerbnote.auth.models import CodePurpose
from kerbnote.auth.schemas import EmailChange
from kerbnote.auth.service import CREDENTIAL_CHANGE_THROTTLE, EmailTakenError, require_password
from kerbnote.auth.sessions import Principal
from kerbnote.auth.verification_codes import (
    ENTRY_THROTTLE,
    SENDING_THROTTLE,
    redeem_code,
    send_code,
)
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import consume_attempt


async def request_confirmation(uow: UnitOfWork, *, user: User) -> None:
    if user.email_confirmed_at is None:
        await consume_attempt(uow, SENDING_THROTTLE, CodePurpose.EMAIL_CONFIRMATION, user.email)
        await lock_user(uow, user.id)
        send_code(uow, user=user, purpose=CodePurpose.EMAIL_CONFIRMATION)


async def confirm_email(uow: UnitOfWork, *, user: User, code: str) -> None:
    if user.email_confirmed_at is None:
        await consume_attempt(uow, ENTRY_THROTTLE, user.id)
        # Reloads the address, so that a concurrent change is not confirmed by the old one's code.
        await lock_user(uow, user.id)
        await redeem_code(uow, user=user, purpose=CodePurpose.EMAIL_CONFIRMATION, code=code)
        uow.publish_account_change([user.id])


async def change_email(uow: UnitOfWork, *, principal: Principal, change: EmailChange) -> None:
    user = principal.user
    await consume_attempt(uow, CREDENTIAL_CHANGE_THROTTLE, principal.session_id)
    await require_password(uow, user=user, password=change.current_password)
    if change.email == user.email:
        return
    if user.email_confirmed_at:
        mail_user(uow, user, "account.email_changed")
    user.email = change.email
    user.email_confirmed_at = None
    try:
        await uow.session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    send_code(uow, user=user, purpose=CodePurpose.EMAIL_CONFIRMATION)
    uow.publish_account_change([user.id])

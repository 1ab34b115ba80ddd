from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kerbnote.accounts.locking import lock_user_even_if_deleted
from kerbnote.accounts.models import User
from kerbnote.auth.models import CodePurpose
from kerbnote.auth.passwords import hash_password, verify_password
from kerbnote.auth.schemas import SignInRequest, SignUpRequest
from kerbnote.auth.verification_codes import send_code
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt, reset_attempts
from kerbnote.preferences.models import Preferences

# Keyed by e-mail and client address together, so that a stranger cannot lock the owner out.
PASSWORD_THROTTLE = Throttle("signin_password", max_attempts=10, window=timedelta(minutes=15))
CREDENTIAL_CHANGE_THROTTLE = Throttle("credential_change", max_attempts=10)


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.EMAIL_TAKEN, "email is already registered", {"field": "email"})


async def register_user(uow: UnitOfWork, *, request: SignUpRequest, client_address: str) -> User:
    throttle = Throttle("signup", uow.settings.signups_per_address_per_hour)
    await consume_attempt(uow, throttle, client_address)
    password_hash = await hash_password(uow.settings, request.password)
    user = await uow.session.scalar(
        insert(User)
        .values(
            name=request.name,
            email=request.email,
            password_hash=password_hash,
            language=request.language,
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError
    uow.session.add(Preferences(user_id=user.id))
    send_code(uow, user=user, purpose=CodePurpose.EMAIL_CONFIRMATION)
    return user


async def verify_credentials(
    uow: UnitOfWork, *, request: SignInRequest, client_address: str
) -> User:
    throttle = Throttle("signin", uow.settings.signins_per_address_per_hour)
    await consume_attempt(uow, throttle, client_address)
    user = await find_user(uow, email=request.email)
    # This commits, so no connection is held while the password is hashed.
    await consume_attempt(uow, PASSWORD_THROTTLE, request.email, client_address)
    if not await _check_password(uow, user, request.password) or user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await reset_attempts(uow, PASSWORD_THROTTLE, request.email, client_address)
    return user


async def require_password(uow: UnitOfWork, *, user: User, password: str) -> None:
    """Check the current password and lock the user. Consume `CREDENTIAL_CHANGE_THROTTLE` first."""
    if not await _check_password(uow, user, password):
        details = {"field": "currentPassword"}
        raise ApiError(ErrorCode.PASSWORD_INCORRECT, "currentPassword is incorrect", details)


async def find_user(uow: UnitOfWork, *, email: str) -> User | None:
    return await uow.session.scalar(
        select(User).where(User.email == email, User.deleted_at.is_(None))
    )


async def _check_password(uow: UnitOfWork, user: User | None, password: str) -> bool:
    password_hash = user.password_hash if user else None
    if not await verify_password(uow.settings, password, password_hash) or user is None:
        return False
    # The password may have been changed, or the account deleted, during the verification.
    return (await lock_user_even_if_deleted(uow, user.id)).password_hash == password_hash

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kerbnote.accounts.models import User
from kerbnote.auth.passwords import hash_password, verify_password
from kerbnote.auth.schemas import SignInRequest, SignUpRequest
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt, reset_attempts
from kerbnote.preferences.models import Preferences

# Keyed by e-mail and client address together, so that a stranger cannot lock the owner out.
PASSWORD_THROTTLE = Throttle("signin_password", max_attempts=10, window=timedelta(minutes=15))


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
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email is already registered", {"field": "email"})
    uow.session.add(Preferences(user_id=user.id))
    return user


async def verify_credentials(
    uow: UnitOfWork, *, request: SignInRequest, client_address: str
) -> User:
    throttle = Throttle("signin", uow.settings.signins_per_address_per_hour)
    await consume_attempt(uow, throttle, client_address)
    user = await uow.session.scalar(
        select(User).where(User.email == request.email, User.deleted_at.is_(None))
    )
    # This commits, so no connection is held while the password is hashed.
    await consume_attempt(uow, PASSWORD_THROTTLE, request.email, client_address)
    password_hash = user.password_hash if user else None
    if not await verify_password(uow.settings, request.password, password_hash) or user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await reset_attempts(uow, PASSWORD_THROTTLE, request.email, client_address)
    return user

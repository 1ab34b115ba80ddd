from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from kerbnote.accounts.models import User
from kerbnote.auth.models import UserSession
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.events import EventType, get_user_topic
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.settings import Settings

# Owners may not open the app for months, and must then be able to answer an alert at once.
SESSION_IDLE_LIFETIME = timedelta(days=365)
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)
JWT_ALGORITHM = "HS256"

_SELECT_SESSION = (
    select(UserSession, User)
    .join(User, User.id == UserSession.user_id)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    user: User
    session_id: UUID


async def create_session(uow: UnitOfWork, *, user: User, device_name: str | None = None) -> str:
    """Store a session and return its signed token."""
    user_session = UserSession(
        user_id=user.id, device_name=device_name, created_at=uow.now, last_used_at=uow.now
    )
    uow.session.add(user_session)
    await uow.session.flush()
    return sign_session_token(uow.settings, user_session.id)


def sign_session_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, _load_signing_key(settings), JWT_ALGORITHM)


async def authenticate_token(uow: UnitOfWork, token: str) -> Principal:
    """Return the token's principal and renew its session."""
    try:
        claims = jwt.decode(token, _load_signing_key(uow.settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session token is invalid") from error

    row = (await uow.session.execute(_SELECT_SESSION, {"session_id": UUID(claims["sid"])})).first()
    if row is None or uow.now - row.UserSession.last_used_at > SESSION_IDLE_LIFETIME:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    if uow.now - row.UserSession.last_used_at > SESSION_RENEWAL_INTERVAL:
        # A statement, because a flush would raise if the session has just been revoked.
        await uow.session.execute(
            update(UserSession).filter_by(id=row.UserSession.id).values(last_used_at=uow.now)
        )
        await uow.commit()
    return Principal(row.User, row.UserSession.id)


async def revoke_sessions(uow: UnitOfWork, *conditions: ColumnElement[bool], user: User) -> None:
    """Delete the user's sessions that match `conditions`, and close their WebSockets."""
    await uow.session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, *conditions)
    )
    uow.publish_event(get_user_topic(user.id), {"type": EventType.SESSIONS_REVOKED})


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)

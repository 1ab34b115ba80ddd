"""Sessions as their owner sees them."""

from uuid import UUID

from sqlalchemy import select

from kerbnote.accounts.models import User
from kerbnote.auth.models import UserSession
from kerbnote.auth.schemas import SignedInDevice, SignedInDevicePage
from kerbnote.auth.sessions import Principal, revoke_sessions
from kerbnote.core.errors import NotFoundError
from kerbnote.core.pagination import select_newest_page, split_page
from kerbnote.core.runtime import UnitOfWork
from kerbnote.devices.models import Device


async def list_signed_in_devices(
    uow: UnitOfWork, *, principal: Principal, cursor: str | None, limit: int
) -> SignedInDevicePage:
    push_platform = select(Device.platform).where(Device.session_id == UserSession.id).limit(1)
    statement = select(
        UserSession.id,
        UserSession.device_name.label("name"),
        push_platform.scalar_subquery().label("push_platform"),
        (UserSession.id == principal.session_id).label("is_current"),
        UserSession.created_at,
        UserSession.last_used_at,
    ).where(UserSession.user_id == principal.user.id)
    rows = await uow.session.execute(select_newest_page(statement, UserSession, cursor, limit))
    items, next_cursor = split_page([SignedInDevice.model_validate(row) for row in rows], limit)
    return SignedInDevicePage(items=items, next_cursor=next_cursor)


async def revoke_session(uow: UnitOfWork, *, user: User, session_id: UUID) -> None:
    user_session = await uow.session.get(UserSession, session_id)
    if user_session is None or user_session.user_id != user.id:
        raise NotFoundError("session", session_id)
    await revoke_sessions(uow, UserSession.id == session_id, user=user)

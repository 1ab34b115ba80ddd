from uuid import UUID

from sqlalchemy import select

from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.public_text import check_public_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.quick_replies.models import QuickReply
from kerbnote.quick_replies.schemas import MAX_QUICK_REPLY_COUNT
from kerbnote.tiers.entitlements import Feature, require_feature


async def list_quick_replies(uow: UnitOfWork, *, user: User) -> list[QuickReply]:
    require_feature(user.tier, Feature.CUSTOM_REPLIES)
    statement = select(QuickReply).where(QuickReply.user_id == user.id).order_by(QuickReply.order)
    return list(await uow.session.scalars(statement))


async def create_quick_reply(uow: UnitOfWork, *, user: User, text: str) -> QuickReply:
    replies = await _lock_quick_replies(uow, user)
    _check_text(user, text, other_replies=replies)
    if len(replies) >= MAX_QUICK_REPLY_COUNT:
        raise ApiError(
            ErrorCode.QUICK_REPLY_LIMIT_REACHED,
            f"quick_reply_count={len(replies)} has reached limit={MAX_QUICK_REPLY_COUNT}",
            {"limit": MAX_QUICK_REPLY_COUNT},
        )
    reply = QuickReply(user_id=user.id, text=text, order=replies[-1].order + 1 if replies else 0)
    uow.session.add(reply)
    await uow.session.flush()
    return reply


async def update_quick_reply(
    uow: UnitOfWork, *, user: User, reply_id: UUID, text: str
) -> QuickReply:
    replies = await _lock_quick_replies(uow, user)
    reply = _get_reply(replies, reply_id)
    _check_text(user, text, other_replies=[other for other in replies if other is not reply])
    reply.text = text
    return reply


async def delete_quick_reply(uow: UnitOfWork, *, user: User, reply_id: UUID) -> None:
    await uow.session.delete(_get_reply(await _lock_quick_replies(uow, user), reply_id))


async def reorder_quick_replies(uow: UnitOfWork, *, user: User, reply_ids: list[UUID]) -> None:
    replies = await _lock_quick_replies(uow, user)
    listed_replies = [_get_reply(replies, reply_id) for reply_id in reply_ids]
    for order, reply in enumerate(dict.fromkeys(listed_replies + replies)):
        reply.order = order


async def _lock_quick_replies(uow: UnitOfWork, user: User) -> list[QuickReply]:
    return await list_quick_replies(uow, user=await lock_user(uow, user.id))


def _get_reply(replies: list[QuickReply], reply_id: UUID) -> QuickReply:
    for reply in replies:
        if reply.id == reply_id:
            return reply
    raise NotFoundError("quick_reply", reply_id)


def _check_text(user: User, text: str, *, other_replies: list[QuickReply]) -> None:
    check_public_text(text, field="text", account_name=user.name)
    if any(reply.text == text for reply in other_replies):
        raise ApiError(
            ErrorCode.QUICK_REPLY_DUPLICATE,
            "field=text equals another of the account's quick replies",
            {"field": "text"},
        )

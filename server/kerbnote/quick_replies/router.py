from uuid import UUID

from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.quick_replies import service
from kerbnote.quick_replies.schemas import (
    QuickReply,
    QuickReplyInput,
    QuickReplyOrder,
    QuickReplyPage,
)

router = APIRouter(tags=["quick_replies"])


@router.get("/quick-replies")
async def list_quick_replies(user: CurrentUser, uow: RequestUnitOfWork) -> QuickReplyPage:
    replies = await service.list_quick_replies(uow, user=user)
    return QuickReplyPage(items=[QuickReply.model_validate(reply) for reply in replies])


@router.post("/quick-replies", status_code=201)
async def create_quick_reply(
    body: QuickReplyInput, user: CurrentUser, uow: RequestUnitOfWork
) -> QuickReply:
    reply = await service.create_quick_reply(uow, user=user, text=body.text)
    return QuickReply.model_validate(reply)


@router.patch("/quick-replies/{reply_id}")
async def update_quick_reply(
    reply_id: UUID, body: QuickReplyInput, user: CurrentUser, uow: RequestUnitOfWork
) -> QuickReply:
    reply = await service.update_quick_reply(uow, user=user, reply_id=reply_id, text=body.text)
    return QuickReply.model_validate(reply)


@router.delete("/quick-replies/{reply_id}", status_code=204)
async def delete_quick_reply(reply_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await service.delete_quick_reply(uow, user=user, reply_id=reply_id)


@router.put("/quick-reply-order", status_code=204)
async def reorder_quick_replies(
    body: QuickReplyOrder, user: CurrentUser, uow: RequestUnitOfWork
) -> None:
    await service.reorder_quick_replies(uow, user=user, reply_ids=body.ids)

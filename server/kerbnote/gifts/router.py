from fastapi import APIRouter

from kerbnote.auth.dependencies import CurrentUser
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.gifts import service
from kerbnote.gifts.schemas import Gift, GiftUpdate

router = APIRouter(tags=["gift"])


@router.get("/gift")
async def get_gift(user: CurrentUser, uow: RequestUnitOfWork) -> Gift:
    return await service.describe_gift(uow, user=user)


@router.patch("/gift")
async def update_gift(body: GiftUpdate, user: CurrentUser, uow: RequestUnitOfWork) -> Gift:
    await service.update_gift(uow, user=user, fields=body)
    return await service.describe_gift(uow, user=user)

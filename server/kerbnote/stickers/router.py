from uuid import UUID

from fastapi import APIRouter

from kerbnote.access.service import get_management_grant
from kerbnote.auth.dependencies import CurrentUser
from kerbnote.codes.service import list_linked_stickers
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.stickers import service
from kerbnote.stickers.schemas import (
    LinkResult,
    Sticker,
    StickerLink,
    StickerLookup,
    StickerPage,
    UnlinkedSticker,
)
from kerbnote.vehicles.queries import describe_vehicle

router = APIRouter(tags=["stickers"])


@router.post("/stickers/check")
async def check_sticker(
    body: StickerLookup, user: CurrentUser, uow: RequestUnitOfWork
) -> UnlinkedSticker:
    """Refuse a sticker for the same reasons as linking would, without claiming it."""
    code = await service.get_claimable_sticker(uow, user=user, sticker_code=body.sticker_code)
    return UnlinkedSticker.model_validate(code)


@router.post("/stickers/link")
async def link_sticker(body: StickerLink, user: CurrentUser, uow: RequestUnitOfWork) -> LinkResult:
    """Link a sticker to a vehicle. Only a new vehicle counts toward the vehicle limit."""
    sticker = Sticker.model_validate(await service.link_sticker(uow, user=user, link=body))
    vehicle = await describe_vehicle(uow, user=user, vehicle_id=sticker.vehicle_id)
    return LinkResult(**dict(sticker), vehicle=vehicle)


@router.post("/stickers/{sticker_id}/revoke", status_code=204)
async def revoke_sticker(sticker_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> None:
    await service.revoke_sticker(uow, user=user, sticker_id=sticker_id)


@router.get("/vehicles/{vehicle_id}/stickers")
async def list_stickers(vehicle_id: UUID, user: CurrentUser, uow: RequestUnitOfWork) -> StickerPage:
    grant = await get_management_grant(uow, user=user, vehicle_id=vehicle_id)
    codes = await list_linked_stickers(uow, vehicle_id=grant.vehicle.id)
    return StickerPage(items=[Sticker.model_validate(code) for code in codes])

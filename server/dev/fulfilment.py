"""The operator's commands as endpoints, for the app's tests and screenshots."""

from typing import Literal

from fastapi import APIRouter

from dev.seed.stickers import BATCH
from kerbnote.codes.service import create_codes
from kerbnote.core.dependencies import RequestUnitOfWork
from kerbnote.core.schemas import Schema
from kerbnote.fulfilment.service import mark_shipments
from kerbnote.gifts.models import GiftShipment
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.schemas import ShipmentStatus
from kerbnote.stickers.printed_codes import build_printed_code

router = APIRouter(prefix="/dev", include_in_schema=False)


class ShipmentChange(Schema):
    kind: Literal["order", "gift"]
    number: int
    status: ShipmentStatus
    carrier: str | None = None
    tracking_number: str | None = None


@router.post("/stickers")
async def create_sticker(uow: RequestUnitOfWork) -> dict[str, str]:
    [code] = await create_codes(uow, vehicle_ids=[None], batch=BATCH)
    printed_code = build_printed_code(uow.settings, code)
    return {"qrUrl": printed_code.url, "shortCode": printed_code.short_code}


@router.post("/shipments", status_code=204)
async def mark_shipment(body: ShipmentChange, uow: RequestUnitOfWork) -> None:
    await mark_shipments(
        uow,
        StickerOrder if body.kind == "order" else GiftShipment,
        numbers=[body.number],
        **body.model_dump(exclude={"kind", "number"}),
    )

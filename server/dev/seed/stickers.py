from uuid import uuid4

from sqlalchemy import select

from dev.seed.factories import get_user
from kerbnote.codes.service import create_codes
from kerbnote.core.runtime import UnitOfWork
from kerbnote.gifts.schemas import GiftUpdate
from kerbnote.gifts.service import update_gift
from kerbnote.orders.schemas import OrderCreate, StickerDesign
from kerbnote.orders.service import create_order
from kerbnote.shipping.lifecycle import mark_printing, mark_shipped
from kerbnote.shipping.schemas import Address
from kerbnote.stickers.artwork.palettes import StickerBackground
from kerbnote.stickers.artwork.templates import StickerTemplate
from kerbnote.vehicles.models import Vehicle

BATCH = "dev"
DESIGNS = (
    StickerDesign(template=StickerTemplate.STREET, background=StickerBackground.BLUE),
    StickerDesign(
        template=StickerTemplate.BADGE, background=StickerBackground.GREEN, label="Gone surfing"
    ),
)


async def seed_stickers(uow: UnitOfWork) -> None:
    """Unlinked stickers, and for the Ultimate login a linked one, two orders and a gift."""
    owner = await get_user(uow, "ultimate")
    statement = select(Vehicle).filter_by(owner_id=owner.id).order_by(Vehicle.created_at)
    vehicles = list(await uow.session.scalars(statement))
    linked_sticker, *_ = await create_codes(uow, vehicle_ids=[None] * 10, batch=BATCH)
    linked_sticker.vehicle_id, linked_sticker.linked_at = vehicles[0].id, uow.now

    address = Address(
        name=owner.name, line1="12 Mill Lane", city="Bristol", postal_code="BS1 4DJ", country="GB"
    )
    await update_gift(uow, user=owner, fields=GiftUpdate(address=address))
    orders = []
    for vehicle, design in zip(vehicles, DESIGNS, strict=False):
        fields = OrderCreate(
            idempotency_key=uuid4(), vehicle_id=vehicle.id, design=design, address=address
        )
        orders.append(await create_order(uow, user=owner, fields=fields))
    await mark_printing(uow, orders[0])
    await mark_shipped(uow, orders[0], carrier="Royal Mail", tracking_number="KB123456785GB")

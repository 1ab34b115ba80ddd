"""An account's orders, gifts and addresses, for its data export and its deletion."""

from uuid import UUID

from sqlalchemy import delete, select, update

from kerbnote.accounts.models import User
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.schemas import Schema
from kerbnote.gifts.models import GiftPreferences, GiftShipment
from kerbnote.orders.models import StickerOrder
from kerbnote.orders.schemas import StickerDesign
from kerbnote.orders.vehicle_changes import cancel_orders
from kerbnote.shipping.addresses import erase_last_address, find_last_address
from kerbnote.shipping.lifecycle import lock_unshipped_shipments, mark_cancelled
from kerbnote.shipping.schemas import Address, CancellationReason, Shipment


class ExportedShipment(Shipment):
    address: Address | None


class ExportedOrder(ExportedShipment):
    vehicle_id: UUID
    design: StickerDesign
    payment_id: str | None


class FulfilmentExport(Schema):
    last_address: Address | None
    gift_address: Address | None
    gift_opted_out: bool
    orders: list[ExportedOrder]
    gifts: list[ExportedShipment]


async def export_fulfilment_data(uow: UnitOfWork, user: User) -> FulfilmentExport:
    preferences = await uow.session.get(GiftPreferences, user.id) or GiftPreferences()
    orders = await uow.session.scalars(
        select(StickerOrder).filter_by(user_id=user.id).order_by(StickerOrder.number)
    )
    gifts = await uow.session.scalars(
        select(GiftShipment).filter_by(user_id=user.id).order_by(GiftShipment.number)
    )
    return FulfilmentExport(
        last_address=await find_last_address(uow, user_id=user.id),
        gift_address=preferences.address,
        gift_opted_out=bool(preferences.opted_out),
        orders=[ExportedOrder.model_validate(order) for order in orders],
        gifts=[ExportedShipment.model_validate(gift) for gift in gifts],
    )


async def erase_fulfilment_data(uow: UnitOfWork, user: User) -> None:
    """Cancel what has not shipped, and erase every address, label and tracking number."""
    reason = CancellationReason.ACCOUNT_DELETED
    await uow.session.execute(delete(GiftPreferences).filter_by(user_id=user.id))
    await cancel_orders(uow, StickerOrder.user_id == user.id, reason)
    for gift in await lock_unshipped_shipments(uow, GiftShipment, GiftShipment.user_id == user.id):
        await mark_cancelled(uow, gift, reason)

    erased_values = {"address": None, "tracking_number": None}
    await uow.session.execute(
        update(StickerOrder).filter_by(user_id=user.id).values(label="", **erased_values)
    )
    await uow.session.execute(
        update(GiftShipment).filter_by(user_id=user.id).values(**erased_values)
    )
    await erase_last_address(uow, user_id=user.id)

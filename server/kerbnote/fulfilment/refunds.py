from kerbnote.core.runtime import UnitOfWork
from kerbnote.gifts.models import GiftShipment
from kerbnote.orders.fulfilment import FulfilmentNotice, notify_fulfilment
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.lifecycle import lock_unshipped_shipments, mark_cancelled
from kerbnote.shipping.schemas import CancellationReason


async def cancel_refunded_shipments(uow: UnitOfWork, *, payment_id: str) -> None:
    """Cancel the unshipped orders and gifts that were created under `payment_id`."""
    orders = await lock_unshipped_shipments(
        uow, StickerOrder, StickerOrder.payment_id == payment_id
    )
    gifts = await lock_unshipped_shipments(uow, GiftShipment, GiftShipment.payment_id == payment_id)
    for shipment in (*orders, *gifts):
        await mark_cancelled(uow, shipment, CancellationReason.REFUNDED)
    for order in orders:
        await notify_fulfilment(uow, order, FulfilmentNotice.CANCELLED)

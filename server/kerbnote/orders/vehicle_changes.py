"""What regenerating or deleting a vehicle does to its unshipped orders."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from kerbnote.codes.models import Code
from kerbnote.core.runtime import UnitOfWork
from kerbnote.orders.fulfilment import FulfilmentNotice, notify_fulfilment
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.lifecycle import lock_unshipped_shipments, mark_cancelled
from kerbnote.shipping.models import UNSHIPPED_STATUSES
from kerbnote.shipping.schemas import CancellationReason, ShipmentStatus


async def count_unshipped_orders(uow: UnitOfWork, *, vehicle_id: UUID) -> int:
    statement = select(func.count()).where(
        StickerOrder.vehicle_id == vehicle_id, StickerOrder.status.in_(UNSHIPPED_STATUSES)
    )
    return (await uow.session.execute(statement)).scalar_one()


async def count_shipped_stickers(uow: UnitOfWork, *, vehicle_id: UUID) -> int:
    """Count the ordered stickers that have been posted with the vehicle's current code."""
    statement = (
        select(func.count())
        .select_from(StickerOrder)
        .join(StickerOrder.code)
        .where(
            StickerOrder.vehicle_id == vehicle_id,
            StickerOrder.status == ShipmentStatus.SHIPPED,
            Code.revoked_at.is_(None),
        )
    )
    return (await uow.session.execute(statement)).scalar_one()


async def move_orders_to_code(uow: UnitOfWork, *, code: Code) -> None:
    for order in await lock_unshipped_shipments(
        uow, StickerOrder, StickerOrder.vehicle_id == code.vehicle_id
    ):
        order.code = code
        await notify_fulfilment(uow, order, FulfilmentNotice.NEW_CODE)


async def cancel_vehicle_orders(uow: UnitOfWork, *, vehicle_id: UUID) -> None:
    await cancel_orders(
        uow, StickerOrder.vehicle_id == vehicle_id, CancellationReason.VEHICLE_DELETED
    )


async def cancel_orders(
    uow: UnitOfWork, condition: ColumnElement[bool], reason: CancellationReason
) -> None:
    """Cancel the unshipped orders that match `condition`."""
    for order in await lock_unshipped_shipments(uow, StickerOrder, condition):
        await mark_cancelled(uow, order, reason)
        await notify_fulfilment(uow, order, FulfilmentNotice.CANCELLED)

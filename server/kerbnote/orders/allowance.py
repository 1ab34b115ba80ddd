"""How many stickers a plan includes."""

from datetime import datetime, timedelta

from sqlalchemy import func, select

from kerbnote.core.runtime import UnitOfWork
from kerbnote.orders.models import StickerOrder
from kerbnote.orders.schemas import Allowance
from kerbnote.shipping.schemas import ShipmentStatus
from kerbnote.vehicles.models import Vehicle

STICKERS_PER_VEHICLE = 2
ALLOWANCE_WINDOW = timedelta(days=365)


async def compute_allowance(
    uow: UnitOfWork, *, vehicle: Vehicle, payment_id: str | None
) -> Allowance:
    """Return what remains for the active `vehicle`, under its own limit and its account's.

    The account's limit also counts orders for deleted vehicles and other accounts' orders under the
    current payment, so that replacing the vehicle or the account does not reset the allowance.
    """
    active_count = await uow.session.execute(
        select(func.count()).where(Vehicle.owner_id == vehicle.owner_id, Vehicle.active)
    )
    account_limit = min(
        STICKERS_PER_VEHICLE * max(active_count.scalar_one(), 1), uow.settings.sticker_order_cap
    )
    is_counted = StickerOrder.user_id == vehicle.owner_id
    if payment_id:
        is_counted |= StickerOrder.payment_id == payment_id
    result = await uow.session.execute(
        select(StickerOrder.vehicle_id, StickerOrder.created_at)
        .where(
            is_counted,
            StickerOrder.status != ShipmentStatus.CANCELLED,
            StickerOrder.created_at > uow.now - ALLOWANCE_WINDOW,
        )
        .order_by(StickerOrder.created_at.desc())
    )
    orders = result.all()
    vehicle_order_times = [order.created_at for order in orders if order.vehicle_id == vehicle.id]
    usages: list[tuple[int, list[datetime]]] = [
        (STICKERS_PER_VEHICLE, vehicle_order_times),
        (account_limit, [order.created_at for order in orders]),
    ]
    renewal_times = [
        times[limit - 1] + ALLOWANCE_WINDOW for limit, times in usages if len(times) >= limit
    ]
    return Allowance(
        remaining_count=max(0, min(limit - len(times) for limit, times in usages)),
        renews_at=max(renewal_times, default=None),
    )

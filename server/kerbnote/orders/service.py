from uuid import UUID

from sqlalchemy import select

from kerbnote.access.service import get_vehicle_grant
from kerbnote.accounts.locking import lock_user
from kerbnote.accounts.models import User
from kerbnote.billing.queries import find_payment_id
from kerbnote.codes.service import get_own_code
from kerbnote.core.errors import ApiError, ErrorCode, NotFoundError
from kerbnote.core.pagination import select_newest_page, split_page
from kerbnote.core.public_text import check_public_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.throttle import Throttle, consume_attempt
from kerbnote.orders.allowance import compute_allowance
from kerbnote.orders.fulfilment import FulfilmentNotice, notify_fulfilment
from kerbnote.orders.models import StickerOrder
from kerbnote.orders.schemas import OrderCreate
from kerbnote.orders.vehicle_changes import cancel_orders
from kerbnote.shipping.addresses import accept_address
from kerbnote.shipping.lifecycle import notify_customer, require_status
from kerbnote.shipping.schemas import Address, CancellationReason, ShipmentStatus
from kerbnote.stickers.artwork.labels import check_label_printable
from kerbnote.tiers.entitlements import Feature, require_feature
from kerbnote.vehicles.models import Vehicle
from kerbnote.vehicles.service import lock_vehicle_owner

# Cancelled orders do not count toward the allowance, yet each one mails the fulfilment address.
ORDER_THROTTLE = Throttle("sticker_order", max_attempts=250)


async def get_owned_vehicle(uow: UnitOfWork, *, user: User, vehicle_id: UUID) -> Vehicle:
    """Stickers come out of the owner's plan, so a fleet's other managers cannot order them."""
    grant = await get_vehicle_grant(uow, user=user, vehicle_id=vehicle_id)
    if grant.owner.id != user.id:
        raise ApiError(
            ErrorCode.ROLE_FORBIDDEN,
            f"role={grant.role} cannot order stickers for vehicle id={vehicle_id}",
        )
    return grant.vehicle


def require_orderable(owner: User, vehicle: Vehicle) -> None:
    require_feature(owner.tier, Feature.STICKER_ORDERS)
    if not vehicle.active:
        raise ApiError(ErrorCode.VEHICLE_PAUSED, f"vehicle id={vehicle.id} is paused")


def check_label(user: User, label: str) -> None:
    check_label_printable(label)
    check_public_text(label, field="label", account_name=user.name)


async def create_order(uow: UnitOfWork, *, user: User, fields: OrderCreate) -> StickerOrder:
    await consume_attempt(uow, ORDER_THROTTLE, user.id)
    vehicle = await get_owned_vehicle(uow, user=user, vehicle_id=fields.vehicle_id)
    user = await lock_vehicle_owner(uow, vehicle)
    first_order = await uow.session.scalar(
        select(StickerOrder).filter_by(user_id=user.id, idempotency_key=fields.idempotency_key)
    )
    if first_order:
        return first_order

    require_orderable(user, vehicle)
    check_label(user, fields.design.label)
    payment_id = await find_payment_id(uow, user_id=user.id)
    allowance = await compute_allowance(uow, vehicle=vehicle, payment_id=payment_id)
    if not allowance.remaining_count:
        raise ApiError(
            ErrorCode.STICKER_LIMIT_REACHED,
            f"remaining_count=0 for vehicle id={vehicle.id} until {allowance.renews_at}",
            allowance.model_dump(mode="json", by_alias=True),
        )
    order = StickerOrder(
        user_id=user.id,
        idempotency_key=fields.idempotency_key,
        vehicle=vehicle,
        code=await get_own_code(uow, vehicle_id=vehicle.id),
        address=await accept_address(uow, user_id=user.id, address=fields.address),
        payment_id=payment_id,
        created_at=uow.now,
        **fields.design.model_dump(),
    )
    uow.session.add(order)
    await uow.session.flush()
    await notify_fulfilment(uow, order, FulfilmentNotice.NEW_ORDER)
    await notify_customer(uow, order)
    return order


async def list_orders(
    uow: UnitOfWork, *, user: User, cursor: str | None, limit: int
) -> tuple[list[StickerOrder], str | None]:
    statement = select(StickerOrder).where(StickerOrder.user_id == user.id)
    orders = await uow.session.scalars(select_newest_page(statement, StickerOrder, cursor, limit))
    return split_page(orders.all(), limit)


async def get_order(
    uow: UnitOfWork, *, user: User, order_id: UUID, lock: bool = False
) -> StickerOrder:
    order = await uow.session.get(StickerOrder, order_id, with_for_update=lock or None)
    # Only a deleted account's orders have no address.
    if order is None or order.user_id != user.id or order.address is None:
        raise NotFoundError("order", order_id)
    return order


async def correct_address(
    uow: UnitOfWork, *, user: User, order_id: UUID, address: Address
) -> StickerOrder:
    await consume_attempt(uow, ORDER_THROTTLE, user.id)
    await lock_user(uow, user.id)
    order = await get_order(uow, user=user, order_id=order_id, lock=True)
    require_status(order, ShipmentStatus.PAID)
    address = await accept_address(uow, user_id=user.id, address=address)
    if address != order.address:
        order.address = address
        await notify_fulfilment(uow, order, FulfilmentNotice.NEW_ADDRESS)
    return order


async def cancel_order(uow: UnitOfWork, *, user: User, order_id: UUID) -> StickerOrder:
    order = await get_order(uow, user=user, order_id=order_id, lock=True)
    require_status(order, ShipmentStatus.PAID, ShipmentStatus.CANCELLED)
    await cancel_orders(uow, StickerOrder.id == order.id, CancellationReason.CUSTOMER)
    return order

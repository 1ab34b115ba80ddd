"""Status changes of orders and gifts. The caller holds the shipment's row lock."""

from sqlalchemy import ColumnElement, select

from kerbnote.accounts.models import User
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.i18n import translate
from kerbnote.core.runtime import UnitOfWork
from kerbnote.mail.outbox import enqueue_mail
from kerbnote.shipping.addresses import format_address
from kerbnote.shipping.models import UNSHIPPED_STATUSES, Shipment, ShipmentT
from kerbnote.shipping.schemas import CancellationReason, ShipmentStatus


async def lock_unshipped_shipments(
    uow: UnitOfWork, model: type[ShipmentT], condition: ColumnElement[bool]
) -> list[ShipmentT]:
    statement = select(model).where(condition, model.status.in_(UNSHIPPED_STATUSES))
    return list(await uow.session.scalars(statement.order_by(model.number).with_for_update()))


def require_status(shipment: Shipment, *allowed_statuses: ShipmentStatus) -> None:
    if shipment.status not in allowed_statuses:
        raise ApiError(
            ErrorCode.SHIPMENT_LOCKED,
            f"number={shipment.number} has status={shipment.status}; "
            f"this change needs status={' or '.join(allowed_statuses)}",
            {"status": shipment.status},
        )


async def mark_printing(uow: UnitOfWork, shipment: Shipment) -> None:
    if shipment.status is ShipmentStatus.PRINTING:
        return
    require_status(shipment, ShipmentStatus.PAID)
    shipment.status, shipment.printing_at = ShipmentStatus.PRINTING, uow.now
    await notify_customer(uow, shipment)


async def mark_shipped(
    uow: UnitOfWork, shipment: Shipment, *, carrier: str | None, tracking_number: str | None
) -> None:
    """Mark `shipment` shipped, or correct the tracking details of one that already is."""
    require_status(shipment, *UNSHIPPED_STATUSES, ShipmentStatus.SHIPPED)
    shipment.status, shipment.shipped_at = ShipmentStatus.SHIPPED, shipment.shipped_at or uow.now
    shipment.carrier = carrier or shipment.carrier
    shipment.tracking_number = tracking_number or shipment.tracking_number
    if uow.session.is_modified(shipment):
        await notify_customer(uow, shipment)


async def mark_cancelled(uow: UnitOfWork, shipment: Shipment, reason: CancellationReason) -> None:
    if shipment.status is ShipmentStatus.CANCELLED:
        return
    require_status(shipment, *UNSHIPPED_STATUSES)
    shipment.status, shipment.cancelled_at = ShipmentStatus.CANCELLED, uow.now
    shipment.cancellation_reason = reason
    if reason is not CancellationReason.ACCOUNT_DELETED:
        await notify_customer(uow, shipment, reason)


async def notify_customer(uow: UnitOfWork, shipment: Shipment, body_name: str = "body") -> None:
    """Mail the customer the shipment's current status, and refresh their open apps."""
    user = await uow.session.get_one(User, shipment.user_id)
    if user.deleted_at:
        return
    prefix = f"{shipment.mail_namespace}.{shipment.status}"
    paragraphs = [
        translate(user.language, "shipping.greeting", name=user.name),
        translate(user.language, f"{prefix}.{body_name}", number=shipment.number),
    ]
    if shipment.tracking_number:
        tracking = " ".join(filter(None, (shipment.carrier, shipment.tracking_number)))
        paragraphs.append(translate(user.language, "shipping.tracking", tracking=tracking))
    if shipment.address and shipment.status is not ShipmentStatus.CANCELLED:
        address = format_address(shipment.address, user.language)
        paragraphs.append(translate(user.language, "shipping.address", address=address))
    enqueue_mail(
        uow,
        account_id=user.id,
        recipient=user.email,
        subject=translate(user.language, f"{prefix}.subject", number=shipment.number),
        text="\n\n".join([*paragraphs, "Kerbnote"]),
    )
    uow.publish_account_change([user.id])

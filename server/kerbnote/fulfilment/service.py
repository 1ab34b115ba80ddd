"""The operator's view of orders and gifts."""

from collections.abc import Sequence

from sqlalchemy import select

from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.runtime import UnitOfWork
from kerbnote.shipping import lifecycle
from kerbnote.shipping.models import Shipment, ShipmentT
from kerbnote.shipping.schemas import CancellationReason, ShipmentStatus


async def list_shipments(
    uow: UnitOfWork, model: type[ShipmentT], *, statuses: Sequence[ShipmentStatus]
) -> list[ShipmentT]:
    statement = select(model).where(model.status.in_(statuses)).order_by(model.number)
    return list(await uow.session.scalars(statement))


async def mark_shipments(
    uow: UnitOfWork,
    model: type[Shipment],
    *,
    numbers: Sequence[int],
    status: ShipmentStatus,
    carrier: str | None = None,
    tracking_number: str | None = None,
) -> None:
    """Move every shipment in `numbers` forward to `status`. One that is already there stays."""
    statement = select(model).where(model.number.in_(numbers)).order_by(model.number)
    shipments = list(await uow.session.scalars(statement.with_for_update()))
    if missing_numbers := set(numbers) - {shipment.number for shipment in shipments}:
        raise ApiError(ErrorCode.NOT_FOUND, f"number={min(missing_numbers)} was not found")

    for shipment in shipments:
        if status is ShipmentStatus.PRINTING:
            await lifecycle.mark_printing(uow, shipment)
        elif status is ShipmentStatus.SHIPPED:
            await lifecycle.mark_shipped(
                uow, shipment, carrier=carrier, tracking_number=tracking_number
            )
        else:
            await lifecycle.mark_cancelled(uow, shipment, CancellationReason.OPERATOR)

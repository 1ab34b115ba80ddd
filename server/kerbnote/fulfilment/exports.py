"""Orders and gifts as files for a printer or a postage service."""

from collections.abc import Sequence
from pathlib import Path

from kerbnote.core.csv_export import format_csv
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fulfilment.service import list_shipments
from kerbnote.gifts.models import GiftShipment
from kerbnote.orders.fulfilment import get_pdf_filename, render_order_pdf
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.addresses import format_address
from kerbnote.shipping.models import Shipment
from kerbnote.shipping.schemas import Address, ShipmentStatus

_SHIPMENT_COLUMNS = (
    "number",
    "status",
    "created_at",
    *Address.model_fields,
    "postal_label",
    "carrier",
    "tracking_number",
)
_ORDER_COLUMNS = (*_SHIPMENT_COLUMNS, "template", "background", "label", "payment_id", "pdf")


async def export_orders(
    uow: UnitOfWork, statuses: Sequence[ShipmentStatus], directory: Path
) -> int:
    """Write `orders.csv`, and the PDF of each order whose code still works."""
    rows = []
    for order in await list_shipments(uow, StickerOrder, statuses=statuses):
        pdf_filename = None if order.code.revoked_at else get_pdf_filename(order)
        if pdf_filename:
            (directory / pdf_filename).write_bytes(render_order_pdf(uow.settings, order))
        design_cells = (order.template, order.background, order.label)
        rows.append((*_build_row(order), *design_cells, order.payment_id, pdf_filename))
    write_csv(directory / "orders.csv", format_csv(_ORDER_COLUMNS, rows))
    return len(rows)


async def export_gifts(uow: UnitOfWork, statuses: Sequence[ShipmentStatus], directory: Path) -> int:
    gifts = await list_shipments(uow, GiftShipment, statuses=statuses)
    write_csv(directory / "gifts.csv", format_csv(_SHIPMENT_COLUMNS, map(_build_row, gifts)))
    return len(gifts)


def write_csv(path: Path, text: str) -> None:
    path.write_text(text, encoding="utf-8", newline="")


def _build_row(shipment: Shipment) -> tuple[str | int | None, ...]:
    address = dict(shipment.address or ())
    return (
        shipment.number,
        shipment.status,
        shipment.created_at.isoformat(timespec="seconds"),
        *map(address.get, Address.model_fields),
        format_address(shipment.address),
        shipment.carrier,
        shipment.tracking_number,
    )

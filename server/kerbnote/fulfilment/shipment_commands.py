"""`kerbnote orders` and `kerbnote gifts`, which have the same sub-commands."""

from collections.abc import Awaitable, Callable, Sequence
from enum import StrEnum, auto
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table

from kerbnote.core.fields import clean_text
from kerbnote.core.runtime import UnitOfWork
from kerbnote.fulfilment import exports, service
from kerbnote.fulfilment.command_support import OutputDirectory, run_transaction
from kerbnote.gifts.models import GiftShipment
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.models import UNSHIPPED_STATUSES, Shipment
from kerbnote.shipping.schemas import ShipmentStatus

MAX_NUMBER = 2**31 - 1

Exporter = Callable[[UnitOfWork, Sequence[ShipmentStatus], Path], Awaitable[int]]
StatusFilter = Annotated[
    list[ShipmentStatus] | None,
    typer.Option("--status", help="May be repeated.", show_default="paid, printing"),
]


class NextStatus(StrEnum):
    PRINTING = auto()
    SHIPPED = auto()
    CANCELLED = auto()


def create_commands(model: type[Shipment], *, noun: str, exporter: Exporter) -> typer.Typer:
    commands = typer.Typer(help=f"List, export and mark {noun}.", no_args_is_help=True)

    @commands.command("list", help=f"Print {noun}, oldest first.")
    def list_shipments(statuses: StatusFilter = None) -> None:
        shipments = run_transaction(
            lambda uow: service.list_shipments(uow, model, statuses=statuses or UNSHIPPED_STATUSES)
        )
        if shipments:
            # Without markup, a customer's "[red]" stays text.
            Console(markup=False, emoji=False).print(_build_table(shipments))
        else:
            typer.echo(f"No {noun} match.")

    @commands.command("export", help=f"Write the files that are needed to post {noun}.")
    def export_shipments(output_directory: OutputDirectory, statuses: StatusFilter = None) -> None:
        output_directory.mkdir(parents=True, exist_ok=True)
        count = run_transaction(
            lambda uow: exporter(uow, statuses or UNSHIPPED_STATUSES, output_directory)
        )
        typer.echo(f"Exported {noun} to {output_directory}: {count}")

    @commands.command("mark", help=f"Change the status of {noun} and mail their customers.")
    def mark_shipments(
        status: NextStatus,
        numbers: Annotated[list[int], typer.Argument(min=1, max=MAX_NUMBER)],
        tracking_number: Annotated[str | None, typer.Option(help="For one shipment.")] = None,
        carrier: Annotated[str | None, typer.Option(help="For example, Royal Mail.")] = None,
    ) -> None:
        if (tracking_number or carrier) and status is not NextStatus.SHIPPED:
            raise typer.BadParameter("--tracking-number and --carrier need status=shipped")
        if tracking_number and len(set(numbers)) > 1:
            raise typer.BadParameter("--tracking-number needs exactly one number")
        run_transaction(
            lambda uow: service.mark_shipments(
                uow,
                model,
                numbers=numbers,
                status=ShipmentStatus(status),
                carrier=clean_text(carrier),
                tracking_number=clean_text(tracking_number),
            )
        )
        typer.echo(f"Marked {status}: {' '.join(map(str, numbers))}")

    return commands


def _build_table(shipments: Sequence[Shipment]) -> Table:
    table = Table("Number", "Status", "Created", "Name", "Country", "Tracking", box=None)
    for shipment in shipments:
        table.add_row(
            str(shipment.number),
            shipment.status,
            f"{shipment.created_at:%Y-%m-%d}",
            shipment.address.name if shipment.address else None,
            shipment.address.country if shipment.address else None,
            shipment.tracking_number,
        )
    return table


order_commands = create_commands(StickerOrder, noun="orders", exporter=exports.export_orders)
gift_commands = create_commands(GiftShipment, noun="gifts", exporter=exports.export_gifts)

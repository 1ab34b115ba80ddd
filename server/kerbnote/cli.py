"""The `kerbnote` command line."""

import os
from ipaddress import ip_network
from typing import Annotated

import typer

from kerbnote.core.command_errors import check_settings, exit_on_database_outage
from kerbnote.core.settings import DatabaseSettings
from kerbnote.fulfilment import batch_commands, shipment_commands

# Four workers stay within PostgreSQL's default of 100 connections.
DEFAULT_WORKER_COUNT = min(os.cpu_count() or 1, 4)

cli = typer.Typer(
    help="Run and operate a Kerbnote server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(batch_commands.commands, name="stickers")
cli.add_typer(shipment_commands.order_commands, name="orders")
cli.add_typer(shipment_commands.gift_commands, name="gifts")


def parse_trusted_proxies(value: str) -> list[str]:
    try:
        return [str(ip_network(item)) for item in value.replace(",", " ").split()]
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="--trusted-proxies") from error


@cli.command()
def migrate() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    from kerbnote.migrations import upgrade_database

    check_settings(DatabaseSettings)
    with exit_on_database_outage():
        upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@cli.command()
def serve(
    host: Annotated[str, typer.Option(envvar="BIND_HOST", help="Address to bind.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT", help="Port to bind.")] = 8000,
    workers: Annotated[
        int, typer.Option(envvar="WORKERS", min=1, help="Worker processes.")
    ] = DEFAULT_WORKER_COUNT,
    trusted_proxies: Annotated[
        str,
        typer.Option(
            envvar="TRUSTED_PROXIES",
            help="Comma-separated addresses or networks whose X-Forwarded-For is believed.",
        ),
    ] = "",
) -> None:
    """Serve the API and the scanner page, and run deliveries and jobs."""
    # Importing the whole application would double the start-up time of every other command.
    from kerbnote.serving import run_server

    run_server(
        host=host,
        port=port,
        worker_count=workers,
        trusted_proxies=parse_trusted_proxies(trusted_proxies),
    )

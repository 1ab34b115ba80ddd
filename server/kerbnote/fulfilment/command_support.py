"""What the operator's commands share."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer

from kerbnote.core.clock import SystemClock
from kerbnote.core.command_errors import check_settings, exit_on_database_outage, exit_with_error
from kerbnote.core.errors import ApiError
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.core.settings import Settings
from kerbnote.services import Services

ResultT = TypeVar("ResultT")

OutputDirectory = Annotated[
    Path, typer.Option(file_okay=False, writable=True, help="Created if it is missing.")
]


class _NoDelivery:
    """Commands only queue messages, so they need no mail, push or store credentials."""

    async def send(self, *args: object, **kwargs: object) -> NoReturn:
        raise RuntimeError("a command must queue its messages for the server to deliver")

    async def aclose(self) -> None:
        """There is no connection."""


def run_transaction(work: Callable[[UnitOfWork], Awaitable[ResultT]]) -> ResultT:
    """Run `work` and commit. Mail that it queues is sent by the running server."""
    check_settings(Settings)
    services = Services(
        clock=SystemClock(), push_gateway=_NoDelivery(), mailer=_NoDelivery(), stores={}
    )

    async def run_work() -> ResultT:
        runtime = Runtime(Settings(), services)
        try:
            async with runtime.open_unit_of_work() as uow:
                return await work(uow)
        finally:
            await runtime.close_connections()

    try:
        with exit_on_database_outage():
            return asyncio.run(run_work())
    except ApiError as error:
        exit_with_error(f"{error.message}. Nothing was changed.")

"""What the operator's commands share."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer

from kerbnote.core.error_handlers import DATABASE_ERRORS, is_database_unavailable
from kerbnote.core.errors import ApiError
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.core.settings import Settings
from kerbnote.production import create_production_services

ResultT = TypeVar("ResultT")

OutputDirectory = Annotated[
    Path, typer.Option(file_okay=False, writable=True, help="Created if it is missing.")
]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_transaction(work: Callable[[UnitOfWork], Awaitable[ResultT]]) -> ResultT:
    """Run `work` and commit. Mail that it queues is sent by the running server."""

    async def run_work() -> ResultT:
        runtime = Runtime(Settings(), create_production_services())
        try:
            async with runtime.open_unit_of_work() as uow:
                return await work(uow)
        finally:
            await runtime.close_connections()

    try:
        return asyncio.run(run_work())
    except ApiError as error:
        exit_with_error(f"{error.message}. Nothing was changed.")
    except DATABASE_ERRORS as error:
        if not is_database_unavailable(error):
            raise
        exit_with_error(f"the database at DATABASE_URL is unavailable ({type(error).__name__})")

"""The dev server: `python -m dev`."""

import asyncio
import signal
import sys
from contextlib import ExitStack
from typing import Annotated

import asyncpg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app, create_dev_settings
from dev.database import (
    DevDatabaseSettings,
    create_temporary_database,
    get_database_url,
    prepare_database,
)
from dev.seed import seed_database
from dev.seed.summary import summarize_seed
from dev.services import create_dev_services
from kerbnote.core.clock import SystemClock
from kerbnote.core.command_errors import check_settings
from kerbnote.core.runtime import Runtime
from kerbnote.observability.logs import configure_logging
from kerbnote.serving import KEEP_ALIVE_SECONDS


async def prepare_sample_data(runtime: Runtime) -> None:
    await seed_database(runtime)
    async with runtime.open_unit_of_work() as uow:
        print(await summarize_seed(uow), flush=True)
    await runtime.close_connections()


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="BIND_HOST")] = "0.0.0.0",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    public_url: Annotated[str | None, typer.Option(envvar="PUBLIC_URL")] = None,
    seed: Annotated[bool, typer.Option(help="Add sample data to an empty database.")] = True,
    temporary: Annotated[bool, typer.Option(help="Use a new database; drop it on exit.")] = False,
) -> None:
    configure_logging("WARNING")
    # uvicorn raises the signal again after its shutdown; exiting normally lets the cleanup run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    check_settings(DevDatabaseSettings)
    database_url = get_database_url()
    with ExitStack() as cleanup:
        try:
            if temporary:
                database_url = cleanup.enter_context(create_temporary_database(database_url))
            else:
                prepare_database(database_url)
        except (OSError, asyncpg.PostgresError) as error:
            sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}: {error}")

        settings = create_dev_settings(
            database_url=database_url, public_url=public_url or f"http://127.0.0.1:{port}"
        )
        services = create_dev_services(SystemClock())
        if seed:
            asyncio.run(prepare_sample_data(Runtime(settings, services)))
        uvicorn.run(
            create_dev_app(settings, services),
            host=host,
            port=port,
            log_config=None,
            access_log=False,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=1,
        )


if __name__ == "__main__":
    typer.run(run_dev_server)

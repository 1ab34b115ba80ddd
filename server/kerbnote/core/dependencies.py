from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from kerbnote.core.runtime import Runtime, UnitOfWork


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def _provide_unit_of_work(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    async with get_runtime(connection).open_unit_of_work() as uow:
        yield uow


# With scope="function" the commit precedes the response, so a failed commit is an error response.
RequestUnitOfWork = Annotated[UnitOfWork, Depends(_provide_unit_of_work, scope="function")]

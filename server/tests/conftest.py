import pytest
from hypothesis import settings
from sqlalchemy import text

from dev.app import create_dev_settings
from dev.database import create_temporary_database, get_database_url
from dev.services import create_dev_services
from kerbnote.app import create_app
from kerbnote.core.runtime import Runtime
from kerbnote.models import metadata
from kerbnote.worker import Worker
from tests.support.harness import PUBLIC_URL, FrozenClock, Harness

pytest_plugins = ["tests.support.logs"]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")

_DELETE_ALL_ROWS = "DO $$ BEGIN {} END $$".format(
    " ".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url):
    """Built once: constructing routes and compiling statements would dominate each test."""
    app_settings = create_dev_settings(database_url=database_url, public_url=PUBLIC_URL)
    app = create_app(app_settings, create_dev_services(FrozenClock()))
    yield app
    await app.state.runtime.close_connections()


@pytest.fixture
async def harness(shared_app, database_url):
    """The application with an empty database, new settings and new stand-ins."""
    previous_runtime = shared_app.state.runtime
    app_settings = create_dev_settings(database_url=database_url, public_url=PUBLIC_URL)
    runtime = Runtime(app_settings, create_dev_services(FrozenClock()))
    runtime.engine = previous_runtime.engine
    runtime.pipeline_engine = previous_runtime.pipeline_engine
    runtime.autocommit_engine = previous_runtime.autocommit_engine
    shared_app.state.runtime = runtime
    shared_app.state.worker = Worker(runtime)
    async with runtime.engine.begin() as connection:
        await connection.execute(text(_DELETE_ALL_ROWS))
    return Harness(shared_app)


@pytest.fixture
async def owner(harness):
    """A Free account with one device."""
    return await harness.create_account()


@pytest.fixture
async def vehicle(owner):
    return await owner.create_vehicle()

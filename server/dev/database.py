"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from kerbnote.core.settings import DatabaseSettings
from kerbnote.migrations import upgrade_database


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql://127.0.0.1/kerbnote_dev"


def get_database_url() -> str:
    return DevDatabaseSettings().database_url


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        asyncio.run(execute_statement(database_url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        _administer_database(database_url, "CREATE DATABASE {name}")
    upgrade_database(database_url)


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`."""
    database_url = _replace_database_name(server_url, f"kerbnote_temporary_{secrets.token_hex(6)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        _administer_database(database_url, "DROP DATABASE {name} WITH (FORCE)")


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _administer_database(database_url: str, statement_template: str) -> None:
    quoted_name = '"{}"'.format(str(make_url(database_url).database).replace('"', '""'))
    maintenance_url = _replace_database_name(database_url, "postgres")
    asyncio.run(execute_statement(maintenance_url, statement_template.format(name=quoted_name)))


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()

import enum
from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    URL,
    ColumnClause,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
    literal_column,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
PREPARED_STATEMENT_CACHE_SIZE = 300


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text values, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def inline_enum(member: enum.StrEnum) -> ColumnClause[str]:
    """Render `member` as a SQL literal: a cached plan cannot match a partial index to a bind."""
    return literal_column(f"'{member.value}'")


def match_any_id(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter: a statement takes at most 32,767 parameters."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def build_driver_url(database_url: str) -> URL:
    """Convert a libpq URL to one for SQLAlchemy's asyncpg driver, which calls `sslmode` `ssl`."""
    url = make_url(database_url)
    query = {("ssl" if name == "sslmode" else name): value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(
    database_url: str,
    *,
    pool_size: int,
    command_timeout: float | None = None,
    **server_settings: str,
) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": command_timeout,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            # Compiling a query to machine code takes longer than any query here runs.
            "server_settings": {"jit": "off", **server_settings},
        },
    )

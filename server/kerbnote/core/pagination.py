"""Keyset pagination on `(created_at, id)`."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, NamedTuple, Protocol, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, tuple_

from kerbnote.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
POSITION_PATTERN = r"[0-9]{1,17}_[0-9a-f]{32}"
_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)

PageSize = Annotated[int, Query(ge=1, le=200)]
CursorParameter = Annotated[str | None, Query(pattern=f"^{POSITION_PATTERN}$")]


class Sortable(Protocol):
    @property
    def created_at(self) -> datetime: ...
    @property
    def id(self) -> UUID: ...


ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortableT = TypeVar("SortableT", bound=Sortable)


class Page(Schema, Generic[ItemT]):
    """Subclass it for a readable OpenAPI name: `class AlertPage(Page[Alert])`."""

    items: list[ItemT]
    next_cursor: str | None = None


class Cursor(NamedTuple):
    created_at: datetime
    id: UUID


def encode_cursor(item: Sortable) -> str:
    return f"{(item.created_at - _EPOCH) // _MICROSECOND}_{item.id.hex}"


def decode_cursor(cursor: str) -> Cursor:
    microseconds, item_id = cursor.split("_")
    return Cursor(_EPOCH + int(microseconds) * _MICROSECOND, UUID(item_id))


def select_newest_page(statement: SelectT, model: Any, cursor: str | None, limit: int) -> SelectT:
    """Restrict `statement` to the rows of `model` that `split_page` needs, newest first."""
    if cursor:
        statement = statement.where(tuple_(model.created_at, model.id) < decode_cursor(cursor))
    return statement.order_by(model.created_at.desc(), model.id.desc()).limit(limit + 1)


def split_page(
    items: Sequence[SortableT], limit: int, encode: Callable[[SortableT], str] = encode_cursor
) -> tuple[list[SortableT], str | None]:
    """Split the result of a `LIMIT limit + 1` query into the page and the next cursor."""
    return list(items[:limit]), encode(items[limit - 1]) if len(items) > limit else None

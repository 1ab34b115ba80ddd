"""Case-insensitive search in a stored lower-case column, which is far cheaper a row than ILIKE."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, func, select
from sqlalchemy.orm import MappedColumn, mapped_column


def create_search_column(*sql_expressions: str) -> MappedColumn[Any]:
    """Declare a generated column. A search has no line break, so it cannot span two values."""
    text = " || E'\\n' || ".join(f"coalesce({expression}, '')" for expression in sql_expressions)
    return mapped_column(Computed(f"lower({text})", persisted=True), deferred=True)


def match_search(search_column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    pattern = "%" + re.sub(r"[\\%_]", r"\\\g<0>", search) + "%"
    # As a subquery, the pattern is lowered once and not for each row.
    return search_column.like(select(func.lower(pattern)).scalar_subquery())

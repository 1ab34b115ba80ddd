from collections.abc import Sequence
from typing import Any

from sqlalchemy import Insert, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.types import TypeEngine

from kerbnote.core.database import Base


class RowParameter:
    """Passes any number of rows to one prepared statement, as one array for each column."""

    def __init__(self, name: str, column_types: dict[str, TypeEngine[Any]]) -> None:
        self._parameter_names = {column: f"{name}_{column}" for column in column_types}
        arrays = (
            bindparam(parameter, type_=ARRAY(column_types[column], dimensions=1))
            for column, parameter in self._parameter_names.items()
        )
        # `position` numbers the rows from 1, in the order in which they were bound.
        rows = func.unnest(*arrays).table_valued(*column_types, with_ordinality="position")
        self.table = rows.render_derived(name)

    @classmethod
    def from_model(cls, name: str, model: type[Base], columns: Sequence[str]) -> "RowParameter":
        return cls(name, {column: model.__table__.c[column].type for column in columns})

    def build_insert(self, model: type[Base]) -> Insert:
        columns = list(self._parameter_names)
        return insert(model).from_select(columns, select(*(self.table.c[name] for name in columns)))

    def bind_rows(self, rows: Sequence[object]) -> dict[str, list[object]]:
        """Return the statement's parameters, read from the attributes of `rows`."""
        return {
            parameter: [getattr(row, column) for row in rows]
            for column, parameter in self._parameter_names.items()
        }

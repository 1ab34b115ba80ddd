"""Checks each row's cells by the rules of the vehicle and invite forms."""

from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter, ValidationError

from kerbnote.core.fields import Email
from kerbnote.fleet.imports.parser import FileRow
from kerbnote.fleet.imports.schemas import RowProblem, RowProblemCause
from kerbnote.fleet.imports.vocabulary import Column, find_colour
from kerbnote.vehicles.models import VehicleColour
from kerbnote.vehicles.schemas import Nickname, Plate

MAX_REPORTED_VALUE_LENGTH = 50

# Each column's type, and the cause to report when a cell is not of that type.
_TEXT_COLUMNS: dict[Column, tuple[TypeAdapter[Any], RowProblemCause]] = {
    Column.NICKNAME: (TypeAdapter(Nickname), RowProblemCause.NICKNAME_TOO_LONG),
    Column.PLATE: (TypeAdapter(Plate), RowProblemCause.PLATE_TOO_LONG),
    Column.DRIVER_EMAIL: (TypeAdapter(Email), RowProblemCause.EMAIL_INVALID),
}
_CAUSES_BY_ERROR_TYPE = {
    "control_character": RowProblemCause.CONTROL_CHARACTER,
    "string_too_short": RowProblemCause.NICKNAME_MISSING,
}


@dataclass(frozen=True)
class VehicleRow:
    """None is an empty cell, which leaves an existing vehicle's value unchanged."""

    row_number: int
    nickname: str
    plate: str | None
    colour: VehicleColour | None
    driver_email: str | None


def create_problem(
    row: FileRow | VehicleRow,
    cause: RowProblemCause,
    value: str,
    other_row_number: int | None = None,
) -> RowProblem:
    if len(value) > MAX_REPORTED_VALUE_LENGTH:
        value = value[:MAX_REPORTED_VALUE_LENGTH] + "…"
    return RowProblem(
        row_number=row.row_number, cause=cause, value=value, other_row_number=other_row_number
    )


def validate_rows(
    file_rows: list[FileRow], *, owner_email: str
) -> tuple[list[VehicleRow], list[RowProblem]]:
    """Return the valid rows, and every problem of the others."""
    rows: list[VehicleRow] = []
    problems: list[RowProblem] = []
    for file_row in file_rows:
        result = _validate_row(file_row, owner_email)
        if isinstance(result, VehicleRow):
            rows.append(result)
        else:
            problems += result
    return rows, problems


def _validate_row(row: FileRow, owner_email: str) -> VehicleRow | list[RowProblem]:
    cells = {Column.NICKNAME: "", **row.cells}
    if row.has_excess_cells:
        # The cells have shifted, so their own problems would mislead.
        return [create_problem(row, RowProblemCause.EXCESS_CELLS, cells[Column.NICKNAME])]

    problems: list[RowProblem] = []
    values: dict[Column, str] = {}
    for column, (adapter, default_cause) in _TEXT_COLUMNS.items():
        if column in cells:
            try:
                values[column] = adapter.validate_python(cells[column])
            except ValidationError as error:
                cause = _CAUSES_BY_ERROR_TYPE.get(error.errors()[0]["type"], default_cause)
                problems.append(create_problem(row, cause, cells[column]))

    colour = None
    if Column.COLOUR in cells and (colour := find_colour(cells[Column.COLOUR])) is None:
        problems.append(create_problem(row, RowProblemCause.COLOUR_UNKNOWN, cells[Column.COLOUR]))
    if values.get(Column.DRIVER_EMAIL) == owner_email:
        problems.append(create_problem(row, RowProblemCause.DRIVER_IS_OWNER, owner_email))
    return problems or VehicleRow(
        row.row_number,
        values[Column.NICKNAME],
        values.get(Column.PLATE),
        colour,
        values.get(Column.DRIVER_EMAIL),
    )

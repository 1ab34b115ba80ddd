from enum import StrEnum, auto

from pydantic import Field

from kerbnote.core.schemas import Schema
from kerbnote.vehicles.models import VehicleColour


class RowProblemCause(StrEnum):
    EXCESS_CELLS = auto()
    NICKNAME_MISSING = auto()
    NICKNAME_TOO_LONG = auto()
    PLATE_TOO_LONG = auto()
    CONTROL_CHARACTER = auto()
    COLOUR_UNKNOWN = auto()
    EMAIL_INVALID = auto()
    DRIVER_IS_OWNER = auto()
    PUBLIC_TEXT_HAS_EMAIL = auto()
    PUBLIC_TEXT_HAS_PHONE = auto()
    PUBLIC_TEXT_HAS_NAME = auto()
    DUPLICATE_PLATE = auto()
    DUPLICATE_NICKNAME = auto()
    AMBIGUOUS_PLATE = auto()
    AMBIGUOUS_NICKNAME = auto()


class RowProblem(Schema):
    row_number: int = Field(description="As a spreadsheet numbers the file's rows.")
    cause: RowProblemCause
    value: str = Field(description="The cell at fault, shortened if it is long.")
    other_row_number: int | None = Field(None, description="The earlier row of a duplicate.")


class RowAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    KEEP = auto()


class PreviewRow(Schema):
    row_number: int
    action: RowAction
    nickname: str
    plate: str | None
    colour: VehicleColour | None
    driver_email: str | None


class ImportReport(Schema):
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    invite_count: int
    problems: list[RowProblem] = Field(description="Any problem prevents the whole import.")
    changes: list[PreviewRow] = Field(description="The first 200 rows to create or update.")
    ignored_headings: list[str]

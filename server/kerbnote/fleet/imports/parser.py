"""Reads the rows of a vehicle CSV file as spreadsheets save it."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from kerbnote.core.csv_export import unescape_cell
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.fields import normalize_text
from kerbnote.fleet.imports.vocabulary import HEADING_TABLES, Column, normalize_heading

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 256

# The tab comes first so that a one-column file keeps the commas and semicolons in its values.
_DELIMITERS = "\t,;|"
# A table copied from a chat ends with a Markdown code fence.
_CODE_FENCE_RECORD = ["```"]
_EMPTY_PLACEHOLDERS = frozenset({"-", "–", "—", "n/a", "#n/a"})


@dataclass(frozen=True)
class FileRow:
    """`row_number` is the number that a spreadsheet shows. `cells` omits empty cells."""

    row_number: int
    cells: dict[Column, str]
    has_excess_cells: bool = False


@dataclass(frozen=True)
class ParsedFile:
    rows: list[FileRow]
    ignored_headings: list[str]


@dataclass(frozen=True)
class _Header:
    delimiter: str
    row_number: int
    end_offset: int
    headings: list[str]
    indexes: dict[Column, list[int]]


def parse_vehicle_file(content: bytes) -> ParsedFile:
    """Raise `ApiError` when `content` is unreadable as a whole; cells are not validated."""
    text = _decode_content(content)
    header = _find_header(text)
    rows = list(islice(_read_rows(text, header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        message = f"file has more than max_row_count={MAX_ROW_COUNT} rows"
        raise ApiError(ErrorCode.IMPORT_TOO_MANY_ROWS, message, {"limit": MAX_ROW_COUNT})
    if not rows:
        raise ApiError(ErrorCode.IMPORT_NO_ROWS, "file has no rows below its header")
    used_indexes = {indexes[0] for indexes in header.indexes.values()}
    ignored_headings = [
        heading
        for index, heading in enumerate(header.headings)
        if heading and index not in used_indexes
    ]
    return ParsedFile(rows, ignored_headings)


def _decode_content(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        message = f"file exceeds max_file_bytes={MAX_FILE_BYTES}"
        raise ApiError(ErrorCode.IMPORT_TOO_LARGE, message)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"file is not UTF-8 at byte_offset={error.start}; save it as CSV UTF-8"
        raise ApiError(ErrorCode.IMPORT_NOT_UTF8, message) from error


def _find_header(text: str) -> _Header:
    """Return the row and delimiter that give the most known columns."""
    header = max(
        (header for delimiter in _DELIMITERS for header in _read_leading_rows(text, delimiter)),
        key=lambda candidate: (len(candidate.indexes), len(candidate.headings)),
        default=None,
    )
    if header is None or Column.NICKNAME not in header.indexes:
        message = f"no nickname heading in the first {MAX_HEADER_ROW_NUMBER} rows"
        raise ApiError(ErrorCode.IMPORT_NO_NICKNAME_COLUMN, message)
    for column, indexes in header.indexes.items():
        if len(indexes) > 1:
            first, second = (header.headings[index] for index in indexes[:2])
            message = f"headings {first!r} and {second!r} both name column={column}"
            raise ApiError(
                ErrorCode.IMPORT_DUPLICATE_COLUMN, message, {"first": first, "second": second}
            )
    return header


def _read_leading_rows(text: str, delimiter: str) -> Iterator[_Header]:
    stream = io.StringIO(text, newline="")
    records = csv.reader(stream, delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, record in enumerate(islice(records, MAX_HEADER_ROW_NUMBER), start=1):
            headings = [_clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]]
            yield _Header(delimiter, row_number, stream.tell(), headings, _index_columns(headings))
    except csv.Error:
        # Either the delimiter is wrong, or `_read_rows` reports the same row.
        return


def _index_columns(headings: list[str]) -> dict[Column, list[int]]:
    keys = [normalize_heading(heading) for heading in headings]
    indexes: dict[Column, list[int]] = {}
    for table in reversed(HEADING_TABLES):
        matches: dict[Column, list[int]] = {}
        for index, key in enumerate(keys):
            if key in table:
                matches.setdefault(table[key], []).append(index)
        indexes.update(matches)
    return indexes


def _read_rows(text: str, header: _Header) -> Iterator[FileRow]:
    stream = io.StringIO(text[header.end_offset :], newline="")
    # Without `strict`, an unclosed quotation mark would silently absorb the remaining rows.
    records = csv.reader(stream, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    column_count = max(index for index, heading in enumerate(header.headings) if heading) + 1
    row_number = header.row_number
    try:
        for row_number, record in enumerate(records, start=header.row_number + 1):
            if not "".join(record).strip() or record == _CODE_FENCE_RECORD:
                continue
            values = [_clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]]
            cells = _select_cells(values, header)
            if cells and values != header.headings:
                yield FileRow(row_number, cells, any(values[column_count:]))
    except csv.Error as error:
        message = f"row_number={row_number + 1} is not valid CSV: {error}"
        details = {"rowNumber": row_number + 1}
        raise ApiError(ErrorCode.IMPORT_MALFORMED_ROW, message, details) from error


def _select_cells(values: list[str], header: _Header) -> dict[Column, str]:
    cells = {
        column: values[index] for column, (index,) in header.indexes.items() if index < len(values)
    }
    return {
        column: value
        for column, value in cells.items()
        if value and (column is Column.NICKNAME or value.casefold() not in _EMPTY_PLACEHOLDERS)
    }


def _clean_cell(cell: str) -> str:
    return normalize_text(unescape_cell(cell))

"""CSV output that a spreadsheet opens as UTF-8 text and never evaluates."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

CsvRow = Sequence[str | int | None]

# Excel reads a file without a byte-order mark in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"

# A spreadsheet whose list separator is a semicolon or a tab splits a value at that character, so
# a formula can start there as well as at the start of the value.
_SEPARATOR = re.compile(r"[;\t\r\n]")
_CELL_START = rf"(?:^|(?<={_SEPARATOR.pattern}))"
# Leading apostrophes match too, so that escaping stays reversible for a value such as "'=1".
_FORMULA_PREFIX = r"""(?=(?:['"]|[^\S\t\r\n])*[=+\-@＝＋－＠\t\r])"""
_UNESCAPED_FORMULA = re.compile(_CELL_START + _FORMULA_PREFIX)
_ESCAPED_FORMULA = re.compile(_CELL_START + "'" + _FORMULA_PREFIX)


def escape_cell(value: str) -> str:
    """Insert an apostrophe wherever a spreadsheet could start a formula in `value`."""
    # Nearly every cell ends here, in a quarter of the substitution's time.
    if value[:1].isalnum() and not _SEPARATOR.search(value):
        return value
    return _UNESCAPED_FORMULA.sub("'", value)


def unescape_cell(value: str) -> str:
    """Invert `escape_cell`."""
    return _ESCAPED_FORMULA.sub("", value)


def format_csv_rows(rows: Iterable[CsvRow]) -> str:
    """Return `rows` as CSV lines: one chunk of a streamed file. `None` is an empty cell."""
    buffer = io.StringIO()
    csv.writer(buffer).writerows(
        [escape_cell(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return buffer.getvalue()


def format_csv(header: Sequence[str], rows: Iterable[CsvRow] = ()) -> str:
    """Return a CSV file from its start. Write it as UTF-8 without newline translation."""
    return BYTE_ORDER_MARK + format_csv_rows([header]) + format_csv_rows(rows)

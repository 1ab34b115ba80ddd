import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kerbnote.core.csv_export import escape_cell, format_csv, unescape_cell


def test_format_csv_writes_byte_order_mark_header_and_crlf_rows():
    content = format_csv(["Name", "Count", "Note"], [["Café, van", 3, None]])

    assert content == '\ufeffName,Count,Note\r\n"Café, van",3,\r\n'


def test_format_csv_escapes_formula_cells():
    assert format_csv(["Name"], [["=1+1"]]) == "\ufeffName\r\n'=1+1\r\n"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=SUM(A1)", "'=SUM(A1)"),
        ("+44 van", "'+44 van"),
        ("-1", "'-1"),
        ("@cmd", "'@cmd"),
        ("  =1", "'  =1"),
        ("＝1", "'＝1"),
        ("\tVan", "'\tVan"),
        ("Van;=1+1", "Van;'=1+1"),
        ("Van\n=1+1", "Van\n'=1+1"),
        ("'=1", "''=1"),
    ],
)
def test_escape_cell_prefixes_each_possible_formula(value, expected):
    assert escape_cell(value) == expected


@pytest.mark.parametrize("value", ["Van 12", "AB-12", "a@example.com", "'57 Chevy", ""])
def test_escape_cell_keeps_plain_text(value):
    assert escape_cell(value) == value


@settings(derandomize=True, max_examples=500, deadline=None)
@given(st.text(alphabet="'\"=+-@;\t\r\n a"))
def test_unescape_cell_inverts_escape_cell(value):
    assert unescape_cell(escape_cell(value)) == value

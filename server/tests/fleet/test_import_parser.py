import pytest

from kerbnote.core.errors import ApiError
from kerbnote.fleet.imports.parser import parse_vehicle_file
from kerbnote.fleet.imports.vocabulary import find_colour

CLEAN_FILE = (
    "nickname,plate,colour,driver e-mail\nVan 1,AB12 CDE,blue,dana@example.com\nCafé van,,,\n"
)
EXPECTED_CELLS = [
    {"nickname": "Van 1", "plate": "AB12 CDE", "colour": "blue", "driverEmail": "dana@example.com"},
    {"nickname": "Café van"},
]


def parse_cells(text):
    return [row.cells for row in parse_vehicle_file(text.encode()).rows]


def get_file_error(content):
    with pytest.raises(ApiError) as raised:
        parse_vehicle_file(content)
    return raised.value


VARIANTS = {
    "clean": CLEAN_FILE,
    "byte-order mark": "\ufeff" + CLEAN_FILE,
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "CR": CLEAN_FILE.replace("\n", "\r"),
    "padded cells": CLEAN_FILE.replace(",", " , "),
    "no-break spaces": CLEAN_FILE.replace(" ", "\u00a0"),
    "header case": CLEAN_FILE.replace("nickname,plate", "NICKNAME,Plate"),
    "header synonyms": CLEAN_FILE.replace("plate,colour,driver e-mail", "Registration,color,Email"),
    "header remark": CLEAN_FILE.replace("plate", "Plate (optional)"),
    "German header": CLEAN_FILE.replace("nickname,plate,colour", "Spitzname,Kennzeichen,Farbe"),
    "column order": (
        "driver_email,colour,plate,nickname\ndana@example.com,blue,AB12 CDE,Van 1\n,,,Café van"
    ),
    "empty rows": CLEAN_FILE.replace("\n", "\n\n,,,\n  \n"),
    "title": "Vans, north depot\n\n" + CLEAN_FILE,
    "title that is a heading": "Vehicle;;;\n" + CLEAN_FILE.replace(",", ";"),
    "separator line": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "trailing separators": CLEAN_FILE.replace("\n", ",,\n"),
    "short row": CLEAN_FILE.replace(",,,", ""),
    "placeholders": CLEAN_FILE.replace(",,,", ",N/A,-,#N/A"),
    "repeated header": CLEAN_FILE.replace("Café", "nickname,plate,colour,driver e-mail\nCafé"),
    "code fence": f"```csv\n{CLEAN_FILE}```\n",
}


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS.keys())
def test_parse_reads_each_variant_like_the_clean_file(text):
    assert parse_cells(text) == EXPECTED_CELLS


def test_parse_numbers_rows_as_a_spreadsheet_does():
    content = b'Title\n\nnickname,notes\nVan 1,"two\nlines"\n\nVan 2,\n'

    assert [row.row_number for row in parse_vehicle_file(content).rows] == [4, 6]


def test_parse_keeps_commas_in_a_one_column_file():
    assert parse_cells("nickname\nVan 1, north\n") == [{"nickname": "Van 1, north"}]


def test_parse_prefers_specific_headings_and_reports_the_rest_as_ignored():
    parsed = parse_vehicle_file(b"Name,Nickname,Driver,E-mail\nTransit,Van 1,Dana,d@example.com")

    assert parsed.rows[0].cells == {"nickname": "Van 1", "driverEmail": "d@example.com"}
    assert parsed.ignored_headings == ["Name", "Driver"]


def test_parse_removes_the_export_escape():
    assert parse_cells("nickname\n'=Van\n") == [{"nickname": "=Van"}]


def test_parse_flags_a_row_with_more_cells_than_headings():
    parsed = parse_vehicle_file(b"nickname,plate\nVan 1, north,AB12 CDE\n")

    assert parsed.rows[0].has_excess_cells


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_parse_refuses_other_encodings(encoding):
    assert get_file_error(CLEAN_FILE.encode(encoding)).code == "import_not_utf8"


@pytest.mark.parametrize("content", [b"", b"Van 1,AB12 CDE\n", b"plate,colour\nAB12 CDE,blue\n"])
def test_parse_refuses_a_file_without_a_nickname_column(content):
    assert get_file_error(content).code == "import_no_nickname_column"


def test_parse_refuses_a_file_without_rows():
    assert get_file_error(b"nickname,plate\n,\n").code == "import_no_rows"


def test_parse_names_both_headings_of_a_duplicate_column():
    error = get_file_error(b"nickname,Plate,Registration\nVan 1,A,B\n")

    assert error.details == {"first": "Plate", "second": "Registration"}


def test_parse_names_the_row_of_an_unclosed_quotation_mark():
    error = get_file_error(b'nickname,notes\nVan 1,\nVan 2,"dent\nVan 3,\n')

    assert (error.code, error.details) == ("import_malformed_row", {"rowNumber": 3})


def test_parse_accepts_10000_rows():
    assert len(parse_cells("nickname\n" + "Van\n" * 10_000)) == 10_000


def test_parse_refuses_10001_rows():
    assert get_file_error(b"nickname\n" + b"Van\n" * 10_001).code == "import_too_many_rows"


def test_parse_refuses_more_than_2_megabytes():
    assert get_file_error(b"a" * (2 * 1024 * 1024 + 1)).code == "import_too_large"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("BLUE", "blue"),
        ("Gray", "grey"),
        ("Metallic Silver", "silver"),
        ("Weiß", "white"),
        ("grün", "green"),
        ("red/white", None),
        ("mauve", None),
    ],
)
def test_find_colour_returns_the_one_named_colour(text, expected):
    assert find_colour(text) == expected

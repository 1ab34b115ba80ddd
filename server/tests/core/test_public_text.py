import pytest

from kerbnote.core.errors import ApiError
from kerbnote.core.public_text import check_public_text


def find_error_code(text, account_name="Zoë O'Neil"):
    try:
        check_public_text(text, field="nickname", account_name=account_name)
    except ApiError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    "text",
    [
        "Van 12",
        "Golf 2019",
        "Peugeot 3008 (2019)",
        "Zoë's car",
        "Back @ 5.30",
        "Away until 10.01.2027",
        "At work 9.00-17.00",
    ],
)
def test_ordinary_text_passes(text):
    assert find_error_code(text) is None


@pytest.mark.parametrize(
    "text",
    ["07700 900123", "+44 (0)20 7946 0000", "555-0100", "06.12.34.56.78", "０７７００９００１２３"],
)
def test_phone_number_is_refused(text):
    assert find_error_code(f"Call {text}") == "public_text_has_phone"


@pytest.mark.parametrize("text", ["zoe@example.com", "Mail ZOE @ example.co.uk"])
def test_email_address_is_refused(text):
    assert find_error_code(text) == "public_text_has_email"


@pytest.mark.parametrize("text", ["Zoë O'Neil", "zoe oneil's van", "ZOE O’NEIL"])
def test_full_name_is_refused_whatever_its_case_and_accents(text):
    assert find_error_code(text) == "public_text_has_name"


def test_name_inside_another_word_passes():
    assert find_error_code("Caravan", account_name="Cara") is None


def test_name_in_a_script_without_spaces_is_refused():
    assert find_error_code("山田太郎の車", account_name="山田 太郎") == "public_text_has_name"

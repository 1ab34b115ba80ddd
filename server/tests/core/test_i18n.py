from string import Formatter

import pytest

from kerbnote.core.i18n import Language, load_catalog, translate


def list_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name} - {"count"}
        for key, message in load_catalog(language).items()
    }


@pytest.mark.parametrize("language", [Language.ES, Language.DE, Language.FR])
def test_translation_has_every_english_key_and_placeholder(language):
    assert list_placeholders(language) == list_placeholders(Language.EN)


@pytest.mark.parametrize(("count", "expected"), [(1, "1 vehicle is"), (2, "2 vehicles are")])
def test_count_selects_the_plural_form(count, expected):
    assert translate(Language.EN, "tiers.vehicles_paused.body", count=count).startswith(expected)


def test_braces_in_a_parameter_stay_text():
    title = translate(Language.EN, "alerts.push.title", category="Emergency", nickname="{0.x}")

    assert title == "Emergency · {0.x}"


@pytest.mark.parametrize(
    ("language", "count", "expected"),
    [
        (Language.EN, 4999, "4,999 vehicles are"),
        (Language.DE, 4999, "4.999 Fahrzeuge sind"),
        (Language.EN, 0, "0 vehicles are"),
        (Language.FR, 0, "0 véhicule est"),
    ],
)
def test_count_follows_the_languages_digits_and_plural_rule(language, count, expected):
    assert translate(language, "tiers.vehicles_paused.body", count=count).startswith(expected)

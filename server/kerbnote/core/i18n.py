"""Translations from `locales/<language>/<namespace>.toml`."""

import tomllib
from collections.abc import Iterator
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Any

from babel import Locale
from babel.numbers import format_decimal


class Language(StrEnum):
    EN = "en"
    ES = "es"
    DE = "de"
    FR = "fr"


@cache
def get_locale(language: Language) -> Locale:
    """Return the Babel locale that formats dates and selects plural forms for `language`."""
    return Locale.parse("en_GB" if language is Language.EN else language.value)


@cache
def load_catalog(language: Language) -> dict[str, str]:
    """Return every message of `language`, keyed by `<namespace>.<dotted key>`."""
    catalog: dict[str, str] = {}
    for path in (files("kerbnote") / "locales" / language).iterdir():
        table = tomllib.loads(path.read_text(encoding="utf-8"))
        catalog.update(_flatten_table(path.name.removesuffix(".toml"), table))
    return catalog


def translate(language: Language, key: str, /, **params: object) -> str:
    """Format the message `key` with `params`.

    A message with `one` and `other` forms is selected by the integer `count` parameter.
    """
    catalog = load_catalog(language)
    count = params.get("count")
    if isinstance(count, int) and f"{key}.other" in catalog:
        locale = get_locale(language)
        key += ".one" if locale.plural_form(count) == "one" else ".other"
        params["count"] = format_decimal(count, locale=locale)
    return catalog[key].format_map(params)


def _flatten_table(prefix: str, table: dict[str, Any]) -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from _flatten_table(f"{prefix}.{name}", value)
        else:
            yield f"{prefix}.{name}", value

"""Selects the language of a public page."""

import re

from starlette.requests import Request

from kerbnote.core.i18n import Language

LANGUAGE_PARAMETER = "lang"

# Group 1 is the primary subtag of an Accept-Language entry, group 2 its optional quality value.
_LANGUAGE_RANGE = re.compile(r"([a-z]+)[a-z0-9-]*\s*(?:;\s*q=(\d(?:\.\d*)?))?")
_LANGUAGES = {language.value: language for language in Language}


def get_selected_language(request: Request) -> Language | None:
    """Return the language chosen with the page's switch, which needs no cookie."""
    return _LANGUAGES.get(request.query_params.get(LANGUAGE_PARAMETER, ""))


def resolve_language(request: Request) -> Language:
    return get_selected_language(request) or _negotiate_language(
        request.headers.get("accept-language", "")
    )


def add_selected_language(request: Request, path: str) -> str:
    """Return `path` with the query that carries the switch's choice to the next page."""
    language = get_selected_language(request)
    return f"{path}?{LANGUAGE_PARAMETER}={language}" if language else path


def _negotiate_language(accept_language: str) -> Language:
    best_language, best_quality = Language.EN, 0.0
    for tag, quality_text in _LANGUAGE_RANGE.findall(accept_language.lower()):
        quality = float(quality_text or 1)
        if tag in _LANGUAGES and quality > best_quality:
            best_language, best_quality = _LANGUAGES[tag], quality
    return best_language

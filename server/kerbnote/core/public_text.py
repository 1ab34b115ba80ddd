"""Keeps personal details out of text that anyone who scans a code can read."""

import re

from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.fields import fold_text

MIN_PHONE_DIGIT_COUNT = 7

_EMAIL_PATTERN = re.compile(r"\w ?@ ?[\w-]+\.[^\W\d]{2,}")
_DIGIT_SEQUENCE_PATTERN = re.compile(r"\d(?:[ ()./\u2010-\u2015-]{0,3}\d)*")
_NON_PHONE_PATTERN = re.compile(
    r"""
    \d{1,4}[ (/-]+(19|20)\d\d                # model and year: 3008 2019
    | (19|20)\d\d[ )/-]+\d{1,4}              # year and model: 2019 308
    | \d\d?[./-]\d\d?[./-](19|20)\d\d        # date: 10.01.2027
    | \d\d?\.\d\d\ ?[\u2013-]\ ?\d\d?\.\d\d  # time range: 9.00-17.00
    """,
    re.VERBOSE,
)


def check_public_text(text: str | None, *, field: str, account_name: str) -> None:
    """Raise `ApiError` if `text` holds an e-mail address, a phone number or `account_name`."""
    if not text:
        return
    folded_text = fold_text(text)
    if _EMAIL_PATTERN.search(folded_text):
        code, content = ErrorCode.PUBLIC_TEXT_HAS_EMAIL, "an e-mail address"
    elif _has_phone_number(folded_text):
        code, content = ErrorCode.PUBLIC_TEXT_HAS_PHONE, "a phone number"
    elif contains_name(text, account_name):
        code, content = ErrorCode.PUBLIC_TEXT_HAS_NAME, "the account's full name"
    else:
        return
    raise ApiError(code, f"field={field} is public and contains {content}", {"field": field})


def _has_phone_number(text: str) -> bool:
    return any(
        sum(character.isdigit() for character in sequence) >= MIN_PHONE_DIGIT_COUNT
        and not _NON_PHONE_PATTERN.fullmatch(sequence)
        for sequence in _DIGIT_SEQUENCE_PATTERN.findall(text)
    )


def contains_name(text: str, name: str) -> bool:
    name_parts = re.findall(r"\w+", fold_text(name))
    # Boundaries are Latin letters only, since scripts such as Chinese do not separate words.
    pattern = r"(?<![a-z])" + r"[\W_]*".join(name_parts) + r"s?(?![a-z])"
    return bool(name_parts) and re.search(pattern, fold_text(text)) is not None

"""Request field types. A field is cleaned first, and its length limit applies to the result."""

import unicodedata
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints
from pydantic_core import PydanticCustomError

# Zero-width spaces and direction marks, which arrive unseen in pasted text.
_INVISIBLE_CHARACTERS = dict.fromkeys(
    [0x200B, 0x200E, 0x200F, 0x2060, 0xFEFF, *range(0x202A, 0x202F), *range(0x2066, 0x206A)]
)


def normalize_text(text: str) -> str:
    """Compose accents, drop invisible characters, and collapse whitespace to single spaces."""
    return " ".join(unicodedata.normalize("NFC", text).translate(_INVISIBLE_CHARACTERS).split())


def fold_text(text: str) -> str:
    """Remove case and accents, for a comparison."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def clean_text(value: Any) -> Any:
    """Normalize a string, and refuse one with a control character."""
    if not isinstance(value, str):
        return value
    text = normalize_text(value)
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in text):
        raise PydanticCustomError("control_character", "Text contains a control character")
    return text


def _clean_optional_text(value: Any) -> Any:
    text = clean_text(value)
    return None if text == "" else text


# Place these last: `Annotated[str, StringConstraints(max_length=30), CLEAN_TEXT]`.
CLEAN_TEXT = BeforeValidator(clean_text)
CLEAN_OPTIONAL_TEXT = BeforeValidator(_clean_optional_text)

Email = Annotated[EmailStr, AfterValidator(str.lower), CLEAN_TEXT]
SearchText = Annotated[str, StringConstraints(max_length=100), CLEAN_TEXT]

import unicodedata

from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.printing.fonts import find_unprintable_characters


def check_label_printable(label: str) -> None:
    characters = find_unprintable_characters(label)
    if not characters:
        return
    names = [f"U+{ord(item):04X} {unicodedata.name(item, '')}".strip() for item in characters]
    # An invisible character is shown by its name. Those inside an emoji need no mention.
    visible = [item for item in characters if unicodedata.category(item)[0] not in "CM"]
    raise ApiError(
        ErrorCode.LABEL_UNPRINTABLE,
        f"label has characters that the typeface cannot print: {', '.join(names)}",
        {"field": "label", "characters": " ".join(visible) or ", ".join(names)},
    )

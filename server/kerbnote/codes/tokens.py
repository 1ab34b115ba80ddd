"""The two printed identifiers of a code. Printed copies last for years, so formats are fixed."""

import secrets

from kerbnote.core.settings import Settings

QR_TOKEN_PATTERN = r"[A-Za-z0-9_-]{22}"
SHORT_CODE_LENGTH = 8
# Crockford's base 32, which omits I, L, O and U.
SHORT_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

_LOOKALIKE_CHARACTERS = str.maketrans("OIL", "011")


def generate_qr_token() -> str:
    return secrets.token_urlsafe(16)


def generate_short_code(length: int = SHORT_CODE_LENGTH) -> str:
    # 32 divides 256, so every character is equally likely.
    return "".join(SHORT_CODE_ALPHABET[byte % 32] for byte in secrets.token_bytes(length))


def normalize_short_code(typed_code: str) -> str:
    """Ignore case, spaces and hyphens, and read O as 0 and I and L as 1."""
    characters = "".join(character for character in typed_code if character.isalnum())
    return characters.upper().translate(_LOOKALIKE_CHARACTERS)


def format_short_code(short_code: str) -> str:
    return "-".join(short_code[index : index + 4] for index in range(0, len(short_code), 4))


def build_qr_url(settings: Settings, qr_token: str) -> str:
    return f"{settings.public_url}/s/{qr_token}"

import hmac

from itsdangerous import Signer

from kerbnote.core.settings import Settings

DIGEST_BYTES = 16


def compute_digest(key: bytes, *parts: object) -> bytes:
    message = "\0".join(str(part) for part in parts).encode()
    return hmac.digest(key, message, "sha256")[:DIGEST_BYTES]


def compute_secret_digest(settings: Settings, purpose: str, *parts: object) -> bytes:
    """Return an HMAC of `parts` under the server's secret, distinct for each `purpose`."""
    return compute_digest(settings.secret_key.get_secret_value().encode(), purpose, *parts)


def create_signer(settings: Settings, purpose: str) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt=purpose)

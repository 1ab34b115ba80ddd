"""The unguessable token in a status URL: the alert's ID with a signature."""

from uuid import UUID

from itsdangerous import BadSignature

from kerbnote.core.hashing import create_signer
from kerbnote.core.settings import Settings

SIGNING_PURPOSE = "status_token"


def create_status_token(settings: Settings, alert_id: UUID) -> str:
    return create_signer(settings, SIGNING_PURPOSE).sign(alert_id.hex).decode()


def read_status_token(settings: Settings, token: str) -> UUID | None:
    try:
        return UUID(create_signer(settings, SIGNING_PURPOSE).unsign(token).decode())
    except BadSignature:
        return None

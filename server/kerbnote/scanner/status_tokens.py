"""The unguessable token in a status URL: the alert's ID with a signature."""

from uuid import UUID

from itsdangerous import BadSignature, Signer

from kerbnote.core.settings import Settings


def create_status_token(settings: Settings, alert_id: UUID) -> str:
    return _create_signer(settings).sign(alert_id.hex).decode()


def read_status_token(settings: Settings, token: str) -> UUID | None:
    try:
        return UUID(_create_signer(settings).unsign(token).decode())
    except BadSignature:
        return None


def _create_signer(settings: Settings) -> Signer:
    return Signer(settings.secret_key.get_secret_value(), salt="status_token")

"""The boundary between the mail outbox and the mail server."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True, slots=True)
class MailAttachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True, slots=True)
class MailMessage:
    # Stable across retries, so that the receiving server can discard a duplicate.
    id: UUID
    # The `Date` header. After an outage, messages are sent out of order.
    created_at: datetime
    recipient: str
    subject: str
    text: str
    attachment: MailAttachment | None = None


class MailRejectedError(Exception):
    """The mail server refused this message permanently. Any other exception is retried."""


class Mailer(Protocol):
    async def send(self, message: MailMessage) -> None:
        """Make one delivery attempt."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base


class QueuedMail(Base):
    """A message that the mail server has not yet accepted."""

    __tablename__ = "mail_outbox"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The account whose personal data the message holds. Deleting the account deletes the message.
    account_id: Mapped[UUID | None]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attachment_filename: Mapped[str | None]
    attachment_content_type: Mapped[str | None]
    attachment_content: Mapped[bytes | None]
    created_at: Mapped[datetime]
    # When the row is next due. A claim moves it ahead by the lease.
    send_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)

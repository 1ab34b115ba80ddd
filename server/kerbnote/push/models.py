from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base, inline_enum


class PushKind(StrEnum):
    ALERT = auto()
    REMINDER = auto()
    ESCALATION = auto()
    NOTICE = auto()


class PushState(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    FAILED = auto()
    # No longer needed or allowed when it fell due.
    CANCELLED = auto()
    # Raised during the recipient's quiet hours.
    SUPPRESSED = auto()


class PushDelivery(Base):
    """One push to one device: the outbox row, and afterwards the record of the outcome."""

    __tablename__ = "push_outbox"
    __table_args__ = (
        UniqueConstraint("alert_id", "kind", "reminder_index", "device_id"),
        Index("ix_push_outbox_due", "send_at", postgresql_where=text("state = 'pending'")),
        Index(None, "finished_at", postgresql_where=text("finished_at IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # No foreign keys: the dispatcher checks at send time that the user still has the device.
    user_id: Mapped[UUID]
    device_id: Mapped[str]
    kind: Mapped[PushKind]
    alert_id: Mapped[UUID | None] = mapped_column(ForeignKey("alerts.id", ondelete="CASCADE"))
    reminder_index: Mapped[int] = mapped_column(SmallInteger, server_default="0")
    # For kind=notice: `key`, `route` and `params`.
    notice: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    state: Mapped[PushState] = mapped_column(server_default=PushState.PENDING.value)
    # When the row is next due. A claim moves it ahead by the lease.
    send_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(SmallInteger, server_default="0")
    first_attempt_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    error_code: Mapped[str | None]


IS_PENDING = PushDelivery.state == inline_enum(PushState.PENDING)

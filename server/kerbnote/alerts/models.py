from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.alerts.enums import AlertCategory, AlertStatus, AutoReplyPreset, ReplyPreset
from kerbnote.core.database import Base, inline_enum


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "vehicle_id", "created_at", "id"),
        Index(None, "address_hash"),
        Index(None, "scanner_key"),
        Index(
            "ix_alerts_unread",
            *("owner_id", "vehicle_id", "created_at"),
            postgresql_where=text("status = 'new' AND NOT is_hidden"),
        ),
        Index(
            "ix_alerts_fleet_feed",
            *("owner_id", "status", "category", "created_at", "id"),
            postgresql_where=text("NOT is_hidden"),
        ),
        Index("ix_alerts_expiry", "created_at", postgresql_where=text("status = 'new'")),
        Index(
            "ix_alerts_emergency_mail",
            "created_at",
            postgresql_where=text(
                "status = 'new' AND category = 'emergency' AND emergency_mail_count IS NULL"
            ),
        ),
        Index("ix_alerts_retention", "created_at", postgresql_using="brin"),
        Index(None, "next_reminder_at", postgresql_where=text("next_reminder_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    # Repeats the vehicle's owner, so that an inbox or a fleet feed is one index scan.
    owner_id: Mapped[UUID]
    category: Mapped[AlertCategory]
    status: Mapped[AlertStatus] = mapped_column(default=AlertStatus.NEW)
    created_at: Mapped[datetime]
    scanned_at: Mapped[datetime | None]

    scanner_hash: Mapped[bytes | None]
    scanner_key: Mapped[bytes | None]
    address_hash: Mapped[bytes | None]
    repeated_flag: Mapped[bool] = mapped_column(default=False)
    # From a blocked scanner: stored for that scanner's limits and status page, and shown to nobody.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    is_test: Mapped[bool] = mapped_column(default=False)

    # Reminders enqueued so far. The latest is due at `last_reminder_at`, which may be ahead.
    reminder_count: Mapped[int] = mapped_column(SmallInteger, default=0)
    last_reminder_at: Mapped[datetime | None]
    next_reminder_at: Mapped[datetime | None]
    # People e-mailed because no push was accepted. Null until that is decided.
    emergency_mail_count: Mapped[int | None] = mapped_column(SmallInteger)

    auto_reply_preset: Mapped[AutoReplyPreset | None]
    auto_reply_text: Mapped[str | None]
    reply_preset: Mapped[ReplyPreset | None]
    reply_text: Mapped[str | None]

    # The actors have no foreign keys: an alert outlives a recipient's account.
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_id: Mapped[UUID | None]
    replied_at: Mapped[datetime | None]
    replied_by_id: Mapped[UUID | None]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None]


IS_NEW = Alert.status == inline_enum(AlertStatus.NEW)
IS_UNREAD = IS_NEW & ~Alert.is_hidden
AWAITS_EMERGENCY_MAIL = (
    IS_UNREAD
    & (Alert.category == inline_enum(AlertCategory.EMERGENCY))
    & Alert.emergency_mail_count.is_(None)
)

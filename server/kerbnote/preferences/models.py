from datetime import time
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.alerts.enums import AutoReplyPreset
from kerbnote.core.database import Base


class Preferences(Base):
    """One row for each user. Values above the user's tier are kept and ignored."""

    __tablename__ = "preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    siren: Mapped[bool] = mapped_column(default=True)
    reminders: Mapped[bool] = mapped_column(default=True)
    muted_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=[])
    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    # ISO weekdays on which a window starts.
    quiet_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=[1, 2, 3, 4, 5, 6, 7]
    )
    auto_reply_preset: Mapped[AutoReplyPreset | None]
    auto_reply_text: Mapped[str | None]
    timezone: Mapped[str] = mapped_column(default="UTC")

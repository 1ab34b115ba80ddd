from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.core.i18n import Language
from kerbnote.tiers.entitlements import Tier


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_renews_at: Mapped[datetime | None]
    # A downgrade paused vehicles, and the owner has not yet chosen which stay active.
    vehicle_choice_pending: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    tip_index: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    email_confirmed_at: Mapped[datetime | None]
    # From then on the row holds no personal data, and only anchors what is kept for 30 days.
    deleted_at: Mapped[datetime | None]

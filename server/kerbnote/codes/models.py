from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base


class Code(Base):
    """A vehicle's own code (`batch` is null) or a pre-printed sticker."""

    __tablename__ = "codes"
    __table_args__ = (
        Index(
            "uq_codes_current_own_code",
            "vehicle_id",
            unique=True,
            postgresql_where=text("batch IS NULL AND revoked_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    qr_token: Mapped[str] = mapped_column(unique=True)
    short_code: Mapped[str] = mapped_column(unique=True)
    # A revoked code outlives its vehicle, so that it can never be claimed again.
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("vehicles.id", ondelete="SET NULL"), index=True
    )
    batch: Mapped[str | None]
    created_at: Mapped[datetime]
    linked_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]


IS_CURRENT_OWN_CODE = Code.batch.is_(None) & Code.revoked_at.is_(None)

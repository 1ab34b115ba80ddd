from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.alerts.enums import AlertCategory
from kerbnote.core.database import Base


class Block(Base):
    """Hides one scanner's alerts for all of an owner's vehicles."""

    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("owner_id", "scanner_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    scanner_hash: Mapped[bytes]
    scanner_key: Mapped[bytes | None] = mapped_column(index=True)
    # The alert that prompted the block, by which the owner recognises an anonymous scanner.
    vehicle_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("vehicles.id", ondelete="SET NULL"), index=True
    )
    category: Mapped[AlertCategory]
    created_at: Mapped[datetime]

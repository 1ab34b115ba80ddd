from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base


class DailySalt(Base):
    __tablename__ = "daily_salts"

    day: Mapped[date] = mapped_column(primary_key=True)
    salt: Mapped[bytes]


class ScanEvent(Base):
    __tablename__ = "scan_events"
    __table_args__ = (
        Index(None, "vehicle_id", "at"),
        Index(None, "at", postgresql_using="brin"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    at: Mapped[datetime]
    scanner_hash: Mapped[bytes] = mapped_column(index=True)
    scanner_key: Mapped[bytes | None] = mapped_column(index=True)
    sent_alert: Mapped[bool] = mapped_column(default=False)

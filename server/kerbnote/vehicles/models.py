from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.core.search import create_search_column

DEFAULT_THEME_ID = 0
THEME_COUNT = 6


class VehicleColour(StrEnum):
    BLUE = auto()
    RED = auto()
    GREEN = auto()
    ORANGE = auto()
    PURPLE = auto()
    TEAL = auto()
    BLACK = auto()
    GREY = auto()
    BROWN = auto()
    WHITE = auto()
    SILVER = auto()
    YELLOW = auto()


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "deleted_at", postgresql_where="deleted_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    nickname: Mapped[str]
    plate: Mapped[str | None]
    show_plate: Mapped[bool] = mapped_column(default=False)
    colour: Mapped[VehicleColour | None]
    emergency_note: Mapped[str | None]
    theme_id: Mapped[int] = mapped_column(default=DEFAULT_THEME_ID)
    # False while paused by a downgrade, and after deletion.
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    search_text: Mapped[str] = create_search_column("nickname", "translate(plate, ' -', '')")


def match_owned_vehicles(owner_id: UUID) -> ColumnElement[bool]:
    """Match the owner's active and paused vehicles."""
    return (Vehicle.owner_id == owner_id) & Vehicle.deleted_at.is_(None)

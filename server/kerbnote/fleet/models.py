from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base


class Fleet(Base):
    """A Business account's vehicles, all of which that account owns."""

    __tablename__ = "fleets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    # Null until a manager names the fleet.
    name: Mapped[str | None]
    # The owner gets pushes only for vehicles without an active driver.
    notify_only_unassigned: Mapped[bool] = mapped_column(default=False)
    # The owner's own opt-in; each other manager's is on their membership.
    notify_unanswered_emergencies: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]

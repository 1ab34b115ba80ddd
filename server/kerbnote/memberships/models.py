from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.core.search import create_search_column


class MembershipRole(StrEnum):
    RECIPIENT = auto()
    DRIVER = auto()
    MANAGER = auto()


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Membership(Base):
    """Another person's relationship to an owner's vehicles. It starts as an e-mailed invite."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "uq_memberships_current",
            "owner_id",
            "role",
            "email",
            unique=True,
            postgresql_where=text("status <> 'removed'"),
        ),
        Index(None, "owner_id", "role"),
        Index(
            "ix_memberships_sort_key",
            "owner_id",
            text("(role <> 'manager')"),
            text("lower(coalesce(member_name, email))"),
            "id",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[MembershipRole]
    email: Mapped[str]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Repeats that user's name, so that a fleet's people are sorted and searched without a join.
    member_name: Mapped[str | None]
    search_text: Mapped[str] = create_search_column("member_name", "email")
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.INVITED)
    invite_code_hash: Mapped[bytes | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    # A manager's push opt-ins.
    notify_all_alerts: Mapped[bool] = mapped_column(default=False)
    notify_unanswered_emergencies: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]


class VehicleAssignment(Base):
    """A vehicle that a recipient covers or a driver drives. It counts once the invite is active."""

    __tablename__ = "vehicle_assignments"
    __table_args__ = (
        Index(
            "uq_vehicle_assignments_driver",
            "vehicle_id",
            unique=True,
            postgresql_where=text("role = 'driver'"),
        ),
    )

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Repeats the membership's role, so that an index can enforce one driver a vehicle.
    role: Mapped[MembershipRole]
    assigned_at: Mapped[datetime]

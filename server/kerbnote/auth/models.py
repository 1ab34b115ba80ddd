from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    EMAIL_CONFIRMATION = auto()


class UserSession(Base):
    """One sign-in. Deleting the row revokes its token and removes its device."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime] = mapped_column(index=True)
    device_name: Mapped[str | None]


class VerificationCode(Base):
    """An e-mailed code that has not been used. Several may be valid at once."""

    __tablename__ = "verification_codes"

    # Covers the purpose, the user, the e-mail address and the code.
    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[CodePurpose]
    expires_at: Mapped[datetime]

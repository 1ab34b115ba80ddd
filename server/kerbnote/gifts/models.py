from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.shipping.models import AddressType, Shipment
from kerbnote.shipping.schemas import Address


class GiftPreferences(Base):
    __tablename__ = "gift_preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    address: Mapped[Address | None] = mapped_column(AddressType)
    opted_out: Mapped[bool] = mapped_column(default=False)
    # The `period_end` of the latest gift. Kept here so that this row's lock guards it.
    last_period_end: Mapped[datetime | None]


class GiftShipment(Shipment):
    __tablename__ = "gift_shipments"
    __table_args__ = (UniqueConstraint("user_id", "period_end"),)
    mail_namespace = "shipping.gift"

    # The end of the billing month that the gift belongs to.
    period_end: Mapped[datetime]

from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Dialect, ForeignKey, Identity, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kerbnote.core.database import Base
from kerbnote.shipping.schemas import Address, CancellationReason, ShipmentStatus

UNSHIPPED_STATUSES = (ShipmentStatus.PAID, ShipmentStatus.PRINTING)


class AddressType(TypeDecorator[Address]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: Address | None, dialect: Dialect) -> Any:
        return value and value.model_dump()

    def process_result_value(self, value: Any, dialect: Dialect) -> Address | None:
        # Not validated again: a stored address must still load after a limit is tightened.
        return None if value is None else Address.model_construct(**value)


class Shipment(Base):
    """Something that the operator posts to a customer: a sticker order or a gift."""

    __abstract__ = True
    # The translation namespace of the customer's mail.
    mail_namespace: ClassVar[str]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # What the customer and the operator call it.
    number: Mapped[int] = mapped_column(Identity(start=10001), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The subscription's latest transaction when the shipment was created.
    payment_id: Mapped[str | None] = mapped_column(index=True)
    # Null once the account is deleted, and for a gift once the account has opted out.
    address: Mapped[Address | None] = mapped_column(AddressType)
    status: Mapped[ShipmentStatus] = mapped_column(default=ShipmentStatus.PAID)
    created_at: Mapped[datetime]
    printing_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]
    carrier: Mapped[str | None]
    tracking_number: Mapped[str | None]


ShipmentT = TypeVar("ShipmentT", bound=Shipment)


class LastAddress(Base):
    """The address that the account entered most recently, which fills its next address form."""

    __tablename__ = "last_addresses"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    address: Mapped[Address] = mapped_column(AddressType)

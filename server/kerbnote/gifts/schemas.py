from enum import StrEnum, auto

from pydantic import Field

from kerbnote.core.schemas import Schema
from kerbnote.shipping.schemas import Address, Shipment


class GiftStatus(StrEnum):
    ADDRESS_NEEDED = auto()
    SCHEDULED = auto()
    SHIPPED = auto()
    OPTED_OUT = auto()


class Gift(Schema):
    status: GiftStatus
    address: Address | None
    formatted_address: str
    shipments: list[Shipment] = Field(description="The latest 12, newest first.")


class GiftUpdate(Schema):
    """An omitted field is unchanged. Opting out erases the address."""

    address: Address | None = None
    opted_out: bool | None = None

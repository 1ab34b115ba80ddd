from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.schemas import Schema
from kerbnote.shipping.countries import FieldUse

MAX_ADDRESS_LINE_LENGTH = 60

RequiredLine = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ADDRESS_LINE_LENGTH), CLEAN_TEXT
]
OptionalLine = Annotated[str, StringConstraints(max_length=MAX_ADDRESS_LINE_LENGTH), CLEAN_TEXT]


class ShipmentStatus(StrEnum):
    PAID = auto()
    PRINTING = auto()
    SHIPPED = auto()
    CANCELLED = auto()


class CancellationReason(StrEnum):
    CUSTOMER = auto()
    OPERATOR = auto()
    REFUNDED = auto()
    VEHICLE_DELETED = auto()
    ACCOUNT_DELETED = auto()


class Address(Schema):
    """`country` decides whether `city`, `region` and `postalCode` are required."""

    # Requests and responses share one OpenAPI schema.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    name: RequiredLine
    line1: RequiredLine
    line2: OptionalLine = ""
    city: OptionalLine = ""
    region: OptionalLine = ""
    postal_code: OptionalLine = ""
    country: str = Field(pattern=r"^[A-Z]{2}$", description="ISO 3166-1 alpha-2.")


class CheckedAddress(Schema):
    formatted_address: str


class Country(Schema):
    code: str
    name: str
    city: FieldUse
    region: FieldUse
    postal_code: FieldUse
    postal_code_example: str


class ShippingOptions(Schema):
    countries: list[Country]
    last_address: Address | None
    max_line_length: int = MAX_ADDRESS_LINE_LENGTH


class Shipment(Schema):
    id: UUID
    number: int
    status: ShipmentStatus
    created_at: datetime
    printing_at: datetime | None
    shipped_at: datetime | None
    cancelled_at: datetime | None
    cancellation_reason: CancellationReason | None
    carrier: str | None
    tracking_number: str | None

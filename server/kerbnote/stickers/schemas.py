from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.vehicles.schemas import Vehicle, VehicleCreate

StickerCode = Annotated[str, StringConstraints(min_length=1, max_length=500), CLEAN_TEXT]


class StickerLookup(Schema):
    sticker_code: StickerCode = Field(description="The short code as typed, or the QR code's URL.")


class StickerLink(StickerLookup):
    """Has either `vehicleId` or `vehicle`."""

    vehicle_id: UUID | None = None
    vehicle: VehicleCreate | None = None

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if (self.vehicle_id is None) == (self.vehicle is None):
            raise ValueError("exactly one of vehicleId and vehicle is required")
        return self


class UnlinkedSticker(Schema):
    """Omits the token: a guessed short code must not lead to a scanner page."""

    short_code: str


class Sticker(Schema):
    id: UUID
    short_code: str
    vehicle_id: UUID
    linked_at: datetime


class LinkResult(Sticker):
    vehicle: Vehicle


class StickerPage(Page[Sticker]):
    pass

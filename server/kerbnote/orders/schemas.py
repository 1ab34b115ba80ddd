from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints

from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.i18n import Language
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.shipping.schemas import Address, Shipment
from kerbnote.stickers.artwork.design import MAX_LABEL_LENGTH
from kerbnote.stickers.artwork.palettes import StickerBackground
from kerbnote.stickers.artwork.preview import Artwork, ArtworkLayer
from kerbnote.stickers.artwork.templates import StickerTemplate

Label = Annotated[str, StringConstraints(max_length=MAX_LABEL_LENGTH), CLEAN_TEXT]


class StickerDesign(Schema):
    # Requests and responses share one OpenAPI schema.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    template: StickerTemplate
    background: StickerBackground
    language: Language = Language.EN
    label: Label = Field(default="", description="Empty prints the language's default label.")


class StickerPalette(Schema):
    background: StickerBackground
    colours: dict[str, str] = Field(description="The colour of each `Paint`.")


class Allowance(Schema):
    remaining_count: int
    renews_at: datetime | None = Field(description="When none remains, when one does again.")


class OrderOptions(Schema):
    artworks: list[Artwork]
    palettes: list[StickerPalette]
    default_label: str
    max_label_length: int = MAX_LABEL_LENGTH
    allowance: Allowance


class LabelPreview(Schema):
    layers: dict[str, ArtworkLayer] = Field(description="The label on each `StickerTemplate`.")


class OrderCreate(Schema):
    idempotency_key: UUID = Field(description="Repeating a key returns the first order.")
    vehicle_id: UUID
    design: StickerDesign
    address: Address


class OrderSummary(Shipment):
    vehicle_id: UUID
    vehicle_nickname: str
    design: StickerDesign
    palette: StickerPalette


class OrderPage(Page[OrderSummary]):
    pass


class Order(OrderSummary):
    address: Address
    formatted_address: str
    payment_id: str | None
    can_change: bool = Field(description="Whether it can be cancelled or its address corrected.")
    is_code_active: bool
    artwork: Artwork
    label_layer: ArtworkLayer

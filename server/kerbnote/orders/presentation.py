from kerbnote.codes.models import Code
from kerbnote.core.i18n import Language, translate
from kerbnote.core.settings import Settings
from kerbnote.orders.models import StickerOrder
from kerbnote.orders.schemas import (
    Allowance,
    LabelPreview,
    Order,
    OrderOptions,
    OrderSummary,
    StickerDesign,
    StickerPalette,
)
from kerbnote.printing.qr import encode_qr_code
from kerbnote.shipping.addresses import format_address
from kerbnote.shipping.schemas import Shipment, ShipmentStatus
from kerbnote.stickers.artwork.design import create_label_layer
from kerbnote.stickers.artwork.palettes import PALETTES
from kerbnote.stickers.artwork.preview import Artwork, ArtworkLayer, build_artwork
from kerbnote.stickers.artwork.templates import StickerTemplate
from kerbnote.stickers.printed_codes import build_printed_code

_PALETTES = {
    background: StickerPalette.model_validate({"background": background, "colours": palette})
    for background, palette in PALETTES.items()
}


def present_options(
    settings: Settings, *, code: Code, language: Language, allowance: Allowance
) -> OrderOptions:
    return OrderOptions(
        artworks=_build_artworks(settings, code, language, list(StickerTemplate)),
        palettes=list(_PALETTES.values()),
        default_label=translate(language, "stickers.artwork.default_label"),
        allowance=allowance,
    )


def present_label(language: Language, label: str) -> LabelPreview:
    return LabelPreview(
        layers={name: _build_label_layer(name, language, label) for name in StickerTemplate}
    )


def present_order_summary(order: StickerOrder) -> OrderSummary:
    return OrderSummary(
        **dict(Shipment.model_validate(order)),
        vehicle_id=order.vehicle_id,
        vehicle_nickname=order.vehicle.nickname,
        design=StickerDesign.model_validate(order.design),
        palette=_PALETTES[order.background],
    )


def present_order(settings: Settings, order: StickerOrder, *, language: Language) -> Order:
    assert order.address, "only a deleted account's orders have no address"
    [artwork] = _build_artworks(settings, order.code, order.language, [order.template])
    return Order(
        **dict(present_order_summary(order)),
        address=order.address,
        formatted_address=format_address(order.address, language),
        payment_id=order.payment_id,
        can_change=order.status is ShipmentStatus.PAID,
        is_code_active=order.code.revoked_at is None,
        artwork=artwork,
        label_layer=_build_label_layer(order.template, order.language, order.label),
    )


def _build_artworks(
    settings: Settings, code: Code, language: Language, templates: list[StickerTemplate]
) -> list[Artwork]:
    printed_code = build_printed_code(settings, code)
    qr_code = encode_qr_code(printed_code.url)
    return [
        build_artwork(template, language, qr_code=qr_code, short_code=printed_code.short_code)
        for template in templates
    ]


def _build_label_layer(template: StickerTemplate, language: Language, label: str) -> ArtworkLayer:
    return ArtworkLayer.model_validate(create_label_layer(template, language, label))

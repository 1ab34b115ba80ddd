"""The artwork in the form that the app draws."""

from pydantic import Field

from kerbnote.core.i18n import Language
from kerbnote.core.schemas import Schema
from kerbnote.printing.qr import QrCode
from kerbnote.stickers.artwork.design import create_base_layers
from kerbnote.stickers.artwork.palettes import Paint
from kerbnote.stickers.artwork.templates import TEMPLATES, StickerTemplate


class ArtworkLayer(Schema):
    path: str = Field(description="SVG path data.")
    paint: Paint
    stroke_width: float = Field(description="0 fills the path; otherwise it has round caps.")
    transform: str | None = None


class Artwork(Schema):
    """A sticker without its label. Lengths are millimetres."""

    template: StickerTemplate
    width: float
    height: float
    cut_path: str
    layers: list[ArtworkLayer]


def build_artwork(
    template_name: StickerTemplate, language: Language, *, qr_code: QrCode, short_code: str
) -> Artwork:
    template = TEMPLATES[template_name]
    slot = template.qr_code
    layers = (
        *create_base_layers(template_name, language),
        template.short_code.create_layer(short_code),
    )
    qr_layer = ArtworkLayer(
        path=qr_code.format_svg_path(),
        paint=Paint.CODE,
        stroke_width=0,
        transform=f"translate({slot.x} {slot.y}) scale({slot.size / qr_code.side_modules})",
    )
    return Artwork(
        template=template_name,
        width=template.width,
        height=template.height,
        cut_path=template.cut_path,
        layers=[*map(ArtworkLayer.model_validate, layers), qr_layer],
    )

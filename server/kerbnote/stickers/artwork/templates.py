"""The sticker templates. The app's preview and the print PDF both draw these layers."""

from enum import StrEnum

from kerbnote.core.i18n import Language, translate
from kerbnote.printing.fonts import Font
from kerbnote.printing.outlines import TextArc, TextBlock
from kerbnote.printing.paths import normalize_path, trace_circle, trace_polygon, trace_rectangle
from kerbnote.stickers.artwork import illustrations
from kerbnote.stickers.artwork.layers import Layer, QrSlot, Template, TextSlot
from kerbnote.stickers.artwork.palettes import Paint

BRAND = "Kerbnote"


class StickerTemplate(StrEnum):
    CLASSIC = "classic"
    STREET = "street"
    BADGE = "badge"
    STRIP = "strip"


def _create_caption(language: Language, key: str, layout: TextBlock | TextArc) -> Layer:
    return Layer(layout.trace(translate(language, f"stickers.artwork.{key}")), Paint.ON_BACKGROUND)


def _create_short_code_slot(x: float, y: float, size: float = 3.2) -> TextSlot:
    layout = TextBlock(x=x, y=y, size=size, max_width=24, font=Font.MEDIUM, tracking=0.1)
    return TextSlot(layout, Paint.CODE)


def _decorate_classic(language: Language) -> list[Layer]:
    drawings = (
        illustrations.HEADLIGHT,
        illustrations.PARKING,
        illustrations.TYRE,
        illustrations.BELL,
    )
    layers = [
        _create_caption(language, "question", TextBlock(x=35, y=9.5, size=6.8, max_width=58)),
        _create_caption(
            language,
            "instruction",
            TextBlock(x=35, y=16.2, size=4, max_width=58, font=Font.MEDIUM),
        ),
        Layer(trace_rectangle(10, 21, 50, 53, 5), Paint.SHADE),
        Layer(trace_rectangle(11, 22, 48, 51, 4), Paint.PAPER),
        Layer(trace_rectangle(-3, 88.5, 76, 19.5), Paint.ACCENT),
        Layer(TextBlock(x=35, y=100.5, size=2.5, max_width=30).trace(BRAND), Paint.ON_ACCENT),
    ]
    for index, drawing in enumerate(drawings):
        layers += illustrations.create_pictogram(drawing, x=17 + 12 * index, y=81.2, radius=4.5)
    return layers


def _decorate_street(language: Language) -> list[Layer]:
    skyline = normalize_path(
        "M-3 77V60H5V55L11 50L17 55V62H22V53H33V64H40V60H52V66H58V62L63.5 57.5L69 62V67H74V59"
        "H83V64H93V77Z"
    )
    speech_bubble = trace_rectangle(39, 6, 45, 48, 5) + trace_polygon((44, 52), (53, 52), (41, 60))
    return [
        Layer(skyline, Paint.SHADE),
        Layer(speech_bubble, Paint.SHADE, stroke_width=2),
        Layer(speech_bubble, Paint.PAPER),
        _create_caption(
            language, "invitation", TextBlock(x=6, y=11, size=9, max_width=29, align="left")
        ),
        _create_caption(
            language,
            "instruction_lines",
            TextBlock(x=6, y=39.5, size=3.8, max_width=29, align="left", font=Font.MEDIUM),
        ),
        Layer(trace_rectangle(-3, 76, 96, 17), Paint.ACCENT),
        *illustrations.create_car(left=6, ground=76, length=36),
        Layer(
            TextBlock(x=84, y=72.3, size=3, max_width=20, align="right").trace(BRAND),
            Paint.ON_BACKGROUND,
        ),
    ]


def _decorate_badge(language: Language) -> list[Layer]:
    heading = TextArc(x=45, y=45, radius=36.3, size=6, max_degrees=160, side="top")
    return [
        Layer(trace_circle(45, 45, 48), Paint.ACCENT),
        Layer(trace_circle(45, 45, 42), Paint.BACKGROUND),
        Layer(trace_circle(45, 45, 31), Paint.SHADE),
        Layer(trace_circle(45, 45, 30), Paint.PAPER),
        Layer(trace_circle(8.7, 45, 1.3) + trace_circle(81.3, 45, 1.3), Paint.ACCENT),
        _create_caption(language, "instruction_capitals", heading),
        Layer(TextBlock(x=45, y=21.8, size=3.6, max_width=24).trace(BRAND), Paint.CODE),
    ]


def _decorate_strip(language: Language) -> list[Layer]:
    kerbstones = "".join(
        trace_polygon((left + 6, 51), (left + 13, 51), (left + 1, 63), (left - 6, 63))
        for left in range(-7, 140, 14)
    )
    return [
        Layer(trace_rectangle(-3, 51, 136, 12), Paint.SHADE),
        Layer(kerbstones, Paint.ACCENT),
        Layer(trace_rectangle(4.5, 4.5, 45, 51, 4.5), Paint.SHADE),
        Layer(trace_rectangle(5.5, 5.5, 43, 49, 3.5), Paint.PAPER),
        Layer(TextBlock(x=27, y=8.7, size=2.8, max_width=24).trace(BRAND), Paint.CODE),
        _create_caption(
            language, "question", TextBlock(x=55, y=13.5, size=8.6, max_width=69, align="left")
        ),
        _create_caption(
            language,
            "instruction",
            TextBlock(x=55, y=22.8, size=5.4, max_width=69, align="left", font=Font.MEDIUM),
        ),
        Layer(trace_rectangle(55, 31.5, 69, 12.5, 6.25), Paint.ACCENT),
    ]


TEMPLATES = {
    StickerTemplate.CLASSIC: Template(
        width=70,
        height=105,
        cut_path=trace_rectangle(0, 0, 70, 105, 6),
        create_decoration=_decorate_classic,
        qr_code=QrSlot(12.5, 23.3, 45),
        short_code=_create_short_code_slot(35, 69.8),
        label=TextSlot(TextBlock(x=35, y=94.6, size=5.8, max_width=60), Paint.ON_ACCENT),
    ),
    StickerTemplate.STREET: Template(
        width=90,
        height=90,
        cut_path=trace_rectangle(0, 0, 90, 90, 7),
        create_decoration=_decorate_street,
        qr_code=QrSlot(40.5, 7.5, 42),
        short_code=_create_short_code_slot(61.5, 51),
        label=TextSlot(TextBlock(x=45, y=82.7, size=6.2, max_width=76), Paint.ON_ACCENT),
    ),
    StickerTemplate.BADGE: Template(
        width=90,
        height=90,
        cut_path=trace_circle(45, 45, 45),
        create_decoration=_decorate_badge,
        qr_code=QrSlot(24, 24, 42),
        short_code=_create_short_code_slot(45, 68.2),
        label=TextSlot(
            TextArc(x=45, y=45, radius=36.3, size=6, max_degrees=150, side="bottom"),
            Paint.ON_BACKGROUND,
        ),
    ),
    StickerTemplate.STRIP: Template(
        width=130,
        height=60,
        cut_path=trace_rectangle(0, 0, 130, 60, 6),
        create_decoration=_decorate_strip,
        qr_code=QrSlot(7, 10, 40),
        short_code=_create_short_code_slot(27, 51.4, size=3),
        label=TextSlot(TextBlock(x=89.5, y=37.6, size=5.6, max_width=61), Paint.ON_ACCENT),
    ),
}

"""What artwork is made of. Lengths are millimetres from the trimmed sticker's top left corner."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache

from kerbnote.core.i18n import Language
from kerbnote.printing.outlines import TextArc, TextBlock
from kerbnote.printing.paths import trace_rectangle
from kerbnote.stickers.artwork.palettes import Paint

BLEED_MM = 3


@dataclass(frozen=True, slots=True)
class Layer:
    """A path that is filled, or stroked with round caps when `stroke_width` is not 0."""

    path: str
    paint: Paint
    stroke_width: float = 0


@dataclass(frozen=True, slots=True)
class TextSlot:
    layout: TextBlock | TextArc
    paint: Paint

    def create_layer(self, text: str) -> Layer:
        return Layer(_trace_text(self.layout, text), self.paint)


@dataclass(frozen=True, slots=True)
class QrSlot:
    """The square that holds the QR code and its quiet zone."""

    x: float
    y: float
    size: float


@dataclass(frozen=True, slots=True, kw_only=True)
class Template:
    width: float
    height: float
    cut_path: str
    create_decoration: Callable[[Language], list[Layer]]
    qr_code: QrSlot
    short_code: TextSlot
    label: TextSlot

    def create_background(self) -> Layer:
        path = trace_rectangle(
            -BLEED_MM, -BLEED_MM, self.width + 2 * BLEED_MM, self.height + 2 * BLEED_MM
        )
        return Layer(path, Paint.BACKGROUND)


# An order's preview, PDF and response each draw the same label and short code.
@lru_cache(maxsize=256)
def _trace_text(layout: TextBlock | TextArc, text: str) -> str:
    return layout.trace(text)

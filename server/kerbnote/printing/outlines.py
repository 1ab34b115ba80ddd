"""Text as glyph outlines, which look the same in every renderer and cannot be read as markup."""

import math
from dataclasses import dataclass
from functools import cache, partial
from typing import Literal

import uharfbuzz

from kerbnote.printing.fonts import Font, read_font_file
from kerbnote.printing.paths import Segment, format_path

LINE_HEIGHT = 1.12
CAP_HEIGHT = 0.71
ALIGNMENT_FACTORS = {"left": 0.0, "centre": 0.5, "right": 1.0}


@dataclass(frozen=True, slots=True)
class Glyph:
    """An outline with the y axis up. All lengths are in em."""

    segments: list[Segment]
    offset: float
    advance: float


@dataclass(frozen=True, slots=True, kw_only=True)
class TextBlock:
    """Straight lines of text, shrunk together until the longest fits `max_width`.

    `y` is the middle of the first line's capitals, so shrunk text stays vertically centred.
    """

    x: float
    y: float
    size: float
    max_width: float
    align: Literal["left", "centre", "right"] = "centre"
    font: Font = Font.BOLD
    tracking: float = 0

    def trace(self, text: str) -> str:
        lines = [shape_text(line, self.font, self.tracking) for line in text.split("\n")]
        size = min(self.size, self.max_width / max(width for _, width in lines))
        paths = []
        for index, (glyphs, width) in enumerate(lines):
            left = self.x - width * size * ALIGNMENT_FACTORS[self.align]
            baseline = self.y + size * (CAP_HEIGHT / 2 + index * LINE_HEIGHT)
            for glyph in glyphs:
                matrix = (size, 0, 0, -size, left + glyph.offset * size, baseline)
                paths.append(format_path(glyph.segments, matrix))
        return "".join(paths)


@dataclass(frozen=True, slots=True, kw_only=True)
class TextArc:
    """Upright text along the top or bottom of a circle, shrunk to span at most `max_degrees`.

    `radius` runs through the middle of the capitals.
    """

    x: float
    y: float
    radius: float
    size: float
    max_degrees: float
    side: Literal["top", "bottom"]
    tracking: float = 0.04

    def trace(self, text: str) -> str:
        glyphs, width = shape_text(text, Font.BOLD, self.tracking)
        size = min(self.size, math.radians(self.max_degrees) * self.radius / width)
        signed_radius = self.radius if self.side == "top" else -self.radius
        baseline_radius = signed_radius - size * CAP_HEIGHT / 2
        paths = []
        for glyph in glyphs:
            angle = (glyph.offset + glyph.advance / 2 - width / 2) * size / signed_radius
            cos, sin = math.cos(angle), math.sin(angle)
            half_advance = glyph.advance * size / 2
            origin_x = self.x + baseline_radius * sin - half_advance * cos
            origin_y = self.y - baseline_radius * cos - half_advance * sin
            matrix = (size * cos, size * sin, size * sin, -size * cos, origin_x, origin_y)
            paths.append(format_path(glyph.segments, matrix))
        return "".join(paths)


def shape_text(text: str, font: Font, tracking: float) -> tuple[list[Glyph], float]:
    """Return the kerned glyphs of the non-empty `text` and its width in em."""
    shaper = _load_shaper(font)
    buffer = uharfbuzz.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    uharfbuzz.shape(shaper, buffer, {"liga": False})
    glyphs, offset = [], 0.0
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
        advance = position.x_advance / shaper.face.upem
        glyphs.append(Glyph(_load_outline(font, info.codepoint), offset, advance))
        offset += advance + tracking
    return glyphs, offset - tracking


@cache
def _load_shaper(font: Font) -> uharfbuzz.Font:
    return uharfbuzz.Font(uharfbuzz.Face(read_font_file(font)))


@cache
def _load_outline(font: Font, glyph_id: int) -> list[Segment]:
    shaper = _load_shaper(font)
    segments: list[Segment] = []

    def add_segment(command: str, *arguments: float) -> None:
        # The last argument of each HarfBuzz callback is its unused state.
        values = [value / shaper.face.upem for value in arguments[:-1]]
        segments.append((command, list(zip(values[::2], values[1::2], strict=True))))

    # Without a quadratic callback, HarfBuzz converts quadratic curves to cubic ones.
    callbacks = uharfbuzz.DrawFuncs()
    callbacks.set_move_to_func(partial(add_segment, "M"))
    callbacks.set_line_to_func(partial(add_segment, "L"))
    callbacks.set_cubic_to_func(partial(add_segment, "C"))
    callbacks.set_close_path_func(partial(add_segment, "Z"))
    shaper.draw_glyph(glyph_id, callbacks)
    return segments

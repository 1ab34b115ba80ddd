"""The typeface of everything that the server prints: Roboto, licensed as in `typeface/OFL.txt`."""

import unicodedata
from enum import StrEnum
from functools import cache
from importlib.resources import files
from io import BytesIO

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont


class Font(StrEnum):
    MEDIUM = "Roboto-Medium"
    BOLD = "Roboto-Bold"


def read_font_file(font: Font) -> bytes:
    return (files("kerbnote.printing") / "typeface" / f"{font}.ttf").read_bytes()


@cache
def load_pdf_font(font: Font) -> TTFont:
    """Register `font` with ReportLab and return it. Pass its `fontName` to `Canvas.setFont`."""
    pdf_font = TTFont(font.value, BytesIO(read_font_file(font)))
    pdfmetrics.registerFont(pdf_font)
    return pdf_font


def find_unprintable_characters(text: str) -> list[str]:
    """Return the distinct characters of the NFC-normalized `text` that cannot be printed.

    Control characters are invisible, and combining marks can be stacked beyond a line's height,
    so both are unprintable even where the typeface has a glyph for them.
    """
    glyphs = load_pdf_font(Font.BOLD).face.charToGlyph
    return [
        character
        for character in dict.fromkeys(unicodedata.normalize("NFC", text))
        if ord(character) not in glyphs or unicodedata.category(character)[0] in "CM"
    ]

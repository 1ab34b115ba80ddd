"""A PDF of cut-out windscreen cards, each labelled with its vehicle outside the cut line."""

import io
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import mm
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from kerbnote.core.i18n import Language, translate
from kerbnote.printing.canvas import create_canvas
from kerbnote.printing.fonts import Font, find_unprintable_characters, load_pdf_font
from kerbnote.printing.qr import draw_qr_code

COLUMN_COUNT = 3
CARDS_PER_PAGE = 6
CARD_WIDTH = 60 * mm
CARD_HEIGHT = 90 * mm
CARD_GAP = 4 * mm
LABEL_HEIGHT = 20 * mm
QR_SIZE = 54 * mm
TEXT_WIDTH = CARD_WIDTH - 6 * mm
PAGE_MARGIN = 14 * mm
# The area common to A4 and US Letter, so that the cards print at full size on both.
PAGE_WIDTH, PAGE_HEIGHT = A4[0], LETTER[1]

INK = "#2A221C"
MUTED_INK = "#6B5E54"
ACCENT = "#B5421A"


@dataclass(frozen=True)
class CodeCard:
    nickname: str
    plate: str | None
    qr_url: str
    short_code: str


def render_code_sheet(cards: Sequence[CodeCard], *, fleet_name: str, language: Language) -> bytes:
    output = io.BytesIO()
    title = translate(language, "fleet.sheet.title", fleet=fleet_name)
    canvas = create_canvas(output, page_size=(PAGE_WIDTH, PAGE_HEIGHT), title=title)
    page_starts = range(0, len(cards), CARDS_PER_PAGE)
    left = (PAGE_WIDTH - COLUMN_COUNT * (CARD_WIDTH + CARD_GAP) + CARD_GAP) / 2
    top = PAGE_HEIGHT - PAGE_MARGIN - 10 * mm
    for page_number, start in enumerate(page_starts, start=1):
        footer = translate(language, "fleet.sheet.footer", page=page_number, pages=len(page_starts))
        _draw_page_text(canvas, title=title, footer=footer)
        for index, card in enumerate(cards[start : start + CARDS_PER_PAGE]):
            row_index, column_index = divmod(index, COLUMN_COUNT)
            canvas.saveState()
            canvas.translate(
                left + column_index * (CARD_WIDTH + CARD_GAP),
                top - (row_index + 1) * (CARD_HEIGHT + LABEL_HEIGHT),
            )
            _draw_card(canvas, card, language)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def replace_unprintable_characters(text: str) -> str:
    """Replace each run of characters that the typeface lacks with one ellipsis."""
    replacements = dict.fromkeys(map(ord, find_unprintable_characters(text)), "…")
    return re.sub("…+", "…", unicodedata.normalize("NFC", text).translate(replacements))


def _format_label_detail(card: CodeCard) -> str:
    """Return the plate, and the short code if the label alone may not identify the vehicle."""
    parts = [card.plate] if card.plate else []
    if find_unprintable_characters(card.nickname + (card.plate or "")):
        parts.append(card.short_code)
    return " · ".join(parts)


def _draw_page_text(canvas: Canvas, *, title: str, footer: str) -> None:
    bold, medium = load_pdf_font(Font.BOLD), load_pdf_font(Font.MEDIUM)
    width = PAGE_WIDTH - 2 * PAGE_MARGIN
    top = PAGE_HEIGHT - PAGE_MARGIN - 5 * mm
    _draw_line(canvas, title, bold, 16, INK, x=PAGE_WIDTH / 2, y=top, width=width)
    _draw_line(canvas, footer, medium, 9, MUTED_INK, x=PAGE_WIDTH / 2, y=PAGE_MARGIN, width=width)


def _draw_card(canvas: Canvas, card: CodeCard, language: Language) -> None:
    """Draw `card` with the lower left corner of its cut line at the origin."""
    bold, medium = load_pdf_font(Font.BOLD), load_pdf_font(Font.MEDIUM)
    _draw_line(canvas, card.nickname, bold, 12, INK, y=CARD_HEIGHT + 7.5 * mm)
    _draw_line(canvas, _format_label_detail(card), medium, 10, MUTED_INK, y=CARD_HEIGHT + 2.5 * mm)

    canvas.setStrokeColor(MUTED_INK)
    canvas.setLineWidth(0.5)
    canvas.setDash(3, 3)
    canvas.roundRect(0, 0, CARD_WIDTH, CARD_HEIGHT, 4 * mm)

    _draw_line(canvas, translate(language, "fleet.sheet.headline"), bold, 13, INK, y=80.5 * mm)
    _draw_line(canvas, translate(language, "fleet.sheet.action"), medium, 10, INK, y=75 * mm)
    draw_qr_code(canvas, card.qr_url, x=(CARD_WIDTH - QR_SIZE) / 2, y=18.5 * mm, size=QR_SIZE)
    _draw_line(canvas, card.short_code, bold, 13, INK, y=13.5 * mm)
    _draw_line(canvas, "Kerbnote", bold, 10, ACCENT, y=6 * mm)


def _draw_line(
    canvas: Canvas,
    text: str,
    font: TTFont,
    size: float,
    colour: str,
    *,
    x: float = CARD_WIDTH / 2,
    y: float,
    width: float = TEXT_WIDTH,
) -> None:
    """Centre `text` on `x`, reducing `size` until it fits in `width`."""
    printable_text = replace_unprintable_characters(text)
    natural_width = font.stringWidth(printable_text, size)
    canvas.setFont(font.fontName, size * width / max(width, natural_width))
    canvas.setFillColor(colour)
    canvas.drawCentredString(x, y, printable_text)

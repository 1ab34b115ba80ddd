"""QR codes as vector paths."""

import re
from dataclasses import dataclass

import segno
from reportlab.pdfgen.canvas import Canvas

from kerbnote.printing.paths import convert_to_pdf_operators

QUIET_ZONE_MODULES = 4
# Scoring all eight masks is four fifths of the encoding time. Every mask is valid, and a random
# token leaves no regular pattern for the scoring to avoid.
MASK_PATTERN = 2
DARK_RUN = re.compile(rb"\x01+")


@dataclass(frozen=True, slots=True)
class QrCode:
    """The dark modules as path data in module units, in a square that includes the quiet zone."""

    path: str
    side_modules: int


def encode_qr_code(url: str) -> QrCode:
    matrix = segno.make_qr(url, error="m", mask=MASK_PATTERN).matrix
    rectangles = []
    for top, row in enumerate(matrix, start=QUIET_ZONE_MODULES):
        for run in DARK_RUN.finditer(row):
            left, right = run.start() + QUIET_ZONE_MODULES, run.end() + QUIET_ZONE_MODULES
            rectangles.append(f"M{left} {top}L{right} {top}L{right} {top + 1}L{left} {top + 1}Z")
    return QrCode(path="".join(rectangles), side_modules=len(matrix) + 2 * QUIET_ZONE_MODULES)


def draw_qr_code(canvas: Canvas, url: str, *, x: float, y: float, size: float) -> None:
    """Draw `url` in a white square of side `size` whose lower left corner is (`x`, `y`).

    The square includes the quiet zone.
    """
    qr_code = encode_qr_code(url)
    module_size = size / qr_code.side_modules
    canvas.saveState()
    canvas.setFillGray(1)
    canvas.rect(x, y, size, size, stroke=0, fill=1)
    canvas.transform(module_size, 0, 0, -module_size, x, y + size)
    canvas.setFillGray(0)
    canvas.addLiteral(f"{convert_to_pdf_operators(qr_code.path)} f")
    canvas.restoreState()

"""QR codes as vector paths."""

import re
from dataclasses import dataclass
from functools import lru_cache

import segno
from reportlab.pdfgen.canvas import Canvas

QUIET_ZONE_MODULES = 4
# Scoring all eight masks is four fifths of the encoding time. Every mask is valid, and a random
# token leaves no regular pattern for the scoring to avoid.
MASK_PATTERN = 2
DARK_RUN = re.compile(rb"\x01+")


@dataclass(frozen=True, slots=True)
class QrCode:
    """A square of `side_modules` modules, quiet zone included, with the y axis down."""

    side_modules: int
    # The (left, top, width) of each horizontal run of dark modules.
    dark_runs: list[tuple[int, int, int]]

    def format_svg_path(self) -> str:
        return "".join(f"M{left} {top}h{width}v1h-{width}z" for left, top, width in self.dark_runs)

    def format_pdf_operators(self) -> str:
        return "".join(f"{left} {top} {width} 1 re\n" for left, top, width in self.dark_runs)


# An order's preview, PDF and response each draw the same code.
@lru_cache(maxsize=64)
def encode_qr_code(url: str) -> QrCode:
    matrix = segno.make_qr(url, error="m", mask=MASK_PATTERN).matrix
    return QrCode(
        side_modules=len(matrix) + 2 * QUIET_ZONE_MODULES,
        dark_runs=[
            (run.start() + QUIET_ZONE_MODULES, top, len(run[0]))
            for top, row in enumerate(matrix, start=QUIET_ZONE_MODULES)
            for run in DARK_RUN.finditer(row)
        ],
    )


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
    # Grey prints with black ink alone, so misregistration cannot blur the modules.
    canvas.setFillGray(0)
    canvas.addLiteral(f"{qr_code.format_pdf_operators()}f")
    canvas.restoreState()

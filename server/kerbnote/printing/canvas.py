from typing import BinaryIO

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from kerbnote.printing.fonts import Font, load_pdf_font

# ASCII85 makes streams a quarter larger, and ReportLab encodes it in pure Python.
rl_config.useA85 = 0


def create_canvas(output: BinaryIO, *, page_size: tuple[float, float], title: str) -> Canvas:
    """Start a PDF that refers to no font other than the embedded typeface."""
    canvas = Canvas(output, pagesize=page_size, initialFontName=load_pdf_font(Font.MEDIUM).fontName)
    canvas.setTitle(title)
    canvas.setAuthor("Kerbnote")
    return canvas

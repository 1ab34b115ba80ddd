"""Print-ready PDFs: one sticker a page, with bleed, crop marks and a cut contour."""

from collections.abc import Iterable
from typing import BinaryIO

from reportlab.lib.colors import CMYKColorSep, HexColor
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from kerbnote.printing.canvas import create_canvas
from kerbnote.printing.fonts import Font, load_pdf_font
from kerbnote.printing.paths import convert_to_pdf_operators
from kerbnote.printing.qr import draw_qr_code
from kerbnote.stickers.artwork.design import (
    Design,
    PrintedCode,
    create_base_layers,
    create_label_layer,
)
from kerbnote.stickers.artwork.layers import BLEED_MM, Layer, Template
from kerbnote.stickers.artwork.palettes import PALETTES, Palette
from kerbnote.stickers.artwork.templates import TEMPLATES

MARGIN_MM = 12
CROP_MARK_OFFSETS_MM = (BLEED_MM + 1, BLEED_MM + 6)
HAIRLINE_MM = 0.09
# Print-and-cut software cuts along the spot colour of this name and does not print it.
CUT_CONTOUR = CMYKColorSep(0, 1, 0, 0, spotName="CutContour")
SHARED_FORM = "shared"


def write_sticker_pdf(
    output: BinaryIO, *, design: Design, codes: Iterable[PrintedCode], title: str
) -> None:
    """Write one page for each of `codes`. `title` is printed in each page's margin."""
    template, palette = TEMPLATES[design.template], PALETTES[design.background]
    canvas = create_canvas(output, page_size=_get_box(template, MARGIN_MM)[2:], title=title)
    canvas.setTrimBox(_get_box(template, 0))
    canvas.setBleedBox(_get_box(template, BLEED_MM))

    # What every page shares is stored once. The form's box clips it to the bleed.
    canvas.beginForm(SHARED_FORM, *_get_box(template, BLEED_MM))  # type: ignore[arg-type]
    _use_artwork_coordinates(canvas, template)
    label = create_label_layer(design.template, design.language, design.label)
    _draw_layers(canvas, (*create_base_layers(design.template, design.language), label), palette)
    canvas.endForm()

    for page_number, code in enumerate(codes, start=1):
        canvas.doForm(SHARED_FORM)
        canvas.setFont(load_pdf_font(Font.MEDIUM).fontName, 6)
        canvas.drawString((MARGIN_MM + 2) * mm, 4 * mm, f"{title} / {page_number}")
        draw_qr_code(
            canvas,
            code.url,
            x=(MARGIN_MM + template.qr_code.x) * mm,
            y=(MARGIN_MM + template.height - template.qr_code.y - template.qr_code.size) * mm,
            size=template.qr_code.size * mm,
        )
        _use_artwork_coordinates(canvas, template)
        _draw_layers(canvas, [template.short_code.create_layer(code.short_code)], palette)
        _draw_cut_marks(canvas, template)
        canvas.showPage()
    canvas.save()


def _get_box(template: Template, outset: float) -> tuple[float, float, float, float]:
    """Return the trimmed sticker grown by `outset` millimetres, as a PDF rectangle in points."""
    return (
        (MARGIN_MM - outset) * mm,
        (MARGIN_MM - outset) * mm,
        (MARGIN_MM + template.width + outset) * mm,
        (MARGIN_MM + template.height + outset) * mm,
    )


def _use_artwork_coordinates(canvas: Canvas, template: Template) -> None:
    canvas.transform(mm, 0, 0, -mm, MARGIN_MM * mm, (MARGIN_MM + template.height) * mm)


def _draw_layers(canvas: Canvas, layers: Iterable[Layer], palette: Palette) -> None:
    for layer in layers:
        canvas.saveState()
        if layer.stroke_width:
            canvas.setStrokeColor(HexColor(palette[layer.paint]))
            canvas.setLineWidth(layer.stroke_width)
            canvas.setLineCap(1)
            canvas.setLineJoin(1)
        else:
            canvas.setFillColor(HexColor(palette[layer.paint]))
        operator = "S" if layer.stroke_width else "f"
        canvas.addLiteral(f"{convert_to_pdf_operators(layer.path)} {operator}")
        canvas.restoreState()


def _draw_cut_marks(canvas: Canvas, template: Template) -> None:
    near, far = CROP_MARK_OFFSETS_MM
    canvas.setLineWidth(HAIRLINE_MM)
    for x, direction_x in ((0, -1), (template.width, 1)):
        for y, direction_y in ((0, -1), (template.height, 1)):
            canvas.line(x + direction_x * near, y, x + direction_x * far, y)
            canvas.line(x, y + direction_y * near, x, y + direction_y * far)
    canvas.setStrokeColor(CUT_CONTOUR)
    canvas.setStrokeOverprint(True)
    canvas.addLiteral(f"{convert_to_pdf_operators(template.cut_path)} S")

from io import BytesIO

import pypdfium2
import pytest
import zxingcpp
from PIL import ImageChops

from kerbnote.core.i18n import Language
from kerbnote.printing.fonts import find_unprintable_characters
from kerbnote.stickers.artwork.design import MAX_LABEL_LENGTH, Design, PrintedCode
from kerbnote.stickers.artwork.palettes import PALETTES, Paint, StickerBackground
from kerbnote.stickers.artwork.pdf import write_sticker_pdf
from kerbnote.stickers.artwork.templates import StickerTemplate
from tests.support.contrast import compute_contrast_ratio

CODE = PrintedCode("https://kerbnote.example/s/aB3dEfGhIjKlMnOpQrStUv", "7K4M-Q2XD")
ACCENTED_LABEL = "ÀÉÎÕÜ Ångström Żółć ÇÑŠß"
WIDEST_LABEL = "Ŵ" * MAX_LABEL_LENGTH
DOTS_PER_MM = 300 / 25.4


def render_pdf(
    template=StickerTemplate.CLASSIC,
    background=StickerBackground.BLACK,
    label="",
    language=Language.EN,
    code=CODE,
):
    output = BytesIO()
    design = Design(template, background, language, label)
    write_sticker_pdf(output, design=design, codes=[code], title="Test")
    return output.getvalue()


def rasterize(pdf, dots_per_inch=300):
    return pypdfium2.PdfDocument(pdf)[0].render(scale=dots_per_inch / 72).to_pil().convert("RGB")


def convert_to_millimetres(box):
    return [round(value / 72 * 25.4) for value in box]


@pytest.mark.parametrize("label", [ACCENTED_LABEL, WIDEST_LABEL])
@pytest.mark.parametrize("background", [StickerBackground.WHITE, StickerBackground.BLACK])
@pytest.mark.parametrize("template", StickerTemplate)
def test_qr_code_decodes_at_print_size_with_a_four_module_quiet_zone(template, background, label):
    image = rasterize(render_pdf(template, background, label))

    [barcode] = zxingcpp.read_barcodes(image)

    assert len(label) == MAX_LABEL_LENGTH
    assert barcode.text == CODE.url
    top_left, bottom_right = barcode.position.top_left, barcode.position.bottom_right
    symbol_modules = 33
    margin = int(4 * (bottom_right.x - top_left.x) / symbol_modules) - 1
    left, top, right, bottom = top_left.x, top_left.y, bottom_right.x, bottom_right.y
    image.paste("white", (left - 2, top - 2, right + 2, bottom + 2))
    quiet_zone = image.crop((left - margin, top - margin, right + margin, bottom + margin))
    assert quiet_zone.convert("L").getextrema() == (255, 255)


@pytest.mark.parametrize("template", StickerTemplate)
def test_qr_code_of_a_long_public_url_decodes_at_low_resolution(template):
    code = PrintedCode(f"https://{'alerts.' * 8}example/s/aB3dEfGhIjKlMnOpQrStUv", "7K4M-Q2XD")

    [barcode] = zxingcpp.read_barcodes(rasterize(render_pdf(template, code=code), 100))

    assert barcode.text == code.url


@pytest.mark.parametrize("template", StickerTemplate)
def test_widest_label_stays_three_millimetres_inside_the_trim(template):
    short, wide = (rasterize(render_pdf(template, label=label)) for label in (".", WIDEST_LABEL))

    left, top, right, bottom = ImageChops.difference(short, wide).getbbox()

    distances = (left, top, wide.width - right, wide.height - bottom)
    assert min(distances) / DOTS_PER_MM >= 12 + 3


def test_page_declares_the_trim_and_a_three_millimetre_bleed():
    page = pypdfium2.PdfDocument(render_pdf(StickerTemplate.CLASSIC))[0]

    assert convert_to_millimetres(page.get_trimbox()) == [12, 12, 82, 117]
    assert convert_to_millimetres(page.get_bleedbox()) == [9, 9, 85, 120]


def test_background_fills_the_bleed():
    image = rasterize(render_pdf(background=StickerBackground.BLUE))

    assert image.getpixel((int(9.3 * DOTS_PER_MM), int(40 * DOTS_PER_MM))) == (0x24, 0x56, 0xA8)


def test_crop_marks_align_with_the_trim():
    image = rasterize(render_pdf(background=StickerBackground.WHITE)).convert("L")

    row = int(5 * DOTS_PER_MM)
    dark_columns = [x for x in range(image.width) if image.getpixel((x, row)) < 200]

    assert {round(x / DOTS_PER_MM) for x in dark_columns} == {12, 82}


def test_pdf_has_a_cut_contour_and_no_raster_image():
    pdf = render_pdf()

    assert b"/Separation /CutContour" in pdf
    assert b"/Subtype /Image" not in pdf


@pytest.mark.parametrize("language", [Language.ES, Language.DE, Language.FR])
@pytest.mark.parametrize("template", StickerTemplate)
def test_captions_are_printed_in_the_design_language(template, language):
    english = rasterize(render_pdf(template, label="A"), 50)
    translated = rasterize(render_pdf(template, label="A", language=language), 50)

    assert ImageChops.difference(english, translated).getbbox() is not None


@pytest.mark.parametrize(
    ("text", "ground"),
    [
        (Paint.ON_BACKGROUND, Paint.BACKGROUND),
        (Paint.ON_BACKGROUND, Paint.SHADE),
        (Paint.ON_ACCENT, Paint.ACCENT),
    ],
)
@pytest.mark.parametrize("background", StickerBackground)
def test_text_contrast_is_at_least_4_5(background, text, ground):
    palette = PALETTES[background]

    assert compute_contrast_ratio(palette[text], palette[ground]) >= 4.5


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ελένη Жанна Nguyễn", []),
        ("Cafe\u0301", []),
        ("車 🚗 車", ["車", "🚗"]),
        ("a\u200bb", ["\u200b"]),
        ("x\u0301\u0301", ["\u0301"]),
    ],
)
def test_find_unprintable_characters(text, expected):
    assert find_unprintable_characters(text) == expected

"""The background colours of a sticker, each with the colours that are legible on it."""

from enum import StrEnum


class StickerBackground(StrEnum):
    ORANGE = "orange"
    RED = "red"
    PURPLE = "purple"
    BLUE = "blue"
    TEAL = "teal"
    GREEN = "green"
    YELLOW = "yellow"
    WHITE = "white"
    BLACK = "black"


class Paint(StrEnum):
    """The role of a layer's colour."""

    BACKGROUND = "background"
    ON_BACKGROUND = "onBackground"
    SHADE = "shade"
    ACCENT = "accent"
    ON_ACCENT = "onAccent"
    PAPER = "paper"
    CODE = "code"


Palette = dict[Paint, str]

WHITE = "#FFFFFF"
BLACK = "#000000"
INK = "#2A221C"
YELLOW = "#FFD24A"


def _create_palette(
    background: str, *, shade: str, text: str = WHITE, accent: str = YELLOW, on_accent: str = INK
) -> Palette:
    return {
        Paint.BACKGROUND: background,
        Paint.ON_BACKGROUND: text,
        Paint.SHADE: shade,
        Paint.ACCENT: accent,
        Paint.ON_ACCENT: on_accent,
        Paint.PAPER: WHITE,
        Paint.CODE: BLACK,
    }


PALETTES = {
    StickerBackground.ORANGE: _create_palette("#B5421A", shade="#8F3212"),
    StickerBackground.RED: _create_palette("#B3262B", shade="#861A1F", accent="#FFE3D3"),
    StickerBackground.PURPLE: _create_palette("#5B4199", shade="#432E75", accent="#FFC2DA"),
    StickerBackground.BLUE: _create_palette("#2456A8", shade="#183C7C"),
    StickerBackground.TEAL: _create_palette("#1A6A70", shade="#104C52", accent="#FFC48A"),
    StickerBackground.GREEN: _create_palette("#1F6B4B", shade="#144D36", accent="#D6F08C"),
    StickerBackground.BLACK: _create_palette("#161618", shade="#38383E", accent="#FFA726"),
    StickerBackground.YELLOW: _create_palette(
        YELLOW, shade="#F2B62E", text=INK, accent=INK, on_accent=WHITE
    ),
    StickerBackground.WHITE: _create_palette(
        WHITE, shade="#EFE4DB", text=INK, accent="#B5421A", on_accent=WHITE
    ),
}

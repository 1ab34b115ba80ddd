"""A customer's choices, and the layers that they produce."""

from dataclasses import dataclass
from functools import cache

from kerbnote.core.i18n import Language, translate
from kerbnote.stickers.artwork.layers import Layer
from kerbnote.stickers.artwork.palettes import StickerBackground
from kerbnote.stickers.artwork.templates import TEMPLATES, StickerTemplate

MAX_LABEL_LENGTH = 24


@dataclass(frozen=True, slots=True)
class Design:
    template: StickerTemplate
    background: StickerBackground
    language: Language
    label: str = ""


@dataclass(frozen=True, slots=True)
class PrintedCode:
    url: str
    # Formatted for reading, as in 7K4M-Q2XD.
    short_code: str


@cache
def create_base_layers(template: StickerTemplate, language: Language) -> tuple[Layer, ...]:
    """Return the layers under the code and the label, which all stickers of a template share."""
    return TEMPLATES[template].create_background(), *TEMPLATES[template].create_decoration(language)


def create_label_layer(template: StickerTemplate, language: Language, label: str) -> Layer:
    text = label or translate(language, "stickers.artwork.default_label")
    return TEMPLATES[template].label.create_layer(text)

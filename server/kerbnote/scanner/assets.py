"""Stylesheets and scripts, inlined so that a page is one request."""

import base64
import hashlib
import re
from dataclasses import asdict, dataclass
from functools import cache
from importlib.resources import files

from markupsafe import Markup

from kerbnote.scanner.themes import THEMES, ColorScheme, Palette

_COMMENT_OR_INDENTATION = re.compile(r"/\*.*?\*/|\n\s*", re.DOTALL)


@dataclass(frozen=True)
class InlineAsset:
    source: Markup
    csp_source: str


@cache
def build_stylesheet(theme_id: int, color_scheme: ColorScheme | None) -> InlineAsset:
    """Build the CSS of `theme_id`. With `color_scheme=None` it follows the browser's setting."""
    theme = THEMES[theme_id]
    light = _format_palette(theme.light, ColorScheme.LIGHT)
    dark = _format_palette(theme.dark, ColorScheme.DARK)
    palettes = {
        None: f"{light}@media (prefers-color-scheme: dark){{{dark}}}",
        ColorScheme.LIGHT: light,
        ColorScheme.DARK: dark,
    }
    names = ("page", "form", "result", f"themes/{theme.name}")
    layout = "".join(_read_source(f"styles/{name}.css") for name in names)
    return _create_asset(palettes[color_scheme] + layout)


@cache
def load_script(name: str) -> InlineAsset:
    return _create_asset(_read_source(f"scripts/{name}.js"))


def _format_palette(palette: Palette, color_scheme: ColorScheme) -> str:
    properties = "".join(
        f"--{name.replace('_', '-')}:{color};" for name, color in asdict(palette).items()
    )
    return f":root{{color-scheme:{color_scheme};{properties}}}"


def _read_source(path: str) -> str:
    """Read `path` as one line, which requires block comments and explicit semicolons in it."""
    source = (files("kerbnote.scanner") / path).read_text(encoding="utf-8")
    return _COMMENT_OR_INDENTATION.sub(" ", source)


def _create_asset(source: str) -> InlineAsset:
    digest = base64.b64encode(hashlib.sha256(source.encode()).digest()).decode()
    return InlineAsset(source=Markup(source), csp_source=f"'sha256-{digest}'")

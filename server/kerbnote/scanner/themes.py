"""The page themes. Each has two palettes here and its layout in `styles/themes/<name>.css`."""

from dataclasses import dataclass
from enum import StrEnum


class ThemeName(StrEnum):
    CLASSIC = "classic"
    ROADWORKS = "roadworks"
    MOTORWAY = "motorway"
    HERITAGE = "heritage"
    NEON = "neon"
    BLOSSOM = "blossom"


class ColorScheme(StrEnum):
    LIGHT = "light"
    DARK = "dark"


@dataclass(frozen=True)
class Palette:
    """CSS custom properties. `text`, `muted` and `primary` are drawn on both backgrounds."""

    background: str
    surface: str
    border: str
    text: str
    muted: str
    primary: str
    on_primary: str


@dataclass(frozen=True)
class Theme:
    name: ThemeName
    light: Palette
    dark: Palette


# Vehicles store the index as `theme_id`, so append only.
THEMES = (
    Theme(
        ThemeName.CLASSIC,
        Palette("#f2f2f7", "#fcf8f5", "#e3dfdf", "#3f352d", "#6b5e54", "#b5421a", "#ffffff"),
        Palette("#121212", "#252224", "#464345", "#ffffff", "#bdb3ad", "#ffa726", "#21160c"),
    ),
    Theme(
        ThemeName.ROADWORKS,
        Palette("#ffd21f", "#fffbe8", "#161616", "#161616", "#453a08", "#161616", "#ffd21f"),
        Palette("#141414", "#242424", "#77734f", "#ffffff", "#d6d0b0", "#ffd21f", "#161616"),
    ),
    Theme(
        ThemeName.MOTORWAY,
        Palette("#e4edf8", "#ffffff", "#c3d3e8", "#0e2240", "#42587a", "#0b4ea8", "#ffffff"),
        Palette("#07152b", "#10264a", "#27446f", "#ffffff", "#adc3e4", "#8cc0ff", "#06182f"),
    ),
    Theme(
        ThemeName.HERITAGE,
        Palette("#efe6d0", "#faf5e6", "#b39a5e", "#1b3326", "#55573c", "#14502f", "#faf5e6"),
        Palette("#0c2419", "#143324", "#7d6f40", "#f7f0dc", "#c5c4a5", "#e2c275", "#12281c"),
    ),
    Theme(
        ThemeName.NEON,
        Palette("#ece5ff", "#faf8ff", "#0a8b9e", "#22104d", "#0a5c6b", "#7a16d6", "#ffffff"),
        Palette("#0d0524", "#190c3b", "#1fb5cc", "#f6f0ff", "#7fe9f7", "#ff6ee0", "#1b0320"),
    ),
    Theme(
        ThemeName.BLOSSOM,
        Palette("#ffe3ea", "#fffafb", "#f6c3d1", "#54192e", "#80425a", "#b81d5b", "#ffffff"),
        Palette("#2b101d", "#431b2f", "#642c47", "#fff0f5", "#e9b8ca", "#ff9fc2", "#3a0b20"),
    ),
)

"""The drawings on the stickers."""

from kerbnote.printing.paths import normalize_path, trace_circle
from kerbnote.stickers.artwork.layers import Layer
from kerbnote.stickers.artwork.palettes import Paint

# Line drawings in a 24-unit square.
HEADLIGHT = (
    "M12.5 5.5C23 5.5 23 18.5 12.5 18.5C11 15 11 9 12.5 5.5Z"
    "M8 7L3 8.5M7.5 11.3L2.5 12.8M8 15.6L3 17.1"
)
PARKING = "M8.5 19.5V4.5H13A4.6 4.6 0 0 1 13 13.7H8.5"
TYRE = (
    "M7 4.5C7 8 4 9 4 13C4 16 5.5 18 7 19.5H17C18.5 18 20 16 20 13C20 9 17 8 17 4.5"
    "M12 7V12.5M12 15.9V16"
)
BELL = "M4.5 17H19.5L17.5 14V10A5.5 5.5 0 0 0 6.5 10V14ZM10.5 20.5H13.5M12 3V4.5"

# A hatchback facing right, 100 units long, standing on y = 44.
CAR_BODY = (
    "M3 36C1 36 0 34.5 0 32.5V22C0 19 1.5 17 3 15L11 4.5C13.5 1.3 17 0 22 0H50"
    "C55 0 58.5 1.3 62 4.5L74 15.5L91 19C97 20.3 100 23.5 100 28V32.5"
    "C100 34.5 99 36 97 36Z"
)
CAR_WINDOWS = (
    "M10 15.5L15.5 7.7C17 5.5 19 4.5 22 4.5H35V15.5ZM39 4.5H50C54 4.5 56.5 5.5 59 7.7L67.5 15.5Z"
)
CAR_HEADLIGHT = "M89 22.5H94C96 22.5 97.5 24.5 97.5 26.5H92C90 26.5 89 24.5 89 22.5Z"
CAR_LIGHT_RAYS = "M106 19L113 16M107 25H115M106 31L113 34"


def create_pictogram(drawing: str, *, x: float, y: float, radius: float) -> list[Layer]:
    """Return `drawing` on a disc whose centre is (`x`, `y`)."""
    scale = radius / 17
    path = normalize_path(drawing, x=x - 12 * scale, y=y - 12 * scale, scale=scale)
    return [
        Layer(trace_circle(x, y, radius), Paint.SHADE),
        Layer(path, Paint.ON_BACKGROUND, stroke_width=2 * scale),
    ]


def create_car(*, left: float, ground: float, length: float) -> list[Layer]:
    """Return a parked car with its headlights on."""
    scale = length / 100
    top = ground - 44 * scale

    def trace_part(drawing: str) -> str:
        return normalize_path(drawing, x=left, y=top, scale=scale)

    def trace_wheels(radius: float) -> str:
        return "".join(
            trace_circle(left + axle * scale, top + 34.5 * scale, radius * scale)
            for axle in (21, 78)
        )

    return [
        Layer(trace_part(CAR_BODY), Paint.ACCENT),
        Layer(trace_part(CAR_WINDOWS), Paint.BACKGROUND),
        Layer(trace_part(CAR_HEADLIGHT), Paint.PAPER),
        Layer(trace_part(CAR_LIGHT_RAYS), Paint.ON_BACKGROUND, stroke_width=2.2 * scale),
        Layer(trace_wheels(9.5), Paint.CODE),
        Layer(trace_wheels(4.2), Paint.PAPER),
    ]

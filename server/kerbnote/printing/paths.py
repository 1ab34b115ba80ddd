"""Vector paths as SVG path data with absolute `M`, `L`, `C` and `Z` commands only.

These four commands map one to one onto PDF operators, so the same data is drawn on screen and in
print. The y axis points down.
"""

import re
from collections.abc import Iterable, Sequence
from itertools import islice

from reportlab.graphics.svgpath import SvgPath

Point = tuple[float, float]
Segment = tuple[str, Sequence[Point]]
# The affine matrix (a, b, c, d, e, f) of SVG and PDF.
Matrix = tuple[float, float, float, float, float, float]

IDENTITY: Matrix = (1, 0, 0, 1, 0, 0)
COMMAND = re.compile(r"([MLCZ])([^MLCZ]*)")
PDF_OPERATORS = {"M": "m", "L": "l", "C": "c", "Z": "h"}
# Each command and its point count, indexed by ReportLab's operator code.
REPORTLAB_COMMANDS = (("M", 1), ("L", 1), ("C", 3), ("Z", 0))


def format_path(segments: Iterable[Segment], matrix: Matrix = IDENTITY) -> str:
    a, b, c, d, e, f = matrix
    return "".join(
        command + " ".join(f"{a * x + c * y + e:.2f} {b * x + d * y + f:.2f}" for x, y in points)
        for command, points in segments
    )


def normalize_path(svg_path: str, *, x: float = 0, y: float = 0, scale: float = 1) -> str:
    """Convert any SVG path data, scaled by `scale` and then moved by (`x`, `y`)."""
    path = SvgPath(svg_path)
    points = zip(path.points[::2], path.points[1::2], strict=True)
    commands = (REPORTLAB_COMMANDS[int(operator)] for operator in path.operators)
    segments = [(command, list(islice(points, count))) for command, count in commands]
    return format_path(segments, (scale, 0, 0, scale, x, y))


def trace_polygon(*points: Point) -> str:
    return format_path([("M", points[:1]), *(("L", [point]) for point in points[1:]), ("Z", [])])


def trace_rectangle(x: float, y: float, width: float, height: float, radius: float = 0) -> str:
    if not radius:
        return trace_polygon((x, y), (x + width, y), (x + width, y + height), (x, y + height))
    arc = f"A{radius} {radius} 0 0 1"
    return normalize_path(
        f"M{radius} 0H{width - radius}{arc} {width} {radius}"
        f"V{height - radius}{arc} {width - radius} {height}"
        f"H{radius}{arc} 0 {height - radius}V{radius}{arc} {radius} 0Z",
        x=x,
        y=y,
    )


def trace_circle(centre_x: float, centre_y: float, radius: float) -> str:
    return normalize_path(
        "M0 -1A1 1 0 0 1 0 1A1 1 0 0 1 0 -1Z", x=centre_x, y=centre_y, scale=radius
    )


def convert_to_pdf_operators(path: str) -> str:
    return "\n".join(
        f"{operands} {PDF_OPERATORS[command]}" for command, operands in COMMAND.findall(path)
    )

"""The WCAG contrast ratio of two CSS colours."""

from PIL import ImageColor


def compute_contrast_ratio(first_color, second_color):
    darker, lighter = sorted(map(_compute_luminance, (first_color, second_color)))
    return (lighter + 0.05) / (darker + 0.05)


def _compute_luminance(color):
    channels = [value / 255 for value in ImageColor.getrgb(color)]
    red, green, blue = [
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    ]
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue

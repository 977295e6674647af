"""Lays out the text of `write` as Tk does, with estimated font metrics."""

import re
from typing import NamedTuple

from .canvas import encode_number
from .errors import TurtleGraphicsError
from .vector import Point

_MAX_TEXT_LENGTH = 1_000
_DEFAULT_POINT_SIZE = 10
_PIXELS_PER_POINT = 96 / 72

# As multiples of the font size.
_LINE_HEIGHT = 1.15
_DESCENT = 0.22

# The fraction of the text's width that lies left of the turtle.
_ALIGNMENTS = {"left": 0, "center": 0.5, "right": 1}

_STYLES = {"normal", "bold", "roman", "italic", "underline", "overstrike"}
_FAMILY_PATTERNS = {
    "monospace": "courier|mono|consol|menlo",
    "serif": "times|georgia|garamond|palatino|^serif",
}


class _Font(NamedTuple):
    family: str
    pixel_size: float
    styles: list[str]


def _classify_family(name: str) -> str:
    for family, pattern in _FAMILY_PATTERNS.items():
        if re.search(pattern, name, re.IGNORECASE):
            return family
    return "sans-serif"


def _parse_font(font: object) -> _Font:
    """Parse `("Arial", 12, "bold")` or `"Arial 12 bold"`."""
    fields = font if isinstance(font, tuple | list) else str(font).split()
    name, *options = [str(field) for field in fields] or [""]
    size_text, *style_texts = options or ["0"]
    if not re.fullmatch(r"-?\d+", size_text):
        raise TurtleGraphicsError(f'expected integer but got "{size_text}"')
    styles = " ".join(style_texts).split()
    for style in styles:
        if style not in _STYLES:
            raise TurtleGraphicsError(f'unknown font style "{style}"')
    size = int(size_text) or _DEFAULT_POINT_SIZE
    # A negative size is in pixels.
    pixel_size = -size if size < 0 else size * _PIXELS_PER_POINT
    return _Font(_classify_family(name), pixel_size, styles)


def _estimate_character_width(character: str, font: _Font) -> float:
    if character >= "\N{HORIZONTAL ELLIPSIS}":
        # Symbols, East Asian scripts and emoji.
        return 1.1
    if font.family == "monospace":
        return 0.6
    if character in " !',.:;Ifijlrt":
        width = 0.27
    elif character in "MWmw":
        width = 0.84
    else:
        width = 0.69 if character.isupper() else 0.55
    return width * 1.08 if "bold" in font.styles else width


def _estimate_width(line: str, font: _Font) -> float:
    widths = (_estimate_character_width(character, font) for character in line)
    return font.pixel_size * sum(widths)


def lay_out_text(
    text: str, origin: Point, align: str, font_description: object
) -> tuple[list[dict[str, object]], float]:
    """Return a label for each line above `origin`, and the right edge's x."""
    alignment = _ALIGNMENTS[align.lower()]
    font = _parse_font(font_description)
    lines = text[:_MAX_TEXT_LENGTH].expandtabs().split("\n")
    widths = [_estimate_width(line, font) for line in lines]
    left = origin[0] - alignment * max(widths)
    labels: list[dict[str, object]] = []
    for index, (line, width) in enumerate(zip(lines, widths, strict=True)):
        rise = _DESCENT + _LINE_HEIGHT * (len(lines) - 1 - index)
        label = {
            "text": line,
            "x": encode_number(left + alignment * width),
            "y": encode_number(origin[1] - rise * font.pixel_size),
            "width": encode_number(width),
            "alignment": alignment,
            "fontFamily": font.family,
            "fontSize": encode_number(font.pixel_size),
            "isBold": "bold" in font.styles,
            "isItalic": "italic" in font.styles,
        }
        if line.strip():
            labels.append(label)
    return labels, left + max(widths)

"""Colours. A colour string is a Tk name, a hex code, or "" for transparent."""

import re
from functools import lru_cache
from typing import cast

from .color_names import HEX_DIGITS_BY_NAME
from .errors import TurtleGraphicsError
from .settings import settings

type Color = str | tuple[float, ...]

_HEX_PATTERN = re.compile(r"#(?:[0-9a-fA-F]{3}){1,4}")

# For a float channel, `%` raises the same TypeError as on a desktop.
_HEX_FORMAT = "#%02x%02x%02x"


@lru_cache
def encode_color(color: str) -> str | None:
    """Return `color` as #rrggbb, or None if it is transparent or unknown."""
    if not _HEX_PATTERN.fullmatch(color):
        digits = HEX_DIGITS_BY_NAME.get(color.lower().replace(" ", ""))
        return digits and f"#{digits}"
    if len(color) == len("#rrggbb"):
        return color.lower()
    width = len(color) // 3
    starts = range(1, len(color), width)
    channels = [(color[start : start + width] * 2)[:2] for start in starts]
    return f"#{''.join(channels)}".lower()


def parse_color(*arguments: object) -> str:
    """Return the colour string for a string, a triple or three numbers."""
    color = arguments[0] if len(arguments) == 1 else arguments
    if isinstance(color, str):
        if color and encode_color(color) is None:
            raise TurtleGraphicsError(f"bad color string: {color}")
        return color
    try:
        red, green, blue = cast("tuple[float, ...]", color)
    except TypeError, ValueError:
        raise TurtleGraphicsError(f"bad color arguments: {color}") from None
    if settings.color_mode == 1.0:
        red = round(255.0 * red)
        green = round(255.0 * green)
        blue = round(255.0 * blue)
    if not (0 <= red <= 255 and 0 <= green <= 255 and 0 <= blue <= 255):
        raise TurtleGraphicsError(f"bad color sequence: {color}")
    return _HEX_FORMAT % (red, green, blue)


def describe_color(color: str) -> Color:
    """Return a name unchanged, and a hex code in the current colour mode."""
    if not color.startswith("#"):
        return color
    channels = bytes.fromhex(str(encode_color(color))[1:])
    return tuple(channel * settings.color_mode / 255 for channel in channels)

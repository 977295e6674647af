"""Reports the commands of `src/python/drawing/types.ts`, up to the limits."""

import math
from collections.abc import Iterable
from json import JSONEncoder

from ..host import host
from .settings import settings
from .vector import Pose

type Point = tuple[float, float]

_LIMITS = {"commands": 100_000, "lines": 30_000, "shapes": 2_000}
_LIMIT_NAMES_BY_COMMAND = {
    "line": "lines",
    "dot": "lines",
    "polygon": "shapes",
    "text": "shapes",
    "turtle": "shapes",
}

# A longer command counts as several, which bounds the size of a drawing.
_COMMAND_JSON_LENGTH = 200

_MAX_MAGNITUDE = 1e7

_encode_json = JSONEncoder(check_circular=False, separators=(",", ":")).encode


def encode_number(value: float) -> float:
    """Round `value`, and make it finite, as JSON requires."""
    number = float(value)
    if abs(number) < _MAX_MAGNITUDE:
        return round(number, 2) or 0
    return 0 if math.isnan(number) else math.copysign(_MAX_MAGNITUDE, number)


def encode_points(points: Iterable[Point]) -> list[Point]:
    return [(encode_number(x), encode_number(y)) for x, y in points]


def project_point(position: Point) -> Point:
    """Convert `position` to canvas pixels, in which y grows downwards."""
    x, y = position
    x_scale, y_scale = settings.scale
    return encode_number(x * x_scale), encode_number(-y * y_scale)


def project_rotation(pose: Pose) -> float:
    """Return the clockwise degrees of `pose` on the canvas."""
    x_scale, y_scale = settings.scale
    if x_scale == y_scale > 0:
        return encode_number(-pose.rotation)
    x, y = pose.direction
    skew = math.atan2(y * y_scale, x * x_scale) - math.atan2(y, x)
    return encode_number(-pose.rotation - math.degrees(skew))


class Canvas:
    def __init__(self) -> None:
        self.mark_count = 0
        self.last_command_name = ""
        self._remaining_counts = dict(_LIMITS)
        self._is_truncated = False

    def report_command(self, name: str, *arguments: object) -> None:
        if self._is_truncated:
            return
        command_json = _encode_json((name, *arguments))
        remaining = self._remaining_counts
        remaining["commands"] -= 1 + len(command_json) // _COMMAND_JSON_LENGTH
        limit_name = "commands"
        if name in _LIMIT_NAMES_BY_COMMAND and remaining["commands"] >= 0:
            limit_name = _LIMIT_NAMES_BY_COMMAND[name]
            remaining[limit_name] -= 1
        if remaining[limit_name] < 0:
            self._is_truncated = True
            limit = _LIMITS[limit_name]
            command_json = _encode_json(("truncated", limit_name, limit))
        self.last_command_name = name
        host.report_drawing(command_json)

    def add_mark(self, name: str, *arguments: object) -> int:
        """Report a command that leaves a mark, and return the mark's index."""
        self.report_command(name, *arguments)
        self.mark_count += 1
        return self.mark_count - 1

    def erase_marks(self, mark_indexes: list[int]) -> None:
        if mark_indexes:
            self.report_command("erase", mark_indexes)


canvas = Canvas()

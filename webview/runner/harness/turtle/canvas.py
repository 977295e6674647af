"""Reports the commands of `src/python/drawing/types.ts`, up to the limits."""

import math
from collections.abc import Iterable
from json import JSONEncoder

from ..host import host
from .settings import settings
from .vector import Point, Pose

type _FlatCommand = tuple[str, *tuple[str | float | None, ...]]

_MAX_COMMAND_COUNT = 100_000
_MAX_LINE_COUNT = 30_000
_MAX_SHAPE_COUNT = 2_000
_LINE_COMMAND_NAMES = {"line", "dot"}
_SHAPE_COMMAND_NAMES = {"polygon", "text", "turtle"}

# A longer command counts as several, which bounds the size of a drawing.
_COMMAND_JSON_LENGTH = 200

_MAX_MAGNITUDE = 1e7

_encode_json = JSONEncoder(check_circular=False, separators=(",", ":")).encode


def encode_number(value: float) -> float:
    """Round `value`, and make it finite, as JSON requires."""
    number = float(value)
    if -_MAX_MAGNITUDE < number < _MAX_MAGNITUDE:
        # `round(number, 2)` is slower: it converts to a decimal string.
        return math.floor(number * 100.0 + 0.5) / 100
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
    if x_scale == y_scale and x_scale > 0.0:
        return encode_number(-pose.rotation)
    x, y = pose.direction
    skew = math.atan2(y * y_scale, x * x_scale) - math.atan2(y, x)
    return encode_number(-pose.rotation - math.degrees(skew))


class Canvas:
    def __init__(self) -> None:
        self.mark_count = 0
        self.last_command_name = ""
        self._command_count = 0
        self._line_count = 0
        self._shape_count = 0
        self._is_truncated = False

    def report_command(self, name: str, *arguments: object) -> None:
        command_json = _encode_json((name, *arguments))
        command_count = 1 + len(command_json) // _COMMAND_JSON_LENGTH
        if self._reserve_capacity(name, command_count):
            host.report_drawing(command_json)

    def report_flat_command(self, command: _FlatCommand) -> None:
        """Report a frequent `command` without the cost of JSON."""
        if self._reserve_capacity(command[0], 1):
            host.report_flat_drawing(*command)

    def _reserve_capacity(self, name: str, command_count: int) -> bool:
        """Count the command `name`, and return whether the limits allow it."""
        if self._is_truncated:
            return False
        self.last_command_name = name
        self._command_count += command_count
        if name in _LINE_COMMAND_NAMES:
            self._line_count += 1
        elif name in _SHAPE_COMMAND_NAMES:
            self._shape_count += 1

        if self._command_count > _MAX_COMMAND_COUNT:
            self._report_truncation("commands", _MAX_COMMAND_COUNT)
        elif self._line_count > _MAX_LINE_COUNT:
            self._report_truncation("lines", _MAX_LINE_COUNT)
        elif self._shape_count > _MAX_SHAPE_COUNT:
            self._report_truncation("shapes", _MAX_SHAPE_COUNT)
        return not self._is_truncated

    def _report_truncation(self, limit_name: str, limit: int) -> None:
        self._is_truncated = True
        host.report_flat_drawing("truncated", limit_name, limit)

    def allocate_mark_index(self) -> int:
        """Return the index of the mark that the latest command added."""
        self.mark_count += 1
        return self.mark_count - 1

    def erase_marks(self, mark_indexes: list[int]) -> None:
        if mark_indexes:
            self.report_command("erase", mark_indexes)


canvas = Canvas()

"""How long the app animates each action. The program itself never waits."""

from .canvas import encode_number
from .settings import settings

FRAME_DURATION_MS = 20

# For each unit of a turtle's speed.
_PIXELS_PER_MS = 0.12
_DEGREES_PER_MS = 0.2

_FASTEST_MOVE_MS = 8
_UNTRACED_MOVE_MS = 0.25


def get_move_duration(pixel_distance: float, speed: int) -> float:
    if settings.is_drawing_frames:
        return 0
    if settings.tracer_interval != 1:
        return _UNTRACED_MOVE_MS
    if speed == 0:
        return _FASTEST_MOVE_MS
    return encode_number(pixel_distance / abs(_PIXELS_PER_MS * speed))


def get_turn_duration(degrees: float, speed: int) -> float:
    if settings.tracer_interval != 1 or speed == 0:
        return 0
    return encode_number(abs(degrees / (_DEGREES_PER_MS * speed)))

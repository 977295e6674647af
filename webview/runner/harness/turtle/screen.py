"""The one screen, on which every turtle draws."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Protocol

from .canvas import canvas, project_point
from .colors import Color, describe_color, encode_color, parse_color
from .cursor import Cursor
from .errors import TurtleGraphicsError, reject_image_file
from .prompts import Prompts
from .settings import settings
from .shapes import Shape, shapes_by_name
from .timing import FRAME_DURATION_MS
from .unavailable import UnavailableScreenMethods
from .vector import Point
from .window import Window

# World coordinates span the window less this many pixels.
_WORLD_MARGIN = 20


class _Turtle(Protocol):
    _cursor: Cursor

    def reset(self) -> None: ...


class TurtleScreen(Window, Prompts, UnavailableScreenMethods):
    __module__ = "turtle"

    def __init__(self) -> None:
        self._turtles: list[_Turtle] = []
        self._background = "white"
        self._delay = 10
        self._canvas_size = (400, 300)

    def turtles(self) -> list[_Turtle]:
        return self._turtles

    def clear(self) -> None:
        for turtle in self._turtles:
            turtle._cursor.remove_from_canvas()
        self._turtles = []
        self.bgcolor("white")
        self.colormode(1.0)
        self.tracer(1, 10)

    def reset(self) -> None:
        for turtle in self._turtles:
            turtle.reset()

    def bgcolor(self, *args: object) -> Color | None:
        if not args:
            return describe_color(self._background)
        self._background = parse_color(*args)
        canvas.report_command("background", encode_color(self._background))
        return None

    def colormode(self, cmode: float | None = None) -> float | None:
        if cmode is None:
            return settings.color_mode
        if cmode in (1, 255):
            settings.color_mode = 1.0 if cmode == 1 else 255
        return None

    def mode(self, mode: str | None = None) -> str | None:
        if mode is None:
            return settings.mode
        mode = mode.lower()
        if mode not in ("standard", "logo", "world"):
            raise TurtleGraphicsError(f"No turtle-graphics-mode {mode}")
        settings.mode = mode
        if mode != "world":
            settings.scale = (1.0, 1.0)
        self.reset()
        return None

    def setworldcoordinates(
        self, llx: float, lly: float, urx: float, ury: float
    ) -> None:
        if settings.mode != "world":
            self.mode("world")
        width = self.window_width() - _WORLD_MARGIN
        height = self.window_height() - _WORLD_MARGIN
        self._canvas_size = (width, height)
        settings.scale = (width / (urx - llx), height / (ury - lly))
        corners = project_point((llx, ury)), project_point((urx, lly))
        canvas.report_command("window", *corners)
        for turtle in self._turtles:
            turtle._cursor.jump_to(turtle._cursor.pose)

    def screensize(
        self,
        canvwidth: int | None = None,
        canvheight: int | None = None,
        bg: object = None,
    ) -> tuple[int, int] | None:
        width, height = self._canvas_size
        if (canvwidth, canvheight, bg) == (None, None, None):
            return width, height
        self._canvas_size = (canvwidth or width, canvheight or height)
        if bg is not None:
            self.bgcolor(bg)
        return None

    def register_shape(
        self, name: str, shape: Shape | str | Iterable[Point] | None = None
    ) -> None:
        if shape is None or isinstance(shape, str):
            reject_image_file("An image shape")
        if not isinstance(shape, Shape):
            shape = Shape("polygon", shape)
        shapes_by_name[name] = shape

    def getshapes(self) -> list[str]:
        return sorted(shapes_by_name)

    def delay(self, delay: float | None = None) -> int | None:
        if delay is None:
            return self._delay
        self._delay = int(delay)
        return None

    def tracer(
        self, n: int | None = None, delay: float | None = None
    ) -> int | None:
        if n is None:
            return settings.tracer_interval
        settings.tracer_interval = int(n)
        if settings.tracer_interval != 0:
            settings.is_drawing_frames = False
        self.delay(delay)
        return None

    @contextmanager
    def no_animation(self) -> Iterator[None]:
        interval = self.tracer()
        self.tracer(0)
        try:
            yield
        finally:
            self.tracer(interval)

    def update(self) -> None:
        """After `tracer(0)`, end one frame of the program's own animation."""
        has_changed = canvas.last_command_name not in ("", "wait")
        if settings.tracer_interval == 0 and has_changed:
            settings.is_drawing_frames = True
            canvas.report_command("wait", FRAME_DURATION_MS)

    addshape = register_shape
    clearscreen = clear
    resetscreen = reset


class _Screen(TurtleScreen):
    """The class that a desktop names in an AttributeError of the screen."""

    __module__ = "turtle"


_screen = _Screen()


def _get_screen() -> TurtleScreen:
    return _screen


Screen = _get_screen
Screen.__name__ = Screen.__qualname__ = "Screen"

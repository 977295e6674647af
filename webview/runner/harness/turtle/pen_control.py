"""The methods that set and query a turtle's pen."""

from collections.abc import Mapping
from typing import cast

from .colors import Color, describe_color, parse_color
from .cursor import Cursor
from .pen_state import replace_fields

_SPEEDS_BY_NAME: dict[object, int] = {
    "slowest": 1,
    "slow": 3,
    "normal": 6,
    "fast": 10,
    "fastest": 0,
}


class TPen:
    _cursor: Cursor

    def _change_pen(self, **attributes: object) -> None:
        self._cursor.change_pen(replace_fields(self._cursor.pen, attributes))

    def _change_pen_if_different(self, name: str, value: object) -> None:
        """Add no undo entry when the attribute `name` already has `value`."""
        pen = self._cursor.pen
        if getattr(pen, name) != value:
            self._cursor.change_pen(replace_fields(pen, {name: value}))

    def pen(
        self, pen: Mapping[str, object] | None = None, **pendict: object
    ) -> dict[str, object] | None:
        attributes = self._cursor.pen._asdict()
        changes = {**(pen or {}), **pendict}
        if not changes:
            return attributes
        for name, value in changes.items():
            if name not in attributes:
                raise KeyError(name)
            if name in ("pencolor", "fillcolor"):
                changes[name] = parse_color(value)
            if name == "stretchfactor" and isinstance(value, int | float):
                changes[name] = (value, value)
        self._change_pen(**changes)
        return None

    def penup(self) -> None:
        self._change_pen_if_different("pendown", False)

    def pendown(self) -> None:
        self._change_pen_if_different("pendown", True)

    def isdown(self) -> bool:
        return self._cursor.pen.pendown

    def pensize(self, width: float | None = None) -> float | None:
        if width is None:
            return self._cursor.pen.pensize
        self._change_pen(pensize=width)
        return None

    def speed(self, speed: float | str | None = None) -> int | None:
        if speed is None:
            return self._cursor.pen.speed
        number = cast(float, _SPEEDS_BY_NAME.get(speed, speed))
        self._change_pen(speed=round(number) if 0.5 < number < 10.5 else 0)
        return None

    def pencolor(self, *args: object) -> Color | None:
        if not args:
            return describe_color(self._cursor.pen.pencolor)
        self._change_pen_if_different("pencolor", parse_color(*args))
        return None

    def fillcolor(self, *args: object) -> Color | None:
        if not args:
            return describe_color(self._cursor.pen.fillcolor)
        self._change_pen_if_different("fillcolor", parse_color(*args))
        return None

    def color(self, *args: object) -> tuple[Color, Color] | None:
        if not args:
            pen = self._cursor.pen
            return describe_color(pen.pencolor), describe_color(pen.fillcolor)
        if len(args) == 2:
            pen_color, fill_color = map(parse_color, args)
        else:
            pen_color = fill_color = parse_color(*args)
        self._change_pen(pencolor=pen_color, fillcolor=fill_color)
        return None

    def showturtle(self) -> None:
        self._change_pen(shown=True)

    def hideturtle(self) -> None:
        self._change_pen(shown=False)

    def isvisible(self) -> bool:
        return self._cursor.pen.shown

    def resizemode(self, rmode: str | None = None) -> str | None:
        if rmode is None:
            return self._cursor.pen.resizemode
        if rmode.lower() in ("auto", "user", "noresize"):
            self._change_pen(resizemode=rmode.lower())
        return None

    pu = up = penup
    pd = down = pendown
    width = pensize
    st = showturtle
    ht = hideturtle

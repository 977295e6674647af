"""The turtle classes, with the methods that fill, write, erase and undo."""

from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from copy import deepcopy
from typing import Self

from .canvas import encode_number, project_point
from .colors import encode_color, parse_color
from .cursor import Cursor
from .navigation import TNavigator
from .pen_state import PenState
from .screen import Screen, TurtleScreen
from .settings import settings
from .shape_control import ShapeControl
from .shapes import shapes_by_name
from .text_layout import lay_out_text
from .unavailable import UnavailableTurtleMethods
from .vector import Vec2D, create_home_pose


class RawTurtle(TNavigator, ShapeControl, UnavailableTurtleMethods):
    __module__ = "turtle"

    def __init__(
        self,
        canvas: object = None,
        shape: str = "classic",
        undobuffersize: int | None = 1000,
        visible: bool = True,
    ) -> None:
        if shape not in shapes_by_name:
            raise KeyError(shape)
        pose = create_home_pose(settings.mode)
        self._cursor = Cursor(pose, PenState(shown=visible), shape)
        self.setundobuffer(undobuffersize)
        self.screen = Screen()
        self.screen.turtles().append(self)

    def clear(self) -> None:
        self._cursor.erase_marks()

    def reset(self) -> None:
        cursor = self._cursor
        cursor.erase_marks()
        cursor.jump_to(create_home_pose(settings.mode))
        cursor.set_pen(PenState(resizemode=cursor.pen.resizemode))

    def clone(self) -> Self:
        cursor, screen = self._cursor, Screen()
        copies_by_id = {id(cursor): cursor.create_clone(), id(screen): screen}
        clone = deepcopy(self, copies_by_id)
        screen.turtles().append(clone)
        return clone

    def begin_fill(self) -> None:
        self._cursor.save_undo_entry()
        self._cursor.begin_fill()

    def end_fill(self) -> None:
        if self._cursor.fill:
            self._cursor.save_undo_entry()
            self._cursor.end_fill()

    def filling(self) -> bool:
        return self._cursor.fill is not None

    @contextmanager
    def fill(self) -> Iterator[None]:
        self.begin_fill()
        try:
            yield
        finally:
            self.end_fill()

    def dot(
        self,
        size: float | str | tuple[float, ...] | None = None,
        *color: object,
    ) -> None:
        cursor, pen = self._cursor, self._cursor.pen
        if isinstance(size, str | tuple):
            size, color = None, (size, *color)
        dot_color = parse_color(*color) if color else pen.pencolor
        diameter = size or max(pen.pensize + 4, 2 * pen.pensize)
        width = max(1, encode_number(diameter))
        point = project_point(cursor.pose.position)
        cursor.save_undo_entry()
        cursor.add_mark("dot", *point, encode_color(dot_color), width)

    def write(
        self,
        arg: object,
        move: bool = False,
        align: str = "left",
        font: object = ("Arial", 8, "normal"),
    ) -> None:
        cursor, pose = self._cursor, self._cursor.pose
        origin = project_point(pose.position)
        labels, right_x = lay_out_text(str(arg), origin, align, font)
        color = encode_color(cursor.pen.pencolor)
        cursor.save_undo_entry()
        for label in labels:
            cursor.add_mark("text", label | {"fill": color})
        if move:
            end = round(right_x) / settings.scale[0], pose.position[1]
            cursor.move_to(pose.move_to(end))

    def begin_poly(self) -> None:
        self._cursor.vertices = [self._cursor.pose.position]
        self._cursor.is_recording_vertices = True

    def end_poly(self) -> None:
        self._cursor.is_recording_vertices = False

    def get_poly(self) -> tuple[Vec2D, ...] | None:
        vertices = self._cursor.vertices
        return tuple(Vec2D(x, y) for x, y in vertices) if vertices else None

    @contextmanager
    def poly(self) -> Iterator[None]:
        self.begin_poly()
        try:
            yield
        finally:
            self.end_poly()

    def undo(self) -> None:
        self._cursor.undo_action()

    def setundobuffer(self, size: int | None) -> None:
        self._cursor.undo_entries = deque(maxlen=max(0, size or 0))

    def undobufferentries(self) -> int:
        return len(self._cursor.undo_entries)

    def getscreen(self) -> TurtleScreen:
        return Screen()

    def getturtle(self) -> Self:
        return self

    getpen = getturtle


class Turtle(RawTurtle):
    __module__ = "turtle"

    def __init__(
        self,
        shape: str = "classic",
        undobuffersize: int | None = 1000,
        visible: bool = True,
    ) -> None:
        RawTurtle.__init__(self, None, shape, undobuffersize, visible)

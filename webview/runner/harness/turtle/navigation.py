"""The methods that move and turn a turtle, and that query its pose."""

import math
from typing import cast

from .cursor import Cursor
from .settings import settings
from .vector import Point, Pose, Vec2D


def _parse_position(x: object, y: float | None) -> Point:
    if y is None:
        return Vec2D(*cast(Point, x))
    return cast(float, x), y


def _count_arc_steps(radius: float, turn_count: float) -> int:
    """Return the number of chords that a desktop draws: 12 to 60 a turn."""
    return int(min(abs(radius) / 6 + 11, 59) * turn_count) + 1


class TNavigator:
    _cursor: Cursor

    def _move_to_pose(self, pose: Pose) -> None:
        self._cursor.save_undo_entry()
        self._cursor.move_to(pose)

    def _move_to_position(self, position: Point) -> None:
        self._move_to_pose(self._cursor.pose.move_to(position))

    def _turn_cursor(self, angle: float) -> None:
        self._cursor.save_undo_entry()
        self._cursor.turn_by(self._cursor.convert_to_degrees(angle))

    def _measure_offset(self, x: object, y: float | None) -> Vec2D:
        target = x._cursor.pose.position if isinstance(x, TNavigator) else x
        return Vec2D(*_parse_position(target, y)) - self._cursor.pose.position

    def forward(self, distance: float) -> None:
        self._move_to_pose(self._cursor.pose.move_by(distance))

    def back(self, distance: float) -> None:
        self._move_to_pose(self._cursor.pose.move_by(-distance))

    def left(self, angle: float) -> None:
        self._turn_cursor(angle)

    def right(self, angle: float) -> None:
        self._turn_cursor(-angle)

    def goto(self, x: float | Point, y: float | None = None) -> None:
        self._move_to_position(_parse_position(x, y))

    def setx(self, x: float) -> None:
        self._move_to_position((x, self._cursor.pose.position[1]))

    def sety(self, y: float) -> None:
        self._move_to_position((self._cursor.pose.position[0], y))

    def teleport(
        self,
        x: float | None = None,
        y: float | None = None,
        *,
        fill_gap: bool = False,
    ) -> None:
        cursor = self._cursor
        old_x, old_y = cursor.pose.position
        position = (old_x if x is None else x, old_y if y is None else y)
        restarts_fill = cursor.fill is not None and not fill_gap
        cursor.save_undo_entry()
        if restarts_fill:
            cursor.end_fill()
        cursor.jump_to(cursor.pose.move_to(position))
        if restarts_fill:
            cursor.begin_fill()

    def setheading(self, to_angle: float) -> None:
        angle = to_angle - TNavigator.heading(self)
        if settings.mode == "logo":
            angle = -angle
        half_turn = self._cursor.full_circle / 2
        self._turn_cursor((angle + half_turn) % (2 * half_turn) - half_turn)

    def home(self) -> None:
        self._move_to_position((0, 0))
        self.setheading(0)

    def circle(
        self,
        radius: float,
        extent: float | None = None,
        steps: int | None = None,
    ) -> None:
        cursor = self._cursor
        if extent is None:
            extent = cursor.full_circle
        if steps is None:
            steps = _count_arc_steps(radius, abs(extent) / cursor.full_circle)
        step_degrees = cursor.convert_to_degrees(extent / steps)
        chord = 2.0 * radius * math.sin(math.radians(step_degrees / 2))
        if radius < 0:
            chord, step_degrees = -chord, -step_degrees
        cursor.save_undo_entry()
        # A chord deviates from the tangent by half of the angle of its arc.
        cursor.turn_by(step_degrees / 2)
        for _ in range(steps):
            cursor.move_to(cursor.pose.move_by(chord).rotate_by(step_degrees))
        cursor.turn_by(-step_degrees / 2)

    def degrees(self, fullcircle: float = 360.0) -> None:
        self._cursor.full_circle = fullcircle

    def radians(self) -> None:
        self._cursor.full_circle = math.tau

    def pos(self) -> Vec2D:
        return Vec2D(*self._cursor.pose.position)

    def xcor(self) -> float:
        return self._cursor.pose.position[0]

    def ycor(self) -> float:
        return self._cursor.pose.position[1]

    def heading(self) -> float:
        return self._cursor.measure_heading(self._cursor.pose.direction)

    def towards(self, x: object, y: float | None = None) -> float:
        return self._cursor.measure_heading(self._measure_offset(x, y))

    def distance(self, x: object, y: float | None = None) -> float:
        return abs(self._measure_offset(x, y))

    fd = forward
    bk = backward = back
    lt = left
    rt = right
    setpos = setposition = goto
    seth = setheading
    position = pos

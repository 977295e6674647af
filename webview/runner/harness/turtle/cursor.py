"""The state of one turtle, which reports each of its changes to the canvas.

It is separate from Turtle, so that a subclass can use any attribute name.
"""

import math
from collections import deque
from itertools import count
from typing import NamedTuple

from .canvas import canvas, encode_number, project_point, project_rotation
from .colors import encode_color
from .pen_state import PenState, get_shape_style
from .settings import settings
from .shape_encoding import encode_shape
from .timing import get_move_duration, get_turn_duration
from .vector import Point, Pose

_turtle_indexes = count()


class _Fill(NamedTuple):
    # The fill lies under this mark and all later ones, such as its outline.
    first_mark_index: int
    points: list[Point]


# The pose, the pen, the mark count, and whether a fill was open.
type _UndoEntry = tuple[Pose, PenState, int, bool]


class Cursor:
    def __init__(self, pose: Pose, pen: PenState, shape_name: str) -> None:
        self.pose = pose
        self.pen = pen
        self.shape_name = shape_name
        self.full_circle = 360.0
        self.fill: _Fill | None = None
        self.vertices: list[Point] | None = None
        self.is_recording_vertices = False
        self.marks_by_stamp_id: dict[int, list[int]] = {}
        self.undo_entries: deque[_UndoEntry] = deque(maxlen=0)
        self.is_removed = False
        self._index = next(_turtle_indexes)
        self._mark_indexes: list[int] = []
        self._point: Point = (0, 0)
        self._reported_pen: object = None
        self._reported_shape: object = None
        canvas.report_command("turtle")
        self.jump_to(pose)
        self.set_pen(pen)

    def create_clone(self) -> Cursor:
        clone = Cursor(self.pose, self.pen, self.shape_name)
        clone.full_circle = self.full_circle
        clone.undo_entries = self.undo_entries.copy()
        # As on a desktop, clearing the clone also erases the marks so far.
        clone._mark_indexes = self._mark_indexes.copy()
        return clone

    def convert_to_degrees(self, angle: float) -> float:
        return angle * (360 / self.full_circle)

    def measure_heading(self, direction: Point) -> float:
        """Return the angle of `direction` in the current mode and unit."""
        x, y = direction
        degrees = round(math.degrees(math.atan2(y, x)), 10) % 360
        angle = degrees / self.convert_to_degrees(1)
        if settings.mode == "logo":
            angle = self.full_circle / 4 - angle
        return angle % self.full_circle

    def move_to(self, pose: Pose) -> None:
        """Move to `pose`, with a line if the pen is down."""
        start_x, start_y = self.pose.position
        x, y = pose.position
        x_scale, y_scale = settings.scale
        distance = math.hypot((x - start_x) * x_scale, (y - start_y) * y_scale)
        duration = get_move_duration(distance, self.pen.speed)
        self._set_pose(pose, duration, has_line=self.pen.pendown)
        if self.fill:
            self.fill.points.append(self._point)
        if self.is_recording_vertices and self.vertices:
            self.vertices.append(pose.position)

    def turn_by(self, degrees: float) -> None:
        duration = get_turn_duration(degrees, self.pen.speed)
        self.pose = self.pose.rotate_by(degrees)
        self._report_pose(duration)

    def jump_to(self, pose: Pose) -> None:
        self._set_pose(pose, 0)

    def _set_pose(
        self, pose: Pose, duration: float, has_line: bool = False
    ) -> None:
        self._point = project_point(pose.position)
        self.pose = pose
        self._report_pose(duration, has_line)

    def _report_pose(self, duration: float, has_line: bool = False) -> None:
        name = "line" if has_line else "move"
        x, y = self._point
        rotation = project_rotation(self.pose)
        command = name, self._index, x, y, rotation, duration
        canvas.report_flat_command(command)
        if has_line:
            self._mark_indexes.append(canvas.allocate_mark_index())

    def set_pen(self, pen: PenState) -> None:
        """Also reports a change of `shape_name` or `is_removed`."""
        pen_key = pen.pencolor, pen.fillcolor, pen.pensize
        if pen_key != self._reported_pen:
            stroke = encode_color(pen.pencolor)
            fill = encode_color(pen.fillcolor)
            width = max(1.0, encode_number(pen.pensize))
            command = "pen", self._index, stroke, fill, width
            canvas.report_flat_command(command)
        is_shown = pen.shown and not self.is_removed
        shape_key = is_shown and (self.shape_name, get_shape_style(pen))
        if shape_key != self._reported_shape:
            parts = encode_shape(self.shape_name, pen) if is_shown else []
            canvas.report_command("shape", self._index, parts)
        self.pen = pen
        self._reported_pen, self._reported_shape = pen_key, shape_key

    def change_pen(self, pen: PenState) -> None:
        """Call `set_pen` as an action that can be undone."""
        self.save_undo_entry()
        self.set_pen(pen)

    def add_mark(self, name: str, *arguments: object) -> int:
        """Report a command that leaves a mark, and return the mark's index."""
        canvas.report_command(name, *arguments)
        self._mark_indexes.append(canvas.allocate_mark_index())
        return self._mark_indexes[-1]

    def begin_fill(self) -> None:
        index = self.fill.first_mark_index if self.fill else canvas.mark_count
        self.fill = _Fill(index, [self._point])

    def end_fill(self) -> None:
        if self.fill and len(self.fill.points) > 2:
            polygon = {
                "points": self.fill.points,
                "fill": encode_color(self.pen.fillcolor),
                "stroke": None,
                "width": 0,
            }
            self.add_mark("polygon", polygon, self.fill.first_mark_index)
        self.fill = None

    def save_undo_entry(self) -> None:
        mark_count = len(self._mark_indexes)
        is_filling = self.fill is not None
        self.undo_entries.append((self.pose, self.pen, mark_count, is_filling))

    def undo_action(self) -> None:
        if not self.undo_entries:
            return
        pose, pen, mark_count, was_filling = self.undo_entries.pop()
        canvas.erase_marks(self._mark_indexes[mark_count:])
        del self._mark_indexes[mark_count:]
        if not was_filling:
            self.fill = None
        self.set_pen(pen)
        distance = math.dist(self._point, project_point(pose.position))
        self._set_pose(pose, get_move_duration(distance, pen.speed))

    def erase_marks(self) -> None:
        canvas.erase_marks(self._mark_indexes)
        self._mark_indexes = []
        self.fill = None
        self.marks_by_stamp_id.clear()
        self.undo_entries.clear()

    def remove_from_canvas(self) -> None:
        self.erase_marks()
        self.is_removed = True
        self.set_pen(self.pen)

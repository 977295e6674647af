"""The methods that choose, deform and stamp a turtle's shape."""

import math
from itertools import count

from .canvas import canvas
from .errors import TurtleGraphicsError
from .pen_control import TPen
from .pen_state import (
    Matrix,
    compose_matrix,
    decompose_matrix,
    get_shape_style,
)
from .settings import settings
from .shape_encoding import encode_stamp
from .shapes import shapes_by_name
from .vector import Point

# On a desktop, the first stamp is the fifth item of the Tk canvas.
_stamp_ids = count(5)


class ShapeControl(TPen):
    def shape(self, name: str | None = None) -> str | None:
        if name is None:
            return self._cursor.shape_name
        if name not in list(shapes_by_name):
            raise TurtleGraphicsError(f"There is no shape named {name}")
        self._cursor.shape_name = name
        self._cursor.set_pen(self._cursor.pen)
        return None

    def shapesize(
        self,
        stretch_wid: float | None = None,
        stretch_len: float | None = None,
        outline: float | None = None,
    ) -> tuple[float, float, float] | None:
        pen = self._cursor.pen
        width, length = pen.stretchfactor
        if (stretch_wid, stretch_len, outline) == (None, None, None):
            return width, length, pen.outline
        if 0 in (stretch_wid, stretch_len):
            message = "stretch_wid/stretch_len must not be zero"
            raise TurtleGraphicsError(message)
        self._change_pen(
            resizemode="user",
            stretchfactor=(
                stretch_wid or width,
                stretch_len or stretch_wid or length,
            ),
            outline=pen.outline if outline is None else outline,
        )
        return None

    def shearfactor(self, shear: float | None = None) -> float | None:
        if shear is None:
            return self._cursor.pen.shearfactor
        self._change_pen(resizemode="user", shearfactor=shear)
        return None

    def tiltangle(self, angle: float | None = None) -> float | None:
        cursor = self._cursor
        sign = 1 if settings.mode == "logo" else -1
        if angle is None:
            degrees = sign * math.degrees(cursor.pen.tilt)
            return degrees / cursor.convert_to_degrees(1) % cursor.full_circle
        tilt = math.radians(sign * cursor.convert_to_degrees(angle))
        self._change_pen(resizemode="user", tilt=tilt % math.tau)
        return None

    def tilt(self, angle: float) -> None:
        self.tiltangle(angle + (self.tiltangle() or 0.0))

    def shapetransform(
        self,
        t11: float | None = None,
        t12: float | None = None,
        t21: float | None = None,
        t22: float | None = None,
    ) -> Matrix | None:
        pen = self._cursor.pen
        old_matrix = compose_matrix(pen)
        if (t11, t12, t21, t22) == (None, None, None, None):
            return old_matrix
        matrix = (
            old_matrix[0] if t11 is None else t11,
            old_matrix[1] if t12 is None else t12,
            old_matrix[2] if t21 is None else t21,
            old_matrix[3] if t22 is None else t22,
        )
        self._cursor.change_pen(decompose_matrix(pen, matrix))
        return None

    def get_shapepoly(self) -> tuple[Point, ...] | None:
        shape = shapes_by_name[self._cursor.shape_name]
        if shape.kind != "polygon" or not shape.parts:
            return None
        pen, points = self._cursor.pen, shape.parts[0].points
        if pen.resizemode == "noresize":
            return points
        return get_shape_style(pen).transform_points(points)

    def stamp(self) -> int:
        cursor = self._cursor
        cursor.save_undo_entry()
        stamp_id = next(_stamp_ids)
        polygons = encode_stamp(cursor.shape_name, cursor.pen, cursor.pose)
        cursor.marks_by_stamp_id[stamp_id] = [
            cursor.add_mark("polygon", polygon, canvas.mark_count)
            for polygon in polygons
        ]
        return stamp_id

    def clearstamp(self, stampid: int) -> None:
        canvas.erase_marks(self._cursor.marks_by_stamp_id.pop(stampid, []))

    def clearstamps(self, n: int | None = None) -> None:
        """Erase all stamps, the first `n`, or the last `-n`."""
        stamp_ids = list(self._cursor.marks_by_stamp_id)
        is_from_end = n is not None and n < 0
        for stamp_id in stamp_ids[n:] if is_from_end else stamp_ids[:n]:
            self.clearstamp(stamp_id)

    turtlesize = shapesize

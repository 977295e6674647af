"""The attributes of a pen, and how they deform the turtle's shape."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from .errors import TurtleGraphicsError
from .vector import Point

type Matrix = tuple[float, float, float, float]


class PenState(NamedTuple):
    """The fields are the keys of the dictionary that `pen()` returns."""

    shown: bool = True
    pendown: bool = True
    pencolor: str = "black"
    fillcolor: str = "black"
    pensize: float = 1
    speed: int = 3
    resizemode: str = "noresize"
    stretchfactor: tuple[float, float] = (1.0, 1.0)
    shearfactor: float = 0.0
    outline: float = 1
    # Clockwise radians.
    tilt: float = 0.0


_FIELD_INDEXES = {name: index for index, name in enumerate(PenState._fields)}


def replace_fields(pen: PenState, changes: dict[str, object]) -> PenState:
    """Return a copy of `pen` with `changes`, faster than `_replace` does."""
    values: list[object] = list(pen)
    for name, value in changes.items():
        values[_FIELD_INDEXES[name]] = value
    return PenState._make(values)


def compose_matrix(pen: PenState) -> Matrix:
    """Return the matrix that stretches, then shears, then tilts a shape."""
    width, length = pen.stretchfactor
    cosine, sine = math.cos(pen.tilt), math.sin(pen.tilt)
    return (
        width * cosine,
        length * (pen.shearfactor * cosine + sine),
        -width * sine,
        length * (cosine - pen.shearfactor * sine),
    )


def decompose_matrix(pen: PenState, matrix: Matrix) -> PenState:
    """Return `pen` with the stretch, shear and tilt that compose `matrix`."""
    t11, t12, t21, t22 = matrix
    determinant = t11 * t22 - t12 * t21
    if determinant == 0:
        message = "Bad shape transform matrix: must not be singular"
        raise TurtleGraphicsError(message)
    width = math.hypot(t11, t21)
    return pen._replace(
        resizemode="user",
        stretchfactor=(width, determinant / width),
        shearfactor=(t11 * t12 + t21 * t22) / determinant,
        tilt=math.atan2(-t21, t11) % math.tau,
    )


class ShapeStyle(NamedTuple):
    matrix: Matrix
    outline_width: float

    def transform_points(self, points: Iterable[Point]) -> tuple[Point, ...]:
        t11, t12, t21, t22 = self.matrix
        return tuple((t11 * x + t12 * y, t21 * x + t22 * y) for x, y in points)


_UNRESIZED_STYLE = ShapeStyle((1, 0, 0, 1), 1)


def get_shape_style(pen: PenState) -> ShapeStyle:
    if pen.resizemode == "user":
        return ShapeStyle(compose_matrix(pen), pen.outline)
    if pen.resizemode == "auto":
        scale = max(1, pen.pensize / 5)
        return ShapeStyle((scale, 0, 0, scale), pen.pensize)
    return _UNRESIZED_STYLE

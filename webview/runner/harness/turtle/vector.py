"""Plane geometry."""

import math
from typing import NamedTuple, Self


class Vec2D(tuple[float, float]):
    """A vector. `a * b` is the inner product of two, and `k * a` scales."""

    __module__ = "turtle"

    def __new__(cls, x: float, y: float) -> Self:
        return tuple.__new__(cls, (x, y))

    def __getnewargs__(self) -> tuple[float, float]:
        return self[0], self[1]

    def __repr__(self) -> str:
        return f"({self[0]:.2f},{self[1]:.2f})"

    def __abs__(self) -> float:
        return math.hypot(*self)

    def __neg__(self) -> Vec2D:
        return _scale_vector(self, -1)

    def __sub__(self, other: tuple[float, float]) -> Vec2D:
        return Vec2D(self[0] - other[0], self[1] - other[1])

    def rotate(self, angle: float) -> Vec2D:
        """Return the vector turned anticlockwise by `angle` degrees."""
        x, y = self
        radians = math.radians(angle)
        cosine, sine = math.cos(radians), math.sin(radians)
        return Vec2D(x * cosine - y * sine, y * cosine + x * sine)


def _add_vectors(left: Vec2D, right: tuple[float, float]) -> Vec2D:
    return Vec2D(left[0] + right[0], left[1] + right[1])


def _scale_vector(vector: Vec2D, factor: float) -> Vec2D:
    return Vec2D(vector[0] * factor, vector[1] * factor)


def _multiply_vector(vector: Vec2D, other: Vec2D | float) -> Vec2D | float:
    if isinstance(other, Vec2D):
        return vector[0] * other[0] + vector[1] * other[1]
    return _scale_vector(vector, other)


# These replace the concatenation and repetition of tuple, whose signatures a
# typed method would have to keep.
for _name, _operator in (
    ("__add__", _add_vectors),
    ("__mul__", _multiply_vector),
    ("__rmul__", _multiply_vector),
):
    setattr(Vec2D, _name, _operator)


class Pose(NamedTuple):
    position: Vec2D
    # A unit vector.
    direction: Vec2D
    # Degrees anticlockwise from east, including whole turns.
    rotation: float

    def move_to(self, position: Vec2D) -> Pose:
        return Pose(position, self.direction, self.rotation)

    def move_by(self, distance: float) -> Pose:
        (x, y), (x_step, y_step) = self.position, self.direction
        position = Vec2D(x + x_step * distance, y + y_step * distance)
        return Pose(position, self.direction, self.rotation)

    def rotate_by(self, degrees: float) -> Pose:
        direction = self.direction.rotate(degrees)
        return Pose(self.position, direction, self.rotation + degrees)


def create_home_pose(mode: str) -> Pose:
    if mode == "logo":
        return Pose(Vec2D(0.0, 0.0), Vec2D(0.0, 1.0), 90)
    return Pose(Vec2D(0.0, 0.0), Vec2D(1.0, 0.0), 0)

"""Plane geometry."""

import math
from typing import Self

type Point = tuple[float, float]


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
        return Vec2D(*_rotate_point(self[0], self[1], angle))


def _rotate_point(x: float, y: float, degrees: float) -> Point:
    radians = math.radians(degrees)
    cosine, sine = math.cos(radians), math.sin(radians)
    return x * cosine - y * sine, y * cosine + x * sine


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


class Pose:
    """Never mutated. A NamedTuple is several times as slow to create."""

    def __init__(
        self, position: Point, direction: Point, rotation: float
    ) -> None:
        self.position = position
        # A unit vector.
        self.direction = direction
        # Degrees anticlockwise from east, including whole turns.
        self.rotation = rotation

    def move_to(self, position: Point) -> Pose:
        return Pose(position, self.direction, self.rotation)

    def move_by(self, distance: float) -> Pose:
        x, y = self.position
        x_step, y_step = self.direction
        position = x + x_step * distance, y + y_step * distance
        return Pose(position, self.direction, self.rotation)

    def rotate_by(self, degrees: float) -> Pose:
        x_step, y_step = self.direction
        direction = _rotate_point(x_step, y_step, degrees)
        return Pose(self.position, direction, self.rotation + degrees)


def create_home_pose(mode: str) -> Pose:
    if mode == "logo":
        return Pose((0.0, 0.0), (0.0, 1.0), 90.0)
    return Pose((0.0, 0.0), (1.0, 0.0), 0.0)

"""The registry of turtle shapes. A shape points along its positive y axis."""

from collections.abc import Iterable
from typing import NamedTuple

from .colors import parse_color
from .errors import TurtleGraphicsError, reject_image_file
from .vector import Point, Vec2D


class ShapePart(NamedTuple):
    points: tuple[Point, ...]
    # The fill and outline. None stands for those of the turtle.
    colors: tuple[str, str] | None = None


class Shape:
    """A polygon, or a compound of polygons that have their own colours."""

    __module__ = "turtle"

    def __init__(
        self, type_: str, data: Iterable[Point] | None = None
    ) -> None:
        if type_ == "image":
            reject_image_file("An image shape")
        if type_ not in ("polygon", "compound"):
            raise TurtleGraphicsError(f"There is no shape type {type_}")
        self.kind = type_
        self.parts: list[ShapePart] = []
        if type_ == "polygon" and data:
            self.parts.append(ShapePart(tuple(data)))

    def addcomponent(
        self, poly: Iterable[Point], fill: object, outline: object = None
    ) -> None:
        if self.kind != "compound":
            message = f"Cannot add component to {self.kind} Shape"
            raise TurtleGraphicsError(message)
        outline = fill if outline is None else outline
        colors = parse_color(fill), parse_color(outline)
        self.parts.append(ShapePart(tuple(poly), colors))


def _create_turtle_outline() -> list[Point]:
    head = [(-2, 14), (-1, 10)]
    front_leg = [(-4, 7), (-7, 9), (-9, 8), (-6, 5)]
    back_leg = [(-5, -3), (-8, -6), (-6, -8), (-4, -5)]
    left_side = [*head, *front_leg, (-7, 1), *back_leg]
    right_side = [(-x, y) for x, y in reversed(left_side)]
    return [(0, 16), *left_side, (0, -7), *right_side]


def _create_circle_outline() -> list[Point]:
    points = (Vec2D(10, 0).rotate(angle) for angle in range(0, 360, 18))
    return [(round(x, 2), round(y, 2)) for x, y in points]


_OUTLINES: dict[str, list[Point]] = {
    "arrow": [(-10, 0), (10, 0), (0, 10)],
    "blank": [],
    "circle": _create_circle_outline(),
    "classic": [(0, 0), (-5, -9), (0, -7), (5, -9)],
    "square": [(10, -10), (10, 10), (-10, 10), (-10, -10)],
    "triangle": [(10, -5.77), (0, 11.55), (-10, -5.77)],
    "turtle": _create_turtle_outline(),
}

shapes_by_name = {
    name: Shape("polygon", points) for name, points in _OUTLINES.items()
}

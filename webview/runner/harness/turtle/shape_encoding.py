"""Converts a turtle's shape to the polygons of drawing commands."""

from .canvas import (
    encode_number,
    encode_points,
    project_point,
    project_rotation,
)
from .colors import encode_color
from .pen_state import PenState, get_shape_style
from .shapes import ShapePart, shapes_by_name
from .vector import Point, Pose, Vec2D

type Polygon = dict[str, object]


def encode_shape(shape_name: str, pen: PenState) -> list[Polygon]:
    """Return the shape at the origin, facing east."""
    return [
        _encode_part(part, pen, (0, 0), 0)
        for part in shapes_by_name[shape_name].parts
    ]


def encode_stamp(shape_name: str, pen: PenState, pose: Pose) -> list[Polygon]:
    """Return the shape at `pose`, with the colours of every part."""
    origin = project_point(pose.position)
    pen_colors = pen.fillcolor, pen.pencolor
    parts = [
        ShapePart(points, colors or pen_colors)
        for points, colors in shapes_by_name[shape_name].parts
    ]
    rotation = project_rotation(pose)
    return [_encode_part(part, pen, origin, rotation) for part in parts]


def _encode_part(
    part: ShapePart, pen: PenState, origin: Point, rotation: float
) -> Polygon:
    style = get_shape_style(pen)
    points = style.transform_points(part.points)
    offsets = [Vec2D(y, x).rotate(rotation) for x, y in points]
    polygon: Polygon = {
        "points": encode_points(
            (origin[0] + x, origin[1] + y) for x, y in offsets
        ),
        "width": abs(encode_number(style.outline_width)),
    }
    if part.colors:
        polygon["fill"], polygon["stroke"] = map(encode_color, part.colors)
    return polygon

"""Presents turtles in a trace, without importing the `turtle` module."""

import sys
from typing import TYPE_CHECKING, cast

from .introspection import (
    get_module_name,
    get_mro,
    read_attributes,
    read_instance_dict,
)
from .object_contents import ObjectContents, create_record

if TYPE_CHECKING:
    from .turtle.cursor import Cursor

_CURSOR_MODULE_NAME = f"{__package__}.turtle.cursor"


def is_turtle(instance: object) -> bool:
    if "turtle" not in map(get_module_name, get_mro(type(instance))):
        return False
    # A subclass has no cursor until it calls `super().__init__`.
    cursor = dict.get(read_instance_dict(instance), "_cursor")
    return get_module_name(type(cursor)) == _CURSOR_MODULE_NAME


def _round_number(number: float) -> float:
    rounded = round(float(number), 2)
    return int(rounded) if rounded.is_integer() else rounded


def read_turtle(turtle: object) -> ObjectContents:
    """Return the pose and pen, then the attributes that the program set."""
    attributes = read_attributes(turtle)
    cursor = cast("Cursor", attributes.pop("_cursor"))
    attributes.pop("screen", None)
    x, y = cursor.pose.position
    heading = cursor.measure_heading(cursor.pose.direction)
    state = {
        "xcor": _round_number(x),
        "ycor": _round_number(y),
        "heading": _round_number(heading),
        "pencolor": cursor.pen.pencolor,
        "isdown": cursor.pen.pendown,
    }
    return create_record(state | attributes)


def omit_turtle_imports(variables: dict[str, object]) -> dict[str, object]:
    """Drop the more than 100 names that `from turtle import *` binds."""
    if "turtle" not in sys.modules:
        return variables
    exports = read_instance_dict(sys.modules["turtle"])
    return {
        name: value
        for name, value in variables.items()
        if name not in exports or exports[name] is not value
    }

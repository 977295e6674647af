"""Turtle graphics without Tk. Programs import this package as `turtle`.

Public names, parameters and messages are those of the standard module.
"""

from .errors import Terminator, TurtleGraphicsError
from .functions import create_functions
from .raw_turtle import RawTurtle, Turtle
from .screen import Screen, TurtleScreen
from .shapes import Shape
from .vector import Vec2D

_STAR_EXPORTS = {
    "Pen": Turtle,
    "RawPen": RawTurtle,
    "RawTurtle": RawTurtle,
    "Screen": Screen,
    "Shape": Shape,
    "Terminator": Terminator,
    "Turtle": Turtle,
    "TurtleScreen": TurtleScreen,
    "Vec2D": Vec2D,
    **create_functions(),
}


def export_names(namespace: dict[str, object]) -> None:
    """Fill `namespace`, the globals of the top-level `turtle` module."""
    namespace.update(
        _STAR_EXPORTS,
        TurtleGraphicsError=TurtleGraphicsError,
        __all__=list(_STAR_EXPORTS),
    )

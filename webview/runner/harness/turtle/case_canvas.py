"""Prepares the canvas for the testCode of a drawing case."""

from typing import cast

from .raw_turtle import RawTurtle
from .screen import Screen


def clear_canvas() -> None:
    """Erase all marks and send each turtle home, keeping its pen settings."""
    for turtle in cast("list[RawTurtle]", Screen().turtles()):
        # A subclass may have overridden these methods.
        RawTurtle.clear(turtle)
        RawTurtle.teleport(turtle, 0, 0)
        RawTurtle.setheading(turtle, 0)

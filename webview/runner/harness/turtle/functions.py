"""The module's functions, which call the default turtle or the screen."""

import inspect
from collections.abc import Callable

from .raw_turtle import Turtle
from .screen import Screen, TurtleScreen

type Function = Callable[..., object]

_default_turtle: Turtle | None = None


def _get_default_turtle() -> Turtle:
    global _default_turtle
    if _default_turtle is None or _default_turtle._cursor.is_removed:
        _default_turtle = Turtle()
    return _default_turtle


def _create_argument_checker(name: str, method: Function) -> Function:
    """Return an empty function with the parameters of `method` after self."""
    _self, *parameters = inspect.signature(method).parameters.values()
    signature = inspect.Signature(
        [
            parameter.replace(annotation=parameter.empty)
            for parameter in parameters
        ]
    )
    checker: Function = eval(f"lambda {str(signature)[1:-1]}: None")
    checker.__qualname__ = name
    return checker


def _create_function(
    name: str, method: Function, get_instance: Callable[[], object]
) -> Function:
    def call_method(*args: object, **kwargs: object) -> object:
        try:
            return method(get_instance(), *args, **kwargs)
        except TypeError as error:
            # The message for wrong arguments must not name a class or count
            # `self`, since the program called a function.
            try:
                _create_argument_checker(name, method)(*args, **kwargs)
            except TypeError as argument_error:
                error.args = argument_error.args
            raise

    call_method.__name__ = call_method.__qualname__ = name
    call_method.__module__ = "turtle"
    return call_method


def create_functions() -> dict[str, Function]:
    """Return a function for each method. Turtle shadows TurtleScreen."""
    functions = {
        name: _create_function(name, getattr(cls, name), get_instance)
        for cls, get_instance in (
            (TurtleScreen, Screen),
            (Turtle, _get_default_turtle),
        )
        for name in dir(cls)
        if not name.startswith("_")
    }
    functions["done"] = _create_function("done", TurtleScreen.mainloop, Screen)
    return functions

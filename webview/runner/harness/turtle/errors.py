"""The exceptions of the `turtle` module."""

from typing import NoReturn


class TurtleGraphicsError(Exception):
    __module__ = "turtle"


# Never raised, because no window can close. Programs name it in `except`.
Terminator = type("Terminator", (Exception,), {"__module__": "turtle"})


def raise_unavailable(feature: str, reason: str) -> NoReturn:
    raise NotImplementedError(f"{feature} is not available here: {reason}")


def reject_handler(function_name: str, handler: object) -> None:
    """Raise unless `handler` is None, which only removes a binding."""
    if handler is not None:
        reason = "a drawing cannot react to keys, clicks or timers"
        raise_unavailable(f"{function_name}()", reason)


def reject_image_file(feature: str) -> NoReturn:
    raise_unavailable(feature, "a drawing cannot use image files")

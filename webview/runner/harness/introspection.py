"""Reads types, attributes and scalars without calling the program's code.

`isinstance`, `getattr`, `repr` and hashing a class can all call a method that
the program defines, so classes are compared by `id` and attributes are read
through the descriptors of built-in types.
"""

import sys
from collections.abc import Callable, Iterable, Mapping
from contextlib import suppress
from math import log10
from operator import concat
from types import GetSetDescriptorType, MemberDescriptorType
from typing import Any, cast

_MAX_TEXT_LENGTH = 60

# Below the lowest limit that `sys.set_int_max_str_digits` accepts.
_MAX_FORMATTED_BIT_COUNT = 2000

_SCALAR_TYPE_IDS = frozenset(
    map(id, (int, float, complex, bool, str, bytes, range, type(None)))
)
_FRAME_LOCALS_PROXY_TYPE = type((lambda: sys._getframe().f_locals)())

get_class_name: Callable[[type], str] = vars(type)["__name__"].__get__
get_mro: Callable[[type], tuple[type, ...]] = vars(type)["__mro__"].__get__
get_bases: Callable[[type], tuple[type, ...]] = vars(type)["__bases__"].__get__
get_class_namespace: Callable[[type], Mapping[str, Any]]
get_class_namespace = vars(type)["__dict__"].__get__


def is_scalar(value: object) -> bool:
    return id(type(value)) in _SCALAR_TYPE_IDS


def get_module_name(cls: type) -> str:
    try:
        module_name = vars(type)["__module__"].__get__(cls)
    except AttributeError:
        # `type()` sets no `__module__` if the globals have no `__name__`.
        return ""
    return module_name if type(module_name) is str else ""


def abbreviate_text(text: str, max_length: int = _MAX_TEXT_LENGTH) -> str:
    """Replace the middle of a `text` over `max_length` with an ellipsis."""
    if len(text) <= max_length:
        return text
    return f"{text[: max_length // 2]}…{text[-(max_length // 4) :]}"


def format_scalar(value: object) -> str:
    """Return the abbreviated `repr` of a `value` that passes `is_scalar`."""
    if type(value) is int and value.bit_length() > _MAX_FORMATTED_BIT_COUNT:
        exponent, fraction = divmod(log10(abs(value)), 1)
        return f"≈{'-' if value < 0 else ''}{10**fraction:.3f}e+{exponent:.0f}"
    if type(value) is range:
        bounds = [value.start, value.stop, value.step]
        arguments = bounds[:2] if value.step == 1 else bounds
        return f"range({', '.join(map(format_scalar, arguments))})"
    if type(value) is str or type(value) is bytes:
        return abbreviate_text(_format_ends(value))
    return abbreviate_text(repr(value))


def _format_ends(text: str | bytes) -> str:
    """Bound the cost of `repr`, keeping all that `abbreviate_text` keeps."""
    if len(text) <= 2 * _MAX_TEXT_LENGTH:
        return repr(text)
    return repr(concat(text[:_MAX_TEXT_LENGTH], text[-_MAX_TEXT_LENGTH:]))


def filter_names(items: Iterable[tuple[object, object]]) -> dict[str, object]:
    """Drop the interpreter's own names, such as `__doc__` and `.0`."""
    return {
        name: value
        for name, value in items
        if type(name) is str
        and name.isidentifier()
        and (name[0] != "_" or name[-1] != "_" or name == "_")
    }


def read_namespace(namespace: dict[Any, Any]) -> dict[str, object]:
    return filter_names(dict.items(namespace))


def read_locals(namespace: Mapping[str, object]) -> dict[str, object]:
    """Return the variables in `namespace`, the `f_locals` of a frame."""
    if type(namespace) is _FRAME_LOCALS_PROXY_TYPE:
        return filter_names(namespace.items())
    # A metaclass can give a class body any mapping.
    if issubclass(type(namespace), dict):
        return read_namespace(cast(dict[str, object], namespace))
    return {}


def read_instance_dict(instance: object) -> dict[object, object]:
    """Return the `__dict__` of `instance`, which can be a dict subclass."""
    for cls in get_mro(type(instance)):
        descriptor = get_class_namespace(cls).get("__dict__")
        if (
            type(descriptor) is GetSetDescriptorType
            or type(descriptor) is MemberDescriptorType
        ):
            namespace: dict[object, object] = descriptor.__get__(instance)
            return namespace
    return {}


def read_attributes(instance: object) -> dict[str, object]:
    """Return the attributes in the `__dict__` and slots of `instance`."""
    attributes = read_namespace(read_instance_dict(instance))
    for cls in get_mro(type(instance)):
        namespace = get_class_namespace(cls)
        if "__slots__" not in namespace:
            continue
        for name, descriptor in filter_names(namespace.items()).items():
            if type(descriptor) is MemberDescriptorType:
                # An unassigned slot raises AttributeError.
                with suppress(AttributeError):
                    attributes[name] = descriptor.__get__(instance)
    return attributes

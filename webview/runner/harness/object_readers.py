"""Selects the reader for any object of a traced program."""

import io
import sys
from collections.abc import Iterator
from enum import Enum
from types import SimpleNamespace

from .code_readers import CODE_READERS
from .container_readers import CONTAINER_READERS, ObjectReader
from .introspection import (
    abbreviate_text,
    format_scalar,
    get_class_name,
    get_module_name,
    get_mro,
    is_scalar,
    read_attributes,
    read_instance_dict,
)
from .object_contents import ObjectContents, create_record
from .turtle_readers import is_turtle, read_turtle

_MAX_MESSAGE_LENGTH = 200

_BUFFER_TYPE_IDS = frozenset(
    map(id, (io.BufferedReader, io.BufferedWriter, io.BufferedRandom))
)

# `str` of these library classes calls no method of another object. They are
# matched by name, because importing their modules would slow every trace.
_PRINTABLE_CLASSES = {
    ("datetime", "date"),
    ("datetime", "datetime"),
    ("datetime", "time"),
    ("datetime", "timedelta"),
    ("decimal", "Decimal"),
    ("fractions", "Fraction"),
    ("pathlib", "PosixPath"),
}


def read_object(value: object) -> ObjectContents:
    """Read `value` with the reader of its nearest built-in base class."""
    for cls in get_mro(type(value)):
        if reader := _READERS_BY_TYPE_ID.get(id(cls)):
            return reader(value)
    return _read_instance(value)


def format_exception_message(exception: BaseException) -> str:
    """Approximate `str(exception)` from its scalar arguments."""
    arguments = vars(BaseException)["args"].__get__(exception)
    if issubclass(type(exception), OSError):
        # The first of two arguments is the error number.
        arguments = arguments[-1:]
    is_key_error = issubclass(type(exception), KeyError)
    message = ", ".join(
        argument
        if type(argument) is str and not is_key_error
        else format_scalar(argument)
        for argument in filter(is_scalar, arguments)
    )
    return abbreviate_text(message, _MAX_MESSAGE_LENGTH)


def _is_printable(cls: type) -> bool:
    module_name, class_name = get_module_name(cls), get_class_name(cls)
    if (module_name, class_name) not in _PRINTABLE_CLASSES:
        return False
    return getattr(sys.modules.get(module_name), class_name, None) is cls


def _read_instance(instance: object) -> ObjectContents:
    if is_turtle(instance):
        return read_turtle(instance)
    cls = type(instance)
    if get_module_name(cls) == "__main__" or cls is SimpleNamespace:
        return create_record(read_attributes(instance))
    # The program can define the class of a `tzinfo`.
    if _is_printable(cls) and getattr(instance, "tzinfo", None) is None:
        try:
            return create_record({}, abbreviate_text(str(instance)))
        except ValueError:
            # A Fraction can exceed the limit on the digits of an int.
            return create_record({}, "…")
    return create_record({})


def _read_exception(exception: BaseException) -> ObjectContents:
    message = format_exception_message(exception)
    return create_record(read_attributes(exception), message or None)


def _read_enum_member(member: Enum) -> ObjectContents:
    name = dict.get(read_instance_dict(member), "_name_")
    return create_record({}, name if type(name) is str else None)


def _read_scalar_subclass(instance: object, scalar: object) -> ObjectContents:
    return create_record(read_attributes(instance), format_scalar(scalar))


def _read_sequence_iterator(iterator: Iterator[object]) -> ObjectContents:
    # An exhausted iterator has released its sequence, and has no index.
    match iterator.__reduce__():
        case (_, (source,), index):
            return create_record({"source": source, "index": index})
    header, values = create_record({})
    return header._replace(state="closed"), values


def _read_text_file(file: io.TextIOWrapper) -> ObjectContents:
    if type(file) is io.TextIOWrapper:
        is_builtin = id(type(file.buffer)) in _BUFFER_TYPE_IDS
        raw_file = getattr(file.buffer, "raw", None) if is_builtin else None
        if type(raw_file) is io.FileIO:
            return create_record({"name": file.name, "closed": file.closed})
    return _read_instance(file)


_READERS: dict[type, ObjectReader] = {
    **CONTAINER_READERS,
    **CODE_READERS,
    BaseException: _read_exception,
    Enum: _read_enum_member,
    io.TextIOWrapper: _read_text_file,
    int: lambda value: _read_scalar_subclass(value, int.__int__(value)),
    float: lambda value: _read_scalar_subclass(value, float.__float__(value)),
    str: lambda value: _read_scalar_subclass(value, str.__str__(value)),
    # ASCII and other strings have different iterator types.
    **{
        type(iter(sequence)): _read_sequence_iterator
        for sequence in ([0], (0,), "a", "é")
    },
}
_READERS_BY_TYPE_ID = {id(cls): reader for cls, reader in _READERS.items()}

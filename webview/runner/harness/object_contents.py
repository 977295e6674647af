"""The bounded, shallow view of one object that a trace step records."""

from collections.abc import Mapping, Sequence
from itertools import islice
from typing import Literal, NamedTuple

_MAX_NAME_COUNT = 40

type ObjectKind = Literal["sequence", "set", "mapping", "record", "definition"]
type GeneratorState = Literal["created", "running", "suspended", "closed"]


class ObjectHeader(NamedTuple):
    """The fields of a TraceObject that refer to no object of the program."""

    kind: ObjectKind
    labels: tuple[str | int, ...] = ()
    text: str | None = None
    omitted_index: int = 0
    omitted_count: int = 0
    method_names: tuple[str, ...] | None = None
    state: GeneratorState | None = None
    line_number: int | None = None


# The values of a mapping alternate between a key and its value.
type ObjectContents = tuple[ObjectHeader, Sequence[object]]


def create_record(
    attributes: Mapping[str, object],
    text: str | None = None,
    kind: ObjectKind = "record",
) -> ObjectContents:
    """Return contents that list the first `attributes` by name."""
    names = tuple(islice(attributes, _MAX_NAME_COUNT))
    omitted_count = len(attributes) - len(names)
    header = ObjectHeader(kind, names, text, len(names), omitted_count)
    return header, list(islice(attributes.values(), _MAX_NAME_COUNT))

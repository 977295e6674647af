"""Encodes the objects that a trace step can reach.

The records mirror `src/python/trace/types.ts`.
"""

from collections.abc import Sequence
from types import BuiltinFunctionType, FrameType
from typing import NamedTuple

from .introspection import format_scalar, get_class_name, is_scalar
from .object_contents import ObjectContents, ObjectHeader, create_record
from .object_readers import read_object

_MAX_OBJECT_COUNT = 50

type JsonObject = dict[str, object]


class _CacheEntry(NamedTuple):
    fingerprint: tuple[object, ...]
    # Kept alive, so that no other value takes an address in `fingerprint`.
    # Other objects are never kept: that would delay their finalizers.
    scalars: list[object]
    # By index. A new child can have the address of a freed one.
    reference_type_ids: dict[int, int]


class HeapEncoder:
    """Encodes an object only if it differs from the previous step."""

    def __init__(self) -> None:
        self._cache: dict[int, _CacheEntry] = {}

    def encode_objects(
        self,
        variables_by_frame_id: dict[int, dict[str, object]],
        extra_root: object,
    ) -> dict[int, JsonObject | None]:
        """Return the frames and nearest objects by id; None if unchanged."""
        objects: dict[int, JsonObject | None] = {}
        queue = [] if is_scalar(extra_root) else [extra_root]
        for frame_id, variables in variables_by_frame_id.items():
            objects[frame_id] = self._encode_if_changed(
                frame_id, FrameType, create_record(variables), queue
            )
        for value in queue:
            if len(objects) == _MAX_OBJECT_COUNT:
                break
            if id(value) not in objects:
                objects[id(value)] = self._encode_if_changed(
                    id(value), type(value), read_object(value), queue
                )
        self._cache = {key: self._cache[key] for key in objects}
        return objects

    def _encode_if_changed(
        self,
        object_id: int,
        cls: type,
        contents: ObjectContents,
        queue: list[object],
    ) -> JsonObject | None:
        """Encode `contents`, and add its non-scalar children to `queue`."""
        header, children = contents
        fingerprint = (header, id(cls), *map(id, children))
        entry = self._cache.get(object_id)
        encoded_object = None
        if entry is None or not _is_current(entry, fingerprint, children):
            encoded_object = _encode_object(cls, header, children)
            entry = _create_cache_entry(fingerprint, children)
            self._cache[object_id] = entry
        queue.extend(map(children.__getitem__, entry.reference_type_ids))
        return encoded_object


def encode_value(value: object) -> JsonObject:
    if is_scalar(value):
        return {"typeName": type(value).__name__, "text": format_scalar(value)}
    return {"typeName": _get_type_name(type(value)), "id": id(value)}


def _get_type_name(cls: type) -> str:
    if cls is BuiltinFunctionType:
        return "function"
    return "class" if issubclass(cls, type) else get_class_name(cls)


def _is_current(
    entry: _CacheEntry,
    fingerprint: tuple[object, ...],
    children: Sequence[object],
) -> bool:
    for index, type_id in entry.reference_type_ids.items():
        if index >= len(children) or id(type(children[index])) != type_id:
            return False
    return entry.fingerprint == fingerprint


def _create_cache_entry(
    fingerprint: tuple[object, ...], children: Sequence[object]
) -> _CacheEntry:
    entry = _CacheEntry(fingerprint, [], {})
    for index, child in enumerate(children):
        if is_scalar(child):
            entry.scalars.append(child)
        else:
            entry.reference_type_ids[index] = id(type(child))
    return entry


def _encode_entries(
    header: ObjectHeader, children: Sequence[object]
) -> list[JsonObject]:
    values = list(map(encode_value, children))
    if header.kind == "set":
        return [{"value": value} for value in values]
    if header.kind == "mapping":
        pairs = zip(values[::2], values[1::2], strict=True)
        return [{"key": key, "value": value} for key, value in pairs]
    return [
        {"label": str(label), "value": value}
        for label, value in zip(header.labels, values, strict=True)
    ]


def _encode_object(
    cls: type, header: ObjectHeader, children: Sequence[object]
) -> JsonObject:
    omission = {"index": header.omitted_index, "count": header.omitted_count}
    fields: JsonObject = {
        "kind": header.kind,
        "typeName": _get_type_name(cls),
        "entries": _encode_entries(header, children),
        "text": header.text,
        "omission": omission if header.omitted_count else None,
        "methodNames": header.method_names,
        "state": header.state,
        "lineNumber": header.line_number,
    }
    return {name: field for name, field in fields.items() if field is not None}

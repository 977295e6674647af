"""Reads containers through their built-in base, which skips any override."""

from collections import OrderedDict, deque
from collections.abc import Callable, Iterable
from functools import lru_cache
from itertools import chain, islice
from typing import Any

from .introspection import get_class_namespace, get_mro, is_scalar
from .object_contents import ObjectContents, ObjectHeader, create_record

# A longer container keeps its first and last items, so an append is visible.
_MAX_ITEM_COUNT = 16
_HEAD_COUNT = 8
_TAIL_COUNT = 3

_MAX_ORDERED_DICT_LENGTH = 200

type ObjectReader = Callable[[Any], ObjectContents]


def _select_items[Item](
    length: int, items: Iterable[Item], reversed_items: Iterable[Item]
) -> list[Item]:
    if length <= _MAX_ITEM_COUNT:
        return list(items)
    tail = list(islice(reversed_items, _TAIL_COUNT))
    return [*islice(items, _HEAD_COUNT), *reversed(tail)]


@lru_cache
def _create_sequence_header(length: int) -> ObjectHeader:
    indexes = _select_items(length, range(length), reversed(range(length)))
    return ObjectHeader(
        "sequence", tuple(indexes), None, _HEAD_COUNT, length - len(indexes)
    )


def _create_sequence(
    length: int, items: Iterable[object], reversed_items: Iterable[object]
) -> ObjectContents:
    values = _select_items(length, items, reversed_items)
    return _create_sequence_header(length), values


def _read_list(value: list[object]) -> ObjectContents:
    return _create_sequence(
        list.__len__(value), list.__iter__(value), list.__reversed__(value)
    )


def _read_deque(value: deque[object]) -> ObjectContents:
    return _create_sequence(
        deque.__len__(value), deque.__iter__(value), deque.__reversed__(value)
    )


def _read_tuple(value: tuple[object, ...]) -> ObjectContents:
    items = tuple.__iter__(value)
    for cls in get_mro(type(value)):
        fields = get_class_namespace(cls).get("_fields")
        if type(fields) is tuple and all(type(name) is str for name in fields):
            return create_record(dict(zip(fields, items, strict=False)))
    tail = tuple.__getitem__(value, slice(-_TAIL_COUNT, None))
    return _create_sequence(tuple.__len__(value), items, reversed(tail))


def _create_set(length: int, items: Iterable[object]) -> ObjectContents:
    count = length if length <= _MAX_ITEM_COUNT else _HEAD_COUNT
    header = ObjectHeader("set", (), None, count, length - count)
    return header, list(islice(items, count))


def _read_set(value: set[object]) -> ObjectContents:
    return _create_set(set.__len__(value), set.__iter__(value))


def _read_frozenset(value: frozenset[object]) -> ObjectContents:
    return _create_set(frozenset.__len__(value), frozenset.__iter__(value))


def _create_mapping(
    length: int, pairs: list[tuple[object, object]]
) -> ObjectContents:
    omitted_count = length - len(pairs)
    header = ObjectHeader("mapping", (), None, _HEAD_COUNT, omitted_count)
    return header, list(chain.from_iterable(pairs))


def _read_dict(value: dict[object, object]) -> ObjectContents:
    items = dict.items(value)
    pairs = _select_items(len(items), items, reversed(items))
    return _create_mapping(len(items), pairs)


def _read_ordered_dict(value: OrderedDict[object, object]) -> ObjectContents:
    # Iterating an OrderedDict hashes its keys, which is safe only for scalars.
    keys = dict.keys(value)
    if len(keys) > _MAX_ORDERED_DICT_LENGTH or not all(map(is_scalar, keys)):
        return _read_dict(value)
    pairs = [
        (key, dict.__getitem__(value, key))
        for key in OrderedDict.__iter__(value)
    ]
    selected_pairs = _select_items(len(pairs), pairs, reversed(pairs))
    return _create_mapping(len(pairs), selected_pairs)


CONTAINER_READERS: dict[type, ObjectReader] = {
    list: _read_list,
    deque: _read_deque,
    tuple: _read_tuple,
    set: _read_set,
    frozenset: _read_frozenset,
    dict: _read_dict,
    OrderedDict: _read_ordered_dict,
}

"""Decides whether an actual output, value or error is the expected one."""

import math

_ABSOLUTE_TOLERANCE = 1e-9


def is_expected_output(actual: str, expected: str) -> bool:
    """Compare text, ignoring white space at the end of it and of each line."""
    return _split_trimmed_lines(actual) == _split_trimmed_lines(expected)


def is_expected_error(exception: BaseException, class_name: str) -> bool:
    """Return whether `exception` is of `class_name` or of a subclass."""
    unqualified_name = class_name.rpartition(".")[2]
    base_classes = type(exception).__mro__
    return any(base.__name__ == unqualified_name for base in base_classes)


def is_expected_value(actual: object, expected: object) -> bool:
    """Compare like `==`, with three differences at every level of nesting.

    A bool equals only a bool, a float may differ by rounding error, and an
    object whose `__eq__` is always true equals nothing.
    """
    if isinstance(actual, bool) or isinstance(expected, bool):
        return actual is expected
    if isinstance(actual, float) and isinstance(expected, int | float):
        return math.isclose(actual, expected, abs_tol=_ABSOLUTE_TOLERANCE)
    if isinstance(actual, list) and isinstance(expected, list):
        return len(actual) == len(expected) and all(
            map(is_expected_value, actual, expected, strict=True)
        )
    if isinstance(actual, tuple) and isinstance(expected, tuple):
        return is_expected_value(list(actual), list(expected))
    if isinstance(actual, dict) and isinstance(expected, dict):
        return _has_same_items(list(actual.items()), list(expected.items()))
    if isinstance(actual, set | frozenset) and isinstance(expected, set):
        return _has_same_items(list(actual), list(expected))
    return _is_equal(actual, expected)


def is_expected_type(actual: object, expected: object) -> bool:
    """Return whether a value of the type of `actual` can equal `expected`."""
    if isinstance(actual, bool) or isinstance(expected, bool):
        return type(actual) is type(expected)
    if isinstance(actual, int | float) and isinstance(expected, int | float):
        return True
    return isinstance(actual, type(expected)) or _is_equal(actual, expected)


def _is_equal(actual: object, expected: object) -> bool:
    """Compare with `==`, but reject an `actual` that equals every object."""
    equals_expected = bool(actual == expected)
    return equals_expected and not bool(actual == object())


def _has_same_items(actual: list[object], expected: list[object]) -> bool:
    """Compare two collections of distinct items in any order."""
    return len(actual) == len(expected) and all(
        any(is_expected_value(item, expected_item) for item in actual)
        for expected_item in expected
    )


def _split_trimmed_lines(text: str) -> list[str]:
    return [line.rstrip() for line in text.rstrip().split("\n")]

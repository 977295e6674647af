"""Names the variables whose objects a snippet mutates."""

import contextlib
import inspect
import json
import operator
from collections.abc import Iterator
from types import GeneratorType, ModuleType


def list_children(value: object) -> list[object]:
    """Return the parts of the state of `value` that its repr can omit."""
    match value:
        case ModuleType():
            return []
        case dict():
            return list(value.values())
        case list() | tuple():
            return list(value)
        case GeneratorType():
            return [
                inspect.getgeneratorstate(value),
                dict(inspect.getgeneratorlocals(value)),
            ]
        case Iterator() if not hasattr(value, "__dict__"):
            return [operator.length_hint(value)]
    attributes = getattr(value, "__dict__", {})
    return [item for item in attributes.items() if not item[0].endswith("__")]


def capture_state(value: object, ancestor_ids: tuple[int, ...] = ()) -> object:
    if id(value) in ancestor_ids:
        return None
    child_states = [
        capture_state(child, (*ancestor_ids, id(value)))
        for child in list_children(value)
    ]
    return repr(value), child_states


def print_mutated_names(setup_code: str, code: str) -> None:
    """End stdout with a JSON list of the names that `code` mutates."""
    namespace: dict[str, object] = {"__name__": "__main__"}
    exec(setup_code, namespace)
    snapshots = [
        (name, value, capture_state(value))
        for name, value in namespace.items()
        if not name.startswith("__")
    ]
    # The caller compares the exception in a separate run.
    with contextlib.suppress(Exception, SystemExit):
        exec(code, namespace)
    mutated_names = [
        name
        for name, value, state in snapshots
        if capture_state(value) != state
    ]
    print(f"\n{json.dumps(mutated_names)}")

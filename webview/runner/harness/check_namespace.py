"""The namespace in which a case's testCode runs."""

import builtins
import sys
from collections.abc import Sequence
from traceback import walk_tb
from types import ModuleType

from .protocol import MissingName

# The `co_name` of a traced check.
CHECK_CODE_NAME = "<check>"


class _OuterNames(dict[str, object]):
    """Serves as `__builtins__`, which every scope of a check searches last.

    Nothing is copied, so a check sees a global that a call has just changed.
    Built-ins come first, so a program's `sum = 0` does not break a check.
    """

    def __missing__(self, name: str) -> object:
        if name in vars(builtins):
            return vars(builtins)[name]
        return vars(sys.modules["__main__"])[name]


def create_check_namespace() -> dict[str, object]:
    outer_names = _OuterNames(__import__=_import_for_check)
    return {"__name__": "__main__", "__builtins__": outer_names}


def find_missing_name(exception: BaseException) -> MissingName | None:
    """Describe a NameError that the check itself raised."""
    if not isinstance(exception, NameError) or not exception.name:
        return None
    *_, (innermost_frame, _line_number) = walk_tb(exception.__traceback__)
    if not isinstance(innermost_frame.f_builtins, _OuterNames):
        return None
    names = vars(sys.modules["__main__"])
    defined_names = [name for name in names if not name.startswith("__")]
    return {"name": exception.name, "definedNames": defined_names}


def _import_for_check(
    name: str,
    _globals: object = None,
    _locals: object = None,
    fromlist: Sequence[str] = (),
    _level: int = 0,
) -> ModuleType:
    """Import a submodule into a copy of its package.

    In the real package, a program with only `import urllib` would find the
    attribute that a check's `import urllib.parse` sets.
    """
    package_name = name.partition(".")[0]
    package = __import__(package_name)
    if name == package_name and not fromlist:
        return package

    loaded_names = set(sys.modules)
    package_copy = sys.modules[package_name] = ModuleType(package_name)
    vars(package_copy).update(vars(package))
    try:
        return __import__(name, fromlist=fromlist)
    finally:
        sys.modules[package_name] = package
        for module_name in sys.modules.keys() - loaded_names:
            if module_name.startswith(f"{package_name}."):
                del sys.modules[module_name]

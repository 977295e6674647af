"""One-time changes that make Pyodide behave like desktop CPython."""

import inspect
import math
import sys
import time
from functools import wraps
from importlib.machinery import BuiltinImporter, FrozenImporter, PathFinder

from .event_loop import install_event_loop
from .host import host
from .shell import install_clear_command
from .streams import install_terminal_streams
from .workspace import (
    MAIN_FILENAME,
    WORKING_DIRECTORY,
    install_uncached_finder,
)

_BRIDGE_PACKAGES = {"js", "pyodide", "pyodide_js", "_pyodide", "_pyodide_core"}

_builtin_sleep = inspect.unwrap(time.sleep)


def configure_runtime() -> None:
    _hide_javascript_bridge()
    install_event_loop()
    install_uncached_finder()
    install_terminal_streams()
    install_clear_command()
    time.sleep = _sleep
    sys.breakpointhook = _start_debugger
    sys.excepthook = sys.__excepthook__
    sys.argv = [MAIN_FILENAME]
    sys.path[0] = WORKING_DIRECTORY


@wraps(_builtin_sleep)
def _sleep(*args: object, **kwargs: object) -> None:
    """Replace the built-in function, which polls the clock in Pyodide."""
    match args:
        case [int(seconds) | float(seconds)] if 0 < seconds < math.inf:
            host.sleep(float(seconds))
        case _:
            # Raises CPython's own error for an invalid argument.
            _builtin_sleep(*args, **kwargs)


def _start_debugger(*, header: str | None = None) -> None:
    """Start pdb in the caller of `breakpoint`. It skips the harness."""
    import pdb

    debugger = pdb.Pdb(
        skip=[f"{__package__}.*"], mode="inline", backend="monitoring"
    )
    if header is not None:
        debugger.message(header)
    debugger.set_trace(sys._getframe(1))


class _BridgeBlocker:
    def find_spec(
        self, fullname: str, path: object, target: object = None
    ) -> None:
        if fullname in _BRIDGE_PACKAGES:
            message = f"No module named {fullname!r}"
            raise ModuleNotFoundError(message, name=fullname)


def _hide_javascript_bridge() -> None:
    sys.meta_path[:] = [BuiltinImporter, FrozenImporter, PathFinder]
    sys.meta_path.insert(0, _BridgeBlocker())
    for module_name in list(sys.modules):
        if module_name.partition(".")[0] in _BRIDGE_PACKAGES:
            del sys.modules[module_name]

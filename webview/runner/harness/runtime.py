"""One-time changes that make Pyodide behave like desktop CPython."""

import atexit
import gc
import inspect
import sys
import time
from importlib.machinery import BuiltinImporter, FrozenImporter, PathFinder

from .event_loop import install_event_loop
from .workspace import install_uncached_finder

_BRIDGE_PACKAGES = {"js", "pyodide", "pyodide_js", "_pyodide", "_pyodide_core"}

# Pyodide imports these at startup. Their state is in nested objects, which a
# snapshot does not restore, so each program must import its own copy.
_STATEFUL_PACKAGES = {"logging", "random"}


def configure_runtime() -> None:
    _hide_javascript_bridge()
    _unload_packages(_STATEFUL_PACKAGES)
    install_event_loop()
    install_uncached_finder()
    time.sleep = inspect.unwrap(time.sleep)
    atexit._clear()
    # Exempts startup objects from the collection that ends each program.
    gc.freeze()


def _hide_javascript_bridge() -> None:
    sys.meta_path[:] = [BuiltinImporter, FrozenImporter, PathFinder]
    _unload_packages(_BRIDGE_PACKAGES)


def _unload_packages(package_names: set[str]) -> None:
    for module_name in list(sys.modules):
        if module_name.partition(".")[0] in package_names:
            del sys.modules[module_name]

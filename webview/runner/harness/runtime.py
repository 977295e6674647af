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
    _unload_packages(_BRIDGE_PACKAGES)


def _unload_packages(package_names: set[str]) -> None:
    for module_name in list(sys.modules):
        if module_name.partition(".")[0] in package_names:
            del sys.modules[module_name]

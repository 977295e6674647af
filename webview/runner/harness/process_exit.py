"""Does what CPython does as it exits, without ending the interpreter."""

import atexit
import gc
import sys
from contextlib import suppress

from .recursion import reset_recursion_limit

_startup_module_names: set[str] = set()


def record_startup_modules() -> None:
    """Exempt what exists now from the finalization after each program."""
    _startup_module_names.update(sys.modules.keys() - {"__main__"})
    gc.freeze()


def simulate_process_exit() -> None:
    """Run exit handlers and finalizers, and flush the standard streams."""
    reset_recursion_limit()
    atexit._run_exitfuncs()
    for module_name in sys.modules.keys() - _startup_module_names:
        del sys.modules[module_name]
    gc.collect()
    for stream_name in ("stdout", "stderr"):
        # The program may have closed, replaced or deleted the stream.
        with suppress(Exception):
            getattr(sys, stream_name).flush()

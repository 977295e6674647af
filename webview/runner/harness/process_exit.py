"""Does what CPython does as it exits, without ending the interpreter."""

import atexit
import gc
import io
import sys
from contextlib import suppress

from .recursion import reset_recursion_limit

_BUFFERED_FILE_TYPES = (io.TextIOWrapper, io.BufferedWriter, io.BufferedRandom)

_startup_module_names: set[str] = set()


def record_startup_modules() -> None:
    """Exempt what exists now from the finalization after each program."""
    _startup_module_names.update(sys.modules.keys() - {"__main__"})
    gc.freeze()


def simulate_process_exit() -> None:
    """Run exit handlers and finalizers, and flush every open file."""
    reset_recursion_limit()
    atexit._run_exitfuncs()
    # After a MemoryError, the list of objects may not fit.
    with suppress(MemoryError):
        _flush_open_files()
    for module_name in sys.modules.keys() - _startup_module_names:
        del sys.modules[module_name]
    gc.collect()
    for stream_name in ("stdout", "stderr"):
        # The program may have closed, replaced or deleted the stream.
        with suppress(Exception):
            getattr(sys, stream_name).flush()


def _flush_open_files() -> None:
    """Flush the files that the program has not closed.

    In a reference cycle, the collector can close a raw file before its buffer.
    """
    for value in gc.get_objects():
        # `isinstance` would call a `__class__` property of the program.
        if issubclass(type(value), _BUFFERED_FILE_TYPES):
            with suppress(OSError, ValueError):
                value.flush()

"""Gives each program the state of a new process in a reused interpreter."""

import atexit
import gc
import linecache
import os
import sys
import warnings
from collections.abc import Callable, Mapping, MutableMapping
from contextvars import Context

from .recursion import reset_recursion_limit
from .streams import StandardStreams
from .workspace import (
    MAIN_FILENAME,
    WORKING_DIRECTORY,
    create_workspace,
    delete_workspace,
)


class InterpreterSnapshot:
    """The loaded modules, their globals and the process-wide settings."""

    def __init__(self) -> None:
        self._modules = dict(sys.modules)
        self._namespaces = [
            (vars(module), dict(vars(module)))
            for module in self._modules.values()
        ]
        self._path = list(sys.path)
        self._meta_path = list(sys.meta_path)
        self._importer_cache = dict(sys.path_importer_cache)
        self._environment = dict(os.environ)

    def restore_module_table(self) -> None:
        _restore_mapping(sys.modules, self._modules)

    def restore_global_state(self) -> None:
        for namespace, saved_namespace in self._namespaces:
            _restore_mapping(namespace, saved_namespace)
        sys.path[:] = self._path
        sys.meta_path[:] = self._meta_path
        _restore_mapping(sys.path_importer_cache, self._importer_cache)
        _restore_mapping(os.environ, self._environment)
        sys.set_int_max_str_digits(sys.int_info.default_max_str_digits)
        linecache.clearcache()
        gc.enable()


def call_isolated[Result](
    snapshot: InterpreterSnapshot,
    files: Mapping[str, str],
    streams: StandardStreams,
    function: Callable[[], Result],
) -> Result:
    """Call `function` with its own `files` and `streams`, then undo it."""
    create_workspace(files)
    streams.install_globally()
    sys.argv = [MAIN_FILENAME]
    sys.path[0] = WORKING_DIRECTORY
    try:
        with warnings.catch_warnings():
            # An empty context resets context variables, such as decimal's.
            return Context().run(function)
    finally:
        _simulate_process_exit(snapshot)
        snapshot.restore_global_state()
        delete_workspace()


def _simulate_process_exit(snapshot: InterpreterSnapshot) -> None:
    """Run exit handlers and finalizers while the streams are installed."""
    sys.settrace(None)
    sys.setprofile(None)
    reset_recursion_limit()
    atexit._run_exitfuncs()
    snapshot.restore_module_table()
    gc.collect()


def _restore_mapping[Value](
    mapping: MutableMapping[str, Value], saved: Mapping[str, Value]
) -> None:
    # The mapping is never cleared: it may hold the globals of running code.
    mapping.update(saved)
    if len(mapping) != len(saved):
        for key in mapping.keys() - saved.keys():
            del mapping[key]

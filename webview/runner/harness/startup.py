"""Shortens the imports that Pyodide and the harness make at startup."""

import gc
import sys
from zipimport import zipimporter


class _BytecodeImporter(zipimporter):
    """For the library archive, which holds only `.pyc` files."""

    def get_filename(self, fullname: str) -> str:
        """The base method loads the module only to find its suffix."""
        module_name = fullname.rpartition(".")[2]
        suffix = "/__init__.pyc" if self.is_package(fullname) else ".pyc"
        return f"{self.archive}/{self.prefix}{module_name}{suffix}"


def enable_fast_imports() -> None:
    """Called by `sitecustomize`, before Pyodide imports its modules."""
    gc.disable()
    sys.path_hooks.insert(0, _BytecodeImporter)
    sys.path_importer_cache.clear()


def disable_fast_imports() -> None:
    """Restore the defaults, because a program's archive may hold source."""
    gc.enable()
    sys.path_hooks.remove(_BytecodeImporter)

"""The program's files, in Pyodide's in-memory file system."""

import sys
from collections.abc import Mapping
from importlib.machinery import FileFinder, ModuleSpec, SourceFileLoader
from pathlib import Path
from types import ModuleType

MAIN_FILENAME = "main.py"
WORKING_DIRECTORY = "/home/learner"


def write_files(files: Mapping[str, str]) -> None:
    """Write `files`, by relative path, to the working directory."""
    for filename, text in files.items():
        path = Path(WORKING_DIRECTORY, filename)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text, encoding="utf-8", errors="replace")


class _UncachedFileFinder(FileFinder):
    def find_spec(
        self, fullname: str, target: ModuleType | None = None
    ) -> ModuleSpec | None:
        self.invalidate_caches()
        return super().find_spec(fullname, target)


def install_uncached_finder() -> None:
    """Make a module importable as soon as its file is written.

    FileFinder keeps a directory's listing until its modification time changes,
    and that time has a resolution of 1 ms in this file system.
    """
    path_hook = _UncachedFileFinder.path_hook((SourceFileLoader, [".py"]))
    sys.path_hooks.insert(0, path_hook)
    sys.path_importer_cache.pop(WORKING_DIRECTORY, None)

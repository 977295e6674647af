"""The program's files, in Pyodide's in-memory file system."""

import os
import shutil
import sys
from collections.abc import Mapping
from importlib.machinery import FileFinder, ModuleSpec, SourceFileLoader
from pathlib import Path
from types import ModuleType

MAIN_FILENAME = "main.py"
WORKING_DIRECTORY = "/home/learner"
_WRITABLE_DIRECTORIES = (WORKING_DIRECTORY, "/tmp")


def create_workspace(files: Mapping[str, str]) -> None:
    """Enter a new working directory that holds `files`, by relative path."""
    for directory in _WRITABLE_DIRECTORIES:
        os.makedirs(directory, exist_ok=True)
    os.chdir(WORKING_DIRECTORY)
    os.environ["HOME"] = WORKING_DIRECTORY
    for filename, text in files.items():
        path = Path(WORKING_DIRECTORY, filename)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text, encoding="utf-8", errors="replace")


def delete_workspace() -> None:
    os.chdir("/")
    for directory in _WRITABLE_DIRECTORIES:
        # The program may have deleted the directory itself.
        shutil.rmtree(directory, ignore_errors=True)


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

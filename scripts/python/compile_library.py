"""Compiles the standard library and the harness into one bytecode archive.

Runs inside Pyodide, so that the bytecode matches the shipped interpreter.
"""

import marshal
from collections.abc import Iterator
from importlib.util import MAGIC_NUMBER
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

# The flags, source time and source size are unused without a source file.
_PYC_HEADER = MAGIC_NUMBER + bytes(12)
_STANDARD_LIBRARY_PATH = "/lib/python314.zip"

# Pyodide has no `turtle`. This one takes its names from the harness.
_TURTLE_SOURCE = b"""
import _snakelet.turtle
_snakelet.turtle.export_names(globals())
"""

_SITE_CUSTOMIZE_SOURCE = b"""
import _snakelet.startup
_snakelet.startup.enable_fast_imports()
"""


def compile_library(harness_directory: str, output_path: str) -> None:
    with ZipFile(output_path, "w") as archive:
        for filename, source in _read_sources(Path(harness_directory)):
            source_path = f"{_STANDARD_LIBRARY_PATH}/{filename}"
            bytecode = marshal.dumps(compile(source, source_path, "exec"))
            archive.writestr(
                ZipInfo(f"{filename}c"), _PYC_HEADER + bytecode, ZIP_DEFLATED
            )


def _read_sources(harness_directory: Path) -> Iterator[tuple[str, bytes]]:
    with ZipFile(_STANDARD_LIBRARY_PATH) as standard_library:
        for filename in standard_library.namelist():
            if filename.endswith(".py"):
                yield filename, standard_library.read(filename)
    for path in sorted(harness_directory.rglob("*.py")):
        relative_path = path.relative_to(harness_directory)
        yield f"_snakelet/{relative_path}", path.read_bytes()
    yield "turtle.py", _TURTLE_SOURCE
    yield "sitecustomize.py", _SITE_CUSTOMIZE_SOURCE

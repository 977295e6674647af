"""Records what desktop CPython prints for each program of the turtle fixture.

Add a program to `outputs`, then run this script with Python 3.14 and Tk on a
1920 x 1080 display.
"""

import json
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

_FIXTURE_PATH = (
    Path(__file__).parents[2] / "test/unit/drawing/desktopTurtle.json"
)


def _record_output(code: str) -> str:
    """Return the stdout of `code`, then the last line of any traceback."""
    process = subprocess.run(
        [sys.executable, "-c", code], capture_output=True, text=True
    )
    lines = process.stdout.splitlines() + process.stderr.splitlines()[-1:]
    return "\n".join(lines)


def record_fixture() -> None:
    fixture = json.loads(_FIXTURE_PATH.read_text())
    programs = list(fixture["outputs"])
    sources = [fixture["prelude"] + program for program in programs]
    with ThreadPoolExecutor(4) as executor:
        outputs = executor.map(_record_output, sources)
    fixture["outputs"] = dict(zip(programs, outputs, strict=True))
    _FIXTURE_PATH.write_text(json.dumps(fixture, indent=2) + "\n")


if __name__ == "__main__":
    record_fixture()

"""The standard streams of a program, and its `input` function."""

import builtins
import io
import os
import sys
from contextlib import redirect_stdout
from typing import BinaryIO

_STDOUT_DESCRIPTOR = 1
_STDERR_DESCRIPTOR = 2
_builtin_input = input


class _Input:
    """Replaces `input`, and prints like it when a program omits the call."""

    def __init__(self, terminal: io.TextIOWrapper | None) -> None:
        self._terminal = terminal

    def __call__(self, *args: object, **kwargs: object) -> str:
        if self._terminal is None:
            with redirect_stdout(io.StringIO()):
                return _builtin_input(*args, **kwargs)
        line = _builtin_input(*args, **kwargs)
        self._terminal.write(f"{line}\n")
        return line

    def __repr__(self) -> str:
        return repr(_builtin_input)


_Input.__name__ = type(_builtin_input).__name__


class CaptureBuffer(io.BytesIO):
    def close(self) -> None:
        """Stay readable after the text stream around this buffer closes."""


class StandardStreams:
    """Unbuffered streams, so that a timeout cannot lose a partial line.

    `input` prints its prompt and echoes the answer only if `is_terminal`.
    """

    def __init__(
        self,
        stdin_text: str,
        stdout: BinaryIO,
        stderr: BinaryIO,
        *,
        is_terminal: bool,
    ) -> None:
        stdin = io.BytesIO(stdin_text.encode(errors="replace"))
        self._stdin = io.TextIOWrapper(stdin, "utf-8")
        self._stdout = io.TextIOWrapper(stdout, "utf-8", write_through=True)
        self._stderr = io.TextIOWrapper(
            stderr, "utf-8", "backslashreplace", write_through=True
        )
        self._input = _Input(self._stdout if is_terminal else None)

    def install_globally(self) -> None:
        sys.stdin, sys.stdout = self._stdin, self._stdout
        sys.stderr = self._stderr
        vars(sys).update(
            __stdin__=sys.stdin, __stdout__=sys.stdout, __stderr__=sys.stderr
        )
        builtins.input = self._input


def open_terminal_streams(
    stdin_text: str, stdout_descriptor: int
) -> StandardStreams:
    """Return streams whose output reaches JavaScript as it is written."""
    return StandardStreams(
        stdin_text,
        io.FileIO(stdout_descriptor, "w", closefd=False),
        io.FileIO(_STDERR_DESCRIPTOR, "w", closefd=False),
        is_terminal=True,
    )


def redirect_crash_dump(crash_dump_path: str) -> int:
    """Point descriptor 1 at a file, and return a new descriptor for stdout.

    On a fatal error Pyodide dumps the Python stack to descriptor 1, where it
    would otherwise appear as the program's output.
    """
    stdout_descriptor = os.dup(_STDOUT_DESCRIPTOR)
    with open(crash_dump_path, "wb") as crash_dump:
        os.dup2(crash_dump.fileno(), _STDOUT_DESCRIPTOR)
    return stdout_descriptor

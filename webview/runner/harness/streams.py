"""The standard streams of a program, and the functions that prompt."""

import builtins
import getpass
import io
import os
import sys
from collections.abc import Buffer, Callable
from contextlib import redirect_stdout, suppress
from functools import update_wrapper
from typing import BinaryIO, Self

from .host import InputMode, host

_builtin_input = input

# Holds MAX_OUTPUT_LENGTH code points.
_MAX_FORWARDED_BYTE_COUNT = 40_000

type _LineReader = Callable[[InputMode, Callable[[], str]], str]


class _Input:
    """Replaces `input`, and prints like it when a program omits the call."""

    def __init__(self, read_line: _LineReader) -> None:
        update_wrapper(self, _builtin_input)
        self._read_line = read_line

    def __get__(self, instance: object, owner: object = None) -> Self:
        """Make `help` document this object as a function."""
        return self

    def __call__(self, *args: object, **kwargs: object) -> str:
        return self._read_line(
            "visible", lambda: _builtin_input(*args, **kwargs)
        )

    def __repr__(self) -> str:
        return repr(_builtin_input)


_Input.__name__ = type(_builtin_input).__name__


class CaptureBuffer(io.BytesIO):
    def close(self) -> None:
        """Stay readable after the text stream around this buffer closes."""


class _ForwardingBuffer(CaptureBuffer):
    """Also writes to the host, whose copy survives a timeout or a crash."""

    def write(self, data: Buffer, /) -> int:
        if self.tell() < _MAX_FORWARDED_BYTE_COUNT:
            os.write(1, data)
        return super().write(data)


def install_terminal_streams() -> None:
    """Connect the standard streams to the devices of `systemCalls.ts`."""
    stdin = io.BufferedReader(io.FileIO(0, closefd=False))
    sys.stdin = vars(sys)["__stdin__"] = io.TextIOWrapper(stdin, "utf-8")
    _install_output_streams(
        io.FileIO(1, "w", closefd=False), io.FileIO(2, "w", closefd=False)
    )
    _install_prompt_functions(_read_with_echo)


def capture_output() -> CaptureBuffer:
    """Return a buffer that receives stdout, without prompts or answers."""
    stdout = _ForwardingBuffer()
    _install_output_streams(stdout, CaptureBuffer())
    _install_prompt_functions(_read_without_prompt)
    return stdout


def has_unread_input() -> bool:
    # `exit()` closes the stream, and the program can also replace it.
    with suppress(Exception):
        return bool(sys.stdin.readline())
    return False


def _install_output_streams(stdout: BinaryIO, stderr: BinaryIO) -> None:
    # Unbuffered, so that a timeout or a crash cannot lose a partial line.
    sys.stdout = io.TextIOWrapper(stdout, "utf-8", write_through=True)
    sys.stderr = io.TextIOWrapper(
        stderr, "utf-8", "backslashreplace", write_through=True
    )
    vars(sys).update(__stdout__=sys.stdout, __stderr__=sys.stderr)


def _install_prompt_functions(read_line: _LineReader) -> None:
    def read_password(
        prompt: str = "Password: ",
        stream: object = None,
        *,
        echo_char: str | None = None,
    ) -> str:
        return read_line("masked", lambda: _builtin_input(prompt))

    builtins.input = _Input(read_line)
    getpass.getpass = read_password


def _read_with_echo(mode: InputMode, call_input: Callable[[], str]) -> str:
    host.set_input_mode(mode)
    try:
        return call_input()
    finally:
        host.set_input_mode("stream")


def _read_without_prompt(
    mode: InputMode, call_input: Callable[[], str]
) -> str:
    with redirect_stdout(io.StringIO()):
        return call_input()

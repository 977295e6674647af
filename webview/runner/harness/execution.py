"""Runs a program as `python main.py` does."""

import builtins
import sys
from collections.abc import Callable
from importlib.machinery import SourceFileLoader
from sys import monitoring
from traceback import walk_tb
from types import CodeType, FrameType, ModuleType, TracebackType

from .host import host
from .protocol import RunOutcome
from .recursion import offset_recursion_limit
from .tracebacks import describe_exception
from .workspace import MAIN_FILENAME

_RESERVED_BYTE_COUNT = 1024 * 1024
_MISSING_BLOCK_MESSAGES = ("expected an indented block", "expected 'except'")

# Not used by the tracer, debuggers, coverage tools or profilers.
_FLUSH_TOOL_ID = 3

type _LineHandler = Callable[[int], None]


def execute_main(code: str, on_line: _LineHandler | None = None) -> None:
    """Execute `code` in a new `__main__` module. Its exceptions propagate.

    `on_line` receives the number of each top-level line before it first runs.
    """
    module = ModuleType("__main__")
    module.__file__ = MAIN_FILENAME
    module.__loader__ = SourceFileLoader("__main__", MAIN_FILENAME)
    vars(module).update(__builtins__=builtins, __cached__=None)
    sys.modules["__main__"] = module
    offset_recursion_limit()
    # Freed when the program ends, so that a full heap can still be reported.
    reserved_memory = bytes(_RESERVED_BYTE_COUNT)
    main_frames: set[FrameType] = set()
    try:
        module_code = compile_main(code)
        _flush_before_each_line(module_code, on_line, main_frames)
        exec(module_code, vars(module))
    except MemoryError as error:
        reserved_memory = b""
        _complete_traceback(error, main_frames)
        raise
    finally:
        del reserved_memory
        main_frames.clear()
        sys.settrace(None)
        sys.setprofile(None)
        monitoring.clear_tool_id(monitoring.DEBUGGER_ID)


def run_program(execute_program: Callable[[], None]) -> RunOutcome:
    """Call `execute_program`, and print its traceback or exit message."""
    try:
        execute_program()
    except SystemExit as exit_request:
        return _handle_exit(exit_request.code)
    except BaseException as exception:
        error, traceback_text = describe_exception(exception)
        host.print_error(traceback_text)
        return {"status": "error", "error": error}
    return {"status": "ok"}


def compile_main(code: str) -> CodeType:
    try:
        return compile(code, MAIN_FILENAME, "exec")
    except SyntaxError as error:
        # For a block that is missing at the end of the source, CPython draws
        # a caret after the last line of a string, but none for a file.
        is_at_line_end = error.offset == len(error.text or "")
        if is_at_line_end and error.msg.startswith(_MISSING_BLOCK_MESSAGES):
            error.offset = 0
        raise


def _complete_traceback(error: MemoryError, frames: set[FrameType]) -> None:
    """Add the entries for `frames` that did not fit in the full heap."""
    recorded_frames = {frame for frame, _ in walk_tb(error.__traceback__)}
    for frame in frames - recorded_frames:
        error.__traceback__ = TracebackType(
            error.__traceback__, frame, frame.f_lasti, frame.f_lineno
        )


def _flush_before_each_line(
    module_code: CodeType, on_line: _LineHandler | None, frames: set[FrameType]
) -> None:
    """Flush output the first time that each top-level line runs.

    The host buffers a burst of output, and cannot flush it during a call of C
    code that never returns, such as `sum(range(10**15))`.

    The frame of `module_code` is added to `frames`.
    """

    def flush_once(code: CodeType, line_number: int) -> object:
        frames.add(sys._getframe(1))
        if on_line:
            on_line(line_number)
        host.flush_output()
        return monitoring.DISABLE

    line_event = monitoring.events.LINE
    monitoring.use_tool_id(_FLUSH_TOOL_ID, "flush")
    monitoring.register_callback(_FLUSH_TOOL_ID, line_event, flush_once)
    monitoring.set_local_events(_FLUSH_TOOL_ID, module_code, line_event)


def _handle_exit(exit_code: object) -> RunOutcome:
    if exit_code is None or exit_code == 0:
        return {"status": "ok"}
    if not isinstance(exit_code, int):
        host.print_error(f"{exit_code}\n")
    return {"status": "error"}

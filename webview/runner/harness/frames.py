"""Inspects the call stack of a traced program."""

from opcode import opmap
from types import CodeType, FrameType

from .workspace import MAIN_FILENAME

# The compiler generates these functions for annotations and type parameters.
_GENERATED_NAME_PREFIXES = ("__annotate__", "<generic parameters")

# The low bits of the argument of RESUME encode what suspended the frame.
_RESUME_CONTEXT_MASK = 0b11
_RESUME_AFTER_AWAIT = 3

_ITERATION_OPCODES = {opmap["FOR_ITER"], opmap["SEND"]}
_ITERATION_EXCEPTIONS = (StopIteration, StopAsyncIteration)


def is_traced(code: CodeType) -> bool:
    return code.co_filename == MAIN_FILENAME and not code.co_name.startswith(
        _GENERATED_NAME_PREFIXES
    )


def list_traced_frames(innermost_frame: FrameType) -> list[FrameType]:
    """Return the frames of `main.py`, from `innermost_frame` outwards."""
    frames = []
    traced_code = None
    frame: FrameType | None = innermost_frame
    while frame is not None:
        # The first test avoids a call for each frame of a deep recursion.
        if frame.f_code is traced_code or is_traced(frame.f_code):
            traced_code = frame.f_code
            frames.append(frame)
        frame = frame.f_back
    return frames


def get_stack_depth(frame: FrameType | None) -> int:
    depth = 0
    while frame is not None:
        depth += 1
        frame = frame.f_back
    return depth


def is_single_line_loop(frame: FrameType, target_offset: int) -> bool:
    """Return whether a jump repeats its line, which raises no LINE event."""
    return target_offset <= frame.f_lasti and any(
        start <= target_offset < end and line_number == frame.f_lineno
        for start, end, line_number in frame.f_code.co_lines()
    )


def is_end_of_iteration(code: CodeType, offset: int, cls: type) -> bool:
    """Return whether a `cls` raised at `offset` ends a loop or an `await`."""
    # After an inlined call, `offset` is in the instruction's inline cache.
    while code.co_code[offset] == opmap["CACHE"]:
        offset -= 2
    is_iterating = code.co_code[offset] in _ITERATION_OPCODES
    return is_iterating and issubclass(cls, _ITERATION_EXCEPTIONS)


def is_awaiting(frame: FrameType) -> bool:
    """Return whether the YIELD_VALUE at `f_lasti` belongs to an `await`."""
    resume_argument = frame.f_code.co_code[frame.f_lasti + 3]
    return resume_argument & _RESUME_CONTEXT_MASK == _RESUME_AFTER_AWAIT

"""Records the steps of a program. Only a traced run imports this module.

Uses `sys.monitoring`, because an exception switches `sys.settrace` off: a loop
with a bare `except` could then not be stopped at the step limit.
"""

import gc
import sys
from collections.abc import Callable
from functools import partial
from inspect import CO_OPTIMIZED
from json import JSONEncoder
from opcode import opmap
from sys import monitoring
from types import CodeType, FrameType
from typing import cast

from .execution import ErrorPrinter, run_main
from .frames import (
    encode_frame,
    get_stack_depth,
    is_awaiting,
    is_single_line_loop,
    is_traced,
    list_traced_frames,
)
from .heap import HeapEncoder, encode_value
from .introspection import get_class_name
from .object_readers import format_exception_message
from .protocol import RunOutcome
from .recursion import offset_recursion_limit

# Not one of the ids that debuggers, coverage tools and profilers use.
_TOOL_ID = 4

# Frames that the tracer may use beyond the program's recursion limit.
_RECURSION_HEADROOM = 30

# A deeper call stack keeps only its outermost and innermost frames.
_MAX_FRAME_COUNT = 8
_OUTER_FRAME_COUNT = 2
_INNER_FRAME_COUNT = 3

_ITERATION_OPCODES = {opmap["FOR_ITER"], opmap["SEND"]}
_ITERATION_EXCEPTIONS = (StopIteration, StopAsyncIteration)

_EVENTS = monitoring.events
_EVENT_NAMES = {
    _EVENTS.LINE: "line",
    _EVENTS.JUMP: "jump",
    _EVENTS.PY_START: "call",
    _EVENTS.PY_RESUME: "resume",
    _EVENTS.PY_RETURN: "return",
    _EVENTS.PY_YIELD: "yield",
    _EVENTS.RAISE: "exception",
    _EVENTS.PY_UNWIND: "unwind",
}

_encode_json = JSONEncoder(check_circular=False).encode


class Tracer:
    """Passes each step to `report_step` as JSON, as soon as it happens."""

    def __init__(
        self, max_step_count: int, report_step: Callable[[str], None]
    ) -> None:
        self._remaining_step_count = max_step_count
        self._report_step = report_step
        self._heap_encoder = HeapEncoder()
        self._module_code: CodeType | None = None
        self._harness_depth = 0

    def trace_main(self, code: str, print_error: ErrorPrinter) -> RunOutcome:
        """Call `run_main`, and end the program after `max_step_count`."""
        monitoring.use_tool_id(_TOOL_ID, "tracer")
        for event, name in _EVENT_NAMES.items():
            callback = partial(self._handle_event, name)
            monitoring.register_callback(_TOOL_ID, event, callback)
        monitoring.set_events(_TOOL_ID, sum(_EVENT_NAMES))
        try:
            outcome = run_main(code, print_error)
        finally:
            has_ended = monitoring.get_events(_TOOL_ID) == _EVENTS.NO_EVENTS
            monitoring.set_events(_TOOL_ID, _EVENTS.NO_EVENTS)
            monitoring.free_tool_id(_TOOL_ID)
        is_stopped = self._remaining_step_count == 0 and not has_ended
        return {"status": "stopped"} if is_stopped else outcome

    def _handle_event(
        self, event: str, code: CodeType, offset: int, argument: object = None
    ) -> object:
        if not is_traced(code):
            can_disable = event not in ("exception", "unwind")
            return monitoring.DISABLE if can_disable else None
        if self._remaining_step_count > 0:
            # A collection would run the program's finalizers in the tracer.
            was_gc_enabled = gc.isenabled()
            gc.disable()
            try:
                self._record_event(event, sys._getframe(1), offset, argument)
            finally:
                if was_gc_enabled:
                    gc.enable()
        if self._remaining_step_count == 0 and event in ("line", "jump"):
            # Raised again on each line of any handler that catches it.
            raise SystemExit
        return None

    def _record_event(
        self, event: str, frame: FrameType, offset: int, argument: object
    ) -> None:
        code = frame.f_code
        is_function = bool(code.co_flags & CO_OPTIMIZED)
        match event:
            case "call" if self._module_code is None:
                self._module_code = code
                self._harness_depth = get_stack_depth(frame.f_back)
                offset_recursion_limit(_RECURSION_HEADROOM)
            case "line" if frame.f_lineno:
                self._record_step("line", frame)
            case "jump" if is_single_line_loop(frame, cast(int, argument)):
                self._record_step("line", frame)
            case "call" | "resume" if is_function:
                if self._exceeds_recursion_limit(frame):
                    raise RecursionError("maximum recursion depth exceeded")
                self._record_step(event, frame)
            case "return" | "unwind" if code is self._module_code:
                self._record_step("end", frame)
                monitoring.set_events(_TOOL_ID, _EVENTS.NO_EVENTS)
            case "return" | "yield" if is_function:
                self._record_result(event, frame, argument)
            case "exception":
                exception = cast(BaseException, argument)
                self._record_exception(frame, offset, exception)

    def _exceeds_recursion_limit(self, frame: FrameType) -> bool:
        depth = get_stack_depth(frame) - self._harness_depth
        return depth > sys.getrecursionlimit()

    def _record_result(
        self, event: str, frame: FrameType, value: object
    ) -> None:
        if event == "yield" and is_awaiting(frame):
            self._record_step("await", frame)
            return
        if get_class_name(type(value)) == "async_generator_wrapped_value":
            value = gc.get_referents(value)[0]
        self._record_step(event, frame, value, result=encode_value(value))

    def _record_exception(
        self, frame: FrameType, offset: int, exception: BaseException
    ) -> None:
        cls = type(exception)
        if cls is RecursionError and self._exceeds_recursion_limit(frame):
            # Without the headroom, `frame` would never have been entered.
            exception.__traceback__ = None
            return
        is_iterating = frame.f_code.co_code[offset] in _ITERATION_OPCODES
        if is_iterating and issubclass(cls, _ITERATION_EXCEPTIONS):
            return
        message = format_exception_message(exception)
        summary = {"type": get_class_name(cls), "message": message}
        self._record_step("exception", frame, exception=summary)

    def _record_step(
        self,
        event: str,
        frame: FrameType,
        extra_root: object = None,
        **fields: object,
    ) -> None:
        frames = list_traced_frames(frame)
        if len(frames) > _MAX_FRAME_COUNT:
            count = len(frames) - _OUTER_FRAME_COUNT - _INNER_FRAME_COUNT
            omission = {"index": _INNER_FRAME_COUNT, "count": count}
            fields["frameOmission"] = omission
            del frames[_INNER_FRAME_COUNT:-_OUTER_FRAME_COUNT]
        objects = self._heap_encoder.encode_objects([*frames, extra_root])
        encoded_frames = list(map(encode_frame, frames))
        fields.update(event=event, frames=encoded_frames, objects=objects)
        self._report_step(_encode_json(fields))
        self._remaining_step_count -= 1

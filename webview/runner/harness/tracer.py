"""Records the steps of a program. Only a traced run imports this module.

Uses `sys.monitoring`, because an exception disables `sys.settrace`: a loop
with a bare `except` could then not be stopped at the step limit.
"""

import gc
import sys
from collections.abc import Callable
from functools import partial
from inspect import CO_OPTIMIZED
from json import JSONEncoder
from sys import monitoring
from types import CodeType, FrameType
from typing import cast

from .call_stack import encode_call_stack
from .check_namespace import CHECK_CODE_NAME
from .comprehensions import (
    ComprehensionsByFrame,
    find_comprehension_boundaries,
    update_comprehensions,
)
from .frames import (
    get_stack_depth,
    is_awaiting,
    is_end_of_iteration,
    is_single_line_loop,
    is_traced,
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
    _EVENTS.INSTRUCTION: "instruction",
}
# INSTRUCTION is enabled only in code that has a comprehension.
_GLOBAL_EVENTS = sum(_EVENT_NAMES) - _EVENTS.INSTRUCTION

_encode_json = JSONEncoder(check_circular=False).encode


def _get_exception_event(cls: type[BaseException]) -> str:
    if issubclass(cls, SystemExit):
        return "exit"
    return "close" if cls is GeneratorExit else "exception"


class Tracer:
    """Passes each step to `report_step` as JSON, as soon as it happens."""

    def __init__(
        self, max_step_count: int, report_step: Callable[[str], None]
    ) -> None:
        self._remaining_step_count = max_step_count
        self._report_step = report_step
        self._heap_encoder = HeapEncoder()
        self._comprehensions: ComprehensionsByFrame = {}
        self._module_code: CodeType | None = None
        self._harness_depth = 0
        self._has_check = False
        self._ended_frame: FrameType | None = None

    def trace_run(
        self, run_main: Callable[[], RunOutcome], *, has_check: bool = False
    ) -> RunOutcome:
        """Call `run_main`, and end the program after `max_step_count`."""
        self._has_check = has_check
        monitoring.use_tool_id(_TOOL_ID, "tracer")
        for event, name in _EVENT_NAMES.items():
            callback = partial(self._handle_event, name)
            monitoring.register_callback(_TOOL_ID, event, callback)
        monitoring.set_events(_TOOL_ID, _GLOBAL_EVENTS)
        try:
            outcome = run_main()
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
        if event == "instruction" and (
            offset not in find_comprehension_boundaries(code)
        ):
            return monitoring.DISABLE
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
        if event == "call" and find_comprehension_boundaries(code):
            monitoring.set_local_events(_TOOL_ID, code, _EVENTS.INSTRUCTION)
        comprehension = self._comprehensions.get(frame)
        match event:
            case "instruction":
                update_comprehensions(self._comprehensions, frame, offset)
            case "line" if comprehension and comprehension.has_raised:
                # The compiler's own handler restores variables and re-raises.
                pass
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
                is_exit = issubclass(type(argument), SystemExit)
                if self._has_check and (event == "return" or is_exit):
                    self._ended_frame = frame
                else:
                    self._record_end(frame)
            case "return" | "unwind" if code.co_name == CHECK_CODE_NAME:
                self._record_end(frame)
            case "return" | "yield" if is_function:
                self._record_result(event, frame, argument)
            case "exception":
                exception = cast(BaseException, argument)
                self._record_exception(frame, offset, exception)

    def _record_end(self, frame: FrameType) -> None:
        self._record_step("end", frame)
        monitoring.set_events(_TOOL_ID, _EVENTS.NO_EVENTS)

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
        if is_end_of_iteration(frame.f_code, offset, cls):
            return
        if comprehension := self._comprehensions.get(frame):
            comprehension.has_raised = True
        message = format_exception_message(exception)
        summary = {"type": get_class_name(cls), "message": message}
        self._record_step(_get_exception_event(cls), frame, exception=summary)

    def _record_step(
        self,
        event: str,
        frame: FrameType,
        extra_root: object = None,
        **fields: object,
    ) -> None:
        fields["event"] = event
        fields |= encode_call_stack(
            frame,
            self._ended_frame,
            self._comprehensions,
            self._heap_encoder,
            extra_root,
        )
        self._report_step(_encode_json(fields))
        self._remaining_step_count -= 1

"""Ends an infinite loop without the time limit, which needs a new worker."""

from sys import monitoring
from types import CodeType

from .workspace import MAIN_FILENAME

# Shared with the tracer, which never runs while a case is graded.
_TOOL_ID = 4


class IterationCounter:
    """Counts the program's jumps and calls from its creation on."""

    def __init__(self, max_count: int) -> None:
        self.count = 0
        self._max_count = max_count
        events = (monitoring.events.JUMP, monitoring.events.PY_START)
        monitoring.use_tool_id(_TOOL_ID, "iterations")
        for event in events:
            monitoring.register_callback(_TOOL_ID, event, self._count_event)
        monitoring.set_events(_TOOL_ID, sum(events))

    def _count_event(self, code: CodeType, *_offsets: int) -> object:
        if code.co_filename != MAIN_FILENAME:
            return monitoring.DISABLE
        self.count += 1
        if self.count > self._max_count:
            # Raised again on each iteration of any loop that catches it.
            raise SystemExit
        return None

"""A blocking asyncio event loop.

Pyodide's own loop can block only with JavaScript Promise Integration, which
WebKit lacks. CPython's default loop needs a socket pair.
"""

import asyncio
import time
import warnings

_IDLE_SLEEP_SECONDS = 1.0
_MIN_CLOCK_STEP_SECONDS = 1e-6
# Lets a timer expire while a task polls with `asyncio.sleep(0)`.
_MIN_VIRTUAL_ITERATION_SECONDS = 1e-4


class _SleepingSelector:
    def read_clock(self) -> float:
        return time.monotonic()

    def select(self, timeout: float | None) -> list[object]:
        time.sleep(_IDLE_SLEEP_SECONDS if timeout is None else timeout)
        return []


class _VirtualClockSelector(_SleepingSelector):
    """Sleeps as usual, but its clock counts only the requested timeouts."""

    def __init__(self) -> None:
        self._elapsed_seconds = 0.0

    def read_clock(self) -> float:
        return self._elapsed_seconds

    def select(self, timeout: float | None) -> list[object]:
        self._elapsed_seconds += max(
            timeout or 0.0, _MIN_VIRTUAL_ITERATION_SECONDS
        )
        return super().select(timeout)


class _BlockingEventLoop(asyncio.BaseEventLoop):
    selector_class: type[_SleepingSelector] = _SleepingSelector

    def __init__(self) -> None:
        super().__init__()
        self._selector = self.selector_class()
        self._last_time = 0.0

    def time(self) -> float:
        """Return a strictly increasing time.

        A browser's clock can have a resolution of 1 ms, and asyncio fires
        timers with equal deadlines in an undefined order.
        """
        next_time = self._last_time + _MIN_CLOCK_STEP_SECONDS
        self._last_time = max(self._selector.read_clock(), next_time)
        return self._last_time

    def _process_events(self, event_list: list[object]) -> None:
        """Do nothing: the selector reports no I/O events."""

    def _write_to_self(self) -> None:
        """Do nothing: no other thread exists to wake the loop."""


def install_event_loop() -> None:
    """Replace Pyodide's always-running loop and its `asyncio.run`."""
    asyncio._set_running_loop(None)
    with warnings.catch_warnings(action="ignore", category=DeprecationWarning):
        asyncio.set_event_loop_policy(None)
    asyncio.run = asyncio.runners.run
    asyncio.new_event_loop = _BlockingEventLoop
    asyncio.events.new_event_loop = _BlockingEventLoop


def use_virtual_clock() -> None:
    """Make the order of timers in new loops independent of processor speed."""
    _BlockingEventLoop.selector_class = _VirtualClockSelector

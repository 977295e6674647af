"""Formats an exception as CPython does, with only the learner's frames."""

from traceback import FrameSummary, StackSummary, TracebackException
from typing import TypeGuard

from .protocol import PythonError
from .recursion import reset_recursion_limit
from .workspace import MAIN_FILENAME, WORKING_DIRECTORY

_WORKSPACE_PREFIX = f"{WORKING_DIRECTORY}/"
_SYNTAX_ERROR_METADATA = vars(SyntaxError)["_metadata"]
_MAX_MESSAGE_LINE_COUNT = 40


class _MemoizedStack(StackSummary):
    """Formats each source position once.

    StackSummary parses the source of every frame, including the repeats that
    it omits, which takes seconds for a RecursionError.
    """

    def __init__(self, frames: list[FrameSummary]) -> None:
        super().__init__(frames)
        self._texts: dict[tuple[object, ...], str] = {}

    def format_frame_summary(
        self, frame_summary: FrameSummary, **_options: object
    ) -> str:
        start = (frame_summary.lineno, frame_summary.colno)
        end = (frame_summary.end_lineno, frame_summary.end_colno)
        key = (frame_summary.filename, frame_summary.name, start, end)
        if key not in self._texts:
            self._texts[key] = super().format_frame_summary(frame_summary)
        return self._texts[key]


def describe_exception(exception: BaseException) -> tuple[PythonError, str]:
    """Return the summary of `exception` and the text of its traceback."""
    # The program may have set a limit too low for the traceback module.
    reset_recursion_limit()
    if _is_main_syntax_error(exception):
        _discard_source(exception)
    report = TracebackException.from_exception(exception, compact=True)
    _filter_learner_frames(report)
    traceback_text = "".join(map(_limit_lines, report.format()))
    error: PythonError = {
        "type": type(exception).__name__,
        "baseTypes": [base.__name__ for base in type(exception).__mro__[1:-1]],
        "message": _get_message(report),
        "lineNumber": _get_line_number(exception, report),
    }
    return error, traceback_text.replace(
        f'File "{_WORKSPACE_PREFIX}', 'File "'
    )


def _is_main_syntax_error(exception: BaseException) -> TypeGuard[SyntaxError]:
    return (
        isinstance(exception, SyntaxError)
        and exception.filename == MAIN_FILENAME
    )


def _discard_source(error: SyntaxError) -> None:
    """Make `traceback` look for a misspelt keyword as it does in a file.

    In a file it searches the failing line. In the source that `compile`
    attaches it searches the first ten names, which can be on other lines.
    """
    if metadata := _SYNTAX_ERROR_METADATA.__get__(error):
        line_number, offset, _source = metadata
        _SYNTAX_ERROR_METADATA.__set__(error, (line_number, offset, None))


def _filter_learner_frames(root_report: TracebackException) -> None:
    # Iterative, because a chain can be longer than the recursion limit.
    pending_reports = [root_report]
    while pending_reports:
        report = pending_reports.pop()
        frames = [frame for frame in report.stack if _is_learner_frame(frame)]
        report.stack = _MemoizedStack(frames)
        for linked_report in (report.__cause__, report.__context__):
            if linked_report is not None:
                pending_reports.append(linked_report)
        pending_reports.extend(report.exceptions or [])


def _is_learner_frame(frame: FrameSummary) -> bool:
    filename = frame.filename
    return filename == MAIN_FILENAME or filename.startswith(_WORKSPACE_PREFIX)


def _get_message(report: TracebackException) -> str:
    # The indented entries are the location and source of a SyntaxError.
    entries = report.format_exception_only()
    summary = next(entry for entry in entries if not entry.startswith(" "))
    return _limit_lines(summary).partition(": ")[2].removesuffix("\n")


def _limit_lines(entry: str) -> str:
    """Truncate `entry`, so that a long message does not hide the frames."""
    lines = entry.splitlines(keepends=True)
    if len(lines) <= _MAX_MESSAGE_LINE_COUNT:
        return entry
    return "".join(lines[:_MAX_MESSAGE_LINE_COUNT]) + "…\n"


def _get_line_number(
    exception: BaseException, report: TracebackException
) -> int | None:
    for frame in reversed(report.stack):
        if frame.filename == MAIN_FILENAME:
            return frame.lineno
    # After it suggests a keyword, `report.lineno` is relative to an excerpt.
    return exception.lineno if _is_main_syntax_error(exception) else None

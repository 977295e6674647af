"""JSON records that mirror the types in `src/python/`."""

from typing import Literal, NotRequired, TypedDict


class ExerciseCase(TypedDict, total=False):
    files: dict[str, str]
    testCode: str
    expectedOutput: str
    expectedValue: str
    expectedError: str


class RunRequest(TypedDict):
    code: str
    case: NotRequired[ExerciseCase]
    maxStepCount: NotRequired[int]


class PythonError(TypedDict):
    type: str
    baseTypes: list[str]
    message: str
    lineNumber: int | None


class RunOutcome(TypedDict):
    status: Literal["ok", "error", "stopped"]
    error: NotRequired[PythonError]


class CaseResult(TypedDict):
    passed: bool
    actualOutput: str
    actualValue: NotRequired[str]
    error: NotRequired[PythonError]
    traceback: NotRequired[str]

"""JSON records that mirror the types in `src/python/`."""

from typing import Literal, NotRequired, TypedDict


class ExerciseCase(TypedDict, total=False):
    files: dict[str, str]
    startingValues: dict[str, str]
    testCode: str
    expectedOutput: str
    expectedValue: str
    expectedError: str
    expectedDrawing: object
    description: str
    requiresAnyOf: list[str]
    forbids: list[str]


class RunRequest(TypedDict):
    code: str
    case: NotRequired[ExerciseCase]
    shouldSkipTrialCalls: NotRequired[bool]
    testCodes: NotRequired[list[str]]
    checkComment: NotRequired[str]
    maxIterationCount: NotRequired[int]
    maxStepCount: NotRequired[int]


class PythonError(TypedDict):
    type: str
    baseTypes: list[str]
    message: str
    lineNumber: int | None


class RunOutcome(TypedDict):
    status: Literal["ok", "error", "stopped"]
    error: NotRequired[PythonError]


class TrialCall(TypedDict):
    lineNumber: int
    code: str


class MissingName(TypedDict):
    name: str
    definedNames: list[str]


class OverwrittenVariable(TypedDict):
    name: str
    lineNumber: int


class TypeMismatch(TypedDict):
    actualType: str
    expectedType: str


class CaseResult(TypedDict):
    passed: bool
    actualOutput: str
    programOutput: str
    actualValue: NotRequired[str]
    error: NotRequired[PythonError]
    traceback: NotRequired[str]
    missingName: NotRequired[MissingName]
    missingVariable: NotRequired[str]
    overwrittenVariable: NotRequired[OverwrittenVariable]
    hasUnreadInput: NotRequired[bool]
    typeMismatch: NotRequired[TypeMismatch]
    trialCalls: NotRequired[list[TrialCall]]
    iterationCount: NotRequired[int]

"""Derives the source that one case runs from the learner's code."""

import warnings
from typing import NamedTuple

from .protocol import RunRequest, TrialCall
from .starting_values import replace_starting_value
from .trial_calls import find_trial_calls
from .workspace import MAIN_FILENAME


class CaseProgram(NamedTuple):
    code: str
    trial_calls_by_line: dict[int, TrialCall]
    missing_variable: str | None = None


def create_case_program(request: RunRequest) -> CaseProgram:
    """Apply startingValues and shouldSkipTrialCalls, keeping line numbers."""
    # Execution reports the same warnings and errors.
    with warnings.catch_warnings(action="ignore"):
        try:
            compile(request["code"], MAIN_FILENAME, "exec")
        except Exception:
            return CaseProgram(request["code"], {})
        return _rewrite_program(request)


def _rewrite_program(request: RunRequest) -> CaseProgram:
    code, case = request["code"], request["case"]
    for name, value in case.get("startingValues", {}).items():
        new_code = replace_starting_value(code, name, value)
        if new_code is None:
            return CaseProgram(code, {}, name)
        code = new_code
    if "testCode" not in case:
        return CaseProgram(code, {})

    trial_calls_by_line = find_trial_calls(code, case["testCode"])
    if request.get("shouldSkipTrialCalls"):
        code = "\n".join(
            f"# {line}" if line_number in trial_calls_by_line else line
            for line_number, line in enumerate(code.split("\n"), start=1)
        )
    return CaseProgram(code, trial_calls_by_line)

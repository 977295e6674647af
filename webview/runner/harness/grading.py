"""Grades a program against one exercise case."""

import ast
import sys
from contextlib import suppress

from .comparison import (
    is_expected_error,
    is_expected_output,
    is_expected_value,
)
from .execution import execute_main
from .protocol import CaseResult, ExerciseCase
from .streams import capture_output
from .tracebacks import describe_exception
from .workspace import MAIN_FILENAME, write_files

_TEST_FILENAME = "<test>"


def grade_case(code: str, case: ExerciseCase) -> CaseResult:
    write_files({**case.get("files", {}), MAIN_FILENAME: code})
    stdout = capture_output()
    output_offset = 0
    try:
        # Exiting is a valid way to end a program, whatever the exit code.
        with suppress(SystemExit):
            execute_main(code)
    except BaseException as exception:
        result = _create_error_result(exception, passed=False)
    else:
        if "testCode" in case:
            output_offset = stdout.tell()
        result = _run_test_code(case)

    output = stdout.getvalue()[output_offset:].decode(errors="replace")
    result["actualOutput"] = output
    if "expectedOutput" in case:
        result["passed"] &= is_expected_output(output, case["expectedOutput"])
    return result


def _run_test_code(case: ExerciseCase) -> CaseResult:
    """Check the expectedValue and expectedError of `case`."""
    passed = "expectedError" not in case
    result: CaseResult = {"passed": passed, "actualOutput": ""}
    try:
        value = _evaluate_statements(case.get("testCode", ""))
        if value is not None or "expectedValue" in case:
            result["actualValue"] = repr(value)
        if "expectedValue" in case:
            expected_value = ast.literal_eval(case["expectedValue"])
            result["passed"] &= is_expected_value(value, expected_value)
    except BaseException as exception:
        passed = "expectedError" in case and is_expected_error(
            exception, case["expectedError"]
        )
        return _create_error_result(exception, passed=passed)
    return result


def _evaluate_statements(test_code: str) -> object:
    """Run `test_code` in `__main__` and return its last expression, if any."""
    namespace = vars(sys.modules["__main__"])
    module = ast.parse(test_code, _TEST_FILENAME)
    last_expression = ast.parse("None", mode="eval")
    if module.body and isinstance(module.body[-1], ast.Expr):
        last_expression = ast.Expression(module.body[-1].value)
        module.body.pop()
    exec(compile(module, _TEST_FILENAME, "exec"), namespace)
    return eval(compile(last_expression, _TEST_FILENAME, "eval"), namespace)


def _create_error_result(
    exception: BaseException, *, passed: bool
) -> CaseResult:
    error, traceback_text = describe_exception(exception)
    return {
        "passed": passed,
        "actualOutput": "",
        "error": error,
        "traceback": traceback_text,
    }

"""Grades a program against one exercise case."""

import ast
from contextlib import suppress
from json import dumps

from .case_program import CaseProgram, create_case_program
from .check_namespace import create_check_namespace, find_missing_name
from .comparison import (
    is_expected_error,
    is_expected_output,
    is_expected_type,
    is_expected_value,
)
from .execution import compile_main, execute_main
from .host import host
from .iteration_limit import IterationCounter
from .protocol import CaseResult, ExerciseCase, PythonError, RunRequest
from .starting_values import find_overwriting_line
from .streams import capture_output, has_unread_input
from .tracebacks import describe_exception
from .workspace import MAIN_FILENAME, write_files

_TEST_FILENAME = "<test>"

# TIME_LIMIT_ERROR of `src/python/errors.ts`.
_TIME_LIMIT_ERROR: PythonError = {
    "type": "TimeLimit",
    "baseTypes": [],
    "message": "",
    "lineNumber": None,
}


def grade_case(request: RunRequest) -> CaseResult:
    case = request["case"]
    program = create_case_program(request)
    write_files({**case.get("files", {}), MAIN_FILENAME: program.code})
    if "description" in case:
        return _check_constructs(request)
    if program.missing_variable:
        result = _create_result(passed=False)
        result["missingVariable"] = program.missing_variable
        return result
    if "maxIterationCount" in request:
        result = _run_limited_case(program, case, request["maxIterationCount"])
    else:
        result = _run_case(program, case)
    if not result["passed"] and "error" not in result:
        _record_unused_inputs(request, result)
    return result


def _check_constructs(request: RunRequest) -> CaseResult:
    # Imported here, so that it adds nothing to the startup.
    from .constructs import has_expected_constructs

    code, case = request["code"], request["case"]
    try:
        compile_main(code)
    except Exception as exception:
        return _create_error_result(exception, passed=False)
    passed = has_expected_constructs(code, case, request["testCodes"])
    return _create_result(passed=passed)


def _record_unused_inputs(request: RunRequest, result: CaseResult) -> None:
    """Record the stdin and startingValues that the program did not read."""
    if has_unread_input():
        result["hasUnreadInput"] = True
    for name in request["case"].get("startingValues", {}):
        if line_number := find_overwriting_line(request["code"], name):
            result["overwrittenVariable"] = {
                "name": name,
                "lineNumber": line_number,
            }
            return


def _run_limited_case(
    program: CaseProgram, case: ExerciseCase, max_iteration_count: int
) -> CaseResult:
    counter = IterationCounter(max_iteration_count)
    result = _run_case(program, case)
    result["iterationCount"] = counter.count
    if counter.count > max_iteration_count:
        result["passed"] = False
        result["error"] = _TIME_LIMIT_ERROR
        result.pop("traceback", None)
    return result


def _run_case(program: CaseProgram, case: ExerciseCase) -> CaseResult:
    stdout = capture_output()
    error_result = _run_top_level(program)
    program_output = stdout.getvalue()
    result = error_result or _run_test_code(case)

    output_offset = len(program_output) if "testCode" in case else 0
    output = stdout.getvalue()[output_offset:].decode(errors="replace")
    result["actualOutput"] = output
    result["programOutput"] = program_output.decode(errors="replace")
    if "expectedOutput" in case:
        result["passed"] &= is_expected_output(output, case["expectedOutput"])
    if program.trial_calls_by_line:
        result["trialCalls"] = [
            call
            for line_number, call in program.trial_calls_by_line.items()
            if call["lineNumber"] == line_number
        ]
    return result


def _run_top_level(program: CaseProgram) -> CaseResult | None:
    """Execute `program`, and return a result if it raises an exception."""
    calls_by_line = program.trial_calls_by_line

    def report_line(line_number: int) -> None:
        # Reported in advance, because a timeout terminates the worker.
        if calls_by_line:
            host.report_trial_call(dumps(calls_by_line.get(line_number)))

    try:
        # Exiting is a valid way to end a program, whatever the exit code.
        with suppress(SystemExit):
            execute_main(program.code, report_line)
    except BaseException as exception:
        return _create_error_result(exception, passed=False)
    if calls_by_line:
        host.report_trial_call(dumps(None))
    return None


def _run_test_code(case: ExerciseCase) -> CaseResult:
    """Check the expectedValue and expectedError of `case`."""
    if "expectedDrawing" in case and "testCode" in case:
        # Imported here, so that other programs load no turtle code.
        from .turtle.case_canvas import clear_canvas

        clear_canvas()
    result = _create_result(passed="expectedError" not in case)
    try:
        value = _evaluate_statements(case.get("testCode", ""))
        if value is not None or "expectedValue" in case:
            result["actualValue"] = repr(value)
        if "expectedValue" in case:
            expected_value = ast.literal_eval(case["expectedValue"])
            result["passed"] &= is_expected_value(value, expected_value)
            if not is_expected_type(value, expected_value):
                result["typeMismatch"] = {
                    "actualType": type(value).__name__,
                    "expectedType": type(expected_value).__name__,
                }
    except BaseException as exception:
        missing_name = find_missing_name(exception)
        passed = "expectedError" in case and is_expected_error(
            exception, case["expectedError"]
        )
        result = _create_error_result(exception, passed=passed)
        if missing_name and not passed:
            result["missingName"] = missing_name
    return result


def _evaluate_statements(test_code: str) -> object:
    """Run `test_code` and return its last expression, if any."""
    namespace = create_check_namespace()
    module = ast.parse(test_code, _TEST_FILENAME)
    last_expression = ast.parse("None", mode="eval")
    if module.body and isinstance(module.body[-1], ast.Expr):
        last_expression = ast.Expression(module.body[-1].value)
        module.body.pop()
    exec(compile(module, _TEST_FILENAME, "exec"), namespace)
    return eval(compile(last_expression, _TEST_FILENAME, "eval"), namespace)


def _create_result(*, passed: bool) -> CaseResult:
    return {"passed": passed, "actualOutput": "", "programOutput": ""}


def _create_error_result(
    exception: BaseException, *, passed: bool
) -> CaseResult:
    result = _create_result(passed=passed)
    result["error"], result["traceback"] = describe_exception(exception)
    return result

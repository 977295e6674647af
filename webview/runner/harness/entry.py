"""The interface that `interpreter.ts` calls. Values cross it as JSON."""

import json
from collections.abc import Callable

from .execution import ErrorPrinter, run_main
from .grading import grade_case
from .isolation import InterpreterSnapshot, call_isolated
from .protocol import RunOutcome, RunRequest
from .runtime import configure_runtime
from .streams import open_terminal_streams, redirect_crash_dump
from .workspace import MAIN_FILENAME


def create_request_handler(
    crash_dump_path: str,
    report_case_result: Callable[[str], None],
    report_step: Callable[[str], None],
    print_error: ErrorPrinter,
) -> Callable[[str], str]:
    """Configure the interpreter and return the function that runs requests."""
    configure_runtime()
    stdout_descriptor = redirect_crash_dump(crash_dump_path)
    snapshot = InterpreterSnapshot()

    def handle_request(request_json: str) -> str:
        request: RunRequest = json.loads(request_json)
        code = request["code"]
        if "cases" in request:
            for case in request["cases"]:
                case_result = grade_case(snapshot, code, case)
                report_case_result(json.dumps(case_result))
            return json.dumps(RunOutcome(status="ok"))

        run_code = run_main
        if "maxStepCount" in request:
            # Imported here, so that the tracer adds nothing to the startup.
            from .tracer import Tracer

            run_code = Tracer(request["maxStepCount"], report_step).trace_main

        outcome = call_isolated(
            snapshot,
            {MAIN_FILENAME: code},
            open_terminal_streams(request["stdin"], stdout_descriptor),
            lambda: run_code(code, print_error),
        )
        return json.dumps(outcome)

    return handle_request

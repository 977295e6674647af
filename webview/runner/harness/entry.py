"""The interface that `harnessHost.ts` calls. Values cross it as JSON."""

import random
from collections.abc import Callable
from json import dumps, loads

from .execution import run_main
from .grading import grade_case
from .host import connect_host, host
from .process_exit import record_startup_modules, simulate_process_exit
from .protocol import RunOutcome, RunRequest
from .recursion import reset_recursion_limit
from .runtime import configure_runtime
from .workspace import MAIN_FILENAME, write_files


def create_request_handler(callbacks: object) -> Callable[[], None]:
    """Configure the interpreter and return the function that runs a request.

    The caller must restore the interpreter after each call of that function.
    """
    connect_host(callbacks)
    configure_runtime()
    record_startup_modules()
    return _handle_request


def _handle_request() -> None:
    try:
        outcome = _run_request(loads(host.get_request()))
        host.report_outcome(dumps(outcome))
    except BaseException as exception:
        host.report_failure(exception.__class__.__name__)


def _run_request(request: RunRequest) -> RunOutcome:
    # The restored memory has the same generator state for every run.
    random.seed()
    code = request["code"]
    if "case" in request:
        case_result = grade_case(code, request["case"])
        reset_recursion_limit()
        host.report_case_result(dumps(case_result))
        return {"status": "ok"}

    run_code = run_main
    if "maxStepCount" in request:
        # Imported here, so that the tracer adds nothing to the startup.
        from .tracer import Tracer

        run_code = Tracer(request["maxStepCount"], host.report_step).trace_main

    write_files({MAIN_FILENAME: code})
    outcome = run_code(code, host.print_error)
    simulate_process_exit()
    return outcome

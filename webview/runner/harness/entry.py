"""The interface that `harnessHost.ts` calls. Values cross it as JSON."""

import random
from collections.abc import Callable
from json import dumps, loads

from .event_loop import use_virtual_clock
from .execution import execute_main, run_program
from .grading import grade_case
from .host import connect_host, host
from .process_exit import record_startup_modules, simulate_process_exit
from .protocol import RunOutcome, RunRequest
from .recursion import reset_recursion_limit
from .runtime import configure_runtime
from .startup import disable_fast_imports
from .workspace import MAIN_FILENAME, write_files


def create_request_handler(callbacks: object) -> Callable[[], None]:
    """Configure the interpreter and return the function that runs a request.

    The caller must restore the interpreter after each call of that function.
    """
    connect_host(callbacks)
    configure_runtime()
    record_startup_modules()
    disable_fast_imports()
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
    if "case" in request:
        use_virtual_clock()
    if "maxStepCount" in request:
        outcome = _trace_request(request)
    elif "case" in request:
        case_result = grade_case(request)
        reset_recursion_limit()
        host.report_case_result(dumps(case_result))
        return {"status": "ok"}
    else:
        outcome = _run_main(request["code"])
    simulate_process_exit()
    return outcome


def _run_main(code: str) -> RunOutcome:
    write_files({MAIN_FILENAME: code})
    return run_program(lambda: execute_main(code))


def _trace_request(request: RunRequest) -> RunOutcome:
    # Imported here, so that the tracer adds nothing to the startup.
    from .case_trace import trace_case
    from .tracer import Tracer

    tracer = Tracer(request["maxStepCount"], host.report_step)
    if "case" in request:
        return trace_case(request, tracer)
    return tracer.trace_run(lambda: _run_main(request["code"]))

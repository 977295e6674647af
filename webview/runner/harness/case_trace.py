"""Traces one exercise case. Only a traced run imports this module."""

import ast
from contextlib import suppress

from .case_program import create_case_program
from .check_namespace import CHECK_CODE_NAME, create_check_namespace
from .execution import execute_main, run_program
from .host import host
from .protocol import RunOutcome, RunRequest
from .tracer import Tracer
from .workspace import MAIN_FILENAME, write_files


def trace_case(request: RunRequest, tracer: Tracer) -> RunOutcome:
    """Trace the program and then its check, as the lines of one listing."""
    case = request["case"]
    code = create_case_program(request).code
    test_code = case.get("testCode", "")
    prefix = f"{code.rstrip()}\n\n# {request['checkComment']}\n"
    listing = prefix + test_code if test_code else code
    host.report_listing(listing)
    write_files({**case.get("files", {}), MAIN_FILENAME: listing})

    def execute_case() -> None:
        if not test_code:
            execute_main(code)
            return
        with suppress(SystemExit):
            execute_main(code)
        check = ast.increment_lineno(ast.parse(test_code), prefix.count("\n"))
        check_code = compile(check, MAIN_FILENAME, "exec")
        check_code = check_code.replace(co_name=CHECK_CODE_NAME)
        exec(check_code, create_check_namespace())

    return tracer.trace_run(
        lambda: run_program(execute_case), has_check=bool(test_code)
    )

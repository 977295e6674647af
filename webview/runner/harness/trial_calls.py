"""Finds the top-level calls with which a learner tests a definition."""

import ast

from .protocol import TrialCall
from .unneeded_statements import (
    DECLARATIONS,
    find_callable_names,
    get_line_numbers,
    list_calls,
    list_calls_of,
    list_unneeded_statements,
)


def find_trial_calls(code: str, test_code: str) -> dict[int, TrialCall]:
    """Map each top-level line that `test_code` does not need to its call."""
    module = ast.parse(code)
    statements = [
        node for node in module.body if not isinstance(node, DECLARATIONS)
    ]
    if not any(map(list_calls, statements)):
        return {}

    check = ast.parse(test_code)
    callable_names = find_callable_names(module, check)
    calls_by_line: dict[int, TrialCall] = {}
    for statement in list_unneeded_statements(module, check):
        if statement in statements:
            calls_by_line |= _describe_lines(code, statement, callable_names)
    return calls_by_line


def _describe_lines(
    code: str, statement: ast.stmt, callable_names: set[str]
) -> dict[int, TrialCall]:
    """A line without a call gets the statement's first call or first line."""

    def describe_node(node: ast.stmt | ast.Call) -> TrialCall:
        source = ast.get_source_segment(code, node) or ""
        first_line, newline, _ = source.partition("\n")
        excerpt = f"{first_line}…" if newline else first_line
        return {"lineNumber": node.lineno, "code": excerpt}

    # After a timeout, the cause may be the loop and not a call inside it.
    has_loop = any(isinstance(node, ast.While) for node in ast.walk(statement))
    calls = [] if has_loop else list_calls_of(statement, callable_names)
    default_call = describe_node(calls[0] if calls else statement)
    return dict.fromkeys(get_line_numbers(statement), default_call) | {
        call.lineno: describe_node(call) for call in reversed(calls)
    }

"""Finds the top-level code with which a learner tries out a definition."""

import ast
from typing import cast

from .protocol import TrialCall
from .scopes import find_bound_names, find_free_names

_DEFINITIONS = (ast.FunctionDef, ast.AsyncFunctionDef, ast.ClassDef)
_DECLARATIONS = (*_DEFINITIONS, ast.Import, ast.ImportFrom)


def find_trial_calls(code: str, test_code: str) -> dict[int, TrialCall]:
    """Map each top-level line that `test_code` does not need to its call.

    The result is empty unless `test_code` uses a function or class of `code`:
    any other check is about the top level itself.
    """
    module = ast.parse(code)
    statements = [
        node for node in module.body if not isinstance(node, _DECLARATIONS)
    ]
    if not any(map(_list_calls, statements)):
        return {}

    check = ast.parse(test_code)
    checked_names = find_free_names(check) - find_bound_names(check)
    callable_names = _find_callable_names(module, check)
    if not checked_names & callable_names:
        return {}

    calls_by_line: dict[int, TrialCall] = {}
    for statement in _list_unneeded(module, checked_names, callable_names):
        calls_by_line |= _describe_lines(code, statement, callable_names)
    return calls_by_line


def _find_callable_names(module: ast.Module, check: ast.Module) -> set[str]:
    """Return the definitions' names, and the variables that `check` calls."""
    called_names = {
        call.func.id
        for call in _list_calls(check)
        if isinstance(call.func, ast.Name)
    }
    return (called_names & find_bound_names(module)) | {
        node.name for node in module.body if isinstance(node, _DEFINITIONS)
    }


def _list_unneeded(
    module: ast.Module, checked_names: set[str], callable_names: set[str]
) -> list[ast.stmt]:
    """Return the statements that set up nothing for a check or definition."""
    variable_names = {
        name
        for node in module.body
        if not isinstance(node, _DECLARATIONS)
        for name in find_bound_names(node)
    }
    needed_names = set(checked_names)
    needed_lines: set[int] = set()

    def is_needed(node: ast.stmt) -> bool:
        changed_names = find_bound_names(node)
        if not _list_calls_of(node, callable_names):
            changed_names |= _find_mutated_names(node) & variable_names
        return (
            isinstance(node, _DECLARATIONS)
            or not needed_names.isdisjoint(changed_names)
            or not needed_lines.isdisjoint(_get_line_numbers(node))
        )

    statements = list(module.body)
    while needed_statements := list(filter(is_needed, statements)):
        for statement in needed_statements:
            statements.remove(statement)
            needed_names.update(find_free_names(statement))
            needed_lines.update(_get_line_numbers(statement))
    return statements


def _describe_lines(
    code: str, statement: ast.stmt, callable_names: set[str]
) -> dict[int, TrialCall]:
    """A line without a call gets the statement's first call or first line."""

    def describe_node(node: ast.stmt | ast.Call) -> TrialCall:
        source = ast.get_source_segment(code, node) or ""
        first_line, newline, _ = source.partition("\n")
        excerpt = f"{first_line}…" if newline else first_line
        return {"lineNumber": node.lineno, "code": excerpt}

    calls = _list_calls_of(statement, callable_names)
    default_call = describe_node(calls[0] if calls else statement)
    return dict.fromkeys(_get_line_numbers(statement), default_call) | {
        call.lineno: describe_node(call) for call in reversed(calls)
    }


def _find_mutated_names(statement: ast.stmt) -> set[str]:
    """Return the names whose items are assigned or methods are called."""
    names = set()
    for node in ast.walk(statement):
        match node:
            case (
                ast.Call(func=ast.Attribute())
                | ast.Attribute(ctx=ast.Store())
                | ast.Subscript(ctx=ast.Store())
            ):
                names.add(_get_root_name(node))
    return names


def _get_root_name(node: ast.expr) -> str:
    """Return "a" for `a.b[0]()`, or "" if `node` starts with no name."""
    match node:
        case ast.Name():
            return node.id
        case ast.Call():
            return _get_root_name(node.func)
        case ast.Attribute() | ast.Subscript():
            return _get_root_name(node.value)
    return ""


def _list_calls(tree: ast.AST) -> list[ast.Call]:
    return [node for node in ast.walk(tree) if isinstance(node, ast.Call)]


def _list_calls_of(tree: ast.AST, names: set[str]) -> list[ast.Call]:
    calls = _list_calls(tree)
    return [call for call in calls if _get_root_name(call) in names]


def _get_line_numbers(statement: ast.stmt) -> range:
    return range(statement.lineno, cast(int, statement.end_lineno) + 1)

"""Finds the top-level statements on which a case does not depend."""

import ast
import builtins
from typing import cast

from .scopes import find_bound_names, find_free_names

_FUNCTIONS = (ast.FunctionDef, ast.AsyncFunctionDef)
_DEFINITIONS = (*_FUNCTIONS, ast.ClassDef)
DECLARATIONS = (*_DEFINITIONS, ast.Import, ast.ImportFrom)


def list_unneeded_statements(
    module: ast.Module, check: ast.Module
) -> list[ast.stmt]:
    """Return the unused functions and the trial calls of `module`.

    There are no trial calls unless `check` uses a function or class of
    `module`: any other check is about the top level itself.
    """
    callable_names = find_callable_names(module, check)
    variable_names = _find_variable_names(module)
    needed_names = find_free_names(check) - find_bound_names(check)
    # In a check, the name of a built-in never means the program's variable.
    needed_names -= vars(builtins).keys()
    needed_lines: set[int] = set()
    is_top_level_checked = needed_names.isdisjoint(callable_names)

    def is_needed(node: ast.stmt) -> bool:
        changed_names = find_bound_names(node)
        if _is_plain_function(node) or _is_decoration(node, callable_names):
            return not needed_names.isdisjoint(changed_names)
        if not list_calls_of(node, callable_names):
            changed_names |= _find_mutated_names(node)
        return (
            is_top_level_checked
            or isinstance(node, DECLARATIONS)
            or not needed_names.isdisjoint(changed_names & variable_names)
            or not needed_lines.isdisjoint(get_line_numbers(node))
        )

    statements = list(module.body)
    while needed_statements := list(filter(is_needed, statements)):
        for statement in needed_statements:
            statements.remove(statement)
            needed_names.update(find_free_names(statement))
            needed_lines.update(get_line_numbers(statement))
    return statements


def find_callable_names(module: ast.Module, check: ast.Module) -> set[str]:
    """Return the definitions' names, and the variables that `check` calls."""
    return (_find_called_names(check) & find_bound_names(module)) | {
        node.name for node in module.body if isinstance(node, _DEFINITIONS)
    }


def list_calls(tree: ast.AST) -> list[ast.Call]:
    return [node for node in ast.walk(tree) if isinstance(node, ast.Call)]


def list_calls_of(tree: ast.AST, names: set[str]) -> list[ast.Call]:
    return [call for call in list_calls(tree) if _get_root_name(call) in names]


def get_line_numbers(statement: ast.stmt) -> range:
    return range(statement.lineno, cast(int, statement.end_lineno) + 1)


def _find_variable_names(module: ast.Module) -> set[str]:
    """Exclude a name that shadows a declaration or a called built-in."""
    assigned_names: set[str] = set()
    reserved_names = _find_called_names(module) & vars(builtins).keys()
    for node in module.body:
        if isinstance(node, DECLARATIONS):
            reserved_names |= find_bound_names(node)
        else:
            assigned_names |= find_bound_names(node)
    return assigned_names - reserved_names


def _is_plain_function(node: ast.stmt) -> bool:
    """Match a `def` that reads no name until the function is called."""
    if not isinstance(node, _FUNCTIONS):
        return False
    defaults = filter(None, [*node.args.defaults, *node.args.kw_defaults])
    return not any(map(find_free_names, [*node.decorator_list, *defaults]))


def _is_decoration(node: ast.stmt, callable_names: set[str]) -> bool:
    """Match `f = decorator(f)`."""
    match node:
        case ast.Assign(
            targets=[ast.Name(id=name)],
            value=ast.Call(args=[ast.Name(id=argument_name)]),
        ):
            return name == argument_name and name in callable_names
    return False


def _find_called_names(tree: ast.AST) -> set[str]:
    callees = [call.func for call in list_calls(tree)]
    return {callee.id for callee in callees if isinstance(callee, ast.Name)}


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

"""Gives a program's variable another initial value."""

import ast
from typing import cast

from .scopes import find_bound_names, find_free_names

type _Assignment = ast.Assign | ast.AnnAssign


def replace_starting_value(code: str, name: str, value: str) -> str | None:
    """Make the first assignment to `name` assign `value`.

    So does a copy of it or another constant before the first read, as when a
    learner types a line of the starter again. Line numbers are unchanged.
    Returns None if there is no such assignment.
    """
    assignments = _list_initial_assignments(code, name)
    if not assignments:
        return None
    for assignment in reversed(assignments):
        if _sets_starting_value(assignment, assignments[0]):
            code = _replace_value(code, assignment, name, value)
    return code


def find_overwriting_line(code: str, name: str) -> int | None:
    """Return the line that replaces the starting value before any read."""
    assignments = _list_initial_assignments(code, name)
    for assignment in assignments[1:]:
        if not _sets_starting_value(assignment, assignments[0]):
            return assignment.lineno
    return None


def _sets_starting_value(assignment: _Assignment, first: _Assignment) -> bool:
    is_constant = not find_free_names(cast(ast.expr, assignment.value))
    return is_constant or ast.compare(assignment, first)


def _list_initial_assignments(code: str, name: str) -> list[_Assignment]:
    """Search the top level, or else the body of the function `main`."""
    statements = _inline_main_guard(ast.parse(code).body)
    if assignments := _list_assignments_before_read(statements, name):
        return assignments
    for statement in statements:
        match statement:
            case ast.FunctionDef(name="main", args=ast.arguments(args=[])):
                return _list_assignments_before_read(statement.body, name)
    return []


def _inline_main_guard(statements: list[ast.stmt]) -> list[ast.stmt]:
    """Replace `if __name__ == "__main__":` with its body."""
    inlined_statements: list[ast.stmt] = []
    for statement in statements:
        match statement:
            case ast.If(
                test=ast.Compare(
                    left=ast.Name(id="__name__"),
                    ops=[ast.Eq()],
                    comparators=[ast.Constant(value="__main__")],
                )
            ):
                inlined_statements += statement.body
            case _:
                inlined_statements.append(statement)
    return inlined_statements


def _list_assignments_before_read(
    statements: list[ast.stmt], name: str
) -> list[_Assignment]:
    """Return the first assignment, and any others before the first read."""
    assignments: list[_Assignment] = []
    is_read = False
    for statement in statements:
        match statement:
            case (
                ast.Assign(value=value)
                | ast.AnnAssign(value=ast.expr() as value)
            ) if name in find_bound_names(statement):
                is_read |= name in find_free_names(value)
                if not assignments or not is_read:
                    assignments.append(statement)
            case _:
                is_read |= name in find_free_names(statement)
        if assignments and is_read:
            break
    return assignments


def _replace_value(
    code: str, assignment: ast.stmt, name: str, value: str
) -> str:
    match assignment:
        case (
            ast.Assign(targets=[ast.Name()], value=old_value)
            | ast.AnnAssign(value=ast.expr() as old_value)
        ):
            return _replace_node(code, old_value, value)
    # The other targets keep their values.
    source = ast.get_source_segment(code, assignment)
    return _replace_node(code, assignment, f"{source}; {name} = {value}")


def _replace_node(code: str, node: ast.expr | ast.stmt, text: str) -> str:
    """Replace `node` with `text`, and any further lines with empty ones."""
    # Column offsets count UTF-8 bytes.
    lines = code.encode().splitlines()
    start_index, end_index = node.lineno - 1, cast(int, node.end_lineno)
    prefix = lines[start_index][: node.col_offset]
    suffix = lines[end_index - 1][node.end_col_offset :]
    padding = b"\n" * (end_index - node.lineno - text.count("\n"))
    lines[start_index:end_index] = [prefix + text.encode() + suffix + padding]
    return b"\n".join(lines).decode()

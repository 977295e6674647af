"""Gives a program's variable another initial value."""

import ast
from typing import cast

from .scopes import find_bound_names


def replace_starting_value(code: str, name: str, value: str) -> str | None:
    """Make the first top-level assignment to `name` assign `value`.

    Line numbers are unchanged. Returns None if there is no such assignment.
    """
    for statement in ast.parse(code).body:
        if name not in find_bound_names(statement):
            continue
        match statement:
            case (
                ast.Assign(targets=[ast.Name()], value=old_value)
                | ast.AnnAssign(value=ast.expr() as old_value)
            ):
                return _replace_node(code, old_value, value)
            case ast.Assign():
                # The other targets keep their values.
                source = ast.get_source_segment(code, statement)
                text = f"{source}; {name} = {value}"
                return _replace_node(code, statement, text)
    return None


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

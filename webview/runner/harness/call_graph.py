"""Detects calls of the functions that a syntax tree defines."""

import ast
from collections.abc import Iterator
from graphlib import CycleError, TopologicalSorter

from .scopes import find_free_names


def has_recursion(module: ast.Module) -> bool:
    """Return whether a function uses itself, directly or through others."""
    graph = TopologicalSorter[str]()
    for name, function in _find_functions(module):
        graph.add(name, *find_free_names(function))
        graph.add(name, *_find_called_methods(function))
    try:
        graph.prepare()
    except CycleError:
        return True
    return False


def has_def_call(module: ast.Module) -> bool:
    """Return whether `module` calls a name that a `def` statement binds."""
    nodes = list(ast.walk(module))
    names = {node.name for node in nodes if isinstance(node, ast.FunctionDef)}
    return any(
        node.func.id in names
        for node in nodes
        if isinstance(node, ast.Call) and isinstance(node.func, ast.Name)
    )


def _find_functions(parent: ast.AST) -> Iterator[tuple[str, ast.AST]]:
    """Yield each named function. The name of a method starts with a dot."""
    prefix = "." if isinstance(parent, ast.ClassDef) else ""
    for node in ast.iter_child_nodes(parent):
        match node:
            case ast.FunctionDef() | ast.AsyncFunctionDef():
                yield prefix + node.name, node
            case ast.Assign(targets=[ast.Name(id=name)], value=ast.Lambda()):
                yield prefix + name, node.value
        yield from _find_functions(node)


def _find_called_methods(function: ast.AST) -> Iterator[str]:
    for node in ast.walk(function):
        match node:
            case ast.Call(
                func=ast.Attribute(value=ast.Call(func=ast.Name(id="super")))
                | ast.Attribute(attr="__init__")
            ):
                # The callee belongs to a base class.
                pass
            case ast.Call(func=ast.Attribute(attr=name)):
                yield f".{name}"

"""Finds the names that a syntax tree binds and uses."""

import ast

_FUNCTIONS = (ast.FunctionDef, ast.AsyncFunctionDef, ast.Lambda)
_COMPREHENSIONS = (ast.ListComp, ast.SetComp, ast.DictComp, ast.GeneratorExp)
_SCOPES = (*_FUNCTIONS, *_COMPREHENSIONS, ast.ClassDef)


def get_defined_name(node: ast.AST) -> str | None:
    match node:
        case ast.Name(ctx=ast.Store()):
            return node.id
        case ast.arg():
            return node.arg
        case ast.alias():
            return node.asname or node.name
        case ast.FunctionDef() | ast.AsyncFunctionDef() | ast.ClassDef():
            return node.name
        case ast.ExceptHandler() | ast.MatchAs() | ast.MatchStar():
            return node.name
    return None


def find_bound_names(node: ast.AST) -> set[str]:
    """Return the names that `node` binds in the scope that contains it."""
    names = set() if isinstance(node, _SCOPES) else _find_inner_bindings(node)
    if name := get_defined_name(node):
        names.add(name)
    return names


def find_free_names(node: ast.AST) -> set[str]:
    """Return the variables of enclosing scopes that `node` reads or writes."""
    if isinstance(node, ast.Name):
        return {node.id}
    names = set[str]().union(*map(find_free_names, ast.iter_child_nodes(node)))
    if isinstance(node, _SCOPES):
        names -= _find_inner_bindings(node) - _find_global_names(node)
    if isinstance(node, _FUNCTIONS):
        # Default values are evaluated outside the function.
        names |= find_free_names(node.args)
    return names


def _find_inner_bindings(node: ast.AST) -> set[str]:
    return set[str]().union(*map(find_bound_names, ast.iter_child_nodes(node)))


def _find_global_names(scope: ast.AST) -> set[str]:
    return {
        name
        for node in ast.walk(scope)
        if isinstance(node, ast.Global)
        for name in node.names
    }

"""Runs a program with a chosen set order, to expose dependence on hashes."""

import ast
from collections.abc import Iterator

WRAPPER_NAME = "__wrap_set__"


class SortedSet(set[object]):
    is_descending = False

    def __iter__(self) -> Iterator[object]:
        items = list(super().__iter__())
        # The hash of a number is the same in every run, and so is the order.
        if all(isinstance(item, int | float) for item in items):
            return iter(items)
        return iter(sorted(items, key=repr, reverse=self.is_descending))

    def __repr__(self) -> str:
        return repr(list(iter(self)))

    def pop(self) -> object:
        if not self:
            return super().pop()
        item = next(iter(self))
        self.remove(item)
        return item


def wrap_set(value: object) -> object:
    return SortedSet(value) if type(value) is set else value


class SetWrapper(ast.NodeTransformer):
    """Passes each expression that can create a set to `wrap_set`."""

    def visit(self, node: ast.AST) -> ast.AST:
        self.generic_visit(node)
        if isinstance(node, ast.Set | ast.SetComp | ast.Call | ast.BinOp):
            return ast.Call(ast.Name(WRAPPER_NAME, ast.Load()), [node], [])
        return node


def run_with_set_order(source: str, order: str) -> None:
    """Execute `source`. `order` is "ascending" or "descending"."""
    SortedSet.is_descending = order == "descending"
    tree = ast.parse(source)
    SetWrapper().visit(tree)
    code = compile(ast.fix_missing_locations(tree), "<reordered>", "exec")
    exec(code, {"__name__": "__main__", WRAPPER_NAME: wrap_set})

"""Lists the programs that differ from a solution by one small edit."""

import ast
import json
import re
from collections.abc import Iterator
from itertools import accumulate, pairwise
from typing import cast

from unobservable_nodes import find_unobservable_nodes, get_function_name

# A start offset and an end offset in UTF-8 bytes, and the replacement.
type Edit = tuple[int, int, str]

OPERATORS: dict[type[ast.AST], tuple[str, str]] = {
    ast.Lt: ("<", "<="),
    ast.LtE: ("<=", "<"),
    ast.Gt: (">", ">="),
    ast.GtE: (">=", ">"),
    ast.Eq: ("==", "!="),
    ast.NotEq: ("!=", "=="),
    ast.In: ("in", "not in"),
    ast.NotIn: ("not in", "in"),
    ast.Is: ("is", "is not"),
    ast.IsNot: ("is not", "is"),
    ast.And: ("and", "or"),
    ast.Or: ("or", "and"),
    ast.Add: ("+", "-"),
    ast.Sub: ("-", "+"),
    ast.Mult: ("*", "+"),
    ast.Div: ("/", "//"),
    ast.FloorDiv: ("//", "/"),
    ast.Mod: ("%", "//"),
    ast.Pow: ("**", "*"),
    ast.BitAnd: ("&", "|"),
    ast.BitOr: ("|", "&"),
    ast.BitXor: ("^", "|"),
}

OPENING_QUOTE_PATTERN = re.compile(r"""[rRuU]?("{3}|'{3}|"|')""")
FIRST_CHARACTER_PATTERN = re.compile(r"^(\\.|.)?")

# A drawing passes within rounding error, so its lengths need a larger change.
DRAWING_STEP = 10
POSITION_FUNCTIONS = {"goto", "teleport"}


class Mutator:
    def __init__(self, code: str, starter_code: str) -> None:
        self.source = code.encode()
        self.module = ast.parse(code)
        self.is_drawing = starter_code.startswith("from turtle import")
        self.skipped_nodes = find_unobservable_nodes(self.module, starter_code)
        line_lengths = map(len, self.source.splitlines(keepends=True))
        self.line_offsets = [0, *accumulate(line_lengths)]

    def get_span(self, node: ast.expr | ast.stmt) -> tuple[int, int]:
        last_line_offset = self.line_offsets[cast(int, node.end_lineno) - 1]
        return (
            self.line_offsets[node.lineno - 1] + node.col_offset,
            last_line_offset + cast(int, node.end_col_offset),
        )

    def find_edits(self, parent: ast.AST) -> Iterator[Edit]:
        for node in ast.iter_child_nodes(parent):
            if node not in self.skipped_nodes:
                yield from self.mutate_node(node, parent)
                yield from self.find_edits(node)

    def mutate_node(self, node: ast.AST, parent: ast.AST) -> Iterator[Edit]:
        match node:
            case ast.Compare():
                pairs = pairwise([node.left, *node.comparators])
                for operator, pair in zip(node.ops, pairs, strict=True):
                    yield from self.mutate_operator(operator, *pair)
            case ast.BoolOp():
                for pair in pairwise(node.values):
                    yield from self.mutate_operator(node.op, *pair)
            case ast.BinOp():
                yield from self.mutate_operator(node.op, node.left, node.right)
            case ast.AugAssign(target=target):
                yield from self.mutate_operator(node.op, target, node.value)
                yield *self.get_span(node), "pass"
            case ast.UnaryOp(op=ast.Not() | ast.USub()):
                start, _ = self.get_span(node)
                symbol = "not " if isinstance(node.op, ast.Not) else "-"
                yield start, start + len(symbol), ""
            case ast.Constant():
                for text in self.mutate_constant(node, parent):
                    yield *self.get_span(node), text
            case ast.FunctionDef() | ast.AsyncFunctionDef() | ast.ClassDef():
                for decorator in node.decorator_list:
                    start, _ = self.get_span(decorator)
                    yield start - len("@"), start, "# @"
            case ast.Match() | ast.Pass():
                pass
            case ast.stmt() if not hasattr(node, "body"):
                yield *self.get_span(node), "pass"

    def mutate_operator(
        self, operator: ast.AST, left: ast.expr, right: ast.expr
    ) -> Iterator[Edit]:
        if type(operator) in OPERATORS:
            symbol, new_symbol = OPERATORS[type(operator)]
            gap = self.get_span(left)[1], self.get_span(right)[0]
            start = self.source.index(symbol.encode(), *gap)
            yield start, start + len(symbol), new_symbol

    def get_step(self, number: float, parent: ast.AST) -> int:
        is_coordinate = (
            isinstance(parent, ast.Call)
            and get_function_name(parent) in POSITION_FUNCTIONS
        )
        is_length = is_coordinate or number >= DRAWING_STEP
        return DRAWING_STEP if self.is_drawing and is_length else 1

    def mutate_constant(
        self, node: ast.Constant, parent: ast.AST
    ) -> Iterator[str]:
        match node.value:
            case bool(value):
                yield str(not value)
            case int(number) | float(number):
                step = self.get_step(number, parent)
                yield str(number + step)
                # An initial value of -1 usually works as well as 0.
                if number != 0 or isinstance(parent, ast.Compare):
                    yield str(round(number - step, 9))
            case str(text):
                start, end = self.get_span(node)
                literal = self.source[start:end].decode()
                yield mutate_string(literal, parent) if text else '"X"'


def mutate_string(literal: str, parent: ast.AST) -> str:
    """Replace the first character. A part of an f-string has no quotes."""
    match = OPENING_QUOTE_PATTERN.match(literal)
    quote = match[0] if match and not isinstance(parent, ast.JoinedStr) else ""
    text = literal.removeprefix(quote)
    character = "Y" if text.startswith(("X", "x")) else "X"
    return quote + FIRST_CHARACTER_PATTERN.sub(character, text, count=1)


def print_edits(code: str, starter_code: str) -> None:
    """Print the `Edit` of each mutant of `code`, as a JSON array."""
    mutator = Mutator(code, starter_code)
    print(json.dumps(sorted(mutator.find_edits(mutator.module))))

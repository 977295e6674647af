"""Finds the parts of a solution whose mutants no case needs to reject."""

import ast
from collections.abc import Iterator

# Their arguments are prompts or durations.
FREE_ARGUMENT_FUNCTIONS = {"input", "getpass", "sleep"}

# They change neither the output nor what a drawing case compares.
NEUTRAL_FUNCTIONS = {
    "close",
    "done",
    "exitonclick",
    "hideturtle",
    "mainloop",
    "pensize",
    "sleep",
    "speed",
}


def get_function_name(call: ast.Call) -> str:
    return ast.unparse(call.func).rpartition(".")[2]


def find_final_statements(body: list[ast.stmt]) -> Iterator[ast.stmt]:
    """Yield each statement after which nothing else in `body` runs."""
    match body:
        case [*_, ast.If() as last]:
            branches = [last.body, last.orelse]
        case [*_, ast.Try() as last]:
            branches = [handler.body for handler in last.handlers]
        case _:
            branches = []
            yield from body[-1:]
    for branch in branches:
        yield from find_final_statements(branch)


def is_extreme_update(node: ast.If) -> bool:
    """Match `if a > b: b = a`, in which `>=` has the same effect."""
    match node:
        case ast.If(
            test=ast.Compare(
                left=left,
                ops=[ast.Lt() | ast.LtE() | ast.Gt() | ast.GtE()],
                comparators=[right],
            ),
            body=[ast.Assign(targets=[target], value=value)],
            orelse=[],
        ):
            operands = {ast.unparse(left), ast.unparse(right)}
            return operands == {ast.unparse(target), ast.unparse(value)}
    return False


def find_in_node(node: ast.AST) -> Iterator[ast.AST | None]:
    match node:
        case ast.Import() | ast.ImportFrom() | ast.Expr(value=ast.Constant()):
            yield node
        case ast.Expr(value=ast.Call() as call):
            if get_function_name(call) in NEUTRAL_FUNCTIONS:
                yield node
        case ast.Call() if get_function_name(node) in FREE_ARGUMENT_FUNCTIONS:
            yield from node.args
        case ast.Raise(exc=ast.Call(args=arguments)):
            yield from arguments
        case ast.Assert():
            yield node.msg
        case ast.arg() | ast.AnnAssign():
            yield node.annotation
        case ast.If() if is_extreme_update(node):
            yield node.test
        case ast.For() | ast.While():
            for statement in find_final_statements(node.body):
                if isinstance(statement, ast.Continue):
                    yield statement
        case ast.FunctionDef() | ast.AsyncFunctionDef():
            yield node.returns
            for statement in find_final_statements(node.body):
                if ast.unparse(statement) in ("return", "return None"):
                    yield statement


def find_message_values(
    module: ast.Module, skipped_nodes: set[ast.AST]
) -> Iterator[ast.expr]:
    """Yield the value of each variable that only `skipped_nodes` read."""
    skipped_reads = {node for root in skipped_nodes for node in ast.walk(root)}
    reads_by_name: dict[str, set[ast.AST]] = {}
    for node in ast.walk(module):
        if isinstance(node, ast.Name) and isinstance(node.ctx, ast.Load):
            reads_by_name.setdefault(node.id, set()).add(node)
    for node in ast.walk(module):
        match node:
            case ast.Assign(targets=[ast.Name(id=name)]):
                reads = reads_by_name.get(name)
                if reads and reads <= skipped_reads:
                    yield node.value


def find_given_data(
    module: ast.Module, starter_code: str
) -> Iterator[ast.stmt]:
    """Yield each top-level literal assignment that the starter also has."""
    try:
        given_statements = set(map(ast.dump, ast.parse(starter_code).body))
    except SyntaxError:
        return
    for node in module.body:
        if isinstance(node, ast.Assign) and ast.dump(node) in given_statements:
            parts = ast.walk(node.value)
            if not any(isinstance(part, ast.Name) for part in parts):
                yield node


def find_unobservable_nodes(
    module: ast.Module, starter_code: str
) -> set[ast.AST]:
    nodes = {
        node
        for parent in ast.walk(module)
        for node in find_in_node(parent)
        if node
    }
    return {
        *nodes,
        *find_message_values(module, nodes),
        *find_given_data(module, starter_code),
    }

"""Names the features that a program uses, in the vocabulary of module.yaml."""

import ast
import builtins
import io
import sys
import tokenize
from collections.abc import Iterator

from .call_graph import has_def_call, has_recursion
from .scopes import get_defined_name

NODE_TYPES: dict[str, tuple[type[ast.AST], ...]] = {
    "annotation": (ast.AnnAssign,),
    "arithmetic": (ast.Add, ast.Sub, ast.Mult, ast.Div),
    "assert": (ast.Assert,),
    "assignment": (ast.Assign,),
    "async": (ast.AsyncFunctionDef, ast.AsyncFor, ast.AsyncWith, ast.Await),
    "augmented-assignment": (ast.AugAssign,),
    "bitwise-operator": (
        ast.BitAnd,
        ast.BitOr,
        ast.BitXor,
        ast.Invert,
        ast.LShift,
        ast.RShift,
    ),
    "boolean-operator": (ast.BoolOp, ast.Not),
    "break": (ast.Break,),
    "class": (ast.ClassDef,),
    "comparison": (ast.Eq, ast.NotEq, ast.Lt, ast.LtE, ast.Gt, ast.GtE),
    "conditional-expression": (ast.IfExp,),
    "continue": (ast.Continue,),
    "def": (ast.FunctionDef,),
    "del": (ast.Delete,),
    "dict": (ast.Dict, ast.MatchMapping),
    "dict-comprehension": (ast.DictComp,),
    "exception-group": (ast.TryStar,),
    "f-string": (ast.JoinedStr,),
    "floor-division": (ast.FloorDiv,),
    "for": (ast.For,),
    "generator-expression": (ast.GeneratorExp,),
    "global": (ast.Global,),
    "identity": (ast.Is, ast.IsNot),
    "if": (ast.If,),
    "import": (ast.Import, ast.ImportFrom),
    "lambda": (ast.Lambda,),
    "list-comprehension": (ast.ListComp,),
    "match": (ast.Match,),
    "matrix-multiplication": (ast.MatMult,),
    "membership": (ast.In, ast.NotIn),
    "modulo": (ast.Mod,),
    "nonlocal": (ast.Nonlocal,),
    "pass": (ast.Pass,),
    "power": (ast.Pow,),
    "raise": (ast.Raise,),
    "return": (ast.Return,),
    "set": (ast.Set,),
    "set-comprehension": (ast.SetComp,),
    "slice": (ast.Slice,),
    "t-string": (ast.TemplateStr,),
    "try": (ast.Try,),
    "type-alias": (ast.TypeAlias,),
    "type-parameter": (ast.type_param,),
    "unpacking": (ast.MatchSequence,),
    "walrus": (ast.NamedExpr,),
    "while": (ast.While,),
    "with": (ast.With,),
    "yield": (ast.Yield, ast.YieldFrom),
}


def has_starred(nodes: list[ast.expr]) -> bool:
    return any(isinstance(node, ast.Starred) for node in nodes)


def detect_variants(node: ast.AST) -> dict[str, bool]:
    """Return, by feature name, whether the fields of `node` use it."""
    match node:
        case ast.If(orelse=[ast.If() as branch]):
            return {"elif": branch.col_offset == node.col_offset}
        case ast.For():
            return {
                "loop-else": bool(node.orelse),
                "loop-unpacking": isinstance(
                    node.target, ast.Tuple | ast.List
                ),
            }
        case ast.While():
            return {"loop-else": bool(node.orelse)}
        case ast.Try():
            return {
                "try-else": bool(node.orelse),
                "finally": bool(node.finalbody),
            }
        case ast.Assign(targets=[ast.Tuple() | ast.List(), *_]):
            return {"unpacking": True}
        case ast.List() | ast.Tuple():
            return {
                type(node).__name__.lower(): isinstance(node.ctx, ast.Load),
                "unpacking": has_starred(node.elts),
            }
        case ast.Subscript():
            return {"index": not isinstance(node.slice, ast.Slice)}
        case ast.UnaryOp(op=ast.USub() | ast.UAdd()):
            return {"arithmetic": not isinstance(node.operand, ast.Constant)}
        case ast.Call():
            return {"star-argument": has_starred(node.args)}
        case ast.keyword():
            return {"keyword-argument" if node.arg else "star-argument": True}
        case ast.arguments():
            return {
                "default-parameter": any([*node.defaults, *node.kw_defaults]),
                "star-argument": bool(
                    node.vararg or node.kwarg or node.kwonlyargs
                ),
            }
        case ast.arg():
            return {"parameter": True, "annotation": bool(node.annotation)}
        case ast.FunctionDef() | ast.AsyncFunctionDef():
            return {
                "decorator": bool(node.decorator_list),
                "annotation": bool(node.returns),
            }
        case ast.ClassDef():
            return {
                "decorator": bool(node.decorator_list),
                "inheritance": bool(node.bases),
            }
    return {}


def is_checked_builtin(name: str) -> bool:
    value = getattr(builtins, name, None)
    is_exception = isinstance(value, type) and issubclass(value, BaseException)
    return callable(value) and not is_exception


def find_standard_modules(module_names: list[str]) -> Iterator[str]:
    for module_name in module_names:
        package_name = module_name.partition(".")[0]
        if package_name in sys.stdlib_module_names:
            yield f"module:{package_name}"


def find_library_features(
    node: ast.AST, defined_names: set[str]
) -> Iterator[str]:
    match node:
        case ast.Name(id=name) if (
            name not in defined_names and is_checked_builtin(name)
        ):
            yield f"{name}()"
        case ast.Call(func=ast.Attribute(attr=name)):
            yield f".{name}()"
        case ast.Import():
            yield from find_standard_modules(
                [alias.name for alias in node.names]
            )
        case ast.ImportFrom(module=str(module_name), level=0):
            yield from find_standard_modules([module_name])


def list_comments(source: str) -> list[str]:
    tokens = tokenize.generate_tokens(io.StringIO(source).readline)
    return [token.string for token in tokens if token.type == tokenize.COMMENT]


def find_features(source: str) -> Iterator[str]:
    """Yield the features of `source`, or nothing on a syntax error."""
    try:
        module = ast.parse(source)
    except SyntaxError:
        return
    yield from find_syntax_features(module)
    if list_comments(source):
        yield "comment"


def find_syntax_features(module: ast.Module) -> Iterator[str]:
    if has_def_call(module):
        yield "def-call"
    if has_recursion(module):
        yield "recursion"
    nodes = list(ast.walk(module))
    defined_names = {name for name in map(get_defined_name, nodes) if name}
    for node in nodes:
        yield from (
            name
            for name, types in NODE_TYPES.items()
            if isinstance(node, types)
        )
        yield from (
            name for name, is_used in detect_variants(node).items() if is_used
        )
        yield from find_library_features(node, defined_names)

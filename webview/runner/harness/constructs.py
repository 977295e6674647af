"""Checks the constructs that a case requires or forbids."""

import ast
import re
from collections.abc import Iterator

from .features import find_syntax_features, list_comments
from .protocol import ExerciseCase
from .unneeded_statements import list_unneeded_statements


def has_expected_constructs(
    code: str, case: ExerciseCase, test_codes: list[str]
) -> bool:
    """Read only the statements that at least one of `test_codes` needs."""
    module = ast.parse(code)
    if test_codes:
        module.body = _list_needed_statements(module, test_codes)
    features = {*find_syntax_features(module), *_find_comment_features(code)}
    if "requiresAnyOf" in case and features.isdisjoint(case["requiresAnyOf"]):
        return False
    return features.isdisjoint(case.get("forbids", []))


def _list_needed_statements(
    module: ast.Module, test_codes: list[str]
) -> list[ast.stmt]:
    unneeded_statements = set(module.body)
    for check in map(ast.parse, test_codes):
        unneeded_statements &= set(list_unneeded_statements(module, check))
        if not unneeded_statements:
            break
    return [node for node in module.body if node not in unneeded_statements]


def _find_comment_features(code: str) -> Iterator[str]:
    """Yield `comment`, and `comment:word` in lower case for each word."""
    for comment in list_comments(code):
        yield "comment"
        for word in re.findall(r"\w+", comment):
            yield f"comment:{word.lower()}"

"""Keeps the harness's own frames out of the program's recursion limit."""

import sys
from sys import getrecursionlimit, setrecursionlimit
from traceback import walk_stack

_DEFAULT_RECURSION_LIMIT = getrecursionlimit()


def offset_recursion_limit(headroom: int = 0) -> None:
    """Count recursion depth from `headroom` frames past the caller's."""
    frame_count = headroom + sum(1 for _ in walk_stack(sys._getframe(1)))

    def get_limit() -> int:
        return getrecursionlimit() - frame_count

    def set_limit(limit: int, /) -> None:
        # A limit below 1 is passed unchanged, so that it raises ValueError.
        setrecursionlimit(limit + frame_count if limit >= 1 else limit)

    sys.getrecursionlimit = get_limit
    sys.setrecursionlimit = set_limit
    set_limit(_DEFAULT_RECURSION_LIMIT)


def reset_recursion_limit() -> None:
    setrecursionlimit(_DEFAULT_RECURSION_LIMIT)

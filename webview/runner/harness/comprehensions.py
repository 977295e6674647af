"""Separates the variables of a comprehension from those of its frame.

CPython inlines a list, set or dict comprehension (PEP 709). On entry,
LOAD_FAST_AND_CLEAR moves each variable of the same name to the value stack,
which cannot be read. A STORE_FAST with the same source position restores it.
"""

from dis import Instruction, get_instructions
from functools import cache
from inspect import CO_OPTIMIZED
from opcode import opmap
from types import CodeType, FrameType

from .introspection import read_locals

_SAVE_OPCODE = opmap["LOAD_FAST_AND_CLEAR"]
_RESTORE_OPCODE = opmap["STORE_FAST"]


@cache
def find_comprehension_boundaries(code: CodeType) -> dict[int, Instruction]:
    """Return the instructions that save or restore a variable, by offset."""
    if _SAVE_OPCODE not in code.co_code[::2]:
        return {}
    instructions = list(get_instructions(code))
    comprehension_positions = {
        instruction.positions
        for instruction in instructions
        if instruction.opcode == _SAVE_OPCODE
    }
    return {
        instruction.offset: instruction
        for instruction in instructions
        if instruction.opcode in (_SAVE_OPCODE, _RESTORE_OPCODE)
        and instruction.positions in comprehension_positions
    }


class Comprehension:
    """The comprehension that `frame` is running, with those nested in it."""

    def __init__(self, frame: FrameType) -> None:
        self.names: list[str] = []
        self.has_raised = False
        self._frame = frame
        # In a comprehension, `f_locals` omits a module's or class's variables.
        self._outer_namespace = frame.f_locals
        self._is_in_function = bool(frame.f_code.co_flags & CO_OPTIMIZED)
        self._shadowed_variables: dict[str, object] = {}

    def add_name(self, name: str) -> None:
        outer_variables = self.read_outer_variables()
        if self._is_in_function and name in outer_variables:
            self._shadowed_variables[name] = outer_variables[name]
        self.names.append(name)

    def read_variables(self) -> dict[str, object]:
        namespace = self._frame.f_locals
        if namespace is self._outer_namespace:
            # No variable of the comprehension has a value yet.
            return {}
        return {
            name: namespace[name] for name in self.names if name in namespace
        }

    def read_outer_variables(self) -> dict[str, object]:
        variables = read_locals(self._outer_namespace)
        if self._is_in_function:
            for name in self.names - self._shadowed_variables.keys():
                variables.pop(name, None)
        return variables | self._shadowed_variables


type ComprehensionsByFrame = dict[FrameType, Comprehension]


def update_comprehensions(
    comprehensions: ComprehensionsByFrame, frame: FrameType, offset: int
) -> None:
    """Apply the boundary instruction at `offset`, before `frame` runs it."""
    instruction = find_comprehension_boundaries(frame.f_code)[offset]
    comprehension = comprehensions.setdefault(frame, Comprehension(frame))
    if instruction.opcode == _SAVE_OPCODE:
        comprehension.add_name(instruction.argval)
    else:
        comprehension.names.remove(instruction.argval)
    if not comprehension.names:
        del comprehensions[frame]

"""Encodes the frames of a trace step and the objects that they reach."""

from inspect import CO_OPTIMIZED
from types import FrameType

from .check_namespace import CHECK_CODE_NAME
from .comprehensions import ComprehensionsByFrame
from .frames import list_traced_frames
from .heap import HeapEncoder, JsonObject
from .introspection import read_locals
from .turtle_readers import omit_turtle_imports

# A deeper call stack keeps only its outermost and innermost frames.
_MAX_FRAME_COUNT = 8
_OUTER_FRAME_COUNT = 2
_INNER_FRAME_COUNT = 3


def encode_call_stack(
    innermost_frame: FrameType,
    ended_frame: FrameType | None,
    comprehensions: ComprehensionsByFrame,
    heap_encoder: HeapEncoder,
    extra_root: object,
) -> JsonObject:
    """Return the `frames`, `frameOmission` and `objects` of a step.

    While a check runs, `ended_frame` holds the program's global variables.
    """
    frames = list_traced_frames(innermost_frame)
    if ended_frame:
        frames.append(ended_frame)
    omitted_count = 0
    if len(frames) > _MAX_FRAME_COUNT:
        omitted_count = len(frames) - _OUTER_FRAME_COUNT - _INNER_FRAME_COUNT
        del frames[_INNER_FRAME_COUNT:-_OUTER_FRAME_COUNT]

    encoded_frames: list[JsonObject] = []
    fields: JsonObject = {"frames": encoded_frames}
    variables_by_id: dict[int, dict[str, object]] = {}
    for index, frame in enumerate(frames):
        if omitted_count and index == _INNER_FRAME_COUNT:
            omission = {"index": len(encoded_frames), "count": omitted_count}
            fields["frameOmission"] = omission
        encoded_frame = _encode_frame(frame)
        if frame is ended_frame:
            encoded_frame["hasEnded"] = True
        if comprehension := comprehensions.get(frame):
            # Objects are aligned, so none has this address.
            comprehension_id = id(frame) + 1
            overrides = {"id": comprehension_id, "kind": "comprehension"}
            encoded_frames.append(encoded_frame | overrides)
            variables_by_id[comprehension_id] = comprehension.read_variables()
            variables = comprehension.read_outer_variables()
        else:
            variables = read_locals(frame.f_locals)
        variables_by_id[id(frame)] = omit_turtle_imports(variables)
        encoded_frames.append(encoded_frame)
    fields["objects"] = heap_encoder.encode_objects(
        variables_by_id, extra_root
    )
    return fields


def _encode_frame(frame: FrameType) -> JsonObject:
    code = frame.f_code
    if code.co_flags & CO_OPTIMIZED:
        kind = "function"
    elif code.co_name == CHECK_CODE_NAME:
        kind = "check"
    else:
        kind = "module" if code.co_name == "<module>" else "class"
    return {
        "id": id(frame),
        "kind": kind,
        "name": code.co_name.strip("<>"),
        "lineNumber": frame.f_lineno or code.co_firstlineno,
    }

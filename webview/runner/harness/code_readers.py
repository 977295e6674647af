"""Reads frames, functions, classes, modules and generators."""

from inspect import CO_VARARGS, CO_VARKEYWORDS
from types import (
    AsyncGeneratorType,
    BuiltinFunctionType,
    CodeType,
    CoroutineType,
    FrameType,
    FunctionType,
    GeneratorType,
    MethodType,
    ModuleType,
)

from .container_readers import ObjectReader
from .introspection import (
    filter_names,
    get_bases,
    get_class_name,
    get_class_namespace,
    get_module_name,
    is_scalar,
    read_instance_dict,
    read_locals,
)
from .object_contents import GeneratorState, ObjectContents, create_record
from .workspace import MAIN_FILENAME

_METHOD_TYPES = (FunctionType, classmethod, staticmethod)


def _read_frame(frame: FrameType) -> ObjectContents:
    return create_record(read_locals(frame.f_locals))


def _format_signature(code: CodeType) -> str:
    names = iter(code.co_varnames)
    positional = [next(names) for _ in range(code.co_argcount)]
    keyword = [next(names) for _ in range(code.co_kwonlyargcount)]
    if code.co_flags & CO_VARARGS:
        positional.append(f"*{next(names)}")
    elif keyword:
        positional.append("*")
    if code.co_flags & CO_VARKEYWORDS:
        keyword.append(f"**{next(names)}")
    return f"{code.co_name.strip('<>')}({', '.join(positional + keyword)})"


def _read_function(function: FunctionType) -> ObjectContents:
    code = function.__code__
    if code.co_filename != MAIN_FILENAME:
        return _read_library_function(function)
    variables = list(dict.items(function.__dict__))
    cells = function.__closure__ or ()
    for name, cell in zip(code.co_freevars, cells, strict=True):
        try:
            variables.append((name, cell.cell_contents))
        except ValueError:
            # The enclosing function has not assigned the variable yet.
            continue
    attributes = filter_names(variables)
    parameter_names = reversed(code.co_varnames[: code.co_argcount])
    defaults = reversed(function.__defaults__ or ())
    for name, default in zip(parameter_names, defaults, strict=False):
        if not is_scalar(default):
            attributes[f"{name}="] = default
    return create_record(attributes, _format_signature(code), "definition")


def _read_library_function(
    function: FunctionType | BuiltinFunctionType,
) -> ObjectContents:
    return create_record({}, f"{function.__name__}()", "definition")


def _read_method(method: MethodType) -> ObjectContents:
    attributes = {"self": method.__self__, "function": method.__func__}
    return create_record(attributes)


def _read_module(module: ModuleType) -> ObjectContents:
    name = dict.get(read_instance_dict(module), "__name__")
    return create_record({}, name if type(name) is str else None, "definition")


def _read_class(cls: type) -> ObjectContents:
    text = get_class_name(cls)
    if get_module_name(cls) != "__main__":
        return create_record({}, text, "definition")
    if bases := [base for base in get_bases(cls) if base is not object]:
        text += f"({', '.join(map(get_class_name, bases))})"
    attributes: dict[str, object] = {}
    method_names: list[str] = []
    for name, value in get_class_namespace(cls).items():
        if type(name) is not str or name.startswith(("_abc_", "__annotate")):
            continue
        if type(value) is FunctionType:
            # Excludes generated methods, such as those of a dataclass.
            if value.__code__.co_filename == MAIN_FILENAME:
                method_names.append(f"{name}()")
        elif issubclass(type(value), _METHOD_TYPES):
            if not name.startswith("_"):
                method_names.append(f"{name}()")
        elif issubclass(type(value), property):
            method_names.append(name)
        elif not _is_library_descriptor(value):
            attributes[name] = value
    attributes = filter_names(attributes.items())
    header, values = create_record(attributes, text, "definition")
    return header._replace(method_names=tuple(method_names) or None), values


def _is_library_descriptor(value: object) -> bool:
    is_descriptor = "__get__" in get_class_namespace(type(value))
    return is_descriptor and get_module_name(type(value)) != "__main__"


def _create_generator_reader(prefix: str) -> ObjectReader:
    """`prefix` starts the type's attribute names, as in `gi_frame`."""

    def read_generator(generator: object) -> ObjectContents:
        code: CodeType = getattr(generator, f"{prefix}_code")
        frame: FrameType | None = getattr(generator, f"{prefix}_frame")
        text = f"{code.co_name.strip('<>')}()"
        if code.co_filename != MAIN_FILENAME:
            return create_record({}, text)
        state: GeneratorState = "closed"
        variables: dict[str, object] = {}
        line_number = None
        if getattr(generator, f"{prefix}_running"):
            # The call stack has the variables of a running generator.
            state = "running"
        elif frame is not None:
            state, variables = "created", read_locals(frame.f_locals)
            if getattr(generator, f"{prefix}_suspended"):
                state, line_number = "suspended", frame.f_lineno
        header, values = create_record(variables, text)
        return header._replace(state=state, line_number=line_number), values

    return read_generator


CODE_READERS: dict[type, ObjectReader] = {
    FrameType: _read_frame,
    FunctionType: _read_function,
    BuiltinFunctionType: _read_library_function,
    MethodType: _read_method,
    ModuleType: _read_module,
    type: _read_class,
    GeneratorType: _create_generator_reader("gi"),
    CoroutineType: _create_generator_reader("cr"),
    AsyncGeneratorType: _create_generator_reader("ag"),
}

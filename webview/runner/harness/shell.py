"""The shell commands that clear the screen. There is no shell for others."""

import os
import re
import subprocess
import sys
from collections.abc import Callable
from functools import wraps

# Matches "clear", "cls || clear", "tput reset" and "['cmd', '/c', 'cls']".
_CLEAR_PATTERN = r"(?i)(^|[&|;/]|tput|/c)\W*(clear|cls|reset)\b"
_CLEAR_SEQUENCE = "\x1b[H\x1b[2J"

# The wait status of a shell that did not find the command.
_COMMAND_NOT_FOUND_STATUS = 127 << 8


def install_clear_command() -> None:
    @wraps(os.system)
    def run_system_command(command: object) -> int:
        return 0 if _run_clear_command(command) else _COMMAND_NOT_FOUND_STATUS

    os.system = run_system_command
    vars(subprocess).update(
        call=_intercept_clear(subprocess.call, lambda command: 0),
        run=_intercept_clear(
            subprocess.run,
            lambda command: subprocess.CompletedProcess(command, 0),
        ),
    )


def _intercept_clear[Result](
    start_process: Callable[..., Result],
    create_result: Callable[[str], Result],
) -> Callable[..., Result]:
    @wraps(start_process)
    def run_command(args: str, *options: object, **kwargs: object) -> Result:
        if _run_clear_command(args):
            return create_result(args)
        return start_process(args, *options, **kwargs)

    return run_command


def _run_clear_command(command: object) -> bool:
    """Clear the screen if `command` would, and return whether it did."""
    if not re.search(_CLEAR_PATTERN, str(command)):
        return False
    sys.stdout.flush()
    # Like a child process, this bypasses the captured output of a graded case.
    os.write(1, _CLEAR_SEQUENCE.encode())
    return True

"""The JavaScript functions of `harnessHost.ts`."""

from collections.abc import Callable
from typing import Literal

type InputMode = Literal["visible", "masked", "stream"]


class Host:
    get_request: Callable[[], str]
    report_outcome: Callable[[str], None]
    report_case_result: Callable[[str], None]
    report_trial_call: Callable[[str], None]
    report_listing: Callable[[str], None]
    report_step: Callable[[str], None]
    report_drawing: Callable[[str], None]
    report_flat_drawing: Callable[[*tuple[str | float | None, ...]], None]
    report_failure: Callable[[str], None]
    print_error: Callable[[str], None]
    flush_output: Callable[[], None]
    set_input_mode: Callable[[InputMode], None]
    sleep: Callable[[float], None]


host = Host()


def connect_host(callbacks: object) -> None:
    """Look each function up once, so that its proxy is in the snapshot."""
    for name in Host.__annotations__:
        setattr(host, name, getattr(callbacks, name))

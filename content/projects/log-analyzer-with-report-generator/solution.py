"""Summarise a web server log in one pass."""

import re
import sys
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path

REPORT_PATH = Path("report.txt")
TOP_PATH_COUNT = 3
MAX_BAR_WIDTH = 12
MIN_ERROR_STATUS = 400
LINE_PATTERN = re.compile(
    r"""
    (?P<hour>[01]?\d|2[0-3]):[0-5]\d \s+
    [A-Z]+ \s+  # HTTP method
    (?P<path>/\S*) \s+
    (?P<status>[1-5]\d\d) \s+
    (?P<duration>\d{1,6}) \s* ms
    """,
    re.VERBOSE | re.IGNORECASE,
)


@dataclass(frozen=True)
class Request:
    """The fields of one valid log line."""

    hour: int
    path: str
    status: int
    duration_ms: int


def parse_request(line: str) -> Request | None:
    """Parse line, or return None if it is malformed."""
    # Step 1: convert the named groups.
    match = LINE_PATTERN.fullmatch(line.strip())
    if match is None:
        return None
    return Request(
        hour=int(match["hour"]),
        path=match["path"],
        status=int(match["status"]),
        duration_ms=int(match["duration"]),
    )


def parse_log(lines: Iterable[str]) -> Iterator[Request]:
    """Yield requests from lines, reporting malformed ones."""
    # Step 2: yield one request at a time.
    for line_number, line in enumerate(lines, start=1):
        request = parse_request(line)
        if request is not None:
            yield request
        elif line.strip():
            print(f"Skipped line {line_number}: not a log entry.")


@dataclass
class Summary:
    """Running totals for a stream of requests."""

    path_counts: Counter[str] = field(default_factory=Counter)
    hour_counts: Counter[int] = field(default_factory=Counter)
    request_count: int = 0
    error_count: int = 0
    total_ms: int = 0
    max_ms: int = 0

    def add_request(self, request: Request) -> None:
        """Include request in every total."""
        # Step 3: update the totals.
        self.path_counts[request.path] += 1
        self.hour_counts[request.hour] += 1
        self.request_count += 1
        if request.status >= MIN_ERROR_STATUS:
            self.error_count += 1
        self.total_ms += request.duration_ms
        self.max_ms = max(self.max_ms, request.duration_ms)


def generate_chart(hour_counts: Counter[int]) -> Iterator[str]:
    """Yield a bar per hour. hour_counts must not be empty."""
    # Step 4: include hours with count 0.
    scale = min(1, MAX_BAR_WIDTH / max(hour_counts.values()))
    for hour in range(min(hour_counts), max(hour_counts) + 1):
        count = hour_counts[hour]
        bar = "#" * max(1, round(count * scale)) if count else ""
        yield f"{hour:02}:00 {count:>3} {bar}".rstrip()


def generate_report(summary: Summary) -> Iterator[str]:
    """Yield report lines. summary must not be empty."""
    yield "TRAFFIC REPORT"
    # Step 5: yield each section.
    count = summary.request_count
    error_rate = summary.error_count / count
    yield f"Errors: {summary.error_count} of {count} ({error_rate:.0%})"
    yield f"Average: {summary.total_ms / count:,.0f} ms"
    yield f"Slowest: {summary.max_ms:,} ms"
    yield ""
    yield "Busiest pages"
    for path, path_count in summary.path_counts.most_common(TOP_PATH_COUNT):
        yield f"{path_count:>3} {path}"
    yield ""
    yield "Requests by hour"
    yield from generate_chart(summary.hour_counts)


def save_report(report: str, path: Path) -> None:
    """Write report to path and print the outcome."""
    # Step 6: write, handling OSError.
    try:
        path.write_text(report + "\n", encoding="utf-8")
    except OSError as error:
        print(f"Could not save: {error.strerror}")
    else:
        print(f"Saved as {path}.")


def main() -> None:
    """Report on the log supplied as standard input."""
    print("Reading the log...")
    summary = Summary()
    for request in parse_log(sys.stdin):
        summary.add_request(request)
    if summary.request_count == 0:
        print("No entries found. One looks like:")
        print("09:02 GET /home 200 45ms")
        return
    report = "\n".join(generate_report(summary))
    print(f"\n{report}\n")
    save_report(report, REPORT_PATH)


if __name__ == "__main__":
    main()

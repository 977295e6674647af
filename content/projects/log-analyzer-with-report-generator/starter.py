# Log analyzer with report generator
import re
from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path

SAMPLE_LOG = """08:55 /home 200 40
09:02 /shop 200 95
09:15 /shop 200 120
09:31 /hats 404 15
09:58 /pay 500 1900
10:01 /pay 500 2400
connection lost
10:04 /shop 200 310
10:06 /pay 503 3100
10:40 /home 200 45
11:12 /shop 200 88
"""

# Step 1: describe a line.
PATTERN = r""


@dataclass(frozen=True)
class Entry:
    hour: str
    page: str
    status: int
    milliseconds: int


def parse_line(line: str) -> Entry | None:
    # Step 2: turn a line into an entry.
    return None


def read_entries(path: Path):
    """Yield an Entry, or None, for each line."""
    # Step 3: read one line at a time.
    yield None


@dataclass
class Summary:
    pages: Counter = field(default_factory=Counter)
    errors: Counter = field(default_factory=Counter)
    slowest: Entry | None = None
    skipped_count: int = 0

    def add_entry(self, entry: Entry) -> None:
        # Step 4: count as you go.
        pass


def make_chart(title: str, counts: Counter):
    """Yield the lines of a bar chart."""
    yield ""
    yield title
    # Step 5: draw a chart.


def make_report(summary: Summary):
    """Yield the lines of the report."""
    yield "WEBSITE REPORT"
    yield f"Requests: {sum(summary.pages.values())}"
    yield f"Errors: {sum(summary.errors.values())}"
    yield f"Lines skipped: {summary.skipped_count}"
    # Step 6: put the report together.


def main() -> None:
    log_path = Path("server.log")
    log_path.write_text(SAMPLE_LOG, encoding="utf-8")

    summary = Summary()
    for entry in read_entries(log_path):
        if entry is None:
            summary.skipped_count += 1
        else:
            summary.add_entry(entry)

    report = "\n".join(make_report(summary))
    Path("report.txt").write_text(report, encoding="utf-8")
    print(report)


if __name__ == "__main__":
    main()

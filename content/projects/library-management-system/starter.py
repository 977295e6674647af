"""Lend books and charge for late returns."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

LOAN_PERIOD = timedelta(days=14)
MAX_LOANS = 2
DAILY_FINE = Decimal("0.20")
TITLES = ["Dune", "Emma", "The Hobbit"]
HELP = """Commands: lend NAME TITLE,
return TITLE, date YYYY-MM-DD,
list, quit"""


class LibraryError(Exception):
    """A rejected request, with a message for the user."""


@dataclass(frozen=True)
class Loan:
    """The borrower and due date of one book."""

    member: str
    due_date: date

    def calculate_fine(self, today: date) -> Decimal:
        """Return the fine from due_date to today."""
        # Step 1: charge for overdue days.
        return Decimal(0)


class Library:
    """A catalogue that enforces the lending rules."""

    def __init__(self, titles: list[str]) -> None:
        """Start with one available copy of each of titles."""
        self._titles = {title.casefold(): title for title in titles}
        self._loans: dict[str, Loan] = {}

    def find_title(self, query: str) -> str:
        """Return the title matching query, ignoring case."""
        # Step 2: look up, or raise.
        return query

    def count_loans(self, member: str) -> int:
        """Return the number of active loans of member."""
        return sum(loan.member == member for loan in self._loans.values())

    def lend_book(self, query: str, member: str, today: date) -> Loan:
        """Lend the book matching query to member."""
        # Step 3: validate, then record.
        return Loan(member, today)

    def return_book(self, query: str, today: date) -> Decimal:
        """End the loan matching query and return its fine."""
        # Step 4: remove the loan.
        return Decimal(0)

    def __str__(self) -> str:
        """Return one status line per title."""
        # Step 5: derive each status.
        return "No books."


def parse_date(text: str, today: date) -> date:
    """Parse text as a date up to 365 days after today."""
    # Step 6: parse and check the range.
    return today


def run_commands(library: Library, today: date) -> None:
    """Apply commands to library until quit."""
    while True:
        words = input("\n> ").lower().split()
        if words == ["quit"]:
            return
        # Step 7: dispatch and report errors.


def main() -> None:
    """Run the library from a fixed start date."""
    today = date(2027, 3, 1)
    print(f"Today is {today}.\n{HELP}")
    try:
        run_commands(Library(TITLES), today)
    except EOFError:
        print()
    print("Goodbye!")


if __name__ == "__main__":
    main()

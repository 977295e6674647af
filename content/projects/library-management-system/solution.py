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
        overdue_days = (today - self.due_date).days
        return DAILY_FINE * max(0, overdue_days)


class Library:
    """A catalogue that enforces the lending rules."""

    def __init__(self, titles: list[str]) -> None:
        """Start with one available copy of each of titles."""
        self._titles = {title.casefold(): title for title in titles}
        self._loans: dict[str, Loan] = {}

    def find_title(self, query: str) -> str:
        """Return the title matching query, ignoring case."""
        # Step 2: look up, or raise.
        try:
            return self._titles[query.casefold()]
        except KeyError:
            raise LibraryError(f"No such book: {query}\nTry list.") from None

    def count_loans(self, member: str) -> int:
        """Return the number of active loans of member."""
        return sum(loan.member == member for loan in self._loans.values())

    def lend_book(self, query: str, member: str, today: date) -> Loan:
        """Lend the book matching query to member."""
        # Step 3: validate, then record.
        title = self.find_title(query)
        member = member.title()
        if title in self._loans:
            raise LibraryError(f"{title} is already on loan.")
        if self.count_loans(member) >= MAX_LOANS:
            raise LibraryError(f"{member} already has {MAX_LOANS} books.")
        loan = Loan(member, today + LOAN_PERIOD)
        self._loans[title] = loan
        return loan

    def return_book(self, query: str, today: date) -> Decimal:
        """End the loan matching query and return its fine."""
        # Step 4: remove the loan.
        title = self.find_title(query)
        if title not in self._loans:
            raise LibraryError(f"{title} is not on loan.")
        return self._loans.pop(title).calculate_fine(today)

    def __str__(self) -> str:
        """Return one status line per title."""
        # Step 5: derive each status.
        lines = []
        for title in self._titles.values():
            loan = self._loans.get(title)
            status = f"with {loan.member}" if loan else "available"
            lines.append(f"{title}: {status}")
        return "\n".join(lines)


def parse_date(text: str, today: date) -> date:
    """Parse text as a date up to 365 days after today."""
    # Step 6: parse and check the range.
    try:
        new_date = date.fromisoformat(text)
    except ValueError:
        raise LibraryError(f"Use a real date, like {today}.") from None
    if not 0 <= (new_date - today).days <= 365:
        raise LibraryError("Go forwards, by a year at most.")
    return new_date


def run_commands(library: Library, today: date) -> None:
    """Apply commands to library until quit."""
    while True:
        words = input("\n> ").lower().split()
        if words == ["quit"]:
            return
        # Step 7: dispatch and report errors.
        try:
            match words:
                case ["lend", member, *title] if title:
                    loan = library.lend_book(" ".join(title), member, today)
                    print(
                        f"Lent to {loan.member} until {loan.due_date:%d %b}."
                    )
                case ["return", *title] if title:
                    fine = library.return_book(" ".join(title), today)
                    print(f"Returned. To pay: £{fine:.2f}")
                case ["date", text]:
                    today = parse_date(text, today)
                    print(f"Today is {today}.")
                case ["list"]:
                    print(library)
                case _:
                    print(HELP)
        except LibraryError as error:
            print(error)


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

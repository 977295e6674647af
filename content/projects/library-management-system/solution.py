# Library management system
from dataclasses import dataclass
from datetime import date, timedelta

MAX_LOANS = 2
HELP = """You can type:
lend b1 Ada, return b1,
wait 10, list or quit"""


class LibraryError(Exception):
    """A request that breaks a library rule."""


class Item:
    kind = "item"
    loan_days = 14
    daily_fine = 10  # In pence.

    def __init__(self, title):
        self.title = title

    def __str__(self):
        # Step 2: describe an item.
        return f"{self.title} ({self.kind})"


class Book(Item):
    kind = "book"


class Film(Item):
    kind = "film"
    # Step 1: give films their own rules.
    loan_days = 7
    daily_fine = 50


@dataclass
class Loan:
    item: Item
    member: str
    due: date

    def get_fine(self, today):
        # Step 3: calculate the fine.
        days_late = max(0, (today - self.due).days)
        return days_late * self.item.daily_fine


class Library:
    def __init__(self, items, today):
        self.items = items
        self.today = today
        self.loans = {}

    def find_item(self, code):
        # Step 4: refuse an unknown code.
        if code not in self.items:
            message = f"No item has the code {code}."
            raise LibraryError(message)
        return self.items[code]

    def lend_item(self, code, member):
        """Record a loan, and return its due date."""
        item = self.find_item(code)
        # Step 5: check the rules, then lend it.
        if code in self.loans:
            raise LibraryError(f"{item} is on loan.")
        their_loans = [
            loan
            for loan in self.loans.values()
            if loan.member == member
        ]
        if len(their_loans) >= MAX_LOANS:
            message = f"{member} has too many items."
            raise LibraryError(message)
        due = self.today + timedelta(days=item.loan_days)
        self.loans[code] = Loan(item, member, due)
        return due

    def return_item(self, code):
        """End a loan, and return its fine in pence."""
        item = self.find_item(code)
        # Step 6: take it back.
        if code not in self.loans:
            raise LibraryError(f"{item} isn't on loan.")
        loan = self.loans.pop(code)
        return loan.get_fine(self.today)


def show_items(library):
    for code, item in library.items.items():
        print(code, item)
        loan = library.loans.get(code)
        if loan is not None:
            print(f"   {loan.member}, due {loan.due}")


def run_command(library, words):
    match words:
        case ["list"]:
            show_items(library)
        case ["lend", code, *names] if names:
            member = " ".join(names).title()
            due = library.lend_item(code, member)
            print(f"Due back on {due}.")
        case ["return", code]:
            fine = library.return_item(code)
            print("Thank you!")
            if fine > 0:
                print(f"The fine is £{fine / 100:.2f}.")
        case ["wait", days] if days.isdigit():
            library.today += timedelta(days=int(days))
            print(f"Today is {library.today}.")
        case _:
            print(HELP)


def main():
    items = {
        "b1": Book("Matilda"),
        "b2": Book("The Hobbit"),
        "f1": Film("Paddington"),
    }
    library = Library(items, date(2027, 3, 1))
    print(HELP)
    while True:
        words = input("\n> ").lower().split()
        if words == ["quit"]:
            break
        try:
            run_command(library, words)
        except LibraryError as error:
            print(error)
    print("Goodbye!")


if __name__ == "__main__":
    main()

"""Record expenses and total them by category."""

import re
from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple

MAX_AMOUNT = Decimal("99999.99")
MAX_CATEGORY_LENGTH = 16
AMOUNT_PATTERN = re.compile(
    r"(\d+|[1-9]\d{0,2}(,\d{3})+)"  # 1200 or 1,200
    r"(\.\d{1,2})?"  # optional pence
)


class Expense(NamedTuple):
    """An immutable record of one payment."""

    amount: Decimal
    category: str


def parse_amount(text: str) -> Decimal:
    """Convert text to pounds, or raise ValueError."""
    # Step 1: validate, then convert.
    return Decimal("1.00")


def parse_expense(line: str) -> Expense:
    """Convert line to an Expense, or raise ValueError."""
    # Step 2: build a valid record.
    return Expense(Decimal("1.00"), "other")


def read_expenses() -> list[Expense]:
    """Read expenses until "done" or the end of input."""
    expenses: list[Expense] = []
    # Step 3: collect records, with undo.
    return expenses


def undo_expense(expenses: list[Expense]) -> str:
    """Remove the last of expenses and return the reply."""
    # Step 4: pop the latest record.
    return "There is nothing to undo."


def sum_by_category(expenses: list[Expense]) -> dict[str, Decimal]:
    """Map each category in expenses to its total."""
    # Step 5: group and add.
    return {}


def format_row(label: str, amount: Decimal) -> str:
    """Align label on the left and amount on the right."""
    money = f"£{amount:,.2f}"
    return f"{label.capitalize():<{MAX_CATEGORY_LENGTH}} {money:>10}"


def print_report(totals: dict[str, Decimal]) -> None:
    """Print totals in descending order, with percentages."""
    # Step 6: sort and print the rows.


def main() -> None:
    """Read the expenses and print the report."""
    print("Add expenses, like: 4.50 food")
    print("Commands: undo, done")
    expenses = read_expenses()
    print()
    if expenses:
        print_report(sum_by_category(expenses))
    else:
        print("No expenses to report.")


if __name__ == "__main__":
    main()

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
    if not AMOUNT_PATTERN.fullmatch(text):
        raise ValueError("Start with an amount, like 12.50.")
    amount = Decimal(text.replace(",", ""))
    if not 0 < amount <= MAX_AMOUNT:
        raise ValueError(f"Amounts go from 0.01 to {MAX_AMOUNT:,}.")
    return amount


def parse_expense(line: str) -> Expense:
    """Convert line to an Expense, or raise ValueError."""
    # Step 2: build a valid record.
    parts = line.lower().removeprefix("£").rstrip(".").split()
    if len(parts) < 2:
        raise ValueError("Type an amount, then a category.")
    amount = parse_amount(parts[0])
    category = " ".join(parts[1:])
    if not category[0].isalpha():
        raise ValueError("Start the category with a letter.")
    if len(category) > MAX_CATEGORY_LENGTH:
        raise ValueError(
            f"Keep categories to {MAX_CATEGORY_LENGTH} characters."
        )
    return Expense(amount, category)


def read_expenses() -> list[Expense]:
    """Read expenses until "done" or the end of input."""
    expenses: list[Expense] = []
    # Step 3: collect records, with undo.
    while True:
        try:
            line = input("> ").strip().lower()
            if line == "done":
                break
            if line == "undo":
                print(undo_expense(expenses))
            else:
                expenses.append(parse_expense(line))
        except ValueError as error:
            print(error)
        except EOFError:
            break
    return expenses


def undo_expense(expenses: list[Expense]) -> str:
    """Remove the last of expenses and return the reply."""
    # Step 4: pop the latest record.
    if not expenses:
        return "There is nothing to undo."
    expense = expenses.pop()
    return f"Removed £{expense.amount:,.2f} {expense.category}."


def sum_by_category(expenses: list[Expense]) -> dict[str, Decimal]:
    """Map each category in expenses to its total."""
    # Step 5: group and add.
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for expense in expenses:
        totals[expense.category] += expense.amount
    return dict(totals)


def format_row(label: str, amount: Decimal) -> str:
    """Align label on the left and amount on the right."""
    money = f"£{amount:,.2f}"
    return f"{label.capitalize():<{MAX_CATEGORY_LENGTH}} {money:>10}"


def print_report(totals: dict[str, Decimal]) -> None:
    """Print totals in descending order, with percentages."""
    # Step 6: sort and print the rows.
    grand_total = sum(totals.values(), Decimal(0))
    rows = sorted(totals.items(), key=lambda row: row[1], reverse=True)
    for category, total in rows:
        share = total / grand_total
        print(f"{format_row(category, total)} {share:>4.0%}")
    print(f"\nYou spent £{grand_total:,.2f} in all.")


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

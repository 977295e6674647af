# Expense tracker
import json
import re
from collections import Counter
from datetime import date
from pathlib import Path

FILE = Path("expenses.json")
HELP = """You can type:
add 4.50 food
list, report or quit"""


def format_money(pence):
    return f"£{pence / 100:,.2f}"


def parse_pence(text):
    # Step 1: read an amount.
    return 0


def add_expense(expenses, amount, category):
    pence = parse_pence(amount)
    # Step 2: add an expense.


def show_expenses(expenses):
    print("Expenses:", len(expenses))
    # Step 3: list the expenses.


def show_report(expenses):
    totals = Counter()
    # Step 4: draw the report.
    total = sum(totals.values())
    print("Total:", format_money(total))


def save_expenses(expenses):
    # Step 5: save to a file.
    pass


def load_expenses():
    # Step 6: load the file.
    return []


def main():
    expenses = load_expenses()
    print(HELP)
    while True:
        match input("\n> ").lower().split():
            case ["add", amount, *words] if words:
                category = " ".join(words)
                try:
                    add_expense(expenses, amount, category)
                except ValueError as error:
                    print(error)
                else:
                    save_expenses(expenses)
            case ["list"]:
                show_expenses(expenses)
            case ["report"]:
                show_report(expenses)
            case ["quit"]:
                break
            case _:
                print(HELP)
    print("Goodbye!")


if __name__ == "__main__":
    main()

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
    if not re.fullmatch(r"\d+\.?\d?\d?", text):
        raise ValueError("Write the amount like 4.50.")
    return round(float(text) * 100)


def add_expense(expenses, amount, category):
    pence = parse_pence(amount)
    # Step 2: add an expense.
    today = str(date.today())
    expense = {
        "date": today,
        "category": category,
        "pence": pence,
    }
    expenses.append(expense)
    print(f"Added {format_money(pence)} on {today}.")


def show_expenses(expenses):
    print("Expenses:", len(expenses))
    # Step 3: list the expenses.
    for expense in expenses:
        day = expense["date"]
        category = expense["category"]
        money = format_money(expense["pence"])
        print(f"{day} {category:<9}{money:>9}")


def show_report(expenses):
    totals = Counter()
    # Step 4: draw the report.
    for expense in expenses:
        totals[expense["category"]] += expense["pence"]
    total = sum(totals.values())
    if total == 0:
        print("You haven't spent anything.")
        return
    for category, pence in totals.most_common():
        money = format_money(pence)
        bar = "#" * round(pence / total * 10)
        print(f"{category:<9}{money:>9} {bar}")
    print("Total:", format_money(total))


def save_expenses(expenses):
    # Step 5: save to a file.
    FILE.write_text(json.dumps(expenses, indent=2))


def load_expenses():
    # Step 6: load the file.
    if FILE.exists():
        return json.loads(FILE.read_text())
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

order: 7
title: Expense tracker
level: intermediate
afterModuleId: modules-and-the-library
summary: Find out where your money goes.
lessonIds: [raising-exceptions, json-files, collections, regular-expressions]
overview: |
  You had £30 on Monday, and now it's gone. Where did it go? You'll write a tracker that records each **expense**, which is an amount that you spent, and draws a chart of your spending.

  It saves everything in a JSON file. Once it's one of your own programs, your expenses will still be there the next time that you run it.
steps:
  - title: Read an amount
    text: |
      Floats aren't exact, so keep all money as a whole number of pence. `parse_pence` should turn `"4.50"` into `450`.

      Check the text with `re.fullmatch` first: one or more digits, then perhaps a dot and up to two more. If it doesn't match, raise a `ValueError` with a helpful message. If it does, convert it with `float`, multiply by 100 and `round`.
    lessonIds: [regular-expressions, raising-exceptions]
  - title: Add an expense
    text: |
      In `add_expense`, make a dictionary with the keys `"date"`, `"category"` and `"pence"`, and append it to the list. Then tell the user what you added.

      JSON can't store a `date` object, so convert today's date with `str`.
    lessonIds: [nested-data, dates-and-times]
  - title: List the expenses
    text: |
      Print one line for each expense: its date, its category and its amount. `format_money` is already written, and returns a string. Put that on the right of a fixed width, so that the amounts line up.
    lessonIds: [f-strings]
  - title: Draw the report
    text: |
      A `Counter` can add up pence as well as votes. Add each expense to its category, then loop over `most_common()` to get the biggest first.

      Give each category its share of 10 `#` signs: its pence, divided by the total, times 10. If the total is 0, return before you divide.
    lessonIds: [collections]
  - title: Save to a file
    text: |
      `json.dumps` turns the whole list into text, and `FILE.write_text` stores it. Add `indent=2`, so that a person can read the file too.

      Run your program, add an expense and quit. Then look at `expenses.json` under **Files** in the playground.
    lessonIds: [json-files, paths-with-pathlib]
  - title: Load the file
    text: |
      `load_expenses` does the opposite: it reads the text, and passes it to `json.loads`. On the very first run there's no file, so return an empty list.

      Run the program again, and type `list`. Your expense is still there!
    lessonIds: [json-files, paths-with-pathlib]
explanation: |
  **Pence inside, pounds outside.** `parse_pence` converts money on the way in, and `format_money` converts it on the way out. Everything between them adds integers, so the totals are exact.

  **It uses `round`, not `int`.** As a float, `1.15 * 100` is a tiny bit less than 115. `int` would cut that down to 114, and you'd lose a penny.

  **It saves after every change.** If it saved only at `quit`, an error in a later command would lose everything that you had typed.

  **The error is handled where it can be.** `parse_pence` knows what's wrong, but not what to do next. Its exception travels up to `main`, which prints the message and asks again. Nothing has been appended by then.

  **Totals are never stored.** The report calculates them from the list each time, so they can't be out of date.
extensions:
  - title: Survive a damaged file
    text: |
      If the file isn't valid JSON, `json.loads` raises an exception. Catch it, and keep a copy of the text before you start a new list.
    lessonIds: [try-and-except, json-files]
    example:
      code: |
        import json
        from pathlib import Path

        text = '[{"pence": 45'
        try:
            expenses = json.loads(text)
        except json.JSONDecodeError:
            Path("damaged.txt").write_text(text)
            expenses = []
            print("Kept a copy in damaged.txt")
      expectedOutput: |
        Kept a copy in damaged.txt
  - title: Report on one month
    text: |
      Each date starts with its year and month. Add a command such as `report 2027-03`, which passes only that month's expenses to `show_report`.
    lessonIds: [dates-and-times]
    example:
      code: |
        expenses = [
            {"date": "2027-02-27", "pence": 450},
            {"date": "2027-03-02", "pence": 280},
        ]
        for expense in expenses:
            if expense["date"].startswith("2027-03"):
                print(expense["pence"])
      expectedOutput: |
        280
  - title: Undo a mistake
    text: |
      Add an `undo` command that removes the last expense and saves the file. Decide what it should say when the list is empty.
    lessonIds: [changing-a-list]
runnable: true
sampleStdin: |
  add 4.50 food
  add 2.80 bus
  add 12 games
  add 6.20 food
  report
  quit
expectedOutput: |
  You can type:
  add 4.50 food
  list, report or quit

  > add 4.50 food
  Added £4.50 on 2027-01-09.

  > add 2.80 bus
  Added £2.80 on 2027-01-09.

  > add 12 games
  Added £12.00 on 2027-01-09.

  > add 6.20 food
  Added £6.20 on 2027-01-09.

  > report
  games       £12.00 #####
  food        £10.70 ####
  bus          £2.80 #
  Total: £25.50

  > quit
  Goodbye!
outputPattern: |
  You can type:
  add 4\.50 food
  list, report or quit

  > add 4\.50 food
  Added £4\.50 on \d{4}-\d\d-\d\d\.

  > add 2\.80 bus
  Added £2\.80 on \d{4}-\d\d-\d\d\.

  > add 12 games
  Added £12\.00 on \d{4}-\d\d-\d\d\.

  > add 6\.20 food
  Added £6\.20 on \d{4}-\d\d-\d\d\.

  > report
  games       £12\.00 #####
  food        £10\.70 ####
  bus          £2\.80 #
  Total: £25\.50

  > quit
  Goodbye!
invalidInputCases:
  - { stdin: "add -3 food\nadd 1.234 food\nquit\n", expectedMessage: Write the amount like 4.50. }
  - { stdin: "\nadd 0 food\nlist\nreport\nquit\n", expectedMessage: You haven't spent anything. }
  - { stdin: "Add 3 Ice cream \nlist\nquit\n", expectedMessage: ice cream    £3.00 }

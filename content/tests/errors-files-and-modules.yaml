order: 7
title: Errors, files and modules
difficulty: advanced
moduleIds:
  - errors-and-exceptions
  - files
  - modules-and-the-library
questions:
  - id: shorter-text-replaces-whole-file
    lessonId: with-and-file-modes
    category: output
    stem: What is the result of running this program?
    code: |
      for day in ["Monday", "Fri"]:
          with open("rota", "w") as file:
              file.write(day)

      with open("rota") as file:
          print(file.read())
    optionFormat: code
    options:
      - Fri
      - Monday
      - Friday
      - MondayFri
    correctIndex: 0
    explanation: Mode `"w"` empties the file each time it opens, so nothing of `Monday` is left. It does not write over only the first three letters to make `Friday`.
    proof:
      kind: output

  - id: try-block-is-abandoned
    lessonId: try-and-except
    category: output
    stem: What is the result of running this program?
    code: |
      try:
          print("Scan", end=" ")
          price = float("free")
          print("Pay", end=" ")
      except ValueError:
          print("Help", end=" ")
      print("Bye")
    optionFormat: code
    options:
      - Scan Help Pay Bye
      - Scan Pay Bye
      - Scan Help Bye
      - Scan Help
    correctIndex: 2
    explanation: '`float` fails, the handler runs, and the program carries on below the statement. Python does not go back into the `try` block, so `Pay` is never printed.'
    proof:
      kind: output

  - id: import-under-another-name
    lessonId: imports-and-modules
    category: syntax
    stem: Which line makes this program print `5`?
    code: |
      ____

      print(maths.ceil(4.2))
    optionFormat: code
    options:
      - import math as maths
      - from maths import math
      - from math import maths
      - import maths as math
    correctIndex: 0
    explanation: The module's real name comes first, and the name that you choose follows `as`. `from math import maths` looks for something called `maths` inside the module.
    proof:
      kind: completion
      expectedOutput: '5'

  - id: share-project-dependencies
    lessonId: packages-and-environments
    category: concept
    stem: A friend wants to run your project, which uses two packages from PyPI. What should you send with your code?
    optionFormat: text
    options:
      - A `requirements.txt` file from `pip freeze`
      - An `__init__.py` file that imports both packages
      - Nothing, since `import` downloads what is missing
      - The `.venv` directory that holds both packages
    correctIndex: 0
    explanation: The requirements file lets your friend install the same versions in a new environment. A `.venv` directory works only where it was made.

  - id: stem-and-suffix-of-a-path
    lessonId: paths-with-pathlib
    category: output
    stem: No directory called `bills` exists. What is the result of running this program?
    code: |
      from pathlib import Path

      path = Path("bills") / "gas.pdf"
      print(path.stem, path.suffix)
    optionFormat: code
    options:
      - FileNotFoundError
      - gas pdf
      - gas .pdf
      - bills/gas pdf
    correctIndex: 2
    explanation: The stem is the name without its suffix, and the suffix includes the dot. A `Path` is only an address, so taking it apart touches no file and raises no `FileNotFoundError`.
    proof:
      kind: output

  - id: one-handler-for-two-types
    lessonId: try-and-except
    category: syntax
    stem: Which line catches both failures, so that this prints `Skipped` twice?
    code: |
      dishes = ["soup", "pie"]
      for choice in ["one", "7"]:
          try:
              print(dishes[int(choice)])
          ____
              print("Skipped")
    optionFormat: code
    options:
      - 'except ValueError or IndexError:'
      - 'except [ValueError, IndexError]:'
      - 'except (ValueError, IndexError):'
      - 'except ValueError and IndexError:'
    correctIndex: 2
    explanation: One handler takes several types as a tuple. `ValueError or IndexError` is an ordinary expression whose result is `ValueError`, so it lets the `IndexError` through.
    proof:
      kind: completion
      expectedOutput: |-
        Skipped
        Skipped

  - id: date-across-the-year-end
    lessonId: dates-and-times
    category: problem-solving
    stem: A parcel is sent on 28 December and takes a week. What goes in the gap to print the date on which it arrives?
    code: |
      from datetime import date, timedelta

      sent = date(2027, 12, 28)
      print(____)
    optionFormat: code
    options:
      - sent + date(0, 0, 7)
      - sent.day + timedelta(days=7)
      - date(2027, 12, sent.day + 7)
      - sent + timedelta(days=7)
    correctIndex: 3
    explanation: Adding a `timedelta` to a date moves across the ends of months and years for you. `date(2027, 12, sent.day + 7)` asks for 35 December and raises `ValueError`.
    proof:
      kind: completion
      expectedOutput: 2028-01-04

  - id: write-adds-no-newline
    lessonId: writing-and-reading-files
    category: output
    stem: What is the result of running this program?
    code: |
      with open("jobs.txt", "w") as file:
          file.write("mow")
          file.write("dig\n")
          file.write("sow\n")

      with open("jobs.txt") as file:
          print(repr(file.readline()))
    optionFormat: code
    options:
      - "'mow'"
      - "'mow\\n'"
      - "'mowdig\\n'"
      - "'mowdig'"
    correctIndex: 2
    explanation: "`write` adds no newline, so the first two words share a line, and `readline` includes the newline that ends it. `'mow\\n'` assumes that `write` behaves like `print`."
    proof:
      kind: output

  - id: read-a-three-frame-traceback
    lessonId: how-exceptions-travel
    category: concept
    stem: From top to bottom, a traceback names `<module>`, `load_order` and `parse_price`, and it ends in a `ValueError`. What happened?
    optionFormat: text
    options:
      - '`parse_price` raised it, after `load_order` had returned'
      - '`load_order` raised it, after `parse_price` had returned'
      - '`parse_price` raised it, and `load_order` never finished'
      - '`load_order` raised it, and `parse_price` never finished'
    correctIndex: 2
    explanation: The last entry is where the exception was raised, and those above are the unfinished calls that led there. A function that had already returned would not be in the traceback.

  - id: index-into-dumped-json
    lessonId: json-files
    category: logic
    stem: What is the result of running this program?
    code: |
      import json

      saved = json.dumps([35, 70])
      loaded = json.loads(saved)
      print(saved[1], loaded[1])
    optionFormat: code
    options:
      - 70 70
      - 3 70
      - TypeError
      - 70 3
    correctIndex: 1
    explanation: '`dumps` returns the string `"[35, 70]"`, so index 1 is the character `3` and not the item 70. Only `loads` turns that text back into a list.'
    proof:
      kind: output

  - id: total-a-csv-column
    lessonId: csv-files
    category: problem-solving
    stem: What goes in the gap to print the total distance, `13`?
    code: |
      import csv

      lines = ["day,km", "Sat,5", "Sun,8"]
      total = 0
      ____
      print(total)
    optionFormat: code
    options:
      - |-
        for row in csv.DictReader(lines):
            total += row["km"]
      - |-
        for row in csv.reader(lines):
            total += row[1]
      - |-
        for row in csv.reader(lines):
            total += int(row[1])
      - |-
        for row in csv.DictReader(lines):
            total += int(row["km"])
    correctIndex: 3
    explanation: '`DictReader` takes the first row as the header, and `int` converts each field from a string. `csv.reader` hands you the header as a row too, so `int("km")` would fail.'
    proof:
      kind: completion
      expectedOutput: '13'

  - id: assert-versus-raise
    lessonId: debugging
    category: concept
    stem: Why should you reject a customer's negative order with `raise` rather than `assert`?
    optionFormat: text
    options:
      - A failed `assert` only prints a warning
      - A handler cannot catch an `AssertionError`
      - An `assert` has no way to carry a message
      - Python can be told to skip every `assert` statement
    correctIndex: 3
    explanation: Assertions can be switched off, so they suit checks on your own code and not on a user's input. A failed one raises an ordinary exception, which a handler can catch like any other.

  - id: deque-full-at-the-left
    lessonId: collections
    category: logic
    stem: What is the result of running this program?
    code: |
      from collections import deque

      pages = deque([1, 2, 3], maxlen=3)
      pages.appendleft(9)
      print(list(pages))
    optionFormat: code
    options:
      - '[9, 1, 2]'
      - '[9, 2, 3]'
      - '[1, 2, 3]'
      - IndexError
    correctIndex: 0
    explanation: Adding to one end of a full deque pushes an item out of the other end, so the 3 goes. The 9 does not replace the first item, as it would in `[9, 2, 3]`.
    proof:
      kind: output

  - id: search-returns-first-groups
    lessonId: regular-expressions
    category: output
    stem: What is the result of running this program?
    code: |
      import re

      text = "Open 9:30 to 17:45"
      pattern = r"(\d+):(\d+)"
      found = re.search(pattern, text)
      print(found.group(2))
    optionFormat: code
    options:
      - IndexError
      - '30'
      - '45'
      - 17:45
    correctIndex: 1
    explanation: '`search` stops at the first match, `9:30`, and group 2 is its second pair of parentheses. The number picks a group and not a later match, so it does not give `17:45`.'
    proof:
      kind: output

  - id: name-in-an-imported-module
    lessonId: imports-and-modules
    category: output
    stem: This program is run as `main.py`. What is the result of running this program?
    code: |
      with open("fares.py", "w") as file:
          file.write("print(__name__)")

      import fares

      print(__name__)
    optionFormat: code
    options:
      - |-
        main
        main
      - |-
        fares
        __main__
      - |-
        __main__
        __main__
      - |-
        fares
        main
    correctIndex: 1
    explanation: Importing runs `fares.py`, in which `__name__` is the module's own name. In the file that you ran it is always `__main__`, whatever the file is called, and never `main`.
    proof:
      kind: output

  - id: validate-three-ages
    lessonId: raising-exceptions
    category: logic
    stem: What is the result of running this program?
    code: |
      def check_age(age):
          if age < 0:
              raise ValueError("negative")
          print("ok", end=" ")


      for age in [-1, "7", 7]:
          try:
              check_age(age)
          except ValueError:
              print("value", end=" ")
          except Exception:
              print("other", end=" ")
    optionFormat: code
    options:
      - value ok other ok
      - value value ok
      - value ok ok
      - value other ok
    correctIndex: 3
    explanation: '`raise` ends the first call before it prints `ok`. Comparing `"7"` with 0 raises `TypeError`, which is a kind of `Exception` but not of `ValueError`, so `value` does not appear twice.'
    proof:
      kind: output

  - id: loop-resumes-at-file-position
    lessonId: writing-and-reading-files
    category: logic
    stem: What is the result of running this program?
    code: |
      with open("laps.txt", "w") as file:
          file.write("3\n4\n5\n")

      with open("laps.txt") as file:
          total = int(file.readline())
          file.seek(0)
          for line in file:
              total += int(line)
      print(total)
    optionFormat: code
    options:
      - '12'
      - '3'
      - '9'
      - '15'
    correctIndex: 3
    explanation: '`readline` gives 3, and `seek(0)` moves back to the start, so the loop adds 3, 4 and 5. Without the `seek`, the loop would begin at the second line and the total would be 12.'
    proof:
      kind: output

  - id: exception-skips-assignment
    lessonId: how-exceptions-travel
    category: logic
    stem: What is the result of running this program?
    code: |
      def parse_tip(text):
          return int(text)


      def add_tip(bill, text):
          bill.append(1)
          bill.append(parse_tip(text))
          bill.append(2)


      bill = [20]
      try:
          add_tip(bill, "lots")
      except ValueError:
          print(bill)
    optionFormat: code
    options:
      - '[20, 1, 2]'
      - '[20, 1]'
      - '[20, 1, None, 2]'
      - '[20]'
    correctIndex: 1
    explanation: The exception ends `parse_tip` and then `add_tip`, so only the first `append` happens. Python does not undo the work that was already done, so the list does not go back to `[20]`.
    proof:
      kind: output

  - id: re-raise-runs-finally-first
    lessonId: raising-exceptions
    category: output
    stem: What is the result of running this program?
    code: |
      def send_form():
          try:
              raise ValueError("no name")
          except ValueError:
              print("log", end=" ")
              raise
          finally:
              print("close", end=" ")


      try:
          send_form()
      except ValueError:
          print("retry", end=" ")
    optionFormat: code
    options:
      - log close retry
      - log retry close
      - log retry
      - log close
    correctIndex: 0
    explanation: A bare `raise` sends the same exception on, but `finally` runs before it leaves the function. The caller's handler cannot start until then, so `retry` does not come before `close`.
    proof:
      kind: output

  - id: else-is-not-covered
    lessonId: else-and-finally
    category: logic
    stem: What is the result of running this program?
    code: |
      steps = []
      try:
          adults = int("2")
      except ValueError:
          steps.append("ask")
      else:
          children = int("one")
          steps.append("book")
      finally:
          steps.append("end")
      print(steps)
    optionFormat: code
    options:
      - "['end']"
      - ValueError
      - "['book', 'end']"
      - "['ask', 'end']"
    correctIndex: 1
    explanation: The handlers cover only the `try` block, so `'ask'` is not added for a failure in `else`. The `finally` block runs, but it only delays the `ValueError`, which then ends the program.
    proof:
      kind: output


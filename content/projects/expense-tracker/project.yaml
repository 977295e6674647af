order: 7
title: Expense tracker
level: intermediate
icon: wallet
summary: Find out where your money goes.
outputPreview: You spent £80.00 in all.
overview: |
  Type what you spent, one line at a time, and get a total for each category with the largest first.

  These totals must be right to the penny, and with floats `0.1 + 0.2` is not quite `0.3`. The design idea is to **choose types that fit the data**. Two from the standard library do the work:

  - `Decimal` stores decimal digits exactly, and has the usual arithmetic operators.
  - `NamedTuple` makes a tuple whose items have names, so you write `expense.amount` instead of `expense[0]`. The starter defines this one for you.
lessonIds: [floats-and-rounding, tuples, counting-and-grouping, regular-expressions]
steps:
  - title: Read an exact amount
    text: |
      Make a `Decimal` from a string. One made from a float inherits the float's error.

      ```python
      Decimal("0.1") + Decimal("0.2")
      ```

      That is exactly 0.3. But `Decimal` also accepts `nan`, `1e9` and `0.001`, none of which is a price. Listing every bad input is hopeless, so describe the good ones. `re.compile` has made `AMOUNT_PATTERN` into an object with its own `fullmatch` method. Require a match, then drop the commas, convert, and check the range.
    lessonIds: [floats-and-rounding, regular-expressions]
  - title: Turn a line into a record
    text: |
      The first word is the amount, and the rest is the category, so that `eating out` works. Think ahead to the report: `Food` and `food` must land in the same row, so lower the case now. Drop a leading `£` and a final full stop before you split.

      Then look for slips that would still parse. `1 200 rent` would be £1 spent on "200 rent". Requiring a letter at the start of the category turns that wrong answer into a message.
    lessonIds: [sort-split-and-join, tuples, raising-exceptions]
  - title: Collect the expenses
    text: |
      One mistyped line should not cost someone the twenty before it. Where you put `try` decides how much work an error throws away, so put it **inside** the loop.

      Check for `done` and `undo` first, and treat anything else as an expense. The end of input should act like `done`, and still lead to a report.
    lessonIds: [break-and-continue, try-and-except]
  - title: Undo the last one
    text: |
      Validation cannot tell that `450` was meant to be `4.50`, so people need a way back. The list is in the order of entry, which makes undo a single `pop`.

      Ask what happens when the list is empty. Otherwise, use the record that `pop` returns to say exactly what was removed.
    lessonIds: [changing-a-list, passing-mutable-objects]
  - title: Total each category
    text: |
      This is the word counter's tally again, adding an amount instead of 1. Spotting a problem that you have already solved is a large part of programming.

      `defaultdict(Decimal)` calls `Decimal()` for a missing key, which gives zero. Return a plain dictionary, so that looking up a misspelt category later cannot create it.
    lessonIds: [counting-and-grouping, collections]
  - title: Put the biggest first
    text: |
      A report should answer its reader's question, which here is "where did it go?" Sort the pairs by amount, in reverse, and show each as a share of the whole.

      The `%` format multiplies by 100 for you. Before dividing, ask whether the total can be zero: there is a row only when something was spent, and step 1 made every amount positive.
    lessonIds: [lambda-and-sort-keys, f-strings]
explanation: |
  **Text is checked once, on the way in.** After `parse_expense`, the program holds records that are known to be valid and cannot be changed. The functions that add and print them need no checks of their own.

  **Facts are stored, and totals are calculated.** With running totals, undo would also have to subtract the amount and perhaps delete the category. With one list as the **single source of truth**, nothing can fall out of step.

  **Money is never rounded.** Amounts come in with at most two decimal places and are added exactly. Python even refuses to add a float to a `Decimal`, so one cannot slip in. Only the percentages are rounded, which is why they may not add up to exactly 100.

  **Take it further**

  - Give each category a budget, and mark those that exceed it.
  - Add a date to `Expense`, and total by month.
  - Save the records as CSV, writing each amount with `str` so that it stays exact.
runnable: true
sampleStdin: |
  £32.40 food
  12,5 travel
  12.50 travel
  7.60 Food
  275 eating out
  undo
  27.50 eating out
  done
expectedOutput: |
  Add expenses, like: 4.50 food
  Commands: undo, done
  > £32.40 food
  > 12,5 travel
  Start with an amount, like 12.50.
  > 12.50 travel
  > 7.60 Food
  > 275 eating out
  > undo
  Removed £275.00 eating out.
  > 27.50 eating out
  > done

  Food                 £40.00  50%
  Eating out           £27.50  34%
  Travel               £12.50  16%

  You spent £80.00 in all.
invalidInputCases:
  - { stdin: "\n", expectedMessage: 'Type an amount, then a category.' }
  - { stdin: "ten food\n", expectedMessage: Start with an amount }
  - { stdin: "nan food\n", expectedMessage: Start with an amount }
  - { stdin: "inf food\n", expectedMessage: Start with an amount }
  - { stdin: "-5 food\n", expectedMessage: Start with an amount }
  - { stdin: "12,5 food\n", expectedMessage: Start with an amount }
  - { stdin: "1.200 rent\n", expectedMessage: Start with an amount }
  - { stdin: "1 200 rent\n", expectedMessage: Start the category with a letter. }
  - { stdin: "0 food\n", expectedMessage: Amounts go from 0.01 }
  - { stdin: "999999999999999999999999999999 food\n", expectedMessage: Amounts go from 0.01 }
  - { stdin: "5 birthday present for Sam\n", expectedMessage: Keep categories to 16 characters. }
  - { stdin: "  £1,200   RENT \n0.10 rent\n", expectedMessage: '£1,200.10 100%' }
  - { stdin: "UNDO\n", expectedMessage: There is nothing to undo. }
  - { stdin: "£ 4.50 food.\n3 Food\n", expectedMessage: '£7.50 100%' }
  - { stdin: "food 4.50\n", expectedMessage: 'Start with an amount' }

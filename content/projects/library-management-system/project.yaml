order: 9
title: Library management system
level: advanced
afterModuleId: object-oriented-design
summary: Lend books and calculate late fines.
lessonIds: [dates-and-times, inheritance, composition-and-interfaces, dataclasses-and-enums]
overview: |
  Your school library needs to know who has each book, and when it's due back. It lends films too, for a shorter time. Anyone who is late pays a **fine**: a small amount for each extra day.

  You'll build it from small classes that work together. The library has its own calendar, so you can type `wait 10` to see what happens ten days later.
steps:
  - title: Add a second kind of item
    text: |
      `Item` sets the usual rules: a loan of 14 days, and a fine of 10p a day. `Book` inherits both.

      A film can be kept for only 7 days, and costs 50p for each late day. Give `Film` its own values for those two class attributes. It needs no methods.
    lessonIds: [inheritance, class-attributes]
  - title: Describe an item
    text: |
      Finish `__str__`, so that printing an item gives its title and its kind, like `Matilda (book)`. Write it once, in `Item`. `self.kind` finds the right word for each subclass.
    lessonIds: [special-methods]
  - title: Calculate the fine
    text: |
      A `Loan` connects an item, a member and a due date. Subtract the due date from `today`, and read `days` from the result.

      An item that comes back early gives a negative number, so use `max` to keep it at 0 or more. Multiply by the item's `daily_fine`.
    lessonIds: [dataclasses-and-enums, dates-and-times]
  - title: Find an item
    text: |
      `self.items` is a dictionary from a code, such as `"b1"`, to an item. If the code isn't there, `find_item` should raise a `LibraryError` with a clear message. `main` already catches these and prints them.
    lessonIds: [inheritance, raising-exceptions]
  - title: Lend it
    text: |
      Check two rules before you change anything. The item mustn't be on loan already, and the member must have fewer than `MAX_LOANS` items. Raise a `LibraryError` if either is broken.

      Then add the item's `loan_days` to today's date, and store a new `Loan` under the item's code.
    lessonIds: [composition-and-interfaces, list-comprehensions]
  - title: Take it back
    text: |
      In `return_item`, refuse an item that isn't on loan. Otherwise, `pop` its loan from the dictionary, and return the fine.

      Test the boundary. A film that comes back after 7 days is free, and after 8 days it costs 50p.
    lessonIds: [updating-a-dictionary]
explanation: |
  **A film is an item, and a loan has an item.** "Is a" suggests inheritance, and "has a" suggests composition. The library has items and loans, so it inherits from nothing.

  **No `if` asks which kind it is.** `Loan` reads `item.daily_fine`, and Python finds the value in the item's own class. You can add magazines without changing `Loan` or `Library`.

  **Each fact is stored once.** An item has no `is_on_loan` attribute. It's on loan exactly when its code is in `self.loans`, so two records can never disagree.

  **The library never prints.** Its methods return a value or raise a `LibraryError`. Only the functions below it talk to the user. Because `main` catches only that exception, a real bug still shows its traceback.

  **Today is an attribute.** With `date.today()` inside the methods, you'd have to wait two weeks to test a fine.
extensions:
  - title: Limit the wait
    text: |
      Dates end at the year 9999, so `wait 9999999` stops the program. Refuse more than 365 days, or catch the exception.
    lessonIds: [try-and-except, dates-and-times]
    example:
      code: |
        from datetime import date, timedelta

        today = date(2027, 3, 1)
        try:
            today += timedelta(days=9999999)
        except OverflowError:
            print("That's too far ahead.")
        print(today)
      expectedOutput: |
        That's too far ahead.
        2027-03-01
  - title: Add a waiting list
    text: |
      Let members reserve an item that's on loan. Keep a queue for each code, and say who's next when the item comes back.
    lessonIds: [collections]
    example:
      code: |
        from collections import defaultdict, deque

        waiting = defaultdict(deque)
        waiting["b1"].append("Ben")
        waiting["b1"].append("Mei")
        print("Next:", waiting["b1"].popleft())
      expectedOutput: |
        Next: Ben
  - title: List the late items
    text: |
      Add a `late` command that shows every loan whose due date has passed, with the biggest fine first.
    lessonIds: [lambda-and-sort-keys]
runnable: true
sampleStdin: |
  lend b1 ada
  lend f1 ada
  lend b1 ben
  wait 10
  return f1
  list
  quit
expectedOutput: |
  You can type:
  lend b1 Ada, return b1,
  wait 10, list or quit

  > lend b1 ada
  Due back on 2027-03-15.

  > lend f1 ada
  Due back on 2027-03-08.

  > lend b1 ben
  Matilda (book) is on loan.

  > wait 10
  Today is 2027-03-11.

  > return f1
  Thank you!
  The fine is £1.50.

  > list
  b1 Matilda (book)
     Ada, due 2027-03-15
  b2 The Hobbit (book)
  f1 Paddington (film)

  > quit
  Goodbye!
invalidInputCases:
  - { stdin: "lend x9 ada\nquit\n", expectedMessage: No item has the code x9. }
  - { stdin: "\nwait x\nreturn B1\nquit\n", expectedMessage: isn't on loan. }
  - { stdin: "lend b1 ada\nlend b2 Ada\nlend f1 ADA\nquit\n", expectedMessage: Ada has too many items. }
  - { stdin: "lend b1 mei lin\nlist\nquit\n", expectedMessage: 'Mei Lin, due' }

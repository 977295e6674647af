order: 9
title: Library management system
level: advanced
icon: library-big
summary: Lend books and work out late fines.
outputPreview: Lent to Ada until 15 Mar.
overview: |
  Run the desk of a small library, with commands such as `lend Ada Dune`. Members go by a one-word name, and there are three rules:

  - A book can be with only one member at a time.
  - A member can have at most two books.
  - A loan lasts 14 days, and each extra day costs 20p.

  The design idea is **encapsulation**: one object owns the data, and every change goes through methods that enforce the rules. The `date` command moves the calendar on, so you can see a fine without waiting a fortnight.
lessonIds: [methods-and-self, dataclasses-and-enums, raising-exceptions, dates-and-times]
steps:
  - title: Let a loan work out its fine
    text: |
      To decide where a method belongs, ask which object has the facts. A fine depends on the due date, and `Loan` has that.

      Subtracting two dates gives a `timedelta`, whose `.days` takes care of month ends and leap years. Try three cases: late, on the day, and early. The last gives a negative number, and the library should not be paying the borrower.
    lessonIds: [dates-and-times, dataclasses-and-enums]
  - title: Find a book
    text: |
      People type `the hobbit`, but should read `The Hobbit`. `_titles` maps the form that you compare to the form that you show. Its keys are made with `casefold`, a more thorough `lower`.

      Decide what a failed search does. If it returned `None`, every caller would have to remember to check. Raise `LibraryError`, and the line after a call can assume that the book exists.
    lessonIds: [keys-and-values, raising-exceptions, inheritance]
  - title: Check first, then lend
    text: |
      List every reason to refuse: no such book, already out, too many loans. Test them all **before** you change `_loans`, so that a refusal leaves nothing to tidy up.

      Could anyone get round a rule? If `ada` and `Ada` counted as two members, they could, so normalise the name here. Check the boundary as well: someone with exactly two books is refused a third.
    lessonIds: [methods-and-self, updating-a-dictionary]
  - title: Take a book back
    text: |
      Returning is the mirror of lending: the loan must exist, and afterwards it must not. A real book that nobody borrowed is a different mistake from an unknown title, so give it a different message.

      `pop` removes the loan and hands it to you, ready to be asked for its fine. Return the amount and leave the wording to the caller.
    lessonIds: [updating-a-dictionary, composition-and-interfaces]
  - title: Describe the shelves
    text: |
      You might expect each book to have an `is_available` flag. Before storing a fact, ask whether you can work it out. A book is available exactly when it has no loan.

      Build a line for each title, using `.get` to look for its loan. Because this method is `__str__`, `print(library)` will call it.
    lessonIds: [special-methods, looping-over-dictionaries]
  - title: Move the calendar
    text: |
      Let `date.fromisoformat` judge whether a date exists. It knows that 30 February does not.

      Your part is whether the date makes sense here. Going backwards would let a book be returned before it was lent, and a jump of decades is probably a typing slip. Raise `LibraryError` for each, so that the caller has one type to catch.
    lessonIds: [dates-and-times, try-and-except]
  - title: Connect the commands
    text: |
      This loop only translates: words into a method call, and the result into a sentence. If you are writing a lending rule here, move it into `Library`.

      The pattern `["lend", member, *title]` gathers the remaining words into a list, and the guard `if title` requires at least one. Put one `try` around the whole `match`.
    lessonIds: [match, unpacking, how-exceptions-travel]
explanation: |
  **The rules live beside the data.** A statement that must always hold, such as "nobody has more than two books", is an **invariant**. The underscore in `_loans` asks other code to keep out, so you need to read only two methods to be sure of it.

  **The structure enforces a rule by itself.** Loans are keyed by title, and a key has one value. A book with two borrowers cannot even be written down.

  **Today is a parameter.** No method calls `date.today()`. A test can lend in March and return in April within a millisecond, and get the same result next year. Passing in what code depends on is called **dependency injection**.

  **Refusals have their own exception.** The loop catches only `LibraryError`, so a real bug still gives a traceback instead of posing as a library rule.

  **Take it further**

  - Add `renew`, allowed once and only before the due date.
  - List overdue loans, with the largest fine first.
  - Stock several copies of a title. What should the key of `_loans` become?
runnable: true
sampleStdin: |
  lend Ada Dune
  lend Sam dune
  list
  date 2027-03-20
  return Dune
  quit
expectedOutput: |
  Today is 2027-03-01.
  Commands: lend NAME TITLE,
  return TITLE, date YYYY-MM-DD,
  list, quit

  > lend Ada Dune
  Lent to Ada until 15 Mar.

  > lend Sam dune
  Dune is already on loan.

  > list
  Dune: with Ada
  Emma: available
  The Hobbit: available

  > date 2027-03-20
  Today is 2027-03-20.

  > return Dune
  Returned. To pay: £1.00

  > quit
  Goodbye!
invalidInputCases:
  - { stdin: "\nlist\n", expectedMessage: 'Dune: available' }
  - { stdin: "lend Dune\n", expectedMessage: "lend Dune\nCommands:" }
  - { stdin: "lend Ada Dracula\n", expectedMessage: 'No such book: dracula' }
  - { stdin: "return -1\n", expectedMessage: No such book }
  - { stdin: "return Emma\n", expectedMessage: Emma is not on loan. }
  - { stdin: "lend ada dune\nlend ADA emma\nlend Ada the hobbit\n", expectedMessage: Ada already has 2 books. }
  - { stdin: "  LEND  ada  THE   HOBBIT \nlist\n", expectedMessage: 'The Hobbit: with Ada' }
  - { stdin: "lend Ada Dune\nreturn Dune\n", expectedMessage: 'To pay: £0.00' }
  - { stdin: "date tomorrow\n", expectedMessage: Use a real date }
  - { stdin: "date nan\n", expectedMessage: Use a real date }
  - { stdin: "date 2027-02-30\n", expectedMessage: Use a real date }
  - { stdin: "date 2020-01-01\n", expectedMessage: Go forwards }
  - { stdin: "date 9999-12-31\nlend Ada Dune\n", expectedMessage: by a year at most }
  - { stdin: "lend Ada Lovelace Dune\n", expectedMessage: 'No such book: lovelace dune' }

order: 1
title: Interest calculator
level: beginner
icon: percent
summary: See how savings grow year by year.
outputPreview: 'Year 2: 1,102.50'
overview: |
  Put £1,000 in an account that pays 5% a year. The first year earns £50, but the second earns £52.50, because the interest earns interest too. This program asks for a deposit, a rate and a number of years, and shows that **compound interest** at work.

  The design idea is to **keep input, calculation and output apart**. Each job gets a function: a named piece of code, made with `def`, that you can understand and try by itself. Start reading at `main`, which calls the others in order.

  In `def parse_number(text: str) -> float`, the `: str` and `-> float` are **type hints**, or annotations: notes that tell a reader what goes in and what comes out without changing how the code runs.

  If functions or `try` are new to you, each step links to the lessons that it needs.
lessonIds: [asking-for-input, arithmetic, f-strings, for-and-range, defining-functions]
steps:
  - title: Solve one year
    text: |
      Begin with the smallest piece that you can check on paper. Five per cent of 1,000 is `1000 * 5 / 100`, so this should print `1050.0`:

      ```python
      print(add_interest(1000, 5))
      ```

      Round to two decimal places, as an account holds whole pennies. **Return** the result instead of printing it, because next year's calculation needs it.
    lessonIds: [arithmetic, floats-and-rounding, parameters-and-return]
  - title: Repeat it for each year
    text: |
      Before writing a loop, ask what has to survive from one iteration to the next. Here it is the balance. Set it **before** the loop and replace it **inside**.

      People count years from 1, and `range` stops one short of its end, so check the first and last lines that you print. The format `:,.2f` adds commas and two decimal places. The total interest needs no running sum: it is whatever the deposit has gained.
    lessonIds: [for-and-range, loop-patterns, f-strings]
  - title: Read numbers as people write them
    text: |
      People type `£1,200` and `5%`, and `float` refuses both. Given an argument, `strip` removes those characters from both ends, which is safe. Deleting every comma is not: someone who types `12,5` means twelve and a half, and would get 125.

      `text.partition(".")` gives the part before the point, the point, and the rest. Take the commas out of the first part, then let the `:,` format put them back. If that differs from what was typed, raise `ValueError`.
    lessonIds: [converting-types, searching-and-replacing, raising-exceptions]
  - title: Ask until the answer makes sense
    text: |
      An answer can be wrong in two ways: it is not a number, or it is a number that you cannot use. Give each its own message, saying what to type instead.

      You cannot know how many tries someone will need, so use `while True` and let `return` be the way out. With the prompt and the limits as parameters, one function serves all three questions.
    lessonIds: [while-loops, comparisons-and-booleans, try-and-except]
  - title: Insist on whole years
    text: |
      `range` needs an integer, but `int(2.5)` would drop half a year without a word. Look for what you already have: `read_number` does everything except this one check.

      Call it in a new loop, and convert the result only when its `.is_integer()` method says that nothing will be lost.
    lessonIds: [converting-types, if-and-else]
explanation: |
  **The calculation knows nothing about the screen.** `add_interest` takes numbers and returns a number. You could move it to a website unchanged, and test it without typing any answers.

  **The range check says what is allowed.** `float` accepts `nan`, short for "not a number", which is neither smaller nor larger than anything. A test for "too small or too large" would let it through. `minimum <= number <= maximum` does not.

  **A loop suits this better than a formula.** `deposit * (1 + rate / 100) ** year_count` jumps to the end. The loop shows every year and rounds each one, so the two can differ slightly. With floats, half a penny may round either way, which is fine for a forecast. The expense tracker shows how to count money exactly.

  **The program starts and ends tidily.** The last two lines call `main` when you run the file, but not when another program imports it. If the input runs out, `input` raises `EOFError`, and one handler covers all three questions.

  **Take it further**

  - Add a fixed payment at the start of each year.
  - Report the first year in which the deposit has doubled.
  - Pay interest monthly, and compare the totals.
runnable: true
sampleStdin: |
  £1,000
  five
  5%
  4
expectedOutput: |
  Deposit: £1,000
  Yearly rate (%): five
  Type a number, like 12.5 or 1,200.
  Yearly rate (%): 5%
  Years: 4

  Year 1: 1,050.00
  Year 2: 1,102.50
  Year 3: 1,157.62
  Year 4: 1,215.50
  Interest: 215.50
invalidInputCases:
  - { stdin: "\n", expectedMessage: Type a number }
  - { stdin: "lots\n", expectedMessage: Type a number }
  - { stdin: "12,5\n", expectedMessage: Type a number }
  - { stdin: "1.200,50\n", expectedMessage: Type a number }
  - { stdin: "nan\n", expectedMessage: 'Choose from 1 to 1,000,000.' }
  - { stdin: "-50\n", expectedMessage: 'Choose from 1 to 1,000,000.' }
  - { stdin: "100\ninf\n", expectedMessage: Choose from 0 to 25. }
  - { stdin: "100\n5\n99999999999\n", expectedMessage: Choose from 1 to 50. }
  - { stdin: "100\n5\n2.5\n", expectedMessage: Use a whole number of years. }
  - { stdin: " £1,200 \n 10 % \n1\n", expectedMessage: 'Year 1: 1,320.00' }
  - { stdin: "100\n", expectedMessage: Three answers are needed. }

order: 1
title: Interest calculator
level: beginner
afterModuleId: loops
summary: See how savings grow year by year.
lessonIds: [asking-for-input, f-strings, for-and-range]
overview: |
  A bank pays you for keeping your money there. That payment is called **interest**. Next year you earn interest on the interest too, so your savings grow faster and faster.

  You'll write a program that asks three questions, then prints a table with one row for each year. How long does it take to double your money?
steps:
  - title: Ask three questions
    text: |
      The starter always uses £500, 5% and 3 years. Replace each of those numbers with a question.

      `input` gives you a string, so convert each answer. The savings and the rate can have a decimal point, so they need `float`. The years need `int`, because `range` accepts only whole numbers.
    lessonIds: [asking-for-input]
  - title: Print the headings
    text: |
      Print an empty line, then the headings `Year`, `Interest` and `Balance` on one line. Put two spaces before `Interest`, and five before `Balance`. The **balance** is all the money that you have in the bank.

      Put a row of 26 dashes under them. You don't have to type them all: `*` repeats a string.
    lessonIds: [creating-strings]
  - title: Add one year's interest
    text: |
      Try it on paper first. 5% of £500 is 500 × 5 ÷ 100, which is £25.

      Inside the loop, do the same with `balance` and `rate`, and call the result `interest`. Round it to two decimal places, because a bank can't pay part of a penny. Then add it to `balance`.
    lessonIds: [arithmetic, floats-and-rounding]
  - title: Print the year's row
    text: |
      Replace the `print` inside the loop, so that it shows the year, the interest and the balance. Give them widths of 4, 10 and 12, so that they line up under the headings.

      `{interest:>10,.2f}` means: on the right, 10 characters wide, with commas and two decimal places. With `end=""`, three short calls to `print` can share one row.
    lessonIds: [f-strings]
  - title: Say how much it grew
    text: |
      After the loop, subtract `start` from `balance`, and print what you earned. Use the spec `,.2f` again, or the float may show many extra digits. If you earned more than `start`, say that your money more than doubled.

      Test it with £500 at 5% for 3 years. You should earn £78.81.
    lessonIds: [if-and-else]
explanation: |
  **Two names for the money.** `start` never changes, and `balance` changes every year. With only one name, the program would forget the first amount, and couldn't say how much you earned.

  **Each year builds on the last.** The interest is calculated from `balance`, which already includes all the earlier interest. This is called **compound interest**, and it's why the middle column keeps growing.

  **The range needs a `+ 1`.** `range` stops before its second number. `range(1, years)` would miss the last year.

  **The program trusts you.** If you type `ten`, `float` stops it with a `ValueError`. "Take it further" shows how to ask again.
extensions:
  - title: Ask again after a typing mistake
    text: |
      Check the answer before you convert it. This loop keeps asking until the answer has only digits.
    lessonIds: [while-loops, string-methods]
    example:
      code: |
        text = input("Years: ").strip()
        while not text.isdigit():
            print("Use digits, like 5.")
            text = input("Years: ").strip()
        years = int(text)
        print(f"Saving for {years} years")
      stdin: |
        ten
        10
      expectedOutput: |
        Years: ten
        Use digits, like 5.
        Years: 10
        Saving for 10 years
  - title: Accept pound signs and commas
    text: |
      People write money as `£1,200`, but `float` doesn't understand that. Remove the extra characters first.
    lessonIds: [searching-and-replacing]
    example:
      code: |
        text = input("Savings: ")
        text = text.replace("£", "")
        text = text.replace(",", "")
        print(float(text))
      stdin: |
        £1,200
      expectedOutput: |
        Savings: £1,200
        1200.0
  - title: Save for something
    text: |
      Ask for the price of something that you want, and how much you can add each year. Use a `while` loop to count the years until you have enough.
    lessonIds: [while-loops]
runnable: true
sampleStdin: |
  500
  8
  10
expectedOutput: |
  Savings: £500
  Rate in %: 8
  Years: 10

  Year  Interest     Balance
  --------------------------
     1     40.00      540.00
     2     43.20      583.20
     3     46.66      629.86
     4     50.39      680.25
     5     54.42      734.67
     6     58.77      793.44
     7     63.48      856.92
     8     68.55      925.47
     9     74.04      999.51
    10     79.96    1,079.47
  --------------------------
  You earn £579.47.
  It more than doubled!

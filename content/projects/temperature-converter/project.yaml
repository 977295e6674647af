order: 2
title: Temperature converter
level: beginner
afterModuleId: loops
summary: Switch between °C, °F and kelvin.
lessonIds: [slicing, elif-and-nesting, break-and-continue]
overview: |
  An American recipe says to heat the oven to 350 °F, but your oven shows °C. Scientists use a third unit, the kelvin, written K.

  You'll write a converter that understands all three. Type a temperature such as `350F`, and it answers in every unit. It keeps asking until you type `Q`.
steps:
  - title: Keep asking
    text: |
      Replace `"21C"` with a question. Clean the answer with `strip` and `upper`, so that `21c` works as well as `21C`. Some people will type `21°C`, so remove the `°` with `replace`.

      The starter's loop always ends at its last line. Delete that `break`, and use one only when the answer is `Q` or empty.
    lessonIds: [break-and-continue, string-methods]
  - title: Find the unit and the number
    text: |
      In `350F`, the unit is the last character, and the number is everything before it. Index `-1` gives you one, and a slice that stops at `-1` gives you the other.

      If the unit isn't in `"CFK"`, print a message, and use `continue` to ask again. Otherwise, convert the number with `float`.
    lessonIds: [string-indexing, slicing]
  - title: Change it to Celsius
    text: |
      Write one branch for each unit. From Fahrenheit, subtract 32, then multiply by 5 and divide by 9. From kelvin, subtract 273.15. A Celsius value stays as it is.

      The subtraction must happen first, so it needs parentheses. Test with `212F`, which is exactly 100 °C.
    lessonIds: [elif-and-nesting, order-of-operations]
  - title: Refuse the impossible
    text: |
      Nothing can be colder than -273.15 °C. That temperature is called **absolute zero**.

      If `celsius` is below it, print a message and go back to the question.
    lessonIds: [break-and-continue]
  - title: Print all three
    text: |
      Now go the other way. For Fahrenheit, multiply `celsius` by 9, divide by 5 and add 32. For kelvin, add 273.15.

      Print each result with the spec `>8.2f`, so that the decimal points line up. Then try `-40C`. What do you notice?
    lessonIds: [f-strings]
explanation: |
  **Everything goes through Celsius.** Three units make six possible conversions. This program needs only four formulas: two into Celsius, and two out of it. Another unit would add only two more.

  **One check covers every unit.** The test for absolute zero comes after the change to Celsius, so it catches `-500F` and `-5K` too.

  **The order of the checks matters.** An empty string has no last character, so `text[-1]` would fail with an `IndexError`. The program leaves the loop before that can happen.

  **`continue` avoids deep nesting.** Each problem sends Python back to the question. The lines below can trust the answer, and don't need to be inside an `else`.
extensions:
  - title: Check the number too
    text: |
      `hotC` ends with a unit, but `float("hot")` stops the program. To check a number, remove its minus sign and its dot, and see whether only digits are left.
    lessonIds: [string-methods, slicing]
    example:
      code: |
        text = input("Number: ")
        if text.startswith("-"):
            text = text[1:]
        dots = text.count(".")
        digits = text.replace(".", "")
        if dots <= 1 and digits.isdigit():
            print("That's a number.")
        else:
            print("Try one like -3.5.")
      stdin: |
        hot
      expectedOutput: |
        Number: hot
        Try one like -3.5.
  - title: Print a table for the kitchen
    text: |
      A `range` with a step gives you the usual oven settings. Add headings, and a column for kelvin.
    lessonIds: [for-and-range]
    example:
      code: |
        for oven in range(160, 221, 20):
            result = round(oven * 9 / 5 + 32)
            print(f"{oven} °C is {result} °F")
      expectedOutput: |
        160 °C is 320 °F
        180 °C is 356 °F
        200 °C is 392 °F
        220 °C is 428 °F
  - title: Say what to wear
    text: |
      Add some advice after the results: a coat below 10 °C, a jumper below 18 °C, and a T-shirt for anything warmer.
    lessonIds: [elif-and-nesting]
runnable: true
sampleStdin: |
  100C
  350f
  -5K
  q
expectedOutput: |
  Try 21C, 70F or 300K. Q quits.

  Temperature: 100C
    100.00 °C
    212.00 °F
    373.15 K

  Temperature: 350f
    176.67 °C
    350.00 °F
    449.82 K

  Temperature: -5K
  Nothing is that cold!

  Temperature: q
invalidInputCases:
  - { stdin: "21\n\n", expectedMessage: 'End with C, F or K.' }
  - { stdin: " 70 f \nq\n", expectedMessage: 21.11 °C }
  - { stdin: "350 °F\nq\n", expectedMessage: 176.67 °C }

order: 2
title: Temperature converter
level: beginner
icon: thermometer
summary: Switch between °C, °F and kelvin.
outputPreview: 100.00 °C is 212.00 °F
overview: |
  The recipe says 350 °F, and your oven is marked in Celsius. Type a temperature such as `350F` or `20 celsius`, and this program gives it on the other two scales.

  Three scales make six possible conversions, but you will not write six formulas. The design idea is to **convert through one common form**: everything becomes Celsius on the way in, and is made from Celsius on the way out.
lessonIds: [order-of-operations, string-methods, if-and-else, match, parameters-and-return]
steps:
  - title: Bring everything to Celsius
    text: |
      For Fahrenheit, subtract 32 and then multiply by 5/9. Python multiplies before it subtracts, so you need parentheses. Kelvin has steps of the same size as Celsius, but starts at absolute zero, -273.15 °C.

      Test with facts that you already know: water freezes at 32 °F and boils at 212 °F. A value that is already in Celsius passes through unchanged.
    lessonIds: [order-of-operations, if-and-else]
  - title: Go back the other way
    text: |
      To reverse a formula, undo its operations in the opposite order. The last thing that you did was multiply by 5/9, so first multiply by 9/5, and then add 32.

      A pair of opposite functions can check each other. This round trip should print `50.0`:

      ```python
      celsius = convert_to_celsius(50, "°F")
      print(
          convert_from_celsius(celsius, "°F")
      )
      ```
    lessonIds: [arithmetic, parameters-and-return]
  - title: Give each unit one spelling
    text: |
      `c` and `celsius` mean the same thing. If both spellings travel through the program, every comparison has to know about both. Turn them into one symbol here, as early as you can.

      `match` suits a short list of choices, with `|` between alternatives. For anything else, raise `ValueError` with a helpful message. Guessing a unit would give a wrong answer that looks right.
    lessonIds: [match, raising-exceptions]
  - title: Separate the number from the unit
    text: |
      Write down some real inputs first: `20 C`, `20c`, `-4°F`. Splitting at a space fails on two of them. What they share is that the unit is the letters at the end.

      Lower the case, and remove a final full stop and each way of writing "degrees". `ascii_lowercase` holds the letters a to z, so `rstrip(ascii_lowercase)` strips the unit from the right and leaves the number, whose length tells you where to slice for the unit. Refuse commas, which mean different things in different countries.
    lessonIds: [string-methods, slicing, try-and-except]
  - title: Refuse the impossible
    text: |
      Is -300 a valid temperature? In Fahrenheit it is; in Celsius it is colder than anything can be. Check **after** converting, and one pair of limits covers every scale.

      Think about the boundary too. Float arithmetic can land a tiny way from the true answer, so round before you compare with absolute zero.
    lessonIds: [comparisons-and-booleans, floats-and-rounding]
  - title: Join the two halves
    text: |
      Convert to Celsius once, validate it, and then loop over `UNITS`, skipping the one that was typed. Validate before the first `print`, so that nobody sees half an answer followed by an error.

      Round only for display. In the format `z.2f`, the `z` stops a tiny negative value from appearing as `-0.00`.
    lessonIds: [for-and-range, f-strings]
explanation: |
  **A common form keeps the program small.** Converting directly between five scales would take 20 formulas. Going through Celsius takes eight. Messaging apps do the same when they store times in one time zone and show them in yours.

  **Functions raise, and `main` reports.** The function that finds a problem knows best how to describe it, but not what should happen next. It raises `ValueError`, and one handler prints the message and asks again.

  **Python's message is replaced with ours.** "could not convert string to float" is written for programmers. `parse_temperature` catches it and raises a friendlier one, and `from None` says that the replacement is deliberate.

  **A function can return two things.** `return value, parse_unit(unit_name)` makes a tuple, which `main` unpacks into two names. The annotation `tuple[float, str]` gives the type of each.

  **Take it further**

  - Add the Rankine scale, which is kelvin multiplied by 9/5.
  - Say whether water would be ice, liquid or steam.
  - Use the same design for lengths, with metres in the middle.
runnable: true
sampleStdin: "100 C\n350°f\n-5 kelvin\n\n"
expectedOutput: |
  Try 20 C. A blank line quits.

  Temperature: 100 C
  100.00 °C is 212.00 °F
  100.00 °C is 373.15 K

  Temperature: 350°f
  350.00 °F is 176.67 °C
  350.00 °F is 449.82 K

  Temperature: -5 kelvin
  That is below absolute zero.

  Temperature:

  Goodbye!
invalidInputCases:
  - { stdin: "\n", expectedMessage: Goodbye! }
  - { stdin: "twenty C\n", expectedMessage: Type a number and unit }
  - { stdin: "20\n", expectedMessage: 'End with C, F or K' }
  - { stdin: "12,5 C\n", expectedMessage: No commas }
  - { stdin: "£1,200\n", expectedMessage: No commas }
  - { stdin: "nan C\n", expectedMessage: Use a number up to }
  - { stdin: "inf F\n", expectedMessage: Use a number up to }
  - { stdin: "99999999999 K\n", expectedMessage: Use a number up to }
  - { stdin: "-300 C\n", expectedMessage: That is below absolute zero. }
  - { stdin: "-459.67 F\n", expectedMessage: '-459.67 °F is 0.00 K' }
  - { stdin: "  -40   CELSIUS \n", expectedMessage: '-40.00 °C is -40.00 °F' }
  - { stdin: "20 Degrees C.\n", expectedMessage: '20.00 °C is 68.00 °F' }
  - { stdin: "−5ºC\n", expectedMessage: '-5.00 °C is 23.00 °F' }

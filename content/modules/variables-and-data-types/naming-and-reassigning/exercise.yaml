id: swap-the-drivers
title: Swap the drivers
estMinutes: 4
task: |
  Swap the values of `driver` and `passenger`.

  Halfway to the coast, Priya and Ben change seats. Reassign the variables so that `driver` refers to `"Ben"` and `passenger` refers to `"Priya"`. Try to do it without typing either string again: a third variable will help.

  The last line should then print `Ben drives Priya`.
starterCode: |
  driver = "Priya"
  passenger = "Ben"
  # Swap them here.

  print(driver, "drives", passenger)
solutionCode: |
  driver = "Priya"
  passenger = "Ben"
  previous_driver = driver
  driver = passenger
  passenger = previous_driver
  print(driver, "drives", passenger)
solutionNote: The third variable keeps the old driver safe, so the swap works for any two names.
wrongAnswers:
  - code: |
      driver = "Priya"
      passenger = "Ben"
      driver = passenger
      passenger = driver
      print(driver, "drives", passenger)
    message: Both names ended up with the passenger's value. Once `driver` is reassigned, nothing refers to its old value, so you can't get it back.
distractorLines:
  - passenger = driver
hints:
  - After `driver = passenger`, both names refer to `"Ben"`, and no name leads to `"Priya"` any more.
  - Start with `previous_driver = driver`. Then move `driver`, and last of all point `passenger` at the value that you kept.
cases:
  - expectedOutput: |
      Ben drives Priya
  - { testCode: driver, expectedValue: "'Ben'" }
  - { testCode: passenger, expectedValue: "'Priya'" }

id: swap-the-drivers
title: Swap the drivers
estMinutes: 4
task: |
  Swap the values of `driver` and `passenger`.

  Halfway to the coast, Priya and Ben change seats. Reassign the variables so that `driver` refers to `"Ben"` and `passenger` refers to `"Priya"`. Do it without typing either string again: a third variable will help.

  The last line should then print `Ben drives Priya`. Keep the first two lines as they are, because we'll also try other names in them.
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
  - code: |
      driver = "Priya"
      passenger = "Ben"
      driver = "Ben"
      passenger = "Priya"
      print(driver, "drives", passenger)
    message: This works only for Priya and Ben. Take each new value from a variable, without typing the names again.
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
  - startingValues: { driver: '"Omar"', passenger: '"Lucy"' }
    expectedOutput: Lucy drives Omar
  - startingValues: { driver: '"Ben"', passenger: '"Priya"' }
    expectedOutput: Priya drives Ben
    isHidden: true

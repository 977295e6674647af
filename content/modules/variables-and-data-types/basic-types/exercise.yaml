id: correct-the-pet-record
title: Correct the pet record
estMinutes: 3
task: |
  Give each value in a pet's record the right type.

  Someone at an animal hospital has written every value as a string. Keep the four names, and rewrite the values so that each has the right type:

  - `name` is the string `Biscuit`
  - `age` is the integer 4
  - `weight` is the float 12.0
  - `is_vaccinated` is the boolean that means yes
starterCode: |
  name = "Biscuit"
  age = "4"
  weight = "12"
  is_vaccinated = "yes"
solutionCode: |
  name = "Biscuit"
  age = 4
  weight = 12.0
  is_vaccinated = True
solutionNote: The way that each value is written tells Python, and the reader, what type it is.
wrongAnswers:
  - code: |
      name = "Biscuit"
      age = 4
      weight = 12
      is_vaccinated = "True"
    message: Two values still have the wrong type. `12` with no decimal point is an integer, and anything in quotation marks is a string, even `"True"`.
  - code: |
      name = "Biscuit"
      age = 4
      weight = 12
      is_vaccinated = True
    message: '`weight` is an integer. A number is a float only when it has a decimal point.'
  - code: |
      name = "Biscuit"
      age = 4
      weight = 12.0
      is_vaccinated = true
    message: Python reads `true` as a name to look up. The two booleans start with a capital letter.
distractorLines:
  - weight = 12
  - is_vaccinated = "True"
hints:
  - Only a string has quotation marks, and a float needs a decimal point.
  - The two booleans are `True` and `False`, with a capital letter and no quotation marks.
cases:
  - { testCode: 'print(name, type(name))', expectedOutput: "Biscuit <class 'str'>" }
  - { testCode: 'print(age, type(age))', expectedOutput: "4 <class 'int'>" }
  - { testCode: 'print(weight, type(weight))', expectedOutput: "12.0 <class 'float'>" }
  - testCode: |
      print(is_vaccinated)
      print(type(is_vaccinated))
    expectedOutput: |
      True
      <class 'bool'>

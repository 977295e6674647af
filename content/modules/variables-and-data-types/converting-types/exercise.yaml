id: weigh-the-delivery
title: Weigh the delivery
estMinutes: 4
task: |
  Convert two strings to numbers, and make a weight label.

  A delivery note gives the number of boxes, and the weight of each, as strings. Convert them to make three more variables:

  - `boxes`, the number of boxes as an integer
  - `weight`, the weight of one box as a float
  - `label`, a string that joins the total weight to `kg`, with no space: `"7.5kg"`

  You do not need to print anything.
starterCode: |
  boxes_text = "3"
  weight_text = "2.5"
solutionCode: |
  boxes_text = "3"
  weight_text = "2.5"
  boxes = int(boxes_text)
  weight = float(weight_text)
  total = boxes * weight
  label = str(total) + "kg"
solutionNote: It converts to numbers for the sum, and back to a string only for the label.
wrongAnswers:
  - code: |
      boxes_text = "3"
      weight_text = "2.5"
      boxes = int(boxes_text)
      weight = float(weight_text)
      total = boxes * weight
      label = total + "kg"
    message: The total is a number and `"kg"` is a string. `+` can add two numbers or join two strings, but it can't mix them.
distractorLines:
  - weight = int(weight_text)
  - label = total + "kg"
hints:
  - Use `int` for the whole number and `float` for the one with a decimal point, and assign each result to its name.
  - The total is `boxes * weight`. It is a number, so convert it with `str` before you join `"kg"` to it with `+`.
cases:
  - { testCode: 'print(boxes, type(boxes))', expectedOutput: "3 <class 'int'>" }
  - { testCode: weight, expectedValue: '2.5' }
  - { testCode: label, expectedValue: "'7.5kg'" }

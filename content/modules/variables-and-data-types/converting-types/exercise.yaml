id: weigh-the-delivery
title: Weigh the delivery
estMinutes: 4
task: |
  Convert two strings to numbers, and make a weight label.

  A delivery note gives the number of boxes, and the weight of each, as strings. Convert them to make three more variables:

  - `boxes`, the number of boxes as an integer
  - `weight`, the weight of one box as a float
  - `label`, a string that joins the total weight to `kg`, with no space: `"7.5kg"`

  You don't need to print anything. We'll also try other values for `boxes_text` and `weight_text`.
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
solutionNote: It converts to numbers for the calculation, and back to a string only for the label.
wrongAnswers:
  - code: |
      boxes_text = "3"
      weight_text = "2.5"
      boxes = int(boxes_text)
      weight = float(weight_text)
      total = boxes * weight
      label = total + "kg"
    message: The total is a number and `"kg"` is a string. `+` can add two numbers or join two strings, but it can't mix them.
  - code: |
      boxes_text = "3"
      weight_text = "2.5"
      boxes = 3
      weight = 2.5
      total = boxes * weight
      label = str(total) + "kg"
    message: The variables keep the same values when the delivery note changes. Make them by converting the two strings.
  - code: |
      boxes_text = "3"
      weight_text = "2.5"
      boxes = int(boxes_text)
      weight = float(weight_text)
      label = "7.5kg"
    message: The label always says `7.5kg`. Build it from `boxes` and `weight`, so that it suits any delivery.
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
  - startingValues: { boxes_text: '"5"', weight_text: '"1.25"' }
    testCode: print(boxes, weight, label)
    expectedOutput: 5 1.25 6.25kg
  - startingValues: { boxes_text: '"12"', weight_text: '"4"' }
    testCode: print(boxes, weight, label)
    expectedOutput: 12 4.0 48.0kg
    isHidden: true

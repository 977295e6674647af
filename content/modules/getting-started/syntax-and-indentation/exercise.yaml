id: dress-for-a-dry-day
title: Dress for a dry day
estMinutes: 3
task: |
  Fix the indentation of a morning routine.

  The indentation of this morning routine has gone wrong. The boots and the umbrella belong in the `if` block, which is skipped today. The other two steps happen every day.

  Fix the spaces so that the program prints only `Eat breakfast` and then `Catch the bus`.
starterCode: |
  print("Eat breakfast")
  if False:  # it is not raining
  print("Put on boots")
  print("Take an umbrella")
      print("Catch the bus")
solutionCode: |
  print("Eat breakfast")
  if False:  # it is not raining
      print("Put on boots")
      print("Take an umbrella")
  print("Catch the bus")
solutionNote: The indentation shows at once which steps are only for rainy days.
wrongAnswers:
  - code: |
      print("Eat breakfast")
      if False:  # it is not raining
          print("Put on boots")
          print("Take an umbrella")
          print("Catch the bus")
    message: '`Catch the bus` was never printed. An indented line under the `if` belongs to its block, and is skipped with it.'
  - code: |
      print("Eat breakfast")
      if False:  # it is not raining
          print("Put on boots")
      print("Take an umbrella")
      print("Catch the bus")
    message: You take an umbrella on a dry day. A block ends at the first line that isn't indented.
  - code: |
      print("Eat breakfast")
      print("Catch the bus")
    message: The output is right, but the `if` has gone. Keep its block for a rainy day, and change only the spaces.
distractorLines:
  - 'if False  # it is not raining'
  - print("Take an umbrella")
hints:
  - Put four spaces before each of the two lines that belong in the block.
  - The last line must start at the left edge, or it is skipped with the block.
cases:
  - expectedOutput: |
      Eat breakfast
      Catch the bus
  - { description: Keeps the `if` block, requiresAnyOf: [if] }
equivalentMutants:
  - from: print("Put on boots")
    to: pass
    reason: The `if False` block never runs.
  - from: print("Put on boots")
    to: print("Xut on boots")
    reason: The `if False` block never runs.
  - from: print("Take an umbrella")
    to: pass
    reason: The `if False` block never runs.
  - from: print("Take an umbrella")
    to: print("Xake an umbrella")
    reason: The `if False` block never runs.

id: stack-the-oranges
title: Stack the oranges
estMinutes: 3
task: |
  Use recursion to count the oranges in a pyramid.

  Oranges are stacked in a square pyramid. The top layer has 1 × 1 oranges, the next has 2 × 2, the next 3 × 3, and so on.

  Finish `count_fruit` so that it returns the number of oranges in a pyramid of `layers` layers. Have it call itself, and use no loop anywhere in your program. Three layers hold `14` oranges, and no layers hold `0`.
starterCode: |
  def count_fruit(layers):
      # Base case: no layers.

      # Recursive case: the bottom
      # layer plus a smaller pyramid.
      pass
solutionCode: |
  def count_fruit(layers):
      if layers == 0:
          return 0
      above = count_fruit(layers - 1)
      return layers * layers + above
solutionNote: Each call counts one layer and leaves the rest to a smaller call, until no layers are left.
wrongAnswers:
  - code: |
      def count_fruit(layers):
          if layers == 0:
              return 0
          count_fruit(layers - 1)
          return layers * layers
    message: Only the bottom layer is counted. The answer for the smaller pyramid is lost unless it becomes part of what you return.
  - code: |
      def count_fruit(layers):
          total = 0
          for size in range(layers + 1):
              total += size * size
          return total
    message: The answers are right, but a loop is doing the work. This time, let a smaller pyramid do it for you.
distractorLines:
  - '    above = count_fruit(layers)'
  - '        return 1'
hints:
  - Start with the base case. If `layers` is 0, return 0.
  - The bottom layer has `layers * layers` oranges. Add `count_fruit(layers - 1)` for the pyramid on top of it, and return the sum.
cases:
  - { testCode: 'count_fruit(0)', expectedValue: '0' }
  - { testCode: 'count_fruit(1)', expectedValue: '1' }
  - { testCode: 'count_fruit(3)', expectedValue: '14' }
  - { testCode: 'count_fruit(10)', expectedValue: '385' }
  - { testCode: 'count_fruit(25)', expectedValue: '5525', isHidden: true }
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
  - { description: Has no `for` or `while` loop, forbids: [for, while] }
equivalentMutants:
  - from: 'if layers == 0:'
    to: 'if layers == -1:'
    reason: The extra call adds a layer of 0 oranges.

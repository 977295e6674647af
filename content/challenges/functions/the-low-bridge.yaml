title: The low bridge
kind: debug
difficulty: easy
lessonId: parameters-and-return
estMinutes: 4
task: |
  Fix the route checker before a lorry hits a bridge.

  `can_pass(height, bridges)` gets a lorry's height, and a list of the heights of the bridges on its route. It should return `True` if every bridge is higher than the lorry, and `False` if not. A route with no bridges is safe.

  `can_pass(4, [5, 3, 6])` should return `False`, but it returns `True`.
starterCode: |
  def can_pass(height, bridges):
      for bridge in bridges:
          if bridge <= height:
              return False
          else:
              return True
solutionCode: |
  def can_pass(height, bridges):
      for bridge in bridges:
          if bridge <= height:
              return False
      return True
solutionNote: One low bridge is enough to return `False`, but `True` has to wait until every bridge has been checked.
wrongAnswers:
  - code: |
      def can_pass(height, bridges):
          for bridge in bridges:
              if bridge <= height:
                  return False
              else:
                  return True
    message: Only the first bridge is checked. A `return` ends the whole function, even in the middle of a loop.
  - code: |
      def can_pass(height, bridges):
          is_safe = True
          for bridge in bridges:
              is_safe = bridge > height
          return is_safe
    message: Only the last bridge decides the result. A high bridge doesn't make an earlier low one safe.
hints:
  - Print `bridge` at the top of the loop, and call the function. How many bridges does it look at?
  - You know that a route is unsafe as soon as you find one low bridge. When do you know that it's safe?
cases:
  - { testCode: 'can_pass(4, [5, 3, 6])', expectedValue: 'False' }
  - { testCode: 'can_pass(3, [5, 4])', expectedValue: 'True' }
  - { testCode: 'can_pass(4, [6, 5, 4])', expectedValue: 'False', isHidden: true }
  - { testCode: 'can_pass(3, [2, 9])', expectedValue: 'False', isHidden: true }
  - { testCode: 'can_pass(4, [])', expectedValue: 'True', isHidden: true }

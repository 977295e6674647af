id: count-routes-across-town
title: Count routes across town
estMinutes: 4
task: |
  Make a slow recursive function remember its answers.

  In a town laid out as a grid, `count_paths` returns the number of shortest routes to a café that is `east` streets across and `north` streets up. It is correct, but `count_paths(8, 8)` runs its body more than 25,000 times.

  Memoise it, so that it gives the same answers and that call runs the body fewer than 200 times. Keep the `calls` list and the line that appends to it, because they measure the work.
starterCode: |
  calls = []


  def count_paths(east, north):
      calls.append((east, north))
      if east == 0 or north == 0:
          return 1
      return (
          count_paths(east - 1, north)
          + count_paths(east, north - 1)
      )
solutionCode: |
  from functools import cache

  calls = []


  @cache
  def count_paths(east, north):
      calls.append((east, north))
      if east == 0 or north == 0:
          return 1
      return (
          count_paths(east - 1, north)
          + count_paths(east, north - 1)
      )
solutionNote: One decorator removes the repeated work, and the function's body stays as it was.
wrongAnswers:
  - code: |
      from functools import cache

      calls = []


      def count_paths(east, north):
          calls.append((east, north))
          if east == 0 or north == 0:
              return 1
          return (
              count_paths(east - 1, north)
              + count_paths(east, north - 1)
          )
    message: The answers are right, but the same routes are still counted again and again. Nothing is remembering the results, and an import alone doesn't change a function.
  - code: |
      from functools import cache

      calls = []


      @cache()
      def count_paths(east, north):
          calls.append((east, north))
          if east == 0 or north == 0:
              return 1
          return (
              count_paths(east - 1, north)
              + count_paths(east, north - 1)
          )
    message: There's a `TypeError` before any route is counted. If you used `cache`, it goes above the function without parentheses.
distractorLines:
  - '@cache()'
hints:
  - The same pairs of arguments come up again and again. The `functools` module has a tool that remembers their results.
  - Start the program with `from functools import cache`, and put `@cache` on the line above `def`.
cases:
  - { testCode: 'count_paths(2, 2)', expectedValue: '6' }
  - { testCode: 'count_paths(3, 5)', expectedValue: '56' }
  - { testCode: 'count_paths(8, 8)', expectedValue: '12870' }
  - testCode: |
      count_paths(8, 8)
      0 < len(calls) < 200
    expectedValue: 'True'
  - { testCode: 'count_paths(0, 4)', expectedValue: '1', isHidden: true }
  - testCode: |
      count_paths(1, 12)
      count_paths(11, 2)
    expectedValue: '78'
    isHidden: true

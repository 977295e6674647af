title: Split by any test
kind: write
difficulty: easy
lessonId: functions-as-values
estMinutes: 5
task: |
  Split a list in two, using a function that the caller chooses.

  Clean or dirty, paid or unpaid: you often need two groups, and only the question changes.

  Define `split_items(items, test)`. `test` is a function that takes one item. Return a tuple of two lists: first the items for which its result counts as true, and then the others. Keep the items in order.

  `split_items(["7", "up", "42"], str.isdigit)` returns `(["7", "42"], ["up"])`.
solutionCode: |
  def split_items(items, test):
      passed = []
      failed = []
      for item in items:
          if test(item):
              passed.append(item)
          else:
              failed.append(item)
      return passed, failed
solutionNote: It calls `test` once for each item and knows nothing else about it, so it works for any question.
wrongAnswers:
  - code: |
      def split_items(items, test):
          passed = []
          failed = []
          for item in items:
              if test:
                  passed.append(item)
              else:
                  failed.append(item)
          return passed, failed
    message: Every item goes into the first list. A function that isn't called always counts as true.
  - code: |
      def split_items(items, test):
          passed = []
          failed = []
          for item in items:
              if test(item) == True:
                  passed.append(item)
              else:
                  failed.append(item)
          return passed, failed
    message: An item is in the wrong list when the test returns something such as `"tea"`. That counts as true, although it isn't equal to `True`.
hints:
  - '`test` is another name for the caller''s function. How do you ask it about one item?'
  - Start with two empty lists. Use the result of `test(item)` as the condition that chooses between them.
cases:
  - testCode: |
      words = ["7", "up", "42"]
      split_items(words, str.isdigit)
    expectedValue: (["7", "42"], ["up"])
  - testCode: |
      def is_adult(age):
          return age >= 18
      split_items([40, 9, 18, 9], is_adult)
    expectedValue: ([40, 18], [9, 9])
  - testCode: split_items(["", "tea", "a"], str.strip)
    expectedValue: (["tea", "a"], [""])
    isHidden: true
  - { testCode: 'split_items([], bool)', expectedValue: '([], [])', isHidden: true }
  - testCode: |
      split_items([1, 0], bool)
      split_items([0, 2], bool)
    expectedValue: '([2], [0])'
    isHidden: true

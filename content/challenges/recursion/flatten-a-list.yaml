title: Flatten a list
kind: write
difficulty: medium
isClassic: true
lessonId: recursion-on-nested-data
estMinutes: 10
task: |
  Flatten nested lists, but only as many levels deep as you're asked.

  A parcel holds things and smaller parcels. Opening an inner list replaces it with its items, in the same order.

  Define `flatten_list(items, depth)`, which always returns a new list. A `depth` of 1 opens the lists that are directly in `items`. A depth of 2 also opens the lists in those, and so on. A depth of 0 opens none. Anything that isn't a list stays as it is.

  `flatten_list([1, [2, [3]]], 1)` returns `[1, 2, [3]]`.
solutionCode: |
  def flatten_list(items, depth):
      if depth == 0:
          return items.copy()
      flat = []
      for item in items:
          if isinstance(item, list):
              flat += flatten_list(
                  item, depth - 1
              )
          else:
              flat.append(item)
      return flat
solutionNote: Each call has its own `depth`, so going into one inner list doesn't use up the levels of the next.
wrongAnswers:
  - code: |
      def flatten_list(items, depth):
          if depth == 0:
              return items.copy()
          flat = []
          for item in items:
              if isinstance(item, list):
                  flat += flatten_list(
                      item, depth
                  )
              else:
                  flat.append(item)
          return flat
    message: Every list is opened, however deep it is. Each step inwards should leave one level fewer to open.
  - code: |
      def flatten_list(items, depth):
          if depth == 0:
              return items.copy()
          flat = []
          for item in items:
              if isinstance(item, list):
                  flat.append(flatten_list(item, depth - 1))
              else:
                  flat.append(item)
          return flat
    message: The inner lists are still there. The recursive call returns a list, and `append` adds that as one item.
  - code: |
      def flatten_list(items, depth):
          if depth == 0:
              return items
          flat = []
          for item in items:
              if isinstance(item, list):
                  flat += flatten_list(
                      item, depth - 1
                  )
              else:
                  flat.append(item)
          return flat
    message: With a depth of 0, you return the caller's own list. The result has to be a new list, even when nothing is opened.
hints:
  - When you open an inner list, how many more levels may you open inside it?
  - With a depth of 0, there's nothing to open. Otherwise test each item with `isinstance(item, list)`.
  - For an inner list, call the function with `depth - 1`, and `extend` your result with what it returns.
cases:
  - { testCode: 'flatten_list([1, [2, [3]]], 1)', expectedValue: '[1, 2, [3]]' }
  - { testCode: 'flatten_list([[[[4]], 5], 6], 9)', expectedValue: '[4, 5, 6]' }
  - { testCode: 'flatten_list([[1], 2], 0)', expectedValue: '[[1], 2]', isHidden: true }
  - testCode: flatten_list([[[1, [2]]], [[3]]], 2)
    expectedValue: '[1, [2], 3]'
    isHidden: true
  - testCode: flatten_list(["hat", [], ["map", (1, 2)]], 3)
    expectedValue: '["hat", "map", (1, 2)]'
    isHidden: true
  - { testCode: 'flatten_list([], 2)', expectedValue: '[]', isHidden: true }
  - testCode: |
      parcel = [[1], 2]
      flatten_list(parcel, 0) is parcel
    expectedValue: 'False'
    isHidden: true
  - testCode: |
      flatten_list([[1], 2], 1)
      flatten_list([[3]], 1)
    expectedValue: '[3]'
    isHidden: true

title: Pages of photos
kind: write
difficulty: easy
lessonId: list-comprehensions
estMinutes: 6
task: |
  Cut a list into pages of the same size.

  A photo album has room for `size` photos on each page, and `size` is at least 1. Only the last page may have fewer. No page is empty, so an empty list gives `[]`.

  Define `make_pages(items, size)` with a list comprehension. It returns a list of the pages, in order. Each page is a list.

  `make_pages([1, 2, 3, 4, 5], 2)` returns `[[1, 2], [3, 4], [5]]`.
solutionCode: |
  def make_pages(items, size):
      starts = range(0, len(items), size)
      return [
          items[start:start + size]
          for start in starts
      ]
solutionNote: A slice that goes past the end stops there, so the shorter last page needs no special code.
wrongAnswers:
  - code: |
      def make_pages(items, size):
          starts = range(len(items))
          return [
              items[start:start + size]
              for start in starts
          ]
    message: A new page starts at every photo, so the pages overlap. Each page should start where the one before it ended.
  - code: |
      def make_pages(items, size):
          starts = range(0, len(items) - size + 1, size)
          return [
              items[start:start + size]
              for start in starts
          ]
    message: The last page is missing when it isn't full. Its photos still belong in the album.
hints:
  - At which index does each page start in the example?
  - '`range` can take a third argument, its step. For each start that it gives, take one slice.'
cases:
  - { testCode: 'make_pages([1, 2, 3, 4, 5], 2)', expectedValue: '[[1, 2], [3, 4], [5]]' }
  - { testCode: 'make_pages([9, 8, 7, 9, 5, 4], 3)', expectedValue: '[[9, 8, 7], [9, 5, 4]]' }
  - { testCode: 'make_pages(["sea", "cat"], 5)', expectedValue: '[["sea", "cat"]]', isHidden: true }
  - { testCode: 'make_pages([7, 7], 1)', expectedValue: '[[7], [7]]', isHidden: true }
  - { testCode: 'make_pages([], 4)', expectedValue: '[]', isHidden: true }
  - { description: Uses a list comprehension, requiresAnyOf: [list-comprehension] }

title: Bubble sort
kind: write
difficulty: hard
isClassic: true
lessonId: looping-over-lists
estMinutes: 14
task: |
  Sort a shelf of numbered books by swapping neighbours.

  In one **pass** of bubble sort, you go through the list from left to right. You compare each item with the next, and swap them if the left one is bigger.

  Start with `books = [4, 2, 3, 1]`. We also try other lists.

  Print the list after every pass. Stop after the first pass that swaps nothing, and print that one too:

  ```text
  [2, 3, 1, 4]
  [2, 1, 3, 4]
  [1, 2, 3, 4]
  [1, 2, 3, 4]
  ```
solutionCode: |
  books = [4, 2, 3, 1]
  has_swapped = True
  while has_swapped:
      has_swapped = False
      for index in range(len(books) - 1):
          left = books[index]
          right = books[index + 1]
          if left > right:
              books[index] = right
              books[index + 1] = left
              has_swapped = True
      print(books)
solutionNote: A pass with no swaps proves that the list is in order, so a nearly sorted shelf is finished quickly.
wrongAnswers:
  - code: |
      books = [4, 2, 3, 1]
      for turn in range(len(books)):
          for index in range(len(books) - 1):
              left = books[index]
              if left > books[index + 1]:
                  books[index] = books[index + 1]
                  books[index + 1] = left
          print(books)
    message: You always make one pass for each book. The sort should stop after the first pass that swaps nothing.
  - code: |
      books = [4, 2, 3, 1]
      has_swapped = True
      while has_swapped:
          has_swapped = False
          for index in range(len(books) - 1):
              left = books[index]
              right = books[index + 1]
              if left > right:
                  books[index] = right
                  books[index + 1] = books[index]
                  has_swapped = True
          print(books)
    message: Some books disappear, and others appear twice. Your swap replaces one item before its old value has been used.
hints:
  - Write a single pass first. Which indexes have a next item to compare with?
  - To swap two items, keep their values in variables, and then assign each to the other's slot.
  - Put the pass inside a `while` loop. Set a variable to `False` before each pass, and to `True` whenever you swap.
cases:
  - { expectedOutput: "[2, 3, 1, 4]\n[2, 1, 3, 4]\n[1, 2, 3, 4]\n[1, 2, 3, 4]" }
  - { startingValues: { books: '[1, 5, 8]' }, expectedOutput: '[1, 5, 8]' }
  - startingValues: { books: '[9, 2, 2, 6, 7]' }
    expectedOutput: "[2, 2, 6, 7, 9]\n[2, 2, 6, 7, 9]"
    isHidden: true
  - { startingValues: { books: '[3]' }, expectedOutput: '[3]', isHidden: true }

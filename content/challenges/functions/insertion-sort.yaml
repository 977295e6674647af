title: Insertion sort
kind: write
difficulty: medium
isClassic: true
lessonId: parameters-and-return
estMinutes: 10
task: |
  Sort words by length, inserting one word at a time.

  You may sort playing cards like this. Start with an empty list. Take each word in turn, and insert it so that the list runs from shortest to longest. A word goes after any others of the same length.

  Define `show_sort(words)`. After each insertion, it **prints** the words placed so far, with spaces between them. With no words, it prints nothing. Don't use `sorted` or `sort`.

  `show_sort(["pear", "fig", "plum"])` prints `pear`, then `fig pear`, then `fig pear plum`.
solutionCode: |
  def find_index(row, word):
      for index, other in enumerate(row):
          if len(other) > len(word):
              return index
      return len(row)


  def show_sort(words):
      row = []
      for word in words:
          index = find_index(row, word)
          row.insert(index, word)
          print(" ".join(row))
solutionNote: The list is sorted after every step, so a new word always belongs just before the first longer one.
wrongAnswers:
  - code: |
      def find_index(row, word):
          for index, other in enumerate(row):
              if len(other) >= len(word):
                  return index
          return len(row)


      def show_sort(words):
          row = []
          for word in words:
              index = find_index(row, word)
              row.insert(index, word)
              print(" ".join(row))
    message: A new word goes in front of words of the same length. It belongs after them.
  - code: |
      def find_index(row, word):
          for index, other in enumerate(row):
              if other > word:
                  return index
          return len(row)


      def show_sort(words):
          row = []
          for word in words:
              index = find_index(row, word)
              row.insert(index, word)
              print(" ".join(row))
    message: The words are in alphabetical order. Comparing two strings doesn't compare their lengths.
hints:
  - The list so far is always in order. How do you find the index where the next word belongs?
  - Look for the first word that is longer than the new one. If there's none, the new word goes at the end.
  - A second function can return that index. Then use the list's `insert` method, and print with `" ".join`.
cases:
  - testCode: show_sort(["pear", "fig", "plum"])
    expectedOutput: |
      pear
      fig pear
      fig pear plum
  - { testCode: 'show_sort(["ox", "camel", "yak"])', expectedOutput: "ox\nox camel\nox yak camel" }
  - testCode: show_sort(["to", "be", "to", "or"])
    expectedOutput: |
      to
      to be
      to be to
      to be to or
    isHidden: true
  - testCode: show_sort(["four", "two", "I"])
    expectedOutput: |
      four
      two four
      I two four
    isHidden: true
  - { testCode: 'show_sort([])', expectedOutput: '', isHidden: true }
  - testCode: |
      show_sort(["pear"])
      show_sort(["fig"])
    expectedOutput: "pear\nfig"
    isHidden: true
  - { description: Doesn't use `sorted` or `sort`, forbids: [sorted(), .sort()] }

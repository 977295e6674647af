title: Top row words
kind: write
difficulty: easy
lessonId: set-operations
estMinutes: 5
task: |
  Find the words that you can type with only a keyboard's top row.

  The letters of the top row are `qwertyuiop`, and you may use each as often as you like.

  Read a line of words in small letters, separated by spaces. Print each word that needs no other letters, on its own line, in the order that you read them. If it repeats, print it again. There's always at least one such word.

  For `write a pretty poem`, print `write` and `pretty`.
solutionCode: |
  top_row = set("qwertyuiop")
  for word in input("Words: ").split():
      if set(word) <= top_row:
          print(word)
solutionNote: The subset test checks all the letters of a word at once, so there's no inner loop.
wrongAnswers:
  - code: |
      top_row = set("qwertyuiop")
      for word in input("Words: ").split():
          if set(word) & top_row:
              print(word)
    message: You print a word if any of its letters is in the top row. All of them have to be.
  - code: |
      top_row = set("qwertyuiop")
      for word in input("Words: ").split():
          if top_row <= set(word):
              print(word)
    message: You print a word only if it uses the whole top row. It's enough that all its own letters are there.
hints:
  - '`set(word)` holds the letters that a word needs. What must be true of that set and the set of the top row?'
  - Loop over the words. Between two sets, `<=` asks whether every member of the first is in the second.
cases:
  - { stdin: write a pretty poem, expectedOutput: "write\npretty" }
  - { stdin: your puppy is quiet, expectedOutput: "your\npuppy\nquiet" }
  - { stdin: to be or not to be, expectedOutput: "to\nor\nto", isHidden: true }
  - { stdin: poiuytrewq trap, expectedOutput: poiuytrewq, isHidden: true }

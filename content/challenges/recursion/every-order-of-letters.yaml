title: Every order of the letters
kind: write
difficulty: hard
isClassic: true
lessonId: call-stack
estMinutes: 15
task: |
  Return every way to arrange the letters of a word.

  This helps when you can't solve a puzzle of mixed-up letters. The arrangements are called permutations.

  Define a recursive function `list_orders(word)`, for a word of one to five lower-case letters. Return a list of the arrangements, in alphabetical order. Each appears only once, even if a letter repeats.

  `list_orders("too")` returns `["oot", "oto", "too"]`.
solutionCode: |
  def list_orders(word):
      if not word:
          return [""]
      orders = []
      for char in sorted(set(word)):
          index = word.find(char)
          rest = word[:index]
          rest += word[index + 1:]
          for tail in list_orders(rest):
              orders.append(char + tail)
      return orders
solutionNote: It tries each different first letter once, in alphabetical order, so the results need no sorting and have no repeats.
wrongAnswers:
  - code: |
      def list_orders(word):
          if not word:
              return [""]
          orders = []
          for char in sorted(word):
              index = word.find(char)
              rest = word[:index]
              rest += word[index + 1:]
              for tail in list_orders(rest):
                  orders.append(char + tail)
          return orders
    message: A word with a repeated letter gives the same arrangement more than once. Which collection keeps only one of each?
  - code: |
      def list_orders(word):
          if not word:
              return [""]
          orders = []
          for char in sorted(set(word)):
              rest = word.replace(char, "")
              for tail in list_orders(rest):
                  orders.append(char + tail)
          return orders
    message: Words with a repeated letter go wrong. When you take one letter out, make sure that its other copies stay.
hints:
  - If you already had every order of `at`, how would you make all the orders of `cat` that start with `c`?
  - Give each letter a turn at the front, and call the function on the other letters. With no letters left, the only order is the empty string.
  - '`word[:i] + word[i + 1:]` is the word without the letter at index `i`. `set` removes repeats, and `sorted` gives a list.'
cases:
  - { testCode: list_orders("too"), expectedValue: '["oot", "oto", "too"]' }
  - { testCode: list_orders("cat"), expectedValue: '["act", "atc", "cat", "cta", "tac", "tca"]' }
  - { testCode: list_orders("a"), expectedValue: '["a"]', isHidden: true }
  - testCode: list_orders("noon")
    expectedValue: '["nnoo", "nono", "noon", "onno", "onon", "oonn"]'
    isHidden: true
  - { testCode: len(list_orders("lemon")), expectedValue: '120', isHidden: true }
  - testCode: |
      list_orders("up")
      list_orders("on")
    expectedValue: '["no", "on"]'
    isHidden: true
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }

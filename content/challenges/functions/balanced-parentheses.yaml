title: Balanced parentheses
kind: write
difficulty: hard
isClassic: true
lessonId: parameters-and-return
estMinutes: 14
task: |
  Check that parentheses, square brackets and braces are balanced.

  A code editor warns you when they aren't. Text is balanced when every `(`, `[` and `{` is closed later by its own kind, and nothing else is closed. Pairs can be inside each other, but can't cross: `([])` is balanced, and `([)]` isn't.

  Define `is_balanced(text)`, which returns `True` or `False`. Ignore all other characters. Empty text is balanced.

  `is_balanced("f(a[0], {})")` returns `True`.
solutionCode: |
  def is_balanced(text):
      pairs = {
          "(": ")", "[": "]", "{": "}"
      }
      stack = []
      for char in text:
          if char in pairs:
              stack.append(pairs[char])
          elif char in pairs.values():
              if not stack:
                  return False
              if stack.pop() != char:
                  return False
      return not stack
solutionNote: The end of the list always holds the only closing character that may come next.
wrongAnswers:
  - code: |
      def is_balanced(text):
          for left, right in ["()", "[]", "{}"]:
              if text.count(left) != text.count(right):
                  return False
          return True
    message: Equal counts aren't enough, because the order matters too. The pair that was opened last must be closed first.
  - code: |
      def is_balanced(text):
          pairs = {
              "(": ")", "[": "]", "{": "}"
          }
          stack = []
          for char in text:
              if char in pairs:
                  stack.append(pairs[char])
              elif char in pairs.values():
                  if not stack:
                      return False
                  if stack.pop() != char:
                      return False
          return True
    message: Text that ends with a pair still open is accepted. What should be left when you reach the end?
  - code: |
      def is_balanced(text):
          pairs = {
              "(": ")", "[": "]", "{": "}"
          }
          stack = []
          for char in text:
              if char in pairs:
                  stack.append(pairs[char])
              elif char in pairs.values():
                  if stack.pop() != char:
                      return False
          return not stack
    message: A closing character causes an `IndexError` when nothing is open. That text isn't balanced.
hints:
  - When you meet a closing character, which of the open ones must it match?
  - Keep a list of what is still open. `append` when a pair opens, and `pop` when one closes.
  - 'There are three ways to fail: the wrong kind closes, something closes while the list is empty, or the list isn''t empty at the end.'
cases:
  - { testCode: 'is_balanced("f(a[0], {})")', expectedValue: 'True' }
  - { testCode: 'is_balanced("([)]")', expectedValue: 'False' }
  - { testCode: 'is_balanced("{[()]}()")', expectedValue: 'True', isHidden: true }
  - { testCode: is_balanced("(()"), expectedValue: 'False', isHidden: true }
  - { testCode: 'is_balanced("}{")', expectedValue: 'False', isHidden: true }
  - { testCode: 'is_balanced("[1}")', expectedValue: 'False', isHidden: true }
  - { testCode: 'is_balanced("(])")', expectedValue: 'False', isHidden: true }
  - { testCode: is_balanced(""), expectedValue: 'True', isHidden: true }
  - { testCode: 'is_balanced("())")', expectedValue: 'False', isHidden: true }
  - testCode: '(is_balanced("["), is_balanced("[]"))'
    expectedValue: '(False, True)'
    isHidden: true

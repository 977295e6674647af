title: A stack of plates
kind: write
difficulty: easy
isClassic: true
lessonId: methods-and-self
estMinutes: 7
task: |
  Write a stack: the last item that goes in is the first to come out.

  Think of a pile of plates, where you can reach only the top one. Define a class `Stack`. Each new `Stack()` is empty, and has these methods:

  - `push_item(item)` puts an item on top.
  - `pop_item()` removes the top item and returns it.
  - `get_top()` returns the top item, and leaves it there.
  - `is_empty()` returns `True` or `False`.

  On an empty stack, `pop_item()` and `get_top()` raise `IndexError`.

  After you push `"red"` and then `"blue"`, the first pop gives `"blue"`.
solutionCode: |
  class Stack:
      def __init__(self):
          self.items = []

      def push_item(self, item):
          self.items.append(item)

      def pop_item(self):
          return self.items.pop()

      def get_top(self):
          return self.items[-1]

      def is_empty(self):
          return not self.items
solutionNote: The end of the list is the top, so nothing has to move, and an empty list raises the `IndexError` for you.
wrongAnswers:
  - code: |
      class Stack:
          def __init__(self):
              self.items = []

          def push_item(self, item):
              self.items.append(item)

          def pop_item(self):
              return self.items.pop(0)

          def get_top(self):
              return self.items[-1]

          def is_empty(self):
              return not self.items
    message: The oldest item comes out first, as in a queue. A stack gives back the newest one.
  - code: |
      class Stack:
          def __init__(self):
              self.items = []

          def push_item(self, item):
              self.items.append(item)

          def pop_item(self):
              return self.items.pop()

          def get_top(self):
              return self.items[0]

          def is_empty(self):
              return not self.items
    message: '`get_top()` shows the item at the bottom, which was pushed first.'
  - code: |
      class Stack:
          def __init__(self):
              self.items = []

          def push_item(self, item):
              self.items.append(item)

          def pop_item(self):
              return self.items.pop()

          def get_top(self):
              return self.items.pop()

          def is_empty(self):
              return not self.items
    message: '`get_top()` takes the item off the stack. It should only look at it.'
hints:
  - Which built-in type can add and remove items at its end?
  - Create an empty list in `__init__`, and store it on `self`. Each method then needs only one line.
  - Use `append()`, `pop()` and the index `-1`. On an empty list, the last two already raise `IndexError`.
cases:
  - testCode: |
      stack = Stack()
      stack.push_item("red")
      stack.push_item("blue")
      (stack.pop_item(), stack.pop_item())
    expectedValue: '("blue", "red")'
  - testCode: |
      stack = Stack()
      stack.push_item("red")
      stack.push_item("blue")
      stack.push_item("pink")
      (stack.get_top(), stack.get_top())
    expectedValue: '("pink", "pink")'
  - { testCode: 'Stack().pop_item()', expectedError: IndexError }
  - { testCode: 'Stack().get_top()', expectedError: IndexError, isHidden: true }
  - testCode: |
      one, two = Stack(), Stack()
      one.push_item(0)
      (one.is_empty(), two.is_empty())
    expectedValue: '(False, True)'
    isHidden: true
  - testCode: |
      stack = Stack()
      stack.push_item(7)
      (stack.pop_item(), stack.is_empty())
    expectedValue: '(7, True)'
    isHidden: true
  - testCode: |
      stack = Stack()
      for item in [1, 2, 1]:
          stack.push_item(item)
      (stack.pop_item(), stack.pop_item())
    expectedValue: '(1, 2)'
    isHidden: true

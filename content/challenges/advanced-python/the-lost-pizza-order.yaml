title: The lost pizza order
kind: debug
difficulty: easy
lessonId: closures-and-decorators
estMinutes: 5
task: |
  Fix a decorator that breaks the function that it wraps.

  `@say_thanks` should let any function work as usual, and print `Thank you` after it has run.

  So `order_pizza(2)` should print `2 x cheese` and `Thank you`, and return the price, `16`. At the moment it returns `None`, and `order_pizza(1, top="corn")` raises a `TypeError`.
starterCode: |
  def say_thanks(func):
      def wrap_call(*args):
          func(*args)
          print("Thank you")

      return wrap_call


  @say_thanks
  def order_pizza(count, top="cheese"):
      print(count, "x", top)
      return count * 8
solutionCode: |
  def say_thanks(func):
      def wrap_call(*args, **kwargs):
          result = func(*args, **kwargs)
          print("Thank you")
          return result

      return wrap_call


  @say_thanks
  def order_pizza(count, top="cheese"):
      print(count, "x", top)
      return count * 8
solutionNote: The wrapper passes every argument in and the result out, so callers notice only the extra line.
wrongAnswers:
  - code: |
      def say_thanks(func):
          def wrap_call(*args):
              result = func(*args)
              print("Thank you")
              return result

          return wrap_call


      @say_thanks
      def order_pizza(count, top="cheese"):
          print(count, "x", top)
          return count * 8
    message: The price comes back now, but the wrapper still accepts only positional arguments.
  - code: |
      def say_thanks(func):
          def wrap_call(*args, **kwargs):
              func(*args, **kwargs)
              print("Thank you")

          return wrap_call


      @say_thanks
      def order_pizza(count, top="cheese"):
          print(count, "x", top)
          return count * 8
    message: The arguments arrive now, but the price is lost. The caller gets only what the wrapper returns.
  - code: |
      def say_thanks(func):
          def wrap_call(*args, **kwargs):
              func(*args, **kwargs)
              print("Thank you")
              return func(*args, **kwargs)

          return wrap_call


      @say_thanks
      def order_pizza(count, top="cheese"):
          print(count, "x", top)
          return count * 8
    message: Every pizza is ordered twice, because the wrapper calls the function twice.
hints:
  - After decorating, the name `order_pizza` refers to `wrap_call`. What does that function accept, and what does it return?
  - '`*args` collects only positional arguments. Keyword arguments need to be collected and passed on too.'
  - Keep the function's result in a variable, and return it after the `print`.
cases:
  - { testCode: 'print(order_pizza(2))', expectedOutput: "2 x cheese\nThank you\n16" }
  - { testCode: 'print(order_pizza(1, top="corn"))', expectedOutput: "1 x corn\nThank you\n8" }
  - testCode: |
      @say_thanks
      def add_tip(bill, tip):
          return bill + tip

      print(add_tip(tip=3, bill=20))
    expectedOutput: "Thank you\n23"
    isHidden: true

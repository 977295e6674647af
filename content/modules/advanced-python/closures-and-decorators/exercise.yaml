id: never-below-zero
title: Never below zero
estMinutes: 5
task: |
  Write a decorator that turns a negative result into 0.

  Even a big discount should never make a price negative. Finish the decorator `prevent_negative`. A function decorated with it returns its usual result, or `0` if that result is below zero.

  It must work whatever positional and keyword arguments the function takes, and run the function only once for each call.
starterCode: |
  def prevent_negative(func):
      return func


  @prevent_negative
  def apply_voucher(price, voucher):
      return price - voucher
solutionCode: |
  def prevent_negative(func):
      def wrap_call(*args, **kwargs):
          result = func(*args, **kwargs)
          return max(result, 0)

      return wrap_call


  @prevent_negative
  def apply_voucher(price, voucher):
      return price - voucher
solutionNote: The wrapper passes on all its arguments and calls the function once, so it fits any function.
wrongAnswers:
  - code: |
      def prevent_negative(func):
          def wrap_call(*args, **kwargs):
              if func(*args, **kwargs) < 0:
                  return 0

          return wrap_call


      @prevent_negative
      def apply_voucher(price, voucher):
          return price - voucher
    message: A result that isn't negative turns into `None`. The caller gets only what the wrapper returns.
  - code: |
      def prevent_negative(func):
          def wrap_call(*args):
              result = func(*args)
              return max(result, 0)

          return wrap_call


      @prevent_negative
      def apply_voucher(price, voucher):
          return price - voucher
    message: The wrapper doesn't accept keyword arguments, such as `voucher=10`.
  - code: |
      def prevent_negative(func):
          def wrap_call(*args, **kwargs):
              result = func(*args, **kwargs)
              return abs(result)

          return wrap_call


      @prevent_negative
      def apply_voucher(price, voucher):
          return price - voucher
    message: A negative result turns positive. It should become 0.
  - code: |
      def prevent_negative(func):
          def wrap_call(*args, **kwargs):
              if func(*args, **kwargs) < 0:
                  return 0
              return func(*args, **kwargs)

          return wrap_call


      @prevent_negative
      def apply_voucher(price, voucher):
          return price - voucher
    message: The wrapper calls the function twice, so everything that the function does happens twice.
distractorLines:
  - '    return wrap_call()'
hints:
  - Define a wrapper inside `prevent_negative`, with the parameters `*args, **kwargs`, and return it without calling it.
  - In the wrapper, call `func(*args, **kwargs)`. Return the larger of that result and 0.
cases:
  - testCode: apply_voucher(20, 5)
    expectedValue: '15'
  - testCode: apply_voucher(3, voucher=10)
    expectedValue: '0'
  - testCode: |
      @prevent_negative
      def count_seats(sold):
          return 50 - sold

      (count_seats(42), count_seats(60))
    expectedValue: (8, 0)
  - testCode: |
      @prevent_negative
      def add_all(a, b, c, extra=0):
          return a + b + c + extra

      add_all(1, 2, -4, extra=1.5)
    expectedValue: '0.5'
    isHidden: true
  - testCode: |
      prices = [9, 4]

      @prevent_negative
      def take_price():
          return prices.pop()

      (take_price(), prices)
    expectedValue: '(4, [9])'
    isHidden: true

title: Two functions in one
kind: write
difficulty: medium
lessonId: lambda-and-sort-keys
estMinutes: 7
task: |
  Join two functions to make a new function that does both jobs.

  You often tidy a typed name with `str.strip` and then `str.title`. Making one function from two is called composing them.

  Define `join_steps(first, second)`. It returns a **function** that takes one value, passes it to `first`, passes that result to `second`, and returns what `second` gives.

  A lambda that you create inside a function can use that function's parameters, even after it has been returned.

  After `tidy = join_steps(str.strip, str.title)`, the call `tidy(" ada ")` returns `"Ada"`.
solutionCode: |
  def join_steps(first, second):
      return lambda x: second(first(x))
solutionNote: The result is an ordinary function of one value, so it can be joined to another step too.
wrongAnswers:
  - code: |
      def join_steps(first, second):
          return lambda x: first(second(x))
    message: The steps run in the wrong order. When one call is inside another, the inner call runs first.
  - code: |
      def join_steps(first, second):
          def run_steps(value):
              first(value)
              return second(value)
          return run_steps
    message: Only the second step has an effect. It should get the result of the first step, not the original value.
hints:
  - If you already had the value `x`, which expression would give the answer?
  - You don't have the value yet, so return a function that waits for it. A `lambda` makes one in a single line.
cases:
  - testCode: |
      tidy = join_steps(str.strip, str.title)
      tidy(" ada ")
    expectedValue: '"Ada"'
  - testCode: |
      get_cost = join_steps(
          lambda n: n + 1, lambda n: n * 10
      )
      get_cost(4)
    expectedValue: '50'
  - testCode: |
      count_digits = join_steps(str, len)
      get_size = join_steps(int, abs)
      count_digits(2048), get_size("-7"), count_digits(5)
    expectedValue: (4, 7, 1)
    isHidden: true
  - testCode: |
      get_size = join_steps(float, abs)
      join_steps(get_size, round)("-2.8")
    expectedValue: '3'
    isHidden: true

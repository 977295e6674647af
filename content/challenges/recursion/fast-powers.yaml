title: Fast powers
kind: write
difficulty: medium
lessonId: thinking-recursively
estMinutes: 10
task: |
  Work out a power in very few steps, by halving the exponent.

  2 to the power of 10 is ten 2s multiplied together. If you know that five 2s make 32, you need only 32 × 32. For the power of 11, multiply by 2 once more.

  Define a recursive function `get_power(base, n)` that uses this idea. Both numbers are whole, and the exponent `n` is 0 or more. Anything to the power of 0 is `1`.

  It must be quick even when `n` has 12 digits. Don't use `**` or `pow`.

  `get_power(2, 10)` returns `1024`.
solutionCode: |
  def get_power(base, n):
      if n == 0:
          return 1
      half = get_power(base, n // 2)
      if n % 2 == 0:
          return half * half
      return half * half * base
solutionNote: The smaller power is worked out once and used twice, so an exponent with 12 digits needs only about 40 calls.
wrongAnswers:
  - code: |
      def get_power(base, n):
          if n == 0:
              return 1
          half = get_power(base, n // 2)
          if n % 2 == 0:
              return half * half
          return half * half
    message: Some answers are too small. Halving an odd exponent leaves one `base` over, and it has to be multiplied in.
  - code: |
      def get_power(base, n):
          if n == 0:
              return 1
          return base * get_power(base, n - 1)
    message: A huge exponent needs too many calls, one inside another. Halve it in each call, instead of subtracting 1.
  - code: |
      def get_power(base, n):
          if n == 0:
              return 1
          half = get_power(base, n // 2)
          other = get_power(base, n // 2)
          if n % 2 == 0:
              return half * other
          return half * other * base
    message: A huge exponent takes too long. If you make the same recursive call twice, halving saves no work.
hints:
  - Which exponent needs no multiplying at all? That's your base case.
  - Make one recursive call, with `n // 2`, and keep its result in a variable.
  - Multiply that result by itself. When `n` is odd, one more `base` is needed.
cases:
  - { testCode: 'get_power(2, 10)', expectedValue: '1024' }
  - { testCode: 'get_power(3, 5)', expectedValue: '243' }
  - { testCode: 'get_power(7, 0)', expectedValue: '1', isHidden: true }
  - { testCode: 'get_power(-5, 3)', expectedValue: '-125', isHidden: true }
  - { testCode: 'get_power(-1, 999999999999)', expectedValue: '-1', isHidden: true }
  - { testCode: '(get_power(0, 0), get_power(0, 3))', expectedValue: '(1, 0)', isHidden: true }
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
  - { description: Doesn't use `**` or `pow`, forbids: [power, pow(), .pow()] }

title: Greatest common divisor
kind: write
difficulty: easy
isClassic: true
lessonId: parameters-and-return
estMinutes: 6
task: |
  Return the largest whole number that divides two numbers exactly.

  The biggest square tiles that cover a floor of 48 by 18, with no cutting, have sides of 6. So 6 is the greatest common divisor, or GCD, of 48 and 18.

  Euclid's algorithm finds it quickly, even for huge numbers. Replace `a` and `b` with `b` and `a % b`, again and again, until `b` is 0. Then `a` is the answer.

  Define `find_gcd(a, b)` in this way, without the `math` module. Both numbers are whole and above 0, and either may be the larger.

  `find_gcd(48, 18)` returns `6`.
solutionCode: |
  def find_gcd(a, b):
      while b != 0:
          a, b = b, a % b
      return a
solutionNote: Both new values are worked out before either name changes, so no extra variable is needed.
wrongAnswers:
  - code: |
      def find_gcd(a, b):
          while b != 0:
              a = b
              b = a % b
          return a
    message: You always get the second number back. If `a` changes first, its old value is lost before the remainder is worked out.
  - code: |
      def find_gcd(a, b):
          while b != 0:
              a, b = b, a % b
          return b
    message: The result is always 0. When the loop ends, the answer is in the other variable.
hints:
  - 'Try it on paper: 48 and 18 become 18 and 12. What comes next, and when do you stop?'
  - Use a `while` loop that runs until `b` is 0, and return after it.
  - One assignment can change two names at once, as in `x, y = y, x`.
cases:
  - { testCode: 'find_gcd(48, 18)', expectedValue: '6' }
  - { testCode: 'find_gcd(7, 20)', expectedValue: '1' }
  - { testCode: 'find_gcd(9, 9)', expectedValue: '9', isHidden: true }
  - { testCode: 'find_gcd(5, 35)', expectedValue: '5', isHidden: true }
  - { testCode: 'find_gcd(84000000000, 36000000000)', expectedValue: '12000000000', isHidden: true }
  - { description: Doesn't use the `math` module, forbids: [module:math] }

title: Prime factors
kind: write
difficulty: medium
isClassic: true
lessonId: parameters-and-return
estMinutes: 10
task: |
  Return the prime numbers that multiply together to make a number.

  A prime is a whole number above 1 that only 1 and itself divide exactly. Every other whole number above 1 is built from primes: 60 is 2 × 2 × 3 × 5.

  Define `get_factors(number)`, for a whole number of 1 or more. Return a list of its prime factors, smallest first, with each as many times as it's needed. For `1`, return `[]`. We also try a huge number that has only small factors.

  `get_factors(60)` returns `[2, 2, 3, 5]`.
solutionCode: |
  def get_factors(number):
      factors = []
      divisor = 2
      while number > 1:
          if number % divisor == 0:
              factors.append(divisor)
              number //= divisor
          else:
              divisor += 1
      return factors
solutionNote: It needs no test for primes, because 4 can't divide a number that has already lost all its 2s.
wrongAnswers:
  - code: |
      def get_factors(number):
          factors = []
          for divisor in range(2, 100):
              if number % divisor == 0:
                  factors.append(divisor)
                  number //= divisor
          return factors
    message: Each divisor is used only once, so repeated factors are lost. Keep a divisor until it no longer divides the number.
  - code: |
      def get_factors(number):
          factors = []
          divisor = 2
          while number > 1:
              if number % divisor == 0:
                  factors.append(divisor)
                  number /= divisor
              else:
                  divisor += 1
          return factors
    message: Only the huge number fails. Make it smaller with each factor, stop at 1, and keep it whole, because `/` gives a float that loses digits.
hints:
  - What is the smallest number above 1 that divides 60? After dividing by it, what is left to do?
  - Start with a divisor of 2, and loop while the number is more than 1.
  - If the divisor divides the number, append it and divide with `//`. Move to the next divisor only when it doesn't.
cases:
  - { testCode: get_factors(60), expectedValue: '[2, 2, 3, 5]' }
  - { testCode: get_factors(13), expectedValue: '[13]' }
  - { testCode: get_factors(1), expectedValue: '[]', isHidden: true }
  - { testCode: get_factors(2), expectedValue: '[2]', isHidden: true }
  - { testCode: get_factors(8), expectedValue: '[2, 2, 2]', isHidden: true }
  - { testCode: get_factors(4753), expectedValue: '[7, 7, 97]', isHidden: true }
  - { testCode: get_factors(3 ** 40).count(3), expectedValue: '40', isHidden: true }
  - testCode: |
      get_factors(6)
      get_factors(25)
    expectedValue: '[5, 5]'
    isHidden: true

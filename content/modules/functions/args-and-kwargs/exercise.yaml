id: total-the-takeaway
title: Total the takeaway
estMinutes: 4
task: |
  Return the total of any number of prices and named fees.

  A food order has any number of dishes, and any number of named fees.

  Change `total_order` so that it takes the prices of the dishes as positional arguments and the fees as keyword arguments with any names, and returns the sum of them all.

  For example, `total_order(8, 5, delivery=3)` returns `16`. With no arguments, it returns `0`.
starterCode: |
  def total_order(first, second):
      return first + second
solutionCode: |
  def total_order(*prices, **fees):
      total = sum(prices)
      for fee in fees.values():
          total += fee
      return total
solutionNote: The two starred parameters accept any order, even an empty one.
wrongAnswers:
  - code: |
      def total_order(*prices, delivery=0):
          return sum(prices) + delivery
    message: Your function accepts only a fee called `delivery`. The fees can have any names, so you can't list them in the definition.
  - code: |
      def total_order(*prices, **fees):
          total = sum(prices)
          for fee in fees:
              total += fee
          return total
    message: A fee causes a `TypeError`. Looping over a dictionary, or adding it up, uses its keys, and those are the fees' names.
  - code: |
      def total_order(*prices, **fees):
          return sum(prices)
    message: The fees are accepted, but they aren't added to the total.
distractorLines:
  - 'def total_order(**fees, *prices):'
  - '    for fee in fees:'
hints:
  - You need two parameters, one with a single star for the prices and one with two stars for the fees.
  - The prices arrive as a tuple and the fees as a dictionary. The amounts of the fees are its `.values()`.
cases:
  - { testCode: 'total_order(8, 5, delivery=3)', expectedValue: '16' }
  - { testCode: 'total_order(4, 6, 7, 2)', expectedValue: '19' }
  - { testCode: 'total_order(9, tip=2, bag=1)', expectedValue: '12' }
  - { testCode: 'total_order()', expectedValue: '0' }
  - { testCode: 'total_order(service=2, box=2)', expectedValue: '4', isHidden: true }
  - { testCode: 'total_order(5, 5)', expectedValue: '10', isHidden: true }

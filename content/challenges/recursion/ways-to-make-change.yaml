title: Ways to make change
kind: write
difficulty: hard
isClassic: true
lessonId: memoisation
estMinutes: 18
task: |
  Count the different ways to pay an amount with some kinds of coin.

  Define `count_ways(amount, coins)` for this coin change problem. `coins` is a tuple of different values, and you have as many of each as you need. The order of paying doesn't matter, so 1 + 2 and 2 + 1 are one way.

  An amount of 0 has one way: pay nothing. An amount that can't be paid has `0` ways.

  It must be quick even when there are millions of ways, so remember the answers that you've worked out.

  `count_ways(4, (1, 2))` returns `3`, for 2 + 2, 2 + 1 + 1 and 1 + 1 + 1 + 1.
solutionCode: |
  from functools import cache


  @cache
  def count_ways(amount, coins):
      if amount == 0:
          return 1
      if amount < 0 or not coins:
          return 0
      rest = amount - coins[0]
      return (
          count_ways(rest, coins)
          + count_ways(amount, coins[1:])
      )
solutionNote: Every way either uses the first coin or never uses it, so no way is counted twice.
wrongAnswers:
  - code: |
      from functools import cache


      @cache
      def count_ways(amount, coins):
          if amount == 0:
              return 1
          total = 0
          for coin in coins:
              if coin <= amount:
                  total += count_ways(amount - coin, coins)
          return total
    message: The same coins in a different order are counted again. Once you've finished with a kind of coin, don't go back to it.
  - code: |
      def count_ways(amount, coins):
          if amount == 0:
              return 1
          if amount < 0 or not coins:
              return 0
          rest = amount - coins[0]
          return (
              count_ways(rest, coins)
              + count_ways(amount, coins[1:])
          )
    message: Small amounts work, but a large one takes too long. The same amount and coins are being worked out again and again.
hints:
  - 'Split the ways into two groups: those that use the first coin at least once, and those that never use it.'
  - The first group has a smaller amount and the same coins. The second has the same amount and `coins[1:]`.
  - Stop when the amount is 0, when it's below 0, or when no coins are left. `@cache` remembers the answers.
cases:
  - { testCode: 'count_ways(4, (1, 2))', expectedValue: '3' }
  - { testCode: 'count_ways(7, (2, 4))', expectedValue: '0' }
  - { testCode: 'count_ways(0, (5, 10))', expectedValue: '1', isHidden: true }
  - { testCode: 'count_ways(11, (5, 1, 2))', expectedValue: '11', isHidden: true }
  - testCode: count_ways(6, (1, 2)), count_ways(6, (3, 4))
    expectedValue: (4, 1)
    isHidden: true
  - { testCode: 'count_ways(200, tuple(range(5, 21)))', expectedValue: '81372239', isHidden: true }
equivalentMutants:
  - from: 'if amount < 0 or not coins:'
    to: 'if amount <= 0 or not coins:'
    reason: An amount of 0 has already returned.
  - from: 'if amount < 0 or not coins:'
    to: 'if amount < 1 or not coins:'
    reason: An amount of 0 has already returned.
  - from: 'if amount < 0 or not coins:'
    to: 'if amount < -1 or not coins:'
    reason: An amount of -1 can never reach 0, so its further calls add up to 0.

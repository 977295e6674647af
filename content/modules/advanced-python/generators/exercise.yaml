id: keep-a-running-total
title: Keep a running total
estMinutes: 3
task: |
  Write a generator that yields a running total.

  A shop's checkout shows the total so far each time an item is scanned. Write `generate_totals` as a generator function that yields the running total after each price.

  The prices 2, 5 and 1 give 2, 7 and 8. It should take each price only when the next total is asked for.
starterCode: |
  def generate_totals(prices):
      pass
solutionCode: |
  def generate_totals(prices):
      total = 0
      for price in prices:
          total += price
          yield total
solutionNote: The generator pauses after each price and remembers its total, so it needs no list.
wrongAnswers:
  - code: |
      def generate_totals(prices):
          total = 0
          for price in prices:
              total += price
          yield total
    message: Only the final total comes out. A generator gives one value each time it reaches `yield`, and yours reaches it once.
  - code: |
      def generate_totals(prices):
          totals = []
          total = 0
          for price in prices:
              total += price
              totals.append(total)
          return totals
    message: The totals are right, but they come all at once in a list. `next()` needs them one at a time, from a generator.
distractorLines:
  - '        return total'
  - '        yield price'
hints:
  - Start a total at 0 before the loop. The generator remembers it between pauses.
  - Put `yield` inside the loop, right after you add each price.
cases:
  - testCode: list(generate_totals([2, 5, 1]))
    expectedValue: '[2, 7, 8]'
  - testCode: list(generate_totals([]))
    expectedValue: '[]'
  - testCode: |
      belt = iter([4, 6, 9])
      till = generate_totals(belt)
      (next(till), next(till), list(belt))
    expectedValue: (4, 10, [9])
  - testCode: |
      list(generate_totals([5]))
      list(generate_totals([3, 0, 3]))
    expectedValue: '[3, 3, 6]'
    isHidden: true
  - { description: 'Has a generator function', requiresAnyOf: [yield] }

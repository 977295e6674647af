id: find-the-trending-drink
title: What is trending?
estMinutes: 4
task: |
  Return the most common drink among the latest orders.

  A café's screen shows what is popular right now. `orders` is a list of drinks, oldest first.

  Finish `find_trend(orders, size)`. Looking only at the last `size` orders, it should return a tuple of the most common drink and its count, such as `("mocha", 2)`. There is always at least one order to look at, and never a tie for first place.
starterCode: |
  from collections import Counter, deque


  def find_trend(orders, size):
      return (orders[-1], 1)
solutionCode: |
  from collections import Counter, deque


  def find_trend(orders, size):
      last = deque(orders, maxlen=size)
      counts = Counter(last)
      return counts.most_common(1)[0]
solutionNote: The deque keeps only the latest orders and the counter counts them, so no loop is needed.
wrongAnswers:
  - code: |
      from collections import Counter


      def find_trend(orders, size):
          counts = Counter(orders)
          return counts.most_common(1)[0]
    message: You counted every order. Only the last `size` of them show what is popular right now.
  - code: |
      from collections import Counter, deque


      def find_trend(orders, size):
          last = deque(orders, maxlen=size)
          counts = Counter(last)
          return counts.most_common(1)
    message: You return a list with the tuple inside it. `most_common()` gives a list, even for one item.
distractorLines:
  - '    return counts.most_common(1)'
  - '    counts = Counter(orders)'
hints:
  - A deque with `maxlen=size` keeps only the latest orders, and a `Counter` can count what is in it.
  - '`most_common(1)` gives a list with one tuple in it. Take the tuple out with `[0]`.'
cases:
  - testCode: |
      orders = ["tea"] * 4 + ["mocha"] * 2
      find_trend(orders, 3)
    expectedValue: '("mocha", 2)'
  - testCode: |
      orders = ["tea"] * 4 + ["mocha"] * 2
      find_trend(orders, 5)
    expectedValue: '("tea", 3)'
  - { testCode: 'find_trend(["chai"], 10)', expectedValue: '("chai", 1)' }
  - testCode: |
      orders = ["tea", "tea", "cola"]
      find_trend(orders, 4)
    expectedValue: '("tea", 2)'
    isHidden: true
  - testCode: |
      orders = ["chai", "tea", "tea", "cola"]
      find_trend(orders, 4)
    expectedValue: '("tea", 2)'
    isHidden: true
equivalentMutants:
  - from: return counts.most_common(1)[0]
    to: return counts.most_common(2)[0]
    reason: The first entry is the same however many are listed.

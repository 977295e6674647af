title: Nothing in stock
kind: debug
difficulty: easy
lessonId: debugging
estMinutes: 5
task: |
  Find out why the fruit shop says that it sells nothing.

  `get_cost(fruit, count)` should return the cost of that many pieces, so `get_cost("pear", 4)` is `12`. At the moment, every answer is `"Not sold"`.

  That answer is only for a fruit that isn't in `prices`. Any other problem must reach the caller as an exception, such as the `TypeError` for a count of `None`.
starterCode: |
  prices = {"pear": 3, "mango": 5}


  def get_cost(fruit, count):
      try:
          return price[fruit] * count
      except:
          return "Not sold"
solutionCode: |
  prices = {"pear": 3, "mango": 5}


  def get_cost(fruit, count):
      try:
          return prices[fruit] * count
      except KeyError:
          return "Not sold"
solutionNote: The handler names the one exception that it expects, so the next typing mistake will show a traceback.
wrongAnswers:
  - code: |
      prices = {"pear": 3, "mango": 5}


      def get_cost(fruit, count):
          try:
              return price[fruit] * count
          except:
              return "Not sold"
    message: Every fruit still gives `Not sold`. Something else fails first, and the handler hides what it is.
  - code: |
      prices = {"pear": 3, "mango": 5}


      def get_cost(fruit, count):
          try:
              return prices[fruit] * count
          except:
              return "Not sold"
    message: The costs are right now, but a bad count is reported as `Not sold`. The handler still catches too much.
hints:
  - Which exception is really being caught? Nothing on the screen tells you yet.
  - Write `except Exception as error:` for a moment, print `repr(error)`, and call the function.
  - Correct the name that Python complains about. Then catch only the exception that a missing key raises.
cases:
  - { testCode: 'get_cost("pear", 4)', expectedValue: '12' }
  - { testCode: 'get_cost("kiwi", 2)', expectedValue: '"Not sold"' }
  - { testCode: 'get_cost("pear", None)', expectedError: TypeError }
  - { testCode: 'get_cost("mango", 3)', expectedValue: '15', isHidden: true }
  - testCode: 'get_cost("pear", 0)'
    expectedValue: '0'
    isHidden: true

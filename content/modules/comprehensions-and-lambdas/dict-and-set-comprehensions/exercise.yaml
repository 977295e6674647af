id: price-the-sale
title: Price the sale
estMinutes: 3
task: |
  Return the reduced items with their sale prices.

  A shop takes £5 off everything that costs **£20 or more**. `prices` is a dictionary of items and their prices.

  Finish `get_offers` with a dict comprehension. It must return a new dictionary of only the reduced items, each with its sale price. For example, `{"coat": 60, "hat": 12}` gives `{"coat": 55}`.
starterCode: |
  def get_offers(prices):
      return {}
solutionCode: |
  def get_offers(prices):
      pairs = prices.items()
      return {
          item: price - 5
          for item, price in pairs
          if price >= 20
      }
solutionNote: The comprehension builds a new dictionary, so the original prices are safe.
wrongAnswers:
  - code: |
      def get_offers(prices):
          return {
              item: price - 5
              for item, price in prices
              if price >= 20
          }
    message: Looping over a dictionary gives only its keys. Python then tries to unpack the letters of a key into your two names.
  - code: |
      def get_offers(prices):
          pairs = prices.items()
          return {
              item: price - 5
              for item, price in pairs
              if price > 20
          }
    message: An item that costs exactly £20 is left out. It's in the sale too.
distractorLines:
  - '        for item, price in prices'
  - '        price - 5'
hints:
  - Loop over `prices.items()` to get each item together with its price.
  - 'Put `item: price - 5` before the `for`, and `if price >= 20` at the end.'
cases:
  - { testCode: 'get_offers({"coat": 60, "hat": 12})', expectedValue: '{"coat": 55}' }
  - { testCode: 'get_offers({"bag": 20, "belt": 24})', expectedValue: '{"bag": 15, "belt": 19}' }
  - { testCode: 'get_offers({"socks": 19})', expectedValue: '{}' }
  - testCode: |
      shop = {"boots": 45, "cap": 8}
      get_offers(shop)
      shop
    expectedValue: '{"boots": 45, "cap": 8}'
    isHidden: true
  - testCode: 'get_offers({"scarf": 19.99})'
    expectedValue: '{}'
    isHidden: true
  - { description: Uses a dict comprehension, requiresAnyOf: [dict-comprehension] }

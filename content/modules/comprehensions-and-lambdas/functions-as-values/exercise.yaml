id: stack-the-offers
title: Stack the offers
estMinutes: 4
task: |
  Pass a price through a list of functions, in order.

  A customer has several offers to use on one purchase. `rules` is a list of functions, each of which takes a price and returns a new one.

  Finish `apply_rules` so that it passes `price` through each function in order, and returns the final price. With no rules, the price is unchanged. Keep the two offers as they are.
starterCode: |
  def halve_price(price):
      return price / 2


  def use_voucher(price):
      return price - 3


  def apply_rules(price, rules):
      return price
solutionCode: |
  def halve_price(price):
      return price / 2


  def use_voucher(price):
      return price - 3


  def apply_rules(price, rules):
      for rule in rules:
          price = rule(price)
      return price
solutionNote: The loop knows nothing about the offers, so a new offer works without any change to it.
wrongAnswers:
  - code: |
      def halve_price(price):
          return price / 2


      def use_voucher(price):
          return price - 3


      def apply_rules(price, rules):
          for rule in rules:
              rule(price)
          return price
    message: The price comes back unchanged. A rule returns a new price, and that result is lost unless you keep it.
  - code: |
      def halve_price(price):
          return price / 2


      def use_voucher(price):
          return price - 3


      def apply_rules(price, rules):
          for rule in rules:
              return rule(price)
          return price
    message: Only the first rule is used. A `return` inside the loop ends the function on the first turn.
distractorLines:
  - '        price = rule'
  - '        price = rules(price)'
hints:
  - Loop over `rules`. Each item is a function, so you can call the loop variable.
  - '`price = rule(price)` keeps each result, ready for the next rule. Return `price` after the loop.'
cases:
  - testCode: |
      rules = [halve_price, use_voucher]
      apply_rules(25, rules)
    expectedValue: '9.5'
  - testCode: |
      rules = [use_voucher, halve_price]
      apply_rules(20, rules)
    expectedValue: '8.5'
  - testCode: |
      rules = [use_voucher, round]
      apply_rules(9.8, rules)
    expectedValue: '7'
  - testCode: apply_rules(12, [])
    expectedValue: '12'
  - testCode: |
      rules = [use_voucher, use_voucher, halve_price]
      apply_rules(30, rules)
    expectedValue: '12'
    isHidden: true

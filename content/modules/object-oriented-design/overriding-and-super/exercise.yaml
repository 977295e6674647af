id: add-a-delivery-fee
title: Add a delivery fee
estMinutes: 4
task: |
  Write a subclass that adds a fee to an order's total.

  A restaurant charges extra to deliver. Finish the subclass so that `Delivery(prices, fee)` creates an order with a delivery fee.

  Its `get_total()` returns the total of an ordinary order plus the fee, without changing the `prices` attribute. Let `Order` add up the prices, so that a delivery stays right if `Order` later changes its rule.
starterCode: |
  class Order:
      def __init__(self, prices):
          self.prices = prices

      def get_total(self):
          return sum(self.prices)


  class Delivery(Order):
      pass
solutionCode: |
  class Order:
      def __init__(self, prices):
          self.prices = prices

      def get_total(self):
          return sum(self.prices)


  class Delivery(Order):
      def __init__(self, prices, fee):
          super().__init__(prices)
          self.fee = fee

      def get_total(self):
          total = super().get_total()
          return total + self.fee
solutionNote: Both methods leave the shared work to `super()`, so the rule for adding prices stays in one place.
wrongAnswers:
  - code: |
      class Order:
          def __init__(self, prices):
              self.prices = prices

          def get_total(self):
              return sum(self.prices)


      class Delivery(Order):
          def __init__(self, prices, fee):
              self.fee = fee

          def get_total(self):
              total = super().get_total()
              return total + self.fee
    message: A delivery has no `prices`. When a subclass has its own `__init__`, Python doesn't run the parent's one for you.
  - code: |
      class Order:
          def __init__(self, prices):
              self.prices = prices

          def get_total(self):
              return sum(self.prices)


      class Delivery(Order):
          def __init__(self, prices, fee):
              super().__init__(prices)
              self.fee = fee

          def get_total(self):
              total = sum(self.prices)
              return total + self.fee
    message: "`Delivery` adds up the prices itself, so it doesn't follow when `Order` changes its rule."
distractorLines:
  - '        super().__init__(self, prices)'
hints:
  - Override `__init__`. Pass `prices` to `super().__init__`, and store the fee yourself.
  - Override `get_total` too, and add the fee to the result of `super().get_total()`.
cases:
  - testCode: Delivery([8, 4], 3).get_total()
    expectedValue: '15'
  - testCode: |
      order = Delivery([20], 2)
      (order.get_total(), order.prices)
    expectedValue: (22, [20])
  - testCode: Order([8, 4]).get_total()
    expectedValue: '12'
  - testCode: |
      # Replace the inherited method.
      Order.get_total = lambda self: 50
      Delivery([8, 4], 3).get_total()
    expectedValue: '53'
  - testCode: issubclass(Delivery, Order)
    expectedValue: 'True'
  - testCode: |
      order = Delivery([5], 1)
      (order.get_total(), order.get_total())
    expectedValue: '(6, 6)'
    isHidden: true
  - testCode: |
      order = Delivery([8, 4], 3)
      # Order changes its rule afterwards.
      Order.get_total = lambda self: 20
      order.get_total()
    expectedValue: '23'
    isHidden: true

id: compare-two-couriers
title: Compare delivery prices
estMinutes: 3
task: |
  Import two modules, and return the lower of their prices.

  Two modules, `van.py` and `bike.py`, are already saved beside your program. Each has a function `get_price(kilos)` that returns that delivery company's price for a parcel.

  Import them, and finish `find_best_price(kilos)` so that it returns the lower of the two prices. The companies change their prices, so don't copy their formulas.
starterCode: |
  # Import the two modules here.


  def find_best_price(kilos):
      return 0
solutionCode: |
  import bike
  import van


  def find_best_price(kilos):
      bike_price = bike.get_price(kilos)
      van_price = van.get_price(kilos)
      return min(bike_price, van_price)
solutionNote: Importing the modules whole keeps the two functions apart, and shows whose price is whose.
wrongAnswers:
  - code: |
      from bike import get_price
      from van import get_price


      def find_best_price(kilos):
          bike_price = get_price(kilos)
          van_price = get_price(kilos)
          return min(bike_price, van_price)
    message: You always get the van's price. Both functions are called `get_price`, and one name can refer to only one of them.
  - code: |
      import bike
      import van


      def find_best_price(kilos):
          bike_price = bike.get_price(kilos)
          van_price = van.get_price(kilos)
          return max(bike_price, van_price)
    message: You return the higher of the two prices. The best price is the lower one.
distractorLines:
  - import van.py
  - '    van_price = get_price(kilos)'
hints:
  - A module's name is its file name without `.py`.
  - The two functions share a name, so import the modules whole and call `bike.get_price(kilos)` and `van.get_price(kilos)`.
cases:
  - files:
      bike.py: "def get_price(kilos):\n    return kilos * 3\n"
      van.py: "def get_price(kilos):\n    return kilos + 10\n"
    testCode: find_best_price(2)
    expectedValue: '6'
  - files:
      bike.py: "def get_price(kilos):\n    return kilos * 3\n"
      van.py: "def get_price(kilos):\n    return kilos + 10\n"
    testCode: find_best_price(20)
    expectedValue: '30'
  - files:
      bike.py: "def get_price(kilos):\n    return kilos * 4 + 1\n"
      van.py: "def get_price(kilos):\n    return 7\n"
    testCode: find_best_price(2)
    expectedValue: '7'
  - files:
      bike.py: "def get_price(kilos):\n    return 4\n"
      van.py: "def get_price(kilos):\n    return kilos * 2\n"
    testCode: (find_best_price(5), find_best_price(2))
    expectedValue: (4, 4)
    isHidden: true

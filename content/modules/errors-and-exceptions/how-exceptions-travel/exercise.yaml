id: trace-the-missing-fare
title: Trace the missing fare
estMinutes: 3
task: |
  Find where a `KeyError` really starts, and fix it there.

  The ticket code `"2x3"` means zone 2, for 3 passengers. `price_ticket("2x3")` should return `15`, but it ends in a `KeyError` inside `get_fare`.

  Follow the bad value back and repair the line that passes it on. Leave `fares` and `get_fare` as they are: a zone that does not exist must still give a `KeyError`.
starterCode: |
  fares = {1: 3, 2: 5, 3: 8}


  def get_fare(zone):
      return fares[zone]


  def price_ticket(code):
      zone, count = code.split("x")
      fare = get_fare(zone)
      return fare * int(count)
solutionCode: |
  fares = {1: 3, 2: 5, 3: 8}


  def get_fare(zone):
      return fares[zone]


  def price_ticket(code):
      zone, count = code.split("x")
      fare = get_fare(int(zone))
      return fare * int(count)
solutionNote: It repairs the value where it goes wrong, so a zone that doesn't exist still raises an error.
wrongAnswers:
  - code: |
      fares = {1: 3, 2: 5, 3: 8}


      def get_fare(zone):
          return fares.get(zone, 0)


      def price_ticket(code):
          zone, count = code.split("x")
          fare = get_fare(zone)
          return fare * int(count)
    message: "The error has gone, but now every ticket is free. A default only hides the problem: the zone still doesn't match any key."
  - code: |
      fares = {1: 3, 2: 5, 3: 8}


      def get_fare(zone):
          return fares[int(zone)]


      def price_ticket(code):
          zone, count = code.split("x")
          fare = get_fare(zone)
          return fare * int(count)
    message: The price is right, but `get_fare` now accepts a string. Leave it as it was, and repair the line that passes the string on.
distractorLines:
  - '    fare = int(get_fare(zone))'
hints:
  - The error names the key `'2'`, with quotation marks. What type are the keys of `fares`?
  - '`split` gives strings. Convert `zone` with `int()` before it goes into `get_fare`.'
cases:
  - { testCode: 'price_ticket("2x3")', expectedValue: '15' }
  - { testCode: 'price_ticket("3x10")', expectedValue: '80' }
  - { testCode: 'get_fare(1)', expectedValue: '3' }
  - { testCode: 'price_ticket("9x1")', expectedError: KeyError }
  - { testCode: 'price_ticket("1x2")', expectedValue: '6', isHidden: true }
  - { testCode: 'get_fare("1")', expectedError: KeyError, isHidden: true }
  - testCode: 'price_ticket("12x1")'
    expectedError: KeyError
    isHidden: true

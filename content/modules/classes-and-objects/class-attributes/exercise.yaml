id: number-the-raffle-tickets
title: Number the tickets
estMinutes: 3
task: |
  Give each new ticket the next number.

  Tickets for a prize game are numbered 1, 2, 3 and so on, in the order in which they are sold.

  Give `Ticket` a class attribute `sold` that starts at `0` and counts the tickets created. Give each new ticket an attribute `number` that keeps its own number.
starterCode: |
  class Ticket:
      def __init__(self, buyer):
          self.buyer = buyer
solutionCode: |
  class Ticket:
      sold = 0

      def __init__(self, buyer):
          self.buyer = buyer
          Ticket.sold += 1
          self.number = Ticket.sold
solutionNote: The count belongs to the class and the number belongs to the ticket, so each is stored where it's needed.
wrongAnswers:
  - code: |
      class Ticket:
          sold = 0

          def __init__(self, buyer):
              self.buyer = buyer
              self.sold += 1
              self.number = self.sold
    message: Every ticket gets the same number, and the shared count never moves. Assigning through `self` creates an attribute on that one ticket.
  - code: |
      class Ticket:
          sold = 1

          def __init__(self, buyer):
              self.buyer = buyer
              Ticket.sold += 1
              self.number = Ticket.sold
    message: The count says that one ticket is sold before any has been created. That would make the first ticket number 2.
  - code: |
      class Ticket:
          sold = 0

          def __init__(self, buyer):
              self.buyer = buyer
              self.number = Ticket.sold
              Ticket.sold += 1
    message: The count is right, but every number is 1 too small. The first ticket should be number 1.
distractorLines:
  - '        self.sold += 1'
hints:
  - Put `sold = 0` in the class's block, outside `__init__`.
  - In `__init__`, add 1 to `Ticket.sold`. Assigning to `self.sold` would leave the shared count at 0.
  - After you've added to the count, store it in `self.number`.
cases:
  - { testCode: Ticket.sold, expectedValue: '0' }
  - testCode: |
      before = Ticket.sold
      Ticket("Ana")
      Ticket("Ben")
      Ticket("Cleo")
      Ticket.sold - before
    expectedValue: '3'
  - testCode: |
      Ticket.sold = 0
      ana = Ticket("Ana")
      ben = Ticket("Ben")
      (ana.number, ben.number)
    expectedValue: (1, 2)
  - testCode: |
      Ticket.sold = 99
      dev = Ticket("Dev")
      (dev.buyer, dev.number)
    expectedValue: '("Dev", 100)'

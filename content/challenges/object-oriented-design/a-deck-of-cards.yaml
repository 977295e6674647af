title: A deck of cards
kind: write
difficulty: easy
lessonId: special-methods
estMinutes: 8
task: |
  Make a deck of cards that works with `len`, indexes and `in`.

  Define a class `Deck`, created from a string of ranks and a string of suits. It has one card for each pair, written as the rank and then the suit. All the cards of the first suit come first.

  So `Deck("AKQ", "HS")` holds `"AH"`, `"KH"`, `"QH"`, `"AS"`, `"KS"` and `"QS"`.

  `len(deck)`, `deck[0]`, `deck[-1]`, `"KS" in deck` and a `for` loop should all work as they do for a list of those cards. Once indexes work like a list's, Python can do the last two by itself.
solutionCode: |
  class Deck:
      def __init__(self, ranks, suits):
          self.cards = [
              rank + suit
              for suit in suits
              for rank in ranks
          ]

      def __len__(self):
          return len(self.cards)

      def __getitem__(self, index):
          return self.cards[index]
solutionNote: Both methods pass the work to a list, which already knows about negative indexes and when to raise `IndexError`.
wrongAnswers:
  - code: |
      class Deck:
          def __init__(self, ranks, suits):
              self.cards = [
                  rank + suit
                  for rank in ranks
                  for suit in suits
              ]

          def __len__(self):
              return len(self.cards)

          def __getitem__(self, index):
              return self.cards[index]
    message: The cards are grouped by rank, not by suit. The outer loop is the one that changes most slowly.
  - code: |
      class Deck:
          def __init__(self, ranks, suits):
              self.cards = [
                  suit + rank
                  for suit in suits
                  for rank in ranks
              ]

          def __len__(self):
              return len(self.cards)

          def __getitem__(self, index):
              return self.cards[index]
    message: Each card is written backwards. The rank comes before the suit.
hints:
  - Which special methods does Python call for `len(deck)` and `deck[0]`?
  - Build a list of the cards in `__init__`, with the loop over the suits on the outside.
  - '`__len__` returns the length of your list, and `__getitem__` returns its item at the given index.'
cases:
  - testCode: |
      deck = Deck("AKQ", "HS")
      (len(deck), deck[1], deck[-1])
    expectedValue: '(6, "KH", "QS")'
  - testCode: |
      deck = Deck("AKQ", "HS")
      ("KS" in deck, "KD" in deck)
    expectedValue: '(True, False)'
  - testCode: list(Deck("23", "CD"))
    expectedValue: '["2C", "3C", "2D", "3D"]'
    isHidden: true
  - { testCode: 'Deck("A", "H")[1]', expectedError: IndexError, isHidden: true }
  - testCode: |
      small = Deck("A", "H")
      full = Deck("A23456789TJQK", "CDHS")
      (len(small), len(full))
    expectedValue: '(1, 52)'
    isHidden: true

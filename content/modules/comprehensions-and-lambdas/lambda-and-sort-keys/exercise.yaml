id: rank-the-hotels
title: Rank the hotels
estMinutes: 4
task: |
  Sort hotels by most stars, and then by lowest price.

  Each hotel is a tuple of its name, stars and price, such as `("Crown", 4, 90)`.

  Change `rank_hotels` so that it returns a list of the same tuples with the **most stars first**. Among hotels with the same number of stars, the **cheapest** comes first.
starterCode: |
  def rank_hotels(hotels):
      return sorted(hotels)
solutionCode: |
  def rank_hotels(hotels):
      return sorted(
          hotels,
          key=lambda h: (-h[1], h[2]),
      )
solutionNote: The minus sign reverses only the stars, so one sort follows both rules.
wrongAnswers:
  - code: |
      def rank_hotels(hotels):
          return sorted(
              hotels,
              key=lambda h: (h[1], h[2]),
              reverse=True,
          )
    message: The stars are in the right order, but the most expensive hotel comes first among equals. Reversing a sort reverses every part of its key.
  - code: |
      def rank_hotels(hotels):
          return sorted(
              hotels,
              key=lambda h: -h[1],
          )
    message: Hotels with the same stars stay in their old order. The key needs a second part for the price.
distractorLines:
  - '        key=lambda h: (h[2], -h[1]),'
  - '        key=(-h[1], h[2]),'
hints:
  - Give `sorted` a `key` that returns a tuple, with the main rule first. The stars are at index 1 and the price is at index 2.
  - A minus sign in front of the stars puts the largest first, and leaves the prices running from low to high.
cases:
  - testCode: |
      rank_hotels([
          ("Bell", 3, 60),
          ("Crown", 4, 90),
      ])
    expectedValue: '[("Crown", 4, 90), ("Bell", 3, 60)]'
  - testCode: |
      rank_hotels([
          ("Mill", 4, 95),
          ("Swan", 4, 70),
          ("Park", 5, 150),
          ("Vine", 4, 80),
      ])
    expectedValue: '[("Park", 5, 150), ("Swan", 4, 70), ("Vine", 4, 80), ("Mill", 4, 95)]'
  - testCode: rank_hotels([])
    expectedValue: '[]'
  - testCode: |
      rank_hotels([
          ("Dune", 2, 120),
          ("Lake", 5, 80),
          ("Fern", 3, 40),
      ])
    expectedValue: '[("Lake", 5, 80), ("Fern", 3, 40), ("Dune", 2, 120)]'
    isHidden: true
  - testCode: |
      rank_hotels([
          ("Barn", 4, 35),
          ("Royal", 5, 1200),
      ])
    expectedValue: '[("Royal", 5, 1200), ("Barn", 4, 35)]'
    isHidden: true

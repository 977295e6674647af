title: Pythagorean triples
kind: write
difficulty: hard
lessonId: list-comprehensions
estMinutes: 12
task: |
  Find every right-angled triangle whose sides are small whole numbers.

  Builders make a square corner with a rope triangle of sides 3, 4 and 5. It works for any sides where `a * a + b * b` equals `c * c`.

  Define `find_triples(limit)` with a list comprehension. It returns every such tuple `(a, b, c)` with `0 < a < b < c`, where `c` is at most `limit`. Order them by `c`, and then by `a`. The limit is at most 30.

  A comprehension can have several `for` parts. They work like nested loops, with the outer loop first.

  `find_triples(10)` returns `[(3, 4, 5), (6, 8, 10)]`.
solutionCode: |
  def find_triples(limit):
      return [
          (a, b, c)
          for c in range(limit + 1)
          for a in range(c)
          for b in range(a, c)
          if a * a + b * b == c * c
      ]
solutionNote: Each range depends on the loops before it, so every triangle is found once and is already in the right order.
wrongAnswers:
  - code: |
      def find_triples(limit):
          return [
              (a, b, c)
              for c in range(limit + 1)
              for a in range(c)
              for b in range(c)
              if a * a + b * b == c * c
          ]
    message: Each triangle appears twice, with `a` and `b` swapped. Keep only the one in which `a` is smaller.
  - code: |
      def find_triples(limit):
          return [
              (a, b, c)
              for c in range(limit)
              for a in range(c)
              for b in range(a, c)
              if a * a + b * b == c * c
          ]
    message: A triangle whose longest side equals the limit is missing. `range` stops before its end.
  - code: |
      def find_triples(limit):
          return [
              (a, b, c)
              for a in range(1, limit)
              for b in range(a, limit)
              for c in range(b, limit + 1)
              if a * a + b * b == c * c
          ]
    message: You find the right triangles, but not in the order of `c`. The first `for` decides the main order.
hints:
  - Think of three nested loops and an `if`. Which side must the outer loop choose, to give the right order?
  - A later `for` can use the variable of an earlier one in its `range`.
  - Choose `c` first, then an `a` below `c`, and then a `b` between them. The `if` comes last.
cases:
  - { testCode: find_triples(10), expectedValue: '[(3, 4, 5), (6, 8, 10)]' }
  - { testCode: find_triples(4), expectedValue: '[]' }
  - { testCode: find_triples(5), expectedValue: '[(3, 4, 5)]', isHidden: true }
  - testCode: find_triples(25)
    expectedValue: '[(3, 4, 5), (6, 8, 10), (5, 12, 13), (9, 12, 15), (8, 15, 17), (12, 16, 20), (7, 24, 25), (15, 20, 25)]'
    isHidden: true
  - { description: Uses a list comprehension, requiresAnyOf: [list-comprehension] }

order: 8
topic: Simulations
examples:
  - id: two-dice
    title: A thousand dice rolls
    summary: Try 20 rolls, then 20,000, and watch the shape settle.
    code: |
      from collections import Counter
      from random import randint

      rolls = 1000
      totals = Counter(
          randint(1, 6) + randint(1, 6)
          for _ in range(rolls)
      )

      top = max(totals.values())
      for total in range(2, 13):
          size = totals[total] * 28 // top
          print(f"{total:2} |" + "#" * size)
    outputPattern: ([ 1]\d \|#{0,28}\n){11}

  - id: shared-birthdays
    title: Shared birthdays
    summary: Invite more guests until a shared birthday is almost certain.
    code: |
      from random import choices

      guests = 23
      parties = 2000
      year = range(365)

      matches = 0
      for _ in range(parties):
          days = choices(year, k=guests)
          if len(set(days)) < guests:
              matches += 1

      share = matches / parties
      print(f"With {guests} guests, two")
      print("shared a birthday at")
      print(f"{share:.0%} of the parties.")
    outputPattern: With 23 guests, two\nshared a birthday at\n\d\d% of the parties\.

  - id: game-of-life
    title: The Game of Life
    summary: Watch a glider crawl, then add one cell and see what becomes of it.
    code: |
      from collections import Counter

      cells = {
          (1, 0), (2, 1),
          (0, 2), (1, 2), (2, 2),
      }

      def evolve_cells(cells):
          counts = Counter(
              (x + dx, y + dy)
              for x, y in cells
              for dx in (-1, 0, 1)
              for dy in (-1, 0, 1)
              if dx or dy
          )
          return {
              cell
              for cell, n in counts.items()
              if n == 3
              or (n == 2 and cell in cells)
          }

      for generation in range(5):
          print("Generation", generation)
          for y in range(4):
              for x in range(8):
                  mark = "."
                  if (x, y) in cells:
                      mark = "#"
                  print(mark, end=" ")
              print()
          cells = evolve_cells(cells)
    expectedOutput: |
      Generation 0
      . # . . . . . .
      . . # . . . . .
      # # # . . . . .
      . . . . . . . .
      Generation 1
      . . . . . . . .
      # . # . . . . .
      . # # . . . . .
      . # . . . . . .
      Generation 2
      . . . . . . . .
      . . # . . . . .
      # . # . . . . .
      . # # . . . . .
      Generation 3
      . . . . . . . .
      . # . . . . . .
      . . # # . . . .
      . # # . . . . .
      Generation 4
      . . . . . . . .
      . . # . . . . .
      . . . # . . . .
      . # # # . . . .

  - id: pocket-pet
    title: Pocket pet
    summary: Plan your pet's day, or teach it a new method such as take_nap.
    code: |
      class Pet:
          def __init__(self, name):
              self.name = name
              self.energy = 3

          def show_mood(self, news):
              face = "(=^.^=)"
              if self.energy < 2:
                  face = "(=-.-=)"
              print(face, self.name, news)

          def eat_food(self, food):
              self.energy += 3
              self.show_mood(f"eats {food}")

          def chase_toy(self, toy):
              if self.energy < 2:
                  self.show_mood("yawns")
                  return
              self.show_mood(f"hunts {toy}")
              self.energy -= 2

      pet = Pet("Pickle")
      pet.chase_toy("a sock")
      pet.chase_toy("a ball")
      pet.eat_food("sardines")
      pet.chase_toy("a ball")
    expectedOutput: |
      (=^.^=) Pickle hunts a sock
      (=-.-=) Pickle yawns
      (=^.^=) Pickle eats sardines
      (=^.^=) Pickle hunts a ball

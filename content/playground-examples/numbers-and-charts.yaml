order: 6
topic: Numbers and charts
examples:
  - id: snack-chart
    title: Bar chart
    summary: Rig the vote, or chart something from your own week.
    code: |
      votes = {
          "Crisps": 14,
          "Mango": 9,
          "Flapjack": 21,
          "Celery": 1,
      }

      top = max(votes.values())
      for snack, count in votes.items():
          size = round(count / top * 20)
          bar = "#" * size
          print(f"{snack:9}{bar} {count}")
    expectedOutput: |
      Crisps   ############# 14
      Mango    ######### 9
      Flapjack #################### 21
      Celery   # 1

  - id: fold-to-the-moon
    title: Fold your way to the Moon
    summary: Guess the number of folds first, then add the Sun at 150 billion metres.
    code: |
      # Each fold doubles the paper.
      thickness = 0.0001  # metres
      heights = {
          "A giraffe": 5,
          "Everest": 8_849,
          "Space": 100_000,
          "The Moon": 384_400_000,
      }

      folds = 0
      for name, height in heights.items():
          while thickness < height:
              thickness *= 2
              folds += 1
          print(f"{name:10} {folds} folds")
    expectedOutput: |
      A giraffe  16 folds
      Everest    27 folds
      Space      30 folds
      The Moon   42 folds

  - id: prime-map
    title: A map of the primes
    summary: Change the number of columns to 6 and watch the primes line up.
    code: |
      columns = 10

      def is_prime(number):
          for divisor in range(2, number):
              if number % divisor == 0:
                  return False
          return number > 1

      for number in range(1, 91):
          if is_prime(number):
              print(f"{number:3}", end="")
          else:
              print("  .", end="")
          if number % columns == 0:
              print()
    expectedOutput: |2
        .  2  3  .  5  .  7  .  .  .
       11  . 13  .  .  . 17  . 19  .
        .  . 23  .  .  .  .  . 29  .
       31  .  .  .  .  . 37  .  .  .
       41  . 43  .  .  . 47  .  .  .
        .  . 53  .  .  .  .  . 59  .
       61  .  .  .  .  . 67  .  .  .
       71  . 73  .  .  .  .  . 79  .
        .  . 83  .  .  .  .  . 89  .

  - id: hailstone-numbers
    title: Hailstone numbers
    summary: Every start ever tried falls to 1 in the end. Try 27 for a wild ride.
    code: |
      number = 7
      steps = 0

      while number > 1:
          if number % 2 == 0:
              number //= 2
          else:
              number = number * 3 + 1
          steps += 1
          bar = "o" * min(number // 2, 28)
          print(f"{number:5} |{bar}")

      print("Landed after", steps, "steps")
    expectedOutput: |2
         22 |ooooooooooo
         11 |ooooo
         34 |ooooooooooooooooo
         17 |oooooooo
         52 |oooooooooooooooooooooooooo
         26 |ooooooooooooo
         13 |oooooo
         40 |oooooooooooooooooooo
         20 |oooooooooo
         10 |ooooo
          5 |oo
         16 |oooooooo
          8 |oooo
          4 |oo
          2 |o
          1 |
      Landed after 16 steps

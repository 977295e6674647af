sections:
  - id: for
    title: for and range
    rows:
      - id: for
        code: |
          for letter in "Jo":
              print(letter)
        output: |
          J
          o
        explanation: A `for` loop runs its body once for each item, here each character of a string.
        lessonId: for-and-range
      - id: range
        code: |
          for n in range(3):
              print(n, end=" ")
        output: 0 1 2
        explanation: Repeats 3 times, counting from 0.
        lessonId: for-and-range
      - id: range-start
        code: |
          for n in range(1, 6):
              print(n, end=" ")
        output: 1 2 3 4 5
        explanation: Counts from 1 to 5. The stop, 6, is left out.
        lessonId: for-and-range
      - id: range-step
        code: |
          for n in range(0, 10, 2):
              print(n, end=" ")
        output: 0 2 4 6 8
        explanation: The third argument is the step. This counts in twos, giving even numbers.
        lessonId: for-and-range
      - id: count-down
        code: |
          for n in range(3, 0, -1):
              print(n, end=" ")
        output: 3 2 1
        explanation: A negative step counts down, or backwards.
        lessonId: for-and-range
      - id: repeat
        code: |
          for _ in range(2):
              print("Knock")
        output: |
          Knock
          Knock
        explanation: To repeat something without using the number, name the loop variable `_`.
        lessonId: for-and-range
      - id: indexes
        code: |
          name = "Jo"
          for i in range(len(name)):
              print(i, name[i])
        output: |
          0 J
          1 o
        explanation: Loops over the indexes of a string.
        lessonId: for-and-range
    traps:
      - text: A range never includes its stop, which causes off-by-one errors. To count from 1 to `n`, write `range(1, n + 1)`.
        proof:
          code: list(range(1, 3))
          value: '[1, 2]'
      - text: '`range(3, 0)` is empty, so the body never runs. Counting down needs a negative step.'
        proof:
          code: list(range(3, 0))
          value: '[]'

  - id: while
    title: while
    rows:
      - id: while
        code: |
          seconds = 3
          while seconds > 0:
              print(seconds, end=" ")
              seconds -= 1
        output: 3 2 1
        explanation: A `while` loop repeats as long as its condition is true.
        lessonId: while-loops
      - id: until
        code: |
          size = 1
          while size < 100:
              size *= 2
        variables: { size: '128' }
        explanation: To repeat until you reach a goal, loop while you haven't reached it.
        lessonId: while-loops
      - id: validate-input
        code: |
          text = input("Age? ")
          while not text.isdigit():
              text = input("Digits: ")
        stdin: |
          ten
          10
        output: |
          Age? ten
          Digits: 10
        explanation: 'Validates input: keeps asking until the answer is a whole number.'
        lessonId: while-loops
    traps:
      - text: If nothing makes the condition false, and there's no `break`, you have an infinite loop. Check that the body changes the variable that you test.
      - text: The condition is tested only at the top. If it becomes false in the middle, the rest of the body still runs.
        proof:
          code: |
            n = 1
            while n > 0:
                n -= 1
                print(n)
          output: '0'

  - id: break-and-continue
    title: break and continue
    rows:
      - id: break
        code: |
          for n in range(1, 6):
              if n == 3:
                  break
              print(n, end=" ")
        output: 1 2
        explanation: '`break` stops the loop early, and exits it at once.'
        lessonId: break-and-continue
      - id: continue
        code: |
          for n in range(1, 6):
              if n == 3:
                  continue
              print(n, end=" ")
        output: 1 2 4 5
        explanation: '`continue` skips the rest of this iteration, and goes to the next.'
        lessonId: break-and-continue
      - id: while-true
        code: |
          while True:
              item = input("Pack: ")
              if item == "done":
                  break
        stdin: |
          map
          done
        output: |
          Pack: map
          Pack: done
        explanation: '`while True` repeats until a `break`. Use it where other languages use do-while.'
        lessonId: break-and-continue
      - id: else
        code: |
          for character in "sunny":
              if character.isdigit():
                  break
          else:
              print("No digit")
        output: No digit
        explanation: A loop's `else` runs only if the loop ends without a `break`.
        lessonId: break-and-continue
    traps:
      - text: In a `while` loop, `continue` can skip the line that updates your counter. The loop may then never end.

  - id: nested
    title: Nested loops
    rows:
      - id: nested
        code: |
          for row in "AB":
              for seat in "12":
                  print(row + seat)
        output: |
          A1
          A2
          B1
          B2
        explanation: 'Gives every combination: the inner loop runs in full for each outer item.'
        lessonId: nested-loops
      - id: grid
        code: |
          for row in range(1, 4):
              for n in range(1, 4):
                  print(row * n, end=" ")
              print()
        output: |
          1 2 3
          2 4 6
          3 6 9
        explanation: Prints a grid, here a multiplication table. The empty `print()` ends each row.
        lessonId: nested-loops
      - id: triangle
        code: |
          for row in range(1, 4):
              for _ in range(row):
                  print("*", end="")
              print()
        output: |
          *
          **
          ***
        explanation: Prints a triangle pattern of stars. The inner range grows with each row.
        lessonId: nested-loops
      - id: pairs
        code: |
          for a in range(1, 4):
              for b in range(a + 1, 4):
                  print(a, "v", b)
        output: |
          1 v 2
          1 v 3
          2 v 3
        explanation: Visits each pair once, by starting the inner range after the outer number.
        lessonId: nested-loops
    traps:
      - text: '`break` leaves only the innermost loop. The outer loop continues.'
        proof:
          code: |
            for row in "AB":
                for seat in "12":
                    break
                print(row)
          output: |
            A
            B

  - id: patterns
    title: Loop patterns
    rows:
      - id: total
        code: |
          total = 0
          for n in range(1, 5):
              total += n
        variables: { total: '10' }
        explanation: 'A running total, or accumulator: start at 0, and add each number.'
        lessonId: loop-patterns
      - id: sum
        code: sum(range(1, 101))
        value: '5050'
        explanation: '`sum` adds up the numbers from 1 to 100, with no loop to write.'
        lessonId: loop-patterns
      - id: product
        code: |
          product = 1
          for n in range(1, 5):
              product *= n
        variables: { product: '24' }
        explanation: To multiply numbers together, start at 1. This is the factorial of 4.
        lessonId: loop-patterns
      - id: count
        code: |
          count = 0
          for letter in "banana":
              if letter in "aeiou":
                  count += 1
        variables: { count: '3' }
        explanation: A counter adds 1 for each item that passes a test. This counts vowels.
        lessonId: loop-patterns
      - id: largest
        code: |
          largest = 0
          for digit in "2941":
              if int(digit) > largest:
                  largest = int(digit)
        variables: { largest: '9' }
        explanation: Finds the largest value by keeping the best so far.
        lessonId: loop-patterns
      - id: build-string
        code: |
          digits = ""
          for character in "(01) 23":
              if character.isdigit():
                  digits += character
        variables: { digits: "'0123'" }
        explanation: Builds a new string from the characters that pass a test.
        lessonId: loop-patterns
      - id: digit-sum
        code: |
          number = 472
          total = 0
          while number > 0:
              total += number % 10
              number //= 10
        variables: { total: '13' }
        explanation: "The sum of a number's digits: take the last digit, then remove it."
        lessonId: loop-patterns
    traps:
      - text: Put `total = 0` before the loop. Inside it, every iteration starts again from 0, and only the last item counts.
        proof:
          code: |
            for n in range(1, 5):
                total = 0
                total += n
          variables: { total: '4' }
      - text: Starting `largest` at 0 fails when all the values are negative. Start with the first real value instead.
        proof:
          code: |
            largest = 0
            for n in range(-5, -2):
                if n > largest:
                    largest = n
          variables: { largest: '0' }

sections:
  - id: patterns
    title: Recursive patterns
    rows:
      - id: base-case
        code: |
          def count_tins(rows):
              if rows == 0:  # base case
                  return 0
              rest = count_tins(rows - 1)
              return rows + rest

          count_tins(4)
        value: '10'
        explanation: A recursive function calls itself on a smaller problem, until it reaches the base case.
        lessonId: thinking-recursively
      - id: factorial
        code: |
          def get_factorial(n):
              if n <= 1:
                  return 1
              rest = get_factorial(n - 1)
              return n * rest

          get_factorial(5)
        value: '120'
        explanation: The factorial of `n` is `n` times the factorial of `n - 1`.
        lessonId: thinking-recursively
      - id: sum-list
        code: |
          def sum_list(a):
              if not a:
                  return 0
              rest = sum_list(a[1:])
              return a[0] + rest

          sum_list([4, 3, 5])
        value: '12'
        explanation: The sum of a list is its first item plus the sum of the rest.
        lessonId: thinking-recursively
      - id: reverse-string
        code: |
          def reverse_text(s):
              if s == "":
                  return ""
              rest = reverse_text(s[1:])
              return rest + s[0]

          reverse_text("stop")
        value: "'pots'"
        explanation: 'Reverses a string: reverse the rest, then put the first character last.'
        lessonId: thinking-recursively
      - id: palindrome
        code: |
          def is_palindrome(s):
              if len(s) < 2:
                  return True
              if s[0] != s[-1]:
                  return False
              middle = s[1:-1]
              return is_palindrome(middle)

          is_palindrome("level")
        value: 'True'
        explanation: A palindrome has matching ends, and a smaller palindrome between them.
        lessonId: thinking-recursively
      - id: gcd
        code: |
          def find_gcd(a, b):
              if b == 0:
                  return a
              return find_gcd(b, a % b)

          find_gcd(18, 12)
        value: '6'
        explanation: Euclid's algorithm finds the greatest common divisor. The remainder shrinks until it's 0.
        lessonId: thinking-recursively
    traps:
      - text: The recursive case needs a `return` too. Without it, the answer is calculated and lost, and the caller gets `None`.
        proof:
          code: |
            def get_factorial(n):
                if n <= 1:
                    return 1
                n * get_factorial(n - 1)

            get_factorial(2)
          value: None

  - id: call-stack
    title: The call stack
    rows:
      - id: before-call
        code: |
          def show_steps(n):
              if n > 0:
                  print(n, end=" ")
                  show_steps(n - 1)

          show_steps(3)
        output: 3 2 1
        explanation: Lines before the recursive call run as the stack grows, so this counts down.
        lessonId: call-stack
      - id: after-call
        code: |
          def show_steps(n):
              if n > 0:
                  show_steps(n - 1)
                  print(n, end=" ")

          show_steps(3)
        output: 1 2 3
        explanation: Lines after the call run on the way back, in reverse order. Each frame keeps its own `n`.
        lessonId: call-stack
      - id: recursion-error
        code: |
          def take_step(n):
              take_step(n - 1)

          take_step(3)
        error: 'RecursionError: maximum recursion depth exceeded'
        explanation: 'Infinite recursion: with no base case, the stack fills up. This is also called stack overflow.'
        lessonId: call-stack
      - id: recursion-limit
        code: |
          import sys
          sys.getrecursionlimit()
        value: '1000'
        explanation: 'The recursion limit, or maximum depth: how many frames the stack can hold.'
        lessonId: imports-and-modules
    traps:
      - text: The calls must reach the base case. Going down in twos from 5 misses `n == 0`. Test `n <= 0` instead.
        proof:
          code: |
            def take_step(n):
                if n == 0:
                    return
                take_step(n - 2)

            take_step(5)
          error: 'RecursionError: maximum recursion depth exceeded'
      - text: Even correct recursion fails at about 1,000 unfinished calls. For long, repeated work, use a loop.
        proof:
          code: |
            def take_step(n):
                if n > 0:
                    take_step(n - 1)

            take_step(2000)
          error: 'RecursionError: maximum recursion depth exceeded'

  - id: nested-data
    title: Nested data
    setupCode: crate = [4, [2, [1, 5]], 3]
    rows:
      - id: isinstance
        code: isinstance(crate[1], list)
        value: 'True'
        explanation: Checks whether a value has this type. Here it finds another level to open.
        lessonId: recursion-on-nested-data
      - id: nested-sum
        code: |
          def sum_box(box):
              if isinstance(box, int):
                  return box
              total = 0
              for item in box:
                  total += sum_box(item)
              return total

          sum_box(crate)
        value: '15'
        explanation: Adds up a nested list of any depth. A single number is the base case.
        lessonId: recursion-on-nested-data
      - id: flatten
        code: |
          def flatten_box(box):
              if isinstance(box, int):
                  return [box]
              flat = []
              for x in box:
                  flat += flatten_box(x)
              return flat

          flatten_box(crate)
        value: '[4, 2, 1, 5, 3]'
        explanation: Flattens a nested list into one simple list.
        lessonId: recursion-on-nested-data
      - id: walk-tree
        code: |
          def show_box(box, depth=0):
              if isinstance(box, int):
                  print("-" * depth, box)
                  return
              for x in box:
                  show_box(x, depth + 1)

          show_box(crate)
        output: |
          - 4
          -- 2
          --- 1
          --- 5
          - 3
        explanation: Walks a tree depth-first. An extra parameter tells each call how deep it is.
        lessonId: recursion-on-nested-data
    traps:
      - text: Each call has its own local variables. If you don't use what an inner call returns, its work is lost.
        proof:
          code: |
            def sum_box(box):
                total = 0
                for item in box:
                    if isinstance(item, list):
                        sum_box(item)
                    else:
                        total += item
                return total

            sum_box(crate)
          value: '7'

  - id: memoisation
    title: Memoisation
    setupCode: from functools import cache
    rows:
      - id: cache
        code: |
          @cache
          def get_fibonacci(n):
              if n < 2:
                  return n
              a = get_fibonacci(n - 1)
              b = get_fibonacci(n - 2)
              return a + b

          get_fibonacci(50)
        value: '12586269025'
        explanation: '`@cache` remembers each result, so the 50th Fibonacci number is quick to find.'
        lessonId: memoisation
      - id: dictionary-cache
        code: |
          known = {0: 0, 1: 1}

          def get_fibonacci(n):
              if n not in known:
                  a = get_fibonacci(n - 1)
                  b = get_fibonacci(n - 2)
                  known[n] = a + b
              return known[n]

          get_fibonacci(50)
        value: '12586269025'
        explanation: 'Memoisation by hand: a dictionary starts with the base cases, and stores each new answer.'
        lessonId: memoisation
      - id: cache-hit
        code: |
          @cache
          def get_area(side):
              print("Calculating")
              return side * side

          get_area(3) + get_area(3)
        output: Calculating
        value: '18'
        explanation: A repeated call returns the stored result without running the body. `get_area.cache_clear()` empties the cache.
        lessonId: memoisation
    traps:
      - text: Cache only pure functions. One that uses changing data, `input` or random numbers keeps returning its old answer.
        proof:
          code: |
            prices = {"tea": 2}

            @cache
            def get_price(item):
                return prices[item]

            get_price("tea")
            prices["tea"] = 3
            get_price("tea")
          value: '2'
      - text: A cached function's arguments must be hashable. A list is a `TypeError`, so pass a tuple.
        proof:
          code: cache(sum)([1, 2])
          error: "TypeError: unhashable type: 'list'"

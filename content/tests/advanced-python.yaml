order: 9
title: Advanced Python
difficulty: expert
moduleIds:
  - advanced-python
questions:
  - id: hint-for-a-return-value
    lessonId: type-hints-and-tests
    category: syntax
    stem: Which header says that the function takes a list of strings and returns an integer?
    code: |
      ____
          return len(ids)


      print(count_ids(["A1", "B2"]))
    optionFormat: code
    options:
      - 'def count_ids(list[str] ids): int:'
      - 'def count_ids(ids: list[str]) -> int:'
      - 'def count_ids(list[str] ids) -> int:'
      - 'def count_ids(ids: list[str]): int:'
    correctIndex: 1
    explanation: A parameter's hint follows its name and a colon, and the return hint follows `->`. A colon cannot introduce the return hint, because it already ends the header.
    proof:
      kind: completion
      expectedOutput: '2'

  - id: two-iterators-on-one-list
    lessonId: iterators
    category: output
    stem: What is the result of running this program?
    code: |
      floors = [1, 2, 3, 4]
      lift = iter(floors)
      stairs = iter(floors)
      next(lift)
      print(next(lift), next(stairs))
    optionFormat: code
    options:
      - 2 1
      - 2 3
      - 1 2
      - 1 1
    correctIndex: 0
    explanation: Each call to `iter` makes an iterator with its own position, so `stairs` is still at the start. You would get `2 3` if the position belonged to the list.
    proof:
      kind: output

  - id: coroutine-used-as-a-number
    lessonId: async-and-await
    category: output
    stem: What is the result of running this program?
    code: |
      import asyncio


      async def fetch_degrees():
          return 18


      async def show_weather():
          degrees = fetch_degrees()
          print(degrees + 1)


      asyncio.run(show_weather())
    optionFormat: code
    options:
      - "19"
      - (no output)
      - SyntaxError
      - TypeError
    correctIndex: 3
    explanation: Calling `fetch_degrees()` gives a coroutine, and 1 cannot be added to that. To run it and get 19, put `await` before the call.
    proof:
      kind: output

  - id: why-a-generator-saves-memory
    lessonId: generators
    category: concept
    stem: Why can a generator work through ten million readings in very little memory?
    optionFormat: text
    options:
      - It keeps the finished items in a temporary file
      - It works out every item in the background
      - It produces each item only when one is asked for
      - It compresses all the items when it is called
    correctIndex: 2
    explanation: A generator keeps only its paused frame, and runs on to the next `yield` on demand. Calling it runs none of the body, so there are no items to compress or store.

  - id: as-receives-enter-result
    lessonId: context-managers
    category: output
    stem: What is the result of running this program?
    code: |
      class Locker:
          def __enter__(self):
              self.number = 14

          def __exit__(self, *details):
              self.number = 0


      with Locker() as locker:
          print(locker)
    optionFormat: code
    options:
      - '14'
      - TypeError
      - None
      - '0'
    correctIndex: 2
    explanation: The name after `as` receives what `__enter__` returns, and this one has no `return`. Storing 14 in an attribute does not hand it to the block.
    proof:
      kind: output

  - id: test-that-expects-an-exception
    lessonId: type-hints-and-tests
    category: problem-solving
    stem: This test should pass because `int` refuses letters. What goes in the gap?
    code: |
      import unittest


      class PinTest(unittest.TestCase):
          def test_letters(self):
              ____


      PinTest().test_letters()
    optionFormat: code
    options:
      - |-
        pin = int("abc")
        self.assertRaises(ValueError)
      - |-
        pin = int("abc")
        self.assertEqual(pin, ValueError)
      - |-
        with self.assertRaises(ValueError):
            pin = int("abc")
      - |-
        with self.assertRaises("ValueError"):
            pin = int("abc")
    correctIndex: 2
    explanation: "`assertRaises` takes the exception class, and passes when its block raises it. If the conversion comes first, the exception ends the test before any check is reached."
    proof:
      kind: completion

  - id: meaning-of-decorator-line
    lessonId: closures-and-decorators
    category: concept
    stem: You write `@retry` on the line above `def send_mail():`. Which statement does Python in effect run straight after the definition?
    optionFormat: code
    options:
      - send_mail = retry(send_mail)
      - retry = send_mail(retry)
      - retry = send_mail(retry())
      - send_mail = retry(send_mail())
    correctIndex: 0
    explanation: The decorator receives the function itself, and its result takes over the function's name. `retry(send_mail())` would call the function at once and pass on its return value instead.

  - id: first-match-or-default
    lessonId: iterators
    category: problem-solving
    stem: What goes in the gap to give the first price over 100, or 0 if there is none?
    code: |
      for prices in [[80, 120, 150], [60]]:
          dear = filter(
              lambda p: p > 100, prices
          )
          print(____)
    optionFormat: code
    options:
      - next(dear, 0)
      - next(dear) or 0
      - dear.get(0, 0)
      - dear[0] or 0
    correctIndex: 0
    explanation: The second argument of `next` is returned when the iterator is exhausted. `next(dear) or 0` raises `StopIteration` before `or` has a value to test.
    proof:
      kind: completion
      expectedOutput: |-
        120
        0

  - id: return-ends-a-generator
    lessonId: generators
    category: output
    stem: What is the result of running this program?
    code: |
      def read_weights(weights):
          for weight in weights:
              if weight < 0:
                  return
              yield weight


      print(list(read_weights([4, -1, 6])))
    optionFormat: code
    options:
      - '[4]'
      - '[4, None]'
      - StopIteration
      - '[4, 6]'
    correctIndex: 0
    explanation: '`return` ends the generator, so 6 is never reached, and `list` stops quietly at the `StopIteration`. Only `yield` supplies items, so no `None` is added.'
    proof:
      kind: output

  - id: keep-a-balance-in-a-closure
    lessonId: closures-and-decorators
    category: syntax
    stem: Which line makes this program print `7`?
    code: |
      def make_wallet(balance):
          def spend_money(amount):
              ____
              balance -= amount
              return balance

          return spend_money


      print(make_wallet(10)(3))
    optionFormat: code
    options:
      - nonlocal amount
      - global make_wallet
      - nonlocal balance
      - global balance
    correctIndex: 2
    explanation: '`nonlocal` lets the inner function assign to a variable of the function around it. `global` would look for `balance` outside every function, where there is none.'
    proof:
      kind: completion
      expectedOutput: '7'

  - id: work-that-gains-from-gather
    lessonId: async-and-await
    category: concept
    stem: Which job would finish much sooner if its parts were coroutines passed to `asyncio.gather()`?
    optionFormat: text
    options:
      - Requesting forecasts from twenty slow websites
      - Adding up twenty ranges of a million numbers
      - Sorting twenty long lists that are in memory
      - Fetching twenty pages, each named by the one before
    correctIndex: 0
    explanation: '`gather` overlaps waits that do not depend on each other. Sorting and adding never wait, and only one coroutine runs at a time, so they gain nothing.'

  - id: gather-keeps-argument-order
    lessonId: async-and-await
    category: output
    stem: What is the result of running this program?
    code: |
      import asyncio


      async def cook_dish(name, seconds):
          await asyncio.sleep(seconds)
          print(name, end=" ")
          return name


      async def serve_meal():
          dishes = await asyncio.gather(
              cook_dish("rice", 0.3),
              cook_dish("egg", 0.1),
          )
          print(dishes[0])


      asyncio.run(serve_meal())
    optionFormat: code
    options:
      - rice egg rice
      - egg rice egg
      - egg rice rice
      - rice egg egg
    correctIndex: 2
    explanation: The waits overlap, so the egg finishes and prints first. `gather` lists results in the order of its arguments, not of finishing, so `dishes[0]` is `rice` rather than `egg`.
    proof:
      kind: output

  - id: exit-stops-an-exception
    lessonId: context-managers
    category: logic
    stem: What is the result of running this program?
    code: |
      class Shield:
          def __enter__(self):
              return self

          def __exit__(self, *details):
              print("exit", end=" ")
              return True


      with Shield():
          age = int("ten")
          print("saved", end=" ")
      print("done")
    optionFormat: code
    options:
      - ValueError
      - exit saved done
      - saved exit done
      - exit done
    correctIndex: 3
    explanation: Returning `True` from `__exit__` stops the exception, and the program carries on after the `with`. The block has already been abandoned, so `saved` is never printed.
    proof:
      kind: output

  - id: each-closure-has-own-state
    lessonId: closures-and-decorators
    category: logic
    stem: What is the result of running this program?
    code: |
      def make_tab():
          costs = []

          def add_cost(cost):
              costs.append(cost)
              return sum(costs)

          return add_cost


      charge_ana = make_tab()
      charge_ben = make_tab()
      charge_ana(4)
      charge_ben(10)
      print(charge_ana(1))
    optionFormat: code
    options:
      - '15'
      - '5'
      - UnboundLocalError
      - '1'
    correctIndex: 1
    explanation: Each call to `make_tab` creates its own list, so Ben's 10 does not make Ana's total 15. Appending is not assigning, so the closure needs no `nonlocal`.
    proof:
      kind: output

  - id: islice-resumes-a-generator
    lessonId: generators
    category: logic
    stem: What is the result of running this program?
    code: |
      from itertools import islice


      def generate_stakes():
          stake = 1
          while True:
              yield stake
              stake *= 2


      stakes = generate_stakes()
      list(islice(stakes, 2))
      print(sum(islice(stakes, 2)))
    optionFormat: code
    options:
      - '3'
      - '12'
      - '6'
      - '0'
    correctIndex: 1
    explanation: The first `islice` takes 1 and 2, and the generator then resumes with 4 and 8. It does not start again, which is what a total of 3 would need.
    proof:
      kind: output

  - id: restore-setting-after-failure
    lessonId: context-managers
    category: problem-solving
    stem: What goes in the gap so that the alarm is always switched off after the `with` block, and any exception still reaches the caller?
    code: |
      from contextlib import contextmanager


      @contextmanager
      def arm_alarm(alarm):
          alarm["on"] = True
          ____
              alarm["on"] = False
    optionFormat: code
    options:
      - |-
        try:
            return
        except Exception:
      - |-
        try:
            return
        finally:
      - |-
        try:
            yield
        except Exception:
      - |-
        try:
            yield
        finally:
    correctIndex: 3
    explanation: The block runs during the `yield`, and `finally` tidies up on every way out without catching anything. `except Exception` would run only after a failure, and would swallow it.
    proof:
      kind: completion
      template: |
        from contextlib import contextmanager


        @contextmanager
        def arm_alarm(alarm):
            alarm["on"] = True
            ____
                alarm["on"] = False


        alarm = {}
        try:
            with arm_alarm(alarm):
                raise ValueError("fault")
        except ValueError:
            print("caught")
        print(alarm["on"])
      expectedOutput: |-
        caught
        False

  - id: iterator-class-looped-twice
    lessonId: iterators
    category: logic
    stem: What is the result of running this program?
    code: |
      class Pages:
          def __init__(self):
              self.page = 0

          def __iter__(self):
              return self

          def __next__(self):
              if self.page == 2:
                  raise StopIteration
              self.page += 1
              return self.page


      pages = Pages()
      print(list(pages), list(pages))
    optionFormat: code
    options:
      - '[0, 1] []'
      - '[1, 2] []'
      - '[1, 2] [1, 2]'
      - '[0, 1] [0, 1]'
    correctIndex: 1
    explanation: '`__next__` adds 1 before it returns, giving 1 and 2. `__iter__` returns the same object without resetting `page`, so the second `list` gets nothing rather than `[1, 2]` again.'
    proof:
      kind: output

  - id: flatten-with-yield-from
    lessonId: generators
    category: problem-solving
    stem: Which line makes this program print `[1, 2, 3]`?
    code: |
      def open_box(box):
          for item in box:
              if isinstance(item, list):
                  ____
              else:
                  yield item


      print(list(open_box([1, [2, [3]]])))
    optionFormat: code
    options:
      - yield from iter(item)
      - yield from open_box(item)
      - yield open_box(item)
      - yield iter(item)
    correctIndex: 1
    explanation: The recursive call makes a generator, and `yield from` passes on each of its items. A plain `yield open_box(item)` would put the generator object itself in the list.
    proof:
      kind: completion
      expectedOutput: '[1, 2, 3]'

  - id: decorator-body-runs-once
    lessonId: closures-and-decorators
    category: output
    stem: What is the result of running this program?
    code: |
      def track_calls(function):
          print("wrap", end=" ")

          def wrap_call():
              print("call", end=" ")

          return wrap_call


      @track_calls
      def save_game():
          print("save", end=" ")


      save_game()
      save_game()
    optionFormat: code
    options:
      - wrap call wrap call
      - wrap call save call save
      - wrap save save
      - wrap call call
    correctIndex: 3
    explanation: The decorator runs once, at the definition, and `save_game` then refers to the wrapper. This wrapper never calls `function`, so `save` is never printed.
    proof:
      kind: output

  - id: coroutines-lose-an-update
    lessonId: async-and-await
    category: logic
    stem: What is the result of running this program?
    code: |
      import asyncio

      till = {"cash": 100}


      async def pay_out(amount, seconds):
          cash = till["cash"]
          await asyncio.sleep(seconds)
          till["cash"] = cash - amount


      async def pay_bills():
          await asyncio.gather(
              pay_out(10, 0.3),
              pay_out(30, 0.1),
          )


      asyncio.run(pay_bills())
      print(till["cash"])
    optionFormat: code
    options:
      - '60'
      - '70'
      - '100'
      - '90'
    correctIndex: 3
    explanation: Both coroutines read 100 before they pause. The quicker one stores 70, and the slower one overwrites that with 90. You would get 60 if they were awaited one after the other.
    proof:
      kind: output

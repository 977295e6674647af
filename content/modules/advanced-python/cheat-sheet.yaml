sections:
  - id: iterators
    title: Iterators
    setupCode: route = iter(["Quay", "Zoo"])
    rows:
      - id: next
        code: next(route)
        value: "'Quay'"
        changes: [route]
        explanation: '`iter` makes an iterator from any iterable. `next` takes one item, and moves the iterator forwards.'
        lessonId: iterators
      - id: skip-first
        code: |
          next(route)
          for stop in route:
              print(stop)
        output: Zoo
        changes: [route]
        explanation: Skips the first item, such as a header. The loop continues from there.
        lessonId: iterators
      - id: stop-iteration
        code: |
          next(route)
          next(route)
          next(route)
        error: StopIteration
        changes: [route]
        explanation: An exhausted iterator raises `StopIteration`. That's how a `for` loop knows when to end.
        lessonId: iterators
      - id: next-default
        code: |
          list(route)
          next(route, "Depot")
        value: "'Depot'"
        changes: [route]
        explanation: With a default, `next` returns that value when nothing is left.
        lessonId: iterators
      - id: protocol
        code: |
          class Alarm:
              def __iter__(self):
                  return self

              def __next__(self):
                  return "Beep"

          next(iter(Alarm()))
        value: "'Beep'"
        explanation: 'The iterator protocol: `__iter__` returns the iterator, and `__next__` returns an item or raises `StopIteration`.'
        lessonId: iterators
    traps:
      - text: An iterator can be read only once. That includes generators, and the results of `map`, `filter`, `zip` and `enumerate`.
        proof:
          code: |
            list(route)
            list(route)
          value: '[]'
      - text: A list is iterable, but it isn't an iterator, so `next([1, 2])` is a `TypeError`. Call `iter` first.
        proof:
          code: next([1, 2])
          error: "TypeError: 'list' object is not an iterator"

  - id: generators
    title: Generators
    setupCode: import itertools as it
    rows:
      - id: yield
        code: |
          def generate_countdown(n):
              while n > 0:
                  yield n
                  n -= 1

          list(generate_countdown(3))
        value: '[3, 2, 1]'
        explanation: A function with `yield` makes a generator. Each `yield` gives one value, then pauses.
        lessonId: generators
      - id: lazy
        code: |
          def serve_meal():
              print("Heating")
              yield "soup"

          meal = serve_meal()
          print("Seated")
          next(meal)
        output: |
          Seated
          Heating
        value: "'soup'"
        explanation: 'Lazy evaluation: the call runs nothing. `next` runs the body as far as the next `yield`.'
        lessonId: generators
      - id: yield-from
        code: |
          def plan_trip(stops):
              yield from stops
              yield "Home"

          list(plan_trip(["Bank", "Zoo"]))
        value: "['Bank', 'Zoo', 'Home']"
        explanation: '`yield from` yields every item of another iterable.'
        lessonId: generators
      - id: first-match
        code: |
          a = [4, 12, 30]
          next(n for n in a if n > 10)
        value: '12'
        explanation: Finds the first item that meets a condition, and looks no further.
        lessonId: generators
      - id: islice
        code: |
          numbers = it.count(10)
          list(it.islice(numbers, 3))
        value: '[10, 11, 12]'
        explanation: '`count` is an infinite sequence. `islice` takes the first few items of any iterable.'
        lessonId: generators
      - id: chain
        code: list(it.chain([1, 2], [3]))
        value: '[1, 2, 3]'
        explanation: '`itertools.chain` reads several iterables, one after another.'
        lessonId: generators
      - id: combinations
        code: |
          s = "abc"
          pairs = it.combinations(s, 2)
          [a + b for a, b in pairs]
        value: "['ab', 'ac', 'bc']"
        explanation: Every way to choose 2 items. `permutations` also gives each different order.
        lessonId: generators
    traps:
      - text: A generator has no length and no indexes. Convert it with `list` first, but never one that's endless.
        proof:
          code: len(n for n in range(3))
          error: "TypeError: object of type 'generator' has no len()"

  - id: decorators
    title: Decorators
    setupCode: |
      from functools import wraps

      def log_calls(func):
          @wraps(func)
          def wrap_call(*args, **kw):
              print("In:", args)
              return func(*args, **kw)
          return wrap_call
    rows:
      - id: decorator
        code: |
          @log_calls
          def add_postage(price):
              return price + 3

          add_postage(20)
        output: 'In: (20,)'
        value: '23'
        explanation: A decorator replaces a function with a wrapper, which adds a step and calls the original.
        lessonId: closures-and-decorators
      - id: decorate-by-hand
        code: |
          find_largest = log_calls(max)
          find_largest(4, 9)
        output: 'In: (4, 9)'
        value: '9'
        explanation: The `@` line is short for a call like this, which returns the wrapper.
        lessonId: closures-and-decorators
      - id: wraps
        code: log_calls(max).__name__
        value: "'max'"
        explanation: "`@wraps` keeps the original's name and docstring. Without it, this would be `wrap_call`."
        lessonId: closures-and-decorators
    traps:
      - text: A wrapper must return the original's result. If it only calls `func`, the caller gets `None`.
        proof:
          code: |
            def log_calls(func):
                def wrap_call(*args):
                    func(*args)
                return wrap_call

            log_calls(max)(4, 9)
          value: None

  - id: closures
    title: Closures
    rows:
      - id: closure
        code: |
          def make_discount(amount):
              def cut_price(price):
                  return price - amount
              return cut_price

          take_five = make_discount(5)
          take_five(40)
        value: '35'
        explanation: A closure is an inner function that remembers variables from the call that made it.
        lessonId: closures-and-decorators
      - id: nonlocal
        code: |
          def make_counter():
              count = 0
              def count_visit():
                  nonlocal count
                  count += 1
                  return count
              return count_visit

          add_visit = make_counter()
          print(add_visit(), add_visit())
        output: 1 2
        explanation: '`nonlocal` lets a nested function assign to a variable of the outer function.'
        lessonId: closures-and-decorators
    traps:
      - text: A closure remembers the variable, not its value at that moment. Lambdas made in a loop, and called afterwards, all see the loop's last value.
        proof:
          code: |
            functions = [lambda: n for n in range(3)]
            [function() for function in functions]
          value: '[2, 2, 2]'

  - id: context-managers
    title: Context managers
    setupCode: |
      from contextlib import (
          contextmanager, suppress
      )
    rows:
      - id: enter-and-exit
        code: |
          class Oven:
              def __enter__(self):
                  return 180

              def __exit__(self, *error):
                  print("Oven off")

          with Oven() as degrees:
              print("Baking at", degrees)
        output: |
          Baking at 180
          Oven off
        explanation: '`with` calls `__enter__`, whose result goes to `as`. It calls `__exit__` afterwards, even after an exception.'
        lessonId: context-managers
      - id: contextmanager
        code: |
          @contextmanager
          def heat_oven():
              print("Oven on")
              try:
                  yield
              finally:
                  print("Oven off")

          with heat_oven():
              print("Baking")
        output: |
          Oven on
          Baking
          Oven off
        explanation: Makes a context manager from a generator. The `with` block runs at the `yield`.
        lessonId: context-managers
      - id: suppress
        code: |
          with suppress(ValueError):
              int("two")
          print("Still running")
        output: Still running
        explanation: Ignores this type of exception, and continues after the block.
        lessonId: context-managers
    traps:
      - text: With `@contextmanager`, put the `yield` in `try` and the clean-up in `finally`. Otherwise an exception in the block skips the clean-up.
        proof:
          code: |
            @contextmanager
            def heat_oven():
                yield
                print("Oven off")

            with heat_oven():
                raise ValueError("no eggs")
          error: 'ValueError: no eggs'

  - id: type-hints
    title: Type hints
    rows:
      - id: function-hints
        code: |
          def get_fare(age: int) -> int:
              return 1 if age < 16 else 3

          get_fare(9)
        value: '1'
        explanation: A type hint, or annotation, follows a colon for a parameter, and `->` for the return type.
        lessonId: type-hints-and-tests
      - id: collection-hints
        code: 'ages: list[int] = [9, 41]'
        variables: { ages: '[9, 41]' }
        explanation: 'Square brackets say what a collection holds. A dictionary names two types: `dict[str, float]`.'
        lessonId: type-hints-and-tests
      - id: union-hint
        code: 'room: int | None = None'
        variables: { room: None }
        explanation: '`|` means "or". This union marks an optional value, which may be `None`.'
        lessonId: type-hints-and-tests
    traps:
      - text: 'Python neither checks nor converts a hinted value. `age: int = "3"` runs, and `age` is a string. A type checker, such as mypy, finds the mistake.'
        proof:
          code: 'age: int = "3"'
          variables: { age: "'3'" }

  - id: tests
    title: Tests
    setupCode: |
      from unittest import TestCase

      def get_fare(age):
          return 1 if age < 16 else 3
    rows:
      - id: assert-test
        code: |
          def test_boundary():
              assert get_fare(15) == 1
              assert get_fare(16) == 3

          test_boundary()
          print("Passed")
        output: Passed
        explanation: A test compares a result with a known answer. Check both sides of each boundary.
        lessonId: type-hints-and-tests
      - id: assert-equal
        code: |
          class FareTest(TestCase):
              def test_adult(self):
                  n = get_fare(16)
                  self.assertEqual(n, 4)

          FareTest().test_adult()
        error: 'AssertionError: 3 != 4'
        explanation: In a unit test, `assertEqual` shows both values if they differ. `unittest.main()` runs every test.
        lessonId: type-hints-and-tests
      - id: assert-raises
        code: |
          class FareTest(TestCase):
              def test_text(self):
                  with self.assertRaises(
                      TypeError
                  ):
                      get_fare("ten")

          FareTest().test_text()
          print("Passed")
        output: Passed
        explanation: '`assertRaises` passes only if its block raises that exception.'
        lessonId: type-hints-and-tests
    traps:
      - text: '`unittest` finds only methods whose names start with `test`. It never runs one called `check_fare`.'
        proof:
          code: |
            import unittest

            class FareTest(TestCase):
                def check_fare(self):
                    pass

            unittest.TestLoader().getTestCaseNames(FareTest)
          value: '[]'

  - id: async
    title: async and await
    setupCode: |
      import asyncio

      async def brew_tea(kind):
          await asyncio.sleep(0.01)
          return kind
    rows:
      - id: run
        code: asyncio.run(brew_tea("mint"))
        value: "'mint'"
        explanation: Calling an `async def` function gives a coroutine. `asyncio.run` runs it, and returns its result.
        lessonId: async-and-await
      - id: await
        code: |
          async def main():
              a = await brew_tea("mint")
              b = await brew_tea("chai")
              print(a, b)

          asyncio.run(main())
        output: mint chai
        explanation: '`await` pauses until the result is ready, so these two run one after the other.'
        lessonId: async-and-await
      - id: gather
        code: |
          async def main():
              return await asyncio.gather(
                  brew_tea("mint"),
                  brew_tea("chai"),
              )

          asyncio.run(main())
        value: "['mint', 'chai']"
        explanation: '`gather` runs coroutines concurrently, so their waits overlap. The results keep the order of the arguments.'
        lessonId: async-and-await
      - id: create-task
        code: |
          async def main():
              task = asyncio.create_task(
                  brew_tea("mint")
              )
              print("Find a cup")
              print(await task)

          asyncio.run(main())
        output: |
          Find a cup
          mint
        explanation: A task runs in the background whenever your coroutine waits. Await it to get its result.
        lessonId: async-and-await
    traps:
      - text: "`await` works only inside `async def`. In an ordinary function, it's a `SyntaxError`."
        proof:
          code: |
            def main():
                await brew_tea("mint")
          error: "SyntaxError: 'await' outside async function"
      - text: '`brew_tea("mint")` alone runs nothing. Without `await`, you get a coroutine object instead of the result.'
        proof:
          code: |
            coroutine = brew_tea("mint")
            coroutine.close()
            type(coroutine).__name__
          value: "'coroutine'"
      - text: '`time.sleep` pauses every coroutine. Inside one, use `await asyncio.sleep` instead.'

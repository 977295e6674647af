- id: iterable
  term: Iterable
  definition: Anything that a `for` loop can go through, such as a list, a string or a file. Passing it to `iter()` gives an iterator.
  lessonId: iterators
  aliases: [enumerable]
- id: iterator
  term: Iterator
  definition: An object that gives the items of an iterable one at a time and remembers its position. When none are left, it raises `StopIteration`.
  lessonId: iterators
  aliases: [iter(), next(), __iter__, __next__, StopIteration, cursor, enumerator, iterator protocol]
  code: |
    route = iter(["Quay", "Park"])
    print(next(route))
    print(next(route))
  expectedOutput: |
    Quay
    Park
- id: generator
  term: Generator
  definition: An iterator made by calling a function that contains `yield`. The function pauses at each `yield` and resumes when the next value is needed.
  lessonId: generators
  aliases: [yield, yield from, generator function]
  code: |
    def serve_meal():
        yield "soup"
        yield "pie"


    print(list(serve_meal()))
  expectedOutput: |
    ['soup', 'pie']
- id: lazy-evaluation
  term: Lazy evaluation
  definition: Delaying work until its result is needed, as a generator does with each of its values.
  lessonId: generators
  aliases: [on demand, stream, itertools, islice]
- id: closure
  term: Closure
  definition: An inner function that keeps variables from the call that created it. With `nonlocal`, it can assign to them too.
  lessonId: closures-and-decorators
  aliases: [nonlocal, nested function, inner function, captured variable]
  code: |
    def make_discount(amount):
        def apply_discount(price):
            return price - amount

        return apply_discount


    take_five = make_discount(5)
    print(take_five(40))
  expectedOutput: |
    35
- id: decorator
  term: Decorator
  definition: A function that takes a function or class and returns its replacement. You apply it by writing `@` and its name above the definition.
  lessonId: closures-and-decorators
  aliases: ['@', at sign, wrapper, '@wraps']
- id: context-manager
  term: Context manager
  definition: An object for use in a `with` statement. Its `__enter__` method runs before the block, and its `__exit__` method runs however the block ends.
  lessonId: context-managers
  aliases: [__enter__, __exit__, '@contextmanager', contextlib, using, try-with-resources, RAII]
- id: type-hint
  term: Type hint
  definition: An annotation that says what type a value should have. Readers and type checkers use it, but Python does not enforce it.
  lessonId: type-hints-and-tests
  aliases: [annotation, '->', typing, type checker, mypy, static typing]
  code: |
    def double_fare(fare: int) -> int:
        return fare * 2


    print(double_fare(3))
  expectedOutput: |
    6
- id: unit-test
  term: Unit test
  definition: Code that runs one small part of a program and compares the result with a known answer.
  lessonId: type-hints-and-tests
  aliases: [test, unittest, TestCase, assertEqual, assertRaises, pytest]
- id: coroutine
  term: Coroutine
  definition: A piece of work that can pause at `await` while others run. Calling an `async def` function creates one.
  lessonId: async-and-await
  aliases: [async, await, async def, promise, future, asynchronous]
  code: |
    import asyncio


    async def make_tea():
        await asyncio.sleep(0.1)
        return "Tea"


    print(asyncio.run(make_tea()))
  expectedOutput: |
    Tea
- id: event-loop
  term: Event loop
  definition: The part of `asyncio` that runs coroutines one at a time, resuming one that is ready whenever another has to wait.
  lessonId: async-and-await
  aliases: [asyncio, asyncio.run, scheduler]
- id: concurrency
  term: Concurrency
  definition: Having several jobs in progress in the same period, so that one makes progress while the others wait.
  lessonId: async-and-await
  aliases: [concurrent, asyncio.gather, Promise.all]

- id: collection-changed-in-loop
  exceptionType: RuntimeError
  messagePattern: ^(?:dictionary|Set|deque|OrderedDict) (?:changed size|keys changed|mutated) during iteration
  hintTemplate: Items were added to or removed from a collection while a loop was going through it. Loop over a copy, as in `for key in list(stock):`, and the original is then safe to change.
  lessonId: looping-over-dictionaries
  sampleCode: |
    stock = {"tea": 0, "cake": 3}
    for item in stock:
        del stock[item]

- id: threads-unavailable
  exceptionType: RuntimeError
  messagePattern: ^can't start new thread
  hintTemplate: Python cannot start threads in this app, although it can on a computer. Call the function directly, or use `asyncio` to let several tasks take turns.
  lessonId: async-and-await
  sampleCode: |
    from threading import Thread
    Thread(target=print).start()

- id: raise-without-exception
  exceptionType: RuntimeError
  messagePattern: ^No active exception to reraise
  hintTemplate: '`raise` on its own passes on the exception that is being handled, and there is none here. Say which one to raise, as in `raise ValueError("too young")`.'
  lessonId: raising-exceptions
  sampleCode: |
    age = -1
    if age < 0:
        raise

- id: nested-event-loop
  exceptionType: RuntimeError
  messagePattern: ^asyncio\.run\(\) cannot be called from a running
  hintTemplate: '`asyncio.run` starts the event loop, and one is already running. Inside an `async def` function, use `await` to run another coroutine.'
  lessonId: async-and-await
  sampleCode: |
    import asyncio

    async def main():
        asyncio.run(asyncio.sleep(0))

    asyncio.run(main())

- id: missing-event-loop
  exceptionType: RuntimeError
  messagePattern: ^no running event loop|^There is no current event loop
  hintTemplate: This line needs an event loop, and none is running. Move it into an `async def` function, and start that with a call such as `asyncio.run(main())`.
  lessonId: async-and-await
  sampleCode: |
    import asyncio
    asyncio.create_task(asyncio.sleep(0))

- id: runtime-error
  exceptionType: RuntimeError
  hintTemplate: The program reached a state in which it could not carry on. Read the message for the reason, then follow the traceback upwards to see which calls led there.
  lessonId: how-exceptions-travel
  sampleCode: |
    raise RuntimeError("oven is cold")

- id: assertion-error
  exceptionType: AssertionError
  hintTemplate: An assertion checked something that should be true, and it was not. Print the values that it tests. Then decide whether the mistake is in the code that made them or in the check itself.
  lessonId: debugging
  sampleCode: |
    total = 2 + 2
    assert total == 5

- id: stop-iteration
  exceptionType: StopIteration
  hintTemplate: '`next` asked for another item, but the iterator has none left. An iterator or generator can be read only once. Make a new one, or pass a default, as in `next(items, None)`.'
  lessonId: iterators
  sampleCode: |
    days = iter(["Mon"])
    next(days)
    next(days)

- id: tls-unavailable
  exceptionType: RuntimeError
  messagePattern: ^TLS not supported
  hintTemplate: This code needs a secure network connection, but programs in this app run offline. Put some sample data in your program, or run it on a computer.
  lessonId: packages-and-environments
  sampleCode: |
    raise RuntimeError("TLS not supported")

- id: not-implemented-error
  exceptionType: NotImplementedError
  hintTemplate: The program called something that has not been written yet, or that is not supported here. If it is a method of your own base class, override it in the subclass under exactly the same name.
  lessonId: overriding-and-super
  sampleCode: |
    class Shape:
        def get_area(self):
            raise NotImplementedError

    Shape().get_area()

- id: uncaught-exception
  exceptionType: Exception
  hintTemplate: A `raise` statement raised this exception, and nothing caught it. Check the condition that leads to it. If it is meant to happen, put the call in a `try` block with a matching `except`.
  lessonId: raising-exceptions
  sampleCode: |
    raise Exception("out of stock")

- id: invalid-regex
  exceptionType: PatternError
  messagePattern: at position (\d+)
  hintTemplate: The regular expression cannot be read at position $1, counting from 0. Check that its parentheses and square brackets are paired. To match a special character such as `(`, `*` or `+` as ordinary text, put a backslash before it.
  lessonId: regular-expressions
  sampleCode: |
    import re
    re.findall(r"(\d+", "Room 12")

- id: exception
  term: Exception
  definition: An object that describes a problem, with a type and a message. Python raises one when it cannot complete an operation.
  lessonId: how-exceptions-travel
  aliases: [error, runtime error, crash]
- id: exception-propagation
  term: Propagation
  definition: The journey of an exception from a function to its caller, and on up the call stack, until a handler catches it or the program stops.
  lessonId: how-exceptions-travel
  aliases: [propagate, bubble up, stack unwinding, uncaught exception, unhandled exception]
- id: try-statement
  term: try statement
  definition: A statement that runs a block which might fail, and says what to do if it raises an exception.
  lessonId: try-and-except
  aliases: [try, try-catch, error handling, exception handling]
  code: |
    try:
        age = int("ten")
    except ValueError:
        print("Please use digits")
  expectedOutput: Please use digits
- id: exception-handler
  term: Handler
  definition: An `except` block. It catches exceptions of the type that it names, so that they travel no further.
  lessonId: try-and-except
  aliases: [except, catch, rescue, except as]
  code: |
    try:
        print({"tea": 3}["cake"])
    except KeyError as error:
        print("Not sold:", error)
  expectedOutput: "Not sold: 'cake'"
- id: finally
  term: finally
  definition: The last block of a `try` statement. It runs on every way out, even a `return` or an uncaught exception, so it suits clean-up.
  lessonId: else-and-finally
  aliases: [clean-up, cleanup, ensure, defer]
  code: |
    try:
        print("Baking")
    finally:
        print("Oven off")
  expectedOutput: |
    Baking
    Oven off
- id: raise
  term: raise
  definition: The statement that reports a problem with an exception. On its own in a handler, it sends the caught exception onwards.
  lessonId: raising-exceptions
  aliases: [throw, rethrow, re-raise]
  code: |
    try:
        raise ValueError("sold out")
    except ValueError as error:
        print(error)
  expectedOutput: sold out
- id: exception-hierarchy
  term: Exception hierarchy
  definition: The family tree of exception types. A handler catches its own type and every type below it.
  lessonId: raising-exceptions
  aliases: [issubclass, LookupError, ArithmeticError, built-in exceptions]
  code: |
    print(issubclass(KeyError, Exception))
  expectedOutput: 'True'
- id: debugging
  term: Debugging
  definition: Finding and fixing a fault in a program, by comparing the values that it really has with the ones that you expect.
  lessonId: debugging
  aliases: [debug, troubleshooting, bisect]
- id: representation
  term: Representation
  definition: The text that `repr()` gives for a value. It shows the value as you would write it in code, so types and hidden spaces are visible.
  lessonId: debugging
  aliases: [repr, repr(), inspect]
  code: |
    print(repr("7 "), repr(7))
  expectedOutput: "'7 ' 7"
- id: assertion
  term: Assertion
  definition: A claim, written with `assert`, that a condition is true. If it is false, Python raises `AssertionError`.
  lessonId: debugging
  aliases: [assert, AssertionError, sanity check]
  code: |
    assert sum([12, 10]) == 22
    print("Check passed")
  expectedOutput: Check passed
- id: validation
  term: Validation
  definition: Checking that a value is acceptable before you use it, and usually raising an exception if it is not.
  lessonId: raising-exceptions
  aliases: [validate, input checking]

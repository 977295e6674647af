sections:
  - id: catch
    title: try and except
    rows:
      - id: try
        code: |
          try:
              count = int("two")
          except ValueError:
              print("Use digits")
        output: Use digits
        explanation: Catches an error, so the program doesn't crash. Other languages call this try-catch.
        lessonId: try-and-except
      - id: message
        code: |
          try:
              share = 60 / 0
          except ZeroDivisionError as e:
              print(e)
        output: division by zero
        explanation: '`as` names the exception. Print it to see the error message.'
        lessonId: try-and-except
      - id: several-handlers
        code: |
          try:
              share = 60 / int("0")
          except ValueError:
              print("Use digits")
          except ZeroDivisionError:
              print("Not zero")
        output: Not zero
        explanation: With several handlers, only the first one that matches runs.
        lessonId: try-and-except
      - id: several-types
        code: |
          try:
              count = int(None)
          except (TypeError, ValueError):
              print("Not a number")
        output: Not a number
        explanation: A tuple catches multiple exception types with one handler.
        lessonId: try-and-except
      - id: retry
        code: |
          while True:
              try:
                  n = int(input("Age? "))
                  break
              except ValueError:
                  print("Use digits")
        stdin: |
          ten
          10
        output: |
          Age? ten
          Use digits
          Age? 10
        explanation: Asks again until the input is a valid number. `break` is reached only after success.
        lessonId: try-and-except
      - id: propagation
        code: |
          def split_bill(people):
              return 60 / people

          try:
              split_bill(0)
          except ZeroDivisionError:
              print("Add a guest")
        output: Add a guest
        explanation: An exception propagates from a function to its caller, until a handler catches it.
        lessonId: how-exceptions-travel
    traps:
      - text: A bare `except:` catches everything, even your own typing mistakes. Name the type that you expect.
        proof:
          code: |
            try:
                pirnt("Hello")
            except:
                print("Hidden")
          output: Hidden
      - text: A handler also catches subclasses, so put specific types first. After `except Exception:`, an `except ValueError:` never runs.
        proof:
          code: |
            try:
                int("two")
            except Exception:
                print("General")
            except ValueError:
                print("Specific")
          output: General

  - id: else-and-finally
    title: else and finally
    rows:
      - id: else
        code: |
          try:
              amount = int("20")
          except ValueError:
              print("Not an amount")
          else:
              print("Paying", amount)
        output: Paying 20
        explanation: '`else` runs only when the `try` block finishes with no exception.'
        lessonId: else-and-finally
      - id: finally
        code: |
          try:
              share = 60 / 0
          finally:
              print("Take your card")
        output: Take your card
        error: 'ZeroDivisionError: division by zero'
        explanation: "`finally` always runs, so use it for clean-up. It doesn't catch the exception."
        lessonId: else-and-finally
      - id: finally-after-return
        code: |
          def get_balance():
              try:
                  return 250
              finally:
                  print("Take your card")

          get_balance()
        output: Take your card
        value: '250'
        explanation: '`finally` runs even after a `return`, before the caller gets the value.'
        lessonId: else-and-finally
    traps:
      - text: The order is `try`, `except`, `else`, `finally`. A success message belongs in `else`, because `finally` also runs after a failure.
        proof:
          code: |
            try:
                int("two")
            except ValueError:
                print("Failed")
            else:
                print("Succeeded")
            finally:
                print("Finished")
          output: |
            Failed
            Finished

  - id: raise
    title: Raise
    rows:
      - id: raise
        code: |
          nights = -2
          if nights < 1:
              raise ValueError("too few")
        error: 'ValueError: too few'
        explanation: Raises, or throws, an exception with your own message.
        lessonId: raising-exceptions
      - id: raise-again
        code: |
          try:
              share = 60 / 0
          except ZeroDivisionError:
              print("Noted")
              raise
        output: Noted
        error: 'ZeroDivisionError: division by zero'
        explanation: In a handler, `raise` alone passes the same exception on.
        lessonId: raising-exceptions
      - id: raise-from
        code: |
          try:
              share = 60 / 0
          except ZeroDivisionError as e:
              text = "no guests"
              raise ValueError(
                  text
              ) from e
        error: 'ValueError: no guests'
        explanation: '`from` chains exceptions: the traceback shows the first as the cause of the second.'
        lessonId: raising-exceptions
      - id: args
        code: ValueError("too few", -2).args
        value: ('too few', -2)
        explanation: An exception keeps its arguments in the tuple `args`.
        lessonId: testing-your-code
      - id: hierarchy
        code: |
          base = LookupError
          issubclass(KeyError, base)
        value: 'True'
        explanation: In the exception hierarchy, `KeyError` and `IndexError` are both kinds of `LookupError`.
        lessonId: raising-exceptions
      - id: base-exception
        code: |
          base = Exception
          issubclass(SystemExit, base)
        value: 'False'
        explanation: "`SystemExit` and `KeyboardInterrupt` sit directly under `BaseException`, so `except Exception` doesn't catch them."
        lessonId: testing-your-code
    traps:
      - text: '`ValueError("too few")` alone only creates an object, and the program continues. Put `raise` in front.'
        proof:
          code: |
            ValueError("too few")
            print("Continued")
          output: Continued

  - id: types
    title: Common exceptions
    rows:
      - id: name-error
        code: print(totl)
        error: "NameError: name 'totl' is not defined"
        explanation: The name doesn't exist. Check its spelling, and assign it before you use it.
        lessonId: reading-error-messages
      - id: type-error
        code: '"Room " + 12'
        error: 'TypeError: can only concatenate str (not "int") to str'
        explanation: A value has the wrong type for the operation. Convert it first.
        lessonId: how-exceptions-travel
      - id: value-error
        code: int("two")
        error: "ValueError: invalid literal for int() with base 10: 'two'"
        explanation: The type is acceptable, but this value isn't.
        lessonId: how-exceptions-travel
      - id: index-error
        code: '[10, 20][2]'
        error: 'IndexError: list index out of range'
        explanation: The index is out of range. The last one is the length minus 1.
        lessonId: how-exceptions-travel
      - id: key-error
        code: '{"tea": 2}["jam"]'
        error: "KeyError: 'jam'"
        explanation: The dictionary has no such key. Check with `in`, or use `get`.
        lessonId: how-exceptions-travel
      - id: attribute-error
        code: '"tea".append("s")'
        error: "AttributeError: 'str' object has no attribute 'append'"
        explanation: This type of object has no method or attribute with that name.
        lessonId: how-exceptions-travel
      - id: none-type
        code: |
          a = [3, 1].sort()
          a[0]
        error: "TypeError: 'NoneType' object is not subscriptable"
        explanation: '`NoneType` in a message often means that you used the result of a function that returns nothing.'
        lessonId: sort-split-and-join
      - id: zero-division-error
        code: 60 / 0
        error: 'ZeroDivisionError: division by zero'
        explanation: You divided by zero, with `/`, `//` or `%`. It's a kind of `ArithmeticError`.
        lessonId: how-exceptions-travel
      - id: module-not-found-error
        code: import maths
        error: "ModuleNotFoundError: No module named 'maths'"
        explanation: The module's name is misspelt, or it isn't installed. This one is called `math`.
        lessonId: packages-and-environments
    traps:
      - text: A traceback's last entry shows where the problem was noticed. The cause may be earlier, so follow the bad value back through the callers.

  - id: debug
    title: Debug
    setupCode: route = "park "
    rows:
      - id: print-variable
        code: print(f"{route=}")
        output: route='park '
        explanation: Prints a variable's name with its value, to check it halfway through a program.
        lessonId: debugging
      - id: repr
        code: print(repr(route))
        output: "'park '"
        explanation: "`repr` shows a value as code, so you can see hidden spaces, and whether it's `'7'` or `7`."
        lessonId: debugging
      - id: assert
        code: assert route == "park", "typo"
        error: 'AssertionError: typo'
        explanation: '`assert` does nothing when its condition is true. Otherwise it fails with your message.'
        lessonId: debugging
    traps:
      - text: Don't put parentheses around both parts. `assert (condition, "message")` tests a tuple, which is truthy, so it never fails.
        proof:
          code: bool((False, "message"))
          value: 'True'
      - text: Python can be told to skip assertions. Use them for your own mistakes, and use `raise` for a user's bad input.
        proof:
          code: |
            exec(compile("assert False", "main.py", "exec", optimize=1))
            print("Skipped")
          output: Skipped

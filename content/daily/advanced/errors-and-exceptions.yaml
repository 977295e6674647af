- id: daily-failed-call-assigns-nothing
  lessonId: how-exceptions-travel
  category: logic
  stem: The thermometer sends a bad reading. What is the value of `degrees` at the end, or which error stops the program?
  code: |
    def read_sensor(text):
        return int(text)

    degrees = 18
    try:
        degrees = read_sensor("--")
    except ValueError:
        pass
  optionFormat: code
  options:
    - '18'
    - NameError
    - '0'
    - 'None'
  correctIndex: 0
  explanation: An exception ends a call without any return value, so the assignment never happens and `degrees` keeps its 18. You get `None` only from a function that finishes normally.
  proof:
    kind: value
    expression: degrees

- id: daily-traceback-lists-unfinished-calls
  lessonId: how-exceptions-travel
  category: concept
  stem: This program crashes. Which entries does its traceback list, from top to bottom?
  code: |
    def get_hours():
        return 0

    def get_speed(miles):
        return miles / get_hours()

    get_speed(12)
  optionFormat: code
  options:
    - "<module>\nget_speed"
    - "<module>\nget_speed\nget_hours"
    - "get_speed\n<module>"
    - "get_hours\nget_speed\n<module>"
  correctIndex: 0
  explanation: A traceback lists the unfinished calls, with each caller above the function that it called. `get_hours` supplied the zero, but it had already returned when the division failed, so it leaves no trace.

- id: daily-follow-none-to-its-source
  lessonId: how-exceptions-travel
  category: problem-solving
  stem: The traceback blames `price + 2` for a `TypeError`. Which repair gives the right total?
  code: |
    def get_price(cups):
        print(cups * 3)

    def add_tip(price):
        return price + 2

    total = add_tip(get_price(4))
  optionFormat: text
  options:
    - Make `add_tip` print its result
    - Make `add_tip` call `int(price)`
    - Make `price` a global variable
    - Make `get_price` return its result
  correctIndex: 3
  explanation: '`get_price` prints 12 but returns `None`, and that is what reaches `add_tip`. The last entry of a traceback is only where the trouble was noticed: `int(price)` would fail too, because the 12 never arrived.'

- id: daily-argument-fails-before-the-call
  lessonId: try-and-except
  category: output
  stem: What is the result of running this program?
  code: |
    def show_next_age(age):
        try:
            print(age + 1)
        except ValueError:
            print("Use digits")


    show_next_age(int("ten"))
  optionFormat: code
  options:
    - Use digits
    - TypeError
    - '11'
    - ValueError
  correctIndex: 3
  explanation: '`int("ten")` fails while the argument is being worked out, before the function has started. Its `try` block is never entered, so the handler cannot print `Use digits`.'
  proof: { kind: output }

- id: daily-try-outside-loop-stops-early
  lessonId: try-and-except
  category: logic
  stem: One guest answered in words. What is the value of `ages` at the end, or which error stops the program?
  code: |
    ages = []
    try:
        for text in ["7", "ten", "12"]:
            ages.append(int(text))
    except ValueError:
        ages.append(0)
  optionFormat: code
  options:
    - '[7, 0, 12]'
    - '[7, 0]'
    - ValueError
    - '[7, 12]'
  correctIndex: 1
  explanation: The whole loop is inside `try`, so the exception leaves the loop for good and `"12"` is never read. To get `[7, 0, 12]`, put the `try` inside the loop.
  proof:
    kind: value
    expression: ages

- id: daily-nearest-handler-catches
  lessonId: try-and-except
  category: output
  stem: Two handlers could catch this exception. What is the result of running this program?
  code: |
    def find_seat(name):
        try:
            return {"Ida": "4A"}[name]
        except KeyError:
            return "standby"

    try:
        print(find_seat("Leo"))
    except KeyError:
        print("no ticket")
  optionFormat: code
  options:
    - no ticket
    - "standby\nno ticket"
    - KeyError
    - standby
  correctIndex: 3
  explanation: The handler nearest to the failure catches it, and a caught exception travels no further. The caller sees an ordinary return value, so it has no reason to print `no ticket`.
  proof: { kind: output }

- id: daily-handler-raises-its-own-exception
  lessonId: try-and-except
  category: logic
  stem: The backup plan has a problem of its own. What is the result of running this program?
  code: |
    sizes = {"small": 8, "large": 14}
    order = "huge"
    try:
        inches = int(order)
    except ValueError:
        inches = sizes[order]
    except KeyError:
        inches = 10
    print(inches)
  optionFormat: code
  options:
    - 'None'
    - KeyError
    - '10'
    - huge
  correctIndex: 1
  explanation: Handlers watch only the `try` block, and at most one of them runs. This `KeyError` is raised inside a handler, so the clause below never gets the chance to set 10.
  proof: { kind: output }

- id: daily-key-error-message-is-the-key
  lessonId: try-and-except
  category: output
  stem: What is the result of running this program?
  code: |
    spices = {"cumin": 2}
    try:
        print(spices["mace"])
    except KeyError as error:
        print("Out of", error)
  optionFormat: code
  options:
    - Out of KeyError
    - Out of 'mace'
    - Out of error
    - Out of None
  correctIndex: 1
  explanation: Printing an exception shows its message, and the message of a `KeyError` is the missing key, quotation marks included. The word `KeyError` is its type, which a traceback adds in front.
  proof: { kind: output }

- id: daily-finally-runs-on-continue
  lessonId: else-and-finally
  category: logic
  stem: What is the value of `(total, scanned)` after the loop?
  code: |
    total = 0
    scanned = 0
    for label in ["4", "?", "5"]:
        try:
            total += int(label)
        except ValueError:
            continue
        finally:
            scanned += 1
  optionFormat: code
  options:
    - (4, 2)
    - (4, 3)
    - (9, 2)
    - (9, 3)
  correctIndex: 3
  explanation: '`finally` runs on every way out of the statement, and `continue` is one of them. All three labels are counted. An ordinary line in its place would be skipped once, giving `(9, 2)`.'
  proof:
    kind: value
    expression: (total, scanned)

- id: daily-success-only-block
  lessonId: else-and-finally
  category: syntax
  stem: Which line makes this program print `Paid 5` and nothing more?
  code: |
    for text in ["5", "five"]:
        try:
            amount = int(text)
        except ValueError:
            pass
        ____
            print("Paid", amount)
  optionFormat: code
  options:
    - 'except:'
    - 'else:'
    - 'then:'
    - 'finally:'
  correctIndex: 1
  explanation: '`else` runs only when the `try` block raised nothing. `finally` would run after `"five"` as well, with the old `amount`, and the customer would pay twice.'
  proof:
    kind: completion
    expectedOutput: Paid 5

- id: daily-note-failure-and-pass-it-on
  lessonId: raising-exceptions
  category: problem-solving
  stem: Which line lets the caller hear of the problem too, so that `Logged` is followed by `Refused`?
  code: |
    def read_pin(text):
        try:
            return int(text)
        except ValueError as error:
            print("Logged")
            ____

    try:
        read_pin("12x4")
    except ValueError:
        print("Refused")
  optionFormat: code
  options:
    - raise
    - ValueError()
    - pass
    - return error
  correctIndex: 0
  explanation: In a handler, `raise` on its own sends the caught exception on up the stack. `return error` hands it back as an ordinary value, which no `except` notices.
  proof:
    kind: completion
    expectedOutput: "Logged\nRefused"

- id: daily-right-type-wrong-value
  lessonId: raising-exceptions
  category: concept
  stem: Your `set_alarm(hour)` accepts whole numbers from 0 to 23. By convention, what should `set_alarm(25)` raise?
  optionFormat: code
  options:
    - TypeError
    - IndexError
    - ValueError
    - LookupError
  correctIndex: 2
  explanation: 25 is the right kind of object with an unacceptable value, which is what `ValueError` means. `IndexError` also sounds like "out of range", but it is for a position that a sequence does not have.

- id: daily-common-base-of-two-errors
  lessonId: raising-exceptions
  category: problem-solving
  stem: Which type catches both failures, so that `Not found` is printed twice?
  code: |
    hotel = {"east": ["Ana", "Ben"]}
    for wing in ["west", "east"]:
        try:
            print(hotel[wing][5])
        except ____:
            print("Not found")
  optionFormat: code
  options:
    - AttributeError
    - IndexError
    - LookupError
    - KeyError
  correctIndex: 2
  explanation: The missing wing raises `KeyError` and the missing room raises `IndexError`. Both are subclasses of `LookupError`. Neither is a kind of the other, so `KeyError` would catch only the first.
  proof:
    kind: completion
    expectedOutput: "Not found\nNot found"

- id: daily-validation-after-the-change
  lessonId: raising-exceptions
  category: logic
  stem: The fare is refused. What is the value of `card["credit"]` afterwards?
  code: |
    def pay_fare(card, fare):
        card["credit"] -= fare
        if card["credit"] < 0:
            raise ValueError("top up")

    card = {"credit": 2}
    try:
        pay_fare(card, 5)
    except ValueError:
        pass
  optionFormat: code
  options:
    - '-3'
    - '0'
    - '2'
    - '5'
  correctIndex: 0
  explanation: '`raise` stops what comes next, but undoes nothing, and the fare had already been taken. To leave the credit at 2, validate first and change the card afterwards.'
  proof:
    kind: value
    expression: card["credit"]

- id: daily-assert-with-a-message
  lessonId: debugging
  category: syntax
  stem: Which line raises `AssertionError` for this impossible stock level?
  code: |
    stock = -2
    ____
  optionFormat: code
  options:
    - 'assert stock >= 0: "oversold"'
    - assert stock < 0, "oversold"
    - assert stock >= 0, "oversold"
    - 'assert stock < 0: "oversold"'
  correctIndex: 2
  explanation: An assertion states what should be true, and its message follows a comma. `assert stock < 0` describes the fault instead, as an `if` would, so it passes just when things are wrong.
  proof:
    kind: completion
    expectedError: AssertionError

- id: daily-halving-twice-as-many-steps
  lessonId: debugging
  category: concept
  stem: By halving the search, you find the faulty step among 64 with six checks. How many checks would 256 steps need?
  optionFormat: text
  options:
    - 8 checks
    - 12 checks
    - 16 checks
    - 24 checks
  correctIndex: 0
  explanation: One check cuts 256 suspects to 128, and another to 64, which you know takes six. Four times the program costs two extra checks, not four times as many.

- id: daily-input-that-exposes-zero-start
  lessonId: debugging
  category: problem-solving
  stem: This function has a bug. Which list exposes it by making the assertion fail?
  code: |
    def find_warmest(days):
        best = 0
        for degrees in days:
            best = max(best, degrees)
        return best

    days = ____
    assert find_warmest(days) == max(days)
  optionFormat: code
  options:
    - '[9, 9, 9]'
    - '[-4, 0, -6]'
    - '[-4, -1, -6]'
    - '[12, -15, 10]'
  correctIndex: 2
  explanation: 'Starting `best` at 0 goes wrong only when every day is below freezing: the function then reports a 0 that never happened. With a real 0 in the list, it is right by luck.'
  proof:
    kind: completion
    expectedError: AssertionError

- id: daily-repr-tells-text-from-number
  lessonId: debugging
  category: problem-solving
  stem: Both values print as `12`, yet they are not equal. Which function reveals why, by printing `'12' 12`?
  code: |
    typed = "12"
    door = 12
    print(____(typed), ____(door))
  optionFormat: code
  options:
    - print
    - type
    - str
    - repr
  correctIndex: 3
  explanation: '`repr()` shows a value as you would write it in code, so the string gets its quotation marks. `str()` gives the same text for both, which is how the difference stayed hidden.'
  proof:
    kind: completion
    expectedOutput: "'12' 12"

- id: daily-handler-names-the-exception
  lessonId: try-and-except
  category: syntax
  stem: 'Which line makes this program print `Sorry: pool closed`?'
  code: |
    try:
        raise ValueError("pool closed")
    ____
        print("Sorry:", reason)
  optionFormat: code
  options:
    - 'except reason as ValueError:'
    - 'except ValueError as reason:'
    - 'except ValueError(reason):'
    - 'except reason in ValueError:'
  correctIndex: 1
  explanation: The type comes first, and `as` gives the caught object a name. `ValueError(reason)` mirrors the `raise` line, but it is a call, which needs `reason` to exist already.
  proof:
    kind: completion
    expectedOutput: 'Sorry: pool closed'

- id: daily-return-in-try-skips-else
  lessonId: else-and-finally
  category: logic
  stem: Nothing goes wrong with this order. What is the value of `log`?
  code: |
    log = []

    def read_order(text):
        try:
            return int(text)
        except ValueError:
            log.append("sorry")
        else:
            log.append("thanks")
        log.append("next")

    read_order("2")
  optionFormat: code
  options:
    - "['thanks']"
    - "['next']"
    - '[]'
    - "['thanks', 'next']"
  correctIndex: 2
  explanation: '`else` runs only when the `try` block reaches its end, and this one leaves early by `return`. Success alone does not earn the `thanks`. Only a `finally` block would still run.'
  proof:
    kind: value
    expression: log

- id: daily-inner-finally-before-outer-handler
  lessonId: else-and-finally
  category: output
  stem: The bath overflows. What is the result of running this program?
  code: |
    try:
        try:
            raise ValueError("too full")
        finally:
            print("tap off")
        print("soak")
    except ValueError:
        print("mop up")
  optionFormat: code
  options:
    - "tap off\nsoak"
    - "mop up\ntap off"
    - "tap off\nsoak\nmop up"
    - "tap off\nmop up"
  correctIndex: 3
  explanation: The exception passes through `finally` on its way out to the handler, so the tap goes off before the mopping. `finally` is the last part of its own statement, not of the whole program.
  proof: { kind: output }

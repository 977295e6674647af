- id: daily-nested-managers-exit-in-reverse
  lessonId: context-managers
  category: logic
  stem: Capitals mark the way in, and small letters the way out. What is the result of running this program?
  code: |
    from contextlib import contextmanager


    @contextmanager
    def wear_item(name):
        print(name.upper(), end=" ")
        yield
        print(name, end=" ")


    with wear_item("sock"):
        with wear_item("boot"):
            pass
  optionFormat: code
  options:
    - SOCK sock BOOT boot
    - SOCK BOOT sock boot
    - BOOT SOCK sock boot
    - SOCK BOOT boot sock
  correctIndex: 3
  explanation: The inner block ends before the outer one does, so the last thing put on is the first taken off. The sock cannot come off first, in Python or in life.
  proof: { kind: output }

- id: daily-failed-enter-skips-exit
  lessonId: context-managers
  category: concept
  stem: In `with Vault():`, the `__enter__` method raises an exception because the key is wrong. Which of the block and `__exit__` run?
  optionFormat: text
  options:
    - Neither of them runs
    - Only `__exit__` runs
    - Both of them still run
    - Only the block runs
  correctIndex: 0
  explanation: The promise to call `__exit__` starts only once `__enter__` has succeeded. A vault that never opened does not need closing, so the exception goes straight to the caller.

- id: daily-exit-saves-only-on-success
  lessonId: context-managers
  category: problem-solving
  stem: An edit should be saved only if its block went well. Which condition prints `Saved` for this block, and not for one that fails?
  code: |
    class Edit:
        def __enter__(self):
            pass

        def __exit__(
            self, error_type, error, trace
        ):
            if ____:
                print("Saved")


    with Edit():
        title = "Final draft"
  optionFormat: code
  options:
    - error_type is not None
    - error_type is None
    - error_type != Exception
    - error_type is not Exception
  correctIndex: 1
  explanation: After a block that succeeds, all three arguments are `None`. `error_type != Exception` is true then too, but it is also true for a `ValueError`, so it would save a failed edit.
  proof:
    kind: completion
    template: |
      class Edit:
          def __enter__(self):
              pass
          def __exit__(self, error_type, error, trace):
              print(____)
              return True
      with Edit():
          pass
      with Edit():
          raise ValueError
    expectedOutput: "True\nFalse"

- id: daily-contextmanager-catches-at-yield
  lessonId: context-managers
  category: output
  stem: The `try` and the failing line are in different places. What is the result of running this program?
  code: |
    from contextlib import contextmanager


    @contextmanager
    def check_order():
        try:
            yield
            print("Served")
        except KeyError:
            print("Sold out")


    with check_order():
        price = {"pie": 6}["flan"]
  optionFormat: code
  options:
    - Served
    - Sold out
    - KeyError
    - "Served\nSold out"
  correctIndex: 1
  explanation: An exception in the block is raised again inside the generator, at the `yield`. That line is inside `try`, so the handler catches it, and no `KeyError` reaches the main program.
  proof: { kind: output }

- id: daily-context-manager-called-without-with
  lessonId: context-managers
  category: logic
  stem: This context manager is called like an ordinary function. What is the result of running this program?
  code: |
    from contextlib import contextmanager


    @contextmanager
    def book_court():
        print("Unlock")
        yield
        print("Lock")


    book_court()
    print("Play")
  optionFormat: code
  options:
    - "Unlock\nPlay"
    - "Unlock\nLock\nPlay"
    - "Unlock\nPlay\nLock"
    - Play
  correctIndex: 3
  explanation: The call only creates a context manager, whose generator has not started. It takes a `with` statement to run the body as far as the `yield`, so not even `Unlock` is printed.
  proof: { kind: output }

- id: daily-nested-managers-restore-in-turn
  lessonId: context-managers
  category: output
  stem: The lights are dimmed twice. What is the result of running this program?
  code: |
    from contextlib import contextmanager

    lamp = {"level": 9}


    @contextmanager
    def dim_lamp(level):
        previous = lamp["level"]
        lamp["level"] = level
        yield
        lamp["level"] = previous


    with dim_lamp(5):
        with dim_lamp(1):
            pass
        interval = lamp["level"]
    print(interval, lamp["level"])
  optionFormat: code
  options:
    - 1 5
    - 5 5
    - 5 9
    - 9 9
  correctIndex: 2
  explanation: Each call has a paused frame of its own, with its own `previous`. The inner one restores 5 and the outer one restores 9. They would both restore 5 only if they shared that variable.
  proof: { kind: output }

- id: daily-with-reuses-one-manager
  lessonId: context-managers
  category: logic
  stem: One turnstile is used in two `with` statements. What is the value of `gate.count`, or which error stops the program?
  code: |
    class Turnstile:
        def __init__(self):
            self.count = 0

        def __enter__(self):
            self.count += 1

        def __exit__(self, *details):
            pass


    gate = Turnstile()
    with gate:
        pass
    with gate:
        pass
  optionFormat: code
  options:
    - '3'
    - '1'
    - '2'
    - ValueError
  correctIndex: 2
  explanation: Creating the object runs only `__init__`, and each `with` then calls `__enter__`. A file fails the second time because its `__exit__` closes it, but `with` itself does not use an object up.
  proof:
    kind: value
    expression: gate.count

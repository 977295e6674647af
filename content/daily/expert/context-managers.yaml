- id: daily-enter-without-return
  lessonId: context-managers
  category: output
  stem: What is the result of running this program?
  code: |
    class Sauna:
        degrees = 80

        def __enter__(self):
            self.degrees += 5

        def __exit__(self, *details):
            self.degrees = 20


    with Sauna() as sauna:
        print(sauna.degrees)
  optionFormat: code
  options:
    - '80'
    - '85'
    - '20'
    - AttributeError
  correctIndex: 3
  explanation: The name after `as` receives what `__enter__` returns, and this one returns `None`, which has no `degrees`. End the method with `return self` and you get 85.
  proof: { kind: output }

- id: daily-nested-managers-exit-in-reverse
  lessonId: context-managers
  category: logic
  stem: Capitals mark the way in, and small letters the way out. What does this print?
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
    - SOCK BOOT boot sock
    - SOCK sock BOOT boot
    - SOCK BOOT sock boot
    - BOOT SOCK sock boot
  correctIndex: 0
  explanation: The inner block ends before the outer one does, so the last thing put on is the first taken off. The sock cannot come off first, in Python or in life.
  proof: { kind: output }

- id: daily-exit-suppresses-exception
  lessonId: context-managers
  category: logic
  stem: This `__exit__` returns `True`. What is the value of `steps` at the end?
  code: |
    class SafetyNet:
        def __enter__(self):
            pass

        def __exit__(self, *details):
            return True


    steps = []
    with SafetyNet():
        steps.append("leap")
        int("slip")
        steps.append("land")
    steps.append("bow")
  optionFormat: code
  options:
    - "['leap']"
    - "['leap', 'bow']"
    - "['leap', 'land', 'bow']"
    - "['leap', 'land']"
  correctIndex: 1
  explanation: Returning `True` stops the exception, and the program continues after the `with` statement. By then the block has been abandoned, so Python never goes back for `land`.
  proof:
    kind: value
    expression: steps

- id: daily-failed-enter-skips-exit
  lessonId: context-managers
  category: concept
  stem: In `with Vault():`, the `__enter__` method raises an exception because the key is wrong. Which of the block and `__exit__` run?
  optionFormat: text
  options:
    - Only `__exit__` runs
    - Neither of them runs
    - Both of them still run
    - Only the block runs
  correctIndex: 1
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
    - error_type != Exception
    - error_type is False
    - error_type is None
  correctIndex: 3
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
  stem: The `try` and the failing line are in different places. What is the result?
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
    - KeyError
    - Sold out
    - "Served\nSold out"
  correctIndex: 2
  explanation: An exception in the block is raised again inside the generator, at the `yield`. That line is inside `try`, so the handler catches it, and no `KeyError` reaches the main program.
  proof: { kind: output }

- id: daily-contextmanager-function-needs-call
  lessonId: context-managers
  category: syntax
  stem: Which line makes this program print `Court 3`?
  code: |
    from contextlib import contextmanager


    @contextmanager
    def book_court():
        yield 3


    ____
        print("Court", number)
  optionFormat: code
  options:
    - 'for number in book_court():'
    - 'with book_court as number:'
    - 'with book_court() as number:'
    - 'for number in book_court:'
  correctIndex: 2
  explanation: Calling the decorated function makes a context manager, and `as` receives the value that it yields. The decorator has wrapped the generator, so a `for` loop can no longer read it.
  proof:
    kind: completion
    expectedOutput: Court 3

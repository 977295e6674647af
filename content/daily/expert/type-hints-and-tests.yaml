- id: daily-hint-for-dictionary-of-lists
  lessonId: type-hints-and-tests
  category: syntax
  stem: 'Which hint describes `{"Ola": [7, 9], "Sam": [8]}`?'
  optionFormat: code
  options:
    - list[dict[str, int]]
    - dict[str, int]
    - dict[str, list[int]]
    - list[str, int]
  correctIndex: 2
  explanation: A dictionary's hint gives the type of its keys and then of its values, and each value here is a list of integers. `dict[str, int]` would promise one number for each name.

- id: daily-checker-spots-possible-none
  lessonId: type-hints-and-tests
  category: concept
  stem: This program runs and prints `REX`. Why does a type checker still object to it?
  code: |
    def find_pet(tag: int) -> str | None:
        return {7: "Rex"}.get(tag)


    print(find_pet(7).upper())
  optionFormat: text
  options:
    - The result might not have an `upper` method
    - A function may have only one return type
    - The dictionary has no hint of its own
    - The argument should have been a string
  correctIndex: 0
  explanation: The hint says that the result may be `None`, and a checker considers every possibility rather than one lucky run. `str | None` is a perfectly good return type. The caller has to test for `None`.

- id: daily-test-that-tells-formulas-apart
  lessonId: type-hints-and-tests
  category: problem-solving
  stem: This function should give the area of a square patio. Which test exposes its bug?
  code: |
    def get_area(side: int) -> int:
        return side * 2


    ____
  optionFormat: code
  options:
    - assert get_area(0) == 0
    - assert get_area(1) == 1
    - assert get_area(9) > 9
    - assert get_area(2) == 4
  correctIndex: 1
  explanation: The code doubles where it should square, and a side of 1 tells those apart. A side of 2 looks like the more serious test, but doubling and squaring both give 4.
  proof:
    kind: completion
    expectedError: AssertionError

- id: daily-unittest-finds-methods-by-prefix
  lessonId: type-hints-and-tests
  category: logic
  stem: How many tests does `unittest` find in this class?
  code: |
    import unittest


    class TipTest(unittest.TestCase):
        def test_maximum(self):
            self.assertEqual(min(2, 5), 2)
            self.assertEqual(min(9, 5), 5)

        def check_minimum(self):
            self.assertEqual(max(0, 1), 1)

        def refund_test(self):
            self.assertEqual(abs(-2), 2)
  optionFormat: code
  options:
    - '4'
    - '2'
    - '3'
    - '1'
  correctIndex: 3
  explanation: A test is a method whose name starts with `test`, however many assertions it holds. Ending with `test` does not count, so the other two methods are left out without any warning.
  proof:
    kind: value
    expression: unittest.defaultTestLoader.loadTestsFromTestCase(TipTest).countTestCases()

- id: daily-assert-raises-stops-at-first-error
  lessonId: type-hints-and-tests
  category: output
  stem: This test is meant to prove that all three entries are refused. What is the result of running this program?
  code: |
    import unittest

    case = unittest.TestCase()
    tried = 0
    with case.assertRaises(ValueError):
        for text in ["ten", "12", "?"]:
            tried += 1
            int(text)
    print(tried)
  optionFormat: code
  options:
    - '1'
    - AssertionError
    - '3'
    - ValueError
  correctIndex: 0
  explanation: '`"ten"` raises `ValueError`, which ends the whole block and satisfies `assertRaises`. The valid `"12"` is never tried, so there is no `AssertionError`. To test every entry, put the `with` inside the loop.'
  proof: { kind: output }

- id: daily-variable-hint-does-not-convert
  lessonId: type-hints-and-tests
  category: output
  stem: The hint says that these tags are a set. What is the result of running this program?
  code: |
    tags: set[str] = ["sea", "sun", "sea"]
    tags += ["sun"]
    print(len(tags))
  optionFormat: code
  options:
    - '3'
    - '4'
    - TypeError
    - '2'
  correctIndex: 1
  explanation: A hint is only a note, so `tags` is the list that you wrote, and keeps every duplicate. A type checker would object, but to get 2 at run time you would have to call `set()`.
  proof: { kind: output }

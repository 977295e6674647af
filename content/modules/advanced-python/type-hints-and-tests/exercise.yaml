id: catch-the-faulty-gate
title: Catch the faulty gate
estMinutes: 4
task: |
  Write a test that catches a wrong height limit.

  This time, you write the test. A theme park ride accepts people from 120 cm to 190 cm tall, including both limits.

  `test_gate` receives a function, `can_ride(height: int) -> bool`. Add `assert` statements so that a correct function passes, and one that has either limit wrong, even by 1 cm, raises `AssertionError`.
starterCode: |
  def test_gate(can_ride) -> None:
      assert can_ride(150)
solutionCode: |
  def test_gate(can_ride) -> None:
      assert not can_ride(119)
      assert can_ride(120)
      assert can_ride(190)
      assert not can_ride(191)
solutionNote: It tests both sides of each limit, which is where these mistakes show.
wrongAnswers:
  - code: |
      def test_gate(can_ride) -> None:
          assert not can_ride(100)
          assert can_ride(150)
          assert not can_ride(200)
    message: A gate that is wrong by 1 cm still passes your test. Heights that are far from a limit can't show exactly where it is.
  - code: |
      def test_gate(can_ride) -> None:
          assert can_ride(120)
          assert can_ride(190)
    message: A gate that lets too many people in still passes. Your test also needs heights that are only just refused.
distractorLines:
  - '    assert not can_ride(190)'
hints:
  - There are two boundaries, and each has two sides, so you need four heights.
  - To check that someone is refused, write `assert not can_ride(119)`.
cases:
  - testCode: |
      test_gate(lambda cm: 120 <= cm <= 190)
      "no error"
    expectedValue: '"no error"'
  - testCode: 'test_gate(lambda cm: 120 < cm <= 190)'
    expectedError: AssertionError
  - testCode: 'test_gate(lambda cm: 119 <= cm <= 190)'
    expectedError: AssertionError
  - testCode: 'test_gate(lambda cm: 120 <= cm < 190)'
    expectedError: AssertionError
  - testCode: 'test_gate(lambda cm: 120 <= cm <= 191)'
    expectedError: AssertionError
  - { testCode: 'test_gate(lambda cm: cm >= 120)', expectedError: AssertionError, isHidden: true }
  - testCode: 'test_gate(lambda cm: 121 <= cm <= 191)'
    expectedError: AssertionError
    isHidden: true

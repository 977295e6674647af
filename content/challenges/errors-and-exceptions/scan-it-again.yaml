title: Scan it again
kind: write
difficulty: medium
lessonId: else-and-finally
estMinutes: 8
task: |
  Try an action again when it fails, but only a few times.

  A shop's scanner doesn't always read a barcode. Define `retry_scan(scan, tries)`, where `scan` is a function with no parameters. Call it at most `tries` times:

  - If it returns a value, return that value at once.
  - If it raises `ValueError`, print `Bad scan`. When no tries are left, return `-1`.
  - Let any other exception propagate.

  End every try by printing `Light off`, whatever happened.

  If the first scan fails and the second gives `42`, print `Bad scan`, `Light off` and `Light off`, and return `42`.
solutionCode: |
  def retry_scan(scan, tries):
      for _ in range(tries):
          try:
              return scan()
          except ValueError:
              print("Bad scan")
          finally:
              print("Light off")
      return -1
solutionNote: '`return` ends the loop at the first success, and one `finally` covers all three ways for a try to end.'
wrongAnswers:
  - code: |
      def retry_scan(scan, tries):
          for _ in range(tries):
              try:
                  return scan()
              except ValueError:
                  print("Bad scan")
              print("Light off")
          return -1
    message: The light stays on after a good scan. A `return` or an unexpected exception skips the ordinary lines below it.
  - code: |
      def retry_scan(scan, tries):
          for _ in range(tries):
              try:
                  return scan()
              except:
                  print("Bad scan")
              finally:
                  print("Light off")
          return -1
    message: Every kind of exception counts as a bad scan. Only a `ValueError` should lead to another try.
  - code: |
      def retry_scan(scan, tries):
          for _ in range(tries):
              try:
                  return scan()
              except ValueError:
                  print("Bad scan")
              finally:
                  print("Light off")
              return -1
    message: You stop after the first bad scan, although there are tries left.
hints:
  - 'Which should be on the outside: the loop, or the `try`?'
  - Loop `tries` times, and return the result of `scan()` from inside `try`. Return `-1` only after the loop.
  - A `finally` block runs even after a `return`, or during an exception that nothing catches.
cases:
  - testCode: |
      codes = ["4?", "42", "7"]
      def scan_code():
          return int(codes.pop(0))
      print(retry_scan(scan_code, 3))
    expectedOutput: "Bad scan\nLight off\nLight off\n42"
  - testCode: |
      codes = ["?", "?", "5"]
      def scan_code():
          return int(codes.pop(0))
      print(retry_scan(scan_code, 2))
    expectedOutput: "Bad scan\nLight off\nBad scan\nLight off\n-1"
  - { testCode: 'print(retry_scan(lambda: 0, 1))', expectedOutput: "Light off\n0", isHidden: true }
  - testCode: |
      try:
          retry_scan(lambda: 1 / 0, 3)
      except ZeroDivisionError:
          print("Broken")
    expectedOutput: "Light off\nBroken"
    isHidden: true

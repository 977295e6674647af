id: skip-unreadable-temperatures
title: Skip the bad readings
estMinutes: 4
task: |
  Convert the good readings to floats, and skip the rest.

  A garden thermometer sends its readings as strings, and some arrive damaged.

  Change `parse_readings(texts)` so that it returns a list of the readings that `float()` can convert, as floats and in their original order. It should skip the others.
starterCode: |
  def parse_readings(texts):
      values = []
      for text in texts:
          values.append(float(text))
      return values
solutionCode: |
  def parse_readings(texts):
      values = []
      for text in texts:
          try:
              values.append(float(text))
          except ValueError:
              continue
      return values
solutionNote: The `try` covers one reading at a time, so a damaged one can't stop the others.
wrongAnswers:
  - code: |
      def parse_readings(texts):
          values = []
          try:
              for text in texts:
                  values.append(float(text))
          except ValueError:
              pass
          return values
    message: The good readings after a damaged one are lost. An exception leaves the whole `try` block, and that ends any loop inside it.
  - code: |
      def parse_readings(texts):
          values = []
          for text in texts:
              try:
                  values.append(float(text))
              except ValueError:
                  values.append(0.0)
          return values
    message: A damaged reading turns into 0, which looks like a real temperature. It should be left out.
distractorLines:
  - '        except TypeError:'
  - '            break'
hints:
  - '`float("err")` raises a `ValueError`, which you can catch.'
  - Put the `try` inside the loop, so that the loop continues after a bad reading.
cases:
  - { testCode: 'parse_readings(["4.5", "err", "7"])', expectedValue: '[4.5, 7.0]' }
  - { testCode: 'parse_readings(["", "1.2.3", "-2.5"])', expectedValue: '[-2.5]' }
  - { testCode: 'parse_readings(["??"])', expectedValue: '[]' }
  - testCode: parse_readings(["3", "0", "-", "3"])
    expectedValue: '[3.0, 0.0, 3.0]'
    isHidden: true
  - { testCode: 'parse_readings([])', expectedValue: '[]', isHidden: true }
  - testCode: |
      parse_readings(["8"])
      parse_readings(["9.5"])
    expectedValue: '[9.5]'
    isHidden: true

title: Set the alarm
kind: write
difficulty: medium
lessonId: raising-exceptions
estMinutes: 10
task: |
  Read a time such as `07:30`, or say exactly what is wrong with it.

  Define `parse_time(text)` for an alarm clock. It returns the hour and the minute as a tuple of integers, so `"07:30"` gives `(7, 30)`.

  For a bad time, raise a `ValueError` with the first message that fits:

  - `bad format` if the text isn't exactly two digits, a colon and two digits.
  - `bad hour` if the hour is above 23.
  - `bad minute` if the minute is above 59.
solutionCode: |
  def parse_time(text):
      if len(text) != 5 or text[2] != ":":
          raise ValueError("bad format")
      hour, minute = text[:2], text[3:]
      if not (hour + minute).isdigit():
          raise ValueError("bad format")
      if int(hour) > 23:
          raise ValueError("bad hour")
      if int(minute) > 59:
          raise ValueError("bad minute")
      return int(hour), int(minute)
solutionNote: The shape is checked before anything is converted, so the caller sees your message and never one from `int()`.
wrongAnswers:
  - code: |
      def parse_time(text):
          if len(text) != 5 or text[2] != ":":
              raise ValueError("bad format")
          hour, minute = text[:2], text[3:]
          if int(hour) > 23:
              raise ValueError("bad hour")
          if int(minute) > 59:
              raise ValueError("bad minute")
          return int(hour), int(minute)
    message: Nothing checks that the four characters are digits. `int()` accepts a minus sign, and has its own message for letters.
  - code: |
      def parse_time(text):
          if len(text) != 5 or text[2] != ":":
              raise ValueError("bad format")
          hour, minute = text[:2], text[3:]
          if not (hour + minute).isdigit():
              raise ValueError("bad format")
          if int(hour) > 24:
              raise ValueError("bad hour")
          if int(minute) > 60:
              raise ValueError("bad minute")
          return int(hour), int(minute)
    message: An hour of 24 and a minute of 60 are accepted. The last time on a clock is `23:59`.
  - code: |
      def parse_time(text):
          if len(text) != 5 or text[2] != ":":
              return ValueError("bad format")
          hour, minute = text[:2], text[3:]
          if not (hour + minute).isdigit():
              return ValueError("bad format")
          if int(hour) > 23:
              return ValueError("bad hour")
          if int(minute) > 59:
              return ValueError("bad minute")
          return int(hour), int(minute)
    message: A bad time doesn't raise an exception, so the caller's handler never runs.
hints:
  - What must be true of the text before it is safe to call `int()`?
  - Check the length first, then the colon at index 2. Then slice out the two parts, and test them with `isdigit()`.
  - Give each rule its own `if`, with a line such as `raise ValueError("bad hour")`. Return the tuple last.
cases:
  - { testCode: 'parse_time("07:30")', expectedValue: '(7, 30)' }
  - testCode: |
      try:
          parse_time("24:60")
      except ValueError as error:
          print(error)
    expectedOutput: bad hour
  - testCode: |
      try:
          parse_time("7:30")
      except ValueError as error:
          print(error)
    expectedOutput: bad format
  - { testCode: 'parse_time("23:59")', expectedValue: '(23, 59)', isHidden: true }
  - testCode: |
      try:
          parse_time("00:60")
      except ValueError as error:
          print(error)
    expectedOutput: bad minute
    isHidden: true
  - testCode: |
      for text in ["07.30", "07:301", ""]:
          try:
              parse_time(text)
          except ValueError as error:
              print(error)
    expectedOutput: "bad format\nbad format\nbad format"
    isHidden: true
  - testCode: |
      for text in ["-1:30", "10:pm"]:
          try:
              parse_time(text)
          except ValueError as error:
              print(error)
    expectedOutput: "bad format\nbad format"
    isHidden: true
  - testCode: |
      for text in ["07:30:00", "7:030", "25:pm"]:
          try:
              parse_time(text)
          except ValueError as error:
              print(error)
    expectedOutput: "bad format\nbad format\nbad format"
    isHidden: true

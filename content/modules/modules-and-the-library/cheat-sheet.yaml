sections:
  - id: import
    title: Import
    rows:
      - id: import
        code: |
          import math
          math.ceil(2.1)
        value: '3'
        explanation: Imports a module. Reach its names with a dot.
        lessonId: imports-and-modules
      - id: from-import
        code: |
          from math import ceil, pi
          ceil(pi)
        value: '4'
        explanation: Imports only the names that you list, to use without the module's name.
        lessonId: imports-and-modules
      - id: import-as
        code: |
          import datetime as dt
          print(dt.date(2027, 3, 4))
        output: 2027-03-04
        explanation: '`as` gives a module an alias: another name, often a shorter one.'
        lessonId: imports-and-modules
      - id: dir
        code: |
          import math
          "sqrt" in dir(math)
        value: 'True'
        explanation: '`dir` gives all the names inside a module, or any other object, as strings.'
        lessonId: finding-things-out
      - id: own-module
        code: |
          with open("cups.py", "w") as f:
              f.write("CUP_ML = 250")

          import cups
          cups.CUP_ML
        value: '250'
        explanation: Any Python file is a module. Import your own by its name, without `.py`.
        lessonId: imports-and-modules
      - id: main-guard
        code: |
          if __name__ == "__main__":
              print("Run directly")
        output: Run directly
        explanation: The main guard runs its block when you run this file, but not when it's imported.
        lessonId: imports-and-modules
      - id: package
        code: |
          from pathlib import Path
          cafe = Path("cafe")
          cafe.mkdir(exist_ok=True)
          (cafe / "__init__.py").touch()
          menu = cafe / "menu.py"
          menu.write_text("PRICE = 5")

          from cafe.menu import PRICE
          PRICE
        value: '5'
        explanation: A package is a directory of modules, normally with `__init__.py`. A dot leads to a module inside.
        lessonId: packages-and-environments
    traps:
      - text: Don't name your own file `random.py` or `csv.py`. Python searches your program's directory first, so your file would hide the real module.
      - text: '`from math import *` can replace your own names without warning. A variable called `e` would become about 2.718.'
        proof:
          code: |
            e = 1
            from math import *
          variables: { e: '2.718281828459045' }
      - text: '`python -m pip install pillow` is a terminal command, not Python. Run it on a computer, in an active virtual environment. This app has only the standard library.'

  - id: dates
    title: Dates and times
    setupCode: |
      from datetime import (
          date, datetime, timedelta
      )
      day = date(2027, 2, 25)
    rows:
      - id: today
        code: print(date.today())
        output: 2027-01-09
        resultPattern: \d{4}-\d\d-\d\d
        explanation: Today's date, from the device's clock.
        lessonId: dates-and-times
      - id: now
        code: datetime.now().strftime("%H:%M")
        value: "'14:26'"
        resultPattern: "'\\d\\d:\\d\\d'"
        explanation: '`now` gives the current date and time. This shows its hour and minute.'
        lessonId: dates-and-times
      - id: date-parts
        code: day.year
        value: '2027'
        explanation: One part of a date. There are also `day.month` and `day.day`.
        lessonId: dates-and-times
      - id: add-days
        code: print(day + timedelta(days=7))
        output: 2027-03-04
        explanation: Adds days to a date. A `timedelta` is a duration.
        lessonId: dates-and-times
      - id: days-between
        code: (date(2027, 4, 1) - day).days
        value: '35'
        explanation: The number of days between two dates.
        lessonId: dates-and-times
      - id: weekday
        code: day.weekday()
        value: '3'
        explanation: The day of the week, from 0 for Monday to 6 for Sunday.
        lessonId: dates-and-times
      - id: strftime
        code: day.strftime("%A %d %B %Y")
        value: "'Thursday 25 February 2027'"
        explanation: 'Formats a date as a string: weekday name, day, month name and year.'
        lessonId: dates-and-times
      - id: strptime
        code: |
          print(datetime.strptime(
              "04/03/2027", "%d/%m/%Y"
          ))
        output: 2027-03-04 00:00:00
        explanation: Parses a string into a `datetime`. For text such as `"2027-03-04"`, use `date.fromisoformat`.
        lessonId: dates-and-times
    traps:
      - text: '`%m` is the month, but `%M` is the minute.'
        proof:
          code: day.strftime("%m %M")
          value: "'02 00'"
      - text: Dates in strings compare character by character, so `"20/01/2027" < "05/12/2027"` is `False`. Parse them first.
        proof:
          code: '"20/01/2027" < "05/12/2027"'
          value: 'False'

  - id: collections
    title: collections
    setupCode: |
      from collections import (
          Counter, defaultdict, deque
      )
    rows:
      - id: counter
        code: Counter("noon")
        value: "Counter({'n': 2, 'o': 2})"
        explanation: Counts how often each item appears. A missing item has a count of 0.
        lessonId: collections
      - id: most-common
        code: Counter("banana").most_common(2)
        value: "[('a', 3), ('n', 2)]"
        explanation: The most common, or most frequent, items with their counts, highest first.
        lessonId: collections
      - id: defaultdict
        code: |
          fans = defaultdict(list)
          fans["pop"].append("Ana")
          dict(fans)
        value: "{'pop': ['Ana']}"
        explanation: A `defaultdict` creates the value for a missing key, here an empty list.
        lessonId: collections
      - id: deque
        code: |
          queue = deque(["Jo", "Al"])
          queue.append("Bo")
          queue.popleft()
        value: "'Jo'"
        variables: { queue: "deque(['Al', 'Bo'])" }
        explanation: 'A `deque` makes a fast queue: first in, first out. It also has `appendleft` and `pop`.'
        lessonId: collections
      - id: maxlen
        code: |
          recent = deque([1, 2], maxlen=2)
          recent.append(3)
          list(recent)
        value: '[2, 3]'
        explanation: With `maxlen`, a deque keeps only the latest items.
        lessonId: collections
      - id: namedtuple
        code: |
          import collections
          Seat = collections.namedtuple(
              "Seat", ["row", "number"]
          )
          Seat("F", 12).row
        value: "'F'"
        explanation: '`namedtuple` makes a kind of tuple whose items also have names.'
        lessonId: collections
    traps:
      - text: '`Counter(text)` counts characters. To count words, write `Counter(text.split())`.'
        proof:
          code: print(Counter("la la")["la"], Counter("la la".split())["la"])
          output: 0 2
      - text: Even reading a missing key with square brackets adds it to a `defaultdict`. To check without adding, use `in`.
        proof:
          code: |
            fans = defaultdict(list)
            fans["pop"]
            dict(fans)
          value: "{'pop': []}"

  - id: regex
    title: Regular expressions
    setupCode: |
      import re
      s = "BA274 at gate 12"
    rows:
      - id: findall
        code: re.findall(r"\d+", s)
        value: "['274', '12']"
        explanation: Finds every match of a regex. `\d` is a digit, and `+` means one or more.
        lessonId: regular-expressions
      - id: search
        code: |
          m = re.search(r"[A-Z]{2}", s)
          m.group()
        value: "'BA'"
        explanation: Finds the first match. `[A-Z]` is one capital, and `{2}` means exactly twice.
        lessonId: regular-expressions
      - id: group
        code: |
          m = re.search(r"gate (\d+)", s)
          m.group(1)
        value: "'12'"
        explanation: 'Parentheses capture a group: a part of the match that you want separately.'
        lessonId: regular-expressions
      - id: sub
        code: re.sub(r"\d", "#", s)
        value: "'BA### at gate ##'"
        explanation: Replaces every match, and returns the new string.
        lessonId: regular-expressions
      - id: fullmatch
        code: bool(re.fullmatch(r"\d+", "4x"))
        value: 'False'
        explanation: 'Validates text: the whole string must fit the pattern.'
        lessonId: regular-expressions
      - id: split
        code: re.split(r"[,;]\s*", "a, b;c")
        value: "['a', 'b', 'c']"
        explanation: Splits at several separators. `\s` is whitespace, and `*` means zero or more.
        lessonId: regular-expressions
      - id: anchors
        code: re.findall(r"^\w+|\w+$", s)
        value: "['BA274', '12']"
        explanation: '`^` is the start, `$` the end, and `|` means "or". `\w` is a letter, digit or underscore.'
        lessonId: regular-expressions
      - id: optional
        code: re.findall(r"\dk?g", "2kg, 5g")
        value: "['2kg', '5g']"
        explanation: '`?` makes the piece before it optional.'
        lessonId: regular-expressions
    traps:
      - text: '`re.search` returns `None` when nothing matches, so test the result before you call `group`.'
        proof:
          code: re.search(r"x", s).group()
          error: "AttributeError: 'NoneType' object has no attribute 'group'"
      - text: A dot matches any character except a newline, so `4.50` also matches `4x50`. Write `\.` for a real dot.
        proof:
          code: re.findall(r"4.50", "4x50")
          value: "['4x50']"

  - id: system
    title: sys and platform
    setupCode: |
      import platform
      import sys
    rows:
      - id: version-info
        code: sys.version_info.major
        value: '3'
        explanation: The major version of the running Python. `minor` is the number after the first dot.
        lessonId: packages-and-environments
      - id: exit
        code: |
          print("Goodbye")
          sys.exit()
          print("Never shown")
        output: Goodbye
        explanation: Exits, or quits, the program at once, by raising `SystemExit`.
        lessonId: testing-your-code
      - id: python-version-tuple
        code: platform.python_version_tuple()
        value: ('3', '14', '2')
        resultPattern: \('3', '\d+', '\d+'\)
        explanation: 'The Python version as three strings: major, minor and patch.'
        lessonId: finding-things-out
      - id: python-implementation
        code: platform.python_implementation()
        value: "'CPython'"
        explanation: Which implementation of Python is running. CPython is the standard one.
        lessonId: finding-things-out
      - id: system
        code: platform.system()
        value: "'Emscripten'"
        explanation: The operating system, such as `Windows`, `Linux` or `Darwin` (macOS). This app's Python runs on Emscripten.
        lessonId: finding-things-out
      - id: platform
        code: platform.platform()
        value: "'Emscripten-5.0.3-wasm32-32bit'"
        resultPattern: "'Emscripten-.+'"
        explanation: Describes the operating system and the hardware in one string.
        lessonId: finding-things-out
      - id: version
        code: platform.version()
        value: "'#1'"
        resultPattern: "'.+'"
        explanation: The version of the operating system.
        lessonId: finding-things-out
      - id: machine
        code: platform.machine()
        value: "'wasm32'"
        explanation: The kind of machine, such as `x86_64` or `arm64` on a computer.
        lessonId: finding-things-out
      - id: processor
        code: platform.processor()
        value: "''"
        explanation: The processor's name, or an empty string if Python can't find it.
        lessonId: finding-things-out
    traps:
      - text: "`platform.version()` describes the operating system. For Python's own version, use `platform.python_version()`."
        proof:
          code: platform.version() == platform.python_version()
          value: 'False'

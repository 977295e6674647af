- id: main-guard
  term: Main guard
  definition: The test `if __name__ == "__main__":`. Its block runs when the file is the main program, and is skipped when the file is imported.
  lessonId: imports-and-modules
  aliases: [__name__, __main__, entry point, main function]
  code: |
    if __name__ == "__main__":
        print("Run directly")
  expectedOutput: Run directly
- id: datetime
  term: datetime
  definition: The standard module for calendar dates and clock times, and also its type that holds a date together with a time of day.
  lessonId: dates-and-times
  aliases: [date, time, timestamp, strftime, strptime, ISO format]
  code: |
    from datetime import datetime

    show = datetime(2027, 11, 6, 18, 30)
    print(show.strftime("%d %B, %H:%M"))
  expectedOutput: 06 November, 18:30
- id: timedelta
  term: timedelta
  definition: A length of time. Add one to a date to get another date, or subtract two dates to get one.
  lessonId: dates-and-times
  aliases: [duration, TimeSpan, interval, days between]
  code: |
    from datetime import date, timedelta

    start = date(2027, 2, 25)
    print(start + timedelta(days=7))
  expectedOutput: '2027-03-04'
- id: collections-counter
  term: Counter (collections)
  definition: A kind of dictionary that counts how often each item occurs, and gives 0 for an item that it has not seen.
  lessonId: collections
  aliases: [collections.Counter, most_common, multiset, frequency]
  code: |
    from collections import Counter

    print(Counter("banana")["a"])
  expectedOutput: '3'
- id: deque
  term: deque
  definition: A double-ended queue, from the `collections` module. It adds and removes items quickly at either end.
  lessonId: collections
  aliases: [queue, FIFO, popleft, maxlen, ring buffer]
  code: |
    from collections import deque

    queue = deque(["Ana", "Ben"])
    print(queue.popleft())
  expectedOutput: Ana
- id: regular-expression
  term: Regular expression
  definition: A pattern that describes the shape of some text. The `re` module uses it to find, check or replace that text.
  lessonId: regular-expressions
  aliases: [regex, regexp, re, '\d', '\w', findall]
  code: |
    import re

    print(re.findall(r"\d+", "Gate 12"))
  expectedOutput: "['12']"
- id: package
  term: Package
  definition: A directory of modules, imported with dots, as in `cafe.menu`. The word also means a library that you install with pip.
  lessonId: packages-and-environments
  aliases: [__init__.py, third-party library, gem, crate]
- id: pip
  term: pip
  definition: The program that installs packages on a computer. It downloads them from PyPI, the Python Package Index.
  lessonId: packages-and-environments
  aliases: [pip install, PyPI, package manager, npm]
- id: virtual-environment
  term: Virtual environment
  definition: A directory that holds one project's installed packages, so that each project can have the versions that it needs.
  lessonId: packages-and-environments
  aliases: [venv, .venv, virtualenv, activate, node_modules]
- id: dependency
  term: Dependency
  definition: A package that a project needs in order to run. Dependencies are often listed, with their versions, in `requirements.txt`.
  lessonId: packages-and-environments
  aliases: [requirements.txt, requirement, pip freeze]
- id: import-statement
  term: import statement
  definition: The statement that loads a module. `import math` gives you a name for the module, `from math import ceil` gives you one name from it, and `as` chooses a different name.
  lessonId: imports-and-modules
  aliases: [from import, import as]
  code: |
    from math import ceil

    print(ceil(2.1))
  expectedOutput: '3'
- id: defaultdict
  term: defaultdict
  definition: A kind of dictionary, from the `collections` module, that calls a function to make the value for a missing key.
  lessonId: collections
  aliases: [default dictionary, collections.defaultdict]
  code: |
    from collections import defaultdict

    fans = defaultdict(list)
    print(fans["jazz"])
  expectedOutput: '[]'
- id: raw-string
  term: Raw string
  definition: A string written with `r` before its opening quotation mark, in which Python leaves backslashes alone. Use one for every regular expression.
  lessonId: regular-expressions
  aliases: [r-string, r prefix, verbatim string]
  code: |
    print(len("\n"), len(r"\n"))
  expectedOutput: '1 2'
- id: match-object
  term: Match object
  definition: What `re.search()` and `re.fullmatch()` return when the pattern fits. Its `group()` method gives the whole match, or a part marked with parentheses.
  lessonId: regular-expressions
  aliases: [group(), capture group, re.search, re.fullmatch]
- id: terminal
  term: Terminal
  definition: A window on a computer in which you type commands, such as the one that runs a Python file.
  lessonId: packages-and-environments
  aliases: [command line, shell, Command Prompt]
- id: module-not-found-error
  term: ModuleNotFoundError
  definition: The exception raised when an import cannot find its module. The name may be misspelt, or the package may not be installed in the active environment.
  lessonId: packages-and-environments
  aliases: [No module named, ImportError]

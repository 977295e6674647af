# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: graphics-module
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '_?([Tt]kinter|pygame|curses|kivy|PyQt\d|PySide\d|matplotlib)['.]
  hintTemplate: "`$1` draws in a window or screen of its own, and is not available in this app. You can use it with Python on a computer. Here, try `turtle`, as the Playground's Drawing examples do."
  lessonId: packages-and-environments
  sampleCode: |
    import tkinter

- id: network-package
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '(requests|httpx|aiohttp|urllib3|flask|django|fastapi|selenium|discord|openai)['.]
  hintTemplate: '`$1` is a separate package for working over a network. This app runs offline with only the standard library, so install it with `pip` on a computer. To practise here, put some sample data in your program.'
  lessonId: packages-and-environments
  sampleCode: |
    import requests

- id: third-party-package
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '(numpy|pandas|scipy|sympy|sklearn|seaborn|torch|tensorflow|PIL|cv2|bs4|yaml|pytest|qrcode|rich|colorama|termcolor|tqdm|openpyxl|dateutil|pytz|emoji|pyperclip|tabulate)['.]
  hintTemplate: '`$1` comes from a separate package, not from Python itself. This app has only the standard library and cannot install packages. On a computer, you can add it with `pip`.'
  lessonId: packages-and-environments
  sampleCode: |
    import numpy

- id: multiprocessing-module
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '_(?:multiprocessing|posixshmem)'
  hintTemplate: This app runs your program as a single process and cannot start others. Call the function directly, or use `asyncio` to let several tasks take turns.
  lessonId: async-and-await
  sampleCode: |
    from multiprocessing import Process
    Process(target=print).start()

- id: misspelt-math-module
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '(maths|Maths?|MATH)'
  hintTemplate: Python has no module called `$1`. Its name is `math`, in lower case and with no `s`, so write `import math`.
  lessonId: maths-and-random-numbers
  sampleCode: |
    import maths

- id: module-is-not-package
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '([^']+)'; '([^']+)' is not a package
  hintTemplate: '`$2` is a single module, so `$1` cannot be imported as a module inside it. Write `import $2`, with no `.py`, or take one name from it with `from $2 import ...`.'
  lessonId: imports-and-modules
  sampleCode: |
    import math.sqrt

- id: unknown-module
  exceptionType: ModuleNotFoundError
  messagePattern: ^No module named '([^']+)'
  hintTemplate: Python cannot find a module called `$1`. Check the spelling, and remember that most module names are all lower case. This app has most of the standard library, but no packages that need installing.
  lessonId: imports-and-modules
  sampleCode: |
    import randon

- id: module-not-found-error
  exceptionType: ModuleNotFoundError
  hintTemplate: A module that the program needs is not available. This app has most of the standard library, but no packages that need installing.
  lessonId: packages-and-environments
  sampleCode: |
    raise ModuleNotFoundError("no charts")

- id: misspelt-imported-name
  exceptionType: ImportError
  messagePattern: "^cannot import name '([^']+)' from '([^']+)'.*Did you mean: '([^']+)'"
  hintTemplate: Python found the module `$2`, but nothing in it called `$1`. The closest name there is `$3`, so check the spelling and the capital letters.
  lessonId: imports-and-modules
  sampleCode: |
    from math import sqr

- id: unknown-imported-name
  exceptionType: ImportError
  messagePattern: ^cannot import name '([^']+)' from '([^']+)'
  hintTemplate: Python found the module `$2`, but nothing in it called `$1`. Check the spelling, and whether it belongs to another module. After `import $2`, `print(dir($2))` lists what is there.
  lessonId: imports-and-modules
  sampleCode: |
    from math import randint

- id: import-error
  exceptionType: ImportError
  hintTemplate: An import could not be completed. Check the names in it, and that it has the form `import math` or `from math import sqrt`.
  lessonId: imports-and-modules
  sampleCode: |
    from . import prices

- id: time-zone-unavailable
  exceptionType: ZoneInfoNotFoundError
  messagePattern: No time zone found
  hintTemplate: This app does not include the list of named time zones. Use a fixed offset from the `datetime` module, such as `timezone(timedelta(hours=1))`.
  lessonId: dates-and-times
  sampleCode: |
    from zoneinfo import ZoneInfo
    zone = ZoneInfo("Europe/London")

- id: network-unavailable
  exceptionType: URLError
  hintTemplate: The address could not be opened. Programs in this app run offline and cannot reach the internet. Put some sample data in your program, or run it on a computer.
  lessonId: packages-and-environments
  sampleCode: |
    from urllib.error import URLError
    raise URLError("network unavailable")

order: 10
title: Log analyzer with report generator
level: advanced
icon: scroll-text
summary: Turn a server log into a report.
outputPreview: 'Errors: 2 of 8 (25%)'
overview: |
  A web server writes a line for every request, such as `09:02 GET /home 200 45ms`. That is the time, the method, the page, a status code and how long the reply took. A status of 400 or more means that something went wrong.

  This program reads such a log from its input, and writes a report on errors, speed and busy times. The sample log has eight requests and one stray line.

  Real logs can be larger than a computer's memory. The design idea is **streaming**: take one line, add it to the totals, and let it go before reading the next.
lessonIds: [regular-expressions, collections, generators, dataclasses-and-enums]
steps:
  - title: Understand one line
    text: |
      Get one line right before you think about a million. Read `LINE_PATTERN` beside an example: `re.VERBOSE` lets it give each field a row, and `(?P<hour>...)` names a group, so that you can ask for `match["hour"]`.

      Use `fullmatch`, so that a line with rubbish at the end is not half believed. Groups are always strings, so convert the numbers now. As text, `"90"` would count as slower than `"1200"`.
    lessonIds: [regular-expressions, dataclasses-and-enums]
  - title: Stream the requests
    text: |
      Write the loop as if you were building a list, then put `yield` where you would have appended. The function now pauses after each request until the next is needed.

      Decide what to do about damage. Stopping wastes a million good lines, and skipping silently hides a problem. Skip the line, but give its number so that someone can look. Blank lines need no warning.
    lessonIds: [iterators, generators]
  - title: Keep running totals
    text: |
      You see each request only once. For each figure in the report, ask what is the least that you must remember.

      An average needs a sum and a count. A maximum needs only the largest so far. The busiest pages need a count for each page, and a `Counter` starts every new key at zero for you.
    lessonIds: [loop-patterns, collections, methods-and-self]
  - title: Chart the hours
    text: |
      Looping over the counter would show only the hours that had requests. An hour with none may be the most important thing in the log, because the server could have been down.

      Loop from the earliest hour to the latest instead, and let the `Counter` give 0 for the gaps. Scale the bars against the busiest hour, as in the word counter, and give any hour with a request at least one mark.
    lessonIds: [for-and-range, collections, f-strings]
  - title: Generate the report
    text: |
      Sketch the report by hand, with the most urgent figure first. Then `yield` each line instead of printing it, and the caller can choose where it goes.

      `most_common` does the ranking. To include the chart, use `yield from`, which passes on everything that another generator yields.
    lessonIds: [generators, collections]
  - title: Save a copy
    text: |
      Writing can fail for reasons that are not bugs, such as a full disk or a read-only directory. All of them are kinds of `OSError`.

      Keep only the write inside `try`, and announce success in `else`, so that the program never claims to have saved when it has not. In the Playground, tap **Files** to read the saved report.
    lessonIds: [paths-with-pathlib, else-and-finally]
explanation: |
  **Memory does not grow with the number of lines.** `Summary` holds four numbers, at most 24 hours, and one count for each different page. The expense tracker kept every record so that it could undo. This program gives that up in return for handling any length of log.

  **Any source of lines will do.** `parse_log` asks only for an `Iterable[str]`. It gets `sys.stdin`, the stream that `input` reads from, but an open file or a list works as well:

  ```python
  lines = ["09:02 GET /home 200 45ms"]
  print(list(parse_log(lines)))
  ```

  There is no `EOFError` to catch, because a `for` loop ends when its input does. On a computer, run `python3 main.py < server.log`.

  **An average can mislead.** In the sample, one request of 1,200 ms lifts the average above all seven others, which is why the slowest is shown beside it. A median would be fairer, but a sum and a count cannot give you one.

  **Take it further**

  - Show which pages cause the most errors.
  - Add a generator between parsing and counting that keeps only a range of hours.
  - Write the same `Summary` as CSV, without changing the parser.
runnable: true
sampleStdin: |
  09:02 GET /home 200 45ms
  09:15 GET /shop 200 120ms
  09:40 GET /home 200 38ms
  10:05 POST /pay 500 1200ms
  server restarting
  12:01 GET /home 200 52ms
  12:10 GET /shop 200 95ms
  12:31 GET /sale 404 10ms
  12:48 GET /home 200 40ms
expectedOutput: |
  Reading the log...
  Skipped line 5: not a log entry.

  TRAFFIC REPORT
  Errors: 2 of 8 (25%)
  Average: 200 ms
  Slowest: 1,200 ms

  Busiest pages
    4 /home
    2 /shop
    1 /pay

  Requests by hour
  09:00   3 ###
  10:00   1 #
  11:00   0
  12:00   4 ####

  Saved as report.txt.
invalidInputCases:
  - { stdin: "\n   \n", expectedMessage: No entries found. }
  - { stdin: "\nhello\n", expectedMessage: Skipped line 2 }
  - { stdin: "25:61 GET /home 200 45ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home OK 45ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home 200 nan ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home 200 inf ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home 200 -45ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home 200 12,5ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "09:02 GET /home 200 99999999999999ms\n", expectedMessage: Skipped line 1 }
  - { stdin: "  9:02  get  /home  404  45 MS \n", expectedMessage: 'Errors: 1 of 1 (100%)' }

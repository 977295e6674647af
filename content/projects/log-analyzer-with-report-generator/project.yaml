order: 10
title: Log analyzer with report generator
level: advanced
afterModuleId: advanced-python
summary: Turn a server log into a report.
lessonIds: [regular-expressions, collections, generators, type-hints-and-tests]
overview: |
  Customers say that a shop's website was broken this morning. The computer that runs it keeps a **log**: a file with one line for every page that someone asked for.

  Each line has the time, the page, a **status code** and the milliseconds that it took. A status of 200 means success, 404 means "not found", and 500 or more means that the website failed. You'll turn those lines into a report that shows what went wrong, and when.
steps:
  - title: Describe a line
    text: |
      A line looks like `09:15 /shop 200 120`. Write `PATTERN` with four groups: the hour, the page, the status and the milliseconds. Match the minutes too, but leave them outside the groups.

      A page is a `/` followed by any number of letters or digits. A status has exactly three digits.
    lessonIds: [regular-expressions]
  - title: Turn a line into an entry
    text: |
      In `parse_line`, strip the newline, and try `re.fullmatch`. If the line doesn't match, return `None`, as the hint `Entry | None` promises.

      Otherwise, build an `Entry` from the four groups. Every group is a string, and a type hint converts nothing, so call `int` where you need a number.
    lessonIds: [dataclasses-and-enums, type-hints-and-tests]
  - title: Read one line at a time
    text: |
      Make `read_entries` a generator. Open the file, loop over its lines, and `yield` the result of `parse_line` for each one.
    lessonIds: [generators, with-and-file-modes]
  - title: Count as you go
    text: |
      `Summary.add_entry` receives each entry once. Add 1 to its page in `pages`. If its status is 500 or more, add 1 to its hour in `errors`. Write that key like `"09:00"`, because the chart will show it.

      Keep the slowest entry too. Replace `self.slowest` if it's still `None`, or if this entry took longer.
    lessonIds: [collections, methods-and-self]
  - title: Draw a chart
    text: |
      `make_chart` already yields an empty line and the title. For each of the three most common keys, yield a line with the key, a bar of `#` signs and the count. The function works with any `Counter`, so the report can use it twice.
    lessonIds: [generators, f-strings]
  - title: Put the report together
    text: |
      In `make_report`, use `yield from` to include one chart of the pages and one of the errors. Finish with the slowest page, if there is one.

      `main` saves the lines in `report.txt`. Read the report: at what time did the trouble start, and which page would you check first?
    lessonIds: [generators]
explanation: |
  **The log is never all in memory.** A real log can have millions of lines. The generator reads one, the summary counts it, and then it's forgotten.

  **One pass collects everything.** A generator can be read only once. That's why `add_entry` updates all the counts together, instead of using a separate loop for each.

  **Bad lines are counted.** One damaged line shouldn't stop the report. But if the program skipped lines silently, a wrong pattern could hide half of the log, and you'd never know.

  **The report is made, not printed.** `make_report` only yields text. `main` decides where it goes, so the same lines reach the screen and the file.

  **Each summary gets its own counters.** `default_factory` calls `Counter` for every new `Summary`, so two summaries never share one.
extensions:
  - title: Keep long bars on the screen
    text: |
      With 5,000 visits, one `#` for each is far too many. Make the longest bar 15 characters, and shrink the others to match.
    lessonIds: [floats-and-rounding]
    example:
      code: |
        visits = {"/shop": 5000, "/pay": 1300}
        most = max(visits.values())
        for page, count in visits.items():
            bar = "#" * round(count / most * 15)
            print(f"{page:<6}{bar} {count}")
      expectedOutput: |
        /shop ############### 5000
        /pay  #### 1300
  - title: Refuse impossible times
    text: |
      The pattern accepts `99:99`, because it checks only the shape. `strptime` knows which times exist.
    lessonIds: [dates-and-times, try-and-except]
    example:
      code: |
        from datetime import datetime


        def is_time(text: str) -> bool:
            try:
                datetime.strptime(text, "%H:%M")
            except ValueError:
                return False
            return True


        print(is_time("09:15"), is_time("99:99"))
      expectedOutput: |
        True False
  - title: Test the parser
    text: |
      Write `unittest` tests for `parse_line`: a good line, an empty line, and a line with no status. Then add one for the page `/shop/hats`, watch it fail, and improve the pattern.
    lessonIds: [type-hints-and-tests]
runnable: true
expectedOutput: |
  WEBSITE REPORT
  Requests: 10
  Errors: 3
  Lines skipped: 1

  Top pages
    /shop  #### 4
    /pay   ### 3
    /home  ## 2

  Errors by hour
    10:00  ## 2
    09:00  # 1

  Slowest page
    /pay, 3,100 ms

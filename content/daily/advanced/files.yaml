- id: daily-loop-resumes-after-readline
  lessonId: writing-and-reading-files
  category: logic
  stem: What is the value of `items` at the end?
  code: |
    with open("cake.txt", "w") as file:
        file.write("Cake\negg\njam\n")

    with open("cake.txt") as file:
        file.readline()
        items = [s.strip() for s in file]
  optionFormat: code
  options:
    - "['egg', 'jam']"
    - "['Cake', 'egg', 'jam']"
    - '[]'
    - "['Cake']"
  correctIndex: 0
  explanation: '`readline()` moves the file position past the title, even though its result is thrown away. The loop carries on from there rather than starting again, which makes this a handy way to skip a heading.'
  proof:
    kind: value
    expression: items

- id: daily-blank-line-or-end-of-file
  lessonId: writing-and-reading-files
  category: concept
  stem: This file holds one word and then a blank line. What is the value of `lines[1:]`, or which error stops the program?
  code: |
    with open("poem.txt", "w") as file:
        file.write("Rain\n\n")

    lines = []
    with open("poem.txt") as file:
        for _ in range(3):
            lines.append(file.readline())
  optionFormat: code
  options:
    - "['', '']"
    - '[''\n'', '''']'
    - EOFError
    - "['', None]"
  correctIndex: 1
  explanation: A blank line still has its newline, so it is `'\n'` and not `''`. The empty string is kept for the end of the file, which is how a program can tell the two apart.
  proof:
    kind: value
    expression: lines[1:]

- id: daily-rewind-before-second-pass
  lessonId: writing-and-reading-files
  category: syntax
  stem: Which line lets the program go through the laps again, and print `58 64`?
  code: |
    with open("laps.txt", "w") as file:
        file.write("64\n58\n61\n")

    with open("laps.txt") as file:
        best = min(map(int, file))
        ____
        print(best, max(map(int, file)))
  optionFormat: code
  options:
    - file.seek(0)
    - file.readline()
    - file.read(0)
    - file.close()
  correctIndex: 0
  explanation: '`min` leaves the file position at the end, and `seek(0)` moves it back to the start. No kind of read ever moves it backwards, so after `read(0)` there would still be nothing left for `max`.'
  proof:
    kind: completion
    expectedOutput: 58 64

- id: daily-guest-list-hidden-newline
  lessonId: writing-and-reading-files
  category: problem-solving
  stem: Bo is on the guest list. Which condition prints `Welcome` for him?
  code: |
    with open("guests.txt", "w") as file:
        file.write("Ann\nBo\nCal\n")

    with open("guests.txt") as file:
        for line in file:
            if ____:
                print("Welcome")
  optionFormat: code
  options:
    - line == "Bo".strip()
    - line == "Bo"
    - line.split() == "Bo"
    - line.strip() == "Bo"
  correctIndex: 3
  explanation: The line arrives as `"Bo\n"`, so its newline must be stripped before you compare. Plain `line == "Bo"` is false because of that one invisible character.
  proof:
    kind: completion
    expectedOutput: Welcome

- id: daily-write-mode-without-writing
  lessonId: with-and-file-modes
  category: logic
  stem: You open your diary to write, then think better of it. What is the value of `text`?
  code: |
    with open("diary.txt", "w") as file:
        file.write("Sunny")

    with open("diary.txt", "w") as file:
        pass

    with open("diary.txt") as file:
        text = file.read()
  optionFormat: code
  options:
    - '''Sunny\n'''
    - 'None'
    - "'Sunny'"
    - "''"
  correctIndex: 3
  explanation: Mode `"w"` empties the file at the moment that it opens. It does not wait for a `write()`, so `'Sunny'` is gone although nothing replaced it.
  proof:
    kind: value
    expression: text

- id: daily-append-to-missing-file
  lessonId: with-and-file-modes
  category: output
  stem: There is no `swims.txt` before this program runs. What is the result of running this program?
  code: |
    path = "swims.txt"
    for lengths in ["20", "30"]:
        with open(path, "a") as file:
            file.write(lengths)

    with open(path) as file:
        print(file.read())
  optionFormat: code
  options:
    - "20\n30"
    - FileNotFoundError
    - '2030'
    - '30'
  correctIndex: 2
  explanation: Mode `"a"` creates a missing file and then adds to its end, with no newline unless you write one. It is mode `"r"` that raises `FileNotFoundError` for a file that is not there yet.
  proof: { kind: output }

- id: daily-exception-inside-with-block
  lessonId: with-and-file-modes
  category: concept
  stem: A program writes one line inside a `with open(...)` block, and then the block raises an exception. What state is the file in?
  optionFormat: text
  options:
    - Closed, with the line lost
    - Closed, with the line saved
    - Still open, with the line saved
    - Still open, with the line lost
  correctIndex: 1
  explanation: '`with` closes the file however the block ends, and closing makes sure that what was written reaches it. It is not an undo button, so the line is not lost.'

- id: daily-with-statement-names-the-file
  lessonId: with-and-file-modes
  category: syntax
  stem: Which line opens the file so that the block can write to it?
  code: |
    path = "jobs.txt"
    ____
        file.write("Water the beans")
  optionFormat: code
  options:
    - 'with file as open(path, "a"):'
    - 'with open(path) as file:'
    - 'with file as open(path):'
    - 'with open(path, "a") as file:'
  correctIndex: 3
  explanation: 'The call comes first and the name follows `as`. The mode matters too: without one, `open()` gives you a file that can only be read.'
  proof: { kind: completion }

- id: daily-garbled-accent-needs-encoding
  lessonId: with-and-file-modes
  category: problem-solving
  stem: You save `café` to a file. On a friend's computer, your program reads it back as `cafÃ©`. What should both calls to `open()` be given?
  optionFormat: text
  options:
    - '`encoding="ascii"`'
    - '`encoding="utf-8"`'
    - '`newline="\r\n"`'
    - '`language="french"`'
  correctIndex: 1
  explanation: The two computers assumed different schemes for turning characters into numbers. Naming UTF-8 on both sides makes them agree. ASCII is an encoding too, but it has no `é` at all.

- id: daily-slash-needs-a-path
  lessonId: paths-with-pathlib
  category: syntax
  stem: Which expression builds a path, so that this prints `cat.jpg`?
  code: |
    from pathlib import Path

    photo = ____
    print(photo.name)
  optionFormat: code
  options:
    - Path("pets") / "cat.jpg"
    - Path("pets" / "cat.jpg")
    - Path("pets" + "cat.jpg")
    - Path("pets") + "cat.jpg"
  correctIndex: 0
  explanation: '`/` joins the parts of a path when there is a `Path` beside it. In `Path("pets" / "cat.jpg")` it sits between two plain strings, and fails before `Path` is even called.'
  proof:
    kind: completion
    expectedOutput: cat.jpg

- id: daily-thumbnail-name-from-stem
  lessonId: paths-with-pathlib
  category: problem-solving
  stem: You are naming a thumbnail. Which attribute makes this print `beach-small.png`?
  code: |
    from pathlib import Path

    photo = Path("crete/beach.png")
    print(f"{photo.____}-small.png")
  optionFormat: code
  options:
    - stem
    - parent
    - name
    - suffix
  correctIndex: 0
  explanation: "`stem` is the file's name without its suffix. `name` keeps the suffix, so it would give you `beach.png-small.png`."
  proof:
    kind: completion
    expectedOutput: beach-small.png

- id: daily-write-text-replaces-contents
  lessonId: paths-with-pathlib
  category: logic
  stem: You leave two notes for the milk delivery. What is the value of `texts`?
  code: |
    from pathlib import Path

    note = Path("note.txt")
    note.write_text("1")
    note.write_text("2")
    texts = [note.read_text()]
    texts.append(note.read_text())
  optionFormat: code
  options:
    - "['2', '']"
    - "['12', '12']"
    - "['2', '2']"
    - "['12', '']"
  correctIndex: 2
  explanation: Each of these shortcuts opens the file afresh and closes it again. So the second write replaces the first instead of making `'12'`, and both reads start from the beginning.
  proof:
    kind: value
    expression: texts

- id: daily-make-nested-directories
  lessonId: paths-with-pathlib
  category: problem-solving
  stem: Neither `tax` nor `tax/2027` exists yet. Which line makes this print `True`?
  code: |
    from pathlib import Path

    year = Path("tax/2027")
    ____
    print(year.exists())
  optionFormat: code
  options:
    - year.mkdir(exist_ok=True)
    - year.parent.mkdir()
    - year.mkdir(parents=True)
    - year.write_text("")
  correctIndex: 2
  explanation: '`parents=True` creates any missing directories on the way. `exist_ok=True` answers a different worry, that the directory is there already, and still fails when `tax` is missing.'
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-csv-maximum-of-strings
  lessonId: csv-files
  category: output
  stem: This program looks for the best bowling score. What is the result of running this program?
  code: |
    import csv

    lines = ["Ava,95", "Kit,120"]
    rows = csv.reader(lines)
    print(max(rows, key=lambda r: r[1]))
  optionFormat: code
  options:
    - "['Kit', 120]"
    - "['Kit', '120']"
    - TypeError
    - "['Ava', '95']"
  correctIndex: 3
  explanation: Every field is read as a string, and strings compare character by character, so `'95'` beats `'120'`. Kit gets the win only if the key is `int(r[1])`.
  proof: { kind: output }

- id: daily-csv-writer-quotes-when-needed
  lessonId: csv-files
  category: output
  stem: An address is saved to a file. What is the result of running this program?
  code: |
    import csv

    with open(
        "post.csv", "w", newline=""
    ) as file:
        writer = csv.writer(file)
        writer.writerow(["Jo", "Ely, UK"])

    with open("post.csv") as file:
        print(file.read().strip())
  optionFormat: code
  options:
    - "['Jo', 'Ely, UK']"
    - Jo,"Ely, UK"
    - Jo,Ely, UK
    - '"Jo","Ely, UK"'
  correctIndex: 1
  explanation: The writer adds quotation marks only where a field needs them, here to protect a comma. Without them, a reader would find three fields instead of two.
  proof: { kind: output }

- id: daily-dictreader-without-header
  lessonId: csv-files
  category: logic
  stem: Someone exported this table without its header. What is the value of `rows[0]`, or which error stops the program?
  code: |
    import csv

    lines = ["fig,3", "kiwi,5"]
    rows = list(csv.DictReader(lines))
  optionFormat: code
  options:
    - "{'fig': '3'}"
    - KeyError
    - "{'fig': 'kiwi', '3': '5'}"
    - "{'fig': '3', 'kiwi': '5'}"
  correctIndex: 2
  explanation: "`DictReader` takes the first row as the column names, whatever it holds. So `fig` and `3` become the keys for the next row. It never pairs one field with its neighbour, as in `{'fig': '3'}`."
  proof:
    kind: value
    expression: rows[0]

- id: daily-json-spells-none-and-false
  lessonId: json-files
  category: output
  stem: A wedding guest replies. What is the result of running this program?
  code: |
    import json

    print(json.dumps([False, None]))
  optionFormat: code
  options:
    - '[False, None]'
    - TypeError
    - '[false, none]'
    - '[false, null]'
  correctIndex: 3
  explanation: 'JSON has its own spellings: `false` for `False` and `null` for `None`. It is not only a matter of small letters, since `none` means nothing in JSON.'
  proof: { kind: output }

- id: daily-json-parse-a-string
  lessonId: json-files
  category: syntax
  stem: A weather service has sent you this text. Which function makes the program print `15`?
  code: |
    import json

    reply = '{"wind": 15}'
    print(json.____(reply)["wind"])
  optionFormat: code
  options:
    - dump
    - load
    - loads
    - dumps
  correctIndex: 2
  explanation: '`loads()` parses a string; think of the `s` as "string". `load()` does the same job for an open file, and fails here because a string has no `read()` method.'
  proof:
    kind: completion
    expectedOutput: '15'

- id: daily-json-round-trip-breaks-alias
  lessonId: json-files
  category: logic
  stem: Two players share one bag, and then the game is saved and loaded. What is the value of `saved`?
  code: |
    import json

    bag = [1]
    text = json.dumps([bag, bag])
    saved = json.loads(text)
    saved[0].append(2)
  optionFormat: code
  options:
    - '[[1, 2], [1]]'
    - "[['1', 2], ['1', 2]]"
    - '[[1, 2], [1, 2]]'
    - '[[1], [1], 2]'
  correctIndex: 0
  explanation: The text is `[[1], [1]]`, and nothing in it says that the two lists were one object. Loading builds a new list for each, so the 2 no longer shows up in both.
  proof:
    kind: value
    expression: saved

- id: daily-json-cannot-store-a-set
  lessonId: json-files
  category: concept
  stem: Which value makes `json.dumps()` raise `TypeError`?
  code: |
    import json

    json.dumps(____)
  optionFormat: code
  options:
    - '{1959: "jazz"}'
    - '{"jazz", "folk"}'
    - ("jazz", "folk")
    - '[["jazz"], [None]]'
  correctIndex: 1
  explanation: JSON has nothing like a set, so convert one with `sorted()` or `list()` first. JSON has no tuples either, but a tuple is quietly written as an array, just as a number used as a key is written as a string.
  proof:
    kind: completion
    expectedError: TypeError

- id: daily-csv-header-keeps-its-space
  lessonId: csv-files
  category: logic
  stem: This table was typed by hand, with a space after each comma. What is the result of running this program?
  code: |
    import csv

    lines = ["bird, seen", "wren, 4"]
    for row in csv.DictReader(lines):
        print(int(row["seen"]))
  optionFormat: code
  options:
    - '0'
    - 'None'
    - KeyError
    - '4'
  correctIndex: 2
  explanation: In CSV, a space is part of the field, so the second column is called `" seen"`. `int()` would happily turn `" 4"` into 4, but the look-up fails first.
  proof: { kind: output }

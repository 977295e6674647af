sections:
  - id: read
    title: Read
    setupCode: |
      with open("list.txt", "w") as f:
          f.write("tea\njam\n")
    rows:
      - id: read
        code: |
          with open("list.txt") as f:
              text = f.read()
        variables: { text: "'tea\\njam\\n'" }
        explanation: Opens a text file and reads all of it into one string. `with` closes it afterwards.
        lessonId: with-and-file-modes
      - id: loop
        code: |
          with open("list.txt") as f:
              for line in f:
                  print(line.strip())
        output: |
          tea
          jam
        explanation: Reads a file line by line. `strip` removes each newline.
        lessonId: writing-and-reading-files
      - id: readline
        code: |
          with open("list.txt") as f:
              line = f.readline()
        variables: { line: "'tea\\n'" }
        explanation: Reads one line, with its newline. At the end of the file, it returns `""`.
        lessonId: writing-and-reading-files
      - id: readlines
        code: |
          with open("list.txt") as f:
              lines = f.readlines()
        variables: { lines: "['tea\\n', 'jam\\n']" }
        explanation: Reads the lines into a list. `f.read().splitlines()` leaves out the newlines.
        lessonId: unicode-and-bytes
      - id: seek
        code: |
          with open("list.txt") as f:
              print(f.read(2))
              f.seek(0)
              print(f.read(3))
        output: |
          te
          tea
        explanation: '`read(2)` reads two characters. `seek(0)` moves the file position back to the start.'
        lessonId: writing-and-reading-files
      - id: close
        code: |
          f = open("list.txt")
          f.close()
          f.closed
        value: 'True'
        explanation: Without `with`, you must close the file yourself.
        lessonId: writing-and-reading-files
      - id: missing-file
        code: |
          try:
              with open("lost.txt") as f:
                  print(f.read())
          except FileNotFoundError:
              print("No file yet")
        output: No file yet
        explanation: Handles a file that doesn't exist. `FileNotFoundError` is a kind of `OSError`.
        lessonId: with-and-file-modes
    traps:
      - text: A second `read()` returns the empty string, because the position is already at the end. Keep the text in a variable.
        proof:
          code: |
            with open("list.txt") as f:
                f.read()
                text = f.read()
          variables: { text: "''" }
      - text: After its `with` block, the file is closed. Reading it there is a `ValueError`.
        proof:
          code: |
            with open("list.txt") as f:
                pass
            f.read()
          error: 'ValueError: I/O operation on closed file.'

  - id: write
    title: Write
    setupCode: |
      def show_file():
          with open("log.txt") as f:
              print(f.read())

      with open("log.txt", "w") as f:
          f.write("owl\n")
    rows:
      - id: write
        code: |
          with open("log.txt", "w") as f:
              f.write("jay\n")
          show_file()
        output: jay
        explanation: Mode `"w"` writes to a file. It creates the file, or overwrites what was there.
        lessonId: with-and-file-modes
      - id: append
        code: |
          with open("log.txt", "a") as f:
              f.write("jay\n")
          show_file()
        output: |
          owl
          jay
        explanation: 'Mode `"a"` appends: it keeps what''s there, and adds to the end.'
        lessonId: with-and-file-modes
      - id: writelines
        code: |
          lines = ["jay\n", "wren\n"]
          with open("log.txt", "w") as f:
              f.writelines(lines)
          show_file()
        output: |
          jay
          wren
        explanation: Writes a list of strings. It adds no newlines, so include your own.
        lessonId: with-and-file-modes
      - id: print-to-file
        code: |
          with open("log.txt", "w") as f:
              print("jay", 3, file=f)
          show_file()
        output: jay 3
        explanation: Prints to a file. `print` converts numbers and adds the newline for you.
        lessonId: with-and-file-modes
      - id: mode-x
        code: |
          try:
              open("log.txt", "x").close()
          except FileExistsError:
              print("Already there")
        output: Already there
        explanation: Mode `"x"` creates a new file, and refuses to overwrite one that exists.
        lessonId: unicode-and-bytes
      - id: encoding
        code: |
          with open(
              "log.txt", "w",
              encoding="utf-8",
          ) as f:
              f.write("café")
          with open(
              "log.txt", encoding="utf-8"
          ) as f:
              print(f.read())
        output: café
        explanation: Name the UTF-8 encoding, to write and to read, so accents work on every computer.
        lessonId: with-and-file-modes
      - id: binary
        code: |
          with open("log.txt", "wb") as f:
              f.write(b"jay")
          with open("log.txt", "rb") as f:
              data = f.read()
        variables: { data: b'jay' }
        explanation: Modes `"wb"` and `"rb"` write and read a binary file, as bytes instead of text.
        lessonId: unicode-and-bytes
    traps:
      - text: Mode `"w"` empties the file as soon as it opens, even if you write nothing.
        proof:
          code: |
            open("log.txt", "w").close()
            with open("log.txt") as f:
                text = f.read()
          variables: { text: "''" }
      - text: In a text file, `write` takes only a string, and adds no newline. For a number, use `f.write(f"{score}\n")`.
        proof:
          code: |
            with open("log.txt", "w") as f:
                f.write(12)
          error: 'TypeError: write() argument must be str, not int'

  - id: paths
    title: Paths
    setupCode: |
      from pathlib import Path
      p = Path("rome/plan.txt")
    rows:
      - id: join-path
        code: print(Path("trips") / p)
        output: trips/rome/plan.txt
        explanation: '`/` joins the parts of a path, with the right separator for the computer.'
        lessonId: paths-with-pathlib
      - id: name
        code: p.name
        value: "'plan.txt'"
        explanation: The file name. `p.stem` is the name without its extension.
        lessonId: paths-with-pathlib
      - id: suffix
        code: p.suffix
        value: "'.txt'"
        explanation: The file extension, with its dot.
        lessonId: paths-with-pathlib
      - id: parent
        code: print(p.parent)
        output: rome
        explanation: The directory, or folder, that holds the file.
        lessonId: paths-with-pathlib
      - id: with-suffix
        code: print(p.with_suffix(".csv"))
        output: rome/plan.csv
        explanation: Makes a path with a different extension. It doesn't rename the file.
        lessonId: paths-with-pathlib
    traps:
      - text: A `Path` is only an address. Making one creates no file and no directory.
        proof:
          code: p.exists()
          value: 'False'

  - id: manage
    title: Manage files
    setupCode: |
      from pathlib import Path
      p = Path("note.txt")
      p.write_text("Buy tea")
    rows:
      - id: exists
        code: p.exists()
        value: 'True'
        explanation: Checks whether a file or directory exists. `is_file` and `is_dir` tell you which it is.
        lessonId: paths-with-pathlib
      - id: read-text
        code: |
          p.write_text("Buy jam")
          p.read_text()
        value: "'Buy jam'"
        explanation: "`write_text` replaces a file's text, and `read_text` reads it. Both open and close it for you."
        lessonId: paths-with-pathlib
      - id: mkdir
        code: |
          Path("trips/rome").mkdir(
              parents=True, exist_ok=True
          )
          Path("trips/rome").is_dir()
        value: 'True'
        explanation: Creates a directory, or folder, and any missing ones above it. `exist_ok` accepts an existing one.
        lessonId: paths-with-pathlib
      - id: glob
        code: |
          for x in Path().glob("note.*"):
              print(x.name)
        output: note.txt
        explanation: Lists the files in a directory that fit a pattern. `*` stands for any characters.
        lessonId: paths-with-pathlib
      - id: rename
        code: |
          p.rename("done.txt")
          Path("done.txt").read_text()
        value: "'Buy tea'"
        explanation: Renames or moves a file.
        lessonId: paths-with-pathlib
      - id: unlink
        code: |
          p.unlink()
          p.exists()
        value: 'False'
        explanation: Deletes a file. You can't undo this.
        lessonId: paths-with-pathlib
    traps:
      - text: Writing creates a missing file, but never a missing directory. Call `mkdir` first, or you get a `FileNotFoundError`.
        proof:
          code: |
            try:
                Path("oslo/plan.txt").write_text("Ski")
            except FileNotFoundError:
                print("Missing")
          output: Missing
      - text: '`glob` gives its results in no particular order. Pass them to `sorted` if the order matters.'

  - id: csv
    title: CSV
    setupCode: |
      import csv
      path = "menu.csv"
      with open(path, "w") as f:
          f.write("dish,price\n")
          f.write("Soup,5\n")
    rows:
      - id: csv-reader
        code: |
          with open(
              path, newline=""
          ) as f:
              for row in csv.reader(f):
                  print(row)
        output: |
          ['dish', 'price']
          ['Soup', '5']
        explanation: Reads a CSV file, giving each row as a list of strings.
        lessonId: csv-files
      - id: dict-reader
        code: |
          with open(
              path, newline=""
          ) as f:
              reader = csv.DictReader(f)
              for row in reader:
                  print(row["dish"])
        output: Soup
        explanation: Reads columns by name. The header supplies the keys, and each later row is a dictionary.
        lessonId: csv-files
      - id: csv-writer
        code: |
          with open(
              path, "a", newline=""
          ) as f:
              row = ["Egg, chips", 8]
              csv.writer(f).writerow(row)
          with open(path) as f:
              print(f.read())
        output: |
          dish,price
          Soup,5
          "Egg, chips",8
        explanation: Writes a row, adding quotation marks where needed. `writerows` writes several.
        lessonId: csv-files
      - id: dict-writer
        code: |
          row = {"dish": "Ham", "sold": 4}
          with open(
              path, "w", newline=""
          ) as f:
              names = list(row)
              w = csv.DictWriter(f, names)
              w.writeheader()
              w.writerow(row)
          with open(path) as f:
              print(f.read())
        output: |
          dish,sold
          Ham,4
        explanation: Writes dictionaries as rows. Give it the column names, then write the header.
        lessonId: csv-files
    traps:
      - text: Every field is read as a string, so the price is `"5"`. Convert it with `int` or `float` before you calculate.
        proof:
          code: list(csv.reader(["Soup,5"]))
          value: "[['Soup', '5']]"
      - text: Don't read CSV with `split(",")`. It also cuts at a comma inside a field such as `"Egg, chips"`.
        proof:
          code: len('"Egg, chips",8'.split(","))
          value: '3'

  - id: json
    title: JSON
    setupCode: |
      import json
      d = {"won": True}
    rows:
      - id: dump-and-load
        code: |
          path = "save.json"
          with open(path, "w") as f:
              json.dump(d, f)
          with open(path) as f:
              saved = json.load(f)
        variables: { saved: "{'won': True}" }
        explanation: '`dump` saves a dictionary or list to a JSON file, and `load` reads it back.'
        lessonId: json-files
      - id: dumps
        code: json.dumps(d)
        value: '''{"won": true}'''
        explanation: Converts a value to a JSON string. `True` becomes `true`, and `None` becomes `null`.
        lessonId: json-files
      - id: loads
        code: 'json.loads(''{"team": null}'')'
        value: "{'team': None}"
        explanation: Parses a JSON string into Python values.
        lessonId: json-files
      - id: indent
        code: print(json.dumps(d, indent=2))
        output: |
          {
            "won": true
          }
        explanation: '`indent` pretty-prints JSON, so that people can read it.'
        lessonId: json-files
      - id: invalid-json
        code: |
          try:
              json.loads("{'won': true}")
          except json.JSONDecodeError:
              print("Not JSON")
        output: Not JSON
        explanation: 'Catches invalid JSON. Here the fault is the single quotation marks: JSON needs double ones.'
        lessonId: json-files
    traps:
      - text: 'Keys come back as strings, and tuples as lists. `{1: (2, 3)}` returns as `{"1": [2, 3]}`.'
        proof:
          code: 'json.loads(json.dumps({1: (2, 3)}))'
          value: "{'1': [2, 3]}"
      - text: JSON has no sets, so saving one is a `TypeError`. Convert it to a list first.
        proof:
          code: json.dumps({1, 2})
          error: 'TypeError: Object of type set is not JSON serializable'
      - text: A JSON file holds one value, so don't append to it. Load it, change the value, and write it all back.
        proof:
          code: |
            try:
                json.loads(json.dumps(d) + json.dumps(d))
            except json.JSONDecodeError as error:
                print(error.msg)
          output: Extra data

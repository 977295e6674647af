- id: file-object
  term: File object
  definition: The object that `open()` returns. It is a program's connection to a file, with methods to read, write and close it.
  lessonId: writing-and-reading-files
  aliases: [open(), file handle, stream, fopen, read(), write()]
  code: |
    file = open("list.txt", "w")
    file.write("tea")
    file.close()
    file = open("list.txt")
    print(file.read())
    file.close()
  expectedOutput: tea
- id: file-position
  term: File position
  definition: The point in an open file where the next read or write starts. Reading moves it forwards, and `seek(0)` moves it back to the start.
  lessonId: writing-and-reading-files
  aliases: [seek, file pointer, offset, end of file, EOF]
- id: with-statement
  term: with statement
  definition: A statement that cleans up after its block, however the block ends. Used with `open()`, it closes the file.
  lessonId: with-and-file-modes
  aliases: [with, with open, using, try-with-resources]
  code: |
    with open("birds.txt", "w") as file:
        file.write("robin")
    print(file.closed)
  expectedOutput: 'True'
- id: file-mode
  term: File mode
  definition: The second argument of `open()`. `"r"` reads, `"w"` empties the file and writes, and `"a"` adds to its end.
  lessonId: with-and-file-modes
  aliases: ['"r"', '"w"', '"a"', append mode, overwrite, truncate]
- id: encoding
  term: Encoding
  definition: A set of rules for storing characters as numbers. A file must be read with the encoding in which it was written, usually UTF-8.
  lessonId: with-and-file-modes
  aliases: [UTF-8, utf8, charset, character set, Unicode]
- id: path
  term: Path
  definition: The address of a file or directory. A relative path starts from the working directory, and an absolute one from the top of the storage.
  lessonId: paths-with-pathlib
  aliases: [pathlib, filename, file extension, suffix, stem, os.path]
  code: |
    from pathlib import Path

    path = Path("rome") / "plan.txt"
    print(path, path.suffix)
  expectedOutput: rome/plan.txt .txt
- id: directory
  term: Directory
  definition: A folder, which holds files and other directories. The one in which a program is running is its working directory.
  lessonId: paths-with-pathlib
  aliases: [folder, mkdir, working directory, cwd, glob]
- id: csv
  term: CSV
  definition: Comma-separated values, a text format for tables. Each row is divided into fields, which Python reads as strings.
  lessonId: csv-files
  aliases: [comma-separated values, spreadsheet, DictReader, .csv]
  code: |
    import csv

    for row in csv.reader(["Soup,5"]):
        print(row)
  expectedOutput: "['Soup', '5']"
- id: json
  term: JSON
  definition: A text format for nested data that almost every language can read. It holds dictionaries, lists, strings, numbers, booleans and `None`.
  lessonId: json-files
  aliases: [.json, json.load, json.dump, JSON.parse, JSON.stringify]
  code: |
    import json

    print(json.dumps({"hints": True}))
  expectedOutput: '{"hints": true}'
- id: serialisation
  term: Serialisation
  definition: Turning objects into a form that can be stored or sent, such as JSON text. Parsing that text builds new objects from it.
  lessonId: json-files
  aliases: [serialization, serialize, deserialize, marshal, parsing]
- id: file-not-found-error
  term: FileNotFoundError
  definition: The exception raised when you read a file that does not exist, or write to a file in a directory that does not exist.
  lessonId: with-and-file-modes
  aliases: [No such file or directory, missing file]

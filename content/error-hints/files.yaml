# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: missing-file
  exceptionType: FileNotFoundError
  messagePattern: "No such file or directory: '([^']+)'"
  hintTemplate: Python cannot find `$1`, or a folder on the way to it. In this app a program sees only the files that it has written itself, or that an exercise supplies, so write the file before you read it. Check the spelling too, including the ending, such as `.txt`.
  lessonId: writing-and-reading-files
  sampleCode: |
    file = open("notes.txt")

- id: file-not-found-error
  exceptionType: FileNotFoundError
  hintTemplate: Python cannot find this file or folder. Print its name to check it, and make sure that your program creates it first.
  lessonId: writing-and-reading-files
  sampleCode: |
    file = open("")

- id: existing-file
  exceptionType: FileExistsError
  messagePattern: "File exists: '([^']+)'"
  hintTemplate: '`$1` already exists, so it cannot be created again. For a folder, use `Path.mkdir` with `exist_ok=True`. For a file, open it with `"w"` to replace it or `"a"` to add to it.'
  lessonId: paths-with-pathlib
  sampleCode: |
    from pathlib import Path
    Path("trips").mkdir()
    Path("trips").mkdir()

- id: directory-used-as-file
  exceptionType: IsADirectoryError
  messagePattern: "Is a directory: '([^']+)'"
  hintTemplate: '`$1` is a folder, but this line treats it as a file. Add the name of a file inside it to the path.'
  lessonId: paths-with-pathlib
  sampleCode: |
    from pathlib import Path
    Path("trips").mkdir()
    file = open("trips")

- id: file-not-readable
  exceptionType: UnsupportedOperation
  messagePattern: ^not readable
  hintTemplate: This file was opened only for writing, so it cannot be read. Close it, then open it again with the mode `"r"`.
  lessonId: with-and-file-modes
  sampleCode: |
    with open("notes.txt", "w") as file:
        print(file.read())

- id: file-not-writable
  exceptionType: UnsupportedOperation
  messagePattern: ^not writable
  hintTemplate: This file was opened only for reading, which is what `open` does unless you give it a mode. Use `"w"` to replace what it holds, or `"a"` to add to its end.
  lessonId: with-and-file-modes
  sampleCode: |
    open("notes.txt", "w").close()
    with open("notes.txt") as file:
        file.write("Milk")

- id: subprocess-unavailable
  exceptionType: OSError
  messagePattern: does not support processes
  hintTemplate: A program in this app cannot start other programs, so `subprocess` does not work here. Do the job in Python itself, for example with `pathlib` for files, or run it on a computer.
  lessonId: packages-and-environments
  sampleCode: |
    import subprocess
    subprocess.run(["echo", "Hello"])

- id: os-error
  exceptionType: OSError
  hintTemplate: The system could not do what this line asked. In this app a program can use its own files, but not the internet, other programs or the rest of your phone. If the line uses a file or folder, check its path.
  lessonId: packages-and-environments
  sampleCode: |
    from pathlib import Path
    Path("trips/rome").mkdir(parents=True)
    Path("trips").rmdir()

- id: undecodable-text
  exceptionType: UnicodeDecodeError
  messagePattern: ^'([^']+)' codec can't decode
  hintTemplate: This data is not valid text in the `$1` encoding. Read it with the same encoding that it was written in. If it is a file that does not hold text, open it with the mode `"rb"`.
  lessonId: writing-and-reading-files
  sampleCode: |
    data = "café".encode("latin-1")
    print(data.decode("utf-8"))

- id: json-invalid-start
  exceptionType: JSONDecodeError
  messagePattern: '^Expecting value: line 1 column 1 \('
  hintTemplate: The text is empty, or does not start like JSON. Print it to check, as a file that has been read once gives nothing the second time. Note that `json.loads` takes the JSON text itself, not the name of a file.
  lessonId: json-files
  sampleCode: |
    import json
    json.loads("scores.json")

- id: json-invalid-key
  exceptionType: JSONDecodeError
  messagePattern: '^Expecting property name enclosed in double quotes: line (\d+) column (\d+)'
  hintTemplate: At line $1, column $2 of the JSON text there should be a key in double quotation marks. JSON does not accept single ones. To save a dictionary, use `json.dump` or `json.dumps`, not `str`.
  lessonId: json-files
  sampleCode: |
    import json
    json.loads("{'tea': 2}")

- id: json-extra-data
  exceptionType: JSONDecodeError
  messagePattern: '^Extra data: line (\d+) column (\d+)'
  hintTemplate: JSON text holds exactly one value, but this text carries on at line $1, column $2. That often comes from dumping into the same file twice. Put the items in one list and save it once, with the mode `"w"`.
  lessonId: json-files
  sampleCode: |
    import json
    json.loads('{"tea": 2}{"cake": 3}')

- id: json-invalid-syntax
  exceptionType: JSONDecodeError
  messagePattern: ': line (\d+) column (\d+)'
  hintTemplate: The JSON text stops making sense at its line $1, column $2. Look there for a missing or spare comma, colon, brace or square bracket. JSON needs double quotation marks, and writes `true`, `false` and `null` in lower case.
  lessonId: json-files
  sampleCode: |
    import json
    json.loads("[1, 2,]")

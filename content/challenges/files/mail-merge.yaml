title: Mail merge
kind: build
difficulty: hard
lessonId: csv-files
estMinutes: 20
task: |
  Write a personal letter for every guest in a CSV file.

  `guests.csv` has a header row, and can have any columns. `letter.txt` is a template such as `Hi <name>, come at <time>.`

  Create a directory called `out` if it doesn't exist, and number the guests from 1. For each guest:

  - If any field is empty, print a line such as `Skipped 2`, and write no letter.
  - Otherwise, replace every `<column>` in the template with that guest's field, and save the letter under the guest's number, as in `out/1.txt`. It replaces any older letter.

  So the row `Ana,6` gives `Hi Ana, come at 6.` Leave the rest of the template as it is.

  Finally, print how many letters you wrote, as in `Letters: 2`.
solutionCode: |
  import csv
  from pathlib import Path


  def fill_template(text, row):
      for column, value in row.items():
          tag = f"<{column}>"
          text = text.replace(tag, value)
      return text


  template = Path("letter.txt").read_text()
  with open("guests.csv", newline="") as file:
      rows = list(csv.DictReader(file))
  directory = Path("out")
  directory.mkdir(exist_ok=True)
  count = 0
  for number, row in enumerate(rows, 1):
      if "" in row.values():
          print("Skipped", number)
          continue
      text = fill_template(template, row)
      path = directory / f"{number}.txt"
      path.write_text(text)
      count += 1
  print("Letters:", count)
solutionNote: The tags come from the header, so a new column needs no new code, and every letter starts from the untouched template.
wrongAnswers:
  - code: |
      import csv
      from pathlib import Path


      def fill_template(text, row):
          for column, value in row.items():
              tag = f"<{column}>"
              text = text.replace(tag, value)
          return text


      template = Path("letter.txt").read_text()
      with open("guests.csv", newline="") as file:
          rows = list(csv.DictReader(file))
      directory = Path("out")
      directory.mkdir(exist_ok=True)
      count = 0
      for number, row in enumerate(rows, 1):
          if "" in row.values():
              print("Skipped", number)
              continue
          template = fill_template(template, row)
          path = directory / f"{number}.txt"
          path.write_text(template)
          count += 1
      print("Letters:", count)
    message: Everyone gets the first guest's letter. Once its tags have been replaced, a template can't be used again.
  - code: |
      import csv
      from pathlib import Path


      def fill_template(text, row):
          for column, value in row.items():
              tag = f"<{column}>"
              text = text.replace(tag, value)
          return text


      template = Path("letter.txt").read_text()
      with open("guests.csv", newline="") as file:
          rows = list(csv.DictReader(file))
      directory = Path("out")
      directory.mkdir(exist_ok=True)
      count = 0
      for number, row in enumerate(rows, 1):
          if "" in row.values():
              print("Skipped", number)
              continue
          text = fill_template(template, row)
          path = directory / f"{count + 1}.txt"
          path.write_text(text)
          count += 1
      print("Letters:", count)
    message: After a skipped guest, the file names are wrong. A letter takes its guest's number, not its position among the letters.
hints:
  - Start small. Can you print the finished letter for each guest, before you save any?
  - '`csv.DictReader` gives a dictionary for each guest. Loop over its `items()`, and call `replace()` once for each column. Start from the original template each time.'
  - '`enumerate(rows, 1)` numbers the guests, and `"" in row.values()` finds an empty field. Count the letters in a separate variable.'
cases:
  - files:
      letter.txt: Hi <name>, come at <time>.
      guests.csv: "name,time\nAna,6\nBen,\nCy,7\n"
    expectedOutput: "Skipped 2\nLetters: 2"
  - files:
      letter.txt: Hi <name>, come at <time>.
      guests.csv: "name,time\nAna,6\nBen,\nCy,7\n"
    testCode: |
      print(open("out/1.txt").read())
      print(open("out/3.txt").read())
    expectedOutput: "Hi Ana, come at 6.\nHi Cy, come at 7."
  - files:
      letter.txt: Hi <name>, come at <time>.
      guests.csv: "name,time\nAna,6\nBen,\nCy,7\n"
    testCode: |
      from pathlib import Path
      Path("out/2.txt").exists()
    expectedValue: 'False'
    isHidden: true
  - files:
      letter.txt: "  <pet>! <pet>!\nGo to <home> <now>\n"
      guests.csv: "home,pet\n\"4, Elm Road\",Rex\n"
    testCode: print(open("out/1.txt").read())
    expectedOutput: "  Rex! Rex!\nGo to 4, Elm Road <now>"
    isHidden: true
  - files:
      letter.txt: Bye <name>
      guests.csv: "name\nJo\n"
      out/1.txt: Old letter
    testCode: print(open("out/1.txt").read())
    expectedOutput: Bye Jo
    isHidden: true
  - files:
      letter.txt: Hi <name>
      guests.csv: "name,seat,time\n,,6\nDi,,7\n"
    expectedOutput: "Skipped 1\nSkipped 2\nLetters: 0"
    isHidden: true

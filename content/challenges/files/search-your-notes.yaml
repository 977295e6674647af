title: Search your notes
kind: write
difficulty: medium
lessonId: paths-with-pathlib
estMinutes: 8
task: |
  List the text files in a directory that mention a word.

  You wrote something about a tent, but in which note?

  Define `find_notes(directory, word)`, which takes two strings. It searches only the `.txt` files directly inside that directory, and returns a sorted list of the names of the files whose text contains `word`.

  Capital letters make no difference, and the word may be part of a longer one.

  For example, `find_notes("notes", "tent")` could return `["shop.txt", "trip.txt"]`.
solutionCode: |
  from pathlib import Path


  def find_notes(directory, word):
      names = []
      for path in Path(directory).glob("*.txt"):
          text = path.read_text()
          if word.lower() in text.lower():
              names.append(path.name)
      return sorted(names)
solutionNote: '`glob` picks the right files but promises no order, so the names are sorted at the end.'
wrongAnswers:
  - code: |
      from pathlib import Path


      def find_notes(directory, word):
          names = []
          for path in Path(directory).glob("*.txt"):
              text = path.read_text()
              if word in text:
                  names.append(path.name)
          return sorted(names)
    message: A note is missed when its capital letters differ from the search. To Python, `Tent` and `tent` are different strings.
  - code: |
      from pathlib import Path


      def find_notes(directory, word):
          names = []
          for path in Path(directory).glob("*.txt"):
              text = path.read_text()
              if word in text.lower():
                  names.append(path.name)
          return sorted(names)
    message: A search with capital letters finds nothing. The word needs the same change as the text.
  - code: |
      from pathlib import Path


      def find_notes(directory, word):
          names = []
          for path in Path(directory).glob("*.txt"):
              text = path.read_text()
              if word.lower() in text.lower():
                  names.append(str(path))
          return sorted(names)
    message: Your list has whole paths. It should have only the name of each file, without its directory.
hints:
  - Which method of a `Path` finds the files whose names fit a pattern?
  - Loop over `glob("*.txt")`, and use `read_text()` on each path.
  - Put both the word and the text in lower case before you use `in`. Collect each matching `name`, then sort the list.
cases:
  - files:
      notes/trip.txt: "Pack the tent\n"
      notes/shop.txt: "Milk\nTent pegs\n"
      notes/exam.txt: "Room 4\n"
    testCode: find_notes("notes", "tent")
    expectedValue: '["shop.txt", "trip.txt"]'
  - files:
      notes/trip.txt: "Pack the tent\n"
      notes/shop.txt: "Milk\nTent pegs\n"
      notes/exam.txt: "Room 4\n"
    testCode: find_notes("notes", "exam")
    expectedValue: '[]'
  - files:
      work/m.txt: cats
      work/z.txt: A Cat
      work/a.txt: education
    testCode: |
      find_notes("work", "cats")
      find_notes("work", "CAT")
    expectedValue: '["a.txt", "m.txt", "z.txt"]'
    isHidden: true
  - files:
      work/a.txt: "cat\ncat\n"
      work/b.csv: cat
      work/b.txt.bak: cat
      work/old/c.txt: cat
    testCode: find_notes("work", "cat")
    expectedValue: '["a.txt"]'
    isHidden: true

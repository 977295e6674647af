id: build-the-backup-path
title: Name the backup
estMinutes: 4
task: |
  Return the path for a file's backup copy.

  Finish `get_backup_path(path)`. It receives a `Path` and returns the path for a backup copy: inside a directory called `backup` beside the original, with `-old` added before the suffix.

  So `trips/plan.txt` gives `trips/backup/plan-old.txt`. You do not need to create any files.
starterCode: |
  from pathlib import Path


  def get_backup_path(path):
      return path
solutionCode: |
  from pathlib import Path


  def get_backup_path(path):
      directory = path.parent / "backup"
      stem = path.stem + "-old"
      name = stem + path.suffix
      return directory / name
solutionNote: The path's own parts do the splitting, so extra dots or a missing suffix cause no trouble.
wrongAnswers:
  - code: |
      from pathlib import Path


      def get_backup_path(path):
          name = path.name + "-old"
          return Path("backup") / name
    message: The original directory is missing, and `-old` comes after the suffix. A path's `name` includes its suffix, but none of its directories.
  - code: |
      from pathlib import Path


      def get_backup_path(path):
          directory = path.parent / "backup"
          stem = path.name + "-old"
          name = stem + path.suffix
          return directory / name
    message: The suffix appears twice. A path's `name` already includes it.
distractorLines:
  - '    stem = path.name + "-old"'
  - '    return directory + name'
hints:
  - You need three parts of the original, its `parent`, `stem` and `suffix`.
  - Build the new file name as a string. Then join the parent, `"backup"` and that name with `/`.
cases:
  - testCode: |
      from pathlib import Path
      path = Path("trips/plan.txt")
      print(get_backup_path(path))
    expectedOutput: trips/backup/plan-old.txt
  - testCode: |
      from pathlib import Path
      path = Path("art/2026/cat.v2.jpeg")
      print(get_backup_path(path))
    expectedOutput: art/2026/backup/cat.v2-old.jpeg
  - testCode: |
      from pathlib import Path
      print(get_backup_path(Path("notes")))
    expectedOutput: backup/notes-old
  - testCode: |
      from pathlib import Path
      path = Path("a.txt/a.txt")
      print(get_backup_path(path))
    expectedOutput: a.txt/backup/a-old.txt
    isHidden: true
  - testCode: |
      from pathlib import Path
      print(get_backup_path(Path("t.txt")))
    expectedOutput: 'backup/t-old.txt'
    isHidden: true

id: check-the-requirements
title: Check the requirements
estMinutes: 5
task: |
  Do a little of pip's job. Each line of the file `requirements.txt` looks like `pillow==12.0.0`. The dictionary `installed` maps the names of the packages in an environment to their versions, as strings.

  Finish `list_needed(installed)`. It should return the names of the required packages that are missing or have a different version, as a list in the file's order.
starterCode: |
  def list_needed(installed):
      needed = []
      # Check each required version.
      return needed
solutionCode: |
  from pathlib import Path

  def list_needed(installed):
      needed = []
      path = Path("requirements.txt")
      text = path.read_text()
      for line in text.splitlines():
          name, version = line.split("==")
          if installed.get(name) != version:
              needed.append(name)
      return needed
wrongAnswerCode: |
  from pathlib import Path

  def list_needed(installed):
      needed = []
      path = Path("requirements.txt")
      text = path.read_text()
      for line in text.splitlines():
          name = line.split("==")[0]
          if name not in installed:
              needed.append(name)
      return needed
distractorLines:
  - '        if installed[name] != version:'
hints:
  - Remove the newline from each line, then split it at `"=="` into a name and a version.
  - '`installed.get(name)` gives `None` for a missing package, so one comparison with `!=` covers both problems.'
cases:
  - files: { requirements.txt: "pillow==12.0.0\nqrcode==8.2\n" }
    testCode: 'list_needed({"pillow": "12.0.0"})'
    expectedValue: '["qrcode"]'
  - files: { requirements.txt: "rich==14.0.0\npillow==12.0.0\n" }
    testCode: 'list_needed({"pillow": "11.3.0"})'
    expectedValue: '["rich", "pillow"]'
  - files: { requirements.txt: "qrcode==8.2\n" }
    testCode: 'list_needed({"qrcode": "8.2", "pip": "25.2"})'
    expectedValue: '[]'

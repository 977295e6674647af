id: check-the-requirements
title: Check the requirements
estMinutes: 5
task: |
  List the packages that are missing or have the wrong version.

  Do a little of pip's job. A package called `album` is saved beside your program. Its module `installed` has a dictionary, `VERSIONS`, that maps the name of each installed package to its version, as a string.

  Import it, and finish `list_needed(path)`. Each line of the file at `path` looks like `pillow==12.0.0`. Return the names that are missing or have a different version, as a list in the file's order.
starterCode: |
  # Import VERSIONS here.


  def list_needed(path):
      needed = []
      # Check each required version.
      return needed
solutionCode: |
  from album.installed import VERSIONS


  def list_needed(path):
      needed = []
      with open(path) as file:
          text = file.read()
      for line in text.splitlines():
          name, version = line.split("==")
          current = VERSIONS.get(name)
          if current != version:
              needed.append(name)
      return needed
solutionNote: '`get` gives `None` for a missing package, so one comparison finds both kinds of problem.'
wrongAnswers:
  - code: |
      from album.installed import VERSIONS


      def list_needed(path):
          needed = []
          with open(path) as file:
              text = file.read()
          for line in text.splitlines():
              name = line.split("==")[0]
              if name not in VERSIONS:
                  needed.append(name)
          return needed
    message: You find the missing packages, but not one that is installed with a different version.
  - code: |
      from album.installed import VERSIONS


      def list_needed(path):
          needed = []
          with open(path) as file:
              text = file.read()
          for line in text.splitlines():
              name, version = line.split("==")
              current = VERSIONS[name]
              if current != version:
                  needed.append(name)
          return needed
    message: A package that isn't installed causes a `KeyError`. It should go into your list instead.
  - code: |
      from album.installed import VERSIONS


      def list_needed(path):
          needed = []
          with open(path) as file:
              lines = list(file)
          for line in lines:
              name, version = line.split("==")
              current = VERSIONS.get(name)
              if current != version:
                  needed.append(name)
          return needed
    message: Packages with the right version are listed too. Check whether the version from the file still ends with a newline.
distractorLines:
  - from installed import VERSIONS
  - '        current = VERSIONS[name]'
hints:
  - A dot leads from a package to a module inside it, so import from `album.installed`.
  - Remove the newline from each line, then split it at `"=="` into a name and a version.
  - '`VERSIONS.get(name)` gives `None` for a missing package, so one comparison with `!=` covers both problems.'
cases:
  - files:
      requirements.txt: "pillow==12.0.0\nqrcode==8.2\n"
      album/__init__.py: ''
      album/installed.py: 'VERSIONS = {"pillow": "12.0.0"}'
    testCode: list_needed("requirements.txt")
    expectedValue: '["qrcode"]'
  - files:
      requirements.txt: "rich==14.0.0\npillow==12.0.0\n"
      album/__init__.py: ''
      album/installed.py: 'VERSIONS = {"pillow": "11.3.0"}'
    testCode: list_needed("requirements.txt")
    expectedValue: '["rich", "pillow"]'
  - files:
      requirements.txt: "qrcode==8.2\n"
      album/__init__.py: ''
      album/installed.py: 'VERSIONS = {"qrcode": "8.2", "pip": "25.2"}'
    testCode: list_needed("requirements.txt")
    expectedValue: '[]'
  - files:
      tools.txt: "pip==25.2\nrich==14.0.0"
      album/__init__.py: ''
      album/installed.py: 'VERSIONS = {"rich": "14.1.0", "pip": "25.2", "idna": "14.0.0"}'
    testCode: list_needed("tools.txt")
    expectedValue: '["rich"]'
    isHidden: true

title: List every file
kind: write
difficulty: medium
lessonId: recursion-on-nested-data
estMinutes: 10
task: |
  Return the full path of every file in a tree of folders.

  A folder is a dictionary. Each key is a name. Its value is a number for a file's size, or another dictionary for a folder inside it. A file's path is the names that lead to it, joined with `/`.

  Define `list_paths(tree)`, which returns a list of the paths. Keep the order in which the files are written. An empty folder adds nothing.

  For `{"art": {"cat.png": 8}, "cv": 2}`, it returns `["art/cat.png", "cv"]`.
solutionCode: |
  def list_paths(tree):
      paths = []
      for name, value in tree.items():
          if not isinstance(value, dict):
              paths.append(name)
              continue
          for rest in list_paths(value):
              path = f"{name}/{rest}"
              paths.append(path)
      return paths
solutionNote: Each call adds only one name to the front of the paths, so no call needs to know how deep it is.
wrongAnswers:
  - code: |
      def list_paths(tree):
          paths = []
          for name, value in tree.items():
              if not isinstance(value, dict):
                  paths.append(name)
                  continue
              for rest in list_paths(value):
                  path = rest
                  paths.append(path)
          return paths
    message: You find every file, but its folders are missing from the path. Each folder has to add its own name.
  - code: |
      def list_paths(tree):
          paths = []
          for name, value in tree.items():
              if not value or not isinstance(value, dict):
                  paths.append(name)
                  continue
              for rest in list_paths(value):
                  path = f"{name}/{rest}"
                  paths.append(path)
          return paths
    message: An empty folder is listed as if it were a file. Decide by the type of the value, not by whether it holds anything.
  - code: |
      def list_paths(tree, prefix="", paths=[]):
          for name, value in tree.items():
              if isinstance(value, dict):
                  list_paths(value, f"{prefix}{name}/")
              else:
                  paths.append(prefix + name)
          return paths
    message: A second call also returns the paths from the first. A global list or a default list is made only once, so every call shares it.
hints:
  - Suppose that you already have the paths inside the folder `art`. What must you add to each of them?
  - Loop over `tree.items()`. `isinstance(value, dict)` tells a folder from a file.
  - For a file, append its name. For a folder, loop over the result of a recursive call, and put the name and `/` in front.
cases:
  - testCode: |
      list_paths({
          "art": {"cat.png": 8}, "cv": 2
      })
    expectedValue: '["art/cat.png", "cv"]'
  - { testCode: 'list_paths({"a": {"b": {"c.py": 1}}})', expectedValue: '["a/b/c.py"]' }
  - testCode: 'list_paths({"bin": {}, "new.txt": 0})'
    expectedValue: '["new.txt"]'
    isHidden: true
  - testCode: |
      list_paths({
          "v2.0": {"z": 4, "old": {"z": 3}, "a": 1},
          "maps": {"uk": 9},
      })
    expectedValue: '["v2.0/z", "v2.0/old/z", "v2.0/a", "maps/uk"]'
    isHidden: true
  - { testCode: 'list_paths({})', expectedValue: '[]', isHidden: true }
  - testCode: |
      list_paths({"cv": 2})
      list_paths({"map": 5})
    expectedValue: '["map"]'
    isHidden: true
  - testCode: 'list_paths({"a": {"b": {"c": {"d": {"e": 1}}}}})'
    expectedValue: '["a/b/c/d/e"]'
    isHidden: true

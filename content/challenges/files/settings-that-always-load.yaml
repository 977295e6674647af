title: Settings that always load
kind: write
difficulty: hard
lessonId: json-files
estMinutes: 12
task: |
  Load a game's saved settings, even when the file is missing or damaged.

  Define `load_settings(path, defaults)`. It returns a new dictionary with exactly the keys of `defaults`, and leaves `defaults` unchanged.

  Each value comes from the JSON file at `path` if the file has that key, and from `defaults` if not.

  Use all the defaults if the file is missing, isn't valid JSON, or holds something other than a dictionary.

  With the defaults `{"volume": 5, "lives": 3}`, a file with `{"volume": 9}` gives `{"volume": 9, "lives": 3}`.
solutionCode: |
  import json


  def load_settings(path, defaults):
      try:
          with open(path) as file:
              saved = json.load(file)
      except (FileNotFoundError, json.JSONDecodeError):
          saved = {}
      if not isinstance(saved, dict):
          saved = {}
      return {
          key: saved.get(key, value)
          for key, value in defaults.items()
      }
solutionNote: Every kind of bad file becomes an empty dictionary, so one piece of code builds the result.
wrongAnswers:
  - code: |
      import json


      def load_settings(path, defaults):
          try:
              with open(path) as file:
                  saved = json.load(file)
          except (FileNotFoundError, json.JSONDecodeError):
              saved = {}
          return {
              key: saved.get(key, value)
              for key, value in defaults.items()
          }
    message: A file can be valid JSON and still hold a list or a number. Your code then treats that value as a dictionary.
  - code: |
      import json


      def load_settings(path, defaults):
          try:
              with open(path) as file:
                  saved = json.load(file)
          except FileNotFoundError:
              saved = {}
          if not isinstance(saved, dict):
              saved = {}
          return {
              key: saved.get(key, value)
              for key, value in defaults.items()
          }
    message: A missing file is handled, but a damaged one still stops the game. It raises a different exception.
  - code: |
      import json


      def load_settings(path, defaults):
          try:
              with open(path) as file:
                  saved = json.load(file)
          except (FileNotFoundError, json.JSONDecodeError):
              saved = {}
          if not isinstance(saved, dict):
              saved = {}
          settings = defaults.copy()
          settings.update(saved)
          return settings
    message: A key that is only in the file gets into the result. The game knows only the keys of `defaults`.
hints:
  - The file can be bad in three ways. Which of them raise an exception, and which one does not?
  - Catch `FileNotFoundError` and `json.JSONDecodeError`, and test the loaded value with `isinstance()`. Treat all three as an empty dictionary.
  - Build the result by looping over `defaults`. `get()` can look in the saved settings, and give the default when the key is missing.
cases:
  - files:
      game.json: '{"volume": 9}'
    testCode: |
      usual = {"volume": 5, "lives": 3}
      load_settings("game.json", usual)
    expectedValue: '{"volume": 9, "lives": 3}'
  - { testCode: 'load_settings("new.json", {"map": 1})', expectedValue: '{"map": 1}' }
  - files:
      game.json: '{"volume": 9'
    testCode: |
      usual = {"volume": 5, "lives": 3}
      load_settings("game.json", usual)
    expectedValue: '{"volume": 5, "lives": 3}'
  - files:
      game.json: '{"volume": 0, "lives": null, "gold": 999}'
    testCode: |
      usual = {"volume": 5, "lives": 3}
      load_settings("game.json", usual)
    expectedValue: '{"volume": 0, "lives": None}'
    isHidden: true
  - files:
      game.json: '["volume", 9]'
    testCode: |
      usual = {"volume": 5, "lives": 3}
      load_settings("game.json", usual)
    expectedValue: '{"volume": 5, "lives": 3}'
    isHidden: true
  - files:
      a.json: '{"map": 2}'
    testCode: |
      old = {"map": 1}
      new = load_settings("a.json", old)
      (old, new)
    expectedValue: '({"map": 1}, {"map": 2})'
    isHidden: true
  - testCode: |
      old = {"map": 1}
      load_settings("new.json", old) is old
    expectedValue: 'False'
    isHidden: true
  - files:
      game.json: '7'
    testCode: |
      old = {"map": 1}
      new = load_settings("game.json", old)
      (new, new is old)
    expectedValue: '({"map": 1}, False)'
    isHidden: true

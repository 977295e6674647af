id: keep-the-high-scores
title: Keep the high scores
estMinutes: 5
task: |
  Save a player's best score in a JSON file.

  A JSON file holds each player's best score, such as `{"Mina": 40}`.

  Finish `save_score(path, name, score)`. It should update the file at `path` when the player is new or has beaten their best, and keep every other score as it was. The file always exists, and scores are never negative.
starterCode: |
  import json


  def save_score(path, name, score):
      # Load, change, write back.
      pass
solutionCode: |
  import json


  def save_score(path, name, score):
      with open(path) as file:
          scores = json.load(file)
      best = scores.get(name, 0)
      scores[name] = max(best, score)
      with open(path, "w") as file:
          json.dump(scores, file)
solutionNote: It loads, changes and saves, and `max` keeps the better score without an `if`.
wrongAnswers:
  - code: |
      import json


      def save_score(path, name, score):
          with open(path, "w") as file:
              json.dump({name: score}, file)
    message: The file now holds only the latest score. Writing replaces everything, so you need to know what was in the file first.
  - code: |
      def save_score(path, name, score):
          with open(path) as file:
              scores = json.load(file)
          best = scores.get(name, 0)
          scores[name] = max(best, score)
          with open(path, "w") as file:
              json.dump(scores, file)
    message: Your program uses `json` without importing it. The import that you see in the check belongs only to the check.
  - code: |
      import json


      def save_score(path, name, score):
          with open(path) as file:
              scores = json.load(file)
          scores[name] = score
          with open(path, "w") as file:
              json.dump(scores, file)
    message: A lower score replaces a player's best. The old score should stay unless it has been beaten.
  - code: |
      import json


      def save_score(path, name, score):
          with open(path) as file:
              scores = json.load(file)
          best = scores[name]
          scores[name] = max(best, score)
          with open(path, "w") as file:
              json.dump(scores, file)
    message: A new player causes a `KeyError`, because they don't have a best score yet.
distractorLines:
  - '    with open(path, "a") as file:'
  - '        scores = json.loads(file)'
hints:
  - Read the dictionary with `json.load()` before you open the file with `"w"`, which empties it.
  - '`scores.get(name, 0)` gives the best so far, even for a new player. Store the larger score, then dump the whole dictionary.'
cases:
  - files: { top.json: '{"Mina": 40}' }
    testCode: |
      import json
      save_score("top.json", "Mina", 55)
      json.load(open("top.json"))
    expectedValue: '{"Mina": 55}'
  - files: { top.json: '{"Mina": 40}' }
    testCode: |
      import json
      save_score("top.json", "Joe", 12)
      json.load(open("top.json"))
    expectedValue: '{"Mina": 40, "Joe": 12}'
  - files: { quiz.json: '{"Mina": 40, "Joe": 12}' }
    testCode: |
      import json
      save_score("quiz.json", "Mina", 9)
      json.load(open("quiz.json"))
    expectedValue: '{"Mina": 40, "Joe": 12}'
  - files:
      new.json: '{}'
    testCode: |
      import json
      save_score("new.json", "Kai", 0)
      save_score("new.json", "Mina", 40)
      save_score("new.json", "Joe", 5)
      save_score("new.json", "Joe", 12)
      json.load(open("new.json"))
    expectedValue: '{"Kai": 0, "Mina": 40, "Joe": 12}'
    isHidden: true

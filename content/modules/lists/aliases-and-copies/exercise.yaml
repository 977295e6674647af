id: keep-the-original-safe
title: Keep the original safe
estMinutes: 2
task: |
  Change a trial recipe without changing the original.

  You are trying out a variation on a family recipe. This program reads an ingredient to use instead of the butter, then an extra one to add at the end. Unfortunately, it changes the family recipe too.

  Fix it so that `trial` gets both changes and `recipe` stays as it was. It should still print both lists. We also try other lists in `recipe`, with the butter always second.
starterCode: |
  recipe = ["oats", "butter", "syrup"]
  trial = recipe
  trial[1] = input("Swap in: ")
  trial.append(input("Extra: "))
  print(recipe)
  print(trial)
solutionCode: |
  recipe = ["oats", "butter", "syrup"]
  trial = recipe.copy()
  trial[1] = input("Swap in: ")
  trial.append(input("Extra: "))
  print(recipe)
  print(trial)
solutionNote: The copy is made before any change, so the two names never share a list.
wrongAnswers:
  - code: |
      recipe = ["oats", "butter", "syrup"]
      trial = recipe
      trial.copy()
      trial[1] = input("Swap in: ")
      trial.append(input("Extra: "))
      print(recipe)
      print(trial)
    message: '`recipe` changed too, so both names still refer to one list. A copy helps only when a name refers to it.'
  - code: |
      recipe = ["oats", "butter", "syrup"]
      trial = ["oats", "butter", "syrup"]
      trial[1] = input("Swap in: ")
      trial.append(input("Extra: "))
      print(recipe)
      print(trial)
    message: Your trial always starts with the same ingredients. It should start from whatever `recipe` holds.
distractorLines:
  - trial = recipe
hints:
  - Count the lists. After line 2 there are two names, but how many objects?
  - Make `trial` refer to a copy of `recipe` before anything is changed.
cases:
  - stdin: "oil\nfigs"
    testCode: recipe
    expectedValue: "['oats', 'butter', 'syrup']"
  - stdin: "oil\nfigs"
    testCode: trial
    expectedValue: "['oats', 'oil', 'syrup', 'figs']"
  - stdin: "banana\nginger"
    testCode: trial
    expectedValue: "['oats', 'banana', 'syrup', 'ginger']"
  - stdin: "oil\nnuts"
    startingValues: { recipe: '["flour", "butter", "egg", "milk"]' }
    testCode: '[recipe, trial]'
    expectedValue: "[['flour', 'butter', 'egg', 'milk'], ['flour', 'oil', 'egg', 'milk', 'nuts']]"
    isHidden: true
  - stdin: "honey\nseeds"
    expectedOutput: |
      ['oats', 'butter', 'syrup']
      ['oats', 'honey', 'syrup', 'seeds']
    isHidden: true

id: write-the-shopping-list
title: Write the shopping list
estMinutes: 3
task: |
  Make three sets from a recipe and a cupboard.

  The program reads two lines of words: the ingredients that a recipe needs, then what is in your cupboard.

  Make three sets:

  - `ready`: what the recipe needs and you already have
  - `to_buy`: what the recipe needs and you don't have
  - `spare`: what you have and the recipe does not need

  You do not need to print anything.
starterCode: |
  recipe = set(input().split())
  cupboard = set(input().split())
solutionCode: |
  recipe = set(input().split())
  cupboard = set(input().split())
  ready = recipe & cupboard
  to_buy = recipe - cupboard
  spare = cupboard - recipe
solutionNote: Each set is one operation, with no loop to get wrong.
wrongAnswers:
  - code: |
      recipe = set(input().split())
      cupboard = set(input().split())
      ready = recipe and cupboard
      to_buy = recipe - cupboard
      spare = cupboard - recipe
    message: "`ready` holds everything in the cupboard. The word `and` doesn't combine two sets: it only chooses one of them."
  - code: |
      recipe = set(input().split())
      cupboard = set(input().split())
      ready = recipe & cupboard
      to_buy = recipe ^ cupboard
      spare = cupboard - recipe
    message: Your shopping list includes things that are only in the cupboard. It should hold only what the recipe needs and you don't have.
distractorLines:
  - ready = recipe and cupboard
  - to_buy = recipe ^ cupboard
hints:
  - Imagine two overlapping circles. Each of the three sets is one region of that picture.
  - The overlap is `&`. The other two are differences, with the sets in opposite orders.
cases:
  - stdin: "egg flour milk\nmilk tea egg"
    testCode: ready
    expectedValue: "{'egg', 'milk'}"
  - stdin: "egg flour milk\nmilk tea egg"
    testCode: to_buy
    expectedValue: "{'flour'}"
  - stdin: "egg flour milk\nmilk tea egg"
    testCode: spare
    expectedValue: "{'tea'}"
  - stdin: "rice peas\njam"
    testCode: sorted(ready)
    expectedValue: '[]'
  - stdin: "rice peas\njam"
    testCode: sorted(to_buy), sorted(spare)
    expectedValue: "(['peas', 'rice'], ['jam'])"
  - stdin: "jam bread jam\nbread jam"
    testCode: sorted(ready), sorted(to_buy), sorted(spare)
    expectedValue: "(['bread', 'jam'], [], [])"
    isHidden: true

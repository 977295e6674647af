title: How many cakes?
kind: write
difficulty: medium
lessonId: updating-a-dictionary
estMinutes: 10
task: |
  Work out how many whole cakes you can bake with what you have.

  Read two lines: first the recipe for one cake, and then what's in your cupboard. Each line has one or more entries such as `egg:2`, with spaces between them. Every amount is a whole number above 0, and no name is on a line twice.

  Print the number of whole cakes that you can bake. The cupboard may hold things that you don't need, and may have none of something that you do.

  For `egg:2 flour:200` and `flour:700 egg:12`, print `3`.
solutionCode: |
  recipe = input("Recipe: ").split()
  stock = {}
  for entry in input("Have: ").split():
      name, amount = entry.split(":")
      stock[name] = int(amount)
  limits = []
  for entry in recipe:
      name, amount = entry.split(":")
      total = stock.get(name, 0)
      limits.append(total // int(amount))
  print(min(limits))
solutionNote: A missing ingredient counts as 0, so the smallest limit is the answer in every situation.
wrongAnswers:
  - code: |
      recipe = input("Recipe: ").split()
      stock = {}
      for entry in input("Have: ").split():
          name, amount = entry.split(":")
          stock[name] = int(amount)
      limits = []
      for entry in recipe:
          name, amount = entry.split(":")
          total = stock[name]
          limits.append(total // int(amount))
      print(min(limits))
    message: An ingredient that isn't in the cupboard raises a `KeyError`. How many cakes can you bake without it?
  - code: |
      recipe = input("Recipe: ").split()
      stock = {}
      for entry in input("Have: ").split():
          name, amount = entry.split(":")
          stock[name] = int(amount)
      limits = []
      for entry in recipe:
          name, amount = entry.split(":")
          total = stock.get(name, 0)
          limits.append(total // int(amount))
      print(max(limits))
    message: You're using the ingredient that lasts longest. The baking stops as soon as any one ingredient is finished.
  - code: |
      recipe = input("Recipe: ").split()
      stock = {}
      for entry in input("Have: ").split():
          name, amount = entry.split(":")
          stock[name] = int(amount)
      limits = []
      for entry in recipe:
          name, amount = entry.split(":")
          if name not in stock:
              continue
          total = stock.get(name, 0)
          limits.append(total // int(amount))
      print(min(limits))
    message: An ingredient that isn't in the cupboard is skipped. A cake needs everything in its recipe.
hints:
  - In the example, how many cakes do the eggs allow, and how many does the flour allow? Which number decides?
  - Put the cupboard in a dictionary. `split(":")` separates a name from its amount.
  - For each ingredient of the recipe, divide what you have by what you need, with `//`. Keep the smallest result.
cases:
  - { stdin: "egg:2 flour:200\nflour:700 egg:12", expectedOutput: '3' }
  - { stdin: "egg:2 lemon:1\negg:6", expectedOutput: '0' }
  - { stdin: "egg:3\nsalt:1 egg:12", expectedOutput: '4', isHidden: true }
  - { stdin: "egg:2 oil:10 oats:5\noats:99 oil:500 egg:21", expectedOutput: '10', isHidden: true }
  - { stdin: "milk:100 egg:1\nmilk:99 egg:9", expectedOutput: '0', isHidden: true }
  - { stdin: "sugar:2\nsugar:2500", expectedOutput: '1250', isHidden: true }

title: From CSV to JSON
kind: write
difficulty: medium
lessonId: json-files
estMinutes: 10
task: |
  Turn a café's CSV menu into a JSON file for its website.

  Define `convert_menu(source, target)`, which takes two file names.

  `source` is a CSV file whose header has `dish`, `price` and `vegan`, in any order. A dish's name may contain a comma.

  Save a JSON list in `target`, with one dictionary for each row. The price becomes a number, and `yes` or `no` becomes a boolean. With no rows, save an empty list. If `target` exists already, replace it.

  So the row `Soup,4.5,yes` is loaded later as `{"dish": "Soup", "price": 4.5, "vegan": True}`.
solutionCode: |
  import csv
  import json


  def convert_menu(source, target):
      with open(source, newline="") as file:
          rows = list(csv.DictReader(file))
      for row in rows:
          row["price"] = float(row["price"])
          row["vegan"] = row["vegan"] == "yes"
      with open(target, "w") as file:
          json.dump(rows, file)
solutionNote: '`DictReader` already makes the dictionaries, so only the two fields that are not text need work.'
wrongAnswers:
  - code: |
      import csv
      import json


      def convert_menu(source, target):
          with open(source, newline="") as file:
              rows = list(csv.DictReader(file))
          for row in rows:
              row["price"] = float(row["price"])
              row["vegan"] = bool(row["vegan"])
          with open(target, "w") as file:
              json.dump(rows, file)
    message: Every dish is marked as vegan. Any string that has a character in it counts as true, even `"no"`.
  - code: |
      import csv
      import json


      def convert_menu(source, target):
          with open(source, newline="") as file:
              rows = list(csv.DictReader(file))
          for row in rows:
              row["vegan"] = row["vegan"] == "yes"
          with open(target, "w") as file:
              json.dump(rows, file)
    message: The prices are saved as strings. A CSV reader gives you text, even when it looks like a number.
hints:
  - What type does every field have when it comes out of a CSV file?
  - Read the rows with `csv.DictReader`, and change two values in each dictionary.
  - Use `float()` for the price, and a comparison with `"yes"` for the boolean. Call `json.dump()` once, with the whole list.
cases:
  - files:
      menu.csv: "dish,price,vegan\nSoup,4.5,yes\n"
    testCode: |
      import json
      convert_menu("menu.csv", "menu.json")
      json.load(open("menu.json"))
    expectedValue: '[{"dish": "Soup", "price": 4.5, "vegan": True}]'
  - files:
      menu.csv: "dish,price,vegan\n\"Egg, fried\",3,no\nDal,6.25,yes\n"
    testCode: |
      import json
      convert_menu("menu.csv", "menu.json")
      json.load(open("menu.json"))
    expectedValue: '[{"dish": "Egg, fried", "price": 3.0, "vegan": False}, {"dish": "Dal", "price": 6.25, "vegan": True}]'
  - files:
      a.csv: "vegan,dish,price\nno,Pie,7.5\n"
    testCode: |
      import json
      convert_menu("a.csv", "b.json")
      json.load(open("b.json"))
    expectedValue: '[{"dish": "Pie", "price": 7.5, "vegan": False}]'
    isHidden: true
  - files:
      menu.csv: "dish,price,vegan\n"
    testCode: |
      import json
      convert_menu("menu.csv", "menu.json")
      json.load(open("menu.json"))
    expectedValue: '[]'
    isHidden: true
  - files:
      a.csv: "dish,price,vegan\nTea,2,yes\n"
      b.json: "[]"
    testCode: |
      import json
      convert_menu("a.csv", "copy.json")
      convert_menu("a.csv", "b.json")
      json.load(open("b.json"))
    expectedValue: '[{"dish": "Tea", "price": 2.0, "vegan": True}]'
    isHidden: true

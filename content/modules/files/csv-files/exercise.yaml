id: total-the-bank-statement
title: Total the statement
estMinutes: 4
task: |
  Return the total of the `amount` column of a CSV file.

  Your bank exports your spending as a CSV file with a header row. Finish `sum_spending(path)` so that it returns the total of the `amount` column as a number, or `0` if there are no payments.

  Amounts may have decimals, the columns can come in any order, and a shop's name may contain a comma.
starterCode: |
  import csv


  def sum_spending(path):
      total = 0
      # Add the amount from each row.
      return total
solutionCode: |
  import csv


  def sum_spending(path):
      total = 0
      with open(path, newline="") as file:
          reader = csv.DictReader(file)
          rows = list(reader)
      for row in rows:
          total += float(row["amount"])
      return total
solutionNote: '`DictReader` finds the column by its name, and understands a comma inside quotation marks.'
wrongAnswers:
  - code: |
      def sum_spending(path):
          total = 0
          with open(path) as file:
              file.readline()
              for line in file:
                  fields = line.split(",")
                  total += float(fields[1])
          return total
    message: You read the second column, but the amount isn't always there. Only the header row says which column is which.
  - code: |
      import csv


      def sum_spending(path):
          total = 0
          with open(path, newline="") as file:
              reader = csv.DictReader(file)
              rows = list(reader)
          for row in rows:
              total += int(row["amount"])
          return total
    message: An amount such as `4.50` can't be converted to an integer. Amounts may have decimals.
distractorLines:
  - '        total += row["amount"]'
  - '        reader = csv.reader(file)'
hints:
  - '`csv.DictReader` reads the header and lets you pick a column by its name.'
  - '`row["amount"]` is a string. Convert it with `float()` before you add it.'
cases:
  - files: { may.csv: "shop,amount\nBakery,4.50\nChemist,12\n" }
    testCode: sum_spending("may.csv")
    expectedValue: '16.5'
  - files: { june.csv: "day,shop,amount,card\n3,\"Hill, Son & Co\",20.25,debit\n9,Market,3,debit\n" }
    testCode: sum_spending("june.csv")
    expectedValue: '23.25'
  - files: { july.csv: "amount,shop\n" }
    testCode: sum_spending("july.csv")
    expectedValue: '0'
  - files:
      aug.csv: "amount,shop\n2.75,Bus\n2.75,Bus\n"
    testCode: sum_spending("aug.csv")
    expectedValue: '5.5'
    isHidden: true

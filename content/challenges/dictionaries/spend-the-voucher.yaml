title: Spend the voucher
kind: write
difficulty: hard
isClassic: true
lessonId: updating-a-dictionary
estMinutes: 12
task: |
  Find two items whose prices add up to exactly your voucher.

  The shop gives no change, so you want to spend it all. This puzzle is known as two-sum.

  Read the voucher's value, and then one line of prices with spaces between them. All are whole numbers. The items are numbered from 1.

  Print the numbers of the two items on one line, with the smaller first. You can't buy one item twice, but two items may have the same price. At most one pair works. If none does, print `No pair`.

  For `10` and `8 3 5 7`, print `2 4`.
solutionCode: |
  voucher = int(input("Voucher: "))
  parts = input("Prices: ").split()
  seen = {}
  for index, part in enumerate(parts):
      price = int(part)
      rest = voucher - price
      if rest in seen:
          print(seen[rest], index + 1)
          break
      seen[price] = index + 1
  else:
      print("No pair")
solutionNote: The dictionary remembers where each price was seen, so one look-up replaces a second loop.
wrongAnswers:
  - code: |
      voucher = int(input("Voucher: "))
      parts = input("Prices: ").split()
      seen = {}
      for index, part in enumerate(parts):
          price = int(part)
          rest = voucher - price
          seen[price] = index + 1
          if rest in seen:
              print(seen[rest], index + 1)
              break
      else:
          print("No pair")
    message: An item that costs half of the voucher is paired with itself. Its partner has to be a different item.
  - code: |
      voucher = int(input("Voucher: "))
      parts = input("Prices: ").split()
      seen = {}
      for index, part in enumerate(parts):
          price = int(part)
          rest = voucher - price
          if rest in seen:
              print(seen[rest], index)
              break
          seen[price] = index
      else:
          print("No pair")
    message: Both numbers are 1 too small. Python's indexes start at 0, but the shop's numbers start at 1.
hints:
  - When you look at one price, you can work out exactly which other price you need. Have you seen it already?
  - Keep a dictionary from each price that you've passed to its item's number.
  - Look for `voucher - price` in the dictionary first, and store this price afterwards. Then an item can't find itself.
cases:
  - { stdin: "10\n8 3 5 7", expectedOutput: '2 4' }
  - { stdin: "20\n4 9 12", expectedOutput: No pair }
  - { stdin: "12\n6 1 6", expectedOutput: '1 3', isHidden: true }
  - { stdin: "8\n4", expectedOutput: No pair, isHidden: true }
  - { stdin: "100\n75 25 60 110", expectedOutput: '1 2', isHidden: true }
  - { stdin: "9\n2 2 8 5 4", expectedOutput: '4 5', isHidden: true }

title: Roman numerals
kind: write
difficulty: medium
isClassic: true
lessonId: keys-and-values
estMinutes: 10
task: |
  Read a Roman numeral, and print it as an ordinary number.

  Old buildings often show their year in letters. `I` is 1, `V` is 5, `X` is 10, `L` is 50, `C` is 100, `D` is 500 and `M` is 1000.

  Add up the letters, with one exception: when the very next letter is worth more, subtract this one instead. So `VI` is 6, but `IV` is 4.

  The numeral is always correct, and in upper case. For `XIV`, print `14`.
solutionCode: |
  values = {
      "I": 1, "V": 5, "X": 10, "L": 50,
      "C": 100, "D": 500, "M": 1000,
  }
  numeral = input("Numeral: ")
  total = values[numeral[-1]]
  pairs = zip(numeral, numeral[1:])
  for left, right in pairs:
      if values[left] < values[right]:
          total -= values[left]
      else:
          total += values[left]
  print(total)
solutionNote: The last letter is always added, so it starts the total, and every other letter has a neighbour to compare with.
wrongAnswers:
  - code: |
      values = {
          "I": 1, "V": 5, "X": 10, "L": 50,
          "C": 100, "D": 500, "M": 1000,
      }
      numeral = input("Numeral: ")
      total = values[numeral[-1]]
      pairs = zip(numeral, numeral[1:])
      for left, right in pairs:
          if values[left] < values[right]:
              total += values[left]
          else:
              total += values[left]
      print(total)
    message: Every letter is being added. A letter that comes just before a bigger one has to be subtracted.
  - code: |
      values = {
          "I": 1, "V": 5, "X": 10, "L": 50,
          "C": 100, "D": 500, "M": 1000,
      }
      numeral = input("Numeral: ")
      total = values[numeral[-1]]
      pairs = zip(numeral, numeral[1:])
      for left, right in pairs:
          if values[left] <= values[right]:
              total -= values[left]
          else:
              total += values[left]
      print(total)
    message: A letter is subtracted when the same letter follows it. `II` is 2, so only a bigger neighbour means subtract.
  - code: |
      values = {
          "I": 1, "V": 5, "X": 10, "L": 50,
          "C": 100, "D": 500, "M": 1000,
      }
      numeral = input("Numeral: ")
      total = values[numeral[-1]]
      pairs = zip(numeral, numeral[1:])
      for left, right in pairs:
          if left < right:
              total -= values[left]
          else:
              total += values[left]
      print(total)
    message: Some letters are subtracted when they should be added. Comparing two letters uses the alphabet, not what they're worth.
hints:
  - Keep the seven letters and their values in a dictionary. What must you know before you can add or subtract a letter?
  - Compare the value of each letter with the value of the one after it.
  - The last letter has nothing after it, so it's always added. `zip(numeral, numeral[1:])` pairs each of the others with its neighbour.
cases:
  - { stdin: XIV, expectedOutput: '14' }
  - { stdin: MMXXIII, expectedOutput: '2023' }
  - { stdin: MDCLXVI, expectedOutput: '1666', isHidden: true }
  - { stdin: MCMXCIX, expectedOutput: '1999', isHidden: true }
  - { stdin: CDXL, expectedOutput: '440', isHidden: true }
  - { stdin: V, expectedOutput: '5', isHidden: true }

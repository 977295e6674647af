id: name-the-planet
title: Name the planet
estMinutes: 3
task: |
  Print the planet at a position, and the ones before it.

  The five planets nearest the Sun are, in order, `Mercury`, `Venus`, `Earth`, `Mars` and `Jupiter`. Put those names in the list `planets`.

  The program reads a position from 1 to 5, where 1 means Mercury. Print the planet at that position. On the next line, print a list of the planets that come before it.

  For `3`, print `Earth` and then `['Mercury', 'Venus']`.
starterCode: |
  planets = []
  position = int(input("Position: "))
solutionCode: |
  planets = [
      "Mercury", "Venus", "Earth",
      "Mars", "Jupiter",
  ]
  position = int(input("Position: "))
  index = position - 1
  print(planets[index])
  print(planets[:index])
solutionNote: The position is turned into an index once, and both the look-up and the slice use it.
wrongAnswers:
  - code: |
      planets = [
          "Mercury", "Venus", "Earth",
          "Mars", "Jupiter",
      ]
      position = int(input("Position: "))
      print(planets[position])
      print(planets[:position])
    message: You're one planet too far from the Sun. The positions start at 1, but a list's indexes start at 0.
  - code: |
      planets = [
          "Mercury", "Venus", "Earth",
          "Mars", "Jupiter",
      ]
      position = int(input("Position: "))
      index = position - 1
      print(planets[index])
      print(planets[:position])
    message: Your list includes the planet itself. It should hold only the planets before that one.
distractorLines:
  - index = position
  - print(planets[index:])
hints:
  - People count from 1, but indexes start at 0. Which index holds planet number 3?
  - Subtract 1 from the position to get the index. A slice that stops at that index holds everything before it.
cases:
  - stdin: '3'
    expectedOutput: |
      Earth
      ['Mercury', 'Venus']
  - stdin: '1'
    expectedOutput: |
      Mercury
      []
  - stdin: '5'
    expectedOutput: |
      Jupiter
      ['Mercury', 'Venus', 'Earth', 'Mars']
  - stdin: '2'
    testCode: planets
    expectedValue: "['Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter']"
  - stdin: '4'
    expectedOutput: |
      Mars
      ['Mercury', 'Venus', 'Earth']
    isHidden: true

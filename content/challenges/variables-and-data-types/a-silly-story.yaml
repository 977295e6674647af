title: A silly story
kind: write
difficulty: easy
lessonId: asking-for-input
estMinutes: 4
task: |
  Ask for three words, and put them into a very short story.

  Ask for an animal, then a food, then a city. Put each question in the prompt of an `input` call, worded however you like.

  For `goat`, `pizza` and `Lima`, print:

  ```text
  My goat went to Lima
  Now Lima has no pizza
  ```
solutionCode: |
  animal = input("Animal? ")
  food = input("Food? ")
  city = input("City? ")
  print("My", animal, "went to", city)
  print("Now", city, "has no", food)
solutionNote: Each answer has a name, so the story can use the answers in any order and more than once.
wrongAnswers:
  - code: |
      animal = input("Animal? ")
      city = input("City? ")
      food = input("Food? ")
      print("My", animal, "went to", city)
      print("Now", city, "has no", food)
    message: 'The food and the city have changed places. The answers arrive in this order: animal, food, city.'
  - code: |
      animal = input("Animal? ")
      food = input("Food? ")
      city = input("City? ")
      print("My animal went to city")
      print("Now city has no food")
    message: The story is the same whatever the answers are. Python doesn't look up a name that is inside quotation marks.
  - code: |
      animal = input("Animal? ")
      food = input("Food? ")
      city = input("City? ")
      print("My ", animal, " went to ", city)
      print("Now ", city, " has no ", food)
    message: There are two spaces beside each answer. `print` already puts one space between its arguments.
hints:
  - The story uses the city twice, but you ask for it only once. How can your program remember it?
  - Start with three `input` lines, and keep each answer in its own variable.
  - In each `print`, put commas between the fixed words and your variables. Only the fixed words have quotation marks.
cases:
  - { stdin: "goat\npizza\nLima", expectedOutput: "My goat went to Lima\nNow Lima has no pizza" }
  - { stdin: "duck\nrice\nOslo", expectedOutput: "My duck went to Oslo\nNow Oslo has no rice" }
  - stdin: "polar bear\nice cream\nNew York"
    expectedOutput: |
      My polar bear went to New York
      Now New York has no ice cream
    isHidden: true

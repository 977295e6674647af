title: The long city name
kind: debug
difficulty: easy
lessonId: unpacking
estMinutes: 4
task: |
  Fix the airport's board so that it can show every city.

  The program reads one line: a time, a city and a gate, with spaces between them. A city's name has one or more words.

  It works for `9:15 Oslo B2`. For `7:40 New York A6`, it should print `New York: gate A6 at 7:40`, but it stops with a `ValueError`.
starterCode: |
  parts = input("Flight: ").split()
  time, city, gate = parts
  print(f"{city}: gate {gate} at {time}")
solutionCode: |
  parts = input("Flight: ").split()
  time, *words, gate = parts
  city = " ".join(words)
  print(f"{city}: gate {gate} at {time}")
solutionNote: The time is always first and the gate is always last, so a starred name can collect whatever is between them.
wrongAnswers:
  - code: |
      parts = input("Flight: ").split()
      time, city, gate = parts
      print(f"{city}: gate {gate} at {time}")
    message: A city of two words makes four items, and there are only three names to receive them.
  - code: |
      parts = input("Flight: ").split()
      time, *city, gate = parts
      print(f"{city}: gate {gate} at {time}")
    message: The error has gone, but the city is printed as a list. Its words have to become one string again.
hints:
  - Print `parts` for the flight to New York. How many items are there, and how many names?
  - A starred name collects any number of items. It gives you a list, which `join` can turn back into text.
cases:
  - { stdin: '7:40 New York A6', expectedOutput: 'New York: gate A6 at 7:40' }
  - { stdin: '9:15 Oslo B2', expectedOutput: 'Oslo: gate B2 at 9:15' }
  - stdin: '22:05 Rio de Janeiro C14'
    expectedOutput: 'Rio de Janeiro: gate C14 at 22:05'
    isHidden: true

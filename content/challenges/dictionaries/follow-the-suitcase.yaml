title: Follow the suitcase
kind: write
difficulty: medium
lessonId: updating-a-dictionary
estMinutes: 8
task: |
  Follow a lost suitcase from flight to flight, and print its route.

  Read one line of flights, in any order, with spaces between them. `Rome-Oslo` goes from Rome to Oslo. Then read the city where the suitcase starts.

  Whenever a flight leaves its city, the suitcase takes it. At most one flight leaves each city, and the suitcase never comes back to a city.

  Print every city that it's in, one on each line, from the start to the end.

  For `Oslo-Lima Rome-Oslo` and `Rome`, print `Rome`, `Oslo` and `Lima`.
solutionCode: |
  flights = {}
  for pair in input("Flights: ").split():
      start, end = pair.split("-")
      flights[start] = end
  city = input("Start: ")
  print(city)
  while city in flights:
      city = flights[city]
      print(city)
solutionNote: Each value becomes the next key, so the order in which the flights were typed doesn't matter.
wrongAnswers:
  - code: |
      flights = {}
      for pair in input("Flights: ").split():
          start, end = pair.split("-")
          flights[start] = end
      city = input("Start: ")
      print(city)
      if city in flights:
          city = flights[city]
          print(city)
    message: The suitcase stops after one flight. Another flight may leave from the city where it lands.
  - code: |
      flights = {}
      for pair in input("Flights: ").split():
          start, end = pair.split("-")
          flights[start] = end
      city = input("Start: ")
      while city in flights:
          print(city)
          city = flights[city]
    message: The last city is missing. No flight leaves it, but that's where the suitcase is waiting.
hints:
  - 'First build a dictionary that answers one question: where does the flight from this city go?'
  - '`split("-")` separates the two cities of a flight.'
  - You don't know how many flights it takes. Keep going `while` the current city is a key.
cases:
  - { stdin: "Oslo-Lima Rome-Oslo\nRome", expectedOutput: "Rome\nOslo\nLima" }
  - { stdin: "Doha-Pune\nPune", expectedOutput: Pune }
  - stdin: "Kyiv-Baku Nice-Cork Suva-Kyiv Baku-Male Bern-Suva\nSuva"
    expectedOutput: |
      Suva
      Kyiv
      Baku
      Male
    isHidden: true
  - { stdin: "Doha-Pune\nRiga", expectedOutput: Riga, isHidden: true }
  - { stdin: "Rio-Nairobi Paris-Rio\nParis", expectedOutput: "Paris\nRio\nNairobi", isHidden: true }

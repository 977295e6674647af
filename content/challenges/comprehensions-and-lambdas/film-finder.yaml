title: Film finder
kind: build
difficulty: hard
lessonId: lambda-and-sort-keys
estMinutes: 20
task: |
  Build a program that suggests up to three films for tonight.

  Read one film on each line, until the line `end`. `Moon Dog,comedy,95,8` gives its title, genre, minutes and score. Both numbers are whole. Then read the genre that you want, and then the minutes that you have.

  A film fits if it has that genre and isn't longer than your time. The genre `any` accepts every genre.

  Print the best three that fit, or all of them if there are fewer. The highest score comes first, and equal scores go in alphabetical order of title. If none fit, print `No films`.

  Each line has the position, the title and the score. For that film, `any` and `100`, print `1. Moon Dog (8)`.
solutionCode: |
  def read_films():
      films = []
      while True:
          line = input("Film: ")
          if line == "end":
              return films
          films.append(line.split(","))


  films = read_films()
  choice = input("Genre: ")
  limit = int(input("Minutes: "))
  matches = [
      (title, int(score))
      for title, genre, mins, score in films
      if choice in (genre, "any")
      and int(mins) <= limit
  ]
  matches.sort(key=lambda m: (-m[1], m[0]))
  best = matches[:3]
  for rank, film in enumerate(best, 1):
      title, score = film
      print(f"{rank}. {title} ({score})")
  if not matches:
      print("No films")
solutionNote: Reading, filtering, sorting and printing are separate steps, so you can change one rule without touching the others.
wrongAnswers:
  - code: |
      def read_films():
          films = []
          while True:
              line = input("Film: ")
              if line == "end":
                  return films
              films.append(line.split(","))


      films = read_films()
      choice = input("Genre: ")
      limit = int(input("Minutes: "))
      matches = [
          (title, int(score))
          for title, genre, mins, score in films
          if choice in (genre, "any")
          and int(mins) < limit
      ]
      matches.sort(key=lambda m: (-m[1], m[0]))
      best = matches[:3]
      for rank, film in enumerate(best, 1):
          title, score = film
          print(f"{rank}. {title} ({score})")
      if not matches:
          print("No films")
    message: A film that is exactly as long as your time is left out. It still fits.
  - code: |
      def read_films():
          films = []
          while True:
              line = input("Film: ")
              if line == "end":
                  return films
              films.append(line.split(","))


      films = read_films()
      choice = input("Genre: ")
      limit = int(input("Minutes: "))
      matches = [
          (title, int(score))
          for title, genre, mins, score in films
          if choice in (genre, "any")
          and int(mins) <= limit
      ]
      matches.sort(key=lambda m: -m[1])
      best = matches[:3]
      for rank, film in enumerate(best, 1):
          title, score = film
          print(f"{rank}. {title} ({score})")
      if not matches:
          print("No films")
    message: Films with equal scores aren't in alphabetical order. The sort key needs a second part.
  - code: |
      def read_films():
          films = []
          while True:
              line = input("Film: ")
              if line == "end":
                  return films
              films.append(line.split(","))


      films = read_films()
      choice = input("Genre: ")
      limit = int(input("Minutes: "))
      matches = [
          (title, int(score))
          for title, genre, mins, score in films
          if choice in (genre, "any")
          and int(mins) <= limit
      ]
      matches = matches[:3]
      matches.sort(key=lambda m: (-m[1], m[0]))
      best = matches[:3]
      for rank, film in enumerate(best, 1):
          title, score = film
          print(f"{rank}. {title} ({score})")
      if not matches:
          print("No films")
    message: A good film is missed when it's typed late. Sort all the films that fit before you keep three.
hints:
  - 'There are four steps: read, filter, sort and print. Write one at a time, and print the list after each.'
  - '`split(",")` gives four strings. Turn the minutes and the score into integers before you compare them.'
  - Sort with a key that returns the negative score and then the title. A slice keeps the first three, even of a shorter list.
cases:
  - { stdin: "Moon Dog,comedy,95,8\nend\nany\n100", expectedOutput: '1. Moon Dog (8)' }
  - stdin: "Ice,drama,90,7\nZap,action,80,9\nRain,drama,120,10\nend\ndrama\n120"
    expectedOutput: |
      1. Rain (10)
      2. Ice (7)
  - stdin: "Ice,drama,91,7\nZap,docudrama,80,9\nend\ndrama\n90"
    expectedOutput: No films
    isHidden: true
  - stdin: "Owl,kids,70,5\nFog,crime,99,6\nSky,kids,85,8\nJet,action,101,9\nend\nany\n200"
    expectedOutput: |
      1. Jet (9)
      2. Sky (8)
      3. Fog (6)
    isHidden: true
  - stdin: "Mud,kids,60,7\nYak,kids,50,7\nBee,kids,70,7\nend\nkids\n75"
    expectedOutput: |
      1. Bee (7)
      2. Mud (7)
      3. Yak (7)
    isHidden: true
  - stdin: |
      Best Friends,comedy,90,6
      end
      comedy
      100
    expectedOutput: '1. Best Friends (6)'
    isHidden: true
  - stdin: "Jet,action,150,9\nSky,kids,130,8\nFog,crime,99,7\nOwl,kids,70,5\nend\nany\n100"
    expectedOutput: "1. Fog (7)\n2. Owl (5)"
    isHidden: true

order: 1
topic: First steps
examples:
  - id: say-hello
    title: Say hello
    summary: Put your own name between the quotation marks, then tap Run.
    code: |
      name = "friend"  # Try your name
      print("Hello,", name)
      print("Welcome to Python!")
      print("~" * 12 + "(:>-<")
    expectedOutput: |
      Hello, friend
      Welcome to Python!
      ~~~~~~~~~~~~(:>-<

  - id: tiny-story
    title: A tiny story
    summary: Play it yourself, and give three answers for a sillier tale.
    code: |
      animal = input("An animal? ")
      food = input("A food? ")
      town = input("A town? ")

      print()
      print("NEWS FROM", town)
      print("A giant", animal, "has eaten")
      print("all of the", food + ".")
      print('"No regrets," it said.')
    stdin: |
      hamster
      custard
      Leeds
    expectedOutput: |
      An animal? hamster
      A food? custard
      A town? Leeds

      NEWS FROM Leeds
      A giant hamster has eaten
      all of the custard.
      "No regrets," it said.

  - id: python-prompt
    title: Python prompt
    summary: Type one line of Python at a time, and see its value at once.
    code: |
      import code

      print("Try 2 + 3 or 'ha' * 3.")
      print("Type exit() to finish.")
      code.interact(banner="", exitmsg="")
    expectedOutput: |
      Try 2 + 3 or 'ha' * 3.
      Type exit() to finish.
      >>>

  - id: life-in-numbers
    title: Your life in numbers
    summary: Put in your own age and see how busy your heart has been.
    code: |
      age = 25
      days = age * 365
      minutes = days * 24 * 60

      print("So far, roughly:")
      print(days, "sunrises")
      print(days * 8, "hours asleep")
      print(minutes * 70, "heartbeats")
    expectedOutput: |
      So far, roughly:
      9125 sunrises
      73000 hours asleep
      919800000 heartbeats

  - id: sausage-dog
    title: Sausage dog
    summary: Stretch the dog by changing its length, or give it a new eye.
    code: |
      length = 12
      eye = "o"

      gap = " " * length
      back = "_" * length
      head = "/U " + eye + "'--o"
      print(gap + "   ___")
      print(")_" + back + head)
      print("(_" + back + "____.--'")
      print(" LL" + gap + "LL")
    expectedOutput: |2
                     ___
      )_____________/U o'--o
      (_________________.--'
       LL            LL

order: 5
topic: Words and ciphers
examples:
  - id: caesar-cipher
    title: Caesar cipher
    summary: Hide a message of your own, and see what a shift of 13 or 26 does.
    code: |
      from string import ascii_lowercase

      def shift_text(text, shift):
          plain = ascii_lowercase
          cut = shift % 26
          coded = plain[cut:] + plain[:cut]
          key = str.maketrans(plain, coded)
          return text.lower().translate(key)

      shift = 3
      message = "Meet me by the old oak"
      secret = shift_text(message, shift)
      print(secret)
      print(shift_text(secret, -shift))
    expectedOutput: |
      phhw ph eb wkh rog rdn
      meet me by the old oak

  - id: morse-code
    title: Morse code
    summary: Type a word in the Input field, then tap it out on the table.
    code: |
      letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"
      signals = """
      .- -... -.-. -.. . ..-. --. .... ..
      .--- -.- .-.. -- -. --- .--. --.-
      .-. ... - ..- ...- .-- -..- -.-- --..
      """.split()
      morse = dict(zip(letters, signals))

      for letter in input("Send: ").upper():
          signal = morse.get(letter, "")
          print(letter, signal)
    stdin: |
      Tea
    expectedOutput: |
      Send: Tea
      T -
      E .
      A .-

  - id: palindrome-spotter
    title: Palindrome spotter
    summary: Add a phrase that you think reads the same backwards.
    code: |
      phrases = [
          "Never odd or even",
          "No lemon, no melon",
          "Snakes and ladders",
      ]

      for phrase in phrases:
          letters = ""
          for character in phrase.lower():
              if character.isalpha():
                  letters += character
          if letters == letters[::-1]:
              print("Yes:", phrase)
          else:
              print("No: ", phrase)
    expectedOutput: |
      Yes: Never odd or even
      Yes: No lemon, no melon
      No:  Snakes and ladders

  - id: poem-machine
    title: Poem machine
    summary: Feed it your own words and get a new poem on every run.
    code: |
      from random import choice

      moods = ["sleepy", "silver", "lost"]
      things = ["moon", "teapot", "heron"]
      verbs = ["hums", "waits", "dances"]
      places = ["rain", "dark", "attic"]

      for _ in range(3):
          mood = choice(moods)
          print("The", mood, choice(things))
          verb = choice(verbs)
          place = choice(places)
          print(f"  {verb} in the {place}.")
    outputPattern: (The \w+ \w+\n  \w+ in the \w+\.\n){3}

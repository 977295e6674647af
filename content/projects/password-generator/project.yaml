order: 6
title: Password generator
level: intermediate
icon: lock-keyhole
summary: Make passwords that are hard to guess.
outputPreview: 'Strength: strong, ~99 bits'
overview: |
  People are poor at being random. This program asks how long a password should be and which kinds of character it needs, then offers three and estimates their strength. They are different on every run.

  The guessing game wanted randomness that could be repeated. A password needs the opposite, so it uses the `secrets` module, which draws on the operating system and has no seed to discover.

  The design idea is **generate and test**: one function says what a good result is, and another makes candidates until one passes.
lessonIds: [maths-and-random-numbers, set-operations, map-filter-any-all, imports-and-modules]
steps:
  - title: Offer a good default
    text: |
      Many people press Enter at every question, so make that the safe choice. By convention, a prompt shows its default in square brackets.

      Check for an empty answer **before** converting, since `int("")` raises an error. Set an upper limit as well as a lower one: a few extra zeros should not keep the program busy for minutes.
    lessonIds: [if-and-else, try-and-except]
  - title: Ask a yes or no question
    text: |
      `return answer == "y"` looks enough, but it turns `Yes` and every typing slip into a no, and so into a weaker password.

      There are three outcomes: yes, no, and not understood. Normalise the answer, look for it in a set of spellings for each of the first two, and ask again for the third.
    lessonIds: [string-methods, sets, while-loops]
  - title: Collect the character groups
    text: |
      Three almost identical `if` statements are a sign that the differences belong in data. Loop over `OPTIONAL_GROUPS`, using each key as a question and each value as the characters to add.

      Keep the groups as a list of separate strings. Joining them now would lose the boundaries that the next step needs.
    lessonIds: [looping-over-dictionaries, changing-a-list]
  - title: Say what makes a password valid
    text: |
      Put the rule into a sentence: for **all** the groups, the password has something **in common** with the group. Those words lead you to `all` and to set intersection.

      ```python
      set("cat7") & set("0123456789")
      ```

      This gives `{'7'}`. With nothing in common it gives an empty set, which is falsy.
    lessonIds: [set-operations, map-filter-any-all]
  - title: Generate until one passes
    text: |
      Join the groups into one alphabet, and pick each character with `secrets.choice(alphabet)`. A loop variable that you never use is named `_` by convention. By chance, the result may have no digit.

      Resist repairing it. Always putting a digit at the end is a pattern, and patterns help people who guess. Throw the candidate away and make another. Whenever you write such a loop, ask whether it can succeed: that is why the length is checked above it.
    lessonIds: [sort-split-and-join, while-loops]
  - title: Estimate the strength
    text: |
      Strength comes from how many passwords you **could** have made. With 74 characters and 16 positions, that is nearly `74 ** 16`, which is too large to picture.

      **Bits** count the doublings instead: one more bit means twice as many possibilities. Each character adds `math.log2(alphabet_size)` bits. Multiply by the length, then test the thresholds from lowest to highest.
    lessonIds: [maths-and-random-numbers, elif-and-nesting]
explanation: |
  **`secrets` is for anything that must not be guessed.** The output of `random` looks just as jumbled, but someone who sees enough of it can calculate what comes next.

  **Starting again keeps it fair.** Discarding failures is called **rejection sampling**, and it leaves every valid password equally likely. It is cheap, too: even with eight characters and four groups, nearly half of the candidates pass.

  **Length matters more than symbols.** Eight characters from all four groups give about 50 bits. Sixteen lower-case letters give about 75.

  **The rating is a rough guide.** It slightly overstates the strength, because it counts rejected candidates, and the thresholds are our own choice. It holds only for random passwords: `Password123!` uses every group and is guessed at once.

  **Take it further**

  - Leave out characters that look alike, such as `O` and `0`.
  - Reject a character that appears three times in a row.
  - Make passphrases from a list of words, and work out their bits.
runnable: true
sampleStdin: |
  6
  16
  y
  YES
  y
expectedOutput: |
  Length [16]: 6
  Choose from 8 to 36.
  Length [16]: 16
  Capitals? [Y/n]: y
  Digits? [Y/n]: YES
  Symbols? [Y/n]: y

  U?I3PkMvkwZ9#S@U
  2ab?rw9Pev5_V@wU
  DUqFI5*QN53inorU

  Strength: strong, ~99 bits
outputPattern: |
  Length \[16\]: 6
  Choose from 8 to 36\.
  Length \[16\]: 16
  Capitals\? \[Y/n\]: y
  Digits\? \[Y/n\]: YES
  Symbols\? \[Y/n\]: y

  (?:(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[!#$%&*+=?@_-])[\w!#$%&*+=?@-]{16}\n){3}
  Strength: strong, ~99 bits
invalidInputCases:
  - { stdin: "\n\n\n\n", expectedMessage: 'Strength: strong, ~99 bits' }
  - { stdin: "twelve\n", expectedMessage: Type a whole number in digits. }
  - { stdin: "12,5\n", expectedMessage: Type a whole number in digits. }
  - { stdin: "nan\ninf\n£1,200\n", expectedMessage: Type a whole number in digits. }
  - { stdin: "-12\n", expectedMessage: Choose from 8 to 36. }
  - { stdin: "99999999999999\n", expectedMessage: Choose from 8 to 36. }
  - { stdin: "12\nmaybe\n", expectedMessage: Answer y or n. }
  - { stdin: " 8 \n NO \nN\nn\n", expectedMessage: 'Strength: weak, ~38 bits' }
  - { stdin: "12\ny\n", expectedMessage: Some answers are missing. }

- id: daily-repeat-digit-string
  lessonId: creating-strings
  category: output
  stem: What is the result of running this program?
  code: |
    digit = "9"
    print(digit * 3)
  optionFormat: code
  options:
    - '93'
    - '27'
    - TypeError
    - '999'
  correctIndex: 3
  explanation: Between a string and a whole number, `*` repeats the string, with nothing in between. The quotation marks make this 9 a character, so it is not multiplied to give 27.
  proof: { kind: output }

- id: daily-quotation-mark-as-character
  lessonId: creating-strings
  category: syntax
  stem: What is the result of running this program?
  code: |
    mark = '"'
    print(mark + "Wow" + mark)
  optionFormat: code
  options:
    - Wow
    - '''"''Wow''"'''
    - SyntaxError
    - '"Wow"'
  correctIndex: 3
  explanation: The single marks enclose a string of one character, a double mark, which is joined to each end. Python drops only the marks that enclose a string, so the result is not a bare `Wow`.
  proof: { kind: output }

- id: daily-backslash-in-path
  lessonId: creating-strings
  category: logic
  stem: This is meant to show where a file is kept. What is the result of running this program?
  code: |
    print("C:\notes")
  optionFormat: code
  options:
    - "C:\nnotes"
    - C:\notes
    - "C:\notes"
    - C:notes
  correctIndex: 2
  explanation: 'The backslash and the `n` together make one newline, so the `n` vanishes from `notes`. To print the path as it looks, double the backslash: `"C:\\notes"`.'
  proof: { kind: output }

- id: daily-index-one-too-far
  lessonId: string-indexing
  category: logic
  stem: Which index stops this program with an `IndexError`?
  code: |
    boat = "canoe"
    print(boat[____])
  optionFormat: code
  options:
    - '5'
    - '4'
    - '-4'
    - '-5'
  correctIndex: 0
  explanation: Counting forwards starts at 0, so five characters have the indexes 0 to 4. `-5` looks just as far out, but counting backwards starts at -1, so it lands on the `c`.
  proof:
    kind: completion
    expectedError: IndexError

- id: daily-grade-from-rank
  lessonId: string-indexing
  category: problem-solving
  stem: Rank 1 earns an A, rank 2 a B, and so on. What goes in the gap to print this pupil's grade?
  code: |
    grades = "ABCDE"
    rank = 2
    print(grades[____])
  optionFormat: code
  options:
    - rank
    - rank - 1
    - '-rank'
    - rank + 1
  correctIndex: 1
  explanation: Ranks start at 1 but indexes start at 0, so you take one off. `grades[rank]` would be two steps from the start, and give `C`.
  proof:
    kind: completion
    expectedOutput: B

- id: daily-indexing-removes-nothing
  lessonId: string-indexing
  category: output
  stem: What is the result of running this program?
  code: |
    word = "plate"
    letter = word[0]
    print(letter, word)
  optionFormat: code
  options:
    - p late
    - e plat
    - e plate
    - p plate
  correctIndex: 3
  explanation: Index 0 is the first character, and indexing only reads it. The `p` is not taken out of the string, so `word` does not shrink to `late`.
  proof: { kind: output }

- id: daily-slice-past-the-end
  lessonId: slicing
  category: concept
  stem: What is the result of running this program?
  code: |
    name = "Kit"
    print(name[1:20])
  optionFormat: code
  options:
    - (no output)
    - IndexError
    - Kit
    - it
  correctIndex: 3
  explanation: A slice takes whatever exists between its cuts, here from index 1 to the end. Only a single index, such as `name[20]`, gives an `IndexError` for going too far.
  proof: { kind: output }

- id: daily-move-first-letter-to-end
  lessonId: slicing
  category: logic
  stem: What is the result of running this program?
  code: |
    word = "heart"
    print(word[1:] + word[:1])
  optionFormat: code
  options:
    - heart
    - earthe
    - earth
    - hearth
  correctIndex: 2
  explanation: 'Both slices cut at the same point: `word[1:]` is `eart` and `word[:1]` is `h`. The stop index is left out, so the `e` is not repeated to make `earthe`.'
  proof: { kind: output }

- id: daily-minutes-from-timestamp
  lessonId: slicing
  category: problem-solving
  stem: Which slice picks out the minutes, `25`?
  code: |
    time = "14:25:09"
    print(____)
  optionFormat: code
  options:
    - time[3:5]
    - time[4:5]
    - time[4:6]
    - time[3:4]
  correctIndex: 0
  explanation: The minutes are at indexes 3 and 4, so the slice has to stop at 5. `time[3:4]` names both indexes, but ends before 4 and gives only the `2`.
  proof:
    kind: completion
    expectedOutput: '25'

- id: daily-hidden-word-by-step
  lessonId: slicing
  category: output
  stem: Two words are woven together here. What is the value of `secret`?
  code: |
    woven = "cdaotg"
    secret = woven[1::2]
  optionFormat: code
  options:
    - '''cat'''
    - '''dog'''
    - '''da'''
    - '''d'''
  correctIndex: 1
  explanation: The slice starts at index 1 and moves in steps of 2, taking indexes 1, 3 and 5. `cat` starts at index 0, so it would be `woven[::2]`.
  proof:
    kind: value
    expression: secret

- id: daily-assign-to-character
  lessonId: string-methods
  category: concept
  stem: What is the result of running this program?
  code: |
    word = "cold"
    word[0] = "g"
    print(word)
  optionFormat: code
  options:
    - cold
    - gcold
    - TypeError
    - gold
  correctIndex: 2
  explanation: Strings are immutable, so Python refuses to replace a character. To get `gold`, build a new string with `"g" + word[1:]`.
  proof: { kind: output }

- id: daily-strip-keeps-inner-space
  lessonId: string-methods
  category: output
  stem: What is the value of `town.strip()`?
  code: |
    town = " Bury St Edmunds "
  optionFormat: code
  options:
    - '''BuryStEdmunds'''
    - ''' BuryStEdmunds '''
    - '''Bury'''
    - '''Bury St Edmunds'''
  correctIndex: 3
  explanation: '`strip` removes whitespace from both ends and stops at the first other character. The spaces between the words are kept, so they do not run together as `BuryStEdmunds`.'
  proof:
    kind: value
    expression: town.strip()

- id: daily-method-call-shape
  lessonId: string-methods
  category: syntax
  stem: What goes in the gap to print `STOP`?
  code: |
    sign = "stop"
    print(____)
  optionFormat: code
  options:
    - upper(sign)
    - sign.upper()
    - upper.sign
    - sign.upper
  correctIndex: 1
  explanation: A method follows its string and a dot, and the empty parentheses make the call happen. `sign.upper` without them only names the method, so Python prints a description of it.
  proof:
    kind: completion
    expectedOutput: STOP

- id: daily-all-digits
  lessonId: string-methods
  category: logic
  stem: Which string makes this program print `True`?
  code: |
    answer = ____
    print(answer.isdigit())
  optionFormat: code
  options:
    - '"-7"'
    - '"7,000"'
    - '"7.0"'
    - '"007"'
  correctIndex: 3
  explanation: '`isdigit` asks whether every character is a digit, and zeros at the front count like any others. `"-7"` spells a whole number, but its minus sign is not a digit.'
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-missing-dot-slice
  lessonId: searching-and-replacing
  category: logic
  stem: This should drop an ending such as `.txt`, but the name has none. What is the result of running this program?
  code: |
    name = "notes"
    dot_index = name.find(".")
    print(name[:dot_index])
  optionFormat: code
  options:
    - notes
    - (no output)
    - ValueError
    - note
  correctIndex: 3
  explanation: With no match, `find` returns -1, and `name[:-1]` means all but the last character. The slice cannot know that -1 meant "not found", so `notes` does not survive whole.
  proof: { kind: output }

- id: daily-chained-replace-swap
  lessonId: searching-and-replacing
  category: output
  stem: What is the result of running this program?
  code: |
    route = "left right"
    route = route.replace("left", "right")
    route = route.replace("right", "left")
    print(route)
  optionFormat: code
  options:
    - left left
    - right right
    - left right
    - right left
  correctIndex: 0
  explanation: Line 2 makes `right right`. Line 3 then replaces every match, including the one just made. It cannot tell old from new, so the words are not swapped to `right left`.
  proof: { kind: output }

- id: daily-ending-in-any-case
  lessonId: searching-and-replacing
  category: problem-solving
  stem: Which expression recognises this photo, so that the program prints `True`?
  code: |
    name = "Beach.JPG"
    print(____)
  optionFormat: code
  options:
    - name.lower().endswith(".jpg")
    - name.endswith(".jpg".lower())
    - name.endswith(".jpg").lower()
    - name.upper().endswith(".jpg")
  correctIndex: 0
  explanation: Searches are exact, so make a lower-case copy of the name and then test its ending. `".jpg".lower()` changes the wrong string, and leaves the capitals in the name.
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-f-string-prefix-position
  lessonId: f-strings
  category: syntax
  stem: What goes in the gap to print `Gate 12`?
  code: |
    gate = 12
    print(____)
  optionFormat: code
  options:
    - '"Gate {gate}"'
    - '"Gate f{gate}"'
    - f"Gate {gate}"
    - f"Gate (gate)"
  correctIndex: 2
  explanation: The `f` goes just before the opening quotation mark, and braces mark the gap. Without it, `"Gate {gate}"` is ordinary text and is printed braces and all.
  proof:
    kind: completion
    expectedOutput: Gate 12

- id: daily-width-never-cuts
  lessonId: f-strings
  category: concept
  stem: What is the value of `label`, or which error stops the program?
  code: |
    town = "Inverness"
    label = f"[{town:>5}]"
  optionFormat: code
  options:
    - '''[rness]'''
    - '''[Inverness]'''
    - ValueError
    - '''[Inver]'''
  correctIndex: 1
  explanation: A width is the smallest amount of room that a value takes up. Nine letters already fill more than 5, so nothing is added, and nothing is cut off to leave `Inver`.
  proof:
    kind: value
    expression: label

order: 3
title: Word counter
level: beginner
afterModuleId: dictionaries
summary: Find the most common words.
lessonIds: [sort-split-and-join, looping-over-dictionaries, counting-and-grouping]
overview: |
  Which word does your favourite song repeat the most? Do you write "really" too often in your homework?

  You'll write a program that reads some lines of text, counts every word, and draws a bar chart of the top five.
steps:
  - title: Read the lines
    text: |
      The starter has one fixed sentence. Begin with an empty string instead, and ask for lines in a `while True` loop. `strip` each line, and stop at an empty one.

      Add each line to `text` in lower case, so that `Rain` and `rain` are the same word. Put a space after it, or its last word will join the first word of the next line.
    lessonIds: [break-and-continue, loop-patterns]
  - title: Remove the punctuation
    text: |
      To Python, `"rain"` and `"rain,"` are different strings. Before the text is split, loop over a string of punctuation marks, such as `".,!?"`, and replace each mark with a space.

      Remember that `replace` returns a new string, so assign the result to `text`. Leave apostrophes alone, because `don't` is one word.
    lessonIds: [searching-and-replacing, sort-split-and-join]
  - title: Count each word
    text: |
      In `counts`, each key will be a word, and its value will be how often that word appears.

      Loop over `words`, and add 1 to each word's count. A new word has no count yet, so read it with `get` and a default of 0.
    lessonIds: [counting-and-grouping]
  - title: Rank the words
    text: |
      Sorting `counts` would put the words in alphabetical order, which isn't what you need. So make a second dictionary, `groups`, in which each key is a count, and its value is a list of the words with that count.

      Now sort those keys from largest to smallest, and extend `ranking` with each group. Sort the group too, so that words with the same count are in alphabetical order.
    lessonIds: [counting-and-grouping, sort-split-and-join]
  - title: Draw the chart
    text: |
      Take the first five words of `ranking` with a slice. For each one, print the word in a width of 10, then a bar with one `#` for each time that it appears, then the count.
    lessonIds: [f-strings, creating-lists]
explanation: |
  **Clean first, then count.** Capitals and punctuation are gone before the counting starts, so the counting loop needs only two lines.

  **`split` ignores extra spaces.** Replacing a comma can leave two spaces together. With no argument, `split` treats them as one gap, so you never get an empty word.

  **A dictionary answers two questions.** `counts[word]` says how often one word appears. `len(counts)` says how many different words there are, because each key is stored once.

  **A slice is safe on a short list.** With only two words, `ranking[:5]` gives those two. With none, it gives an empty list, and the loop doesn't run.
extensions:
  - title: Skip the small words
    text: |
      In most English text, the winner is `the`. Keep a set of words to ignore, and the chart will show what the text is really about.
    lessonIds: [sets]
    example:
      code: |
        small = {"the", "a", "on", "and"}
        text = "the rain on the roof"
        for word in text.split():
            if word not in small:
                print(word)
      expectedOutput: |
        rain
        roof
  - title: Remove every kind of mark
    text: |
      Pasted text can have marks that aren't in your string, such as stars. The string method `isalpha` is `True` for letters, so you can keep those and replace everything else.
    lessonIds: [loop-patterns]
    example:
      code: |
        clean = ""
        for mark in "*wow* it's [great]":
            if mark.isalpha() or mark in "'’":
                clean += mark
            else:
                clean += " "
        print(clean.split())
      expectedOutput: |
        ['wow', "it's", 'great']
  - title: Add more facts
    text: |
      Print the longest word, and the average length of a word. Check that there's at least one word before you divide.
    lessonIds: [loop-patterns]
runnable: true
sampleStdin: |+
  Rain on the roof,
  rain on the tree.
  Rain, rain, but not on me!

expectedOutput: |
  End with an empty line.
  > Rain on the roof,
  > rain on the tree.
  > Rain, rain, but not on me!
  >
  Words: 14
  Different: 8
  rain       #### 4
  on         ### 3
  the        ## 2
  but        # 1
  me         # 1
invalidInputCases:
  - { stdin: "?!\n\n", expectedMessage: 'Words: 0' }
  - { stdin: "“Rain” rain\n \n", expectedMessage: 'Different: 1' }

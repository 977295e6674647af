order: 3
title: Word counter
level: beginner
icon: whole-word
summary: Find the most common words.
outputPreview: 'the   ###### 6'
overview: |
  Which words do you lean on when you write? Give this program some text, and it counts the words and draws a bar chart of the five most common.

  The design idea is a **pipeline**: a row of functions, each taking what the last one returned.

  1. Lines become one string.
  2. The string becomes a list of words.
  3. The list becomes a dictionary of counts.
  4. The dictionary becomes a chart.

  Decide on the shape of the data at each stage, and each function is left with one small question to answer.
lessonIds: [string-methods, creating-lists, sort-split-and-join, counting-and-grouping]
steps:
  - title: Collect the text
    text: |
      How will you know that the text has finished? A blank line is a poor signal, because it also separates paragraphs. Choose a **sentinel**, a value that will not turn up in real data, such as a line holding only `/end`.

      Append each line to a list and join them afterwards. Running out of input is another way to finish, so keep what you have when `EOFError` arrives.
    lessonIds: [break-and-continue, changing-a-list, try-and-except]
  - title: Decide what a word is
    text: |
      To Python, `Rain`, `rain` and `rain,` are three different strings. Making equal things look equal is called **normalising**, and it has to happen before you count.

      Lower the case, straighten the curly apostrophes that phones type, and turn long dashes and ellipses into spaces. After splitting, strip punctuation from the **ends** only, so that `don't` survives. A lone `?` strips down to nothing, so leave out empty strings.
    lessonIds: [string-methods, searching-and-replacing, sort-split-and-join]
  - title: Keep a tally
    text: |
      On paper, you would write each new word down and add a mark whenever it came up again. That is a dictionary, with words as keys and counts as values.

      The awkward moment is the first sighting, when there is no count to add to. `counts.get(word, 0)` treats a missing word as zero, so new and old words need the same line of code.
    lessonIds: [keys-and-values, counting-and-grouping]
  - title: Rank the words
    text: |
      Say the order aloud first: highest count first, and alphabetical for a tie. Then describe it to `sorted` with a **key function**, which gives the value to sort by.

      ```python
      lambda word: (-counts[word], word)
      ```

      Tuples compare by their first items, and use the second to break a tie. The minus sign reverses the counts without reversing the alphabet.
    lessonIds: [tuples, lambda-and-sort-keys]
  - title: Make the bars fit
    text: |
      `"#" * count` works for a poem, but a novel would run off the screen. Work out the scale at which the largest count fills `MAX_BAR_WIDTH`, and use it for every bar.

      Now try the extremes. Short bars need no stretching, so cap the scale at 1 with `min`. A rare word could round down to nothing, so use `max` to give it at least one mark.
    lessonIds: [floats-and-rounding, maths-and-random-numbers]
  - title: Draw the chart
    text: |
      Slice the ranking to get the top five. A slice is content with fewer, so a two-word text needs no special case.

      Bars are only easy to compare when they start in the same column. Measure the longest word, and pad the rest to match. A format can take its width from a variable: `{word:<{width}}`.
    lessonIds: [slicing, looping-over-lists, f-strings]
explanation: |
  **The annotations describe the pipeline.** `split_words` returns `list[str]`, a list of strings, which is what `count_words` takes. If the chart looks wrong, print the value between two stages to see which is at fault.

  **The list is read once.** Calling `words.count(word)` for every word would search the whole list each time. For 10,000 words that is 100 million comparisons, against 10,000 dictionary updates.

  **The empty case is handled early.** `main` returns as soon as it finds no words. This **guard clause** lets `print_chart` use `top_words[0]` without checking again.

  **"Word" is a decision.** Here `well-known` and `£1,200` are one word each. The price is that `red,green`, with no space, is one word too. The rule lives in one function, so it is easy to change.

  **Take it further**

  - Skip very common words, such as "the" and "and".
  - Show the longest word and the average length.
  - Rewrite `count_words` with `collections.Counter`.
runnable: true
sampleStdin: |
  The rain fell on the roof,
  the rain fell on the road.
  "Rain!" said the cat to the dog.
  /end
expectedOutput: |
  Type some text, then a line: /end
  > The rain fell on the roof,
  > the rain fell on the road.
  > "Rain!" said the cat to the dog.
  > /end

  Words: 19
  Different words: 10

  the   ###### 6
  rain  ### 3
  fell  ## 2
  on    ## 2
  cat   # 1
invalidInputCases:
  - { stdin: '', expectedMessage: There are no words to count. }
  - { stdin: "   \n\n /END \n", expectedMessage: There are no words to count. }
  - { stdin: "?! ... —\n", expectedMessage: There are no words to count. }
  - { stdin: "  TEA   tea,\n\n“Tea!”\n", expectedMessage: 'tea  ### 3' }
  - { stdin: "don’t Don't\n", expectedMessage: "don't  ## 2" }
  - { stdin: "£1,200 12,5 nan inf\n", expectedMessage: 'Words: 4' }
  - { stdin: "tea--tea\n", expectedMessage: 'tea  ## 2' }

order: 8
title: Quiz application
level: intermediate
afterModuleId: classes-and-objects
summary: Ask, mark and review questions.
lessonIds: [init-and-attributes, methods-and-self, properties]
overview: |
  You've answered a lot of questions in this course. Now it's your turn to ask them! You'll write a quiz that marks each answer, gives a score, and shows the player what they got wrong.

  It has two classes. A `Question` knows its own options and its answer. A `Quiz` holds the questions, and remembers the mistakes.
steps:
  - title: Store a question
    text: |
      A question has its text, a list of options and the right answer. `__init__` already stores the text. Store the other two in the same way.

      Then store `letters`, which has one letter for each option. Slice `LETTERS`, so that three options give `["A", "B", "C"]`.
    lessonIds: [init-and-attributes]
  - title: Show the options
    text: |
      In `show_options`, use `zip` to pair each letter with its option. Print each pair on its own line, like `A) Venus`.
    lessonIds: [methods-and-self, looping-over-lists]
  - title: Ask for a choice
    text: |
      `ask_choice` keeps asking until the player types one of this question's letters. Accept a small letter too.

      Return the option, not the letter. `index` tells you where the letter is in `self.letters`, and the option has the same position in `self.options`.
    lessonIds: [while-loops, string-methods]
  - title: Mark the answer
    text: |
      Now move to `Quiz`. In `mark_answer`, compare the choice with the question's answer, and tell the player the result.

      If it's wrong, append the whole `Question` object to `self.mistakes`. You'll need its text and its answer later.
    lessonIds: [methods-and-self]
  - title: Calculate the score
    text: |
      The score is the number of questions minus the number of mistakes. The percentage is the score, divided by the number of questions, times 100. Round it to a whole number.

      Both are properties, so you read them without parentheses: `self.score`.
    lessonIds: [properties]
  - title: Review the mistakes
    text: |
      Finish `show_result`. With no mistakes, congratulate the player. Otherwise, print each question that they got wrong, with its answer.

      Now replace the questions with your own, and test a friend.
    lessonIds: [if-and-else]
explanation: |
  **Each class has its own job.** `Question` knows nothing about scores, and `Quiz` knows nothing about letters. You could change from letters to numbers without touching `Quiz`.

  **The answer is text, not a letter.** If the answer were `"B"`, moving the options would make it wrong. `"Mercury"` stays right in any order.

  **The letters are a list.** With the string `"ABC"`, the test `letter in self.letters` would also accept `"AB"`, and even an empty answer. In a list, only a whole item matches.

  **The score is calculated, not stored.** A separate counter could disagree with the list of mistakes. A property calculates it from that list each time.

  **Each quiz has its own mistakes.** The list is made in `__init__`. As a class attribute, it would be shared by every quiz.
extensions:
  - title: Catch a badly written question
    text: |
      If you misspell an answer, nobody can ever get it right. Make `__init__` refuse an answer that isn't one of the options.
    lessonIds: [raising-exceptions, init-and-attributes]
    example:
      code: |
        class Question:
            def __init__(self, options, answer):
                if answer not in options:
                    raise ValueError(f"{answer} isn't an option")
                self.options = options
                self.answer = answer


        try:
            Question(["Venus", "Mars"], "Marz")
        except ValueError as error:
            print(error)
      expectedOutput: |
        Marz isn't an option
  - title: Play the mistakes again
    text: |
      `quiz.mistakes` is a list of questions, so `Quiz(quiz.mistakes)` is a new quiz. Repeat until there are no mistakes left. Use `random.shuffle` on each question's options, so that remembering the letter doesn't help.
    lessonIds: [changing-a-list]
  - title: Keep the questions in a file
    text: |
      With the questions in JSON, a friend can add more without reading your code. Two stars pass a dictionary's values as keyword arguments.
    lessonIds: [json-files, args-and-kwargs]
    example:
      code: |
        import json


        class Question:
            def __init__(self, text, answer):
                self.text = text
                self.answer = answer


        saved = '[{"text": "2 + 2?", "answer": "4"}]'
        for record in json.loads(saved):
            question = Question(**record)
            print(question.text, question.answer)
      expectedOutput: |
        2 + 2? 4
runnable: true
sampleStdin: |
  b
  x
  a
  c
expectedOutput: |
  Which planet is the smallest?
    A) Venus
    B) Mercury
    C) Mars
  Answer: b
  Correct!

  How many legs do spiders have?
    A) Six
    B) Eight
    C) Ten
  Answer: x
  Choose from A, B, C
  Answer: a
  Not this time.

  Which ocean is the largest?
    A) Atlantic
    B) Indian
    C) Pacific
  Answer: c
  Correct!

  Score: 2/3 (67%)

  How many legs do spiders have?
  The answer is Eight
invalidInputCases:
  - { stdin: "\nAB\nd\n b \nb\nc\n", expectedMessage: 'Score: 3/3 (100%)' }

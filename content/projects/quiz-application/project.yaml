order: 8
title: Quiz application
level: intermediate
icon: message-circle-question-mark
summary: Ask, mark and review questions.
outputPreview: 'Score: 3/4 (75%)'
overview: |
  Build a quiz with three kinds of question: multiple choice, a number, and a typed word. It marks each answer, gives a score and goes over the mistakes.

  Each kind is marked differently, which could lead to an ever longer chain of `elif`. The design idea is a **dispatch table**: a dictionary whose values are functions. The quiz looks up the right marking function, called a grader, and calls it without knowing which one it has.
lessonIds: [keys-and-values, functions-as-values, looping-over-lists, raising-exceptions]
steps:
  - title: Agree what a grader does
    text: |
      Functions can stand in for one another only if they keep the same promise. Settle it before writing any of them. A grader takes a question and a response, and then:

      - returns `True` if the response is right;
      - returns `False` if it is wrong;
      - raises `ValueError` if it is not a usable answer.

      For text, only a blank is unusable. Compare both sides after `casefold`, a more thorough `lower` that is meant for comparisons.
    lessonIds: [parameters-and-return, string-methods, raising-exceptions]
  - title: Compare numbers by value
    text: |
      `3.5` and `3.50` are different strings but the same answer, so convert both sides before you compare them. `Decimal`, from the expense tracker, does that exactly.

      Find out how a tool fails before you rely on it. `Decimal("three")` raises `InvalidOperation`, which is not a `ValueError`. Translate it, so that this grader keeps the promise. Refuse `nan` and `inf` too, using `.is_finite()`.
    lessonIds: [converting-types, try-and-except]
  - title: Accept a letter or the option
    text: |
      Shown `b) tuple`, people type `b`, `b)`, `tuple` or the whole line. All of them know the answer.

      Split the job into two questions: which option did they mean, and is it the right one? `label_options` pairs letters with options. If you get through all of them without a match, the response was not an option, so raise an error that lists the letters.
    lessonIds: [looping-over-dictionaries, loop-patterns]
  - title: Put the graders in a table
    text: |
      A function is a value, so a dictionary can hold it. Map each `kind` to its grader's name, with **no parentheses**. Parentheses would call it now, and you want to call it later, like this:

      ```python
      grade_response = GRADERS["text"]
      grade_response(QUESTIONS[2], "def")
      ```

      The type alias `Grader` describes what fits in the table: something callable with a question and a string, which returns a boolean.
    lessonIds: [functions-as-values, keys-and-values]
  - title: Ask any kind of question
    text: |
      Try to write this without one `if`. A question with no options has an empty tuple, so the loop that prints options runs zero times.

      Look up the grader once, then keep asking until it returns instead of raising. If you feel the need to test `question.kind` here, that logic probably belongs in a grader.
    lessonIds: [functions-as-values, while-loops, try-and-except]
  - title: Score and review
    text: |
      `True` counts as 1, so `sum(results)` is the score. Pair questions with results using `zip`, and show the answer for each miss.

      Now think about someone who leaves early. There are fewer results than questions, which suits `zip`, as it stops at the shorter list. There may be no results at all, so deal with that before dividing.
    lessonIds: [looping-over-lists, comparisons-and-booleans, f-strings]
explanation: |
  **Questions are data.** No function mentions a particular question. Replace `QUESTIONS` and you have a geography quiz, with the numbering, letters and score all following.

  **New behaviour is added without editing the old.** A new kind of question needs one grader and one line in `GRADERS`. Choosing between interchangeable functions like this is known as the **strategy pattern**.

  **Wrong and invalid are different.** Answering `6` to `2 ** 3` shows a misunderstanding, and loses the mark. Typing `3,5` is only a different way of writing, and gets another try. Return values carry one, and exceptions the other.

  **The answer is stored as text.** If it were stored as `b`, reordering the options would silently make another one correct. Letters are only labels, made when they are needed.

  **Take it further**

  - Add a true or false kind, without touching `ask_question`.
  - Shuffle the questions and their options.
  - Load the questions from JSON, checking that each kind has a grader.
runnable: true
sampleStdin: |
  B
  3,5
  3.50
  def
  6
expectedOutput: |
  Python quiz

  Question 1 of 4
  Which type is immutable?
    a) list
    b) tuple
    c) set
  > B
  Correct!

  Question 2 of 4
  What is 7 / 2?
  > 3,5
  Type a number, like 12.5.
  > 3.50
  Correct!

  Question 3 of 4
  Which keyword defines a function?
  > def
  Correct!

  Question 4 of 4
  What is 2 ** 3?
  > 6
  Not quite.

  Score: 3/4 (75%)

  What is 2 ** 3?
  The answer is 8.
invalidInputCases:
  - { stdin: '', expectedMessage: No questions were answered. }
  - { stdin: "\n", expectedMessage: 'Choose one of a, b, c.' }
  - { stdin: "ab\n", expectedMessage: 'Choose one of a, b, c.' }
  - { stdin: "  TUPLE \n", expectedMessage: 'Score: 1/1 (100%)' }
  - { stdin: "b\nthree\n", expectedMessage: Type a number }
  - { stdin: "b\n12,5\n£1,200\n3.5\n", expectedMessage: 'Score: 2/2 (100%)' }
  - { stdin: "b\nnan\n", expectedMessage: Type a finite number }
  - { stdin: "b\ninf\n", expectedMessage: Type a finite number }
  - { stdin: "b\n-3.5\n", expectedMessage: The answer is 3.5. }
  - { stdin: "b\n1e999\n", expectedMessage: The answer is 3.5. }
  - { stdin: "b\n3.5\n   \n", expectedMessage: 'Type an answer, even a guess.' }
  - { stdin: "B)\n", expectedMessage: 'Score: 1/1 (100%)' }
  - { stdin: "b) tuple\n", expectedMessage: 'Score: 1/1 (100%)' }

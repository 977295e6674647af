title: Numbers in words
kind: build
difficulty: hard
lessonId: scope
estMinutes: 20
task: |
  Write any whole number from 0 to 999 in English words.

  A talking calculator needs words to say. Define `say_number(number)`, which returns them in lower case.

  - Below 20: zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen.
  - The tens: twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety. Any units follow a hyphen, as in `forty-two`.
  - The hundreds: `one hundred`, `two hundred`, and so on. If anything is left, it follows the word `and`.

  `say_number(342)` returns `"three hundred and forty-two"`.
solutionCode: |
  SMALL = """zero one two three four
  five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen
  sixteen seventeen eighteen
  nineteen""".split()
  TENS = """twenty thirty forty fifty
  sixty seventy eighty ninety""".split()


  def say_tens(number):
      if number < 20:
          return SMALL[number]
      tens, units = divmod(number, 10)
      words = TENS[tens - 2]
      if units > 0:
          words += "-" + SMALL[units]
      return words


  def say_number(number):
      count, rest = divmod(number, 100)
      if count == 0:
          return say_tens(rest)
      words = SMALL[count] + " hundred"
      if rest > 0:
          ending = say_tens(rest)
          words += " and " + ending
      return words
solutionNote: One helper handles everything below 100, whether that is the whole number or only its ending.
wrongAnswers:
  - code: |
      SMALL = """zero one two three four
      five six seven eight nine ten eleven
      twelve thirteen fourteen fifteen
      sixteen seventeen eighteen
      nineteen""".split()
      TENS = """twenty thirty forty fifty
      sixty seventy eighty ninety""".split()


      def say_tens(number):
          if number < 20:
              return SMALL[number]
          tens, units = divmod(number, 10)
          words = TENS[tens - 2]
          if units > 0:
              words += "-" + SMALL[units]
          return words


      def say_number(number):
          count, rest = divmod(number, 100)
          if count == 0:
              return say_tens(rest)
          words = SMALL[count] + " hundred"
          if rest >= 0:
              ending = say_tens(rest)
              words += " and " + ending
          return words
    message: An exact hundred ends with `and zero`. Add an ending only when something is left.
  - code: |
      SMALL = """zero one two three four
      five six seven eight nine ten eleven
      twelve thirteen fourteen fifteen
      sixteen seventeen eighteen
      nineteen""".split()
      TENS = """twenty thirty forty fifty
      sixty seventy eighty ninety""".split()


      def say_tens(number):
          if number < 20:
              return SMALL[number]
          tens, units = divmod(number, 10)
          words = TENS[tens - 2]
          if units >= 0:
              words += "-" + SMALL[units]
          return words


      def say_number(number):
          count, rest = divmod(number, 100)
          if count == 0:
              return say_tens(rest)
          words = SMALL[count] + " hundred"
          if rest > 0:
              ending = say_tens(rest)
              words += " and " + ending
          return words
    message: A number such as 40 ends with `-zero`. The hyphen and the units are needed only when the last digit isn't 0.
hints:
  - Start with 0 to 19. If the words are in a list, the number is the index. `split` saves you typing many quotation marks.
  - Write a second function for numbers below 100. `divmod(number, 10)` gives the tens and the units.
  - For a bigger number, say the hundreds first. If `number % 100` isn't 0, let your second function say it.
cases:
  - { testCode: say_number(342), expectedValue: '"three hundred and forty-two"' }
  - { testCode: say_number(15), expectedValue: '"fifteen"' }
  - { testCode: say_number(100), expectedValue: '"one hundred"' }
  - { testCode: say_number(901), expectedValue: '"nine hundred and one"', isHidden: true }
  - { testCode: say_number(512), expectedValue: '"five hundred and twelve"', isHidden: true }
  - testCode: say_number(21), say_number(99)
    expectedValue: ("twenty-one", "ninety-nine")
    isHidden: true
  - testCode: |
      for number in range(20):
          print(say_number(number), end=" ")
    expectedOutput: zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen
    isHidden: true
  - testCode: |
      for number in range(20, 100, 10):
          print(say_number(number), end=" ")
    expectedOutput: twenty thirty forty fifty sixty seventy eighty ninety
    isHidden: true
  - { testCode: 'say_number(730)', expectedValue: '"seven hundred and thirty"', isHidden: true }
  - testCode: 'say_number(200), say_number(110)'
    expectedValue: '("two hundred", "one hundred and ten")'
    isHidden: true

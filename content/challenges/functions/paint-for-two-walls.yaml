title: Paint for two walls
kind: debug
difficulty: easy
lessonId: parameters-and-return
estMinutes: 4
task: |
  Fix the program that works out how many tins of paint to buy.

  `get_area(width, height)` should give back the area of a wall. `count_tins(area)` should give back the number of whole tins that are needed, when one tin covers 5 square metres. Neither should print anything.

  The whole program should print only `Tins: 14`. Instead, it shows two numbers and stops with a `TypeError`.
starterCode: |
  import math


  def get_area(width, height):
      print(width * height)


  def count_tins(area):
      tins = math.ceil(area / 5)


  area = get_area(8, 5) + get_area(6, 5)
  print("Tins:", count_tins(area))
solutionCode: |
  import math


  def get_area(width, height):
      return width * height


  def count_tins(area):
      return math.ceil(area / 5)


  area = get_area(8, 5) + get_area(6, 5)
  print("Tins:", count_tins(area))
solutionNote: Each function returns its result, so the caller can add it up, pass it on or print it.
wrongAnswers:
  - code: |
      import math


      def get_area(width, height):
          print(width * height)


      def count_tins(area):
          tins = math.ceil(area / 5)


      area = get_area(8, 5) + get_area(6, 5)
      print("Tins:", count_tins(area))
    message: The two areas can't be added, because each call gives back `None`. Showing a value on the screen doesn't hand it to the caller.
  - code: |
      import math


      def get_area(width, height):
          return width * height


      def count_tins(area):
          tins = math.ceil(area / 5)


      area = get_area(8, 5) + get_area(6, 5)
      print("Tins:", count_tins(area))
    message: The areas work now, but the number of tins is `None`. A result that stays inside a function is lost when the call ends.
hints:
  - The error mentions `NoneType`. Which values is the program trying to add, and where do they come from?
  - A function gives back `None` unless it says what to give back. Check both functions.
cases:
  - { expectedOutput: 'Tins: 14' }
  - { testCode: 'get_area(5, 2)', expectedValue: '10' }
  - { testCode: count_tins(10), expectedValue: '2', isHidden: true }
  - { testCode: count_tins(11), expectedValue: '3', isHidden: true }
  - { testCode: 'get_area(1.5, 3)', expectedValue: '4.5', isHidden: true }

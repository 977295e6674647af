title: The missing number
kind: write
difficulty: easy
isClassic: true
lessonId: creating-lists
estMinutes: 5
task: |
  Find the one runner who hasn't finished the race.

  The runners wear the numbers 1, 2, 3 and so on, with no gaps. All but one have finished, and their numbers are in a list.

  Start with `finished = [3, 1, 5, 2]`. We also try other lists. Print the missing number, which can be the highest one.

  Here four of five runners have finished, so print `4`.
solutionCode: |
  finished = [3, 1, 5, 2]
  runner_count = len(finished) + 1
  everyone = range(1, runner_count + 1)
  print(sum(everyone) - sum(finished))
solutionNote: The two totals differ by exactly the missing number, so there's no need to search.
wrongAnswers:
  - code: |
      finished = [3, 1, 5, 2]
      for number in range(1, max(finished) + 1):
          if number not in finished:
              print(number)
    message: You find nobody when the highest number is missing. The race has one more runner than the list has items.
  - code: |
      finished = [3, 1, 5, 2]
      runner_count = max(finished)
      everyone = range(1, runner_count + 1)
      print(sum(everyone) - sum(finished))
    message: You print 0 when the highest number is missing. The largest number in the list isn't always the number of runners.
hints:
  - One runner is missing from the list. How can `len` tell you how many started?
  - Test each runner's number with `not in`. Or compare the total of all their numbers with the total of the list.
cases:
  - { expectedOutput: '4' }
  - { startingValues: { finished: '[2, 1]' }, expectedOutput: '3' }
  - { startingValues: { finished: '[2]' }, expectedOutput: '1', isHidden: true }
  - { startingValues: { finished: '[9, 4, 1, 8, 2, 6, 3, 5]' }, expectedOutput: '7', isHidden: true }
  - startingValues: { finished: '[10, 4, 7, 2, 9, 3, 6, 8, 5]' }
    expectedOutput: '1'
    isHidden: true
equivalentMutants:
  - from: everyone = range(1, runner_count + 1)
    to: everyone = range(0, runner_count + 1)
    reason: Adding 0 does not change the sum.

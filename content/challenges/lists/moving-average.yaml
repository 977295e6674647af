title: Moving average
kind: write
difficulty: easy
lessonId: creating-lists
estMinutes: 6
task: |
  Print your average sleep for each group of three nights.

  Start with `hours = [8, 6, 7, 9]`. We also try other lists, with at least three nights.

  Print the average of nights 1 to 3, then of nights 2 to 4, and so on, for every full group of three. Put each on its own line, with one decimal place.

  Here the groups are 8, 6, 7 and 6, 7, 9, so print `7.0` and `7.3`.
solutionCode: |
  hours = [8, 6, 7, 9]
  for start in range(len(hours) - 2):
      group = hours[start:start + 3]
      print(round(sum(group) / 3, 1))
solutionNote: The range ends at the last index where three nights still fit, so every slice is a full group.
wrongAnswers:
  - code: |
      hours = [8, 6, 7, 9]
      for start in range(len(hours)):
          group = hours[start:start + 3]
          print(round(sum(group) / 3, 1))
    message: You print two lines too many. Near the end of the list, a slice has fewer than three nights in it.
  - code: |
      hours = [8, 6, 7, 9]
      for start in range(len(hours) - 3):
          group = hours[start:start + 3]
          print(round(sum(group) / 3, 1))
    message: The last group is missing. A list of four nights has two groups, and a list of three has one.
hints:
  - At which indexes can a group start in a list of four nights? And in a list of six?
  - Loop over those indexes with a range. A slice of three items gives you the group, and `sum` adds it up.
cases:
  - { expectedOutput: "7.0\n7.3" }
  - { startingValues: { hours: '[5, 9, 6]' }, expectedOutput: '6.7' }
  - startingValues: { hours: '[8, 8, 8, 0, 12, 10]' }
    expectedOutput: "8.0\n5.3\n6.7\n7.3"
    isHidden: true

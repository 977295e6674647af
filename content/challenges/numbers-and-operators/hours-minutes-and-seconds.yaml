title: Hours, minutes and seconds
kind: write
difficulty: medium
isClassic: true
lessonId: division-and-remainders
estMinutes: 6
task: |
  Convert a number of seconds to hours, minutes and seconds.

  The timer at a long race counts only seconds. Read a runner's time, as a whole number of seconds, and print it in a way that people can understand.

  For `7384`, print `2 h 3 min 4 s`. The minutes and the seconds are always below 60. Print all three parts, even when one is 0.
solutionCode: |
  total = int(input("Seconds? "))
  hours = total // 3600
  remainder = total % 3600
  minutes = remainder // 60
  seconds = remainder % 60
  print(hours, "h", end=" ")
  print(minutes, "min", seconds, "s")
solutionNote: It takes out the largest unit first, and then splits only what is left.
wrongAnswers:
  - code: |
      total = int(input("Seconds? "))
      hours = total // 3600
      remainder = total % 3600
      minutes = total // 60
      seconds = remainder % 60
      print(hours, "h", end=" ")
      print(minutes, "min", seconds, "s")
    message: The minutes can be 60 or more. They still include the time that you have already counted as hours.
  - code: |
      total = int(input("Seconds? "))
      hours = total / 3600
      remainder = total % 3600
      minutes = remainder // 60
      seconds = remainder % 60
      print(hours, "h", end=" ")
      print(minutes, "min", seconds, "s")
    message: The hours came out as a float. `/` keeps the fraction, but only full hours count here.
hints:
  - How many seconds are there in one hour?
  - '`//` gives the number of full hours, and `%` gives the seconds that are left over.'
  - Split those remaining seconds in the same way, with 60 in place of 3600.
cases:
  - { stdin: '7384', expectedOutput: '2 h 3 min 4 s' }
  - { stdin: '59', expectedOutput: '0 h 0 min 59 s' }
  - { stdin: '60', expectedOutput: '0 h 1 min 0 s', isHidden: true }
  - { stdin: '3599', expectedOutput: '0 h 59 min 59 s', isHidden: true }
  - { stdin: '3600', expectedOutput: '1 h 0 min 0 s', isHidden: true }
  - { stdin: '220210', expectedOutput: '61 h 10 min 10 s', isHidden: true }

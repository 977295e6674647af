title: Volume limits
kind: write
difficulty: medium
lessonId: maths-and-random-numbers
estMinutes: 5
task: |
  Change a speaker's volume, but keep it between 0 and 20.

  Read the volume now, and then the change. Both are whole numbers, and a negative change makes the music quieter.

  Print the new volume. If it would go above 20, it stops at 20. If it would go below 0, it stops at 0.

  For `12` and `5`, print `Volume: 17`. For `18` and `6`, print `Volume: 20`.
solutionCode: |
  volume = int(input("Volume? "))
  change = int(input("Change? "))
  volume += change
  volume = min(volume, 20)
  volume = max(volume, 0)
  print("Volume:", volume)
solutionNote: '`min` sets the upper limit and `max` sets the lower one, and neither changes a volume between them.'
wrongAnswers:
  - code: |
      volume = int(input("Volume? "))
      change = int(input("Change? "))
      volume += change
      volume = max(volume, 20)
      volume = min(volume, 0)
      print("Volume:", volume)
    message: The volume is always 0. To stay under an upper limit, you need the smaller of two numbers, not the larger.
  - code: |
      volume = int(input("Volume? "))
      change = int(input("Change? "))
      volume += change
      volume = min(volume, 20)
      print("Volume:", volume)
    message: The volume stops at 20, but it can still go below 0.
  - code: |
      volume = int(input("Volume? "))
      change = int(input("Change? "))
      volume += change
      print("Volume:", volume)
    message: The change is added, but nothing stops the volume at either limit.
hints:
  - '18 and 6 make 24, but the answer is 20. Which function picks 20 when you give it 24 and 20?'
  - '`min(volume, 20)` is never more than 20. Which function gives a result that is never less than 0?'
cases:
  - { stdin: "12\n5", expectedOutput: 'Volume: 17' }
  - { stdin: "18\n6", expectedOutput: 'Volume: 20' }
  - { stdin: "3\n-8", expectedOutput: 'Volume: 0' }
  - { stdin: "15\n5", expectedOutput: 'Volume: 20', isHidden: true }
  - { stdin: "9\n-8", expectedOutput: 'Volume: 1', isHidden: true }
  - { stdin: "4\n-4", expectedOutput: 'Volume: 0', isHidden: true }
  - { stdin: "0\n100", expectedOutput: 'Volume: 20', isHidden: true }

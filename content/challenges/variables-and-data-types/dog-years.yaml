title: Dog years
kind: write
difficulty: easy
lessonId: variables
estMinutes: 3
task: |
  Work out how old a dog would be if it were a person.

  Here's one rule for an adult dog: multiply its age by 4, and then add 16.

  Start your program with the line `dog_age = 5`. Use that variable to calculate the answer, and print `Human years: 36`.

  We'll also try your program with other numbers in that first line.
solutionCode: |
  dog_age = 5
  human_age = dog_age * 4 + 16
  print("Human years:", human_age)
solutionNote: The dog's age is written only once, so the same program works for any adult dog.
wrongAnswers:
  - code: |
      dog_age = 5
      human_age = 36
      print("Human years:", human_age)
    message: The answer stays at 36 when the dog's age changes. Let Python calculate it from the variable.
  - code: |
      dog_age = 5
      human_age = dog_age * 4
      print("Human years:", human_age)
    message: Every answer is 16 too small. The rule has a second step, after the multiplication.
hints:
  - You can use a variable in a calculation, just like a number. Which sign multiplies?
  - Give the result of the calculation a name of its own.
  - 'Give `print` two arguments: the string `"Human years:"`, and your new variable without quotation marks.'
cases:
  - { expectedOutput: 'Human years: 36' }
  - { startingValues: { dog_age: '10' }, expectedOutput: 'Human years: 56' }
  - { startingValues: { dog_age: '2' }, expectedOutput: 'Human years: 24', isHidden: true }
  - { startingValues: { dog_age: '13' }, expectedOutput: 'Human years: 68', isHidden: true }

title: One reading, three types
kind: write
difficulty: medium
lessonId: converting-types
estMinutes: 5
task: |
  Show a temperature as a string, a float and an integer.

  A thermometer sends its reading as text. Start with the line `reading = "21.8"`.

  Print the reading and its type three times: as it is, as a float, and as an integer with the decimal part cut off.

  ```text
  21.8 <class 'str'>
  21.8 <class 'float'>
  21 <class 'int'>
  ```

  We'll also try other readings in that first line.
solutionCode: |
  reading = "21.8"
  print(reading, type(reading))
  degrees = float(reading)
  print(degrees, type(degrees))
  whole = int(degrees)
  print(whole, type(whole))
solutionNote: The integer is made from the float, because `int` can't read a string that has a decimal point.
wrongAnswers:
  - code: |
      reading = "21.8"
      print(reading, type(reading))
      degrees = float(reading)
      print(degrees, type(degrees))
      whole = int(reading)
      print(whole, type(whole))
    message: '`int` can''t read a string that has a decimal point in it. It can cut the decimal part off a number, though.'
  - code: |
      reading = "21.8"
      print(reading, type(reading))
      float(reading)
      print(reading, type(reading))
      int(float(reading))
      print(reading, type(reading))
    message: All three lines show a string. Converting makes a new value and leaves the old one as it was, so you need to keep the result.
hints:
  - Which function tells you the type of a value?
  - The first line of output comes from `print(reading, type(reading))`.
  - 'Convert in two steps, and give each result a name: from string to float, and then from that float to integer.'
cases:
  - { expectedOutput: "21.8 <class 'str'>\n21.8 <class 'float'>\n21 <class 'int'>" }
  - startingValues: { reading: '"7"' }
    expectedOutput: |
      7 <class 'str'>
      7.0 <class 'float'>
      7 <class 'int'>
  - startingValues: { reading: '"-3.9"' }
    expectedOutput: |
      -3.9 <class 'str'>
      -3.9 <class 'float'>
      -3 <class 'int'>
    isHidden: true
  - startingValues: { reading: '"0.50"' }
    expectedOutput: |
      0.50 <class 'str'>
      0.5 <class 'float'>
      0 <class 'int'>
    isHidden: true

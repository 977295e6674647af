id: order-the-festival-poster
title: Order the festival poster
estMinutes: 3
task: |
  Print a line of band names in alphabetical order.

  A festival lists its bands alphabetically. The program reads one line of band names, separated by commas with no spaces around them. A name may have more than one word.

  Print the names on one line in alphabetical order, with a space, a `*` and another space between them.

  For `Moth,Blue Fox,Echo`, print `Blue Fox * Echo * Moth`.
starterCode: |
  line = input("Bands: ")
solutionCode: |
  line = input("Bands: ")
  bands = line.split(",")
  bands.sort()
  print(" * ".join(bands))
solutionNote: It splits, sorts and joins, and `join` puts the stars only between the names.
wrongAnswers:
  - code: |
      line = input("Bands: ")
      bands = line.split(",")
      sorted(bands)
      print(" * ".join(bands))
    message: The bands are still in their original order. If you used `sorted`, remember that it returns a new list and leaves the old one alone.
  - code: |
      line = input("Bands: ")
      bands = line.split()
      bands.sort()
      print(" * ".join(bands))
    message: You cut the line at its spaces, so names break apart and the commas stay. `split` needs to know the separator.
distractorLines:
  - bands = bands.sort()
  - bands = line.split()
hints:
  - Split at the commas, so that a name such as Blue Fox stays in one piece.
  - Sort the list, then call `join` on the separator `" * "`.
cases:
  - stdin: Moth,Blue Fox,Echo
    expectedOutput: Blue Fox * Echo * Moth
  - stdin: Velvet,Tin Owl,Amber,Low Tide
    expectedOutput: Amber * Low Tide * Tin Owl * Velvet
  - stdin: Paper Kite
    expectedOutput: Paper Kite
  - stdin: Red Sky,Zinc,Red Ant
    expectedOutput: Red Ant * Red Sky * Zinc
    isHidden: true

id: tidy-a-parcel-label
title: Tidy a parcel label
estMinutes: 3
task: |
  Tidy the spaces and capitals of a name and a postcode.

  The program reads a name and then a postcode. Both were typed quickly, with capitals in the wrong places and perhaps spaces at either end.

  Remove those spaces. Then print one line: the name with only the first letter of each word a capital, a comma and a space, and the postcode all in capitals.

  For `pRIYA shah` and `ls1 4dy`, print `Priya Shah, LS1 4DY`.
starterCode: |
  name = input("Name: ")
  postcode = input("Postcode: ")
  print(name + ", " + postcode)
solutionCode: |
  name = input("Name: ")
  postcode = input("Postcode: ")
  name = name.strip().title()
  postcode = postcode.strip().upper()
  print(name + ", " + postcode)
solutionNote: Each line chains two methods and keeps the result under the same name.
wrongAnswers:
  - code: |
      name = input("Name: ")
      postcode = input("Postcode: ")
      name.strip().title()
      postcode.strip().upper()
      print(name + ", " + postcode)
    message: 'The text came out just as it was typed. A string method never changes its string: it returns a new one, which is lost unless you keep it.'
  - code: |
      name = input("Name: ")
      postcode = input("Postcode: ")
      name = name.title()
      postcode = postcode.upper()
      print(name + ", " + postcode)
    message: The capitals are right, but the spaces at the ends of the answers are still there.
  - code: |
      name = input("Name: ")
      postcode = input("Postcode: ")
      name = name.strip().title()
      postcode = postcode.upper()
      print(name + ", " + postcode)
    message: The name is tidy, but the spaces at the start of the postcode are still there.
distractorLines:
  - name.strip().title()
hints:
  - Both strings need `strip`. The name also needs `title`, and the postcode needs `upper`.
  - A method returns a new string, so keep it, as in `name = name.strip()`.
cases:
  - { stdin: "pRIYA shah\nls1 4dy\n", expectedOutput: "Priya Shah, LS1 4DY" }
  - { stdin: "  tom reed  \n  cf10 1ep\n", expectedOutput: "Tom Reed, CF10 1EP" }
  - { stdin: "MEI LIN WU \nEh1 2nG\n", expectedOutput: "Mei Lin Wu, EH1 2NG" }
  - { stdin: " ana \n b1 1aa \n", expectedOutput: 'Ana, B1 1AA', isHidden: true }

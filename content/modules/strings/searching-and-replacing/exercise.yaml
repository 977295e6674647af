id: title-from-a-file-name
title: Find the song's title
estMinutes: 4
task: |
  Turn a file name into a song's title.

  A music player makes a song's title from its file name. The program reads a file name that contains exactly one dot.

  Print the part before the dot, with every underscore turned into a space. Leave the letters as they are.

  For `rain_on_the_roof.mp3`, print `rain on the roof`.
starterCode: |
  file_name = input("File: ")
  print(file_name)
solutionCode: |
  file_name = input("File: ")
  dot_index = file_name.find(".")
  title = file_name[:dot_index]
  title = title.replace("_", " ")
  print(title)
solutionNote: It searches for the dot, so the length of the ending doesn't matter.
wrongAnswers:
  - code: |
      file_name = input("File: ")
      title = file_name[:-4]
      print(title.replace("_", " "))
    message: You always cut off four characters. That suits `.mp3`, but the part after the dot can be longer or shorter.
  - code: |
      file_name = input("File: ")
      dot_index = file_name.find(".")
      title = file_name[:dot_index]
      title.replace("_", " ")
      print(title)
    message: The underscores are still there. `replace` can swap them, but it returns a new string, which you need to keep.
distractorLines:
  - dot_index = file_name.count(".")
  - title = title.replace(" ", "_")
hints:
  - The part after the dot varies in length, so use `find` to get the index of the dot.
  - Slice up to that index, then call `replace` with the old text first and the new text second.
cases:
  - { stdin: "rain_on_the_roof.mp3\n", expectedOutput: rain on the roof }
  - { stdin: "Last_Bus_Home.flac\n", expectedOutput: Last Bus Home }
  - { stdin: "lullaby.au\n", expectedOutput: lullaby }
  - { stdin: "3_am_mp3_mix.mp3\n", expectedOutput: '3 am mp3 mix', isHidden: true }
  - { stdin: "night_song.ogg\n", expectedOutput: 'night song', isHidden: true }

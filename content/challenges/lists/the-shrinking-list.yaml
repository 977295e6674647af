title: The shrinking list
kind: debug
difficulty: easy
lessonId: looping-over-lists
estMinutes: 5
task: |
  Fix the program that clears temporary files from a list.

  It should print a list of the names in `files` that don't end with `.tmp`, in the same order. Here that's `['cat.jpg', 'song.mp3']`. We also try other lists.

  At the moment, it stops with an `IndexError`.
starterCode: |
  files = ["cat.jpg", "a.tmp",
           "b.tmp", "song.mp3"]
  for index in range(len(files)):
      if files[index].endswith(".tmp"):
          del files[index]
  print(files)
solutionCode: |
  files = ["cat.jpg", "a.tmp",
           "b.tmp", "song.mp3"]
  for name in files.copy():
      if name.endswith(".tmp"):
          files.remove(name)
  print(files)
solutionNote: The loop goes through a copy that never changes, so it visits every name while the real list gets shorter.
wrongAnswers:
  - code: |
      files = ["cat.jpg", "a.tmp",
               "b.tmp", "song.mp3"]
      for index in range(len(files)):
          if files[index].endswith(".tmp"):
              del files[index]
      print(files)
    message: The list gets shorter, but the loop still goes up to its old length.
  - code: |
      files = ["cat.jpg", "a.tmp",
               "b.tmp", "song.mp3"]
      for name in files:
          if name.endswith(".tmp"):
              files.remove(name)
      print(files)
    message: When two temporary files are side by side, the second stays. It moves into a slot that the loop has already visited.
hints:
  - The range is made once, before anything is deleted. What happens to the list's indexes after a `del`?
  - Don't remove items from the list that the loop is going through. Loop over a copy, or build a new list of the names to keep.
cases:
  - { expectedOutput: "['cat.jpg', 'song.mp3']" }
  - { startingValues: { files: '["x.tmp", "map.png"]' }, expectedOutput: "['map.png']" }
  - { startingValues: { files: '["a.tmp", "b.tmp", "c.tmp"]' }, expectedOutput: '[]', isHidden: true }
  - startingValues: { files: '["z_tmp", "a.tmp.zip"]' }
    expectedOutput: "['z_tmp', 'a.tmp.zip']"
    isHidden: true

order: 5
title: To-do list manager
level: intermediate
icon: list-todo
summary: Add, tick off and save your tasks.
outputPreview: 1. [x] Buy milk
overview: |
  Keep a list of jobs with commands such as `add Buy milk` and `done 1`. The program shows the list after each change.

  The earlier projects forgot everything when they ended. The design idea here is **persistent state**: load the data once, change it in memory, and save it after every command.

  Your tasks are still in `tasks.json` next time. In the Playground, the example starts each run with an empty list until you edit it or save it to My programs.
lessonIds: [updating-a-dictionary, match, passing-mutable-objects, json-files]
steps:
  - title: Show the list first
    text: |
      Write the display before anything that changes the data, and you can see whether each later step works. The data looks like this:

      ```python
      {"Buy milk": True, "Call Sam": False}
      ```

      A dictionary keeps its keys in the order that they were added, so `enumerate` can number them. Decide what an empty list should say, because printing nothing looks like a fault.
    lessonIds: [looping-over-lists, looping-over-dictionaries]
  - title: Add a task
    text: |
      Ask what could go wrong before you change anything. The title might be empty. It might also be there already, and assigning to that key would quietly untick a finished task.

      Compare in lower case, but store the title as it was typed. There is nothing to return: `tasks` is the caller's own dictionary, so the caller sees the change.
    lessonIds: [updating-a-dictionary, passing-mutable-objects, map-filter-any-all]
  - title: Find a task by its number
    text: |
      Both `done` and `remove` need this, so it deserves a function. The tempting version is `list(tasks)[int(number_text) - 1]`. Try it with 0: index -1 is valid, and the **last** task would be removed.

      Number the tasks exactly as the display does, and look for a label that equals what was typed, allowing for `1.` and `#1`. Zero, negatives and words then all fail in the same safe way.
    lessonIds: [looping-over-lists, raising-exceptions]
  - title: Understand a command
    text: |
      Every command is one word followed by its arguments, and `command, *arguments` separates them. Lower the case of the command only, so that titles keep their capitals.

      `match` can test a shape as well as a value. `case "done", [number_text]` fits only when there is exactly one argument, and gives it a name. Anything that fits no case gets the help text.
    lessonIds: [unpacking, match]
  - title: Save the list
    text: |
      You could invent a format, such as a title, a comma and a flag. Then a title with a comma in it would break your file. JSON has already solved such problems for dictionaries, strings and booleans.

      The list is small, so write all of it each time. Take the path as a parameter, so that a test can use a spare file instead of your real list.
    lessonIds: [json-files, paths-with-pathlib]
  - title: Load it again
    text: |
      A file can be fine, missing or damaged. Missing is normal on the first run, so return an empty dictionary.

      Damaged is different. If you treated it as empty, the next save would overwrite tasks that could have been rescued. Let the error reach `main`, which stops. Valid JSON can still have the wrong shape, so check for a dictionary of booleans.
    lessonIds: [json-files, try-and-except, how-exceptions-travel]
explanation: |
  **Saving happens in one place.** `main` saves after each command, so a new command cannot forget to, and closing the program without `quit` loses nothing.

  **Numbers are not stored.** They are worked out whenever the list is shown. Remove task 1 and the rest move up, with no renumbering code. That is also why every change shows the list again.

  **Commands are text in, text out.** `run_command` neither reads the keyboard nor touches a file. `run_command({}, "add Tea")` is a complete test, and a chat bot could use it unchanged.

  **The data is as plain as it can be.** One fact per task fits a dictionary of booleans. `Tasks` is a **type alias**, a short name for that type. With more facts per task, you would want a record for each, as the expense tracker has.

  **Take it further**

  - Add `clear`, to remove every finished task.
  - Add `undo`, by keeping a copy from before each change.
  - Save to a temporary file and then call `Path.replace`, so that a crash cannot leave half a file.
runnable: true
sampleStdin: |
  add Buy milk
  add Call Sam
  done 1
  remove 5
  remove 1
  quit
expectedOutput: |
  Commands: add TEXT, done NUMBER,
  remove NUMBER, list, quit

  > add Buy milk
  1. [ ] Buy milk

  > add Call Sam
  1. [ ] Buy milk
  2. [ ] Call Sam

  > done 1
  1. [x] Buy milk
  2. [ ] Call Sam

  > remove 5
  No task has that number. Try list.

  > remove 1
  1. [ ] Call Sam

  > quit

  Goodbye!
invalidInputCases:
  - { stdin: "\n   \nlist\n", expectedMessage: Your list is empty. }
  - { stdin: "add   \n", expectedMessage: Say what to add }
  - { stdin: "add Tea\nadd TEA\n", expectedMessage: That is already on your list. }
  - { stdin: "add Tea\ndone one\n", expectedMessage: No task has that number. }
  - { stdin: "add Tea\nremove 0\n", expectedMessage: No task has that number. }
  - { stdin: "add Tea\nremove -1\n", expectedMessage: No task has that number. }
  - { stdin: "add Tea\ndone nan\n", expectedMessage: No task has that number. }
  - { stdin: "done 99999999999999999999\n", expectedMessage: No task has that number. }
  - { stdin: "done\n", expectedMessage: "done\nCommands:" }
  - { stdin: "  ADD  Pay   £1,200 \nDone 1\n", expectedMessage: '1. [x] Pay £1,200' }
  - { stdin: "add Tea\nDone 1.\n", expectedMessage: '1. [x] Tea' }

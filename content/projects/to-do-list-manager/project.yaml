order: 5
title: To-do list manager
level: intermediate
afterModuleId: functions
summary: Add tasks and mark them as done.
lessonIds: [unpacking, nested-data, parameters-and-return, passing-mutable-objects]
overview: |
  You have homework to finish, milk to buy and a call to make. You'll write a list that you control with short commands, such as `add Buy milk` and `done 1`.

  This is your first project with functions. Each one does a single job, so you can write it, test it, and then think about the next. "Take it further" shows how to save the list in a file.
steps:
  - title: Show the list
    text: |
      Each task is a dictionary, such as `{"title": "Buy milk", "done": False}`. In `show_tasks`, print one line for each: its number, `[x]` or `[ ]`, and its title. People count from 1, so start `enumerate` there.

      If the list is empty, say so. A program that prints nothing looks broken.
    lessonIds: [looping-over-lists, nested-data]
  - title: Add a task
    text: |
      `add_task` receives the words that came after `add`. Join them with spaces to make the title, and append a new dictionary to `tasks`. If there are no words, show an example instead.

      You don't need to return the list. The parameter refers to the same list that `main` has.
    lessonIds: [passing-mutable-objects, sort-split-and-join]
  - title: Find a task by its number
    text: |
      The user types `done 2`, but that task is at index 1. `find_index` turns the words after the command into an index.

      Return the index only if the text is made of digits, and the number is from 1 to the length of the list. Otherwise, print a message and return `None`.
    lessonIds: [parameters-and-return]
  - title: Finish a task
    text: |
      In `finish_task`, call `find_index`. If it found one, set that task's `"done"` to `True`.

      Test the result with `is not None`. A plain `if index:` would ignore the first task, because 0 counts as false.
    lessonIds: [aliases-and-copies, updating-a-dictionary]
  - title: Remove a task
    text: |
      `remove_task` starts in the same way. `pop` takes the task out of the list and returns it, so you can tell the user which one has gone.
    lessonIds: [changing-a-list]
  - title: Connect the commands
    text: |
      `main` already splits each line into a command and the other words. Add a `case` for `add`, `done` and `remove`, and call the right function in each.

      Then try to confuse your program. What happens with `done 0`, `done 99` and `done milk`?
    lessonIds: [match, unpacking]
explanation: |
  **One dictionary holds one task.** Two lists, one of titles and one of `True` and `False`, would have to be changed together every time. A dictionary keeps the two facts in one place.

  **The check is written once.** Both `done` and `remove` need a task's number, and both ask `find_index`. It refuses 0, which would become index `-1` and change the last task by mistake.

  **There are no global variables to change.** `main` makes the list and passes it to each function. You can test a function with any small list of your own.

  **`main` only directs the work.** It reads a command, chooses a function and shows the result. A new command needs one function and one `case`.
extensions:
  - title: Save the list in a file
    text: |
      Your tasks disappear when the program ends. These two functions keep them in a file, using tools from modules 13 and 14.

      Copy them and the `import` into your program. Start `main` with `tasks = load_tasks()`, and call `save_tasks(tasks)` after each command.
    lessonIds: [with-and-file-modes, json-files]
    example:
      code: |
        import json


        def save_tasks(tasks):
            with open("tasks.json", "w") as file:
                json.dump(tasks, file)


        def load_tasks():
            try:
                with open("tasks.json") as file:
                    return json.load(file)
            except FileNotFoundError:
                return []


        save_tasks([{"title": "Swim", "done": False}])
        print(load_tasks()[0]["title"])
      expectedOutput: |
        Swim
  - title: Refuse a task that's already there
    text: |
      Call a function like this from `add_task`, before you append anything.
    lessonIds: [parameters-and-return]
    example:
      code: |
        def has_task(tasks, title):
            for task in tasks:
                known = task["title"].lower()
                if known == title.lower():
                    return True
            return False


        tasks = [{"title": "Swim", "done": False}]
        print(has_task(tasks, "SWIM"))
      expectedOutput: |
        True
  - title: Clear the finished tasks
    text: |
      Add a `clear` command that removes every finished task. Loop over a copy of the list, because removing items from the list that you're looping over makes Python skip some.
    lessonIds: [looping-over-lists]
runnable: true
sampleStdin: |
  add Buy milk
  add Call Gran
  done 1
  remove 1
  quit
expectedOutput: |
  You can type:
  add Buy milk
  done 1
  remove 1
  quit

  > add Buy milk
  1. [ ] Buy milk

  > add Call Gran
  1. [ ] Buy milk
  2. [ ] Call Gran

  > done 1
  1. [x] Buy milk
  2. [ ] Call Gran

  > remove 1
  Removed: Buy milk
  1. [ ] Call Gran

  > quit
  Goodbye!
invalidInputCases:
  - { stdin: "\nadd\nquit\n", expectedMessage: 'Try: add Buy milk' }
  - { stdin: "Add Swim\ndone 0\nremove 2\ndone x\ndone\nquit\n", expectedMessage: No task has that number. }

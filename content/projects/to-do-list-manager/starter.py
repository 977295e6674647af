# To-do list manager
HELP = """add Buy milk
done 1
remove 1
quit"""


def show_tasks(tasks):
    # Step 1: show the list.
    print(tasks)


def add_task(tasks, words):
    # Step 2: add a task.
    pass


def find_index(tasks, words):
    """Return a task's index, or None."""
    text = " ".join(words)
    # Step 3: find a task by its number.
    return None


def finish_task(tasks, words):
    # Step 4: finish a task.
    pass


def remove_task(tasks, words):
    # Step 5: remove a task.
    pass


def main():
    tasks = []
    print(f"You can type:\n{HELP}")
    while True:
        line = input("\n> ").strip()
        if line == "":
            continue
        command, *words = line.split()
        match command.lower():
            # Step 6: connect the commands.
            case "quit":
                break
            case _:
                print(f"You can type:\n{HELP}")
        show_tasks(tasks)
    print("Goodbye!")


main()

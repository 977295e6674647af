# To-do list manager
HELP = """add Buy milk
done 1
remove 1
quit"""


def show_tasks(tasks):
    # Step 1: show the list.
    if not tasks:
        print("Nothing to do!")
    for number, task in enumerate(tasks, 1):
        box = "[x]" if task["done"] else "[ ]"
        print(f"{number}.", box, task["title"])


def add_task(tasks, words):
    # Step 2: add a task.
    if not words:
        print("Try: add Buy milk")
        return
    title = " ".join(words)
    task = {"title": title, "done": False}
    tasks.append(task)


def find_index(tasks, words):
    """Return a task's index, or None."""
    text = " ".join(words)
    # Step 3: find a task by its number.
    if text.isdigit():
        number = int(text)
        if 1 <= number <= len(tasks):
            return number - 1
    print("No task has that number.")
    return None


def finish_task(tasks, words):
    # Step 4: finish a task.
    index = find_index(tasks, words)
    if index is not None:
        tasks[index]["done"] = True


def remove_task(tasks, words):
    # Step 5: remove a task.
    index = find_index(tasks, words)
    if index is not None:
        task = tasks.pop(index)
        print("Removed:", task["title"])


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
            case "add":
                add_task(tasks, words)
            case "done":
                finish_task(tasks, words)
            case "remove":
                remove_task(tasks, words)
            case "quit":
                break
            case _:
                print(f"You can type:\n{HELP}")
        show_tasks(tasks)
    print("Goodbye!")


main()

"""Manage a to-do list stored as JSON."""

import json
from pathlib import Path

TASKS_PATH = Path("tasks.json")
HELP = """Commands: add TEXT, done NUMBER,
remove NUMBER, list, quit"""

# Maps each title to its completion status.
Tasks = dict[str, bool]


def format_tasks(tasks: Tasks) -> str:
    """Return tasks as a checklist numbered from 1."""
    # Step 1: format one line per task.
    lines = []
    for number, title in enumerate(tasks, start=1):
        mark = "x" if tasks[title] else " "
        lines.append(f"{number}. [{mark}] {title}")
    return "\n".join(lines) or "Your list is empty."


def add_task(tasks: Tasks, title: str) -> None:
    """Add title; raise ValueError if empty or duplicated."""
    # Step 2: validate, then insert.
    if not title:
        raise ValueError("Say what to add: add Buy milk")
    if any(title.lower() == key.lower() for key in tasks):
        raise ValueError("That is already on your list.")
    tasks[title] = False


def find_title(tasks: Tasks, number_text: str) -> str:
    """Return the title at number_text, or raise ValueError."""
    # Step 3: map the number to a title.
    for number, title in enumerate(tasks, start=1):
        if str(number) == number_text.strip("#."):
            return title
    raise ValueError("No task has that number. Try list.")


def run_command(tasks: Tasks, line: str) -> str:
    """Apply non-blank line to tasks and return the reply."""
    # Step 4: match the command's shape.
    command, *arguments = line.split()
    match command.lower(), arguments:
        case "add", words:
            add_task(tasks, " ".join(words))
        case "done", [number_text]:
            tasks[find_title(tasks, number_text)] = True
        case "remove", [number_text]:
            del tasks[find_title(tasks, number_text)]
        case "list", []:
            pass
        case _:
            return HELP
    return format_tasks(tasks)


def save_tasks(tasks: Tasks, path: Path) -> None:
    """Write tasks to path as JSON."""
    # Step 5: serialise and write.
    text = json.dumps(tasks, indent=2)
    path.write_text(text, encoding="utf-8")


def load_tasks(path: Path) -> Tasks:
    """Read tasks from path; raise ValueError if malformed."""
    # Step 6: read and validate.
    try:
        tasks = json.loads(path.read_text(encoding="utf-8"))
    except FileNotFoundError:
        return {}
    if not isinstance(tasks, dict):
        raise ValueError(f"{path} is not a JSON object")
    if not all(isinstance(value, bool) for value in tasks.values()):
        raise ValueError(f"{path} has a non-boolean value")
    return tasks


def main() -> None:
    """Run commands until quit or the end of input."""
    try:
        tasks = load_tasks(TASKS_PATH)
    except (OSError, ValueError) as error:
        print(f"Cannot read your list:\n{error}")
        return
    print(HELP)
    while True:
        try:
            line = input("\n> ").strip()
            if line.lower() == "quit":
                break
            if line:
                print(run_command(tasks, line))
                save_tasks(tasks, TASKS_PATH)
        except ValueError as error:
            print(error)
        except OSError:
            print("Your list could not be saved.")
        except EOFError:
            break
    print("\nGoodbye!")


if __name__ == "__main__":
    main()

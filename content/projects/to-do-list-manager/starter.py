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
    return "Your list is empty."


def add_task(tasks: Tasks, title: str) -> None:
    """Add title; raise ValueError if empty or duplicated."""
    # Step 2: validate, then insert.


def find_title(tasks: Tasks, number_text: str) -> str:
    """Return the title at number_text, or raise ValueError."""
    # Step 3: map the number to a title.
    return ""


def run_command(tasks: Tasks, line: str) -> str:
    """Apply non-blank line to tasks and return the reply."""
    # Step 4: match the command's shape.
    return format_tasks(tasks)


def save_tasks(tasks: Tasks, path: Path) -> None:
    """Write tasks to path as JSON."""
    # Step 5: serialise and write.


def load_tasks(path: Path) -> Tasks:
    """Read tasks from path; raise ValueError if malformed."""
    # Step 6: read and validate.
    return {}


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

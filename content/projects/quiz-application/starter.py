"""Run a quiz with several question types."""

from collections.abc import Callable
from decimal import Decimal, InvalidOperation
from string import ascii_lowercase
from typing import NamedTuple


class Question(NamedTuple):
    """A question whose kind is a key of GRADERS."""

    kind: str
    prompt: str
    answer: str
    options: tuple[str, ...] = ()


QUESTIONS = [
    Question(
        kind="choice",
        prompt="Which type is immutable?",
        answer="tuple",
        options=("list", "tuple", "set"),
    ),
    Question("number", "What is 7 / 2?", "3.5"),
    Question("text", "Which keyword defines a function?", "def"),
    Question("number", "What is 2 ** 3?", "8"),
]


def grade_text(question: Question, response: str) -> bool:
    """Compare response with the answer, ignoring case."""
    # Step 1: compare normalised text.
    return False


def grade_number(question: Question, response: str) -> bool:
    """Compare response with the answer by numeric value."""
    # Step 2: parse, then compare.
    return False


def label_options(question: Question) -> dict[str, str]:
    """Map "a", "b" and so on to the options of question."""
    return dict(zip(ascii_lowercase, question.options))


def grade_choice(question: Question, response: str) -> bool:
    """Grade response as an option's letter or its text."""
    # Step 3: find the selected option.
    return False


# A grader raises ValueError for an invalid response.
Grader = Callable[[Question, str], bool]

GRADERS: dict[str, Grader] = {
    # Step 4: map each kind to its grader.
}


def ask_question(question: Question) -> bool:
    """Ask question and grade the first valid response."""
    print(question.prompt)
    # Step 5: show options, then grade.
    return False


def run_quiz(questions: list[Question]) -> list[bool]:
    """Return one result for each of questions answered."""
    results = []
    for number, question in enumerate(questions, start=1):
        print(f"\nQuestion {number} of {len(questions)}")
        try:
            is_correct = ask_question(question)
        except EOFError:
            print("\nThe quiz ended early.")
            break
        print("Correct!" if is_correct else "Not quite.")
        results.append(is_correct)
    return results


def print_review(questions: list[Question], results: list[bool]) -> None:
    """Print the score for results and each correction."""
    # Step 6: score and list corrections.


def main() -> None:
    """Run the quiz and print the review."""
    print("Python quiz")
    results = run_quiz(QUESTIONS)
    print_review(QUESTIONS, results)


if __name__ == "__main__":
    main()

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
    if not response:
        raise ValueError("Type an answer, even a guess.")
    return response.casefold() == question.answer.casefold()


def grade_number(question: Question, response: str) -> bool:
    """Compare response with the answer by numeric value."""
    # Step 2: parse, then compare.
    try:
        number = Decimal(response)
    except InvalidOperation:
        raise ValueError("Type a number, like 12.5.") from None
    if not number.is_finite():
        raise ValueError("Type a finite number, like 12.5.")
    return number == Decimal(question.answer)


def label_options(question: Question) -> dict[str, str]:
    """Map "a", "b" and so on to the options of question."""
    return dict(zip(ascii_lowercase, question.options))


def grade_choice(question: Question, response: str) -> bool:
    """Grade response as an option's letter or its text."""
    # Step 3: find the selected option.
    options = label_options(question)
    choice = response.casefold()
    for letter, option in options.items():
        text = option.casefold()
        is_letter = choice.strip("().") == letter
        if is_letter or choice in (text, f"{letter}) {text}"):
            return option == question.answer
    letters = ", ".join(options)
    raise ValueError(f"Choose one of {letters}.")


# A grader raises ValueError for an invalid response.
Grader = Callable[[Question, str], bool]

GRADERS: dict[str, Grader] = {
    # Step 4: map each kind to its grader.
    "text": grade_text,
    "number": grade_number,
    "choice": grade_choice,
}


def ask_question(question: Question) -> bool:
    """Ask question and grade the first valid response."""
    print(question.prompt)
    # Step 5: show options, then grade.
    for letter, option in label_options(question).items():
        print(f"  {letter}) {option}")
    grade_response = GRADERS[question.kind]
    while True:
        try:
            return grade_response(question, input("> ").strip())
        except ValueError as error:
            print(error)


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
    if not results:
        print("No questions were answered.")
        return
    score, total = sum(results), len(results)
    print(f"\nScore: {score}/{total} ({score / total:.0%})")
    for question, is_correct in zip(questions, results):
        if not is_correct:
            print(f"\n{question.prompt}")
            print(f"The answer is {question.answer}.")


def main() -> None:
    """Run the quiz and print the review."""
    print("Python quiz")
    results = run_quiz(QUESTIONS)
    print_review(QUESTIONS, results)


if __name__ == "__main__":
    main()

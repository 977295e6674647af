# Quiz application
LETTERS = ["A", "B", "C", "D", "E"]


class Question:
    def __init__(self, text, options, answer):
        self.text = text
        # Step 1: store a question.

    def show_options(self):
        # Step 2: show the options.
        pass

    def ask_choice(self):
        """Return the option that the player picks."""
        # Step 3: ask for a choice.
        return ""


class Quiz:
    def __init__(self, questions):
        self.questions = questions
        self.mistakes = []

    def ask_questions(self):
        for question in self.questions:
            print(question.text)
            question.show_options()
            choice = question.ask_choice()
            self.mark_answer(question, choice)
            print()

    def mark_answer(self, question, choice):
        # Step 4: mark the answer.
        pass

    # Step 5: calculate the score.
    @property
    def score(self):
        return 0

    @property
    def percent(self):
        return 0

    def show_result(self):
        marks = f"{self.score}/{len(self.questions)}"
        print(f"Score: {marks} ({self.percent}%)")
        # Step 6: review the mistakes.


QUESTIONS = [
    Question(
        "Which planet is the smallest?",
        ["Venus", "Mercury", "Mars"],
        "Mercury",
    ),
    Question(
        "How many legs do spiders have?",
        ["Six", "Eight", "Ten"],
        "Eight",
    ),
    Question(
        "Which ocean is the largest?",
        ["Atlantic", "Indian", "Pacific"],
        "Pacific",
    ),
]

if __name__ == "__main__":
    quiz = Quiz(QUESTIONS)
    quiz.ask_questions()
    quiz.show_result()

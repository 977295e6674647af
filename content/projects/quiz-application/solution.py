# Quiz application
LETTERS = ["A", "B", "C", "D", "E"]


class Question:
    def __init__(self, text, options, answer):
        self.text = text
        # Step 1: store a question.
        self.options = options
        self.answer = answer
        self.letters = LETTERS[:len(options)]

    def show_options(self):
        # Step 2: show the options.
        pairs = zip(self.letters, self.options)
        for letter, option in pairs:
            print(f"  {letter}) {option}")

    def ask_choice(self):
        """Return the option that the player picks."""
        # Step 3: ask for a choice.
        while True:
            letter = input("Answer: ").strip().upper()
            if letter in self.letters:
                index = self.letters.index(letter)
                return self.options[index]
            print("Choose from", ", ".join(self.letters))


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
        if choice == question.answer:
            print("Correct!")
        else:
            print("Not this time.")
            self.mistakes.append(question)

    # Step 5: calculate the score.
    @property
    def score(self):
        return len(self.questions) - len(self.mistakes)

    @property
    def percent(self):
        share = self.score / len(self.questions)
        return round(share * 100)

    def show_result(self):
        marks = f"{self.score}/{len(self.questions)}"
        print(f"Score: {marks} ({self.percent}%)")
        # Step 6: review the mistakes.
        if not self.mistakes:
            print("You got them all right!")
        for question in self.mistakes:
            print(f"\n{question.text}")
            print("The answer is", question.answer)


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

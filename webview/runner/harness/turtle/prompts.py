"""The dialogs of the screen, which ask through `input`."""


def _read_answer(prompt: str) -> str:
    return input(f"{prompt.rstrip()} ")


class Prompts:
    def textinput(self, title: object, prompt: object) -> str:
        return _read_answer(str(prompt or title))

    def numinput(
        self,
        title: object,
        prompt: object,
        default: float | None = None,
        minval: float | None = None,
        maxval: float | None = None,
    ) -> float:
        """Ask until the answer is in range. A blank one selects `default`."""
        question = str(prompt or title)
        if default is not None:
            question = f"{question.rstrip()} [{default}]"
        while True:
            answer = _read_answer(question).strip() or str(default)
            try:
                number = float(answer)
            except ValueError:
                print("Not a floating-point value. Please try again.")
                continue
            if minval is not None and number < minval:
                problem = f"The allowed minimum value is {minval}."
            elif maxval is not None and number > maxval:
                problem = f"The allowed maximum value is {maxval}."
            else:
                return number
            print(problem, "Please try again.")

"""Play a repeatable number guessing game."""

import random

MAX_SECRET = 100
MAX_GUESSES = 7
MAX_SEED = 9999


def choose_secret(seed: int) -> int:
    """Return the secret number determined by seed."""
    # Step 1: use a seeded generator.
    generator = random.Random(seed)
    return generator.randint(1, MAX_SECRET)


def read_integer(prompt: str, minimum: int, maximum: int) -> int:
    """Prompt until the input is from minimum to maximum."""
    # Step 2: validate in a loop.
    while True:
        try:
            number = int(input(prompt))
        except ValueError:
            print("Type a whole number in digits.")
            continue
        if minimum <= number <= maximum:
            return number
        print(f"Choose from {minimum} to {maximum}.")


def read_seed() -> int:
    """Read a seed, replacing 0 with a random one."""
    # Step 3: read or generate a seed.
    seed = read_integer("Game number (0 for any): ", 0, MAX_SEED)
    if seed == 0:
        return random.randint(1, MAX_SEED)
    return seed


def narrow_range(
    low: int, high: int, guess: int, secret: int
) -> tuple[int, int]:
    """Return low and high after an incorrect guess."""
    # Step 4: move one bound past guess.
    if guess < secret:
        return guess + 1, high
    return low, guess - 1


def play_game(secret: int) -> int | None:
    """Return the guess count for a win, or None for a loss."""
    low, high = 1, MAX_SECRET
    # Step 5: loop up to MAX_GUESSES.
    for guess_count in range(1, MAX_GUESSES + 1):
        prompt = f"Guess {guess_count}/{MAX_GUESSES}: "
        guess = read_integer(prompt, low, high)
        if guess == secret:
            return guess_count
        low, high = narrow_range(low, high, guess, secret)
        hint = "low" if guess < secret else "high"
        print(f"Too {hint}. It is from {low} to {high}.")
    return None


def format_result(secret: int, guess_count: int | None) -> str:
    """Return the closing message for guess_count."""
    # Step 6: describe each outcome.
    if guess_count is None:
        return f"Out of guesses. It was {secret}."
    if guess_count == 1:
        return f"Yes, {secret}! First time!"
    return f"Yes, {secret}! You took {guess_count} guesses."


def main() -> None:
    """Set up and play one game."""
    try:
        seed = read_seed()
        secret = choose_secret(seed)
        print(f"Game {seed}: find my number, 1 to {MAX_SECRET}.\n")
        guess_count = play_game(secret)
    except EOFError:
        print("\nNo more input, so the game ends.")
        return
    print(format_result(secret, guess_count))


if __name__ == "__main__":
    main()

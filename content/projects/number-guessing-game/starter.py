"""Play a repeatable number guessing game."""

import random

MAX_SECRET = 100
MAX_GUESSES = 7
MAX_SEED = 9999


def choose_secret(seed: int) -> int:
    """Return the secret number determined by seed."""
    # Step 1: use a seeded generator.
    return 1


def read_integer(prompt: str, minimum: int, maximum: int) -> int:
    """Prompt until the input is from minimum to maximum."""
    # Step 2: validate in a loop.
    return minimum


def read_seed() -> int:
    """Read a seed, replacing 0 with a random one."""
    # Step 3: read or generate a seed.
    return 1


def narrow_range(
    low: int, high: int, guess: int, secret: int
) -> tuple[int, int]:
    """Return low and high after an incorrect guess."""
    # Step 4: move one bound past guess.
    return low, high


def play_game(secret: int) -> int | None:
    """Return the guess count for a win, or None for a loss."""
    low, high = 1, MAX_SECRET
    # Step 5: loop up to MAX_GUESSES.
    return None


def format_result(secret: int, guess_count: int | None) -> str:
    """Return the closing message for guess_count."""
    # Step 6: describe each outcome.
    return "Game over."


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

"""Show how savings grow each year."""

MAX_DEPOSIT = 1_000_000
MAX_RATE = 25
MAX_YEARS = 50


def add_interest(balance: float, rate: float) -> float:
    """Return balance after one year at rate per cent."""
    # Step 1: add one year's interest.
    return balance


def print_growth(deposit: float, rate: float, year_count: int) -> None:
    """Print each year's balance, then the total interest."""
    # Step 2: repeat it for each year.


def parse_number(text: str) -> float:
    """Convert text such as "£1,200", or raise ValueError."""
    # Step 3: handle symbols and commas.
    return 0.0


def read_number(prompt: str, minimum: int, maximum: int) -> float:
    """Prompt until the input is from minimum to maximum."""
    # Step 4: validate in a loop.
    return minimum


def read_year_count() -> int:
    """Prompt until the input is a whole number of years."""
    # Step 5: reject fractions.
    return 1


def main() -> None:
    """Read the three inputs and print the result."""
    try:
        deposit = read_number("Deposit: ", 1, MAX_DEPOSIT)
        rate = read_number("Yearly rate (%): ", 0, MAX_RATE)
        year_count = read_year_count()
    except EOFError:
        print("\nThree answers are needed.")
        return
    print()
    print_growth(round(deposit, 2), rate, year_count)


if __name__ == "__main__":
    main()

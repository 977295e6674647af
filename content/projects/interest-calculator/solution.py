"""Show how savings grow each year."""

MAX_DEPOSIT = 1_000_000
MAX_RATE = 25
MAX_YEARS = 50


def add_interest(balance: float, rate: float) -> float:
    """Return balance after one year at rate per cent."""
    # Step 1: add one year's interest.
    interest = balance * rate / 100
    return round(balance + interest, 2)


def print_growth(deposit: float, rate: float, year_count: int) -> None:
    """Print each year's balance, then the total interest."""
    # Step 2: repeat it for each year.
    balance = deposit
    for year in range(1, year_count + 1):
        balance = add_interest(balance, rate)
        print(f"Year {year}: {balance:,.2f}")
    interest = balance - deposit
    print(f"Interest: {interest:,.2f}")


def parse_number(text: str) -> float:
    """Convert text such as "£1,200", or raise ValueError."""
    # Step 3: handle symbols and commas.
    text = text.strip("£$€% ")
    whole, point, fraction = text.partition(".")
    digits = whole.replace(",", "")
    if "," in whole and whole != f"{int(digits):,}":
        raise ValueError(f"misplaced comma in {text}")
    return float(digits + point + fraction)


def read_number(prompt: str, minimum: int, maximum: int) -> float:
    """Prompt until the input is from minimum to maximum."""
    # Step 4: validate in a loop.
    while True:
        try:
            number = parse_number(input(prompt))
        except ValueError:
            print("Type a number, like 12.5 or 1,200.")
            continue
        if minimum <= number <= maximum:
            return number
        print(f"Choose from {minimum} to {maximum:,}.")


def read_year_count() -> int:
    """Prompt until the input is a whole number of years."""
    # Step 5: reject fractions.
    while True:
        number = read_number("Years: ", 1, MAX_YEARS)
        if number.is_integer():
            return int(number)
        print("Use a whole number of years.")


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

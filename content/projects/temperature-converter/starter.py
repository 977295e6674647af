"""Convert between °C, °F and kelvin."""

from string import ascii_lowercase

UNITS = ("°C", "°F", "K")
ABSOLUTE_ZERO = -273.15
MAX_CELSIUS = 1_000_000


def convert_to_celsius(value: float, unit: str) -> float:
    """Convert value from unit to Celsius."""
    # Step 1: handle °F and K.
    return value


def convert_from_celsius(celsius: float, unit: str) -> float:
    """Convert celsius to unit."""
    # Step 2: invert each formula.
    return celsius


def parse_unit(name: str) -> str:
    """Return the symbol for name, or raise ValueError."""
    # Step 3: match each spelling.
    return "°C"


def parse_temperature(text: str) -> tuple[float, str]:
    """Split text into value and unit, or raise ValueError."""
    # Step 4: separate number and unit.
    return 0.0, "°C"


def validate_celsius(celsius: float) -> None:
    """Raise ValueError if celsius is out of range."""
    # Step 5: check both limits.


def print_conversions(value: float, unit: str) -> None:
    """Print value in each of the other units."""
    # Step 6: convert through Celsius.
    print(value, unit)


def main() -> None:
    """Convert each input line until one is blank."""
    print("Try 20 C. A blank line quits.")
    while True:
        try:
            text = input("\nTemperature: ")
            if not text.strip():
                break
            value, unit = parse_temperature(text)
            print_conversions(value, unit)
        except ValueError as error:
            print(error)
        except EOFError:
            break
    print("\nGoodbye!")


if __name__ == "__main__":
    main()

"""Convert between °C, °F and kelvin."""

from string import ascii_lowercase

UNITS = ("°C", "°F", "K")
ABSOLUTE_ZERO = -273.15
MAX_CELSIUS = 1_000_000


def convert_to_celsius(value: float, unit: str) -> float:
    """Convert value from unit to Celsius."""
    # Step 1: handle °F and K.
    if unit == "°F":
        return (value - 32) * 5 / 9
    if unit == "K":
        return value + ABSOLUTE_ZERO
    return value


def convert_from_celsius(celsius: float, unit: str) -> float:
    """Convert celsius to unit."""
    # Step 2: invert each formula.
    if unit == "°F":
        return celsius * 9 / 5 + 32
    if unit == "K":
        return celsius - ABSOLUTE_ZERO
    return celsius


def parse_unit(name: str) -> str:
    """Return the symbol for name, or raise ValueError."""
    # Step 3: match each spelling.
    match name:
        case "c" | "celsius":
            return "°C"
        case "f" | "fahrenheit":
            return "°F"
        case "k" | "kelvin":
            return "K"
        case _:
            raise ValueError("End with C, F or K, like 20 C.")


def parse_temperature(text: str) -> tuple[float, str]:
    """Split text into value and unit, or raise ValueError."""
    # Step 4: separate number and unit.
    text = text.lower().replace("−", "-")
    for degree_marker in ("°", "º", "degrees", "degree", "deg"):
        text = text.replace(degree_marker, "")
    text = text.rstrip(". ")
    number_text = text.rstrip(ascii_lowercase)
    unit_name = text[len(number_text) :]
    if "," in number_text:
        raise ValueError("No commas: write 12.5 or 1200.")
    try:
        value = float(number_text)
    except ValueError:
        raise ValueError("Type a number and unit, like 20 C.") from None
    return value, parse_unit(unit_name)


def validate_celsius(celsius: float) -> None:
    """Raise ValueError if celsius is out of range."""
    # Step 5: check both limits.
    if round(celsius, 6) < ABSOLUTE_ZERO:
        raise ValueError("That is below absolute zero.")
    # Unlike ">", this rejects nan too.
    if not celsius <= MAX_CELSIUS:
        raise ValueError(f"Use a number up to {MAX_CELSIUS:,} °C.")


def print_conversions(value: float, unit: str) -> None:
    """Print value in each of the other units."""
    # Step 6: convert through Celsius.
    celsius = convert_to_celsius(value, unit)
    validate_celsius(celsius)
    for target_unit in UNITS:
        if target_unit != unit:
            result = convert_from_celsius(celsius, target_unit)
            print(f"{value:z.2f} {unit} is {result:z.2f} {target_unit}")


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

"""Generate passwords with secure randomness."""

import math
import secrets
import string

MIN_LENGTH = 8
MAX_LENGTH = 36
DEFAULT_LENGTH = 16
PASSWORD_COUNT = 3
OPTIONAL_GROUPS = {
    "Capitals": string.ascii_uppercase,
    "Digits": string.digits,
    "Symbols": "!#$%&*+-=?@_",
}


def read_length() -> int:
    """Read a length; blank input selects DEFAULT_LENGTH."""
    # Step 1: validate, with a default.
    return DEFAULT_LENGTH


def confirm_option(label: str) -> bool:
    """Read yes or no for label; blank input means yes."""
    # Step 2: accept only yes or no.
    return True


def read_groups() -> list[str]:
    """Return lower-case letters and each selected group."""
    groups = [string.ascii_lowercase]
    # Step 3: offer each optional group.
    return groups


def has_every_group(password: str, groups: list[str]) -> bool:
    """Return whether password uses each of groups."""
    # Step 4: test each intersection.
    return True


def generate_password(length: int, groups: list[str]) -> str:
    """Return length random characters using all groups."""
    if length < len(groups):
        raise ValueError(f"length must be at least {len(groups)}")
    # Step 5: generate until one is valid.
    return "?" * length


def describe_strength(length: int, groups: list[str]) -> str:
    """Rate the approximate entropy of length and groups."""
    # Step 6: estimate entropy in bits.
    return "Strength: unknown"


def main() -> None:
    """Read the options and print the passwords."""
    try:
        length = read_length()
        groups = read_groups()
    except EOFError:
        print("\nSome answers are missing.")
        return
    print()
    for _ in range(PASSWORD_COUNT):
        print(generate_password(length, groups))
    print()
    print(describe_strength(length, groups))


if __name__ == "__main__":
    main()

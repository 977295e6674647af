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
    while True:
        text = input(f"Length [{DEFAULT_LENGTH}]: ").strip()
        try:
            length = int(text) if text else DEFAULT_LENGTH
        except ValueError:
            print("Type a whole number in digits.")
            continue
        if MIN_LENGTH <= length <= MAX_LENGTH:
            return length
        print(f"Choose from {MIN_LENGTH} to {MAX_LENGTH}.")


def confirm_option(label: str) -> bool:
    """Read yes or no for label; blank input means yes."""
    # Step 2: accept only yes or no.
    while True:
        answer = input(f"{label}? [Y/n]: ").strip().lower()
        if answer in {"", "y", "yes"}:
            return True
        if answer in {"n", "no"}:
            return False
        print("Answer y or n.")


def read_groups() -> list[str]:
    """Return lower-case letters and each selected group."""
    groups = [string.ascii_lowercase]
    # Step 3: offer each optional group.
    for label, characters in OPTIONAL_GROUPS.items():
        if confirm_option(label):
            groups.append(characters)
    return groups


def has_every_group(password: str, groups: list[str]) -> bool:
    """Return whether password uses each of groups."""
    # Step 4: test each intersection.
    return all(set(password) & set(group) for group in groups)


def generate_password(length: int, groups: list[str]) -> str:
    """Return length random characters using all groups."""
    if length < len(groups):
        raise ValueError(f"length must be at least {len(groups)}")
    # Step 5: generate until one is valid.
    alphabet = "".join(groups)
    while True:
        password = "".join(secrets.choice(alphabet) for _ in range(length))
        if has_every_group(password, groups):
            return password


def describe_strength(length: int, groups: list[str]) -> str:
    """Rate the approximate entropy of length and groups."""
    # Step 6: estimate entropy in bits.
    alphabet_size = len("".join(groups))
    bits = round(length * math.log2(alphabet_size))
    if bits < 50:
        rating = "weak"
    elif bits < 80:
        rating = "fair"
    else:
        rating = "strong"
    return f"Strength: {rating}, ~{bits} bits"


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

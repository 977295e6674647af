# Password generator
import secrets

GROUPS = [
    "abcdefghjkmnpqrstuvwxyz",
    "ABCDEFGHJKLMNPQRSTUVWXYZ",
    "23456789",
    "!?#$%&*+@",
]
GUESSES_PER_DAY = 10**15

# Step 1: collect the characters.
ALPHABET = "".join(GROUPS)


def pick_characters(length):
    # Step 2: pick at random.
    characters = [
        secrets.choice(ALPHABET)
        for position in range(length)
    ]
    return "".join(characters)


# Step 3: check for every group.
def uses_group(password, group):
    return any(
        character in group
        for character in password
    )


def uses_every_group(password):
    return all(
        uses_group(password, group)
        for group in GROUPS
    )


def make_password(length):
    # Step 4: try until one passes.
    while True:
        password = pick_characters(length)
        if uses_every_group(password):
            return password


def rate_strength(length):
    # Step 5: rate the strength.
    total = len(ALPHABET) ** length
    years = total / GUESSES_PER_DAY / 365
    if years < 1:
        return "weak"
    if years < 1000:
        return "good"
    return "excellent"


def ask_length():
    # Step 6: ask for the length.
    while True:
        text = input("Length: ").strip()
        if text.isdigit():
            length = int(text)
            if 8 <= length <= 30:
                return length
        print("Choose from 8 to 30.")


def main():
    length = ask_length()
    print()
    for number in range(1, 4):
        password = make_password(length)
        print(f"{number}. {password}")
    print()
    print("Strength:", rate_strength(length))


main()

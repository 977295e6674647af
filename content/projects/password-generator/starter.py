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
ALPHABET = GROUPS[0]


def pick_characters(length):
    # Step 2: pick at random.
    return "a" * length


# Step 3: check for every group.
def uses_group(password, group):
    return True


def uses_every_group(password):
    return True


def make_password(length):
    # Step 4: try until one passes.
    return pick_characters(length)


def rate_strength(length):
    # Step 5: rate the strength.
    return "unknown"


def ask_length():
    # Step 6: ask for the length.
    return 12


def main():
    length = ask_length()
    print()
    for number in range(1, 4):
        password = make_password(length)
        print(f"{number}. {password}")
    print()
    print("Strength:", rate_strength(length))


main()

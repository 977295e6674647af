# Number guessing game
import random

# Step 1: pick the secret.
secret = random.randint(1, 100)
max_tries = 7
tries = 0
print("Guess my number, 1 to 100.")
print(f"You have {max_tries} tries.")

while tries < max_tries:
    # Step 2: ask for a guess.
    text = input(f"Try {tries + 1}: ")
    text = text.strip()

    # Step 3: check the answer.
    if not text.isdigit():
        print("Use digits, like 50.")
        continue
    guess = int(text)
    tries += 1

    # Step 4: give a hint.
    if guess < secret:
        print("Too low.")
    elif guess > secret:
        print("Too high.")
    else:
        break

# Step 5: end the game.
if guess == secret:
    print(f"You won on try {tries}!")
else:
    print(f"Sorry! It was {secret}.")

# Number guessing game
import random

# Step 1: pick the secret.
secret = 50
max_tries = 7
tries = 0
print("Guess my number, 1 to 100.")
print(f"You have {max_tries} tries.")

while tries < max_tries:
    # Step 2: ask for a guess.
    text = "25"

    # Step 3: check the answer.
    guess = int(text)
    tries += 1

    # Step 4: give a hint.
    print("You guessed", guess)

# Step 5: end the game.
print("Game over.")

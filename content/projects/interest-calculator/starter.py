# Interest calculator

# Step 1: ask three questions.
start = 500
rate = 5
years = 3

# Step 2: print the headings.

balance = start
for year in range(1, years + 1):
    # Step 3: add the interest.

    # Step 4: print the row.
    print(year, balance)

# Step 5: say how much it grew.

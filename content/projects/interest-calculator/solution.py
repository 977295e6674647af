# Interest calculator

# Step 1: ask three questions.
start = float(input("Savings: £"))
rate = float(input("Rate in %: "))
years = int(input("Years: "))

# Step 2: print the headings.
print()
print("Year  Interest     Balance")
print("-" * 26)

balance = start
for year in range(1, years + 1):
    # Step 3: add the interest.
    interest = balance * rate / 100
    interest = round(interest, 2)
    balance += interest

    # Step 4: print the row.
    print(f"{year:>4}", end="")
    print(f"{interest:>10,.2f}", end="")
    print(f"{balance:>12,.2f}")

# Step 5: say how much it grew.
earned = balance - start
print("-" * 26)
print(f"You earn £{earned:,.2f}.")
if earned > start:
    print("It more than doubled!")

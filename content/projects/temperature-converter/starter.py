# Temperature converter
print("Try 21C, 70F or 300K. Q quits.")
while True:
    # Step 1: keep asking.
    text = "21C"

    # Step 2: find unit and number.
    unit = "C"
    value = 21

    # Step 3: change it to Celsius.
    celsius = value

    # Step 4: refuse the impossible.

    # Step 5: print all three.
    print(celsius, "°C")
    break

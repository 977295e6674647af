# Temperature converter
print("Try 21C, 70F or 300K. Q quits.")
while True:
    # Step 1: keep asking.
    text = input("\nTemperature: ")
    text = text.strip().upper()
    text = text.replace("°", "")
    if text == "Q" or text == "":
        break

    # Step 2: find unit and number.
    unit = text[-1]
    if unit not in "CFK":
        print("End with C, F or K.")
        continue
    value = float(text[:-1])

    # Step 3: change it to Celsius.
    if unit == "F":
        celsius = (value - 32) * 5 / 9
    elif unit == "K":
        celsius = value - 273.15
    else:
        celsius = value

    # Step 4: refuse the impossible.
    if celsius < -273.15:
        print("Nothing is that cold!")
        continue

    # Step 5: print all three.
    fahrenheit = celsius * 9 / 5 + 32
    print(f"{celsius:>8.2f} °C")
    print(f"{fahrenheit:>8.2f} °F")
    print(f"{celsius + 273.15:>8.2f} K")

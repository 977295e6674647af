id: always-lock-the-pump
title: Always lock the pump
estMinutes: 4
task: |
  Lock the fuel pump, whatever happens during a sale.

  Finish `sell_fuel(text)`, which converts `text` with `float()`.

  - If that works, print the float as in `Pumping 12.5 litres`.
  - If it raises a `ValueError`, print `Invalid amount`.
  - Let any other exception propagate to the caller.

  In all three cases, the last thing that the function prints must be `Pump locked`.
starterCode: |
  def sell_fuel(text):
      litres = float(text)
      print(f"Pumping {litres} litres")
      print("Pump locked")
solutionCode: |
  def sell_fuel(text):
      try:
          litres = float(text)
      except ValueError:
          print("Invalid amount")
      else:
          print(f"Pumping {litres} litres")
      finally:
          print("Pump locked")
solutionNote: Each block has one job, and `finally` locks the pump however the function ends.
wrongAnswers:
  - code: |
      def sell_fuel(text):
          try:
              litres = float(text)
              print(f"Pumping {litres} litres")
          except ValueError:
              print("Invalid amount")
          print("Pump locked")
    message: The pump stays unlocked after an unexpected exception. That exception leaves the function at once, so an ordinary last line never runs.
  - code: |
      def sell_fuel(text):
          try:
              litres = float(text)
          except:
              print("Invalid amount")
          else:
              print(f"Pumping {litres} litres")
          finally:
              print("Pump locked")
    message: Every exception is reported as `Invalid amount`, so the caller never hears about an unexpected one.
distractorLines:
  - '    except:'
hints:
  - Put only the conversion in `try`. The success message can go in `else`.
  - '`float(None)` raises a `TypeError`, which skips an ordinary last line. A `finally` block still runs.'
cases:
  - testCode: sell_fuel("12.5")
    expectedOutput: |
      Pumping 12.5 litres
      Pump locked
  - testCode: sell_fuel("full")
    expectedOutput: |
      Invalid amount
      Pump locked
  - testCode: |
      try:
          sell_fuel(None)
      except TypeError:
          print("Engineer called")
    expectedOutput: |
      Pump locked
      Engineer called
  - testCode: sell_fuel("30")
    expectedOutput: "Pumping 30.0 litres\nPump locked"
    isHidden: true

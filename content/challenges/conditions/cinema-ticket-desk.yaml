title: Cinema ticket desk
kind: build
difficulty: medium
lessonId: and-or-not
estMinutes: 12
task: |
  Work out the kind and the price of a cinema ticket.

  Read the customer's age, then the day (`Mon`, `Tue`, `Wed`, `Thu`, `Fri`, `Sat` or `Sun`), and then whether the film is in 3D (`yes` or `no`).

  | Age | Ticket | Price |
  | --- | --- | --- |
  | Under 16 | `Child` | £6 |
  | 16 to 64 | `Adult` | £10 |
  | 65 or more | `Senior` | £7 |

  On `Sat` and `Sun`, every ticket costs £2 more. On `Tue`, an adult ticket costs £3 less. A 3D film always adds £1.50.

  Print the ticket and its price, with two decimal places. For `14`, `Sat` and `yes`, print `Child: 9.50`.
solutionCode: |
  age = int(input("Age: "))
  day = input("Day: ")
  is_3d = input("3D? ") == "yes"

  if age < 16:
      ticket = "Child"
      price = 6
  elif age < 65:
      ticket = "Adult"
      price = 10
  else:
      ticket = "Senior"
      price = 7

  if day == "Sat" or day == "Sun":
      price += 2
  if day == "Tue" and ticket == "Adult":
      price -= 3
  if is_3d:
      price += 1.5

  print(f"{ticket}: {price:.2f}")
solutionNote: One chain chooses the basic price, and each change has its own `if`, because more than one can apply.
wrongAnswers:
  - code: |
      age = int(input("Age: "))
      day = input("Day: ")
      is_3d = input("3D? ") == "yes"

      if age < 16:
          ticket = "Child"
          price = 6
      elif age < 65:
          ticket = "Adult"
          price = 10
      else:
          ticket = "Senior"
          price = 7

      if day == "Sat" or "Sun":
          price += 2
      if day == "Tue" and ticket == "Adult":
          price -= 3
      if is_3d:
          price += 1.5

      print(f"{ticket}: {price:.2f}")
    message: The extra £2 is added on every day of the week. Each side of `or` needs a whole comparison.
  - code: |
      age = int(input("Age: "))
      day = input("Day: ")
      is_3d = input("3D? ") == "yes"

      if age < 16:
          ticket = "Child"
          price = 6
      elif age < 65:
          ticket = "Adult"
          price = 10
      else:
          ticket = "Senior"
          price = 7

      if day == "Sat" or day == "Sun":
          price += 2
      if day == "Tue":
          price -= 3
      if is_3d:
          price += 1.5

      print(f"{ticket}: {price:.2f}")
    message: Children and seniors pay less on Tuesday too. That offer is only for adult tickets.
  - code: |
      age = int(input("Age: "))
      day = input("Day: ")
      is_3d = input("3D? ") == "yes"

      if age < 16:
          ticket = "Child"
          price = 6
      elif age < 65:
          ticket = "Adult"
          price = 10
      else:
          ticket = "Senior"
          price = 7

      if day == "Sat" or day == "Sun":
          price += 2
      elif day == "Tue" and ticket == "Adult":
          price -= 3
      elif is_3d:
          price += 1.5

      print(f"{ticket}: {price:.2f}")
    message: '3D is free whenever the day changes the price. Only one branch of a chain runs, but these changes can happen together.'
hints:
  - Which rules can never apply together, and which can?
  - Start with one chain for the age. In each branch, keep the name of the ticket and its price in two variables.
  - Then change the price with a separate `if` for each rule, and print once, with `.2f`.
cases:
  - { stdin: "14\nSat\nyes", expectedOutput: 'Child: 9.50' }
  - { stdin: "16\nTue\nno", expectedOutput: 'Adult: 7.00' }
  - { stdin: "70\nThu\nno", expectedOutput: 'Senior: 7.00' }
  - { stdin: "15\nTue\nno", expectedOutput: 'Child: 6.00', isHidden: true }
  - { stdin: "16\nMon\nno", expectedOutput: 'Adult: 10.00', isHidden: true }
  - { stdin: "64\nSun\nno", expectedOutput: 'Adult: 12.00', isHidden: true }
  - { stdin: "65\nTue\nyes", expectedOutput: 'Senior: 8.50', isHidden: true }
  - { stdin: "64\nTue\nyes", expectedOutput: 'Adult: 8.50', isHidden: true }
  - { stdin: "80\nSun\nno", expectedOutput: 'Senior: 9.00', isHidden: true }
  - { stdin: "25\nFri\nyes", expectedOutput: 'Adult: 11.50', isHidden: true }

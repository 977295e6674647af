id: mask-a-phone-number
title: Hide a phone number
estMinutes: 3
task: |
  Hide the middle digits of a phone number with stars.

  A sign-in screen shows just enough of your phone number for you to recognise it.

  The program reads a number of at least six digits. Print its **first two** digits, then one `*` for each hidden digit, then its **last three** digits.

  For `07700900461`, print `07******461`.
starterCode: |
  phone = input("Phone number: ")
  print(phone)
solutionCode: |
  phone = input("Phone number: ")
  prefix = phone[:2]
  suffix = phone[-3:]
  stars = "*" * (len(phone) - 5)
  print(prefix + stars + suffix)
solutionNote: One slice counts from the start and the other from the end, so any length of number works.
wrongAnswers:
  - code: |
      phone = input("Phone number: ")
      print(phone[:2] + "******" + phone[8:])
    message: This works only for a number with 11 digits. The number of stars, and where the last three digits start, both depend on its length.
  - code: |
      phone = input("Phone number: ")
      prefix = phone[:2]
      suffix = phone[-3:]
      stars = "******"
      print(prefix + stars + suffix)
    message: You always print six stars. A shorter or longer number has a different number of hidden digits.
distractorLines:
  - prefix = phone[:1]
  - suffix = phone[:-3]
hints:
  - The numbers differ in length, so count back from the end to slice off the last three digits.
  - Five digits stay visible, so you need `len(phone) - 5` stars between `phone[:2]` and `phone[-3:]`.
cases:
  - { stdin: "07700900461\n", expectedOutput: "07******461" }
  - { stdin: "4960823\n", expectedOutput: "49**823" }
  - { stdin: "960157\n", expectedOutput: "96*157" }
  - { stdin: "00447700900123\n", expectedOutput: '00*********123', isHidden: true }
  - { stdin: "5555555\n", expectedOutput: '55**555', isHidden: true }

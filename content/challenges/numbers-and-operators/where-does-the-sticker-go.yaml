title: Where does the sticker go?
kind: write
difficulty: hard
lessonId: order-of-operations
estMinutes: 8
task: |
  Find the page and the space for a numbered sticker.

  Each page of a sticker album has 9 spaces, numbered from 1 to 9. Stickers 1 to 9 go on page 1, stickers 10 to 18 go on page 2, and so on, in order.

  Read a sticker's number, which is 1 or more, and print where it goes. For `14`, print `Page 2 space 5`. For `18`, print `Page 2 space 9`.
solutionCode: |
  sticker = int(input("Sticker? "))
  page = (sticker - 1) // 9 + 1
  space = (sticker - 1) % 9 + 1
  print("Page", page, "space", space)
solutionNote: '`//` and `%` count from 0, so it subtracts 1 before using them and adds 1 afterwards.'
wrongAnswers:
  - code: |
      sticker = int(input("Sticker? "))
      page = sticker // 9 + 1
      space = sticker % 9
      print("Page", page, "space", space)
    message: The last sticker of each page goes to space 0 of the next page. `//` and `%` count from 0, but the album counts from 1.
  - code: |
      sticker = int(input("Sticker? "))
      page = (sticker - 1) // 9
      space = (sticker - 1) % 9 + 1
      print("Page", page, "space", space)
    message: Every page number is 1 too small. You have counted the full pages before the sticker's own page.
  - code: |
      sticker = int(input("Sticker? "))
      page = sticker - 1 // 9 + 1
      space = sticker - 1 % 9 + 1
      print("Page", page, "space", space)
    message: The sticker's number is never divided. Python does `//` and `%` before `-`, unless you tell it otherwise.
hints:
  - Try stickers 9 and 10 on paper. What do `// 9` and `% 9` give, and what should the answers be?
  - It would be easier if stickers, pages and spaces were all numbered from 0. Sticker 14 has 13 stickers before it.
  - Subtract 1 in parentheses before you divide, and add 1 to each result.
cases:
  - { stdin: '14', expectedOutput: Page 2 space 5 }
  - { stdin: '18', expectedOutput: Page 2 space 9 }
  - { stdin: '1', expectedOutput: Page 1 space 1, isHidden: true }
  - { stdin: '9', expectedOutput: Page 1 space 9, isHidden: true }
  - { stdin: '10', expectedOutput: Page 2 space 1, isHidden: true }
  - { stdin: '200', expectedOutput: Page 23 space 2, isHidden: true }

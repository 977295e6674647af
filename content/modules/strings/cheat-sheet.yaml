sections:
  - id: create
    title: Create
    rows:
      - id: quotation-marks
        code: print("Rosa's Bakery")
        output: Rosa's Bakery
        explanation: Use double or single quotation marks. Double ones can hold an apostrophe.
        lessonId: creating-strings
      - id: concatenate
        code: '"sea" + "side"'
        value: "'seaside'"
        explanation: Concatenation joins two strings. It adds no space.
        lessonId: creating-strings
      - id: repeat
        code: '"-" * 8'
        value: "'--------'"
        explanation: Repeats a string.
        lessonId: creating-strings
      - id: len
        code: len("Hi Jo")
        value: '5'
        explanation: 'The length of a string: how many characters it has, including spaces.'
        lessonId: creating-strings
      - id: newline
        code: print("Hi\nJo")
        output: |
          Hi
          Jo
        explanation: "`\\n` is a newline, or line break, and `\\t` is a tab. Each is one character."
        lessonId: creating-strings
      - id: escape
        code: print("Say \"hi\"")
        output: Say "hi"
        explanation: A backslash escapes a quotation mark, so it doesn't end the string. `\\` is one backslash.
        lessonId: creating-strings
      - id: multiline
        code: |
          print("""Mon: open
          Sun: closed""")
        output: |
          Mon: open
          Sun: closed
        explanation: Triple quotation marks make a multiline string.
        lessonId: creating-strings
      - id: raw
        code: print(r"C:\new")
        output: C:\new
        explanation: In a raw string, with `r` in front, backslashes stay as you typed them.
        lessonId: regular-expressions
      - id: ord
        code: ord("A")
        value: '65'
        explanation: 'The number of a character: its Unicode code point, or ASCII code.'
        lessonId: string-indexing
      - id: chr
        code: chr(97)
        value: "'a'"
        explanation: The character that has this number.
        lessonId: string-indexing
      - id: encode
        code: '"café".encode("utf-8")'
        value: b'caf\xc3\xa9'
        explanation: Encodes a string as bytes. In UTF-8, `é` takes two.
        lessonId: unicode-and-bytes
      - id: decode
        code: b"caf\xc3\xa9".decode("utf-8")
        value: "'café'"
        explanation: Decodes bytes into a string. Name the encoding that made them.
        lessonId: unicode-and-bytes
    traps:
      - text: '`"Buns: " + 12` is a `TypeError`. Convert the number with `str`, or use an f-string.'
        proof:
          code: '"Buns: " + 12'
          error: 'TypeError: can only concatenate str (not "int") to str'

  - id: index-and-slice
    title: Index and slice
    setupCode: s = "planet"
    rows:
      - id: first-character
        code: s[0]
        value: "'p'"
        explanation: The first character. Indexes start at 0.
        lessonId: string-indexing
      - id: last-character
        code: s[-1]
        value: "'t'"
        explanation: The last character. Negative indexes count from the end.
        lessonId: string-indexing
      - id: slice
        code: s[1:5]
        value: "'lane'"
        explanation: A substring that starts at index 1 and stops before index 5.
        lessonId: slicing
      - id: slice-start
        code: s[:4]
        value: "'plan'"
        explanation: The first four characters.
        lessonId: slicing
      - id: slice-end
        code: s[-3:]
        value: "'net'"
        explanation: The last three characters.
        lessonId: slicing
      - id: remove-last
        code: s[:-1]
        value: "'plane'"
        explanation: Removes the last character. `s[1:]` removes the first.
        lessonId: slicing
      - id: slice-step
        code: s[::2]
        value: "'pae'"
        explanation: Every second character, starting with the first.
        lessonId: slicing
      - id: reverse
        code: s[::-1]
        value: "'tenalp'"
        explanation: Reverses a string. A palindrome is the same backwards.
        lessonId: slicing
    traps:
      - text: 'Strings are immutable, so `s[0] = "P"` is a `TypeError`. Build a new one: `s = "P" + s[1:]`.'
        proof:
          code: s[0] = "P"
          error: "TypeError: 'str' object does not support item assignment"
      - text: Six characters have the indexes 0 to 5, so `s[6]` is an `IndexError`. A slice such as `s[:99]` can safely go past the end.
        proof:
          code: |
            print(s[:99])
            s[6]
          output: planet
          error: 'IndexError: string index out of range'

  - id: case
    title: Change case
    setupCode: s = "new YORK"
    rows:
      - id: upper
        code: s.upper()
        value: "'NEW YORK'"
        explanation: 'Converts to upper case: all capital letters.'
        lessonId: string-methods
      - id: lower
        code: s.lower()
        value: "'new york'"
        explanation: 'Converts to lower case: all small letters.'
        lessonId: string-methods
      - id: title
        code: s.title()
        value: "'New York'"
        explanation: Starts each word with a capital, and makes the rest small.
        lessonId: string-methods
      - id: capitalize
        code: s.capitalize()
        value: "'New york'"
        explanation: Capitalises only the first letter, and makes the rest small.
        lessonId: string-methods
      - id: swapcase
        code: s.swapcase()
        value: "'NEW york'"
        explanation: Swaps capitals and small letters.
        lessonId: string-methods
      - id: casefold
        code: '"Straße".casefold()'
        value: "'strasse'"
        explanation: A stronger `lower`, for case-insensitive comparisons in other languages too.
        lessonId: string-methods
    traps:
      - text: No method changes a string. `s.upper()` alone makes a new one and loses it. To keep it, write `s = s.upper()`.
        proof:
          code: s.upper()
          value: "'NEW YORK'"
          variables: { s: "'new YORK'" }
      - text: '`title` also starts a word after an apostrophe, so `"it''s".title()` is `"It''S"`.'
        proof:
          code: '"it''s".title()'
          value: '"It''S"'

  - id: search
    title: Search
    setupCode: s = "banana"
    rows:
      - id: in
        code: '"nan" in s'
        value: 'True'
        explanation: Checks whether a string contains a substring. `not in` checks the opposite.
        lessonId: searching-and-replacing
      - id: find
        code: s.find("na")
        value: '2'
        explanation: Finds the index where the first match starts.
        lessonId: searching-and-replacing
      - id: find-missing
        code: s.find("x")
        value: '-1'
        explanation: "`find` returns -1 when the text isn't found."
        lessonId: searching-and-replacing
      - id: find-from
        code: s.find("na", 3)
        value: '4'
        explanation: Starts searching at index 3, to find the next match.
        lessonId: searching-and-replacing
      - id: rfind
        code: s.rfind("a")
        value: '5'
        explanation: Searches from the right, to find the last occurrence. It returns -1 if there's none.
        lessonId: finding-things-out
      - id: index
        code: s.index("na")
        value: '2'
        explanation: Like `find`, but missing text is a `ValueError`. `rindex` searches from the right.
        lessonId: searching-and-replacing
      - id: count
        code: s.count("a")
        value: '3'
        explanation: Counts how many times a letter or substring appears, without overlaps.
        lessonId: searching-and-replacing
      - id: startswith
        code: s.startswith("ban")
        value: 'True'
        explanation: Checks whether the string starts with this text.
        lessonId: searching-and-replacing
      - id: endswith
        code: s.endswith(".pdf")
        value: 'False'
        explanation: Checks whether the string ends with this text.
        lessonId: searching-and-replacing
    traps:
      - text: Every search is case-sensitive, so `"ban" in "Banana"` is `False`. To ignore capitals, search a `lower()` copy.
        proof:
          code: '"ban" in "Banana"'
          value: 'False'
      - text: Don't use `find` as a yes or no answer. A match at the start gives 0, which counts as false, and -1 counts as true. Use `in`.
        proof:
          code: print(bool(s.find("b")), bool(s.find("x")))
          output: False True

  - id: check
    title: Check characters
    rows:
      - id: isdigit
        code: '"2048".isdigit()'
        value: 'True'
        explanation: Checks whether a string is only digits, as in a whole number without a sign.
        lessonId: string-methods
      - id: isalpha
        code: '"café".isalpha()'
        value: 'True'
        explanation: Checks whether a string is only letters, including accented ones.
        lessonId: string-methods
      - id: isalnum
        code: '"Room 12".isalnum()'
        value: 'False'
        explanation: 'Checks for alphanumeric text: only letters and digits. A space is neither.'
        lessonId: string-methods
      - id: isspace
        code: '" \t\n".isspace()'
        value: 'True'
        explanation: Checks whether a string is only whitespace, such as spaces, tabs and newlines.
        lessonId: string-methods
      - id: islower
        code: '"gate 4".islower()'
        value: 'True'
        explanation: Checks that there are small letters and no capitals. Other characters are ignored.
        lessonId: string-methods
      - id: isupper
        code: '"Gate".isupper()'
        value: 'False'
        explanation: Checks that there are capitals and no small letters.
        lessonId: string-methods
      - id: isdecimal
        code: '"5²".isdecimal()'
        value: 'False'
        explanation: 'Stricter than `isdigit`: it accepts only digits that `int` can read.'
        lessonId: string-methods
      - id: isnumeric
        code: '"½".isnumeric()'
        value: 'True'
        explanation: Accepts digits and other number characters, such as fractions.
        lessonId: string-methods
      - id: sorted
        code: sorted("tea")
        value: "['a', 'e', 't']"
        explanation: Sorts the characters of a string into a list. Two anagrams give the same list.
        lessonId: sort-split-and-join
    traps:
      - text: A minus sign and a decimal point aren't digits. `isdigit` and `isnumeric` both give `False` for `"-3"` and `"3.5"`.
        proof:
          code: |
            print("-3".isdigit(), "3.5".isdigit())
            print("-3".isnumeric(), "3.5".isnumeric())
          output: |
            False False
            False False
      - text: Every method here gives `False` for the empty string.
        proof:
          code: |
            names = "digit alpha alnum space lower upper decimal numeric"
            any(getattr("", "is" + name)() for name in names.split())
          value: 'False'

  - id: trim-replace-split
    title: Trim, replace, split
    rows:
      - id: replace
        code: '"1-2-3".replace("-", "+")'
        value: "'1+2+3'"
        explanation: Replaces every match. A third argument limits how many are replaced.
        lessonId: searching-and-replacing
      - id: remove
        code: '"07 700 900".replace(" ", "")'
        value: "'07700900'"
        explanation: To remove a character, replace it with the empty string. This removes all spaces.
        lessonId: searching-and-replacing
      - id: strip
        code: '"  st ives \n".strip()'
        value: "'st ives'"
        explanation: Trims whitespace from both ends. Spaces in the middle stay.
        lessonId: string-methods
      - id: lstrip
        code: '"00700".lstrip("0")'
        value: "'700'"
        explanation: Strips only the left end. Name the characters to remove, such as leading zeros.
        lessonId: string-methods
      - id: rstrip
        code: '" tea\n".rstrip()'
        value: "' tea'"
        explanation: Strips only the right end, such as a trailing newline.
        lessonId: string-methods
      - id: removeprefix
        code: '"Dr Lin".removeprefix("Dr ")'
        value: "'Lin'"
        explanation: Removes this exact text from the start, if it's there.
        lessonId: string-methods
      - id: removesuffix
        code: '"text.txt".removesuffix(".txt")'
        value: "'text'"
        explanation: Removes this exact text from the end, if it's there.
        lessonId: string-methods
      - id: split
        code: '"tea and  jam".split()'
        value: "['tea', 'and', 'jam']"
        explanation: Splits a sentence into a list of words, at any whitespace.
        lessonId: sort-split-and-join
      - id: split-separator
        code: '"9:45:30".split(":")'
        value: "['9', '45', '30']"
        explanation: Splits at each separator. `split(":", 1)` splits only at the first, and `rsplit(":", 1)` at the last.
        lessonId: sort-split-and-join
      - id: splitlines
        code: '"tea\njam\n".splitlines()'
        value: "['tea', 'jam']"
        explanation: Splits text into a list of lines, without their newlines.
        lessonId: sort-split-and-join
      - id: partition
        code: '"size=12".partition("=")'
        value: ('size', '=', '12')
        explanation: Cuts at the first match, giving the text before, the separator and the text after.
        lessonId: sort-split-and-join
      - id: join
        code: '"-".join(["a", "b", "c"])'
        value: "'a-b-c'"
        explanation: Joins a list of strings into one string, with the separator between them.
        lessonId: sort-split-and-join
    traps:
      - text: The strip methods remove any of the characters that you name, not a whole word. `"text.txt".rstrip(".txt")` is `"te"`. Use `removesuffix`.
        proof:
          code: '"text.txt".rstrip(".txt")'
          value: "'te'"
      - text: '`replace` also matches inside longer words. `"steak".replace("tea", "cola")` is `"scolak"`.'
        proof:
          code: '"steak".replace("tea", "cola")'
          value: "'scolak'"

  - id: format
    title: f-strings
    setupCode: |
      name = "Ada"
      price = 7.5
    rows:
      - id: f-string
        code: f"Hi, {name}!"
        value: "'Hi, Ada!'"
        explanation: An f-string puts the value of a variable into a string.
        lessonId: f-strings
      - id: expression
        code: f"Two cost {price * 2}"
        value: "'Two cost 15.0'"
        explanation: The braces can hold any expression, such as a calculation.
        lessonId: f-strings
      - id: decimal-places
        code: f"£{price:.2f}"
        value: "'£7.50'"
        explanation: Shows exactly 2 decimal places, as for money.
        lessonId: f-strings
      - id: thousands
        code: f"{1250000:,}"
        value: "'1,250,000'"
        explanation: Adds commas as a thousands separator.
        lessonId: f-strings
      - id: percentage
        code: f"{0.256:.1%}"
        value: "'25.6%'"
        explanation: Shows a fraction as a percentage, here with one decimal place.
        lessonId: f-strings
      - id: binary
        code: f"{10:b}"
        value: "'1010'"
        explanation: Shows an integer in binary. `x` gives hexadecimal and `o` octal. `08b` pads with zeros to eight digits.
        lessonId: binary-and-bitwise
      - id: name-and-value
        code: f"{price=}"
        value: "'price=7.5'"
        explanation: An `=` shows the name as well as the value, which helps with debugging.
        lessonId: debugging
      - id: literal-braces
        code: f"{{name}} is {name}"
        value: "'{name} is Ada'"
        explanation: Double a brace to show the brace itself.
        lessonId: f-strings
      - id: format
        code: '"{}: {:.2f}".format(name, price)'
        value: "'Ada: 7.50'"
        explanation: The `format` method fills each pair of braces with an argument, in order.
        lessonId: money-and-decimal
    traps:
      - text: Without the `f`, the braces are ordinary text. `"Hi, {name}"` gives no error, and no name.
        proof:
          code: '"Hi, {name}"'
          value: "'Hi, {name}'"
      - text: An f-string is filled in once, when its line runs. Changing the variable later doesn't change the string.
        proof:
          code: |
            greeting = f"Hi, {name}"
            name = "Tom"
          variables: { greeting: "'Hi, Ada'" }

  - id: align
    title: Pad and align
    setupCode: s = "tea"
    rows:
      - id: align-left
        code: f"{s:<7}"
        value: "'tea    '"
        explanation: Aligns left in a column 7 characters wide, padded with spaces.
        lessonId: f-strings
      - id: align-right
        code: f"{4.5:>7.2f}"
        value: "'   4.50'"
        explanation: Aligns right. The width goes before the decimal places.
        lessonId: f-strings
      - id: align-centre
        code: f"{s:*^7}"
        value: "'**tea**'"
        explanation: Centres the text. A character before `<`, `>` or `^` fills the extra room.
        lessonId: f-strings
      - id: leading-zeros
        code: f"{7:03}"
        value: "'007'"
        explanation: Pads a number with leading zeros, up to 3 digits.
        lessonId: f-strings
      - id: ljust
        code: s.ljust(7, ".")
        value: "'tea....'"
        explanation: 'Left-justifies: pads on the right, with spaces or the character that you give.'
        lessonId: f-strings
      - id: rjust
        code: s.rjust(7)
        value: "'    tea'"
        explanation: 'Right-justifies: pads on the left.'
        lessonId: f-strings
      - id: center
        code: s.center(7, "-")
        value: "'--tea--'"
        explanation: Centres the text by padding both sides. The method has the American spelling.
        lessonId: f-strings
      - id: zfill
        code: '"42".zfill(5)'
        value: "'00042'"
        explanation: Fills a string with zeros on the left, up to this length.
        lessonId: f-strings
    traps:
      - text: A width is a minimum. Longer text is shown in full, and moves the next column to the right. Slice it first if it must fit.
        proof:
          code: f"{s:<2}|"
          value: "'tea|'"

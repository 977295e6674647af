- id: escape-sequence
  term: Escape sequence
  definition: A backslash and a short code inside a string, which together stand for one character. `\n` is a newline and `\t` is a tab.
  lessonId: creating-strings
  aliases: ['\n', '\t', '\', backslash, newline, line break, tab]
  code: |
    print("Milk\nBread")
  expectedOutput: |
    Milk
    Bread
- id: length
  term: Length
  definition: The number of characters in a string, including spaces and newlines, or of items in a collection. The function `len` gives it.
  lessonId: creating-strings
  aliases: [len, len(), size, strlen]
  code: |
    print(len("ice cream"))
  expectedOutput: |
    9
- id: concatenation
  term: Concatenation
  definition: Joining strings end to end with `+` to make a new string. No space is added.
  lessonId: creating-strings
  aliases: [+, concat, concatenate, combine strings]
  code: |
    print("tea" + "pot")
  expectedOutput: |
    teapot
- id: index
  term: Index
  definition: The numbered position of a character in a string, or of an item in a list or tuple. The first is 0, and negative indexes count back from the end.
  lessonId: string-indexing
  aliases: ["[]", "[-1]", indices, subscript, position, charAt]
  code: |
    city = "Derby"
    print(city[0], city[-1])
  expectedOutput: |
    D y
- id: slice
  term: Slice
  definition: A part of a string, list or tuple, written `[start:stop]` or `[start:stop:step]`. It includes the start index and ends just before the stop index.
  lessonId: slicing
  aliases: ["[:]", "[::-1]", substr, reverse a string]
  code: |
    print("planet"[1:5])
  expectedOutput: |
    lane
- id: method
  term: Method
  definition: A function that belongs to an object. You call it by writing the object, a dot, the method's name and parentheses.
  lessonId: string-methods
  aliases: [dot notation, member function, upper, lower, uppercase, lowercase, toUpperCase, toLowerCase]
  code: |
    print("stop".upper())
  expectedOutput: |
    STOP
- id: immutable
  term: Immutable
  definition: Impossible to change once made. Strings are immutable, so their methods return new strings and leave the original as it was.
  lessonId: string-methods
  aliases: [immutability, read-only, unchangeable]
  code: |
    word = "hey"
    word.upper()
    print(word)
  expectedOutput: |
    hey
- id: whitespace
  term: Whitespace
  definition: Characters that show as empty space, such as spaces, tabs and newlines. `strip` returns a string with none at either end.
  lessonId: string-methods
  aliases: [white space, strip, trim, blanks]
  code: |
    print(len("  hi ".strip()))
  expectedOutput: |
    2
- id: substring
  term: Substring
  definition: A piece of text inside a string. `in` says whether it is there, `find` says where, and `replace` swaps it for other text.
  lessonId: searching-and-replacing
  aliases: [in, not in, find, replace, contains, includes, indexOf]
  code: |
    print("nut" in "walnuts")
    print("walnuts".find("nut"))
  expectedOutput: |
    True
    3
- id: f-string
  term: f-string
  definition: A string with `f` before its opening quotation mark. Each expression in braces is replaced by its value.
  lessonId: f-strings
  aliases: ['f""', "{}", formatted string, interpolation, template literal]
  code: |
    eggs = 6
    print(f"Buy {eggs * 2} eggs")
  expectedOutput: |
    Buy 12 eggs
- id: format-spec
  term: Format spec
  definition: The code after a colon in an f-string's braces. It sets how the value looks, such as its alignment, width and decimal places.
  lessonId: f-strings
  aliases: [":.2f", format specifier, decimal places, padding, thousands separator, toFixed, sprintf]
  code: |
    price = 4.5
    print(f"£{price:.2f}")
  expectedOutput: |
    £4.50
- id: index-error
  term: IndexError
  definition: The error caused by an index at which there is nothing. The last index is always one less than the length.
  lessonId: string-indexing
  aliases: [index out of range, out of bounds]
- id: method-chaining
  term: Method chaining
  definition: Calling a method directly on another method's result. The calls run from left to right.
  lessonId: string-methods
  aliases: [chaining, chained calls]
  code: |
    print("  hull ".strip().title())
  expectedOutput: |
    Hull

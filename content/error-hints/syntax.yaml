# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: missing-colon
  exceptionType: SyntaxError
  messagePattern: ^expected ':'
  hintTemplate: Python expected a colon at the marked spot. A line that starts a block, such as `if`, `for` or `def`, ends with `:`. Nothing goes between `else` and its colon, so use `elif` to test another condition.
  lessonId: syntax-and-indentation
  sampleCode: |
    age = 20
    if age >= 18
        print("Welcome")

- id: unclosed-bracket
  exceptionType: SyntaxError
  messagePattern: ^'([(\[{])' was never closed
  hintTemplate: The marked `$1` is never closed. Count the opening and closing symbols from there, and add the missing one where that part should end.
  lessonId: reading-error-messages
  sampleCode: |
    print("Total:", 8
    print("Thanks")

- id: unmatched-bracket
  exceptionType: SyntaxError
  messagePattern: "^(?:f-string: )?unmatched '(.)'"
  hintTemplate: The marked `$1` closes something that was never opened. Remove it if it is a spare, or add its partner earlier in the line.
  lessonId: syntax-and-indentation
  sampleCode: |
    print("Hello"))

- id: mismatched-brackets
  exceptionType: SyntaxError
  messagePattern: ^closing parenthesis '(.)' does not match opening parenthesis '(.)'
  hintTemplate: Python met `$1` while `$2` was still open. Parentheses, square brackets and braces close in reverse order, each with its own kind. Look for one that is missing, spare or the wrong shape.
  lessonId: syntax-and-indentation
  sampleCode: |
    print([1, 2, 3)

- id: escaped-closing-quote
  exceptionType: SyntaxError
  messagePattern: perhaps you escaped the end quote
  hintTemplate: A string on this line never ends. A backslash before a quotation mark makes that mark part of the text, so it cannot close the string. Write `\\` for a real backslash, or add a closing quotation mark.
  lessonId: creating-strings
  sampleCode: |
    print("photos\")

- id: unterminated-string
  exceptionType: SyntaxError
  messagePattern: ^unterminated (?:[ft]-)?string literal
  hintTemplate: A string starts on this line but does not end on it. Check that it has the same kind of quotation mark at both ends. If the text contains an apostrophe, put double quotation marks around it, as in `"It's late"`.
  lessonId: creating-strings
  sampleCode: |
    print("Hello)

- id: unterminated-triple-quoted-string
  exceptionType: SyntaxError
  messagePattern: ^unterminated triple-quoted
  hintTemplate: Three quotation marks in a row start a string that can run over several lines, and this one never ends. Close it with the same three marks, or remove the extra ones if you meant an ordinary string.
  lessonId: creating-strings
  sampleCode: |
    poem = """Roses are red
    print(poem)

- id: curly-quote
  exceptionType: SyntaxError
  messagePattern: ^invalid character '([‘’“”„«»´′″])'
  hintTemplate: The mark `$1` looks like a quotation mark, but Python accepts only the straight ones, `"` and `'`. Curly ones often come from a phone keyboard or pasted text. Retype the marks at both ends of the string.
  lessonId: creating-strings
  sampleCode: |
    print(“Hello”)

- id: maths-symbol
  exceptionType: SyntaxError
  messagePattern: ^invalid character '([×÷−–—²³])'
  hintTemplate: Python does not use `$1` for arithmetic. Write `*` to multiply, `/` to divide, a plain `-` to subtract and `**` for a power. If it is part of some text, put it inside the quotation marks.
  lessonId: arithmetic
  sampleCode: |
    print(6 × 7)

- id: comparison-symbol
  exceptionType: SyntaxError
  messagePattern: ^invalid character '([≤≥≠])'
  hintTemplate: 'Python does not know the symbol `$1`. It spells these comparisons with two characters: `<=`, `>=` and `!=`.'
  lessonId: comparisons-and-booleans
  sampleCode: |
    print(3 ≤ 4)

- id: invalid-character
  exceptionType: SyntaxError
  messagePattern: ^invalid character '([^']+)'
  hintTemplate: The character `$1` can appear only inside a string or a comment. Put it between quotation marks if it is text, or remove it. Numbers are written without a currency sign or a unit.
  lessonId: syntax-and-indentation
  sampleCode: |
    price = £5

- id: invisible-character
  exceptionType: SyntaxError
  messagePattern: ^invalid non-printable character
  hintTemplate: There is an invisible character at the marked spot, which often comes from pasted text. Delete that part of the line, including its spaces, and type it again.
  lessonId: syntax-and-indentation
  sampleCode: "total =\u00a05"

- id: print-without-brackets
  exceptionType: SyntaxError
  messagePattern: ^Missing parentheses in call to '(\w+)'
  hintTemplate: '`$1` is a function, so what you give it goes inside parentheses. Write `$1(...)`, with your values in place of the dots.'
  lessonId: printing-output
  sampleCode: |
    print "Hello"

- id: missing-comma
  exceptionType: SyntaxError
  messagePattern: Perhaps you forgot a comma
  hintTemplate: Two things sit side by side with nothing to join them. If they are separate values, add the missing comma, operator or, in a dictionary, colon. If they are words to show, put quotation marks around them.
  lessonId: printing-output
  sampleCode: |
    age = 30
    print("Age:" age)

- id: text-between-strings
  exceptionType: SyntaxError
  messagePattern: Is this intended to be part of the string
  hintTemplate: The marked part sits between two strings with nothing to join them. If it is a value to show, put a comma on each side of it. If it is a quotation inside your text, use the other kind of mark on the outside, as in `'Say "hi" now'`.
  lessonId: creating-strings
  sampleCode: |
    print("She said "hello" to me")

- id: assignment-in-condition
  exceptionType: SyntaxError
  messagePattern: Maybe you meant '==' or ':=' instead of '='
  hintTemplate: A single `=` gives a name a value, and that is not allowed here. To ask whether two values are equal, write `==`, and inside a dictionary, write `:`. If you did mean to assign, give each assignment a line of its own.
  lessonId: comparisons-and-booleans
  sampleCode: |
    score = 10
    if score = 10:
        print("Full marks")

- id: assignment-to-literal
  exceptionType: SyntaxError
  messagePattern: ^cannot assign to (?:literal|f-string expression) here
  hintTemplate: The left side of `=` is a fixed value, but it must be a name without quotation marks, as in `age = 5`. To compare two values, write `==`. Inside a dictionary, put `:` between a key and its value.
  lessonId: variables
  sampleCode: |
    5 = age

- id: assignment-to-call
  exceptionType: SyntaxError
  messagePattern: ^cannot assign to function call
  hintTemplate: The marked part is a call, which cannot be given a value. To keep its result, put the name first, as in `size = len(word)`, and to compare it, write `==`. To change an item of a list or dictionary, use square brackets.
  lessonId: variables
  sampleCode: |
    scores = [3, 5]
    scores(0) = 4

- id: assignment-to-constant
  exceptionType: SyntaxError
  messagePattern: ^cannot assign to (True|False|None)
  hintTemplate: "`$1` is one of Python's own fixed values, so it cannot be used as a name. Put your own name on the left, as in `result = $1`, or write `==` to compare."
  lessonId: naming-and-reassigning
  sampleCode: |
    True = 1

- id: assignment-to-expression
  exceptionType: SyntaxError
  messagePattern: ^cannot assign to expression
  hintTemplate: The left side of `=` must be a name, with any calculation on the right, as in `total = a + b`. A hyphen counts as a minus sign, so join the words of a name with `_`. To compare two values, write `==`.
  lessonId: naming-and-reassigning
  sampleCode: |
    first-name = "Ada"

- id: invalid-assignment-target
  exceptionType: SyntaxError
  messagePattern: ^cannot assign to
  hintTemplate: The marked part cannot be given a value here. To store something, use a name, as in `total = 0` or `for item in items:`. To compare two values, write `==` in place of `=`.
  lessonId: variables
  sampleCode: |
    seats = [1, 2]
    if seats[0] = 1:
        print("Front row")

- id: invalid-augmented-assignment
  exceptionType: SyntaxError
  messagePattern: is an illegal expression for augmented assignment
  hintTemplate: An operator such as `+=` updates one variable, but the part on its left is not one. Put the name on the left and the amount on the right, as in `score += 1`.
  lessonId: arithmetic
  sampleCode: |
    score = 0
    1 += score

- id: assignment-in-argument
  exceptionType: SyntaxError
  messagePattern: ^expression cannot contain assignment
  hintTemplate: Inside a call, `=` can follow only a plain name, as in `sep="-"`. To compare two values, write `==`. To print an equals sign, put it inside the quotation marks and separate the values with commas.
  lessonId: printing-output
  sampleCode: |
    print("Total" = 12)

- id: invalid-number
  exceptionType: SyntaxError
  messagePattern: ^invalid (?:decimal|imaginary|hexadecimal|octal|binary) literal
  hintTemplate: Something here starts like a number but is not a valid one. A name cannot begin with a digit, so write `player2`, not `2player`. To multiply, write the `*`, as in `2 * width`, and put text such as `"5kg"` in quotation marks.
  lessonId: naming-and-reassigning
  sampleCode: |
    2nd_place = "Sam"

- id: leading-zero
  exceptionType: SyntaxError
  messagePattern: ^leading zeros in decimal integer
  hintTemplate: A whole number cannot start with a zero, so write `7`, not `07`. If the zero matters, as in a phone number or a PIN, put the digits in quotation marks to make a string.
  lessonId: basic-types
  sampleCode: |
    month = 07

- id: stray-backslash
  exceptionType: SyntaxError
  messagePattern: ^unexpected character after line continuation
  hintTemplate: There is a backslash outside a string. An escape such as `\n` belongs inside the quotation marks. To divide, use the forward slash, `/`.
  lessonId: creating-strings
  sampleCode: |
    print(10 \ 2)

- id: invalid-unicode-escape
  exceptionType: SyntaxError
  messagePattern: ^\(unicode error\) 'unicodeescape'
  hintTemplate: A backslash in a string starts an escape, and Python cannot read this one. For a real backslash, write `\\`, or put `r` before the opening quotation mark.
  lessonId: creating-strings
  sampleCode: |
    path = "C:\Users\Ada"

- id: f-string-empty-field
  exceptionType: SyntaxError
  messagePattern: '^f-string: valid expression required'
  hintTemplate: 'A pair of braces in this f-string has no value to show. Put a name or a calculation straight after the `{`, as in `{total}`. To show the braces themselves, double them: `{{}}`.'
  lessonId: f-strings
  sampleCode: |
    print(f"Total: {}")

- id: f-string-stray-bracket
  exceptionType: SyntaxError
  messagePattern: "^f-string: single '\\}'"
  hintTemplate: This f-string has a `}` with no `{` to pair with. Add the opening brace or remove the closing one. To show a brace as text, write it twice.
  lessonId: f-strings
  sampleCode: |
    name = "Ada"
    print(f"Hello, name}")

- id: f-string-invalid-field
  exceptionType: SyntaxError
  messagePattern: '^f-string:'
  hintTemplate: Python could not read what follows a `{` in this f-string. Each `{` needs a complete name or calculation and then a `}`, as in `f"Hi {name}!"`. Keep other words and punctuation outside the braces.
  lessonId: f-strings
  sampleCode: |
    name = "Ada"
    print(f"Hello, {name")

- id: elif-after-else
  exceptionType: SyntaxError
  messagePattern: ^'elif' block follows an 'else' block
  hintTemplate: '`else` catches everything that is left, so it must be the last branch. Move this `elif` and its block above the `else`.'
  lessonId: elif-and-nesting
  sampleCode: |
    age = 15
    if age < 5:
        print("Free")
    else:
        print("Adult")
    elif age < 18:
        print("Child")

- id: conditional-expression-without-else
  exceptionType: SyntaxError
  messagePattern: ^expected 'else' after 'if' expression
  hintTemplate: An `if` in the middle of a line chooses between two values, so it needs an `else`, as in `a if ready else b`. An ordinary `if` starts on a line of its own. To filter a comprehension, put the `if` after the `for` part.
  lessonId: if-and-else
  sampleCode: |
    age = 4
    fare = 0 if age < 5

- id: unreachable-case
  exceptionType: SyntaxError
  messagePattern: makes remaining patterns unreachable
  hintTemplate: A `case` with a bare name or `_` matches every value, so nothing after it could ever match. Put quotation marks around the word if you meant text, or move this case to the end.
  lessonId: match
  sampleCode: |
    match "tea":
        case tea:
            print("Kettle on")
        case "juice":
            print("Get a glass")

- id: loop-keyword-outside-loop
  exceptionType: SyntaxError
  messagePattern: ^'(break|continue)' (?:outside|not properly in) loop
  hintTemplate: "`$1` works only inside a `for` or `while` loop, and an `if` alone is not a loop. Indent it so that it is part of the loop's block. To leave a function, use `return`."
  lessonId: break-and-continue
  sampleCode: |
    if True:
        break

- id: function-keyword-outside-function
  exceptionType: SyntaxError
  messagePattern: ^'(return|yield|yield from)' outside function
  hintTemplate: '`$1` hands a value back from a function, but this line is not inside one. Indent it so that it belongs to a `def`. To show a value outside a function, use `print`.'
  lessonId: parameters-and-return
  sampleCode: |
    def double(number):
        result = number * 2
    return result

- id: await-outside-async-function
  exceptionType: SyntaxError
  messagePattern: ^'(await|async for|async with)' outside
  hintTemplate: '`$1` works only inside a function defined with `async def`. Put this line in one, and start it with a call such as `asyncio.run(main())`.'
  lessonId: async-and-await
  sampleCode: |
    import asyncio

    def main():
        await asyncio.sleep(1)

- id: definition-without-brackets
  exceptionType: SyntaxError
  messagePattern: ^expected '\('
  hintTemplate: A function's name must be followed by parentheses, even when it has no parameters, as in `def say_hello():`. The name itself cannot contain spaces, hyphens or dots.
  lessonId: defining-functions
  sampleCode: |
    def greet:
        print("Hello")

- id: required-parameter-after-default
  exceptionType: SyntaxError
  messagePattern: ^parameter without a default follows
  hintTemplate: A parameter with no default value comes after one that has a default. Put the required parameters first, as in `def order(drink, size="small"):`.
  lessonId: default-and-keyword-arguments
  sampleCode: |
    def order(size="small", drink):
        print(size, drink)

- id: positional-argument-after-keyword
  exceptionType: SyntaxError
  messagePattern: ^positional argument follows keyword argument
  hintTemplate: In a call, plain values must come before named ones such as `sep="-"`. Move the named arguments to the end, or give the later values names too.
  lessonId: default-and-keyword-arguments
  sampleCode: |
    print(sep="-", "a", "b")

- id: duplicate-argument-name
  exceptionType: SyntaxError
  messagePattern: "^(?:duplicate argument '|keyword argument repeated: )([^']+)"
  hintTemplate: '`$1` appears twice between these parentheses, and each name may be used only once. Remove one of them or rename it.'
  lessonId: default-and-keyword-arguments
  sampleCode: |
    def add(number, number):
        return number + number

- id: missing-argument-value
  exceptionType: SyntaxError
  messagePattern: ^expected (?:argument|default) value expression
  hintTemplate: An `=` between these parentheses has no value after it. Add one, as in `end=" "`. For empty text, write two quotation marks, `""`.
  lessonId: default-and-keyword-arguments
  sampleCode: |
    print("Hello", end=)

- id: incomplete-dictionary-entry
  exceptionType: SyntaxError
  messagePattern: expected after dictionary key
  hintTemplate: 'Each entry in a dictionary needs a key, a colon and a value, as in `"tea": 2`. The marked entry is missing a part. Check that commas come only between entries.'
  lessonId: keys-and-values
  sampleCode: |
    prices = {"tea": 2, "cake", 3}

- id: try-without-except
  exceptionType: SyntaxError
  messagePattern: ^expected 'except' or 'finally' block
  hintTemplate: A `try` block must be followed straight away by `except` or `finally`. Add one, lined up with the `try`, and indent every line in between.
  lessonId: try-and-except
  sampleCode: |
    try:
        age = int("ten")
    print("Done")

- id: bare-except-not-last
  exceptionType: SyntaxError
  messagePattern: ^default 'except:' must be last
  hintTemplate: An `except:` with no exception named catches everything, so the ones after it could never run. Move it to the end, or name the exception that it should catch.
  lessonId: try-and-except
  sampleCode: |
    try:
        age = int("ten")
    except:
        print("Failed")
    except ValueError:
        print("Not a number")

- id: reversed-import
  exceptionType: SyntaxError
  messagePattern: ^Did you mean to use 'from \.\.\. import
  hintTemplate: In Python the module comes first, then the name that you want from it. Swap the parts round, as in `from math import sqrt`.
  lessonId: imports-and-modules
  sampleCode: |
    import sqrt from math

- id: late-scope-declaration
  exceptionType: SyntaxError
  messagePattern: ^name '([^']+)' is (?:assigned to before|used prior to) (global|nonlocal)
  hintTemplate: '`$1` is used before the line that declares it `$2`. That line belongs at the top of the function that changes `$1`.'
  lessonId: scope
  sampleCode: |
    def reset_score():
        score = 0
        global score

- id: parameter-declared-global
  exceptionType: SyntaxError
  messagePattern: ^name '([^']+)' is parameter and (global|nonlocal)
  hintTemplate: '`$1` is a parameter, so it belongs to this function and cannot be `$2` as well. Remove the `$2` line and return the new value, or remove the parameter.'
  lessonId: scope
  sampleCode: |
    def add_point(score):
        global score
        score += 1

- id: nonlocal-without-binding
  exceptionType: SyntaxError
  messagePattern: ^no binding for nonlocal '([^']+)'
  hintTemplate: '`nonlocal` looks for `$1` in a function around this one, and found no such name. Give it a value in the outer function. If it belongs to the main program, use `global`.'
  lessonId: closures-and-decorators
  sampleCode: |
    count = 0

    def add_one():
        nonlocal count
        count += 1

- id: comprehension-tuple-without-brackets
  exceptionType: SyntaxError
  messagePattern: ^did you forget parentheses around the comprehension
  hintTemplate: A comprehension makes one item at a time, but there is a comma before its `for`. To make pairs, put parentheses around them, as in `[(n, n * 2) for n in numbers]`.
  lessonId: list-comprehensions
  sampleCode: |
    pairs = [n, n * 2 for n in range(3)]

- id: missing-operand
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax$
  linePattern: '[\w")\]] *([-+*/%<>=!]*=|[-+*/%<>]|\band|\bor) *:?$'
  hintTemplate: Python expected a value after the last `$1` on this line. Add the value, or remove the `$1`. To carry on over several lines, put parentheses around the whole value.
  lessonId: syntax-and-indentation
  sampleCode: |
    total =

- id: invalid-syntax
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax$
  hintTemplate: Python could not read this line. The cause is usually at the `^` mark or just before it. Look for a missing or stray value, word or symbol, a misspelt keyword, or text without quotation marks.
  lessonId: syntax-and-indentation
  sampleCode: |
    total = 4 * / 2

- id: syntax-error
  exceptionType: SyntaxError
  hintTemplate: This code breaks one of the rules of how Python is written. Read the message, then look at the marked spot and the line above it. Check the parentheses, quotation marks, commas and colons.
  lessonId: reading-error-messages
  sampleCode: |
    from math import

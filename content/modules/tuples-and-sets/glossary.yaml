- id: tuple
  term: Tuple
  definition: A sequence that cannot be changed, written with commas and usually parentheses. It suits one thing with a fixed number of parts, such as a date.
  lessonId: tuples
  aliases: ['(,)', pair, immutable list, fixed array]
  code: |
    born = (1998, 7, 14)
    print(born[0])
  expectedOutput: '1998'
- id: unpacking
  term: Unpacking
  definition: Giving each item of a sequence its own name in one assignment. Names and items are matched by position.
  lessonId: unpacking
  aliases: [destructuring, multiple assignment, swap]
  code: |
    row, seat = ("F", 12)
    print(seat)
  expectedOutput: '12'
- id: starred-name
  term: Starred name
  definition: A name marked with `*` in an unpacking. It receives a list of the items that the other names leave.
  lessonId: unpacking
  aliases: ['*', '*rest', rest element, extended unpacking]
  code: |
    winner, *others = ["Mo", "Ivy", "Raj"]
    print(others)
  expectedOutput: "['Ivy', 'Raj']"
- id: set
  term: Set
  definition: A collection that holds each value at most once, in no order. Its values are called members, and the empty set is written `set()`.
  lessonId: sets
  aliases: [HashSet, unique, distinct, remove duplicates]
  code: |
    print(len(set([6, 2, 6, 6])))
  expectedOutput: '2'
- id: hashable
  term: Hashable
  definition: Having a hash that never changes. A hash is a number, calculated from a value, that tells Python where to store it. Numbers, strings and tuples of them are hashable, and lists are not. A set accepts only hashable members.
  lessonId: sets
  aliases: [hash, unhashable, hashCode]
- id: set-union
  term: Union
  definition: The set of values that are in at least one of two sets, written `a | b`.
  lessonId: set-operations
  aliases: ['|', pipe, combine sets]
  code: |
    print(sorted({4, 7} | {7, 9}))
  expectedOutput: '[4, 7, 9]'
- id: set-intersection
  term: Intersection
  definition: The set of values that are in both of two sets, written `a & b`.
  lessonId: set-operations
  aliases: ['&', ampersand, overlap, in common]
  code: |
    print({4, 7} & {7, 9})
  expectedOutput: '{7}'
- id: set-difference
  term: Difference
  definition: The set of values that are in one set but not in a second, written `a - b`. The order of the two sets matters.
  lessonId: set-operations
  aliases: ['-', subtract sets, relative complement]
  code: |
    print({4, 7} - {7, 9})
  expectedOutput: '{4}'
- id: symmetric-difference
  term: Symmetric difference
  definition: The set of values that are in exactly one of two sets, written `a ^ b`.
  lessonId: set-operations
  aliases: ['^', caret, xor]
  code: |
    print(sorted({4, 7} ^ {7, 9}))
  expectedOutput: '[4, 9]'
- id: subset
  term: Subset
  definition: A set whose members are all in another set. `a <= b` tests whether `a` is a subset of `b`.
  lessonId: set-operations
  aliases: ['<=', issubset, superset, containsAll]
  code: |
    print({7} <= {4, 7})
  expectedOutput: 'True'
- id: sequence-pattern
  term: Sequence pattern
  definition: Patterns between square brackets after `case`, one for each item. It matches a list or a tuple whose items fit, and unpacks it.
  lessonId: unpacking
  code: |
    match ["add", 3]:
        case ["add", amount]:
            print(amount)
  expectedOutput: '3'

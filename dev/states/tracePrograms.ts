interface MemoryProgram {
  name: string;
  code: string;
  /** Selects the step to capture. */
  stepsFromEnd?: number;
}

/** One program for each shape of memory that Step through must draw well. */
export const MEMORY_PROGRAMS: MemoryProgram[] = [
  {
    name: 'arguments',
    stepsFromEnd: 2,
    code: `
def add_item(items, stock, name):
    stock[name] -= 1
    items.append(name)
    return len(items)

stock = {"tea": 4, "rice": 2}
basket = ["jam"]
add_item(basket, stock, "tea")`,
  },
  {
    name: 'nested-lists',
    code: `
grid = [[1, 2, 3], [4, 5, 6]]
row = [0, 0]
shared = [row] * 2
deep = [[[[1]]]]
grid[1][2] = 9`,
  },
  {
    name: 'dicts-and-sets',
    code: `
user = {"name": "Ada", "langs": ["en", "fr"], "address": {"city": "London"}}
walls = {(0, 1): True}
empty = {}
colours = {"red", "green"}
colours.add("blue")`,
  },
  {
    name: 'classes',
    stepsFromEnd: 1,
    code: `
class Animal:
    legs = 4

class Dog(Animal):
    def __init__(self, name):
        self.name = name
        self.tricks = []

    def learn(self, trick):
        self.tricks.append(trick)

rex = Dog("Rex")
rex.learn("sit")`,
  },
  {
    name: 'closures-and-generators',
    code: `
def make_counter():
    count = 0
    def increment():
        nonlocal count
        count += 1
    return increment

def countdown(n):
    while n:
        yield n
        n -= 1

timer = countdown(3)
first = next(timer)
letters = iter(["a", "b"])
tick = make_counter()
tick()`,
    stepsFromEnd: 1,
  },
  {
    name: 'comprehension',
    stepsFromEnd: 1,
    code: `
n = 10
squares = [n * n for n in range(3)]`,
  },
  {
    name: 'cycles',
    code: `
class Node:
    def __init__(self, value):
        self.value = value
        self.next = None

loop = [1]
loop.append(loop)
a = Node("A")
a.next = Node("B")
a.next.next = a`,
  },
  {
    name: 'recursion',
    code: `
def count_down(n, seen):
    count_down(n - 1, seen)

count_down(3, [])`,
  },
  {
    name: 'big-values',
    code: `
import math
numbers = list(range(100_000))
text = "All work and no play. " * 500
huge = math.factorial(2000)
a_very_long_name_for_a_small_number = 0.1 + 0.2
squares = dict.fromkeys(range(50), 0)
numbers.append(7)`,
  },
];

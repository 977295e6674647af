import { createInterpreter } from '@/scripts/content/python/interpreter';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const interpreter = createInterpreter({ runCode: setUpNodeRunner().runRequest });

describe('listFeatures', () => {
  it.each([
    ['print(-1)', 'print()'],
    ['"a" * 2 ** 3  # note', 'arithmetic comment power'],
    ['print("#", end="")', 'keyword-argument print()'],
    ['for key, value in pairs: pass', 'for loop-unpacking pass'],
    ['if a: b\nelif c: d', 'elif if'],
    ['if a: b\nelse:\n    if c: d', 'if'],
    ['def greet(name="Ada"): name', 'def default-parameter parameter'],
    ['greet(**options)', 'star-argument'],
    ['sum = 1\nsum', 'assignment'],
    ['word[1:].upper()', '.upper() slice'],
    ['import math, shapes', 'import module:math'],
    ['from turtle import forward', 'import module:turtle'],
    ['raise ValueError(count := 1)', 'raise walrus'],
    ['print("unclosed', ''],
  ])('finds in %j: %s', async (code, expected) => {
    expect((await interpreter.listFeatures(code)).join(' ')).toBe(expected);
  });
});

describe('dependsOnSetOrder', () => {
  it.each([
    ['print({"a", "b"})', true],
    ['print(list({"a"} | set("b")))', true],
    ['for item in {"a", "b"}: print(item)', true],
    ['print({"a", "b"}.pop())', true],
    ['print(sorted({"a", "b"}))', false],
    ['print({1, 2})', false],
  ])('returns for %j: %s', async (code, expected) => {
    expect(await interpreter.dependsOnSetOrder({ code, stdin: '' })).toBe(expected);
  });
});

describe('listMutatedNames', () => {
  it.each([
    ['a = [1]', 'a.append(2)', ['a']],
    ['a = [1]', 'a = a + [2]', []],
    ['a = [1]', 'print(a, end="")', []],
    ['a = [1]', 'a.pop(); a.pop()', ['a']],
    ['class Pet: pass\npet = Pet()', 'pet.age = 1', ['pet']],
    ['class Pet: count = 0', 'Pet.count += 1', ['Pet']],
    ['items = iter([1, 1])', 'next(items)', ['items']],
    ['items = (n for n in [1, 1])', 'next(items)', ['items']],
    ['import random', 'random.random()', []],
  ])('after %j finds in %j: %j', async (setupCode, code, expected) => {
    expect(await interpreter.listMutatedNames(setupCode, { code, stdin: '' })).toEqual(expected);
  });
});

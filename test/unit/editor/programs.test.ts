import { readsStdin } from '@/src/editor/programs';

describe('readsStdin', () => {
  it.each([
    ['name = input()', true],
    ['print(f"{input()}")', true],
    ['import sys\nsys.stdin.read()', true],
    ['print("input()")  # input()', false],
    ['screen.numinput("Star", "Points?")', true],
    ['print(f"Your input: {text}")', false],
    ['print(f"{{input}} {row[\'input\']}")', false],
    ['user_input = 1', false],
  ])('returns for %j: %s', (code, expected) => {
    expect(readsStdin(code)).toBe(expected);
  });
});

import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const { runCode } = setUpNodeRunner();

// The expected values are those of `python main.py` on desktop CPython 3.14.
describe('a misspelt keyword', () => {
  it.each([
    ['Else', 'name = "a"\nage = 3\nprint(name)\nif age > 2:\n    print(1)\nElse:\n    print(2)', 6],
    ['whille', 'x = 1\ny = 2\nif x:\n    pass\nwhille x:\n    pass', 5],
  ])('reports %s on the line that the traceback names', async (_typo, code, expected) => {
    const { error, stderr } = await runCode(code);

    expect(error?.lineNumber).toBe(expected);
    expect(stderr).toContain(`File "main.py", line ${expected}\n`);
  });

  it('gets a suggestion after any number of other names', async () => {
    const { error } = await runCode(`${'total = price\n'.repeat(10)}improt math`);

    expect(error?.message).toBe("invalid syntax. Did you mean 'import'?");
  });
});

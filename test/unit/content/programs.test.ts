import { checkProgram } from '@/scripts/content/checks/checkProgram';
import { checkTeachingOrder } from '@/scripts/content/checks/teachingOrder';
import {
  createContext,
  createErrorResult,
  createFakeInterpreter,
  formatViolations,
} from '@/test/unit/content/fixtures';

describe('checkProgram', () => {
  it('shows the expected and the actual output of a mismatch', async () => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '2\n' }));
    const violations = await checkProgram({ code: '', expectedOutput: '1' }, interpreter);
    expect(formatViolations(violations)).toBe('output: Mismatch\nexpected:\n  | 1\nactual:\n  | 2');
  });

  it('reports an exception that the example does not state', async () => {
    const interpreter = createFakeInterpreter(() => createErrorResult('NameError'));
    expect(formatViolations(await checkProgram({ code: '' }, interpreter))).toContain('NameError');
  });

  it('reports a stated traceback that does not occur', async () => {
    const program = { code: '', expectedTraceback: 'NameError' };
    expect(await checkProgram(program, createFakeInterpreter())).toMatchObject([
      { field: 'traceback' },
    ]);
  });

  it.each([
    ['4\n', 0],
    ['4 or 5\n', 1],
  ])('matches all of the output %j against the pattern', async (stdout, violationCount) => {
    const interpreter = createFakeInterpreter(() => ({ stdout }));
    expect(await checkProgram({ code: '', outputPattern: '\\d' }, interpreter)).toHaveLength(
      violationCount,
    );
  });

  it('matches the pattern against stdout followed by stderr when the program succeeds', async () => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '4\n', stderr: 'Ran in 7s\n' }));
    const program = { code: '', outputPattern: '4\\nRan in \\ds' };
    expect(await checkProgram(program, interpreter)).toEqual([]);
  });

  it.each([
    ['outputPattern', { outputPattern: '\\d' }],
    ['traceback', { expectedOutput: '4' }],
  ])('reports unexpected stderr under the field %s', async (field, expectation) => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '4\n', stderr: 'SyntaxWarning\n' }));
    expect(await checkProgram({ code: '', ...expectation }, interpreter)).toMatchObject([
      { field },
    ]);
  });

  it('compares a stated traceback exactly when the output has a pattern', async () => {
    const interpreter = createFakeInterpreter(() => ({
      ...createErrorResult('NameError'),
      stdout: '4\n',
    }));
    const program = { code: '', outputPattern: '\\d', expectedTraceback: 'TypeError' };
    expect(await checkProgram(program, interpreter)).toMatchObject([{ field: 'traceback' }]);
  });

  it.each([
    ['a memory address', '<Dog object at 0x1a2b>', []],
    ['the clock', '2027', ['.today()']],
    ['set order', "{'a', 'b'}", ['set']],
  ])('reports output that depends on %s', async (cause, stdout, features) => {
    const interpreter = createFakeInterpreter(() => ({ stdout }), features);
    const violations = await checkProgram({ code: '', expectedOutput: stdout }, interpreter);
    expect(formatViolations(violations)).toBe(`output: "${stdout}" depends on ${cause}`);
  });

  it('reports random output that matches only once', async () => {
    const outputs = ['1', '1', '6'];
    const interpreter = createFakeInterpreter(
      () => ({ stdout: outputs.shift() }),
      ['module:random'],
    );
    const violations = await checkProgram({ code: '', expectedOutput: '1' }, interpreter);
    expect(formatViolations(violations)).toContain('depends on random values');
  });
});

describe('checkTeachingOrder', () => {
  it.each([
    ['input()', 'lesson "input" introduces later'],
    ['.strip()', 'lesson "input" introduces later'],
    ['walrus', 'no lesson introduces'],
  ])('reports %s in the first lesson', async (feature, expected) => {
    const context = createContext(createFakeInterpreter(undefined, [feature]));
    expect(formatViolations(await checkTeachingOrder('', 'code', 'printing', context))).toContain(
      expected,
    );
  });

  it.each(['print()', '.center()'])('accepts %s in the first lesson', async (feature) => {
    const context = createContext(createFakeInterpreter(undefined, [feature]));
    expect(await checkTeachingOrder('', 'code', 'printing', context)).toEqual([]);
  });

  it('accepts a feature that an earlier lesson previews', async () => {
    const context = createContext(createFakeInterpreter(undefined, ['if']), {
      lessons: [{ id: 'printing', previews: { if: 'It chooses.' } }],
    });
    expect(await checkTeachingOrder('', 'code', 'input', context)).toEqual([]);
  });
});

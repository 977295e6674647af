import { checkRow, checkTrap } from '@/scripts/content/checks/checkCheatSheet';
import { checkMethodCoverage } from '@/scripts/content/checks/checkMethodCoverage';
import type { SourceRow } from '@/scripts/content/source/cheatSheets';
import type { SourceGuide } from '@/scripts/content/source/types';
import { createSnippetProgram } from '@/src/content/createSnippetProgram';
import {
  createContext,
  createErrorResult,
  createFakeInterpreter,
  formatViolations,
  LOCATION,
} from '@/test/unit/content/fixtures';

const ROW: SourceRow = {
  id: 'pop',
  moduleId: 'printing',
  lessonId: 'printing',
  setupCode: 'a = [3, 2]',
  code: 'a.pop()',
  value: '2',
  changes: [],
  explanation: 'Removes the last item.',
  location: LOCATION,
};

async function reportRow(
  overrides: Partial<SourceRow>,
  interpreter = createFakeInterpreter(() => ({ stdout: '2\n' })),
) {
  return formatViolations(await checkRow({ ...ROW, ...overrides }, createContext(interpreter)));
}

describe('createSnippetProgram', () => {
  it('prints the value, then each variable', () => {
    const snippet = { code: 'a.pop()', value: '2', variables: { a: '[3]' } };
    expect(createSnippetProgram(snippet, 'a = [3, 2]')).toBe(
      'a = [3, 2]\nprint(a.pop())\nprint("a is", a)',
    );
  });

  it('prints only the last line of several', () => {
    const snippet = { code: 'sign = "$"\nsign + "$&"', value: "'$$&'" };
    expect(createSnippetProgram(snippet, undefined)).toBe('sign = "$"\nprint(sign + "$&")');
  });

  it('keeps code that has no value unchanged', () => {
    expect(createSnippetProgram({ code: 'print(1)', output: '1' }, undefined)).toBe('print(1)');
  });
});

describe('checkRow', () => {
  it('accepts the actual value', async () => {
    expect(await reportRow({})).toBe('');
  });

  it('reports a wrong value', async () => {
    expect(await reportRow({ value: '3' })).toContain('expected:\n  | 3\nactual:\n  | 2');
  });

  it('reports a stated error that is not raised', async () => {
    expect(await reportRow({ value: undefined, error: 'KeyError' })).toContain('error: Mismatch');
  });

  it('reports an error that is not stated', async () => {
    const interpreter = createFakeInterpreter(() => createErrorResult('IndexError', 'empty'));
    expect(await reportRow({}, interpreter)).toContain('actual:\n  | IndexError: empty');
  });

  it('reports a mutation that changes omits', async () => {
    const interpreter = {
      ...createFakeInterpreter(() => ({ stdout: '2\n' })),
      listMutatedNames: () => Promise.resolve(['a']),
    };
    expect(await reportRow({}, interpreter)).toBe('changes: Omits the mutated object "a"');
  });

  it('reports a name in changes that is not mutated', async () => {
    expect(await reportRow({ changes: ['a'] })).toContain('mutates no object of setupCode');
  });

  it.each([
    ['printing', 'code: Uses ".strip()", which lesson "input" introduces later, without a preview'],
    ['input', ''],
  ])('applies the teaching order up to the lesson "%s"', async (lessonId, expected) => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '2\n' }), ['.strip()']);
    expect(await reportRow({ lessonId }, interpreter)).toBe(expected);
  });

  it("accepts a feature that the row's guide introduces", async () => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '2\n' }), ['bin()']);
    const guide = { id: 'binary', afterModuleId: 'input', introduces: ['bin()'] } as SourceGuide;
    const context = createContext(interpreter, { guides: [guide] });
    expect(await checkRow({ ...ROW, lessonId: 'binary' }, context)).toEqual([]);
  });

  it("accepts a common method of the sheet's type that a later lesson introduces", async () => {
    const interpreter = createFakeInterpreter(() => ({ stdout: '2\n' }), ['.strip()']);
    expect(await reportRow({ moduleId: 'strings' }, interpreter)).toBe('');
  });
});

describe('checkMethodCoverage', () => {
  it("counts a method only for the type of its own module's sheet", () => {
    const sections = [{ id: 'remove', title: 'Remove', rows: [ROW], traps: [] }];
    const violations = checkMethodCoverage([{ moduleId: 'lists', sections, location: LOCATION }]);
    const popViolations = violations.filter(({ message }) => message.endsWith('"pop"'));
    expect(popViolations.map(({ field }) => field)).toEqual(['tuples-and-sets', 'dictionaries']);
  });
});

describe('checkTrap', () => {
  it('reports a proof with a wrong result', async () => {
    const proof = { code: 'a.sort()', value: '[2, 3]' };
    const trap = { text: 'It returns `None`.', proof, moduleId: 'printing', location: LOCATION };
    const context = createContext(createFakeInterpreter(() => ({ stdout: 'None\n' })));
    expect(formatViolations(await checkTrap(trap, context))).toContain('actual:\n  | None');
  });
});

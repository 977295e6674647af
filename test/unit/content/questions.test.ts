import { checkProof } from '@/scripts/content/checks/checkProof';
import { checkQuestion } from '@/scripts/content/checks/checkQuestion';
import { fillBlank } from '@/scripts/content/source/questions';
import type { SourceQuestion } from '@/scripts/content/source/types';
import {
  createContext,
  createErrorResult,
  createFakeInterpreter,
  createQuestion,
  formatViolations,
} from '@/test/unit/content/fixtures';

describe('checkQuestion', () => {
  const context = createContext(createFakeInterpreter(() => ({ stdout: '1\n' })));

  it('accepts a question whose correct option is the output', async () => {
    expect(await checkQuestion(createQuestion(), ['printing'], context)).toEqual([]);
  });

  it.each<[string, Partial<SourceQuestion>]>([
    ['options[1]: Correct option fails the proof', { correctIndex: 1 }],
    ['options: Duplicate option "2"', { options: ['1', '2', '2 ', '3'] }],
    [
      'options: An option refers to the other options',
      { options: ['1', '2', '3', 'All of the above'] },
    ],
    ['explanation: Names an option', { explanation: 'Option B adds one.' }],
    ['explanation: Names an option', { explanation: 'The last option fails.' }],
    ['stem: Must end with "What is the result', { stem: 'Which error do you get?' }],
    ['stem: Must end with "What is the result', { stem: 'What does it print?', proof: undefined }],
    ['stem: Must end with ", or which error', { proof: { kind: 'value', expression: '1' } }],
    ['code: Line has 61 characters', { code: 'x'.repeat(61) }],
    ['lessonId: Lesson "input" is outside', { lessonId: 'input' }],
    ['proof: Expected ____ in the template', { proof: { kind: 'completion' } }],
  ])('reports "%s"', async (expected, overrides) => {
    const violations = await checkQuestion(createQuestion(overrides), ['printing'], context);
    expect(formatViolations(violations)).toContain(expected);
  });
});

describe('checkProof', () => {
  it('accepts "(no output)" for a program that prints nothing', async () => {
    expect(await checkProof(createQuestion({ correctIndex: 2 }), createFakeInterpreter())).toEqual(
      [],
    );
  });

  it("accepts the exception's name for a program that raises it", async () => {
    const interpreter = createFakeInterpreter(() => createErrorResult('NameError'));
    expect(await checkProof(createQuestion({ correctIndex: 3 }), interpreter)).toEqual([]);
  });

  it('reports a second option that completes the program', async () => {
    const question = createQuestion({ code: 'print(____)', proof: { kind: 'completion' } });
    const interpreter = createFakeInterpreter(({ code }) =>
      /\d/.test(code) ? {} : createErrorResult('SyntaxError'),
    );
    expect(formatViolations(await checkProof(question, interpreter))).toBe(
      'options[1]: Incorrect option "2" passes the proof',
    );
  });
});

describe('fillBlank', () => {
  it("indents an option's later lines like the blank's line", () => {
    expect(fillBlank('if ready:\n    ____', 'start()\nstop()')).toBe(
      'if ready:\n    start()\n    stop()',
    );
  });
});

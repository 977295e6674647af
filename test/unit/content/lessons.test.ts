import { checkCodeBlock, checkLessonStructure } from '@/scripts/content/checks/checkLesson';
import { checkProseStyle } from '@/scripts/content/checks/checkStyle';
import type { Problem } from '@/scripts/content/problems';
import { parseLesson } from '@/scripts/content/source/parseLesson';
import {
  createContext,
  createFakeInterpreter,
  formatViolations,
  SAMPLE_LESSON,
} from '@/test/unit/content/fixtures';

const FRONT_MATTER = '---\ntitle: Sample\nestMinutes: 4\n---\n';
const IDENTITY = { id: 'sample', file: 'lesson.md', difficulty: 'beginner' } as const;

function reportLesson(lessonText: string): string {
  const problems: Problem[] = [];
  const lesson = parseLesson(lessonText, IDENTITY, problems);
  return formatViolations([...problems, ...(lesson ? checkLessonStructure(lesson) : [])]);
}

describe('parseLesson', () => {
  it('joins a program in a callout with its stdin and output', () => {
    const body = '::: why\n```python\ninput()\n```\n```stdin\nAda\n```\n```output\nAda\n```\n:::';
    expect(parseLesson(FRONT_MATTER + body, IDENTITY, [])?.blocks).toMatchObject([
      { code: 'input()', stdin: 'Ada\n', expectedOutput: 'Ada', calloutType: 'why' },
    ]);
  });

  it.each([
    ['Unknown fence "ruby"', '```ruby\nputs 1\n```'],
    ['Fence "output" must directly follow a program', '```output\n1\n```'],
    ['Unsupported Markdown: h3 heading', '### Detail'],
    ['Unsupported Markdown: nested list', '- outer\n  - inner'],
    ['Unsupported Markdown: link_open', '[next](next.md)'],
    ['Unsupported Markdown: unknown, nested or unclosed callout', '::: note\nText\n:::'],
    ['Expected ![alt text](diagram.svg "Caption")', '![A list](diagram.svg)'],
  ])('reports "%s" with its line', (expected, body) => {
    expect(reportLesson(FRONT_MATTER + body)).toContain(`line 5: ${expected}`);
  });

  it.each([
    ['answers: Expected one answer for each ____', 'answers: [print]', 'answers: [print, say]'],
    ['non-blank line of code; found 2', 'lineNumber: 1', 'lineNumber: 2'],
  ])('reports for a task "%s"', (expected, validField, invalidField) => {
    expect(reportLesson(SAMPLE_LESSON.replace(validField, invalidField))).toContain(expected);
  });
});

describe('checkLessonStructure', () => {
  it.each([
    'prose: Expected 300 to 700 words, found 3',
    'estMinutes: Expected 5 to 10 minutes, found 4',
    'tasks: Expected at least 4 tasks, found 0',
    'tasks: Expected at least 2 kinds of task, found 0',
    'prose: Prose contains "Simply"',
    'opening: Expected 2 to 3 sentences, found 1',
    'examples: Expected at least 3 programs',
    'diagram: Expected 1 image, found 0',
    'checks: Expected at least 2 quick checks',
    'checks: Expected at least 1 of category "output", found 0',
    'why: Expected 1 callout, found 0',
    'recap: Expected as last block, found "text"',
    'recap: Expected 2 to 4 points, found 0',
  ])('reports "%s"', (expected) => {
    expect(reportLesson(`${FRONT_MATTER}Simply run it.`)).toContain(expected);
  });

  it('reports over 100 words before the first action', () => {
    const lessonText = SAMPLE_LESSON.replace('First paragraph.', 'word '.repeat(101));
    expect(reportLesson(lessonText)).toContain(
      'at most 100 words before task "sample-blanks", found 101: "word word',
    );
  });

  it('counts tables, captions and the recap up to the closing exercise', () => {
    const ending = `|a|b|\n|-|-|\n\n![Alt](diagram.svg "Caption")\n\n::: recap\n${'word '.repeat(148)}\n:::`;
    expect(reportLesson(SAMPLE_LESSON + ending)).toContain(
      'at most 150 words before the closing exercise, found 151',
    );
  });

  it('reports a preview that the prose does not explain', () => {
    const lessonText = SAMPLE_LESSON.replace('---\n', '---\npreviews: { if: An if chooses. }\n');
    expect(reportLesson(lessonText)).toContain('previews.if: The prose does not contain');
  });
});

describe('checkCodeBlock', () => {
  const program = '```python\nimport turtle\n```\n';
  const drawing = '```drawing\nA square.\n```';

  async function reportExample(body, features) {
    const [block] = parseLesson(FRONT_MATTER + body, IDENTITY, []).blocks;
    const lessons = [{ id: 'printing', previews: { 'module:turtle': 'It draws.' } }];
    const context = createContext(createFakeInterpreter(undefined, features), { lessons });
    return formatViolations(await checkCodeBlock(block, 'printing', context));
  }

  it('accepts a previewed turtle program with a drawing fence', async () => {
    expect(await reportExample(program + drawing, ['module:turtle'])).toBe('');
  });

  it('reports a turtle program without a drawing fence', async () => {
    expect(await reportExample(program, ['module:turtle'])).toContain('needs a "drawing" fence');
  });

  it('reports a drawing fence without a turtle program', async () => {
    expect(await reportExample(program + drawing, [])).toContain('does not import turtle');
  });
});

describe('checkProseStyle', () => {
  it.each([
    'Add the closing bracket.',
    'Use curly brackets.',
    'Round brackets, not square brackets.',
  ])('reports the term in "%s"', (prose) => {
    expect(formatViolations(checkProseStyle(prose, 'prose'))).toContain('Expected "parentheses"');
  });

  it.each(['Use **square** brackets. The brackets hold an index.', 'Print `brackets`.'])(
    'accepts "%s"',
    (prose) => {
      expect(checkProseStyle(prose, 'prose')).toEqual([]);
    },
  );
});

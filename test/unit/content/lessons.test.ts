import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkLessonStructure } from '@/scripts/content/checks/checkLesson';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import type { Problem } from '@/scripts/content/problems';
import { parseLesson } from '@/scripts/content/source/parseLesson';
import { formatViolations, LESSON_PATH } from '@/test/unit/content/fixtures';

const MODEL_LESSON = readFileSync(path.join(CONTENT_DIRECTORY, LESSON_PATH, 'lesson.md'), 'utf8');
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
});

describe('checkLessonStructure', () => {
  it('accepts the model lesson', () => {
    expect(reportLesson(MODEL_LESSON)).toBe('');
  });

  it.each([
    'prose: Expected 350 to 700 words, found 3',
    'prose: Prose contains "Simply"',
    'opening: Expected 2 to 3 sentences, found 1',
    'examples: Expected at least 3 programs',
    'diagram: Expected 1 image, found 0',
    'checks: Expected at least 2 quick checks',
    'checks: No quick check has the category "output"',
    'why: Expected 1 callout, found 0',
    'recap: The recap must come last',
    'recap: Expected 2 to 4 points, found 0',
  ])('reports "%s"', (expected) => {
    expect(reportLesson(`${FRONT_MATTER}Simply run it.`)).toContain(expected);
  });

  it('reports a preview that the prose does not explain', () => {
    const lessonText = MODEL_LESSON.replace('---\n', '---\npreviews: { if: An if chooses. }\n');
    expect(reportLesson(lessonText)).toContain('previews.if: The prose does not contain');
  });
});

import { createGuideContext } from '@/scripts/content/checks/checkGuide';
import { checkReferences } from '@/scripts/content/checks/checkReferences';
import { checkTeachingOrder } from '@/scripts/content/checks/teachingOrder';
import type { Problem } from '@/scripts/content/problems';
import { parseGuide } from '@/scripts/content/source/parseGuide';
import { getQuestionPools } from '@/scripts/content/source/questions';
import {
  createContext,
  createFakeInterpreter,
  formatViolations,
  SAMPLE_LESSON,
} from '@/test/unit/content/fixtures';

const { source } = createContext();

function createGuide(fields: string, problems: Problem[] = []) {
  const frontMatter = `---\norder: 1\nsummary: A guide.\nicon: binary\n${fields}\n`;
  const text = SAMPLE_LESSON.replace('---\n', frontMatter);
  return parseGuide(text, { id: 'sample', file: 'guide.md' }, source.modules, problems);
}

describe('a guide', () => {
  it.each([
    ['afterModuleId: printing', 1],
    ['afterModuleId: input', 0],
    ['afterModuleId: printing\nintroduces: [input()]', 0],
  ])('with %j has %i violations for input()', async (fields, expectedCount) => {
    const interpreter = createFakeInterpreter(undefined, ['input()']);
    const context = createGuideContext(createGuide(fields), createContext(interpreter));
    const violations = await checkTeachingOrder('input()', 'code', 'sample', context);
    expect(violations).toHaveLength(expectedCount);
  });

  it('is rejected with an unknown afterModuleId', () => {
    const problems: Problem[] = [];
    createGuide('afterModuleId: loops', problems);
    expect(formatViolations(problems)).toBe('afterModuleId: Unknown id "loops"');
  });

  it('is rejected with the id of a lesson', () => {
    const guides = [{ ...createGuide('afterModuleId: input'), id: 'printing' }];
    const problems = checkReferences({ ...source, guides });
    expect(formatViolations(problems)).toContain('Duplicate id "printing"');
  });

  it('adds no question to a pool', () => {
    const guides = [createGuide('afterModuleId: input')];
    expect(getQuestionPools({ ...source, guides }).check).toEqual([]);
  });
});

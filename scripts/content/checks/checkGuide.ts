import { checkLessonStructure } from '@/scripts/content/checks/checkLesson';
import { checkProseStyle } from '@/scripts/content/checks/checkStyle';
import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkCondition, checkRange, type Violation } from '@/scripts/content/problems';
import type { SourceGuide } from '@/scripts/content/source/types';

const GUIDE_LIMITS = { maxMinutes: 15, maxWordCount: 1150 };
const MAX_SUMMARY_LENGTH = 80;

/** Returns a context in which `guide` is the last lesson of the module `afterModuleId`. */
export function createGuideContext(guide: SourceGuide, context: CheckContext): CheckContext {
  const { source } = context;
  const modules = source.modules.map((module) =>
    module.id === guide.afterModuleId ? { ...module, lessons: [...module.lessons, guide] } : module,
  );
  return { ...context, source: { ...source, modules, lessons: [...source.lessons, guide] } };
}

export function checkGuideStructure(guide: SourceGuide, { source }: CheckContext): Violation[] {
  const hasDiagram = source.diagrams.some(({ lessonId }) => lessonId === guide.id);
  return [
    ...checkRange(guide.summary.length, [1, MAX_SUMMARY_LENGTH], 'summary', 'characters'),
    ...checkProseStyle(guide.summary, 'summary'),
    ...checkCondition(hasDiagram, 'diagram', `Guide "${guide.id}" has no valid diagram.svg`),
    ...checkLessonStructure(guide, GUIDE_LIMITS),
  ];
}

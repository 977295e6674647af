import { checkCondition, type Violation } from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import type { ContentSource, SourceModule } from '@/scripts/content/source/types';

export interface CheckContext {
  interpreter: Interpreter;
  /** The whole course, whichever records are checked. */
  source: ContentSource;
}

export function listLessonIds(modules: SourceModule[]): string[] {
  return modules.flatMap((module) => module.lessons.map(({ id }) => id));
}

/** Reports each feature of `code` that no lesson up to `lastLessonId` introduces or previews. */
export async function checkTeachingOrder(
  code: string,
  field: string,
  lastLessonId: string,
  { interpreter, source }: CheckContext,
  ownPreviews: string[] = [],
): Promise<Violation[]> {
  const lessons = source.modules.flatMap((module) => module.lessons);
  const availableFeatures = lessons
    .slice(0, lessons.findIndex(({ id }) => id === lastLessonId) + 1)
    .flatMap(({ id, introduces }) => {
      const previews = source.lessons.find((lesson) => lesson.id === id)?.previews ?? {};
      return [...introduces, ...Object.keys(previews)];
    });

  return (await interpreter.listFeatures(code)).flatMap((feature) => {
    const lesson = lessons.find(({ introduces }) => introduces.includes(feature));
    const isUnlistedMethod = feature.startsWith('.') && !lesson;
    const reason = lesson ? `lesson "${lesson.id}" introduces later` : 'no lesson introduces';
    return checkCondition(
      isUnlistedMethod || availableFeatures.includes(feature) || ownPreviews.includes(feature),
      field,
      `Uses "${feature}", which ${reason}, without a preview`,
    );
  });
}

import type { ContentSource, SourceTask } from '@/scripts/content/source/types';
import { fillGaps } from '@/src/content/gaps';
import { replaceLine } from '@/src/content/replaceLine';

export function listTasks(source: ContentSource): SourceTask[] {
  return source.lessons.flatMap((lesson) => lesson.tasks);
}

export function listGuideTasks(source: ContentSource): SourceTask[] {
  return source.guides.flatMap((guide) => guide.tasks);
}

export function getSolutionCode(task: SourceTask): string {
  switch (task.kind) {
    case 'blanks':
      return fillGaps(task.code, task.answers);
    case 'faultyLine':
      return replaceLine(task.code, task.lineNumber, task.repair);
    case 'prediction':
      return task.code;
  }
}

/** Returns each distinct sequence of `gapCount` tokens that uses an entry of `tokens` at most once. */
export function listFillings(tokens: string[], gapCount: number): string[][] {
  if (gapCount === 0) return [[]];
  return [...new Set(tokens)].flatMap((token) => {
    const remainingTokens = tokens.toSpliced(tokens.indexOf(token), 1);
    return listFillings(remainingTokens, gapCount - 1).map((filling) => [token, ...filling]);
  });
}

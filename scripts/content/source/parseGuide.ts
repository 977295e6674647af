import type { Problem } from '@/scripts/content/problems';
import { guideSchema } from '@/scripts/content/source/guideSchema';
import { parseBody, parseFrontMatter } from '@/scripts/content/source/parseLesson';
import type { SourceGuide, SourceModule } from '@/scripts/content/source/types';

/** Returns the valid parts of a guide.md, and appends its errors to `problems`. */
export function parseGuide(
  guideText: string,
  { id, file }: { id: string; file: string },
  modules: SourceModule[],
  problems: Problem[],
): SourceGuide | undefined {
  const frontMatter = parseFrontMatter(guideText, guideSchema, file, problems);
  if (!frontMatter) return undefined;
  const { afterModuleId } = frontMatter;
  const difficulty = modules.find((module) => module.id === afterModuleId)?.level;
  if (!difficulty) {
    problems.push({ file, field: 'afterModuleId', message: `Unknown id "${afterModuleId}"` });
    return undefined;
  }
  return { ...frontMatter, ...parseBody(guideText, { id, file, difficulty }, problems) };
}

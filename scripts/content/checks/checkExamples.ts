/** Checks of the examples outside lessons. */
import { checkProgram } from '@/scripts/content/checks/checkProgram';
import {
  checkCodeStyle,
  checkPlaygroundLength,
  checkProseStyle,
} from '@/scripts/content/checks/checkStyle';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import type { Violation } from '@/scripts/content/problems';
import type { SourceGlossaryEntry, SourcePlaygroundExample } from '@/scripts/content/source/types';

export async function checkGlossaryEntry(
  { definition, code, expectedOutput, lessonId }: SourceGlossaryEntry,
  context: CheckContext,
): Promise<Violation[]> {
  const proseViolations = checkProseStyle(definition, 'definition');
  if (code === undefined) return proseViolations;
  return [
    ...proseViolations,
    ...checkCodeStyle(code, 'code'),
    ...(await checkProgram({ code, expectedOutput }, context.interpreter)),
    ...(await checkTeachingOrder(code, 'code', lessonId, context)),
  ];
}

export async function checkPlaygroundExample(
  example: SourcePlaygroundExample,
  { interpreter }: CheckContext,
): Promise<Violation[]> {
  return [
    ...checkProseStyle(example.summary, 'summary'),
    ...checkCodeStyle(example.code, 'code'),
    ...checkPlaygroundLength(example.code, 'code'),
    ...(await checkProgram(example, interpreter)),
  ];
}

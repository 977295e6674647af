import type { ContentSource, SourceQuestion } from '@/scripts/content/source/types';
import { BLANK } from '@/src/content/gaps';
import type { Question } from '@/src/content/types';

/** Replaces each blank in `code` with `option`, whose later lines take the blank line's indent. */
export function fillBlank(code: string, option: string): string {
  const lines = code.split('\n').map((line) => {
    const indent = line.slice(0, line.length - line.trimStart().length);
    return line.split(BLANK).join(option.replaceAll('\n', `\n${indent}`));
  });
  return lines.join('\n');
}

export function getCorrectOption({ id, options, correctIndex }: SourceQuestion): string {
  const option = options[correctIndex];
  if (option === undefined) throw new Error(`Question ${id} has no option ${correctIndex}`);
  return option;
}

/** Returns `code` completed by the correct option, or undefined when it has no blank. */
export function getCompletedCode(question: SourceQuestion): string | undefined {
  return question.code?.includes(BLANK)
    ? fillBlank(question.code, getCorrectOption(question))
    : undefined;
}

export function getQuestionPools(
  source: ContentSource,
): Record<Question['pool'], SourceQuestion[]> {
  return {
    check: source.lessons.flatMap((lesson) => lesson.checks),
    test: source.tests.flatMap((test) => test.questions),
    daily: source.dailyQuestions,
  };
}

/** Includes the guides' quick checks, which belong to no pool. */
export function listQuestions(source: ContentSource): SourceQuestion[] {
  const guideChecks = source.guides.flatMap((guide) => guide.checks);
  return [...Object.values(getQuestionPools(source)).flat(), ...guideChecks];
}

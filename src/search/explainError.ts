import type { ErrorHint } from '@/src/content/types';
import { fillHintTemplate, selectErrorHint } from '@/src/python/errorHints';

export interface ErrorExplanation {
  exceptionType: string;
  /** Inline Markdown. */
  text: string;
  lessonId: string;
}

/** Returns the hint for `normalizedQuery` when it is an exception's type and message. */
export function explainError(
  hints: ErrorHint[],
  normalizedQuery: string,
): ErrorExplanation | undefined {
  const [, name, message] = /^([\w ]+): *(.+)/.exec(normalizedQuery) ?? [];
  // A retyped name can lack its capitals or contain spaces, as in "index error".
  const foldedName = name?.replaceAll(' ', '').toLowerCase();
  const type = hints.find((hint) => hint.exceptionType.toLowerCase() === foldedName)?.exceptionType;
  if (!type || !message) return undefined;
  const hint = selectErrorHint(hints, { type, message });
  return (
    hint && {
      exceptionType: type,
      text: fillHintTemplate(hint, { type, message }),
      lessonId: hint.lessonId,
    }
  );
}

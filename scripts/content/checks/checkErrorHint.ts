import { checkProseStyle } from '@/scripts/content/checks/checkStyle';
import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkCondition, formatComparison, type Violation } from '@/scripts/content/problems';
import type { SourceErrorHint } from '@/scripts/content/source/types';
import {
  matchErrorHint,
  PLACEHOLDER_PATTERN,
  selectErrorHint,
  type HintQuery,
} from '@/src/python/errorHints';
import { TIME_LIMIT_ERROR } from '@/src/python/errors';

function checkPlaceholders(hint: SourceErrorHint, query: HintQuery): Violation[] {
  const groups = matchErrorHint(hint, query) ?? [];
  return [...hint.hintTemplate.matchAll(PLACEHOLDER_PATTERN)].flatMap(
    ([placeholder, groupNumber]) =>
      checkCondition(
        Number(groupNumber) >= 1 && Number(groupNumber) <= groups.length,
        'hintTemplate',
        `No pattern has a group for ${placeholder}`,
      ),
  );
}

/** Checks that the hint's sample selects it from all the loaded hints. */
export async function checkErrorHint(
  hint: SourceErrorHint,
  { interpreter, source }: CheckContext,
): Promise<Violation[]> {
  const result = await interpreter.runCode({
    code: hint.sampleCode,
    stdin: hint.sampleStdin ?? '',
  });
  const error = result.status === 'timeout' ? TIME_LIMIT_ERROR : result.error;
  if (!error) return [{ field: 'sampleCode', message: 'The sample raises no exception' }];

  const query = { ...error, code: hint.sampleCode };
  const selectedHint = selectErrorHint(source.errorHints, query);
  if (selectedHint !== hint) {
    const expected = `${hint.exceptionType}: ${hint.messagePattern ?? '(fallback)'}`;
    const comparison = formatComparison(expected, `${error.type}: ${error.message}`);
    const message = `The sample selects ${selectedHint?.id ?? 'no hint'}${comparison}`;
    return [{ field: 'sampleCode', message }];
  }
  return [...checkPlaceholders(hint, query), ...checkProseStyle(hint.hintTemplate, 'hintTemplate')];
}

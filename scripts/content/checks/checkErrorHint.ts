import { checkProseStyle } from '@/scripts/content/checks/checkStyle';
import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import { formatComparison, reportValues, type Violation } from '@/scripts/content/problems';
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
  const unboundPlaceholders = [...hint.hintTemplate.matchAll(PLACEHOLDER_PATTERN)]
    .filter(([, groupNumber]) => Number(groupNumber) < 1 || Number(groupNumber) > groups.length)
    .map(([placeholder]) => placeholder);
  return reportValues(unboundPlaceholders, 'hintTemplate', 'No pattern has a group for');
}

/** Checks that the hint's sample selects it from all the hints of the course. */
export async function checkErrorHint(
  hint: SourceErrorHint,
  { interpreter, source }: CheckContext,
): Promise<Violation[]> {
  const { sampleCode: code, sampleStdin: stdin = '' } = hint;
  const result = await interpreter.runCode({ code, stdin });
  const error = result.status === 'timeout' ? TIME_LIMIT_ERROR : result.error;
  if (!error) return reportValues([code], 'sampleCode', 'The sample raises no exception:');

  const query = { ...error, code };
  const selectedHint = selectErrorHint(source.errorHints, query);
  if (selectedHint?.id !== hint.id) {
    const expected = `${hint.exceptionType}: ${hint.messagePattern ?? '(fallback)'}`;
    const comparison = formatComparison(expected, `${error.type}: ${error.message}`);
    const message = `The sample selects ${selectedHint?.id ?? 'no hint'}${comparison}`;
    return [{ field: 'sampleCode', message }];
  }
  return [...checkPlaceholders(hint, query), ...checkProseStyle(hint.hintTemplate, 'hintTemplate')];
}

import type { PythonRun } from '@/components/python/usePythonRun';
import { t } from '@/src/i18n/i18n';
import { dropMaskedAnswers, splitInputLines } from '@/src/python/inputLines';
import { countCodePoints, MAX_STDIN_LENGTH } from '@/src/python/limits';
import type { RunRequest } from '@/src/python/types';

export function findStdinError(fieldText: string): string | undefined {
  const excessLength = countCodePoints(fieldText) - MAX_STDIN_LENGTH;
  if (excessLength <= 0) return undefined;
  return t('playground.stdin.tooLong', { count: excessLength, maxLength: MAX_STDIN_LENGTH });
}

/** Returns the request that repeats a finished `run`, up to its first masked answer. */
export function createReplayRequest({ request, result, inputRequests }: PythonRun): RunRequest {
  const recording = result?.recording && dropMaskedAnswers(result.recording, inputRequests);
  return { ...request, recording };
}

/** Returns the stdin field's text for the input of `run`, or '' if it has no live answer to keep. */
export function formatKeptAnswers(run: PythonRun): string {
  const { stdin, recording } = createReplayRequest(run);
  const answers = recording?.answers.filter((answer) => answer !== null) ?? [];
  return answers.length > 0 ? [...splitInputLines(stdin), ...answers].join('\n') : '';
}

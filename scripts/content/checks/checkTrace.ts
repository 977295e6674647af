import type { Program } from '@/scripts/content/checks/checkProgram';
import { checkCondition, formatComparison, type Violation } from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import type { RunResult } from '@/src/python/types';

function formatResult({ status, stdout, stderr }: RunResult): string {
  return `${stdout}${stderr}(status "${status}")`;
}

/** Checks that a traced run of a deterministic `program` has the result of an untraced run. */
export async function checkTrace(
  { code, stdin = '', outputPattern }: Program,
  runner: CodeRunner,
): Promise<Violation[]> {
  if (outputPattern !== undefined) return [];
  const untracedResult = await runner.runCode({ code, stdin });
  const tracedResult = await runner.runCode({ code, stdin, maxStepCount: MAX_STEP_COUNT });

  // A trace that stops at the step limit has only the start of the output.
  const tracedStdout = tracedResult.stdout.slice(0, tracedResult.steps?.at(-1)?.outputLength);
  const [expected, actual] =
    tracedResult.status === 'stopped'
      ? [untracedResult.stdout.slice(0, tracedStdout.length), tracedStdout]
      : [formatResult(untracedResult), formatResult(tracedResult)];
  const message = `A traced run differs from an untraced run${formatComparison(expected, actual)}`;
  return checkCondition(expected === actual, 'trace', message);
}

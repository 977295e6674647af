import { normalizeOutput } from '@/src/content/normalizeOutput';
import type { Task } from '@/src/content/taskTypes';

import { MAX_STEP_COUNT } from './limits';
import type { RunRequest, RunResult } from './types';

/** The step limit ends an infinite loop with status `stopped`, long before the time limit. */
export function createTaskRequest(code: string, { stdin = '' }: Pick<Task, 'stdin'>): RunRequest {
  return { code, stdin, maxStepCount: MAX_STEP_COUNT };
}

export function reachesGoal(
  { status, stdout }: RunResult,
  { expectedOutput }: Pick<Task, 'expectedOutput'>,
): boolean {
  return status === 'ok' && normalizeOutput(stdout) === normalizeOutput(expectedOutput);
}

/** True when another run, not the step limit, stopped a run of createTaskRequest. */
export function wasInterrupted({ status, steps = [] }: RunResult): boolean {
  return status === 'stopped' && steps.length < MAX_STEP_COUNT;
}

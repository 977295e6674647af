import { createNodeRunner, type NodeRunner } from '@/scripts/python/nodeRunner';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import type { RunRequest } from '@/src/python/types';

import { type Answer, runWithAnswers } from './runWithAnswers';

/** Starts the real interpreter for the calling test file. */
export function setUpNodeRunner() {
  let runner: NodeRunner;
  beforeAll(async () => {
    runner = await createNodeRunner();
  });
  afterAll(() => runner.close());

  return {
    runRequest: (request: RunRequest) => runner.runCode(request),
    runWithAnswers: (code: string, answers: Answer[] = [], options?: Partial<RunRequest>) =>
      runWithAnswers(runner, code, answers, options),
    runCode: (code: string, stdin = '') => runner.runCode({ code, stdin }),
    gradeCase: async (code: string, exerciseCase: ExerciseCase, options?: Partial<RunRequest>) => {
      const result = await runner.runCode({ code, stdin: '', cases: [exerciseCase], ...options });
      return result.caseResults?.[0];
    },
    traceCode: async (code: string, stdin = '') => {
      const result = await runner.runCode({ code, stdin, maxStepCount: MAX_STEP_COUNT });
      return { ...result, steps: result.steps ?? [] };
    },
  };
}

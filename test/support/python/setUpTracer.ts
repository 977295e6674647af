import { createNodeRunner, type NodeRunner } from '@/scripts/python/nodeRunner';
import { MAX_STEP_COUNT } from '@/src/services/python/limits';

/** Starts the real interpreter for the calling test file. */
export function setUpTracer() {
  let runner: NodeRunner;
  beforeAll(async () => {
    runner = await createNodeRunner();
  });
  afterAll(() => runner.close());

  return {
    runCode: (code: string) => runner.runCode({ code, stdin: '' }),
    traceCode: async (code: string, stdin = '') => {
      const result = await runner.runCode({ code, stdin, maxStepCount: MAX_STEP_COUNT });
      return { ...result, steps: result.steps ?? [] };
    },
  };
}

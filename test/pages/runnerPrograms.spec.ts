import { expect } from '@playwright/test';

import { GRADING_CASES } from '@/test/support/python/gradingCases';
import { PROGRAM_SUITES } from '@/test/support/python/programSuites';
import { test } from '@/test/support/python/runnerFixtures';

for (const { title, programCases } of PROGRAM_SUITES) {
  test.describe(title, () => {
    for (const { name, setupCode, code, stdin, expected } of programCases) {
      test(name, async ({ runnerPage }) => {
        if (setupCode) expect(await runnerPage.runCode(setupCode)).toMatchObject({ status: 'ok' });

        expect(await runnerPage.runCode(code, { stdin })).toMatchObject(expected);
      });
    }
  });
}

test.describe('grading', () => {
  for (const { name, code, cases, expected } of GRADING_CASES) {
    test(name, async ({ runnerPage }) => {
      expect(await runnerPage.runCode(code, { cases })).toMatchObject({ caseResults: expected });
    });
  }
});

import { expect } from '@playwright/test';

import { GRADING_CASES } from '@/test/support/python/gradingCases';
import {
  createReplayProgram,
  INTERACTIVE_CASES,
  REPLAYED_EXPRESSIONS,
} from '@/test/support/python/interactiveCases';
import { PROGRAM_SUITES } from '@/test/support/python/programSuites';
import { test } from '@/test/support/python/runnerFixtures';
import { runWithAnswers } from '@/test/support/python/runWithAnswers';

for (const { title, programCases } of PROGRAM_SUITES) {
  test.describe(title, () => {
    for (const { name, setupCode, code, stdin = '', expected } of programCases) {
      test(name, async ({ runnerPage }) => {
        if (setupCode)
          expect(await runnerPage.runCode({ code: setupCode })).toMatchObject({ status: 'ok' });

        expect(await runnerPage.runCode({ code, stdin })).toMatchObject(expected);
      });
    }
  });
}

test.describe('grading', () => {
  for (const { name, code, cases, timeLimitMs, expected } of GRADING_CASES) {
    test(name, async ({ runnerPage }) => {
      expect(await runnerPage.runCode({ code, cases, timeLimitMs })).toMatchObject({
        caseResults: expected,
      });
    });
  }
});

test.describe('an interactive run', () => {
  for (const { name, code, stdin = '', answers, expectedScreen } of INTERACTIVE_CASES) {
    test(name, async ({ runnerPage }) => {
      const { screenText } = await runWithAnswers(runnerPage, code, answers, { stdin });

      expect(screenText).toBe(expectedScreen);
    });
  }

  for (const expression of REPLAYED_EXPRESSIONS) {
    test(`keeps the value of ${expression} across prompts`, async ({ runnerPage }) => {
      const { stdout } = await runWithAnswers(runnerPage, createReplayProgram(expression), [
        '',
        '',
      ]);

      expect(stdout).toMatch(/^(.+\n)\1\1$/);
    });
  }
});

/** Derives the target of each drawing case by running its exercise's solution. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashInputs } from '@/scripts/assets/runStepIfStale';
import { hashText } from '@/scripts/content/bundle/hashText';
import type { Problem } from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import type { SourceExercise } from '@/scripts/content/source/types';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { encodeDrawing } from '@/src/python/drawing/encoding';

/** Besides a solution and its case, these directories determine a target. */
export const TARGET_INPUT_PATHS = ['webview/runner/harness/turtle', 'src/python/drawing'];

const CACHE_DIRECTORY = 'node_modules/.cache/snakelet/target-drawings';

/** Returns "" if `code` fails or draws nothing. */
async function drawTarget(
  code: string,
  exerciseCase: ExerciseCase,
  runner: CodeRunner,
): Promise<string> {
  const { caseResults } = await runner.runCode({ code, stdin: '', cases: [exerciseCase] });
  const { drawing = [], error } = caseResults?.[0] ?? {};
  return error ? '' : encodeDrawing(drawing);
}

/** Sets each `encodedDrawing` of `exercises`. `runner` is used only for those not yet cached. */
export async function fillTargetDrawings(
  exercises: SourceExercise[],
  runner: CodeRunner,
): Promise<Problem[]> {
  const inputHash = hashInputs(TARGET_INPUT_PATHS);
  const problems: Problem[] = [];
  mkdirSync(CACHE_DIRECTORY, { recursive: true });

  for (const { solutionCode, cases, location } of exercises) {
    for (const [index, exerciseCase] of cases.entries()) {
      const { expectedDrawing, ...caseInputs } = exerciseCase;
      if (!expectedDrawing) continue;
      const cacheKey = hashText(JSON.stringify([inputHash, solutionCode, caseInputs]));
      const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
      if (existsSync(cachePath)) {
        expectedDrawing.encodedDrawing = readFileSync(cachePath, 'utf8');
        continue;
      }

      expectedDrawing.encodedDrawing = await drawTarget(solutionCode, exerciseCase, runner);
      if (expectedDrawing.encodedDrawing) {
        writeFileSync(cachePath, expectedDrawing.encodedDrawing);
      } else {
        const message = 'solutionCode raises an exception or draws nothing';
        problems.push({ ...location, field: `cases[${index}].expectedDrawing`, message });
      }
    }
  }
  return problems;
}

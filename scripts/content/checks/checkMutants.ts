import { stringify } from 'yaml';

import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkCondition, type Violation } from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import { listMutants, type Mutant } from '@/scripts/content/python/listMutants';
import type { SourceExercise } from '@/scripts/content/source/types';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { hasPassedAllCases } from '@/src/python/grading';
import { MAX_ITERATION_COUNT } from '@/src/python/limits';

/** A mutant is taken to loop for ever past this multiple of the solution's iterations. */
const ITERATION_FACTOR = 20;
const MIN_ITERATION_COUNT = 10;

type MutantLines = Pick<Mutant, 'from' | 'to'>;

function isSameMutant(first: MutantLines, second: MutantLines): boolean {
  return first.from === second.from && first.to === second.to;
}

/** Whether `line` assigns a variable of `startingValues` the value that `task` gives it. */
function isGivenAssignment(line: string, task: string, cases: ExerciseCase[]): boolean {
  const names = cases.flatMap(({ startingValues = {} }) => Object.keys(startingValues));
  return task.includes(line) && names.some((name) => line.startsWith(`${name} = `));
}

async function findFailedCase(
  request: { code: string; maxIterationCount: number },
  cases: ExerciseCase[],
  runner: CodeRunner,
): Promise<ExerciseCase | undefined> {
  for (const exerciseCase of cases) {
    const result = await runner.runCode({ ...request, stdin: '', cases: [exerciseCase] });
    if (!hasPassedAllCases(result)) return exerciseCase;
  }
  return undefined;
}

async function listSurvivors(
  mutants: Mutant[],
  cases: ExerciseCase[],
  maxIterationCount: number,
  runner: CodeRunner,
): Promise<Mutant[]> {
  const survivors: Mutant[] = [];
  let orderedCases = cases;
  for (const mutant of mutants) {
    const request = { code: mutant.code, maxIterationCount };
    const failedCase = await findFailedCase(request, orderedCases, runner);
    // The next mutant is in nearby code, so the same case probably rejects it.
    if (failedCase) orderedCases = [...new Set([failedCase, ...orderedCases])];
    else survivors.push(mutant);
  }
  return survivors;
}

function formatSurvivors(survivors: Mutant[]): string {
  const entries = survivors.map(
    ({ from, to, lineNumber }) =>
      `${stringify([{ from, to, reason: '' }], { lineWidth: 0 }).trimEnd()} # line ${lineNumber}`,
  );
  return [
    `${survivors.length} mutants pass every case. Add a case that fails each, or give a reason:`,
    'equivalentMutants:',
    entries.join('\n').replace(/^/gm, '  '),
  ].join('\n');
}

/** Checks that each mutant of the solution fails a case, unless `equivalentMutants` lists it. */
export async function checkMutants(
  { task, solutionCode, starterCode, cases, equivalentMutants }: SourceExercise,
  { interpreter }: CheckContext,
): Promise<Violation[]> {
  const request = { code: solutionCode, stdin: '', cases, maxIterationCount: MAX_ITERATION_COUNT };
  const result = await interpreter.runCode(request);
  if (!hasPassedAllCases(result)) {
    return [{ field: 'solutionCode', message: 'Fails a case, so its mutants did not run' }];
  }

  const iterationCounts = (result.caseResults ?? []).map(
    ({ iterationCount = 0 }) => iterationCount,
  );
  const maxIterationCount = ITERATION_FACTOR * Math.max(MIN_ITERATION_COUNT, ...iterationCounts);
  const mutants = await listMutants(solutionCode, starterCode, interpreter);
  const survivors = await listSurvivors(mutants, cases, maxIterationCount, interpreter);
  const undeclaredSurvivors = survivors.filter(
    (survivor) =>
      !isGivenAssignment(survivor.from, task, cases) &&
      !equivalentMutants.some((entry) => isSameMutant(entry, survivor)),
  );
  return [
    ...checkCondition(
      undeclaredSurvivors.length === 0,
      'cases',
      formatSurvivors(undeclaredSurvivors),
    ),
    ...equivalentMutants.flatMap((entry, index) =>
      checkCondition(
        survivors.some((survivor) => isSameMutant(entry, survivor)),
        `equivalentMutants[${index}]`,
        `No surviving mutant changes ${JSON.stringify(entry.from)} to ${JSON.stringify(entry.to)}`,
      ),
    ),
  ];
}

/** Usage: npm run content:verify -- [--skip-sweeps | --only-sweeps] [PATH…] */
import { parseArgs } from 'node:util';

import { checkCourse } from '@/scripts/content/checks/checkCourse';
import {
  checkDuplicateSolutions,
  checkDuplicateTasks,
} from '@/scripts/content/checks/checkDuplicatePrograms';
import { checkDuplicateQuestions, measureBalance } from '@/scripts/content/checks/checkPools';
import { checkReferences } from '@/scripts/content/checks/checkReferences';
import { scoreMostSimilarOption } from '@/scripts/content/checks/optionSimilarity';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { formatProblem, type Problem } from '@/scripts/content/problems';
import { createInterpreter } from '@/scripts/content/python/interpreter';
import { fillTargetDrawings } from '@/scripts/content/python/targetDrawings';
import { loadContent } from '@/scripts/content/source/loadContent';
import { getQuestionPools, listQuestions } from '@/scripts/content/source/questions';
import { listGuideTasks, listTasks } from '@/scripts/content/source/tasks';
import type { ContentSource } from '@/scripts/content/source/types';
import { verifyRecords, verifySweeps } from '@/scripts/content/verifyRecords';
import { createNodeRunner } from '@/scripts/python/nodeRunner';

const FULL_RUN_RUNNER_COUNT = 2;

function printBalance(source: ContentSource): void {
  for (const [pool, questions] of Object.entries(getQuestionPools(source))) {
    if (questions.length === 0) continue;
    console.log(`${pool} pool, ${questions.length} questions:`, measureBalance(questions));
  }
}

function printGuessableQuestions(source: ContentSource): void {
  for (const question of listQuestions(source)) {
    const score = scoreMostSimilarOption(question);
    if (score > 0) console.log(`  most similar option scores ${score.toFixed(2)}: ${question.id}`);
  }
}

/** Compares the whole `course`, but only the kinds of record that `source` has. */
function checkUniqueness(source: ContentSource, course: ContentSource): Problem[][] {
  const results = [checkReferences(course)];
  if (source.exercises.length > 0) results.push(checkDuplicateSolutions(course.exercises));
  if (listQuestions(source).length + listTasks(source).length + listGuideTasks(source).length > 0) {
    results.push(
      checkDuplicateQuestions(listQuestions(course)),
      checkDuplicateTasks([...listTasks(course), ...listGuideTasks(course)], listQuestions(course)),
    );
  }
  return results;
}

async function verifyContent(): Promise<void> {
  const { values: flags, positionals: paths } = parseArgs({
    options: { 'skip-sweeps': { type: 'boolean' }, 'only-sweeps': { type: 'boolean' } },
    allowPositionals: true,
  });
  const isFullRun = paths.length === 0;
  // The interpreters start in their own threads while the content loads.
  const runnerCount = isFullRun ? FULL_RUN_RUNNER_COUNT : 1;
  const runners = await Promise.all(Array.from({ length: runnerCount }, createNodeRunner));
  const { source, problems } = loadContent(CONTENT_DIRECTORY, isFullRun ? undefined : paths);
  // Ids and programs must be unique in the whole course, whichever paths are verified.
  const course = isFullRun ? source : loadContent(CONTENT_DIRECTORY).source;
  const contexts = runners
    .map(createInterpreter)
    .map((interpreter) => ({ interpreter, source: course }));

  if (runners[0]) problems.push(...(await fillTargetDrawings(source.exercises, runners[0])));
  const results = problems.map((problem) => [problem]);
  if (!flags['only-sweeps']) {
    results.push(...checkUniqueness(source, course), ...(await verifyRecords(source, contexts)));
    if (isFullRun) results.push(checkCourse(source));
  }
  if (!flags['skip-sweeps']) results.push(...(await verifySweeps(source, contexts)));
  await Promise.all(runners.map((runner) => runner.close()));

  for (const problem of results.flat()) console.log(formatProblem(problem));
  printBalance(source);
  if (!isFullRun) printGuessableQuestions(source);
  const failedCount = results.filter((result) => result.length > 0).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

void verifyContent();

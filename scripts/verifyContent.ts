/** Usage: npm run content:verify -- [PATH…] */
import { checkCourse } from '@/scripts/content/checks/checkCourse';
import { checkDuplicateTasks } from '@/scripts/content/checks/checkDuplicateTasks';
import { checkDuplicateQuestions, measureBalance } from '@/scripts/content/checks/checkPools';
import { checkReferences } from '@/scripts/content/checks/checkReferences';
import { scoreMostSimilarOption } from '@/scripts/content/checks/optionSimilarity';
import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { formatProblem } from '@/scripts/content/problems';
import { createInterpreter } from '@/scripts/content/python/interpreter';
import { loadContent } from '@/scripts/content/source/loadContent';
import { getQuestionPools, listQuestions } from '@/scripts/content/source/questions';
import { listGuideTasks, listTasks } from '@/scripts/content/source/tasks';
import type { ContentSource } from '@/scripts/content/source/types';
import { verifyRecords } from '@/scripts/content/verifyRecords';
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

async function verifyContent(paths: string[]): Promise<void> {
  const isFullRun = paths.length === 0;
  const { source, problems } = loadContent(CONTENT_DIRECTORY, isFullRun ? undefined : paths);
  // Ids and programs must be unique in the whole course, whichever paths are verified.
  const course = isFullRun ? source : loadContent(CONTENT_DIRECTORY).source;
  const runnerCount = isFullRun ? FULL_RUN_RUNNER_COUNT : 1;
  const runners = await Promise.all(Array.from({ length: runnerCount }, createNodeRunner));
  const contexts = runners
    .map(createInterpreter)
    .map((interpreter) => ({ interpreter, source: course }));
  const recordResults = await verifyRecords(source, contexts);
  await Promise.all(runners.map((runner) => runner.close()));
  const results = [
    ...problems.map((problem) => [problem]),
    checkReferences(course),
    checkDuplicateQuestions(listQuestions(course)),
    checkDuplicateTasks([...listTasks(course), ...listGuideTasks(course)], listQuestions(course)),
    ...recordResults,
    ...(isFullRun ? [checkCourse(source)] : []),
  ];

  for (const problem of results.flat()) console.log(formatProblem(problem));
  printBalance(source);
  if (!isFullRun) printGuessableQuestions(source);
  const failedCount = results.filter((result) => result.length > 0).length;
  console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

void verifyContent(process.argv.slice(2));

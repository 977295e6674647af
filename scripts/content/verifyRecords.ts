import { checkRow, checkSheetStructure, checkTrap } from '@/scripts/content/checks/checkCheatSheet';
import { checkCover } from '@/scripts/content/checks/checkCover';
import { checkDiagram } from '@/scripts/content/checks/checkDiagram';
import { checkErrorHint } from '@/scripts/content/checks/checkErrorHint';
import { checkGlossaryEntry, checkPlaygroundExample } from '@/scripts/content/checks/checkExamples';
import { checkExercise } from '@/scripts/content/checks/checkExercise';
import { checkGuideStructure, createGuideContext } from '@/scripts/content/checks/checkGuide';
import { checkCodeBlock, checkLessonStructure } from '@/scripts/content/checks/checkLesson';
import { checkMutants } from '@/scripts/content/checks/checkMutants';
import { checkTest } from '@/scripts/content/checks/checkPools';
import { checkProject } from '@/scripts/content/checks/checkProject';
import { checkQuestion } from '@/scripts/content/checks/checkQuestion';
import { checkFillings, checkTask } from '@/scripts/content/checks/checkTask';
import { listLessonIds, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import {
  locateViolations,
  type Location,
  type Problem,
  type Violation,
} from '@/scripts/content/problems';
import { listRows, listTraps } from '@/scripts/content/source/cheatSheets';
import { listGuideTasks, listTasks } from '@/scripts/content/source/tasks';
import type {
  ContentSource,
  SourceDailyQuestion,
  SourceGuide,
  SourceLesson,
  SourceModule,
  SourceTest,
} from '@/scripts/content/source/types';

type Job = (context: CheckContext) => Promise<Problem[]>;

function createJobs<Entry extends { location: Location }>(
  records: Entry[],
  checkRecord: (record: Entry, context: CheckContext) => Violation[] | Promise<Violation[]>,
): Job[] {
  return records.map((record) => async (context) => {
    try {
      return locateViolations(record.location, await checkRecord(record, context));
    } catch (error) {
      return [{ ...record.location, message: `Cannot be checked: ${String(error)}` }];
    }
  });
}

function createBlockJobs(lesson: SourceLesson): Job[] {
  const codeBlocks = lesson.blocks.filter((block) => block.type === 'code');
  return [
    ...createJobs(codeBlocks, (block, context) => checkCodeBlock(block, lesson.id, context)),
    ...createJobs(lesson.checks, (check, context) => checkQuestion(check, [lesson.id], context)),
    ...createJobs(lesson.tasks, checkTask),
  ];
}

function createLessonJobs(lesson: SourceLesson): Job[] {
  return [...createJobs([lesson], () => checkLessonStructure(lesson)), ...createBlockJobs(lesson)];
}

function createGuideJobs(guide: SourceGuide): Job[] {
  const jobs = [...createJobs([guide], checkGuideStructure), ...createBlockJobs(guide)];
  return jobs.map((job) => (context) => job(createGuideContext(guide, context)));
}

function createTestJobs(test: SourceTest, modules: SourceModule[]): Job[] {
  const lessonIds = listLessonIds(modules.filter(({ id }) => test.moduleIds.includes(id)));
  return [
    ...createJobs([test], checkTest),
    ...createJobs(test.questions, (question, context) =>
      checkQuestion(question, lessonIds, context),
    ),
  ];
}

function checkDailyQuestion(
  question: SourceDailyQuestion,
  context: CheckContext,
): Promise<Violation[]> {
  const { modules } = context.source;
  const lastIndex = modules.findLastIndex(({ level }) => level === question.difficulty);
  return checkQuestion(question, listLessonIds(modules.slice(0, lastIndex + 1)), context);
}

/** The `contexts` run concurrently. */
async function runJobs(jobs: Job[], contexts: CheckContext[]): Promise<Problem[][]> {
  const results: Problem[][] = [];
  // The loops share one iterator, so each job goes to the first idle interpreter.
  const queue = jobs.entries();
  await Promise.all(
    contexts.map(async (context) => {
      for (const [index, job] of queue) results[index] = await job(context);
    }),
  );
  return results;
}

/** Returns one list of problems for each record checked. */
export function verifyRecords(
  source: ContentSource,
  contexts: CheckContext[],
): Promise<Problem[][]> {
  const jobs = [
    ...source.lessons.flatMap(createLessonJobs),
    ...createJobs(source.diagrams, checkDiagram),
    ...createJobs(source.covers, ({ svg }) => checkCover(svg)),
    ...createJobs(source.exercises, checkExercise),
    ...createJobs(source.glossary, checkGlossaryEntry),
    ...createJobs(source.cheatSheets, checkSheetStructure),
    ...createJobs(source.cheatSheets.flatMap(listRows), checkRow),
    ...createJobs(source.cheatSheets.flatMap(listTraps), checkTrap),
    ...source.guides.flatMap(createGuideJobs),
    ...source.tests.flatMap((test) => createTestJobs(test, source.modules)),
    ...createJobs(source.dailyQuestions, checkDailyQuestion),
    ...createJobs(source.projects, checkProject),
    ...createJobs(source.playgroundExamples, checkPlaygroundExample),
    ...createJobs(source.errorHints, checkErrorHint),
  ];
  return runJobs(jobs, contexts);
}

/** Runs every filling and every mutant. Returns one list of problems for each record checked. */
export function verifySweeps(
  source: ContentSource,
  contexts: CheckContext[],
): Promise<Problem[][]> {
  const tasks = [...listTasks(source), ...listGuideTasks(source)];
  const blanksTasks = tasks.filter((task) => task.kind === 'blanks');
  const jobs = [
    ...createJobs(blanksTasks, checkFillings),
    ...createJobs(source.exercises, checkMutants),
  ];
  return runJobs(jobs, contexts);
}

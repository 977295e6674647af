import { checkDiagram } from '@/scripts/content/checks/checkDiagram';
import { checkErrorHint } from '@/scripts/content/checks/checkErrorHint';
import { checkGlossaryEntry, checkPlaygroundExample } from '@/scripts/content/checks/checkExamples';
import { checkExercise } from '@/scripts/content/checks/checkExercise';
import { checkCodeBlock, checkLessonStructure } from '@/scripts/content/checks/checkLesson';
import { checkTest } from '@/scripts/content/checks/checkPools';
import { checkProject } from '@/scripts/content/checks/checkProject';
import { checkQuestion } from '@/scripts/content/checks/checkQuestion';
import { listLessonIds, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import {
  getErrorMessage,
  locateViolations,
  type Location,
  type Problem,
  type Violation,
} from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import type {
  ContentSource,
  SourceDailyQuestion,
  SourceLesson,
  SourceModule,
  SourceTest,
} from '@/scripts/content/source/types';

type Task = (context: CheckContext) => Promise<Problem[]>;

function createTasks<Entry extends { location: Location }>(
  records: Entry[],
  checkRecord: (record: Entry, context: CheckContext) => Violation[] | Promise<Violation[]>,
): Task[] {
  return records.map((record) => async (context) => {
    try {
      return locateViolations(record.location, await checkRecord(record, context));
    } catch (error) {
      return [{ ...record.location, message: `Cannot be checked: ${getErrorMessage(error)}` }];
    }
  });
}

function createLessonTasks(lesson: SourceLesson): Task[] {
  const codeBlocks = lesson.blocks.filter((block) => block.type === 'code');
  return [
    ...createTasks([lesson], checkLessonStructure),
    ...createTasks(codeBlocks, (block, context) => checkCodeBlock(block, lesson.id, context)),
    ...createTasks(lesson.checks, (check, context) => checkQuestion(check, [lesson.id], context)),
  ];
}

function createTestTasks(test: SourceTest, modules: SourceModule[]): Task[] {
  const lessonIds = listLessonIds(modules.filter(({ id }) => test.moduleIds.includes(id)));
  return [
    ...createTasks([test], checkTest),
    ...createTasks(test.questions, (question, context) =>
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

/** Returns one list of problems for each record checked. The interpreters work concurrently. */
export async function verifyRecords(
  source: ContentSource,
  interpreters: Interpreter[],
): Promise<Problem[][]> {
  const tasks = [
    ...source.lessons.flatMap(createLessonTasks),
    ...createTasks(source.diagrams, checkDiagram),
    ...createTasks(source.exercises, checkExercise),
    ...createTasks(source.glossary, checkGlossaryEntry),
    ...source.tests.flatMap((test) => createTestTasks(test, source.modules)),
    ...createTasks(source.dailyQuestions, checkDailyQuestion),
    ...createTasks(source.projects, checkProject),
    ...createTasks(source.playgroundExamples, checkPlaygroundExample),
    ...createTasks(source.errorHints, checkErrorHint),
  ];
  const results: Problem[][] = [];
  // The loops share one iterator, so each task goes to the first idle interpreter.
  const queue = tasks.entries();
  await Promise.all(
    interpreters.map(async (interpreter) => {
      for (const [index, task] of queue) results[index] = await task({ interpreter, source });
    }),
  );
  return results;
}

import { checkDeterminism, checkProgram, compareText } from '@/scripts/content/checks/checkProgram';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { countSentences, listWords } from '@/scripts/content/checks/prose';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import {
  checkCondition,
  checkRange,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import { getSolutionCode, listFillings } from '@/scripts/content/source/tasks';
import type {
  SourceBlanksTask,
  SourceFaultyLineTask,
  SourceTask,
} from '@/scripts/content/source/types';
import { fillGaps } from '@/src/content/gaps';
import { replaceLine } from '@/src/content/replaceLine';
import { formatErrorSummary } from '@/src/python/errors';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import { createTaskRequest, reachesGoal } from '@/src/python/taskRuns';
import type { RunResult } from '@/src/python/types';

/** With three gaps, this bounds a task at 120 fillings. */
const MAX_TOKEN_COUNT = 6;
const MAX_TOKEN_LENGTH = 24;
const MAX_HINT_WORD_COUNT = 25;
const MAX_PREDICTION_LENGTH = 20;
/** Printable ASCII with single spaces between words. The iOS keyboard has no backtick key. */
const TYPABLE_PATTERN = /^[!-_a-~]+( [!-_a-~]+)*$/;

function runWithStepLimit(code: string, task: SourceTask, runner: CodeRunner): Promise<RunResult> {
  return runner.runCode(createTaskRequest(code, task));
}

function checkTermination({ status }: RunResult, subject: string): Violation[] {
  const message = `${subject} does not end within ${MAX_STEP_COUNT} steps`;
  return checkCondition(status === 'ok' || status === 'error', 'code', message);
}

function checkWording({ goal, hint, explanation }: SourceTask): Violation[] {
  return [
    ...checkRange(countSentences(goal), [1, 1], 'goal', 'sentence'),
    ...checkRange(listWords(hint).length, [1, MAX_HINT_WORD_COUNT], 'hint', 'words'),
    ...checkProseStyle(goal, 'goal'),
    ...checkProseStyle(hint, 'hint'),
    ...checkProseStyle(explanation, 'explanation'),
  ];
}

async function checkSolution(task: SourceTask, context: CheckContext): Promise<Violation[]> {
  const { stdin, expectedOutput, lessonId } = task;
  const code = getSolutionCode(task);
  return [
    ...checkCodeStyle(code, 'code'),
    ...checkTermination(await runWithStepLimit(code, task, context.interpreter), 'The solution'),
    ...(await checkProgram({ code, stdin, expectedOutput }, context.interpreter)),
    ...(await checkTeachingOrder(code, 'code', lessonId, context)),
  ];
}

function checkTokens({ answers, distractors }: SourceBlanksTask): Violation[] {
  const tokens = [...answers, ...distractors];
  return [
    ...checkRange(tokens.length, [3, MAX_TOKEN_COUNT], 'tokens', 'answers and distractors'),
    ...checkCodeStyle(tokens.join('\n'), 'tokens', MAX_TOKEN_LENGTH),
  ];
}

/** Runs every filling other than `task.answers`. */
export async function checkFillings(
  task: SourceBlanksTask,
  { interpreter }: CheckContext,
): Promise<Violation[]> {
  const tokens = [...task.answers, ...task.distractors];
  // checkTask reports this, and the number of fillings would be unbounded.
  if (tokens.length > MAX_TOKEN_COUNT) return [];

  const otherFillings = listFillings(tokens, task.answers.length).filter((filling) =>
    filling.some((token, index) => token !== task.answers[index]),
  );
  const passingFillings: string[][] = [];
  for (const filling of otherFillings) {
    const result = await runWithStepLimit(fillGaps(task.code, filling), task, interpreter);
    if (reachesGoal(result, task)) passingFillings.push(filling);
  }
  const message =
    `Expected under half of the ${otherFillings.length} other fillings to print expectedOutput, ` +
    `found ${passingFillings.length}: ${JSON.stringify(passingFillings)}`;
  return checkCondition(passingFillings.length < otherFillings.length / 2, 'distractors', message);
}

async function checkFaultyProgram(
  task: SourceFaultyLineTask,
  context: CheckContext,
): Promise<Violation[]> {
  const { code, stdin = '', lessonId } = task;
  const result = await runWithStepLimit(code, task, context.interpreter);
  const terminationViolations = checkTermination(result, 'The faulty program');
  if (terminationViolations.length > 0) return terminationViolations;

  const errorLine = result.error ? formatErrorSummary(result.error) : '';
  return [
    ...checkCodeStyle(code, 'code'),
    ...checkCondition(!reachesGoal(result, task), 'code', `Passes without a repair:\n${code}`),
    ...compareText(task.actualOutput, result.stdout, 'actualOutput'),
    ...compareText(task.actualError ?? '', errorLine, 'actualError'),
    ...(await checkDeterminism({ code, stdin }, result.stdout, context.interpreter)),
    ...(await checkTeachingOrder(code, 'code', lessonId, context)),
  ];
}

async function checkWrongRepairs(
  task: SourceFaultyLineTask,
  runner: CodeRunner,
): Promise<Violation[]> {
  const { code, lineNumber, distractors, actualError = '' } = task;
  const lines = [code.split('\n')[lineNumber - 1], ...distractors];
  const duplicates = distractors.filter((line, index) => lines.indexOf(line) <= index);
  const violations = [
    ...checkCodeStyle(distractors.join('\n'), 'distractors'),
    ...reportValues(duplicates, 'distractors', 'Repeats a distractor or the faulty line:'),
  ];
  for (const [index, line] of distractors.entries()) {
    const field = `distractors[${index}]`;
    const result = await runWithStepLimit(replaceLine(code, lineNumber, line), task, runner);
    const isMisindented =
      result.error?.type === 'IndentationError' && !actualError.startsWith('IndentationError');
    violations.push(
      ...checkCondition(!reachesGoal(result, task), field, `"${line}" also prints expectedOutput`),
      ...checkCondition(!isMisindented, field, `"${line}" raises IndentationError`),
    );
  }
  return violations;
}

function checkPrediction({ expectedOutput }: SourceTask): Violation[] {
  const field = 'expectedOutput';
  const message =
    'Expected one line of ASCII with single spaces and no backtick, ' +
    `found ${JSON.stringify(expectedOutput)}`;
  return [
    ...checkRange(expectedOutput.length, [1, MAX_PREDICTION_LENGTH], field, 'characters'),
    ...checkCondition(TYPABLE_PATTERN.test(expectedOutput), field, message),
  ];
}

export async function checkTask(task: SourceTask, context: CheckContext): Promise<Violation[]> {
  const violations = [...checkWording(task), ...(await checkSolution(task, context))];
  switch (task.kind) {
    case 'blanks':
      return [...violations, ...checkTokens(task)];
    case 'faultyLine':
      return [
        ...violations,
        ...(await checkFaultyProgram(task, context)),
        ...(await checkWrongRepairs(task, context.interpreter)),
      ];
    case 'prediction':
      return [...violations, ...checkPrediction(task)];
  }
}

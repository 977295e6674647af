import { checkProgram, compareText, describeFailure } from '@/scripts/content/checks/checkProgram';
import {
  checkCodeStyle,
  checkPlaygroundLength,
  checkProseStyle,
} from '@/scripts/content/checks/checkStyle';
import type { CheckContext } from '@/scripts/content/checks/teachingOrder';
import {
  checkRange,
  checkCondition,
  formatComparison,
  type Violation,
} from '@/scripts/content/problems';
import type { CodeRunner } from '@/scripts/content/python/interpreter';
import type { SourceProject } from '@/scripts/content/source/types';
import type { Difficulty } from '@/src/content/types';

const MAX_LINE_LENGTH = 79;

function getExpectedLevel(order: number): Difficulty {
  if (order <= 4) return 'beginner';
  return order <= 8 ? 'intermediate' : 'advanced';
}

function checkDescription(project: SourceProject): Violation[] {
  const { order, level, runnable, steps, outputPreview, expectedOutput } = project;
  const hasPreview = expectedOutput.split('\n').some((line) => line.trim() === outputPreview);
  return [
    ...compareText(getExpectedLevel(order), level, 'level'),
    ...checkCondition(runnable || level === 'advanced', 'runnable', `Is false at level "${level}"`),
    ...checkRange(steps.length, [5, 8], 'steps', 'steps'),
    ...checkCondition(hasPreview, 'outputPreview', `expectedOutput has no line "${outputPreview}"`),
    ...checkProseStyle(project.overview, 'overview'),
    ...checkProseStyle(project.explanation, 'explanation'),
    ...steps.flatMap(({ text }, index) => checkProseStyle(text, `steps[${index}].text`)),
  ];
}

async function checkStarter(
  { starterCode, steps, sampleStdin = '' }: SourceProject,
  runner: CodeRunner,
): Promise<Violation[]> {
  const actual = [...new Set(starterCode.match(/# Step \d+:/g))].sort().join('\n');
  const expected = steps.map((_, index) => `# Step ${index + 1}:`).join('\n');
  const result = await runner.runCode({ code: starterCode, stdin: sampleStdin });
  return [
    ...checkCodeStyle(starterCode, 'starter.py', MAX_LINE_LENGTH),
    ...compareText(expected, actual, 'starter.py'),
    ...checkCondition(result.status === 'ok', 'starter.py', describeFailure(result)),
  ];
}

async function checkInvalidInput(
  { solutionCode, invalidInputCases, sampleStdin }: SourceProject,
  runner: CodeRunner,
): Promise<Violation[]> {
  const violations = sampleStdin
    ? checkRange(invalidInputCases.length, [1, Infinity], 'invalidInputCases', 'case')
    : [];
  for (const [index, { stdin, expectedMessage }] of invalidInputCases.entries()) {
    const field = `invalidInputCases[${index}]`;
    const result = await runner.runCode({ code: solutionCode, stdin });
    const message = `Output lacks expectedMessage${formatComparison(expectedMessage, result.stdout)}`;
    violations.push(
      ...checkCondition(result.status === 'ok', field, describeFailure(result)),
      ...checkCondition(result.stdout.includes(expectedMessage), field, message),
    );
  }
  return violations;
}

/** Runs the solution on each proper prefix of sampleStdin, and reports the first failure. */
async function checkEndOfInput(
  { solutionCode, sampleStdin = '' }: SourceProject,
  runner: CodeRunner,
): Promise<Violation[]> {
  const lines = sampleStdin.split(/(?<=\n)/);
  for (let lineCount = 0; lineCount < lines.length; lineCount += 1) {
    const stdin = lines.slice(0, lineCount).join('');
    const result = await runner.runCode({ code: solutionCode, stdin });
    if (result.status !== 'ok') {
      const message = `Fails when sampleStdin ends after ${lineCount} lines. ${describeFailure(result)}`;
      return [{ field: 'solution.py', message }];
    }
  }
  return [];
}

export async function checkProject(
  project: SourceProject,
  { interpreter }: CheckContext,
): Promise<Violation[]> {
  const { solutionCode: code, sampleStdin: stdin, expectedOutput, outputPattern } = project;
  return [
    ...checkDescription(project),
    ...(await checkStarter(project, interpreter)),
    ...checkCodeStyle(code, 'solution.py', MAX_LINE_LENGTH),
    ...(project.runnable ? checkPlaygroundLength(code, 'solution.py') : []),
    ...(await checkProgram({ code, stdin, expectedOutput, outputPattern }, interpreter)),
    ...(await checkInvalidInput(project, interpreter)),
    ...(await checkEndOfInput(project, interpreter)),
  ];
}

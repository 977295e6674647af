import { checkPreviews } from '@/scripts/content/checks/checkLesson';
import { checkProgram, compareText, describeFailure } from '@/scripts/content/checks/checkProgram';
import {
  checkCodeStyle,
  checkPlaygroundLength,
  checkProseStyle,
} from '@/scripts/content/checks/checkStyle';
import {
  checkTeachingOrder,
  listLessonIds,
  type CheckContext,
} from '@/scripts/content/checks/teachingOrder';
import {
  checkRange,
  checkCondition,
  formatComparison,
  reportValues,
  type Violation,
} from '@/scripts/content/problems';
import type { CodeRunner, Interpreter } from '@/scripts/content/python/interpreter';
import type { SourceProject } from '@/scripts/content/source/types';
import type { Difficulty } from '@/src/content/types';

/** The order of the last module that each project may use, by project order. */
const AFTER_MODULE_ORDERS = [6, 6, 9, 6, 10, 12, 15, 16, 17, 18, 18];

function getExpectedLevel(order: number): Difficulty {
  if (order <= 4) return 'beginner';
  return order <= 8 ? 'intermediate' : 'advanced';
}

function checkDescription(project: SourceProject): Violation[] {
  const { order, level, runnable, steps, extensions, previews, overview } = project;
  const previewFeatures = Object.keys(previews);
  const nonModuleFeatures = previewFeatures.filter((feature) => !feature.startsWith('module:'));
  return [
    ...compareText(getExpectedLevel(order), level, 'level'),
    ...checkCondition(runnable || level === 'advanced', 'runnable', `Is false at level "${level}"`),
    ...checkRange(steps.length, [5, 8], 'steps', 'steps'),
    ...checkRange(extensions.length, [2, 5], 'extensions', 'extensions'),
    ...checkRange(previewFeatures.length, [0, 1], 'previews', 'previews'),
    ...reportValues(nonModuleFeatures, 'previews', 'Expected a standard module, found'),
    ...checkPreviews(previews, overview),
    ...checkProseStyle(overview, 'overview'),
    ...checkProseStyle(project.explanation, 'explanation'),
    ...steps.flatMap(({ text }, index) => checkProseStyle(text, `steps[${index}].text`)),
    ...extensions.flatMap(({ text }, index) => checkProseStyle(text, `extensions[${index}].text`)),
  ];
}

/** Checks the line length and the features of every program. An extension may use its own lessons. */
async function checkListings(
  project: SourceProject,
  taughtLessonIds: string[],
  context: CheckContext,
): Promise<Violation[]> {
  const maxLineLength = project.order <= 6 ? 48 : 60;
  const previews = Object.keys(project.previews);
  const courseLessonIds = listLessonIds(context.source.modules);
  const listings = [
    { field: 'starter.py', code: project.starterCode, lessonIds: taughtLessonIds },
    { field: 'solution.py', code: project.solutionCode, lessonIds: taughtLessonIds },
    ...project.extensions.map(({ example, lessonIds }, index) => ({
      field: `extensions[${index}].example`,
      code: example?.code,
      lessonIds: [...taughtLessonIds, ...lessonIds],
    })),
  ];

  const violations: Violation[] = [];
  for (const { field, code, lessonIds } of listings) {
    if (code === undefined) continue;
    const lastLessonId = courseLessonIds.findLast((id) => lessonIds.includes(id)) ?? '';
    violations.push(
      ...checkCodeStyle(code, field, maxLineLength),
      ...(await checkTeachingOrder(code, field, lastLessonId, context, previews)),
    );
  }
  return violations;
}

async function checkStarter(
  { starterCode, steps, sampleStdin = '' }: SourceProject,
  runner: CodeRunner,
): Promise<Violation[]> {
  const actual = [...new Set(starterCode.match(/# Step \d+:/g))].sort().join('\n');
  const expected = steps.map((_, index) => `# Step ${index + 1}:`).join('\n');
  const result = await runner.runCode({ code: starterCode, stdin: sampleStdin });
  return [
    ...checkPlaygroundLength(starterCode, 'starter.py'),
    ...compareText(expected, actual, 'starter.py'),
    ...checkCondition(result.status === 'ok', 'starter.py', describeFailure(result)),
  ];
}

function getSeededSolution({ solutionCode, sampleSeed }: SourceProject): string {
  if (sampleSeed === undefined) return solutionCode;
  // `__import__` binds no name, so a solution that lacks its own import still fails.
  return `__import__("random").seed(${sampleSeed})\n${solutionCode}`;
}

async function checkSolution(
  project: SourceProject,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const { solutionCode, level, sampleStdin, expectedOutput, outputPattern } = project;
  const code = getSeededSolution(project);
  const lineCount = solutionCode.split('\n').length;
  const violations = [
    ...(level === 'beginner' ? checkRange(lineCount, [15, 35], 'solution.py', 'lines') : []),
    ...(project.runnable ? checkPlaygroundLength(solutionCode, 'solution.py') : []),
    ...(await checkProgram(
      { code, stdin: sampleStdin, expectedOutput, outputPattern },
      interpreter,
    )),
  ];
  for (const [index, { stdin, expectedMessage }] of project.invalidInputCases.entries()) {
    const field = `invalidInputCases[${index}]`;
    const result = await interpreter.runCode({ code, stdin });
    const message = `Output lacks expectedMessage${formatComparison(expectedMessage, result.stdout)}`;
    violations.push(
      ...checkCondition(result.status === 'ok', field, describeFailure(result)),
      ...checkCondition(result.stdout.includes(expectedMessage), field, message),
    );
  }
  return violations;
}

async function checkExtensionOutputs(
  { extensions }: SourceProject,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const violations: Violation[] = [];
  for (const [index, { example }] of extensions.entries()) {
    if (!example) continue;
    for (const { field, message } of await checkProgram(example, interpreter)) {
      violations.push({ field: `extensions[${index}].example.${field}`, message });
    }
  }
  return violations;
}

export async function checkProject(
  project: SourceProject,
  context: CheckContext,
): Promise<Violation[]> {
  const { interpreter, source } = context;
  const taughtModules = source.modules.slice(0, AFTER_MODULE_ORDERS[project.order - 1]);
  const taughtLessonIds = listLessonIds(taughtModules);
  const laterLessonIds = [project, ...project.steps]
    .flatMap(({ lessonIds }) => lessonIds)
    .filter((id) => !taughtLessonIds.includes(id));
  return [
    ...compareText(taughtModules.at(-1)?.id ?? '', project.afterModuleId, 'afterModuleId'),
    ...reportValues(laterLessonIds, 'lessonIds', 'No module up to afterModuleId has the lesson'),
    ...checkDescription(project),
    ...(await checkListings(project, taughtLessonIds, context)),
    ...(await checkStarter(project, interpreter)),
    ...(await checkSolution(project, interpreter)),
    ...(await checkExtensionOutputs(project, interpreter)),
  ];
}

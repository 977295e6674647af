import { createGuideContext } from '@/scripts/content/checks/checkGuide';
import { listCommonMethods } from '@/scripts/content/checks/checkMethodCoverage';
import { checkProgram, compareText } from '@/scripts/content/checks/checkProgram';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { listWords } from '@/scripts/content/checks/prose';
import {
  checkTeachingOrder,
  listLessonIds,
  type CheckContext,
} from '@/scripts/content/checks/teachingOrder';
import { checkRange, reportValues, type Violation } from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import {
  listTraps,
  type SourceCheatSheet,
  type SourceRow,
  type SourceSection,
  type SourceSnippet,
  type SourceTrap,
} from '@/scripts/content/source/cheatSheets';
import { createSnippetProgram } from '@/src/content/createSnippetProgram';
import { formatErrorSummary } from '@/src/python/errors';

const MAX_LINE_LENGTH = 40;
/** The screen renders a whole section without virtualisation. */
const MAX_ROW_COUNT = 12;

function checkCodeSize(code: string, field: string, maxLineCount: number): Violation[] {
  return [
    ...checkCodeStyle(code, field, MAX_LINE_LENGTH),
    ...checkRange(code.split('\n').length, [1, maxLineCount], field, 'lines'),
  ];
}

function checkSection({ id, title, setupCode = '', rows, traps }: SourceSection): Violation[] {
  return [
    ...checkRange(title.length, [1, 20], `${id}.title`, 'characters'),
    ...checkCodeSize(setupCode, `${id}.setupCode`, 14),
    ...checkRange(rows.length, [2, MAX_ROW_COUNT], `${id}.rows`, 'rows'),
    ...checkRange(traps.length, [0, 3], `${id}.traps`, 'traps'),
  ];
}

export function checkSheetStructure(sheet: SourceCheatSheet): Violation[] {
  return [
    ...checkRange(sheet.sections.length, [2, 8], 'sections', 'sections'),
    ...checkRange(listTraps(sheet).length, [2, Infinity], 'sections', 'traps'),
    ...sheet.sections.flatMap(checkSection),
  ];
}

/** Runs the program that the Playground opens, then a variant that prints each `repr`. */
async function checkResult(
  snippet: SourceSnippet,
  setupCode: string | undefined,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const { stdin = '', output, value, variables = {}, error = '', resultPattern } = snippet;
  const code = createSnippetProgram(snippet, setupCode);
  const result = await interpreter.runCode({ code, stdin });
  const errorLine = result.error ? formatErrorSummary(result.error) : '';
  if (error || errorLine) {
    return [
      ...compareText(error, errorLine, 'error'),
      ...compareText(output ?? '', result.stdout, 'output'),
    ];
  }
  const variableLines = Object.entries(variables).map(([name, repr]) => `${name} is ${repr}`);
  const reprProgram = {
    code: createSnippetProgram(snippet, setupCode, (expression) => `repr(${expression})`),
    stdin,
    expectedOutput: [output, value, ...variableLines].filter(Boolean).join('\n'),
    outputPattern: resultPattern,
  };
  return checkProgram(reprProgram, interpreter);
}

async function checkChanges(
  { setupCode, code, stdin = '', changes }: SourceRow,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const mutatedNames = setupCode
    ? await interpreter.listMutatedNames(setupCode, { code, stdin })
    : [];
  const missingNames = mutatedNames.filter((name) => !changes.includes(name));
  const extraNames = changes.filter((name) => !mutatedNames.includes(name));
  return [
    ...reportValues(missingNames, 'changes', 'Omits the mutated object'),
    ...reportValues(extraNames, 'changes', 'code mutates no object of setupCode named'),
  ];
}

/** Returns the last lesson of the row's module, or the row's own lesson if that is later. */
function getLastLessonId({ moduleId, lessonId }: SourceRow, { source }: CheckContext): string {
  const moduleIndex = source.modules.findIndex(({ id }) => id === moduleId);
  const lessonIds = listLessonIds(source.modules.slice(0, moduleIndex + 1));
  return lessonIds.includes(lessonId) ? (lessonIds.at(-1) ?? lessonId) : lessonId;
}

function checkRowTeachingOrder(row: SourceRow, courseContext: CheckContext): Promise<Violation[]> {
  const guide = courseContext.source.guides.find(({ id }) => id === row.lessonId);
  const context = guide ? createGuideContext(guide, courseContext) : courseContext;
  const program = createSnippetProgram(row, row.setupCode);
  // A method's feature name omits its type, so `set.update` would otherwise need `dict.update`'s lesson.
  const commonMethods = listCommonMethods(row.moduleId).map((name) => `.${name}()`);
  return checkTeachingOrder(program, 'code', getLastLessonId(row, context), context, commonMethods);
}

export async function checkRow(row: SourceRow, context: CheckContext): Promise<Violation[]> {
  return [
    ...checkCodeSize(row.code, 'code', 10),
    ...checkRange(listWords(row.explanation).length, [1, 20], 'explanation', 'words'),
    ...checkProseStyle(row.explanation, 'explanation'),
    ...(await checkResult(row, row.setupCode, context.interpreter)),
    ...(await checkChanges(row, context.interpreter)),
    ...(await checkRowTeachingOrder(row, context)),
  ];
}

export async function checkTrap(
  { text, proof, setupCode }: SourceTrap,
  { interpreter }: CheckContext,
): Promise<Violation[]> {
  return [
    ...checkRange(listWords(text).length, [1, 40], 'text', 'words'),
    ...checkProseStyle(text, 'text'),
    ...(proof ? await checkResult(proof, setupCode, interpreter) : []),
  ];
}

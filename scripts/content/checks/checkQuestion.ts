import { checkProof } from '@/scripts/content/checks/checkProof';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkCondition, reportValues, type Violation } from '@/scripts/content/problems';
import { getCompletedCode, getCorrectOption } from '@/scripts/content/source/questions';
import type { SourceQuestion } from '@/scripts/content/source/types';
import { normalizeOutput } from '@/src/content/normalizeOutput';

const REFERENCE_PATTERNS = [
  /\b([Oo]ptions?|[Aa]nswers?|[Cc]hoices?)( is)? \(?[A-D]\b/,
  /\b[A-D] is (correct|right|wrong|incorrect)\b/,
  /\boption [1-4]\b/i,
  /\b(first|second|third|fourth|last|top|bottom) (two )?options?\b/i,
];
const CATCH_ALL_OPTION_PATTERN = /\b(all|none|both) of (the above|these)\b/i;

const OUTPUT_STEM_ENDING = 'What is the result of running this program?';
const VALUE_STEM_ENDING = ', or which error stops the program?';
const OUTPUT_STEM_PATTERN = /\bWhat (does|will) (it|this|(this|the) (program|code)) print\?/;
const EXCEPTION_OPTION_PATTERN = /^`?(\w+Error|StopIteration)`?$/;

/** A fixed ending keeps the stem from revealing whether an exception is the answer. */
function getStemEnding({ stem, proof, options }: SourceQuestion): string {
  if (proof?.kind === 'output' || OUTPUT_STEM_PATTERN.test(stem)) return OUTPUT_STEM_ENDING;
  const hasExceptionOption = options.some((option) => EXCEPTION_OPTION_PATTERN.test(option));
  return proof?.kind === 'value' && hasExceptionOption ? VALUE_STEM_ENDING : '';
}

function checkWording(question: SourceQuestion): Violation[] {
  const { stem, code = '', options, optionFormat, explanation } = question;
  const ending = getStemEnding(question);
  const texts = options.map(normalizeOutput);
  const duplicates = texts.filter((text, index) => texts.indexOf(text) < index);
  const catchAllOptions = options.filter((option) => CATCH_ALL_OPTION_PATTERN.test(option));
  const references = REFERENCE_PATTERNS.flatMap((pattern) => pattern.exec(explanation)?.[0] ?? []);
  return [
    ...checkProseStyle(stem, 'stem'),
    ...checkCondition(stem.endsWith(ending), 'stem', `Must end with "${ending}", found "${stem}"`),
    ...checkCodeStyle(code, 'code'),
    ...(optionFormat === 'code' ? checkCodeStyle(options.join('\n'), 'options') : []),
    ...reportValues(duplicates, 'options', 'Duplicate option'),
    ...reportValues(catchAllOptions, 'options', 'An option refers to the other options:'),
    ...checkProseStyle(explanation, 'explanation'),
    ...reportValues(references, 'explanation', 'Names an option by letter or position:'),
  ];
}

/** Returns the Python that a learner must understand, by field. Output options are not Python. */
function getTaughtCode(question: SourceQuestion): Record<string, string | undefined> {
  const { code, proof, optionFormat, correctIndex } = question;
  const completedCode = getCompletedCode(question);
  if (completedCode) return { code: completedCode };
  const hasPythonOptions = optionFormat === 'code' && (!proof || proof.kind === 'completion');
  return hasPythonOptions
    ? { code, [`options[${correctIndex}]`]: getCorrectOption(question) }
    : { code };
}

/** `lessonIds` are the lessons, in course order, that the question may be about. */
export async function checkQuestion(
  question: SourceQuestion,
  lessonIds: string[],
  context: CheckContext,
): Promise<Violation[]> {
  const { lessonId } = question;
  const scopeMessage = `Lesson "${lessonId}" is outside the modules of this test or difficulty`;
  const violations = [
    ...checkWording(question),
    ...checkCondition(lessonIds.includes(lessonId), 'lessonId', scopeMessage),
    ...(await checkProof(question, context.interpreter)),
  ];
  const lastLessonId = lessonIds.at(-1) ?? lessonId;
  for (const [field, code] of Object.entries(getTaughtCode(question))) {
    if (code) violations.push(...(await checkTeachingOrder(code, field, lastLessonId, context)));
  }
  return violations;
}

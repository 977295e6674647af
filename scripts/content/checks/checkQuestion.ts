import { checkProof } from '@/scripts/content/checks/checkProof';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkCondition, type Violation } from '@/scripts/content/problems';
import { getCompletedCode, getCorrectOption } from '@/scripts/content/source/questions';
import type { SourceQuestion } from '@/scripts/content/source/types';
import { normalizeOutput } from '@/src/content/normalizeOutput';

const OPTION_REFERENCE_PATTERNS = [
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

function checkStemEnding(question: SourceQuestion): Violation[] {
  const ending = getStemEnding(question);
  return checkCondition(question.stem.endsWith(ending), 'stem', `Must end with "${ending}"`);
}

function checkWording({
  stem,
  code = '',
  options,
  optionFormat,
  explanation,
}: SourceQuestion): Violation[] {
  const hasDistinctOptions = new Set(options.map(normalizeOutput)).size === options.length;
  const hasCatchAll = options.some((option) => CATCH_ALL_OPTION_PATTERN.test(option));
  const hasReference = OPTION_REFERENCE_PATTERNS.some((pattern) => pattern.test(explanation));
  return [
    ...checkProseStyle(stem, 'stem'),
    ...checkCodeStyle(code, 'code'),
    ...(optionFormat === 'code' ? checkCodeStyle(options.join('\n'), 'options') : []),
    ...checkCondition(hasDistinctOptions, 'options', 'Options are not distinct'),
    ...checkCondition(!hasCatchAll, 'options', 'An option refers to the other options'),
    ...checkProseStyle(explanation, 'explanation'),
    ...checkCondition(!hasReference, 'explanation', 'Names an option by letter or position'),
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
  const violations = [
    ...checkWording(question),
    ...checkStemEnding(question),
    ...checkCondition(
      lessonIds.includes(lessonId),
      'lessonId',
      `Lesson "${lessonId}" is outside the modules of this test or difficulty`,
    ),
    ...(await checkProof(question, context.interpreter)),
  ];
  const lastLessonId = lessonIds.at(-1) ?? lessonId;
  for (const [field, code] of Object.entries(getTaughtCode(question))) {
    if (code) violations.push(...(await checkTeachingOrder(code, field, lastLessonId, context)));
  }
  return violations;
}

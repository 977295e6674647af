import { checkProgram } from '@/scripts/content/checks/checkProgram';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { checkTrace } from '@/scripts/content/checks/checkTrace';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkRange, checkCondition, type Violation } from '@/scripts/content/problems';
import { CALLOUT_TYPES } from '@/scripts/content/source/parseLesson';
import type { SourceBlock, SourceCodeBlock, SourceLesson } from '@/scripts/content/source/types';
import type { CalloutType } from '@/src/content/types';

function getCalloutType(block: SourceBlock | undefined): CalloutType | undefined {
  return block?.type === 'text' || block?.type === 'code' ? block.calloutType : undefined;
}

function joinProse(blocks: SourceBlock[]): string {
  return blocks.flatMap((block) => (block.type === 'text' ? [block.text] : [])).join('\n');
}

function countWords(prose: string): number {
  return prose.split(/\s+/).filter((word) => /[\p{L}\d`]/u.test(word)).length;
}

function countSentences(paragraph: string): number {
  // Inline code may hold punctuation, or start a sentence in lower case.
  const plainText = paragraph.replace(/`[^`]*`/g, 'Code').replace(/\s+/g, ' ');
  return [...new Intl.Segmenter('en', { granularity: 'sentence' }).segment(plainText)].length;
}

function checkOpening([block]: SourceBlock[]): Violation[] {
  const isParagraph = block?.type === 'text' && !block.calloutType && !block.text.startsWith('#');
  return checkRange(isParagraph ? countSentences(block.text) : 0, [2, 3], 'opening', 'sentences');
}

function checkCallouts(blocks: SourceBlock[]): Violation[] {
  const blockTypes = blocks.map(getCalloutType);
  const callouts = blockTypes.filter((type, index) => type !== blockTypes[index - 1]);
  const recap = joinProse(blocks.filter((block) => getCalloutType(block) === 'recap'));
  const hasMistakeCode = blocks.some(
    (block) => block.type === 'code' && block.calloutType === 'mistake',
  );
  return [
    ...CALLOUT_TYPES.flatMap((type) =>
      checkRange(callouts.filter((callout) => callout === type).length, [1, 1], type, 'callout'),
    ),
    ...checkCondition(hasMistakeCode, 'mistake', 'The callout must show the mistake in code'),
    ...checkCondition(blockTypes.at(-1) === 'recap', 'recap', 'The recap must come last'),
    ...checkRange(recap.match(/^([-*+]|\d+\.) /gm)?.length ?? 0, [2, 4], 'recap', 'points'),
  ];
}

function checkPreviews(previews: SourceLesson['previews'], prose: string): Violation[] {
  const normalizeProse = (text: string): string => text.replaceAll('*', '').replace(/\s+/g, ' ');
  return Object.entries(previews).flatMap(([feature, sentence]) =>
    checkCondition(
      normalizeProse(prose).includes(normalizeProse(sentence)),
      `previews.${feature}`,
      `The prose does not contain the sentence "${sentence}"`,
    ),
  );
}

export function checkLessonStructure({
  blocks,
  checks,
  estMinutes,
  previews,
}: SourceLesson): Violation[] {
  const prose = joinProse(blocks);
  const images = blocks.filter(({ type }) => type === 'image');
  const programs = blocks.filter(
    (block) => block.type === 'code' && block.expectedOutput && !block.expectedTraceback,
  );
  const hasPrediction = checks.some(({ category }) => category === 'output');
  return [
    ...checkRange(estMinutes, [4, 8], 'estMinutes', 'minutes'),
    ...checkRange(countWords(prose), [350, 700], 'prose', 'words'),
    ...checkProseStyle(prose, 'prose'),
    ...checkOpening(blocks),
    ...checkRange(programs.length, [3, Infinity], 'examples', 'programs that succeed with output'),
    ...checkRange(images.length, [1, 1], 'diagram', 'image'),
    ...checkRange(checks.length, [2, Infinity], 'checks', 'quick checks'),
    ...checkCondition(hasPrediction, 'checks', 'No quick check has the category "output"'),
    ...checkCallouts(blocks),
    ...checkPreviews(previews, prose),
  ];
}

export async function checkCodeBlock(
  block: SourceCodeBlock,
  lessonId: string,
  context: CheckContext,
): Promise<Violation[]> {
  const styleViolations = checkCodeStyle(block.code, 'code');
  if (block.language !== 'python') return styleViolations;
  return [
    ...styleViolations,
    ...(await checkProgram(block, context.interpreter)),
    ...(await checkTrace(block, context.interpreter)),
    ...(await checkTeachingOrder(block.code, 'code', lessonId, context)),
  ];
}

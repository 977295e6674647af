import { checkActions } from '@/scripts/content/checks/checkActions';
import { checkProgram } from '@/scripts/content/checks/checkProgram';
import { checkCodeStyle, checkProseStyle } from '@/scripts/content/checks/checkStyle';
import { checkTrace } from '@/scripts/content/checks/checkTrace';
import { countSentences, joinProse, listWords } from '@/scripts/content/checks/prose';
import { checkTeachingOrder, type CheckContext } from '@/scripts/content/checks/teachingOrder';
import { checkRange, checkCondition, type Violation } from '@/scripts/content/problems';
import { CALLOUT_TYPES } from '@/scripts/content/source/markdownNodes';
import type { SourceBlock, SourceCodeBlock, SourceLesson } from '@/scripts/content/source/types';
import type { CalloutType } from '@/src/content/types';

const LESSON_LIMITS = { maxMinutes: 10, maxWordCount: 700 };

function getCalloutType(block: SourceBlock | undefined): CalloutType | undefined {
  return block?.type === 'text' || block?.type === 'code' ? block.calloutType : undefined;
}

function checkFirstParagraph([block]: SourceBlock[]): Violation[] {
  const isParagraph = block?.type === 'text' && !block.calloutType && !block.text.startsWith('#');
  return checkRange(isParagraph ? countSentences(block.text) : 0, [2, 3], 'opening', 'sentences');
}

function checkCallouts(blocks: SourceBlock[]): Violation[] {
  const blockTypes = blocks.map(getCalloutType);
  const lastType = blockTypes.at(-1) ?? blocks.at(-1)?.type;
  const callouts = blockTypes.filter((type, index) => type !== blockTypes[index - 1]);
  const recap = joinProse(blocks.filter((block) => getCalloutType(block) === 'recap'));
  const mistakeCodeBlocks = blocks.filter(
    (block) => block.type === 'code' && block.calloutType === 'mistake',
  );
  return [
    ...CALLOUT_TYPES.flatMap((type) =>
      checkRange(callouts.filter((callout) => callout === type).length, [1, 1], type, 'callout'),
    ),
    ...checkRange(mistakeCodeBlocks.length, [1, Infinity], 'mistake', 'code block'),
    ...checkCondition(lastType === 'recap', 'recap', `Expected as last block, found "${lastType}"`),
    ...checkRange(recap.match(/^([-*+]|\d+\.) /gm)?.length ?? 0, [2, 4], 'recap', 'points'),
  ];
}

export function checkPreviews(previews: SourceLesson['previews'], prose: string): Violation[] {
  const normalizeProse = (text: string): string => text.replaceAll('*', '').replace(/\s+/g, ' ');
  return Object.entries(previews).flatMap(([feature, sentence]) =>
    checkCondition(
      normalizeProse(prose).includes(normalizeProse(sentence)),
      `previews.${feature}`,
      `The prose does not contain the sentence "${sentence}"`,
    ),
  );
}

function listAltTexts(blocks: SourceBlock[]): string[] {
  return blocks.flatMap((block) => {
    if (block.type === 'image') return [block.altText];
    return block.type === 'code' && block.drawingAltText ? [block.drawingAltText] : [];
  });
}

function isSuccessfulExample(block: SourceBlock): boolean {
  if (block.type !== 'code' || block.expectedTraceback) return false;
  return Boolean(block.expectedOutput) || Boolean(block.drawingAltText);
}

export function checkLessonStructure(
  lesson: SourceLesson,
  { maxMinutes, maxWordCount } = LESSON_LIMITS,
): Violation[] {
  const { blocks, checks, estMinutes, previews } = lesson;
  const prose = joinProse(blocks);
  const images = blocks.filter(({ type }) => type === 'image');
  const programs = blocks.filter(isSuccessfulExample);
  const textOptions = checks.flatMap((check) =>
    check.optionFormat === 'text' ? check.options : [],
  );
  return [
    ...checkRange(estMinutes, [5, maxMinutes], 'estMinutes', 'minutes'),
    ...checkRange(listWords(prose).length, [300, maxWordCount], 'prose', 'words'),
    ...checkProseStyle(prose, 'prose'),
    ...listAltTexts(blocks).flatMap((altText) => checkProseStyle(altText, 'alt text')),
    ...textOptions.flatMap((option) => checkProseStyle(option, 'options')),
    ...checkFirstParagraph(blocks),
    ...checkRange(programs.length, [3, Infinity], 'examples', 'programs that succeed with output'),
    ...checkRange(images.length, [1, 1], 'diagram', 'image'),
    ...checkActions(lesson),
    ...checkCallouts(blocks),
    ...checkPreviews(previews, prose),
  ];
}

function checkDrawing(block: SourceCodeBlock, features: string[]): Violation[] {
  const { drawingAltText, expectedTraceback } = block;
  if (!features.includes('module:turtle')) {
    const message = `Drawing "${drawingAltText}" follows a program that does not import turtle`;
    return checkCondition(drawingAltText === undefined, 'drawing', message);
  }
  const message = `A program that imports turtle needs a "drawing" fence:\n${block.code}`;
  return checkCondition(Boolean(drawingAltText || expectedTraceback), 'drawing', message);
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
    ...checkDrawing(block, await context.interpreter.listFeatures(block.code)),
    ...(await checkProgram(block, context.interpreter)),
    ...(await checkTrace(block, context.interpreter)),
    ...(await checkTeachingOrder(block.code, 'code', lessonId, context)),
  ];
}

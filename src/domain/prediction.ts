import type { PredictionTask } from '@/src/content/taskTypes';
import { ZERO_WIDTH_PATTERN } from '@/src/content/zeroWidth';

type Program = Pick<PredictionTask, 'code' | 'expectedOutput'>;

/** The last four are incorrect too, and name the only way in which the prediction differs. */
export type PredictionGrade =
  'correct' | 'incorrect' | 'wrongCase' | 'wrongSpaces' | 'wrongQuotes' | 'wrongPunctuation';

const STRING_LITERAL_PATTERN = /"[^"\n]*"|'[^'\n]*'/g;
const QUOTE_PATTERN = /["‘’‚“”„«»´′″`]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const EM_DASH = '\u2014';

/** NFKC converts full-width characters, no-break spaces and the ellipsis to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .replace(QUOTE_PATTERN, "'")
    .normalize('NFKC')
    .replace(DASH_PATTERN, '-')
    .replace(ZERO_WIDTH_PATTERN, '')
    .trim();
}

/** True when the program joins text at a comma, as `sep=","` and `print("Hi,", name)` do. */
function isCommaSpacingTested({ code, expectedOutput }: Program): boolean {
  const isCollection = /[[({]/.test(expectedOutput);
  const literals = code.match(STRING_LITERAL_PATTERN) ?? [];
  return !isCollection && literals.some((literal) => /^ *,|,$/.test(literal.slice(1, -1)));
}

function normalizeSpacing(text: string, program: Program): string {
  if (isCommaSpacingTested(program)) return text;
  const isDictionary = program.expectedOutput.includes('{');
  return text.replace(isDictionary ? / *([,:]) */g : / *(,) */g, '$1');
}

function replacePunctuationWithSpaces(text: string): string {
  return text.replace(/[ ,.]+/g, ' ').trimEnd();
}

/** True when a misreading of `code` would also give the capital that starts `prediction`. */
function isCapitalTested(prediction: string, code: string): boolean {
  const firstWord = /^\w*/.exec(prediction)?.[0] ?? '';
  const isUpperCase = firstWord === firstWord.toUpperCase();
  return (
    code.includes(firstWord) ||
    /\.(title|capitalize|swapcase)\(/.test(code) ||
    (isUpperCase && /\b(upper|chr)\b/.test(code))
  );
}

/** Ignores the differences that a phone keyboard causes, unless `program` tests that difference. */
export function gradePrediction(prediction: string, program: Program): PredictionGrade {
  const normalizeText = (text: string): string =>
    normalizeSpacing(normalizeCharacters(text), program);
  const expected = normalizeText(program.expectedOutput);
  // Smart punctuation replaces two hyphens with an em dash.
  const actual = normalizeText(
    expected.includes('--') ? prediction.replaceAll(EM_DASH, '--') : prediction,
  );
  const isEqualWithout = (character: string): boolean =>
    actual.replaceAll(character, '') === expected.replaceAll(character, '');
  const isCapitalized = actual === expected.charAt(0).toUpperCase() + expected.slice(1);

  if (actual === expected) return 'correct';
  if (isCapitalized && !isCapitalTested(actual, program.code)) return 'correct';
  if (actual.toLowerCase() === expected.toLowerCase()) return 'wrongCase';
  if (isEqualWithout(' ')) return 'wrongSpaces';
  if (isEqualWithout("'")) return 'wrongQuotes';
  return replacePunctuationWithSpaces(actual) === replacePunctuationWithSpaces(expected)
    ? 'wrongPunctuation'
    : 'incorrect';
}

import { diffChars } from 'diff/lib/diff/character.js';

const SHORT_WORD_LENGTH = 4;
const LONG_WORD_LENGTH = 6;

const BLOCK_KEYWORDS = 'if elif else for while def class try except finally with async'.split(' ');
const OPERAND_KEYWORDS = 'return import raise assert del global nonlocal yield await'.split(' ');
const STANDALONE_KEYWORDS = 'break continue pass return'.split(' ');
const OTHER_KEYWORDS = 'and or not in is as from lambda match case True False None'.split(' ');
const KEYWORDS = new Set(
  [BLOCK_KEYWORDS, OPERAND_KEYWORDS, STANDALONE_KEYWORDS, OTHER_KEYWORDS].flat(),
);

/** The keywords that can start a line of each form. The first matching form applies. */
const LINE_FORMS = [
  { pattern: /^\w+$/, keywords: STANDALONE_KEYWORDS },
  { pattern: /^\w+ *:$/, keywords: ['else', 'try', 'except', 'finally'] },
  { pattern: /^\w+[ (].*:$/, keywords: BLOCK_KEYWORDS },
  { pattern: /^\w+ [\w.]+ import /i, keywords: ['from'] },
  { pattern: /^\w+(?: +[\w"[{-]| *\()/, keywords: OPERAND_KEYWORDS },
];

const SENTENCE_PATTERN = /(?:^|[(=] ?)[A-Z][a-z]*(?:,? [a-z]+){2}/;
const KEYWORD_GUESS_PATTERN = /\. Did you mean '(\w+)'\?/;
const NAME_GUESS_PATTERN = /\. Did you mean: '(?:self\.)?([^']+)'\?/;
const UNKNOWN_NAME_PATTERN = /(?:name|attribute) '([^']+)'/;

/** Returns the length of the longest common subsequence. */
export function countCommonCharacters(word: string, otherWord: string): number {
  return diffChars(word, otherWord)
    .filter(({ added, removed }) => !added && !removed)
    .reduce((length, { value }) => length + value.length, 0);
}

/** Counts a letter that is added, dropped, replaced or moved as one edit. */
function countEdits(word: string, target: string): number {
  return Math.max(word.length, target.length) - countCommonCharacters(word, target);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns whether someone who meant `target` could plausibly have typed `word`. */
function isMisspelling(word: string, target: string): boolean {
  const [lowerWord, lowerTarget] = [word.toLowerCase(), target.toLowerCase()];
  if (sortLetters(lowerWord) === sortLetters(lowerTarget)) return true;
  if (word.length <= SHORT_WORD_LENGTH) {
    return countEdits(word, target) === 1 && (word[0] === target[0] || target.endsWith(word));
  }
  const maxEditCount = word.length >= LONG_WORD_LENGTH && lowerWord[0] === lowerTarget[0] ? 2 : 1;
  return countEdits(lowerWord, lowerTarget) <= maxEditCount;
}

/** Python also suggests a prefix, such as `pow` for `power` and `def` for `define`. */
function isPlausibleGuess(word: string, guess: string): boolean {
  return isMisspelling(word, guess) || (guess.length > 2 && word.startsWith(guess));
}

/**
 * Removes Python's "Did you mean" from `message`, unless it resembles the name that `message`
 * quotes. A guessed keyword has no such name: `findKeywordTypo` compares it with the line.
 */
export function removeImplausibleGuess(message: string): string {
  if (message.startsWith('invalid syntax')) return message.replace(KEYWORD_GUESS_PATTERN, '');
  const name = UNKNOWN_NAME_PATTERN.exec(message)?.[1] ?? '';
  return message.replace(NAME_GUESS_PATTERN, (text, guess: string) =>
    isPlausibleGuess(name, guess) ? text : '.',
  );
}

/** Returns a misspelt word of `line`, which has no literals or indentation, and its keyword. */
export function findKeywordTypo(line: string, message: string): [string, string] | undefined {
  const names = (line.match(/[A-Za-z_]\w*/g) ?? []).filter((word) => !KEYWORDS.has(word));
  const firstWord = /^\w*/.exec(line)?.[0] ?? '';
  const unknownName = UNKNOWN_NAME_PATTERN.exec(message)?.[1] ?? firstWord;
  if (unknownName !== firstWord || NAME_GUESS_PATTERN.test(removeImplausibleGuess(message)))
    return undefined;

  const { keywords = [] } = LINE_FORMS.find(({ pattern }) => pattern.test(line)) ?? {};
  const keyword = keywords.find((candidate) => isMisspelling(firstWord, candidate));
  if (keyword && names.includes(firstWord)) return [firstWord, keyword];

  // Python reads `Turn it off` as a misspelling of `Turn is off`.
  if (SENTENCE_PATTERN.test(line)) return undefined;
  const guess = KEYWORD_GUESS_PATTERN.exec(message)?.[1];
  const word = guess && names.find((name) => name.length > 1 && isPlausibleGuess(name, guess));
  return guess && word ? [word, guess] : undefined;
}

/** Turns text into index terms. Content and queries go through the same functions. */

export interface Token {
  word: string;
  term: string;
  startIndex: number;
  endIndex: number;
}

export type TermWeights = ReadonlyMap<string, number>;

/** A word, an escape sequence or an operator. */
const TOKEN_PATTERN =
  /[\wÀ-ÖØ-öø-ÿ]+(?:['’](?:s|t|m|re|ve|ll)\b)?|\\[ntdw]|::-1|\[:?\]|\{\}|"""|[-+*/%=!<>:]=|\*\*|\/\/|<<|>>>?|->|=>|&&|\|\||\+\+|[+*/%=<>@#&|^]/g;

const STOP_WORDS = new Set(
  `a about am an anything are at be been but by can can't cant could did do does doesn't doesnt
  don't dont explain had has have hi how i i'm im into it it's its just make me mean means my
  need of on please really should so some somebody someone something stuff than thanks that the
  their them then there these they this those to understand use used using versus vs want was we
  were what what's whats when where which who why will won't work works would you your`.split(
    /\s+/,
  ),
);

/** Python keywords that are also English function words. They are terms only in code and names. */
export const AMBIGUOUS_KEYWORDS = new Set('and as for from if in is not or with'.split(' '));

/** Applied in order. They merge inflections, and British and American spellings. */
const STEM_RULES: [RegExp, string][] = [
  [/([^su])s$/, '$1'],
  [/^(.*[aeiouy].*?)(?:([bgmnpt])\2)?(?:ing|ed)$/, '$1$2'],
  [/(...)e$/, '$1'],
  [/(..)y$/, '$1i'],
  [/(...[iy])z/, '$1s'],
  [/(...)our/, '$1or'],
  [/^(cent|met)er$/, '$1r'],
];

const MIN_STEMMED_LENGTH = 4;
const termCache = new Map<string, string>();

/** Returns the term of `word`, or the empty string for a stop word. */
function getTerm(word: string): string {
  let term = termCache.get(word);
  if (term === undefined) {
    term = word.toLowerCase().replace('’', "'");
    term = STOP_WORDS.has(term) ? '' : stemWord(term.replace(/'s$/, ''));
    termCache.set(word, term);
  }
  return term;
}

export function stemWord(word: string): string {
  if (word.length < MIN_STEMMED_LENGTH) return word;
  const stem = STEM_RULES.reduce((text, [pattern, value]) => text.replace(pattern, value), word);
  return stem.length < MIN_STEMMED_LENGTH - 1 || AMBIGUOUS_KEYWORDS.has(stem) ? word : stem;
}

function isIndexed(term: string, isCode: boolean): boolean {
  return term !== '' && (isCode || !AMBIGUOUS_KEYWORDS.has(term));
}

export function listTerms(text: string, isCode = true): string[] {
  return (text.match(TOKEN_PATTERN) ?? []).map(getTerm).filter((term) => isIndexed(term, isCode));
}

/** Returns the terms of `listTerms` with their positions in `text`. */
export function listTokens(text: string, isCode: boolean): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: word, index }) => ({
    word,
    term: getTerm(word),
    startIndex: index,
    endIndex: index + word.length,
  })).filter(({ term }) => isIndexed(term, isCode));
}

/**
 * Returns a whole title, alias or query as one term. Text with no word in it, such as `[::-1]`, or
 * with only stop words, such as `this`, stays literal.
 */
export function createPhrase(text: string): string {
  const phrase = listTerms(text).join(' ');
  return /[a-z]/.test(phrase) ? phrase : text.toLowerCase().replace(/\s/g, '');
}

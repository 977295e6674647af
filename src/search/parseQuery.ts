import type { Query, SearchOptions } from 'minisearch';

import { PHRASE_FIELD_BOOSTS, WORD_FIELD_BOOSTS, type SearchIndex } from './searchIndex';
import { AMBIGUOUS_KEYWORDS, createPhrase, listTokens, stemWord, type Token } from './terms';

/** These bound the cost of a pasted page of text. */
const MAX_TERM_COUNT = 32;
const MAX_CORRECTED_LENGTH = 24;

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;

/** In a query of more terms than this, "for", "in" and "is" are read as English. */
const MAX_KEYWORD_QUERY_TERM_COUNT = 2;

const QUESTION_PATTERN = /\b(?:(?:what|why|how) is|difference between|check if|in python)\b/gi;

const WORD_OPTIONS: SearchOptions = {
  fields: Object.keys(WORD_FIELD_BOOSTS),
  boost: WORD_FIELD_BOOSTS,
};

const PHRASE_OPTIONS: SearchOptions = {
  fields: Object.keys(PHRASE_FIELD_BOOSTS),
  boost: PHRASE_FIELD_BOOSTS,
  // b = 0: an alias counts the same however many others its document has.
  bm25: { k: 1.2, b: 0, d: 0.5 },
};

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the queries for `token`, from the exact match to the fuzziest. */
function listCandidateQueries(
  { miniSearch }: SearchIndex,
  { word, term }: Token,
  isLastToken: boolean,
): Query[] {
  const exactQuery = { ...WORD_OPTIONS, queries: [term] };
  if (!/^[a-z_]./.test(term) || AMBIGUOUS_KEYWORDS.has(term)) return [exactQuery];
  // The stem of an incomplete word may not be a prefix: "poly" becomes "poli".
  const prefixes = word.toLowerCase().startsWith(term) ? [term] : [term, word.toLowerCase()];
  const prefixQuery = {
    ...WORD_OPTIONS,
    queries: prefixes,
    prefix: true,
    weights: { prefix: 0.25, fuzzy: 0 },
  };
  if (miniSearch.search(exactQuery).length > 0) return [isLastToken ? prefixQuery : exactQuery];
  if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
    return [prefixQuery];
  }

  // Fuzzy matching misses these: swapped letters are two edits, and a broken "-ing" is not stemmed.
  const spellings = [...listTranspositions(word), word.replace(/(?:i.?g?|in.|n+g)$/i, 'ing')];
  const spellingQuery = {
    ...WORD_OPTIONS,
    queries: spellings.map((spelling) => stemWord(spelling.toLowerCase())),
  };
  return [
    { queries: [prefixQuery, spellingQuery] },
    { ...exactQuery, fuzzy: 1 },
    ...(word.length >= MIN_TWO_EDIT_LENGTH ? [{ ...exactQuery, fuzzy: 2 }] : []),
  ];
}

/** Returns the first query for `token` that has a match, and the term that it most likely means. */
function resolveToken(
  searchIndex: SearchIndex,
  token: Token,
  isLastToken: boolean,
): { term: string; query: Query } | undefined {
  for (const query of listCandidateQueries(searchIndex, token, isLastToken)) {
    const hitCounts = new Map<string, number>();
    for (const term of searchIndex.miniSearch.search(query).flatMap((hit) => hit.terms)) {
      hitCounts.set(term, (hitCounts.get(term) ?? 0) + 1);
    }
    if (hitCounts.has(token.term)) return { term: token.term, query };
    const [mostFrequentEntry] = [...hitCounts].sort((first, second) => second[1] - first[1]);
    if (mostFrequentEntry) return { term: mostFrequentEntry[0], query };
  }
  return undefined;
}

function selectTerms(terms: string[]): string[] {
  const unambiguousTerms = terms.filter((term) => !AMBIGUOUS_KEYWORDS.has(term));
  const isSentence = terms.length > MAX_KEYWORD_QUERY_TERM_COUNT && unambiguousTerms.length > 0;
  return [...new Set(isSentence ? unambiguousTerms : terms)];
}

/** Translates `text` into a MiniSearch query over words and phrases. */
export function parseQuery(searchIndex: SearchIndex, text: string): Query {
  const subject = text.replace(QUESTION_PATTERN, ' ').trim() || text;
  const tokens = listTokens(subject, true).slice(0, MAX_TERM_COUNT);
  const terms = tokens.map(({ term }) => term);
  const selectedTerms = selectTerms(terms);
  const resolutions = new Map(
    tokens
      .filter(({ term }) => selectedTerms.includes(term))
      .map((token) => [token.term, resolveToken(searchIndex, token, token === tokens.at(-1))]),
  );
  const wordQueries = [...resolutions.values()].flatMap((resolution) => resolution?.query ?? []);

  const correctedTerms = terms.map((term) => resolutions.get(term)?.term ?? term);
  const termPairs = correctedTerms
    .slice(1)
    .map((term, index) => `${correctedTerms[index]} ${term}`);
  const phrase = createPhrase(subject);
  const phrases = new Set([phrase, selectTerms(correctedTerms).join(' '), ...termPairs]);
  return {
    queries: [
      ...wordQueries,
      { ...PHRASE_OPTIONS, queries: [...phrases] },
      // Also covers the first keystrokes, which are often a stop word: "it" on the way to "iterator".
      { fields: ['titlePhrase'], prefix: true, queries: [phrase] },
    ],
  };
}

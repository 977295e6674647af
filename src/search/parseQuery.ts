import type { Query, SearchOptions } from 'minisearch';

import { PHRASE_FIELD_BOOSTS, WORD_FIELD_BOOSTS, type SearchIndex } from './searchIndex';
import { AMBIGUOUS_KEYWORDS, createPhrase, listTerms, stemWord } from './terms';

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

function listTranspositions(term: string): string[] {
  return Array.from({ length: term.length - 1 }, (_, index) =>
    stemWord(
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
    ),
  );
}

/** Returns the readings of `term` from the most to the least literal. */
function listCandidateQueries(term: string, isLastTerm: boolean): Query[] {
  const exactQuery = { ...WORD_OPTIONS, queries: [term] };
  if (!/^[a-z_]/.test(term) || AMBIGUOUS_KEYWORDS.has(term)) return [exactQuery];
  const prefixQuery = { ...exactQuery, prefix: true, weights: { prefix: 0.25, fuzzy: 0 } };
  const literalQueries = isLastTerm && term.length > 1 ? [prefixQuery] : [exactQuery, prefixQuery];
  if (term.length < MIN_CORRECTED_LENGTH || term.length > MAX_CORRECTED_LENGTH) {
    return literalQueries;
  }
  return [
    ...literalQueries,
    // A half-typed "-ing" is not a prefix of the stem.
    { ...WORD_OPTIONS, queries: [stemWord(term.replace(/in?$/, 'ing'))] },
    // MiniSearch counts two swapped letters as two edits.
    { ...WORD_OPTIONS, queries: listTranspositions(term) },
    { ...exactQuery, fuzzy: 1 },
    ...(term.length >= MIN_TWO_EDIT_LENGTH ? [{ ...exactQuery, fuzzy: 2 }] : []),
  ];
}

/** Returns the query for `term`, and its spelling in the content. */
function resolveTerm(
  { miniSearch }: SearchIndex,
  term: string,
  isLastTerm: boolean,
): { term: string; query: Query } | undefined {
  for (const query of listCandidateQueries(term, isLastTerm)) {
    const matchedTerms = miniSearch.search(query).flatMap((hit) => hit.terms);
    if (matchedTerms[0])
      return { term: matchedTerms.includes(term) ? term : matchedTerms[0], query };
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
  const terms = listTerms(subject).slice(0, MAX_TERM_COUNT);
  const resolutions = new Map(
    selectTerms(terms).map((term) => [term, resolveTerm(searchIndex, term, term === terms.at(-1))]),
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

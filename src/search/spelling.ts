import SearchableMap from 'minisearch/SearchableMap';

import { countPostings, hasKey, listKeys, type SearchIndex } from './searchIndex';
import { listTerms, stemWord, type Token } from './terms';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;
/** Bounds the cost of a pasted page of text. */
const MAX_CORRECTED_LENGTH = 24;

const PAIR_COUNT_WEIGHT = 100;

interface Neighbors {
  previousTerm: string | undefined;
  nextTerm: string | undefined;
}

/** Returns the indexed terms that start with `token`, if it is a word of two or more letters. */
export function listCompletions({ words }: SearchIndex, { word, term }: Token): string[] {
  if (!/^[a-z_]./.test(term)) return [];
  // The stem of an incomplete word may not be a prefix: "poly" becomes "poli".
  const prefixes = word.toLowerCase().startsWith(term) ? [term] : [term, word.toLowerCase()];
  return prefixes.flatMap((prefix) => listKeys(words, prefix));
}

/** Returns the two terms of a name that was typed without its space or hyphen, such as "fstring". */
function splitCompound({ pairs }: SearchIndex, word: string): string[] | undefined {
  return Array.from(word, (_, index) =>
    listTerms(`${word.slice(0, index)} ${word.slice(index)}`),
  ).find((terms) => terms.length === 2 && countPostings(pairs, terms.join(' ')) > 1);
}

/** Corrects the most common typos: a transposition, a missing double letter and a misspelt "-ing". */
function listRespellings({ words }: SearchIndex, word: string): string[] {
  const transpositions = Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
  const doublings = Array.from(word, (_, index) => word.slice(0, index + 1) + word.slice(index));
  return [...transpositions, ...doublings, word.replace(/(?:i.?g?|in.|n+g)$/, 'ing')]
    .map(stemWord)
    .filter((term) => hasKey(words, term));
}

/** Only terms that start with one of the first two letters of `term` are compared, for speed. */
function listSimilarTerms({ words }: SearchIndex, term: string, maxEditCount: number): string[] {
  const candidates = [...new Set(term.slice(0, 2))]
    .flatMap((initial) => listKeys(words, initial))
    .filter(({ length }) => Math.abs(length - term.length) <= maxEditCount);
  const vocabulary = SearchableMap.from(candidates.map((candidate) => [candidate, true]));
  return [...vocabulary.fuzzyGet(term, maxEditCount).keys()];
}

/** Returns the indexed terms that `term` becomes when its first letter is replaced or restored. */
function listInitialCorrections({ words }: SearchIndex, term: string): string[] {
  return Array.from('abcdefghijklmnopqrstuvwxyz')
    .flatMap((initial) => [initial + term, initial + term.slice(1)])
    .filter((candidate) => hasKey(words, candidate));
}

/** Returns the candidate that most often occurs beside the neighbours, or else the most frequent. */
function selectCandidate(
  { words, pairs }: SearchIndex,
  candidates: string[],
  { previousTerm = '', nextTerm = '' }: Neighbors,
): string[] | undefined {
  if (candidates.length === 0) return undefined;
  const scores = candidates.map((term) => {
    const pairCount =
      countPostings(pairs, `${previousTerm} ${term}`) + countPostings(pairs, `${term} ${nextTerm}`);
    return countPostings(words, term) + pairCount * PAIR_COUNT_WEIGHT;
  });
  const bestIndex = scores.indexOf(Math.max(...scores));
  return candidates.slice(bestIndex, bestIndex + 1);
}

/** Returns the most literal reading of `token` that is indexed: one term, two or none. */
export function resolveToken(index: SearchIndex, token: Token, neighbors: Neighbors): string[] {
  const { term } = token;
  if (hasKey(index.words, term)) return [term];
  const word = token.word.toLowerCase();
  if (hasKey(index.words, `__${word}__`)) return [`__${word}__`];

  const selectTerm = (candidates: string[]): string[] | undefined =>
    selectCandidate(index, candidates, neighbors);
  const completions = listCompletions(index, token);
  const isCorrectable =
    /^[a-z_]/.test(word) &&
    word.length >= MIN_CORRECTED_LENGTH &&
    word.length <= MAX_CORRECTED_LENGTH;
  if (!isCorrectable) return selectTerm(completions) ?? [];
  return (
    splitCompound(index, word) ??
    selectTerm([...completions, ...listRespellings(index, word)]) ??
    selectTerm(listSimilarTerms(index, term, 1)) ??
    selectTerm(listInitialCorrections(index, term)) ??
    selectTerm(word.length >= MIN_TWO_EDIT_LENGTH ? listSimilarTerms(index, term, 2) : []) ??
    []
  );
}

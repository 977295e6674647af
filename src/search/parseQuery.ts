import {
  extractSubject,
  isGeneric,
  normalizeWordBoundaries,
  type ResolvedTerm,
} from './querySubject';
import { countPostings, hasKey, listKeys, type SearchIndex } from './searchIndex';
import { listCompletions, resolveToken } from './spelling';
import { listSynonyms } from './synonyms';
import {
  AMBIGUOUS_KEYWORDS,
  createPhrase,
  listTokens,
  stemWord,
  type TermWeights,
  type Token,
} from './terms';

/** Bounds the cost of a pasted page of text. */
const MAX_TERM_COUNT = 32;

/** In a query of more terms than this, "for", "in" and "is" are read as English. */
const MAX_KEYWORD_QUERY_TERM_COUNT = 2;

const GENERIC_TERM_WEIGHT = 0.25;

/** Keeps a rare word from outweighing the rest of a question. */
const POSTING_COUNT_SMOOTHING = 20;

const SYNONYM_WEIGHT = 0.85;
const COMPLETION_WEIGHT = 0.5;
const PHRASE_COMPLETION_WEIGHT = 0.15;

export interface QueryWord {
  /** The word's term and its synonyms. */
  readings: TermWeights;
  /** `readings`, and the terms that the word may be the start or a part of. */
  alternatives: TermWeights;
  /** The fraction of the query's meaning in this word. A rare word has more. */
  share: number;
}

export interface ParsedQuery {
  words: QueryWord[];
  /** Readings of the whole query, as keys of `SearchIndex.phrases`. */
  phrases: TermWeights;
}

function assignWeight(terms: string[], weight: number): [string, number][] {
  return terms.map((term) => [term, weight]);
}

function joinTerms(terms: ResolvedTerm[]): string {
  return terms.map(({ term }) => term).join(' ');
}

function resolveTokens(searchIndex: SearchIndex, tokens: Token[]): ResolvedTerm[] {
  return tokens.flatMap((token, index) => {
    const neighbors = { previousTerm: tokens[index - 1]?.term, nextTerm: tokens[index + 1]?.term };
    return resolveToken(searchIndex, token, neighbors).map((term) => ({ term, token }));
  });
}

/** Drops repeated terms, and a sentence's keywords unless they start a name, such as "for loop". */
function selectTerms({ phrases }: SearchIndex, terms: ResolvedTerm[]): ResolvedTerm[] {
  const isSentence =
    terms.length > MAX_KEYWORD_QUERY_TERM_COUNT &&
    terms.some(({ term }) => !AMBIGUOUS_KEYWORDS.has(term));
  return terms
    .filter(
      ({ term }, index) =>
        !isSentence ||
        !AMBIGUOUS_KEYWORDS.has(term) ||
        hasKey(phrases, `${term} ${terms[index + 1]?.term}`),
    )
    .filter(
      ({ term }, index, selection) => selection.findIndex((other) => other.term === term) === index,
    );
}

/** Returns the indexed terms that `token` forms with a neighbour, such as "keyerror". */
function listCompounds({ words }: SearchIndex, tokens: Token[], token: Token): string[] {
  const index = tokens.indexOf(token);
  return [tokens.slice(Math.max(0, index - 1), index + 1), tokens.slice(index, index + 2)]
    .filter((pair) => pair.length === 2)
    .map((pair) => stemWord(pair.map(({ word }) => word.toLowerCase()).join('')))
    .filter((term) => hasKey(words, term));
}

export function parseQuery(index: SearchIndex, query: string, sourceCount: number): ParsedQuery {
  const text = normalizeWordBoundaries(query);
  const subject = extractSubject(index, text);
  // A single letter is the start of a title, not one of the course's variable names.
  const isInitial = /^[a-z]$/i.test(subject);
  const tokens = isInitial ? [] : listTokens(subject, true).slice(0, MAX_TERM_COUNT);
  const resolvedTerms = selectTerms(index, resolveTokens(index, tokens));

  /** Returns the term's inverse document frequency, reduced if it is generic. */
  function computeImportance(resolvedTerm: ResolvedTerm): number {
    const postingCount = countPostings(index.words, resolvedTerm.term);
    const rarity = Math.log(1 + sourceCount / (postingCount + POSTING_COUNT_SMOOTHING));
    return isGeneric(resolvedTerm, subject) ? rarity * GENERIC_TERM_WEIGHT : rarity;
  }

  const totalImportance = resolvedTerms.reduce((sum, term) => sum + computeImportance(term), 0);
  const words = resolvedTerms.map(({ term, token }) => {
    const mayBeIncomplete = token === tokens.at(-1) && !AMBIGUOUS_KEYWORDS.has(term);
    const readings = new Map([...assignWeight(listSynonyms(term), SYNONYM_WEIGHT), [term, 1]]);
    const alternatives = new Map([
      ...assignWeight(mayBeIncomplete ? listCompletions(index, token) : [], COMPLETION_WEIGHT),
      ...assignWeight(listCompounds(index, tokens, token), 1),
      ...readings,
    ]);
    return { readings, alternatives, share: computeImportance({ term, token }) / totalImportance };
  });

  const phrase = createPhrase(subject);
  const exactPhrases = [
    phrase,
    createPhrase(text),
    joinTerms(resolvedTerms),
    joinTerms(resolvedTerms.filter((term) => !isGeneric(term, subject))),
    // "key error" is KeyError, and "dict.get" is get.
    createPhrase(subject.replace(/\s/g, '')),
    createPhrase(subject.replace(/^\w+\./, '')),
  ];
  // These also cover the first keystrokes, which are often a stop word: "it" before "iterator".
  const completedPhrases = phrase === '' ? [] : listKeys(index.phrases, phrase);
  return {
    words,
    phrases: new Map([
      ...assignWeight(completedPhrases, PHRASE_COMPLETION_WEIGHT),
      ...assignWeight(exactPhrases, 1),
    ]),
  };
}

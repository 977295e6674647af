import { parseQuery, type ParsedQuery, type QueryWord } from './parseQuery';
import { readPostings, type Postings, type PostingTable, type SearchIndex } from './searchIndex';
import type { SearchSource } from './sources';
import type { TermWeights } from './terms';

const MAX_RESULT_COUNT = 30;

/** A result that scores less than this fraction of the best one is dropped. */
const MIN_RELATIVE_SCORE = 0.06;

/** A word with less relevance, such as a passing mention, counts as only partly matched. */
const FULL_MATCH_RELEVANCE = 0.4;

/** The weights of two words that are adjacent in a source, and that are a whole name of it. */
const PAIR_WEIGHT = 0.4;
const PAIR_PHRASE_WEIGHT = 0.3;

/** What explains a subject ranks above what only uses it. */
const KIND_WEIGHTS: Record<SearchSource['kind'], number> = {
  glossary: 1,
  lesson: 1,
  row: 1.1,
  sheet: 1,
  guide: 1,
  module: 0.95,
  project: 0.72,
  challenge: 0.7,
  example: 0.7,
};

/** Applied once for each earlier sheet: a later row often only uses what an earlier one explains. */
const LATER_SHEET_WEIGHT = 0.987;

/** Applied once for each better result of the same kind, so that one kind does not fill the top. */
const REPEATED_KIND_WEIGHT = 0.93;

export interface SearchResult {
  source: SearchSource;
  query: ParsedQuery;
}

interface ScoredSource {
  source: SearchSource;
  score: number;
}

/** Returns each source's best match among `keys`. */
function matchAnyKey(table: PostingTable, keys: TermWeights): Postings {
  const matches: Postings = new Map();
  for (const [key, weight] of keys) {
    readPostings(table, key).forEach((relevance, sourceIndex) => {
      matches.set(sourceIndex, Math.max(matches.get(sourceIndex) ?? 0, relevance * weight));
    });
  }
  return matches;
}

function addScores(
  scores: Postings,
  matches: Postings,
  getScore: (relevance: number) => number,
): void {
  matches.forEach((relevance, sourceIndex) => {
    scores.set(sourceIndex, (scores.get(sourceIndex) ?? 0) + getScore(relevance));
  });
}

function combineReadings(first: QueryWord, second: QueryWord): TermWeights {
  const pairs = new Map<string, number>();
  for (const [firstTerm, firstWeight] of first.readings) {
    for (const [secondTerm, secondWeight] of second.readings) {
      pairs.set(`${firstTerm} ${secondTerm}`, firstWeight * secondWeight);
    }
  }
  return pairs;
}

function scoreSources(index: SearchIndex, { words, phrases }: ParsedQuery): Postings {
  const scores: Postings = new Map();
  const matchedShares: Postings = new Map();
  words.forEach((word, wordIndex) => {
    const matches = matchAnyKey(index.words, word.alternatives);
    addScores(scores, matches, (relevance) => relevance * word.share);
    addScores(
      matchedShares,
      matches,
      (relevance) => Math.min(1, relevance / FULL_MATCH_RELEVANCE) * word.share,
    );

    const nextWord = words[wordIndex + 1];
    if (!nextWord) return;
    const pairs = combineReadings(word, nextWord);
    const share = 2 * Math.min(word.share, nextWord.share);
    addScores(
      scores,
      matchAnyKey(index.pairs, pairs),
      (relevance) => relevance * share * PAIR_WEIGHT,
    );
    addScores(
      scores,
      matchAnyKey(index.phrases, pairs),
      (relevance) => relevance * share * PAIR_PHRASE_WEIGHT,
    );
  });
  scores.forEach((score, sourceIndex) => {
    scores.set(sourceIndex, score * (matchedShares.get(sourceIndex) ?? 0));
  });
  addScores(scores, matchAnyKey(index.phrases, phrases), (relevance) => relevance);
  return scores;
}

function getSourceWeight(source: SearchSource): number {
  const sheetIndex = source.kind === 'row' ? source.sheetIndex : 0;
  return KIND_WEIGHTS[source.kind] * LATER_SHEET_WEIGHT ** sheetIndex;
}

function sortByScore(hits: ScoredSource[]): ScoredSource[] {
  return hits.sort((first, second) => second.score - first.score);
}

function diversifyKinds(sortedHits: ScoredSource[]): ScoredSource[] {
  const kindCounts = new Map<SearchSource['kind'], number>();
  return sortByScore(
    sortedHits.map(({ source, score }) => {
      const count = kindCounts.get(source.kind) ?? 0;
      kindCounts.set(source.kind, count + 1);
      return { source, score: score * REPEATED_KIND_WEIGHT ** count };
    }),
  );
}

/** Returns the matches of `normalizedQuery`, best first. `index` must be built from `sources`. */
export function searchContent(
  index: SearchIndex,
  sources: SearchSource[],
  normalizedQuery: string,
): SearchResult[] {
  const query = parseQuery(index, normalizedQuery, sources.length);
  const hits: ScoredSource[] = [];
  scoreSources(index, query).forEach((score, sourceIndex) => {
    const source = sources[sourceIndex];
    if (source) hits.push({ source, score: score * getSourceWeight(source) });
  });
  const minScore = Math.max(...hits.map(({ score }) => score)) * MIN_RELATIVE_SCORE;
  const bestHits = sortByScore(hits.filter(({ score }) => score >= minScore)).slice(
    0,
    MAX_RESULT_COUNT,
  );
  return diversifyKinds(bestHits).map(({ source }) => ({ source, query }));
}

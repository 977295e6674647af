import type { Alias, SearchDocument, SearchSource } from './documents';
import { findBestPassage, markMatches, type ExcerptSpan } from './excerpts';
import { parseQuery } from './parseQuery';
import type { PassageAnchor } from './passages';
import type { SearchIndex } from './searchIndex';
import { createPhrase, listTerms } from './terms';

const MAX_RESULT_COUNT = 30;

/** A result that scores less than this fraction of the best one is dropped. */
const MIN_RELATIVE_SCORE = 0.02;

const KIND_BOOSTS: Record<SearchSource['kind'], number> = {
  glossary: 1,
  lesson: 1,
  project: 0.9,
  example: 0.8,
};

export interface SearchResult extends SearchDocument {
  /** The words, operators and phrases of the document that matched. */
  matchedTerms: ReadonlySet<string>;
}

/** Returns the documents that match `normalizedQuery`, best first. */
export function searchContent(index: SearchIndex, normalizedQuery: string): SearchResult[] {
  const hits = index.miniSearch
    .search(parseQuery(index, normalizedQuery))
    .flatMap(({ id, score, terms }) => {
      const document = index.documents[id as number];
      return document
        ? [{ document, terms, score: score * KIND_BOOSTS[document.source.kind] }]
        : [];
    })
    .sort((first, second) => second.score - first.score);
  const minScore = (hits[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return hits
    .filter(({ score }) => score >= minScore)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ document, terms }) => ({ ...document, matchedTerms: new Set(terms) }));
}

export interface ResultPreview {
  title: ExcerptSpan[];
  passage: ExcerptSpan[];
  anchor: PassageAnchor;
  /** The alias that matched, when neither the title nor the passage shows it. */
  alias: string | undefined;
}

/** Returns an alias that matched with a term that the document's own text lacks. */
function findMatchedAlias(result: SearchResult): Alias | undefined {
  const { title, aliases, passages, matchedTerms } = result;
  const textTerms = new Set([...listTerms(title), ...passages.flatMap(({ terms }) => terms)]);
  const absentAliases = aliases.filter(({ text }) =>
    createPhrase(text)
      .split(' ')
      .some((term) => !textTerms.has(term)),
  );
  return (
    absentAliases.find(({ text }) => matchedTerms.has(createPhrase(text))) ??
    absentAliases.find(({ text }) =>
      listTerms(text).some((term) => matchedTerms.has(term) && !textTerms.has(term)),
    )
  );
}

/** Selects and marks the passage of `result`. Called for each rendered row, not for each hit. */
export function createPreview(result: SearchResult): ResultPreview {
  const { title, passages, matchedTerms } = result;
  const alias = findMatchedAlias(result);
  // No lesson contains the alias "null", so the passage is selected by its canonicalName, "None".
  const terms = new Set([...matchedTerms, ...listTerms(alias?.canonicalName ?? '')]);
  const passage = findBestPassage(passages, terms);
  return {
    title: markMatches([{ text: title, isCode: false }], matchedTerms),
    passage: markMatches(passage?.segments ?? [], terms),
    anchor: passage?.anchor ?? {},
    alias: alias?.text,
  };
}

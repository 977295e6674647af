import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createCatalog, type Catalog } from '@/src/content/catalog';
import { listNodeTexts, parseMarkdown } from '@/src/content/parseMarkdown';
import type { ContentBundle } from '@/src/content/types';
import { createDocument } from '@/src/search/documents';
import type { SearchDocument } from '@/src/search/documentTypes';
import { splitBlock, type Passage } from '@/src/search/passages';
import {
  formatTable,
  type Postings,
  type PostingTable,
  type SearchIndex,
} from '@/src/search/searchIndex';
import { listSources } from '@/src/search/sources';
import { AMBIGUOUS_KEYWORDS, createPhrase, listTerms, type TermWeights } from '@/src/search/terms';

/** The sum of weights at which a key's relevance is 0.5. Relevance approaches 1, as in BM25F. */
const HALF_SATURATION_WEIGHT = 2;

/** The body of a document with more terms than this has proportionally less weight. */
const TYPICAL_BODY_TERM_COUNT = 450;

/** Leaves out the pairs that occur only once in prose, to keep the index small. */
const MIN_PAIR_RELEVANCE = 0.24;

const KEYWORD_RELEVANCE = 0.38;

interface Field {
  /** The terms of each name or passage. */
  termLists: string[][];
  weight: number;
  /** When true, every occurrence of a key adds `weight`. Otherwise only the first does. */
  isCumulative?: boolean;
}

function listMarkupTexts({ blocks }: SearchDocument, nodeType: string): string[] {
  return blocks.flatMap(({ format, text }) =>
    format === 'markdown' ? listNodeTexts(parseMarkdown(text), nodeType) : [],
  );
}

/** Returns `title` with and without its hyphens, so that "todo" finds "To-do". */
function listSpellings(title: string): string[] {
  return [title, title.replaceAll('-', '')];
}

function listFields(document: SearchDocument): Field[] {
  const { label, title, aliases = [], keywords = [], summary = '', blocks } = document;
  const passages = blocks.flatMap(splitBlock);
  const bodyTermCount = passages.flatMap(({ terms }) => terms).length;
  const bodyScale = Math.min(1, Math.sqrt(TYPICAL_BODY_TERM_COUNT / bodyTermCount));
  const listPassageTerms = (kind: Passage['kind']): string[][] =>
    passages.filter((passage) => passage.kind === kind).map(({ terms }) => terms);
  const summaryPassages = splitBlock({ format: 'markdown', text: summary });
  return [
    { termLists: listSpellings(title).map((text) => listTerms(text)), weight: 6 },
    { termLists: aliases.map(({ text }) => listTerms(text)), weight: 2 },
    { termLists: keywords.map((text) => listTerms(text)), weight: 1.5, isCumulative: true },
    // A row has no title, so its explanation names it.
    { termLists: summaryPassages.map(({ terms }) => terms), weight: title === '' ? 3 : 1.2 },
    { termLists: [listTerms(label)], weight: 1.2 },
    { termLists: listPassageTerms('heading'), weight: 1.2 },
    { termLists: listPassageTerms('prose'), weight: 0.35 * bodyScale },
    { termLists: listPassageTerms('prose'), weight: 0.25 * bodyScale, isCumulative: true },
    { termLists: listPassageTerms('code'), weight: 0.7 * bodyScale },
  ];
}

function listPairs(terms: string[]): string[] {
  const unambiguousTerms = terms.filter((term) => !AMBIGUOUS_KEYWORDS.has(term));
  const pairs = [terms, unambiguousTerms].flatMap((sequence) =>
    sequence.slice(1).map((term, index) => `${sequence[index]} ${term}`),
  );
  return [...new Set(pairs)];
}

function scoreKeys(
  fields: Field[],
  listKeys: (terms: string[]) => string[],
  minRelevance = 0,
): TermWeights {
  const weightSums = new Map<string, number>();
  for (const { termLists, weight, isCumulative } of fields) {
    const keys = termLists.flatMap(listKeys);
    for (const key of isCumulative ? keys : new Set(keys)) {
      weightSums.set(key, (weightSums.get(key) ?? 0) + weight);
    }
  }
  return new Map(
    [...weightSums]
      .map(([key, sum]) => [key, sum / (sum + HALF_SATURATION_WEIGHT)] as const)
      .filter(([, relevance]) => relevance >= minRelevance),
  );
}

function scorePhrases(document: SearchDocument): TermWeights {
  const { label, title, aliases = [], keywords = [] } = document;
  const groups: [texts: string[], relevance: number][] = [
    [listMarkupTexts(document, 'heading'), 0.4],
    [listMarkupTexts(document, 'strong'), 0.5],
    [[label, ...aliases.map(({ text }) => text)], 0.6],
    [listSpellings(title), 1],
  ];
  // The groups are in ascending order, so a phrase keeps its highest relevance.
  const scores = new Map(
    groups.flatMap(([texts, relevance]) =>
      texts.map((text) => [createPhrase(text), relevance] as const),
    ),
  );
  for (const phrase of keywords.map(createPhrase)) {
    const relevance = scores.get(phrase) ?? 0;
    scores.set(phrase, relevance + (1 - relevance) * KEYWORD_RELEVANCE);
  }
  return scores;
}

/** Inverts `scoresBySource`, which has the relevance of each key for each source. */
function createTable(scoresBySource: TermWeights[]): PostingTable {
  const postingsByKey = new Map<string, Postings>();
  scoresBySource.forEach((scores, sourceIndex) => {
    for (const [key, relevance] of scores) {
      const postings = postingsByKey.get(key) ?? new Map<number, number>();
      postingsByKey.set(key, postings.set(sourceIndex, relevance));
    }
  });
  return formatTable(postingsByKey);
}

function createSearchIndex(catalog: Catalog): SearchIndex {
  const documents = listSources(catalog).map((source) => createDocument(source, catalog));
  const fieldLists = documents.map(listFields);
  return {
    words: createTable(fieldLists.map((fields) => scoreKeys(fields, (terms) => terms))),
    pairs: createTable(
      fieldLists.map((fields) => scoreKeys(fields, listPairs, MIN_PAIR_RELEVANCE)),
    ),
    phrases: createTable(documents.map(scorePhrases)),
  };
}

/** Writes searchIndex.json for the content.json in `outputDirectory`. */
export async function buildSearchIndex(outputDirectory: string): Promise<void> {
  const bundleJson = await readFile(path.join(outputDirectory, 'content.json'), 'utf8');
  const index = createSearchIndex(createCatalog(JSON.parse(bundleJson) as ContentBundle));
  await writeFile(path.join(outputDirectory, 'searchIndex.json'), JSON.stringify(index));
}

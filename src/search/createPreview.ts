import type { Catalog } from '@/src/content/catalog';

import { createDocument } from './documents';
import type { Alias, SearchDocument } from './documentTypes';
import { markMatches, type ExcerptSpan } from './excerpts';
import type { ParsedQuery, QueryWord } from './parseQuery';
import { splitBlock, type Passage, type PassageAnchor, type SourceBlock } from './passages';
import type { SearchResult } from './searchContent';
import { createPhrase, listTerms } from './terms';

/** Below the score of any word, so these only break ties. */
const KIND_SCORES: Record<Passage['kind'], number> = { prose: 0.002, heading: 0.001, code: 0 };

/** Stemming keeps this many leading letters of a word, except for a final "y". */
const STABLE_PREFIX_LENGTH = 4;

/** Low, so that a passage with the typed word is preferred. */
const CANONICAL_NAME_SHARE = 0.1;

type ScoredWord = Pick<QueryWord, 'alternatives' | 'share'>;

export interface ResultPreview {
  label: string;
  title: ExcerptSpan[];
  passage: ExcerptSpan[];
  anchor: PassageAnchor;
  /** The alias that matched, when neither the title nor the passage shows it. */
  alias: string | undefined;
}

function scoreWords(words: ScoredWord[], hasTerm: (term: string) => boolean): number {
  let score = 0;
  for (const { alternatives, share } of words) {
    let bestWeight = 0;
    alternatives.forEach((weight, term) => {
      if (weight > bestWeight && hasTerm(term)) bestWeight = weight;
    });
    score += bestWeight * share;
  }
  return score;
}

/** Returns the first passage with the best score. A block that cannot improve on it is not parsed. */
function findBestPassage(blocks: SourceBlock[], words: ScoredWord[]): Passage | undefined {
  let bestPassage: Passage | undefined;
  let bestScore = -1;
  for (const block of blocks) {
    const text = block.text.toLowerCase();
    const maxScore = scoreWords(words, (term) =>
      text.includes(
        term.slice(0, term.endsWith('i') ? -1 : undefined).slice(0, STABLE_PREFIX_LENGTH),
      ),
    );
    if (maxScore + KIND_SCORES.prose <= bestScore) continue;
    for (const passage of splitBlock(block)) {
      const score =
        scoreWords(words, (term) => passage.terms.includes(term)) + KIND_SCORES[passage.kind];
      if (score > bestScore) [bestPassage, bestScore] = [passage, score];
    }
  }
  return bestPassage;
}

/** Returns the alias that is the whole query or, failing that, one whose words are all in it. */
function findMatchedAlias(aliases: Alias[], { words, phrases }: ParsedQuery): Alias | undefined {
  const isQueried = (term: string): boolean =>
    words.some(({ readings }) => readings.get(term) === 1);
  return (
    aliases.find(({ text }) => phrases.get(createPhrase(text)) === 1) ??
    aliases.find(({ text }) => createPhrase(text).split(' ').every(isQueried))
  );
}

/** Returns the blocks that an excerpt may come from. */
function listExcerptBlocks(
  searchDocument: SearchDocument,
  { source, query }: SearchResult,
): SourceBlock[] {
  const { label, title, aliases = [], summary, blocks } = searchDocument;
  if (summary === undefined) return blocks;
  const nameTerms = listTerms([label, title, ...aliases.map(({ text }) => text)].join(' '));
  const isNamed = query.words.every(({ alternatives }) =>
    nameTerms.some((term) => alternatives.has(term)),
  );
  // The card of a row shows its code in any case.
  const bodyBlocks = isNamed || source.kind === 'row' ? [] : blocks;
  // The summary has no anchor, so it is last and loses a tie.
  return [...bodyBlocks, { format: 'markdown', text: summary }];
}

/** Selects and marks the passage of `result`. Called for each rendered row, not for each hit. */
export function createPreview(result: SearchResult, catalog: Catalog): ResultPreview {
  const { source, query } = result;
  const searchDocument = createDocument(source, catalog);
  const alias = findMatchedAlias(searchDocument.aliases ?? [], query);
  // No lesson contains the alias "null", so the passage is selected by its canonicalName, "None".
  const canonicalWords = listTerms(alias?.canonicalName ?? '').map((term) => ({
    alternatives: new Map([[term, 1]]),
    share: CANONICAL_NAME_SHARE,
  }));
  const words = [...query.words, ...canonicalWords];
  const passage = findBestPassage(listExcerptBlocks(searchDocument, result), words);

  const visibleTerms = [...listTerms(searchDocument.title), ...(passage?.terms ?? [])];
  const isAliasVisible = listTerms(alias?.text ?? '').every((term) => visibleTerms.includes(term));
  const markedTerms = new Set(
    (isAliasVisible ? query.words : words).flatMap(({ alternatives }) => [...alternatives.keys()]),
  );
  return {
    label: searchDocument.label,
    title: markMatches([{ text: searchDocument.title, isCode: false }], markedTerms),
    passage: markMatches(passage?.segments ?? [], markedTerms),
    anchor: passage?.anchor ?? {},
    alias: isAliasVisible || source.kind === 'sheet' ? undefined : alias?.text,
  };
}

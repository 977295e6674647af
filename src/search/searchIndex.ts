import MiniSearch from 'minisearch';

import type { ContentBundle } from '@/src/content/types';

import { createDocument, listSources, type SearchDocument } from './documents';
import type { Passage } from './passages';
import { createPhrase, listTerms } from './terms';

/** Weights of the fields that hold single words and operators. */
export const WORD_FIELD_BOOSTS = { title: 3, aliases: 2, heading: 1.5, prose: 1, code: 0.5 };

/** Weights of the fields in which a whole title, alias or heading is one term. */
export const PHRASE_FIELD_BOOSTS = { titlePhrase: 6, aliasPhrases: 5, headingPhrases: 2 };

type FieldName = keyof typeof WORD_FIELD_BOOSTS | keyof typeof PHRASE_FIELD_BOOSTS;

/** `id` is the index into `SearchIndex.documents`. */
type IndexRecord = { id: number } & Record<FieldName, string[]>;

export interface SearchIndex {
  miniSearch: MiniSearch<IndexRecord>;
  documents: SearchDocument[];
}

/** The build yields to the event loop after this long, so that typing and touches are handled. */
const TIME_SLICE_MS = 12;

function createRecord(id: number, { title, aliases, passages }: SearchDocument): IndexRecord {
  const termsByKind: Record<Passage['kind'], string[]> = { heading: [], prose: [], code: [] };
  for (const { kind, terms } of passages) termsByKind[kind].push(...terms);
  const aliasTexts = aliases.map(({ text }) => text);
  return {
    id,
    title: listTerms(title),
    aliases: [...new Set(listTerms(aliasTexts.join(' ')))],
    titlePhrase: [createPhrase(title)],
    aliasPhrases: [...new Set(aliasTexts.map(createPhrase))],
    headingPhrases: passages
      .filter(({ kind }) => kind === 'heading')
      .map(({ terms }) => terms.join(' ')),
    ...termsByKind,
  };
}

export async function buildSearchIndex(bundle: ContentBundle): Promise<SearchIndex> {
  const documents: SearchDocument[] = [];
  // Records and queries are already terms, so these options only pass them through.
  const miniSearch = new MiniSearch<IndexRecord>({
    fields: Object.keys({ ...WORD_FIELD_BOOSTS, ...PHRASE_FIELD_BOOSTS }),
    stringifyField: (terms: string[]) => terms.join('\n'),
    tokenize: (text) => text.split('\n'),
    processTerm: (term) => term,
  });

  let deadline = 0;
  for (const source of listSources(bundle)) {
    if (performance.now() >= deadline) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = performance.now() + TIME_SLICE_MS;
    }
    const document = createDocument(source, bundle.glossary);
    miniSearch.add(createRecord(documents.length, document));
    documents.push(document);
  }
  return { miniSearch, documents };
}

import * as fc from 'fast-check';

import { contentBundle } from '@/src/content/bundle';
import { cropToFirstMatch, joinSpans } from '@/src/search/excerpts';
import { explainError } from '@/src/search/explainError';
import { normalizeQuery } from '@/src/search/normalizeQuery';
import { createPreview, searchContent } from '@/src/search/searchContent';
import { buildSearchIndex, type SearchIndex } from '@/src/search/searchIndex';

import { RANKING_CASES } from './rankingCases';

let index: SearchIndex;

beforeAll(async () => {
  index = await buildSearchIndex(contentBundle);
});

function runSearch(query: string) {
  return searchContent(index, normalizeQuery(query));
}

function listTopIds(query: string) {
  return runSearch(query)
    .slice(0, 3)
    .map(({ source }) => source.item.id);
}

function getLessonExcerpt(query: string) {
  const result = runSearch(query).find(({ source }) => source.kind === 'lesson');
  return cropToFirstMatch(createPreview(result!).passage);
}

function listMarkedWords(query: string) {
  return getLessonExcerpt(query).flatMap((span) => (span.isMatch ? [span.text] : []));
}

describe.each(Object.entries(RANKING_CASES))('ranking of %s', (_, cases) => {
  it.each(cases)('has an answer to %j in the top 3', (query, expectedIds) => {
    expect(listTopIds(query)).toContainEqual(expect.stringMatching(`^(${expectedIds.join('|')})$`));
  });
});

describe('searchContent', () => {
  it('has every document in the top 3 for its own title', () => {
    const missedDocuments = index.documents.filter(
      ({ title, source }) => !listTopIds(title).includes(source.item.id),
    );

    expect(missedDocuments.map(({ title }) => title)).toEqual([]);
  });

  it('has results after every keystroke of a glossary term', () => {
    const prefixes = contentBundle.glossary.flatMap(({ term }) =>
      Array.from(term, (_, endIndex) => term.slice(0, endIndex + 1)),
    );

    expect([...new Set(prefixes)].filter((prefix) => runSearch(prefix).length === 0)).toEqual([]);
  });

  it.each(['xylophone', 'qwertyuiop', '🐍', 'x'.repeat(100_000)])(
    'has no results for the unindexed query %#',
    (query) => {
      expect(listTopIds(query)).toEqual([]);
    },
  );

  it('does not search the solution of a project', () => {
    expect(listTopIds('their_loans')).toEqual([]);
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(runSearch(query).map(createPreview).length).toBeLessThanOrEqual(30);
      }),
      { seed: 1, examples: [['__proto__'], ['constructor']] },
    );
  });
});

describe('excerpts', () => {
  it.each([
    ['lamda', 'lambda'],
    ['revrese', 'reverse'],
    ['flase', 'False'],
    ['loopng', 'loop'],
  ])('marks the typo %s as %s', (typo, expectedWord) => {
    expect(listMarkedWords(typo)).toContain(expectedWord);
  });

  it('marks the glossary term for an alias', () => {
    expect(listMarkedWords('hashmap')).toEqual(['dictionary']);
  });

  it('marks an operator', () => {
    expect(listMarkedWords('//')).toEqual(['//']);
  });

  it('crops a long paragraph to the match', () => {
    const spans = [{ text: 'preceding '.repeat(20) }, { text: 'match', isMatch: true }];

    expect(joinSpans(cropToFirstMatch(spans))).toBe(`…${'preceding '.repeat(4)}match`);
  });
});

describe('explainError', () => {
  it('explains the last exception of a long traceback with curly quotes', () => {
    const traceback = `KeyError: 1 ${'File “main.py”, line 2 '.repeat(50)}NameError: name ‘total’ is not defined`;

    expect(explainError(contentBundle.errorHints, normalizeQuery(traceback))).toMatchObject({
      exceptionType: 'NameError',
      text: expect.stringContaining('`total`'),
    });
  });

  it('ignores other text with a colon', () => {
    expect(explainError(contentBundle.errorHints, 'key: value')).toBeUndefined();
  });
});

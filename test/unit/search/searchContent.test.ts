import * as fc from 'fast-check';

import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { joinSpans } from '@/src/content/joinSpans';
import { bundledIndex } from '@/src/search/bundledIndex';
import { createPreview } from '@/src/search/createPreview';
import { createDocument } from '@/src/search/documents';
import { cropToFirstMatch } from '@/src/search/excerpts';
import { explainError } from '@/src/search/explainError';
import { normalizeQuery } from '@/src/search/normalizeQuery';
import { searchContent } from '@/src/search/searchContent';
import { getSourceKey, listSources } from '@/src/search/sources';

import { RANKING_CASES } from './rankingCases';

const catalog = createCatalog(contentBundle);
const sources = listSources(catalog);

function runSearch(query: string) {
  return searchContent(bundledIndex, sources, normalizeQuery(query));
}

function listTopKeys(query: string) {
  return runSearch(query)
    .slice(0, 3)
    .map(({ source }) => getSourceKey(source));
}

function getLessonExcerpt(query: string) {
  const result = runSearch(query).find(({ source }) => source.kind === 'lesson');
  return cropToFirstMatch(createPreview(result!, catalog).passage);
}

function listMarkedWords(query: string) {
  return getLessonExcerpt(query).flatMap((span) => (span.isMatch ? [span.text] : []));
}

describe.each(Object.entries(RANKING_CASES))('ranking of %s', (_, cases) => {
  it.each(cases)('has an answer to %j in the top 3', (query, expectedIds) => {
    expect(listTopKeys(query)).toContainEqual(
      expect.stringMatching(`:(${expectedIds.join('|')})$`),
    );
  });
});

describe('searchContent', () => {
  it.each([
    ['list methods', 'sheet:lists'],
    ['cheat sheet', 'sheet:getting-started'],
    ['binary search', 'guide:searching-and-sorting'],
    ['fizzbuzz', 'challenge:fizzbuzz'],
    ['fstring', 'glossary:f-string'],
    ['square root', 'row:numbers-and-operators/sqrt'],
    ['Advanced Python', 'module:advanced-python'],
    ['what is python', 'glossary:python'],
    ['len()', 'row:strings/len'],
    ['if else', 'lesson:if-and-else'],
    ['to-do', 'project:to-do-list-manager'],
  ])('ranks first for %j the source %s', (query, expectedKey) => {
    expect(listTopKeys(query)[0]).toBe(expectedKey);
  });

  it.each([
    ['if/else', 'if else'],
    ['read / write file', 'read write file'],
    ['list & tuple', 'list tuple'],
    ['to do list', 'todo list'],
    ['I/O', 'read write file'],
    ['len(x)', 'len'],
    ['x.append(5)', 'append'],
    ['max(a, b)', 'max'],
    ['dic\u00adtionary', 'dictionary'],
    ['re\u200bcursion', 'recursion'],
  ])('ranks %j as it ranks %j', (query, cleanQuery) => {
    expect(listTopKeys(query)).toEqual(listTopKeys(cleanQuery));
  });

  it('has every source in the top 3 for its own title', () => {
    const missedSources = sources
      .filter(({ kind }) => kind !== 'row')
      .filter(
        (source) =>
          !listTopKeys(createDocument(source, catalog).title).includes(getSourceKey(source)),
      );

    expect(missedSources.map(getSourceKey)).toEqual([]);
  });

  it('has results after every keystroke of a glossary term', () => {
    const prefixes = contentBundle.glossary.flatMap(({ term }) =>
      Array.from(term, (_, endIndex) => term.slice(0, endIndex + 1)),
    );

    expect([...new Set(prefixes)].filter((prefix) => runSearch(prefix).length === 0)).toEqual([]);
  });

  it.each(['xylophone', 'mnbvcxzlkj', '🐍', 'x'.repeat(100_000)])(
    'has no results for the unindexed query %#',
    (query) => {
      expect(listTopKeys(query)).toEqual([]);
    },
  );

  it('does not search the solution of a project', () => {
    expect(listTopKeys('their_loans')).toEqual([]);
  });

  it('searches only the title and the task of a challenge', () => {
    const item = { ...catalog.getExercise('fizzbuzz'), title: 'Title', task: 'Task' };

    expect(createDocument({ kind: 'challenge', item }, catalog)).toEqual({
      label: 'Challenge · Loops',
      title: 'Title',
      blocks: [{ format: 'markdown', text: 'Task' }],
    });
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(
          runSearch(query).map((result) => createPreview(result, catalog)).length,
        ).toBeLessThanOrEqual(30);
      }),
      { seed: 1, examples: [['__proto__'], ['constructor']] },
    );
  });
});

describe('excerpts', () => {
  it.each([
    ['lamda', 'lambda'],
    ['tupel', 'tuple'],
    ['flase', 'False'],
    ['loopng', 'loop'],
  ])('marks the typo %s as %s', (typo, expectedWord) => {
    expect(listMarkedWords(typo)).toContain(expectedWord);
  });

  it('marks the glossary term for an alias', () => {
    expect(listMarkedWords('null')).toContain('None');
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

  it.each(['indexerror: list index out of range', 'Index error:list index out of range'])(
    'explains the retyped message %j',
    (query) => {
      expect(explainError(contentBundle.errorHints, query)?.exceptionType).toBe('IndexError');
    },
  );

  it('ignores other text with a colon', () => {
    expect(explainError(contentBundle.errorHints, 'key: value')).toBeUndefined();
  });
});

import { formatTable, listKeys, readPostings } from '@/src/search/searchIndex';

const KEYS = ['list', '#', 'list method', 'zip', 'listen'];
const table = formatTable(new Map(KEYS.map((key, index) => [key, new Map([[index * 1000, 0.6]])])));

describe('readPostings', () => {
  it.each([
    ['#', 1000],
    ['list', 0],
    ['list method', 2000],
    ['zip', 3000],
  ])('returns the postings of %j', (key, sourceIndex) => {
    expect([...readPostings(table, key)]).toEqual([[sourceIndex, 0.6]]);
  });

  it.each(['', 'lis', 'zoo'])('returns no postings for the absent key %j', (key) => {
    expect(readPostings(table, key).size).toBe(0);
  });
});

describe('listKeys', () => {
  it('returns the keys that start with prefix', () => {
    expect(listKeys(table, 'lis')).toEqual(['list', 'list method', 'listen']);
  });
});

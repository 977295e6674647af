import { getOptionOrder, shuffleItems } from '@/src/domain/shuffle';

describe('shuffleItems', () => {
  it('returns each of the 24 permutations of 4 items about equally often', () => {
    const counts = new Map<string, number>();
    for (let seed = 0; seed < 4800; seed++) {
      const permutation = shuffleItems(['a', 'b', 'c', 'd'], String(seed)).join('');
      counts.set(permutation, (counts.get(permutation) ?? 0) + 1);
    }

    expect(counts.size).toBe(24);
    expect(Math.min(...counts.values())).toBeGreaterThan(150);
    expect(Math.max(...counts.values())).toBeLessThan(250);
  });
});

describe('getOptionOrder', () => {
  it('keeps the order that a stored seed had', () => {
    expect(getOptionOrder({ id: 'q', options: ['a', 'b', 'c', 'd'] }, 'seed')).toEqual([
      2, 0, 3, 1,
    ]);
  });
});

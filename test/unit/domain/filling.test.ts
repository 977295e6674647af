import { clearGap, createFilling, getFillingResponse, insertToken } from '@/src/domain/filling';

const task = { tokens: ['==', 'is', '=='], answers: ['==', '=='] };

describe('createFilling', () => {
  it('restores a repeated token from separate entries', () => {
    expect(createFilling(task, ['==', '==']).tokenIndexes).toEqual([0, 2]);
  });

  it('leaves a gap empty when the task no longer has its token', () => {
    expect(createFilling(task, ['is', '!=']).tokenIndexes).toEqual([1, null]);
  });

  it('selects the first gap with an unintended token', () => {
    expect(createFilling(task, ['==', 'is']).selectedGapIndex).toBe(1);
  });
});

describe('insertToken', () => {
  it('selects the first empty gap', () => {
    expect(insertToken(task, { tokenIndexes: [null, null], selectedGapIndex: 1 }, 2)).toEqual({
      tokenIndexes: [null, 2],
      selectedGapIndex: 0,
    });
  });

  it('replaces the token of the selected gap when none is empty', () => {
    expect(insertToken(task, { tokenIndexes: [0, 1], selectedGapIndex: 1 }, 2)).toEqual({
      tokenIndexes: [0, 2],
      selectedGapIndex: 1,
    });
  });

  it('selects a gap with an unintended token after the last gap gets its intended one', () => {
    const filling = { tokenIndexes: [1, null], selectedGapIndex: 1 };

    expect(insertToken(task, filling, 2).selectedGapIndex).toBe(0);
  });
});

describe('clearGap', () => {
  it('selects the gap that it empties', () => {
    expect(clearGap({ tokenIndexes: [0, 1], selectedGapIndex: 1 }, 0)).toEqual({
      tokenIndexes: [null, 1],
      selectedGapIndex: 0,
    });
  });
});

describe('getFillingResponse', () => {
  it('returns undefined while a gap is empty', () => {
    expect(
      getFillingResponse(task, { tokenIndexes: [0, null], selectedGapIndex: 1 }),
    ).toBeUndefined();
  });
});

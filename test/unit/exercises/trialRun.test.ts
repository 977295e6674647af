import { getTrialCode, listRunFiles } from '@/components/features/exercises/trialRun';

describe('listRunFiles', () => {
  it('encodes the files of the first visible case that has any as UTF-8', () => {
    const cases = [{}, { isHidden: true, files: { 'a.txt': 'x' } }, { files: { 'b.txt': 'é' } }];

    expect(listRunFiles({ cases })).toEqual([{ path: 'b.txt', base64: 'w6k=' }]);
  });
});

describe('getTrialCode', () => {
  it('prints the last expression of a case that expects a value', () => {
    const cases = [{ testCode: 'x = 1\nf([\n    x,\n])', expectedValue: '1' }];

    expect(getTrialCode({ cases }, 'def f(items): pass')).toBe('x = 1\nprint(f([\n    x,\n]))');
  });

  it('keeps the code of a case that expects output', () => {
    const cases = [{ testCode: 'greet()', expectedOutput: 'Hi' }];

    expect(getTrialCode({ cases }, 'def greet(): pass')).toBe('greet()');
  });

  it('returns undefined for a program that defines nothing', () => {
    expect(getTrialCode({ cases: [{ testCode: 'f()' }] }, 'x = 1')).toBeUndefined();
  });
});

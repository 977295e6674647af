import { getMastery, type MasteryAnswer } from '@/src/domain/mastery';

/** Each character of `results` is an answer to another item: 1 is correct and 0 is incorrect. */
function createAnswers(results: string, overrides: Partial<MasteryAnswer> = {}): MasteryAnswer[] {
  return results.split('').map((result, index) => ({
    itemId: `item-${index}`,
    lessonId: 'for-loops',
    source: 'practice',
    isCorrect: result === '1',
    localDate: '2027-01-08',
    ...overrides,
  }));
}

describe('getMastery', () => {
  it.each([
    ['', 'new'],
    ['00100', 'needsWork'],
    ['11011', 'gettingThere'],
    ['1111', 'strong'],
  ])('rates the results "%s" as %s', (results, expectedLevel) => {
    expect(getMastery(createAnswers(results)).level).toBe(expectedLevel);
  });

  it('weights recent answers more', () => {
    expect(getMastery(createAnswers('00001111')).level).toBe('gettingThere');
    expect(getMastery(createAnswers('11110000')).level).toBe('needsWork');
  });

  it('does not rate two items as strong, however often they are answered', () => {
    const answers = ['2027-01-06', '2027-01-07', '2027-01-08'].flatMap((localDate) =>
      createAnswers('11', { localDate }),
    );
    expect(getMastery(answers)).toMatchObject({ level: 'gettingThere', correctCount: 6 });
  });

  it('ignores a retry on the same date', () => {
    const answers = [...createAnswers('0000'), ...createAnswers('1111')];
    expect(getMastery(answers)).toMatchObject({ answerCount: 4, correctCount: 0 });
  });

  it.each(['exercise', 'placement'] as const)('ignores answers of source %s', (source) => {
    expect(getMastery(createAnswers('001', { source })).level).toBe('new');
  });

  it('counts only the latest 20 answers', () => {
    const answers = createAnswers('0'.repeat(5) + '1'.repeat(20));
    expect(getMastery(answers)).toMatchObject({ answerCount: 20, correctCount: 20 });
  });

  it('does not rate a module as strong while one of its lessons has no correct answer', () => {
    expect(getMastery(createAnswers('111111'), 2).level).toBe('gettingThere');
  });
});

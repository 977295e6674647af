import { dropMaskedAnswers, toRequestStdin, toStdinFieldText } from '@/src/python/inputLines';

describe('toRequestStdin', () => {
  it.each([
    ['gives an empty field no lines', '', ''],
    ['ends the last line', 'Ada', 'Ada\n'],
    ['keeps a final empty line', 'Ada\n', 'Ada\n\n'],
  ])('%s', (_name, fieldText, expected) => {
    expect(toRequestStdin(fieldText)).toBe(expected);
  });
});

describe('toStdinFieldText', () => {
  it.each([
    ['adds no line for a final line break', 'Ada\n', 'Ada'],
    ['keeps a final empty line', 'Ada\n\n', 'Ada\n'],
  ])('%s', (_name, stdin, expected) => {
    expect(toStdinFieldText(stdin)).toBe(expected);
  });
});

describe('dropMaskedAnswers', () => {
  it('keeps only the answers before the first masked one', () => {
    const recording = { clockReadings: [], answers: ['Ada', '1234', 'yes'] };

    expect(dropMaskedAnswers(recording, [{}, { isMasked: true }, {}]).answers).toEqual(['Ada']);
  });
});

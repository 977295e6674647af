import { analyzeEdit, findFirstChangedLineNumber, type EditAnalysis } from '@/src/editor/versions';

const CODE = 'scores = [7, 9, 10]\ntotal = sum(scores)\nprint("Total:", total)\nprint("Done")';

/** Returns the text that is kept while the code goes through `codes`. */
function listKeptCodes(...codes: string[]) {
  let analysis: EditAnalysis = {};
  return codes.slice(1).flatMap((code, index) => {
    analysis = analyzeEdit(codes[index], code, analysis.codeBeforeDeletions);
    return analysis.versionCode ?? [];
  });
}

function listPrefixes(code: string) {
  return Array.from({ length: code.length + 1 }, (_, length) => code.slice(0, length));
}

describe('analyzeEdit', () => {
  it.each([
    ['deleting everything', CODE, ''],
    ['typing over everything', 'x = 1', 'y'],
    ['deleting two lines', CODE, 'scores = [7, 9, 10]\nprint("Done")'],
    ['pasting text of the same length', 'print("first")', 'print("other")'],
    ['pasting longer text', 'x = 1', CODE],
  ])('keeps the text from before %s', (_name, oldCode, newCode) => {
    expect(listKeptCodes(oldCode, newCode)).toEqual([oldCode]);
  });

  it('keeps the whole text once while Backspace is held', () => {
    expect(listKeptCodes(...listPrefixes(CODE).reverse())).toEqual([CODE]);
  });

  it('keeps the text from before each of two pastes', () => {
    expect(listKeptCodes('a = 1', 'b = 2', 'c = 3')).toEqual(['a = 1', 'b = 2']);
  });

  it('keeps the corrected text when everything is deleted after a Backspace', () => {
    expect(listKeptCodes('print(1))', 'print(1)', '')).toEqual(['print(1)']);
  });

  it.each([
    ['a completion that changes case', 'done = tr', 'done = True'],
    ['a colon that outdents its line', 'if a:\n    b()\n    else', 'if a:\n    b()\nelse:'],
    ['commenting out two lines', 'a = 1\nb = 2', '# a = 1\n# b = 2'],
    ['uncommenting two lines', '# a = 1\n# b = 2', 'a = 1\nb = 2'],
    ['indenting two lines', 'a = 1\nb = 2', '    a = 1\n    b = 2'],
  ])('keeps nothing for %s', (_name, oldCode, newCode) => {
    expect(listKeptCodes(oldCode, newCode)).toEqual([]);
  });

  it('keeps nothing while text is typed', () => {
    expect(listKeptCodes(...listPrefixes(CODE))).toEqual([]);
  });

  it('keeps nothing when a typo is corrected', () => {
    expect(listKeptCodes('prnit', 'prni', 'prn', 'pr', 'pri', 'prin', 'print')).toEqual([]);
  });
});

describe('findFirstChangedLineNumber', () => {
  it.each([
    ['an edited line', 'a\nx', 2],
    ['a removed line', 'a', 2],
    ['an appended line', 'a\nb\nc', 3],
  ])('finds %s', (_name, otherCode, expectedLineNumber) => {
    expect(findFirstChangedLineNumber('a\nb', otherCode)).toBe(expectedLineNumber);
  });
});

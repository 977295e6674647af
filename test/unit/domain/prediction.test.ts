import { gradePrediction } from '@/src/domain/prediction';

describe('gradePrediction', () => {
  it.each([
    ['spacing around commas', '[1 ,2,3]', '[1, 2, 3]', 'print(items)'],
    ['spacing around a comma in text', 'Hi,Sam', 'Hi, Sam', 'print(f"Hi, {name}")'],
    ['spacing in the result of split', "['a','b']", "['a', 'b']", 'print(text.split(","))'],
    ['spacing around the colon of a dictionary', "{'a':1}", "{'a': 1}", 'print(counts)'],
    ['double quotes', '["a"]', "['a']", 'print(items)'],
    ['curly quotes', '[‘a’, “b”]', "['a', 'b']", 'print(items)'],
    ['a capital first letter', 'Exit!', 'exit!', 'sign.upper()\nprint(sign)'],
    ['surrounding spaces', ' 2 ', '2', 'print(2)'],
    ['a no-break space', '1\u00a02', '1 2', 'print(1, 2)'],
    ['a minus sign', '−3', '-3', 'print(-3)'],
    ['an en dash', '1–2', '1-2', 'print(1, 2, sep="-")'],
    ['an em dash for two hyphens', '1—2', '1--2', 'print(1, 2, sep="--")'],
    ['an ellipsis', 'wait…', 'wait...', 'print(text)'],
    ['full-width digits', '１２', '12', 'print(12)'],
    ['direction marks', '\u202a12\u202c', '12', 'print(12)'],
    ['a soft hyphen', 'ex\u00adit', 'exit', 'print(sign)'],
  ])('ignores %s', (_name, prediction, expectedOutput, code) => {
    expect(gradePrediction(prediction, { code, expectedOutput })).toBe('correct');
  });

  it.each([
    ['2', '2.0', 'print(4 / 2)', 'incorrect'],
    ['20', '2.0', 'print(4 / 2)', 'incorrect'],
    ['2,0', '2.0', 'print(4 / 2)', 'wrongPunctuation'],
    ['1, 2', '1 2', 'print(1, 2)', 'wrongPunctuation'],
    ['Hi Sam.', 'Hi Sam', 'print("Hi", name)', 'wrongPunctuation'],
    ['(1, 2)', '[1, 2]', 'print(items)', 'incorrect'],
    ['"hi"', 'hi', 'print("hi")', 'wrongQuotes'],
    ['[1]', "['1']", 'print(items)', 'wrongQuotes'],
    ['a b', 'ab', 'print("a" + "b")', 'wrongSpaces'],
    ['1, 2', '1,2', 'print(1, 2, sep=",")', 'wrongSpaces'],
    ['Hi,Sam', 'Hi, Sam', 'print("Hi,", name)', 'wrongSpaces'],
    ["['a', 'b']", "['a', ' b']", 'print("a, b".split(","))', 'wrongSpaces'],
    ['true', 'True', 'print(1 < 2)', 'wrongCase'],
    ['EXIT', 'exit', 'sign.upper()', 'wrongCase'],
    ['Ada', 'ada', 'name.title()', 'wrongCase'],
    ['Ada', 'ada', 'print("Ada".lower())', 'wrongCase'],
    ['B', 'b', 'grade.upper()', 'wrongCase'],
  ])(
    'grades %j for the output %j of %j as %s',
    (prediction, expectedOutput, code, expectedGrade) => {
      expect(gradePrediction(prediction, { code, expectedOutput })).toBe(expectedGrade);
    },
  );
});

import { describeCode } from '@/components/code/describeCode';

it.each([
  ['Paris', 'Paris'],
  ['"Paris"', 'quote Paris quote'],
  ['a.copy()', 'a dot copy open parenthesis close parenthesis'],
  ['    x == 1', '4 spaces x equals equals 1'],
  ['" "', 'quote 1 space quote'],
  ['end=" ")', 'end equals quote 1 space quote close parenthesis'],
  ['" a b"', 'quote 1 space a b quote'],
])('describes %j as %j', (code, expectedDescription) => {
  expect(describeCode(code)).toBe(expectedDescription);
});

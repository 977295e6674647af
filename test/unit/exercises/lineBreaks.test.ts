import { highlightWrappingLine } from '@/components/features/exercises/lines/lineBreaks';

it.each([
  ['joins a unary minus to its operand', 'x = -y', 'x = -\u2060y'],
  ['joins the characters of an operator', 'x != y', 'x !\u2060= y'],
  ['leaves the break after a binary minus', 'x - y', 'x - y'],
  ['adds a break after the bracket of a call', 'f(total)', 'f(\u200Btotal)'],
  ['adds no break inside a short subscript', 'row[2]', 'row[2]'],
  ['adds no break after a bracket that follows a space', 'x = (y, z)', 'x = (y, z)'],
])('%s', (_title, line, expectedText) => {
  const spans = highlightWrappingLine(line);

  expect(spans.map(({ text }) => text).join('')).toBe(expectedText);
});

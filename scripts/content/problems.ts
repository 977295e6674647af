/** A file and the path of a field in it. An empty `field` is the whole file. */
export interface Location {
  file: string;
  field: string;
}

/** A failed check. `field` is relative to the record that was checked. */
export interface Violation {
  field: string;
  message: string;
}

export type Problem = Location & Violation;

type Range = readonly [minimum: number, maximum: number];

export function checkCondition(condition: boolean, field: string, message: string): Violation[] {
  return condition ? [] : [{ field, message }];
}

/** Returns a violation for each of `invalidValues`, with the quoted value after `message`. */
export function reportValues(invalidValues: string[], field: string, message: string): Violation[] {
  return invalidValues.map((value) => ({ field, message: `${message} ${JSON.stringify(value)}` }));
}

export function checkRange(
  count: number,
  [minimum, maximum]: Range,
  field: string,
  unit: string,
): Violation[] {
  let expected = `${minimum} to ${maximum}`;
  if (maximum === minimum) expected = `${minimum}`;
  if (maximum === Infinity) expected = `at least ${minimum}`;
  const isInRange = count >= minimum && count <= maximum;
  return checkCondition(isInRange, field, `Expected ${expected} ${unit}, found ${count}`);
}

export function locateViolations(location: Location, violations: Violation[]): Problem[] {
  return violations.map(({ field, message }) => ({
    file: location.file,
    field: [location.field, field].filter(Boolean).join('.'),
    message,
  }));
}

/** Returns two labelled blocks, to append to a message. */
export function formatComparison(expected: string, actual: string): string {
  const quoteLines = (text: string): string => text.trimEnd().replace(/^/gm, '  | ');
  return `\nexpected:\n${quoteLines(expected)}\nactual:\n${quoteLines(actual)}`;
}

export function formatProblem({ file, field, message }: Problem): string {
  return [file, field, message.trim().replaceAll('\n', '\n    ')].filter(Boolean).join(': ');
}

import { checkCondition, formatComparison, type Violation } from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import { normalizeOutput } from '@/src/content/normalizeOutput';
import { MAX_OUTPUT_LENGTH } from '@/src/python/limits';
import type { RunRequest, RunResult } from '@/src/python/types';

const ADDRESS_PATTERN = / at 0x[0-9a-f]+/;
const CLOCK_FEATURES = ['.now()', '.today()'];
const SET_FEATURES = ['set', 'set()', 'set-comprehension', 'bitwise-operator'];
const VARIABLE_FEATURES = ['module:random', 'module:secrets', 'module:time', 'module:uuid'];
const REPEAT_COUNT = 5;

export interface Program {
  code: string;
  stdin?: string;
  expectedOutput?: string;
  expectedTraceback?: string;
  outputPattern?: string;
}

export function describeFailure({ status, stderr }: RunResult): string {
  return `The run ended with status "${status}"\n${stderr}`.trimEnd();
}

async function findVariationCause(
  request: RunRequest,
  stdout: string,
  interpreter: Interpreter,
): Promise<string | undefined> {
  const features = await interpreter.listFeatures(request.code);
  const usesAnyFeature = (names: string[]): boolean =>
    names.some((name) => features.includes(name));

  if (ADDRESS_PATTERN.test(stdout)) return 'a memory address';
  if (usesAnyFeature(['id()', 'hash()']) && /\d{6}/.test(stdout))
    return 'a memory address or a hash';
  if (usesAnyFeature(CLOCK_FEATURES)) return 'the clock';
  if (usesAnyFeature(SET_FEATURES) && (await interpreter.dependsOnSetOrder(request)))
    return 'set order';
  if (!usesAnyFeature(VARIABLE_FEATURES)) return undefined;
  for (let runIndex = 0; runIndex < REPEAT_COUNT; runIndex += 1) {
    if ((await interpreter.runCode(request)).stdout !== stdout) return 'random values or timing';
  }
  return undefined;
}

/** Checks that `request`, which printed `stdout` once, prints the same on every run. */
export async function checkDeterminism(
  request: RunRequest,
  stdout: string,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const cause = await findVariationCause(request, stdout, interpreter);
  return checkCondition(!cause, 'output', `${JSON.stringify(stdout)} depends on ${cause}`);
}

export function compareText(expected: string, actual: string, field: string): Violation[] {
  const isEqual = normalizeOutput(expected) === normalizeOutput(actual);
  return checkCondition(isEqual, field, `Mismatch${formatComparison(expected, actual)}`);
}

function comparePattern(pattern: string, output: string, subject: string): Violation[] {
  // The optional final newline lets a pattern end with or without one.
  const isMatch = new RegExp(`^(?:${pattern})\\n?$`).test(`${normalizeOutput(output)}\n`);
  const message = `${subject} does not match the pattern${formatComparison(pattern, output)}`;
  return checkCondition(isMatch, 'outputPattern', message);
}

/** Runs `program` and compares the result with its stated output and traceback. */
export async function checkProgram(
  program: Program,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const { code, stdin = '', expectedOutput, expectedTraceback, outputPattern } = program;
  const result = await interpreter.runCode({ code, stdin });
  if (expectedTraceback === undefined && result.status !== 'ok') {
    return [{ field: 'code', message: describeFailure(result) }];
  }

  // A successful run can write variable text to stderr, as unittest.main() does.
  const isStderrInPattern = outputPattern !== undefined && expectedTraceback === undefined;
  const violations = [
    ...checkCondition(!result.isTruncated, 'output', `Exceeds ${MAX_OUTPUT_LENGTH} characters`),
    ...(isStderrInPattern ? [] : compareText(expectedTraceback ?? '', result.stderr, 'traceback')),
  ];
  if (outputPattern === undefined) {
    violations.push(...compareText(expectedOutput ?? '', result.stdout, 'output'));
    violations.push(...(await checkDeterminism({ code, stdin }, result.stdout, interpreter)));
    return violations;
  }
  const actualOutput = isStderrInPattern ? result.stdout + result.stderr : result.stdout;
  violations.push(...comparePattern(outputPattern, actualOutput, 'The actual output'));
  if (expectedOutput !== undefined) {
    violations.push(...comparePattern(outputPattern, expectedOutput, 'The stated output'));
  }
  return violations;
}

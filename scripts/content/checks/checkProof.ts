import { checkDeterminism, describeFailure } from '@/scripts/content/checks/checkProgram';
import { checkCondition, formatComparison, type Violation } from '@/scripts/content/problems';
import type { Interpreter } from '@/scripts/content/python/interpreter';
import { fillBlank } from '@/scripts/content/source/questions';
import type { SourceQuestion } from '@/scripts/content/source/types';
import { BLANK } from '@/src/content/gaps';
import { normalizeOutput } from '@/src/content/normalizeOutput';
import type { RunResult } from '@/src/python/types';

type CompletionProof = Extract<SourceQuestion['proof'], { kind: 'completion' }>;

const NO_OUTPUT = '(no output)';
/** Separates what `code` prints from the value of a proof's expression. */
const VALUE_DELIMITER = '<proof-value>';

/** Returns `output`, or the exception's class name when the run failed. */
function getAnswer(result: RunResult, output: string): string {
  if (result.status !== 'ok') return result.error?.type ?? describeFailure(result);
  return normalizeOutput(output) || NO_OUTPUT;
}

function checkOption(
  { options, correctIndex }: SourceQuestion,
  index: number,
  isSatisfied: boolean,
  comparison: string,
): Violation[] {
  const field = `options[${index}]`;
  return index === correctIndex
    ? checkCondition(isSatisfied, field, `Correct option fails the proof${comparison}`)
    : checkCondition(!isSatisfied, field, `Incorrect option "${options[index]}" passes the proof`);
}

function checkAnswer(question: SourceQuestion, answer: string): Violation[] {
  return question.options.flatMap((option, index) => {
    const text = question.optionFormat === 'text' ? option.replace(/^`(.*)`$/, '$1') : option;
    const isSatisfied = normalizeOutput(text) === answer;
    return checkOption(question, index, isSatisfied, formatComparison(text, answer));
  });
}

/** Runs `code` once and compares every option with what it prints after any VALUE_DELIMITER. */
async function checkPrintedAnswer(
  question: SourceQuestion,
  code: string,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const request = { code, stdin: question.stdin ?? '' };
  const result = await interpreter.runCode(request);
  const output = result.stdout.split(VALUE_DELIMITER).at(-1) ?? '';
  return [
    ...checkAnswer(question, getAnswer(result, output)),
    ...(await checkDeterminism(request, result.stdout, interpreter)),
  ];
}

function satisfiesCompletion(
  result: RunResult,
  { expectedError, expectedOutput }: CompletionProof,
): boolean {
  const hasExpectedStatus = expectedError
    ? result.error?.type === expectedError
    : result.status === 'ok';
  const hasExpectedOutput =
    expectedOutput === undefined ||
    normalizeOutput(expectedOutput) === normalizeOutput(result.stdout);
  return hasExpectedStatus && hasExpectedOutput;
}

async function checkCompletion(
  question: SourceQuestion,
  proof: CompletionProof,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const template = proof.template ?? question.code;
  if (!template?.includes(BLANK)) {
    return [{ field: 'proof', message: `Expected ${BLANK} in the template, found "${template}"` }];
  }
  const expected = proof.expectedError ?? proof.expectedOutput ?? '(no exception)';
  const violations: Violation[] = [];
  for (const [index, option] of question.options.entries()) {
    const request = { code: fillBlank(template, option), stdin: question.stdin ?? '' };
    const result = await interpreter.runCode(request);
    const comparison = formatComparison(expected, getAnswer(result, result.stdout));
    violations.push(
      ...checkOption(question, index, satisfiesCompletion(result, proof), comparison),
    );
    if (index === question.correctIndex && proof.expectedOutput !== undefined) {
      violations.push(...(await checkDeterminism(request, result.stdout, interpreter)));
    }
  }
  return violations;
}

/** Executes the question: only the correct option may pass its proof, and it must. */
export async function checkProof(
  question: SourceQuestion,
  interpreter: Interpreter,
): Promise<Violation[]> {
  const { proof, code = '' } = question;
  switch (proof?.kind) {
    case undefined:
      return [];
    case 'output':
      if (!code) return [{ field: 'proof', message: 'Kind "output" needs code, found none' }];
      return checkPrintedAnswer(question, code, interpreter);
    case 'value': {
      const statement = `print("${VALUE_DELIMITER}" + repr((${proof.expression})))`;
      return checkPrintedAnswer(question, `${code}\n${statement}`, interpreter);
    }
    case 'completion':
      return checkCompletion(question, proof, interpreter);
  }
}

/** Calls the Python files of this directory on the interpreter that ships in the app. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { RunRequest, RunResult } from '@/src/python/types';

export interface CodeRunner {
  runCode: (request: RunRequest) => Promise<RunResult>;
}

/** What the checks need from Python. */
export interface Interpreter extends CodeRunner {
  /** Returns feature names such as `for`, `len()`, `.append()` and `module:math`. */
  listFeatures: (code: string) => Promise<string[]>;
  dependsOnSetOrder: (request: RunRequest) => Promise<boolean>;
  /** Returns the names that `setupCode` defines whose objects `request` then mutates. */
  listMutatedNames: (setupCode: string, request: RunRequest) => Promise<string[]>;
}

/** Returns a program that defines everything in `fileName`, then calls `functionName`. */
function createCallProgram(fileName: string, functionName: string, values: string[]): string {
  // A JSON array of strings is also a Python list literal.
  const definitions = readFileSync(path.join(__dirname, fileName), 'utf8');
  return `${definitions}\n${functionName}(*${JSON.stringify(values)})\n`;
}

export function createInterpreter(runner: CodeRunner): Interpreter {
  const featuresByCode = new Map<string, string[]>();

  async function listFeatures(code: string): Promise<string[]> {
    const cachedFeatures = featuresByCode.get(code);
    if (cachedFeatures) return cachedFeatures;
    const program = [
      'from _snakelet.features import find_features',
      `print(*sorted(set(find_features(${JSON.stringify(code)}))))`,
    ].join('\n');
    const { status, stdout, stderr } = await runner.runCode({ code: program, stdin: '' });
    if (status !== 'ok') throw new Error(`find_features ended with ${status}: ${stderr}`);
    const features = stdout.split(/\s+/).filter(Boolean);
    featuresByCode.set(code, features);
    return features;
  }

  async function runWithSetOrder({ code, stdin }: RunRequest, order: string): Promise<string> {
    const program = createCallProgram('reorder_sets.py', 'run_with_set_order', [code, order]);
    return (await runner.runCode({ code: program, stdin })).stdout;
  }

  async function dependsOnSetOrder(request: RunRequest): Promise<boolean> {
    const ascendingOutput = await runWithSetOrder(request, 'ascending');
    return ascendingOutput !== (await runWithSetOrder(request, 'descending'));
  }

  async function listMutatedNames(setupCode: string, request: RunRequest): Promise<string[]> {
    const values = [setupCode, request.code];
    const code = createCallProgram('list_mutations.py', 'print_mutated_names', values);
    const { status, stdout, stderr } = await runner.runCode({ ...request, code });
    if (status !== 'ok') throw new Error(`list_mutations.py ended with ${status}: ${stderr}`);
    // Earlier lines hold the output of setupCode and request.code.
    return JSON.parse(stdout.trimEnd().split('\n').at(-1) ?? '') as string[];
  }

  return {
    runCode: (request) => runner.runCode(request),
    listFeatures,
    dependsOnSetOrder,
    listMutatedNames,
  };
}

import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './listFiles';

export interface BuildStep {
  name: string;
  /** Files and directories that determine the step's output, together with the lock file. */
  inputPaths: string[];
  buildOutput: (outputDirectory: string) => Promise<void>;
}

export function hashInputs(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of ['package-lock.json', ...listFiles(inputPaths)]) {
    hash.update(path.relative('.', filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Runs `step` unless its inputs are unchanged since it last succeeded. */
export async function runStepIfStale(step: BuildStep, outputDirectory: string): Promise<void> {
  // Not a dotfile, so that `rm assets/generated/*` deletes it together with the step's output.
  const hashPath = path.join(outputDirectory, `${step.name}.sha256`);
  const inputHash = hashInputs(step.inputPaths);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  console.log(`Building ${step.name}`);
  rmSync(hashPath, { force: true });
  await step.buildOutput(outputDirectory);
  writeFileSync(hashPath, inputHash);
}

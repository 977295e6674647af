import type { RunResult } from '@/src/python/types';

/** For a program that is expected to time out. */
export const SHORT_TIME_LIMIT_MS = 1_000;

export interface ProgramCase {
  name: string;
  /** A program that runs first, in a run of its own. */
  setupCode?: string;
  code: string;
  stdin?: string;
  timeLimitMs?: number;
  expected: Partial<RunResult>;
}

export function joinLines(...lines: string[]): string {
  return lines.map((line) => `${line}\n`).join('');
}

export function createSuccessResult(stdout: string): Partial<RunResult> {
  return { status: 'ok', stdout, stderr: '' };
}

export function createErrorResult(
  type: string,
  message: string,
  lineNumber: number | null,
): Partial<RunResult> {
  return { status: 'error', error: { type, message, lineNumber } };
}

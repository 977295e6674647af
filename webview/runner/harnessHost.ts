import type { PyodideAPI } from 'pyodide';

import { MAX_OUTPUT_LENGTH, truncateText } from '@/src/python/limits';

import type { InputMode } from './execution/inputReader';
import { runStatement } from './pyodide/internals';

/**
 * `Host` of `harness/host.py`. Only primitive values may cross it: the table of JavaScript
 * objects that Python refers to is outside the restored memory.
 */
interface HarnessHost {
  get_request: () => string;
  report_outcome: (outcomeJson: string) => void;
  report_case_result: (caseResultJson: string) => void;
  report_trial_call: (trialCallJson: string) => void;
  report_listing: (code: string) => void;
  report_step: (stepJson: string) => void;
  report_drawing: (commandJson: string) => void;
  /** Takes the elements of a command that has no nested value. `None` arrives as `undefined`. */
  report_flat_drawing: (...values: (string | number | undefined)[]) => void;
  report_failure: (exceptionName: string) => void;
  print_error: (text: string) => void;
  flush_output: () => void;
  set_input_mode: (mode: InputMode) => void;
  sleep: (seconds: number) => void;
}

/** `harness/entry.py`. */
interface HarnessEntry {
  create_request_handler: (host: HarnessHost) => unknown;
}

/** Configures Python, and returns the function that runs the request of `host.get_request`. */
export function loadHarness(pyodide: PyodideAPI, host: HarnessHost): () => void {
  const entry = pyodide.pyimport('_snakelet.entry') as HarnessEntry;
  const mainModule = pyodide.pyimport('__main__') as { handle_request: unknown };
  mainModule.handle_request = entry.create_request_handler(host);
  return () => runStatement(pyodide, 'handle_request()');
}

/** Parses a record of the harness, truncating each of its strings to MAX_OUTPUT_LENGTH. */
export function parseLimitedJson<Parsed>(json: string): Parsed {
  return JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' ? truncateText(value, MAX_OUTPUT_LENGTH) : value,
  ) as Parsed;
}

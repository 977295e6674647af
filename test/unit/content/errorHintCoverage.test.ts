import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { loadContent } from '@/scripts/content/source/loadContent';
import { selectErrorHint } from '@/src/python/errorHints';
import type { PythonError } from '@/src/python/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const PROGRAM_COUNT = 50;
const MIN_SPECIFIC_HINT_COUNT = 45;

const programs = z
  .array(z.strictObject({ id: z.string(), code: z.string(), stdin: z.string().default('') }))
  .length(PROGRAM_COUNT)
  .parse(parse(readFileSync(path.join(__dirname, 'faultyPrograms.yaml'), 'utf8')));

const { runCode } = setUpNodeRunner();
const results: { id: string; error: PythonError | undefined }[] = [];

beforeAll(async () => {
  for (const { id, code, stdin } of programs) {
    const { error } = await runCode(code, stdin);
    results.push({ id, error });
  }
});

describe('faulty beginner programs', () => {
  it('each raise an exception', () => {
    expect(results.filter(({ error }) => !error)).toEqual([]);
  });

  it(`select a hint with a messagePattern in at least ${MIN_SPECIFIC_HINT_COUNT} cases`, () => {
    const { source, problems } = loadContent(CONTENT_DIRECTORY, [
      path.join(CONTENT_DIRECTORY, 'error-hints'),
    ]);
    const specificHintCount = results.filter(
      ({ error }) => error && selectErrorHint(source.errorHints, error)?.messagePattern,
    ).length;

    expect(problems).toEqual([]);
    expect(specificHintCount).toBeGreaterThanOrEqual(MIN_SPECIFIC_HINT_COUNT);
  });
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { loadContent } from '@/scripts/content/source/loadContent';
import { createNodeRunner, type NodeRunner } from '@/scripts/python/nodeRunner';
import { selectErrorHint } from '@/src/domain/errorHints';
import type { PythonError } from '@/src/services/python/types';

const PROGRAM_COUNT = 50;
const MIN_SPECIFIC_HINT_COUNT = 45;

const programs = z
  .array(z.strictObject({ id: z.string(), code: z.string(), stdin: z.string().default('') }))
  .length(PROGRAM_COUNT)
  .parse(parse(readFileSync(path.join(__dirname, 'faultyPrograms.yaml'), 'utf8')));

let runner: NodeRunner;
const results: { id: string; error: PythonError | undefined }[] = [];

beforeAll(async () => {
  runner = await createNodeRunner();
  for (const { id, code, stdin } of programs) {
    const { error } = await runner.runCode({ code, stdin });
    results.push({ id, error });
  }
});

afterAll(() => runner.close());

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

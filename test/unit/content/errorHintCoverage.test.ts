import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

import { CONTENT_DIRECTORY } from '@/scripts/content/paths';
import { loadContent } from '@/scripts/content/source/loadContent';
import { fillHintTemplate, selectErrorHint } from '@/src/python/errorHints';
import type { PythonError } from '@/src/python/types';
import { setUpNodeRunner } from '@/test/support/python/setUpNodeRunner';

const PROGRAM_COUNT = 50;
const MIN_SPECIFIC_HINT_COUNT = 45;

const programs = z
  .array(z.strictObject({ id: z.string(), code: z.string(), stdin: z.string().default('') }))
  .length(PROGRAM_COUNT)
  .parse(parse(readFileSync(path.join(__dirname, 'faultyPrograms.yaml'), 'utf8')));

const { source, problems } = loadContent(CONTENT_DIRECTORY, [
  path.join(CONTENT_DIRECTORY, 'error-hints'),
]);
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
    const specificHintCount = results.filter(
      ({ error }) => error && selectErrorHint(source.errorHints, error)?.messagePattern,
    ).length;

    expect(problems).toEqual([]);
    expect(specificHintCount).toBeGreaterThanOrEqual(MIN_SPECIFIC_HINT_COUNT);
  });
});

describe('hints that read the code', () => {
  async function explainProgram(code: string) {
    const { error } = await runCode(code);
    const hint = error && selectErrorHint(source.errorHints, { ...error, code });
    return hint && fillHintTemplate(hint, { ...error, code });
  }

  it.each([
    ['pip install x', '`pip install x` is a command'],
    ['city = "oslo",  # Home\nprint(city.upper())', 'The line that sets `city` ends with a comma'],
    ['while True:\n  brake', '`brake`, which looks like the keyword `break`'],
    ['try:\n  pass\nexept KeyError:\n  pass', '`exept`, which looks like the keyword `except`'],
    ['x = 1 adn 2', '`adn`, which looks like the keyword `and`'],
    ['print(Steady)', 'as in `"Steady"`'],
    ['Hello world', 'write `print("Hello world")`'],
  ])('explains %j', async (code, expected) => {
    expect(await explainProgram(code)).toContain(expected);
  });

  it.each([
    ['print(Turn it off)', '`is`'],
    ['print(Sam)', '`sum`'],
    ['print(age)', '`range`'],
    ['"a".toupper()', '`isupper`'],
  ])("does not repeat Python's guess for %j", async (code, guess) => {
    expect(await explainProgram(code)).not.toContain(guess);
  });

  it('does not report the comma after an argument as a trailing comma', async () => {
    expect(await explainProgram('x = dict(\n  a=(1, 2),\n)\nx["a"] + 1')).not.toContain(
      'ends with a comma',
    );
  });
});

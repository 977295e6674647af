import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

export const GENERATED_HEADER =
  '// Generated from content/ by `npm run build:assets`. Do not edit.';

/** Leaves an unchanged file untouched, so that Metro does not reload it. */
export async function writeIfChanged(file: string, data: Buffer): Promise<void> {
  if (!existsSync(file) || !data.equals(await readFile(file))) await writeFile(file, data);
}

export function writeLines(file: string, lines: string[]): Promise<void> {
  return writeIfChanged(file, Buffer.from(`${lines.join('\n')}\n`));
}

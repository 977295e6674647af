import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

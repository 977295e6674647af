import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted absolute paths of the files at or under `paths`, without dotfiles. */
export function listFiles(paths: string[]): string[] {
  const files = paths.flatMap((entry) => {
    if (!existsSync(entry)) throw new Error(`Path does not exist: ${entry}`);
    if (statSync(entry).isFile()) return [path.resolve(entry)];
    const names = readdirSync(entry).filter((name) => !/^\.|^__pycache__$/.test(name));
    return listFiles(names.map((name) => path.join(entry, name)));
  });
  return [...new Set(files)].sort();
}

/** Copies a program's files into and out of Pyodide's in-memory file system. */
import type { PyodideAPI } from 'pyodide';

import {
  type FileChanges,
  decodeBase64,
  encodeBase64,
  isDirectory,
  MAX_FILE_COUNT,
  MAX_FILE_PATH_LENGTH,
  MAX_TOTAL_FILE_BYTES,
  type ProgramFile,
} from '@/src/python/files';

export const WORKING_DIRECTORY = '/home/learner';

/** The harness writes the program's own code there. */
const MAIN_PATH = 'main.py';

/** O_WRONLY | O_RDWR */
const WRITE_FLAGS = 0b11;

type FileSystem = PyodideAPI['FS'];

export function loadFiles({ FS }: PyodideAPI, files: ProgramFile[]): void {
  for (const file of files) {
    const path = `${WORKING_DIRECTORY}/${file.path}`;
    FS.mkdirTree(path.slice(0, path.lastIndexOf('/')));
    if (!isDirectory(file)) FS.writeFile(path, decodeBase64(file.base64));
  }
}

/** Yields each file and directory under `prefix`, parents first. Symbolic links are skipped. */
function* walkDirectory(FS: FileSystem, prefix: string): Generator<{ path: string; size: number }> {
  // The program may have removed its own permissions.
  FS.chmod(`${WORKING_DIRECTORY}/${prefix}`, 0o777);
  for (const name of FS.readdir(`${WORKING_DIRECTORY}/${prefix}`)) {
    const path = prefix + name;
    if (name === '.' || name === '..' || path === MAIN_PATH) continue;
    const { mode, size } = FS.lstat(`${WORKING_DIRECTORY}/${path}`);
    if (FS.isFile(mode)) {
      FS.chmod(`${WORKING_DIRECTORY}/${path}`, 0o666);
      yield { path, size };
    } else if (FS.isDir(mode)) {
      yield { path: `${path}/`, size: 0 };
      yield* walkDirectory(FS, `${path}/`);
    }
  }
}

/** Compares the working directory with `initialFiles`. Past a limit, it reads no content. */
export function collectFileChanges({ FS }: PyodideAPI, initialFiles: ProgramFile[]): FileChanges {
  // The program may have removed the directory itself.
  FS.mkdirTree(WORKING_DIRECTORY);
  const paths: string[] = [];
  let byteCount = 0;
  for (const { path, size } of walkDirectory(FS, '')) {
    paths.push(path);
    byteCount += size;
    const isOverLimit =
      paths.length > MAX_FILE_COUNT ||
      byteCount > MAX_TOTAL_FILE_BYTES ||
      path.length > MAX_FILE_PATH_LENGTH;
    if (isOverLimit) return { status: 'overLimit' };
  }

  const files = paths.flatMap((path, index): ProgramFile[] => {
    if (path.endsWith('/')) return paths[index + 1]?.startsWith(path) ? [] : [{ path, base64: '' }];
    return [{ path, base64: encodeBase64(FS.readFile(`${WORKING_DIRECTORY}/${path}`)) }];
  });
  const initialContents = new Map(initialFiles.map(({ path, base64 }) => [path, base64]));
  const isUnchanged =
    files.length === initialContents.size &&
    files.every(({ path, base64 }) => initialContents.get(path) === base64);
  return isUnchanged ? { status: 'unchanged' } : { status: 'changed', files };
}

function isWriteAccess(path: string, flags: number): boolean {
  return (flags & WRITE_FLAGS) !== 0 && path !== `${WORKING_DIRECTORY}/${MAIN_PATH}`;
}

/** Calls `onWrite` after each successful call that can change the file system. */
export function watchFileWrites({ FS }: PyodideAPI, onWrite: () => void): void {
  for (const name of ['open', 'mkdir', 'rename', 'rmdir', 'truncate', 'unlink'] as const) {
    const callOriginal = FS[name].bind(FS) as (...args: unknown[]) => unknown;
    Object.assign(FS, {
      [name]: (...args: unknown[]) => {
        const result = callOriginal(...args);
        if (name !== 'open' || isWriteAccess(String(args[0]), Number(args[1]))) onWrite();
        return result;
      },
    });
  }
}

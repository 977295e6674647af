/** Emscripten's file system is JavaScript state outside the wasm memory. Its fields are private. */
import type { PyodideAPI } from 'pyodide';

interface FileNode {
  /** The bytes of a file, or the children of a directory. */
  contents?: Uint8Array | Record<string, FileNode>;
}

interface FileSystemState {
  root: FileNode;
  /** A hash table of every node. */
  nameTable: (FileNode | undefined)[];
  /** The open files by descriptor. `shared` holds the position and flags. */
  streams: ({ shared: object } | null)[];
  nextInode: number;
  currentPath: string;
}

type Restore = () => void;

function snapshotProperties(target: object): Restore {
  const properties = { ...target };
  return () => Object.assign(target, properties);
}

function snapshotTree(node: FileNode): Restore[] {
  const { contents } = node;
  if (!contents) return [snapshotProperties(node)];
  if (ArrayBuffer.isView(contents)) {
    const bytes = contents.slice();
    return [snapshotProperties(node), () => contents.set(bytes)];
  }
  const children = { ...contents };
  return [
    snapshotProperties(node),
    () => (node.contents = { ...children }),
    ...Object.values(children).flatMap(snapshotTree),
  ];
}

/** Returns the function that restores every file, open descriptor and the working directory. */
export function snapshotFileSystem(pyodide: PyodideAPI): Restore {
  const fileSystem = pyodide.FS as unknown as FileSystemState;
  const { nextInode, currentPath } = fileSystem;
  const nameTable = fileSystem.nameTable.slice();
  const streams = fileSystem.streams.slice();
  const restoreFunctions = [
    ...snapshotTree(fileSystem.root),
    ...streams.flatMap((stream) => (stream ? [stream, stream.shared] : [])).map(snapshotProperties),
  ];

  return () => {
    restoreFunctions.forEach((restore) => restore());
    fileSystem.nameTable = nameTable.slice();
    fileSystem.streams = streams.slice();
    Object.assign(fileSystem, { nextInode, currentPath });
  };
}

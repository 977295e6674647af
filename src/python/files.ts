import { MAX_OUTPUT_LENGTH, truncateText } from './limits';

/** Bytes of all the files of one program. */
export const MAX_TOTAL_FILE_BYTES = 1_000_000;

/** Files and directories of one program. */
export const MAX_FILE_COUNT = 100;

export const MAX_FILE_PATH_LENGTH = 1_000;

export interface ProgramFile {
  /** Relative to the working directory. A path that ends with `/` is an empty directory. */
  path: string;
  base64: string;
}

/** What a run did to the `files` of its request. */
export type FileChanges =
  | { status: 'unchanged' }
  /** `files` replaces all the earlier files. */
  | { status: 'changed'; files: ProgramFile[] }
  | { status: 'overLimit' }
  /** The run began to write, and then was stopped, timed out or crashed the interpreter. */
  | { status: 'discarded' };

/** Runs before every replay, so it avoids the much slower `Uint8Array.from`. */
export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function createTextFile(path: string, text: string): ProgramFile {
  return { path, base64: encodeBase64(new TextEncoder().encode(text)) };
}

export function isDirectory({ path }: ProgramFile): boolean {
  return path.endsWith('/');
}

export function countFileBytes({ base64 }: ProgramFile): number {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - paddingLength;
}

/** Decodes to 6 bytes for each previewed code point, which needs at most 4. */
const PREVIEW_BASE64_LENGTH = 8 * MAX_OUTPUT_LENGTH;

/** Returns up to MAX_OUTPUT_LENGTH code points, or `null` when they are not UTF-8 text. */
export function previewFileText({
  base64,
}: ProgramFile): { text: string; isTruncated: boolean } | null {
  const bytes = decodeBase64(base64.slice(0, PREVIEW_BASE64_LENGTH));
  const decodedText = new TextDecoder().decode(bytes);
  const text = truncateText(decodedText, MAX_OUTPUT_LENGTH);
  if (text.includes('\0') || text.includes('\uFFFD')) return null;
  return { text: text.replaceAll('\r\n', '\n'), isTruncated: text !== decodedText };
}

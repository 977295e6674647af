import { createHash } from 'node:crypto';

const HASH_LENGTH = 12;

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH);
}

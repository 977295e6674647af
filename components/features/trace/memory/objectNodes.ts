import type { EntryNode, ObjectNode } from '@/src/python/trace/valueNodes';

/** True when the entries of `node` are items in a row, and not labelled fields. */
export function hasItems({ kind }: ObjectNode): boolean {
  return kind === 'sequence' || kind === 'set';
}

export function isEmptyContainer({ kind, entries }: ObjectNode): boolean {
  return entries.length === 0 && kind !== 'record' && kind !== 'definition';
}

/** Returns the text that precedes the value of a record's or mapping's entry. */
export function formatEntryLabel({ label = '', key }: EntryNode): string {
  return key ? `${key.type === 'scalar' ? key.text : ''}:` : label;
}

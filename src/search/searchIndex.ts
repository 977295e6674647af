/**
 * Sorted lines of a key, a tab and the key's postings. A table is searched as text, because
 * deserialising it would delay the first query on a phone.
 */
export type PostingTable = string;

export interface SearchIndex {
  /** The keys are single words and operators. */
  words: PostingTable;
  /** The keys are two adjacent terms. */
  pairs: PostingTable;
  /** The keys are whole titles, aliases, keywords and headings. */
  phrases: PostingTable;
}

/** The relevance of each source, by its index in `listSources`. In a table it is from 0 to 1. */
export type Postings = Map<number, number>;

const RADIX = 36;
/** A posting is this many digits of the source's index, then one digit of its relevance. */
const INDEX_DIGIT_COUNT = 3;
const MAX_DIGIT = RADIX - 1;

/** One other character would make Hermes store the whole table as UTF-16, at twice the size. */
const ASCII_KEY_PATTERN = /^[ -~]+$/;

function formatPosting([sourceIndex, relevance]: [number, number]): string {
  const indexDigits = sourceIndex.toString(RADIX).padStart(INDEX_DIGIT_COUNT, '0');
  return indexDigits + Math.ceil(relevance * MAX_DIGIT).toString(RADIX);
}

export function formatTable(postingsByKey: Map<string, Postings>): PostingTable {
  return [...postingsByKey]
    .filter(([key]) => ASCII_KEY_PATTERN.test(key))
    .map(([key, postings]) => `${key}\t${Array.from(postings, formatPosting).join('')}\n`)
    .sort()
    .join('');
}

/** Returns the offset of the first line that does not sort before `prefix`, by binary search. */
function findLineOffset(table: PostingTable, prefix: string): number {
  let lowOffset = 0;
  let highOffset = table.length;
  while (lowOffset < highOffset) {
    const middleOffset = Math.floor((lowOffset + highOffset) / 2);
    const lineOffset = table.lastIndexOf('\n', middleOffset - 1) + 1;
    if (table.slice(lineOffset, lineOffset + prefix.length) < prefix) {
      lowOffset = table.indexOf('\n', middleOffset) + 1;
    } else {
      highOffset = lineOffset;
    }
  }
  return lowOffset;
}

function listLines(table: PostingTable, prefix: string): string[] {
  const text = table.slice(findLineOffset(table, prefix), findLineOffset(table, `${prefix}\x7f`));
  return text.split('\n').slice(0, -1);
}

export function listKeys(table: PostingTable, prefix: string): string[] {
  return listLines(table, prefix).map((line) => line.slice(0, line.indexOf('\t')));
}

function getPostingDigits(table: PostingTable, key: string): string {
  const prefix = `${key}\t`;
  const offset = findLineOffset(table, prefix);
  if (!table.startsWith(prefix, offset)) return '';
  return table.slice(offset + prefix.length, table.indexOf('\n', offset));
}

export function countPostings(table: PostingTable, key: string): number {
  return getPostingDigits(table, key).length / (INDEX_DIGIT_COUNT + 1);
}

export function hasKey(table: PostingTable, key: string): boolean {
  return countPostings(table, key) > 0;
}

export function readPostings(table: PostingTable, key: string): Postings {
  const digits = getPostingDigits(table, key);
  const postings: Postings = new Map();
  for (let offset = 0; offset < digits.length; offset += INDEX_DIGIT_COUNT + 1) {
    const posting = parseInt(digits.slice(offset, offset + INDEX_DIGIT_COUNT + 1), RADIX);
    postings.set(Math.floor(posting / RADIX), (posting % RADIX) / MAX_DIGIT);
  }
  return postings;
}

import type { Question } from '@/src/content/types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. */
function hashString(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** MurmurHash3's 32-bit finaliser, which maps consecutive integers to uncorrelated ones. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** Returns a permutation of `items` that depends only on `seed` and their number. */
export function shuffleItems<Item>(items: readonly Item[], seed: string): Item[] {
  const seedHash = mixBits(hashString(seed));
  return items
    .map((item, index) => ({ item, sortKey: mixBits(seedHash + index) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/**
 * Returns the indexes of the question's options in display order. Test attempts store only `seed`,
 * so a change to the permutation would reorder their reviews.
 */
export function getOptionOrder(
  { id, options }: Pick<Question, 'id' | 'options'>,
  seed: string,
): number[] {
  return shuffleItems([...options.keys()], `${seed}:${id}`);
}

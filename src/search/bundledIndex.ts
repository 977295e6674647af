import index from '@/assets/generated/searchIndex.json';

import type { SearchIndex } from './searchIndex';

/** Built from `contentBundle` by `scripts/search/buildSearchIndex.ts`. */
export const bundledIndex: SearchIndex = index;

import bundle from '@/assets/generated/content.json';

import type { ContentBundle } from './types';

/** The build validates the bundle against these types. */
export const contentBundle = bundle as ContentBundle;

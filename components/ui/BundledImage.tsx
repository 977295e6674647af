import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

/** The default cachePolicy copies the asset to disk, and decodes another bitmap on every mount. */
export function BundledImage(props: Omit<ImageProps, 'cachePolicy'>): ReactNode {
  return <Image {...props} cachePolicy="memory" />;
}

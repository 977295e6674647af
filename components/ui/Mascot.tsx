import type { ReactNode } from 'react';
import { View } from 'react-native';

import defaultImage from '@/assets/generated/brand/mascot-default.png';
import emptyImage from '@/assets/generated/brand/mascot-empty.png';
import errorImage from '@/assets/generated/brand/mascot-error.png';
import successImage from '@/assets/generated/brand/mascot-success.png';

import { BundledImage } from './BundledImage';

const POSE_IMAGES = {
  default: defaultImage,
  empty: emptyImage,
  error: errorImage,
  success: successImage,
};

export type MascotPose = keyof typeof POSE_IMAGES;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <BundledImage source={POSE_IMAGES[pose]} style={{ width: size, height: size }} />
    </View>
  );
}

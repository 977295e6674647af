import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot, type MascotPose } from './Mascot';
import { Text } from './Text';

interface EmptyStateProps {
  pose: MascotPose;
  title: string;
  message: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** An empty, finished or error state, centred in the free space of a scroll view. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-6">
      <Mascot pose={pose} size={168} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text className="max-w-[320px] text-center">{message}</Text>
      <View className="mt-3 min-w-[200px] max-w-full gap-2.5">{children}</View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { scaleWithText } from '@/src/theme/scaleWithText';

import { Text } from './Text';

export function SectionLabel({
  label,
  trailing,
}: {
  label: string;
  trailing?: ReactNode;
}): ReactNode {
  return (
    <View className="mt-2 flex-row items-center gap-2 pl-1">
      <View className="w-1 rounded-full bg-primary-graphic" style={{ height: scaleWithText(12) }} />
      <Text role="heading" variant="overline" className="flex-1">
        {label}
      </Text>
      {trailing}
    </View>
  );
}

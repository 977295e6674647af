import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { SPRING_CONFIG } from '@/src/theme/metrics';

import { ListRow, PressableRow, type ListRowProps } from './ListRow';

const THUMB_CHECKED_OFFSET = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SwitchIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isChecked ? THUMB_CHECKED_OFFSET : 0, SPRING_CONFIG) }],
  }));
  return (
    <View
      className={mergeClasses(
        'w-[52px] rounded-full p-1',
        isChecked ? 'bg-primary-graphic' : 'bg-border',
      )}
    >
      <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
        <View
          className={mergeClasses(
            'h-6 w-6 rounded-full',
            isChecked ? 'bg-on-hero' : 'bg-text-muted',
          )}
        />
      </Animated.View>
    </View>
  );
}

/** A row of a `ListCard` that is one switch, for touch and for screen readers. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <PressableRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isChecked={isChecked} />} />
    </PressableRow>
  );
}

import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/src/theme/ThemeContext';

import { ListRow, PressableRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A row of a `ListCard` that is one switch, for touch and for screen readers. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <PressableRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        {...rowProps}
        trailing={
          // The row receives every touch, so that its double-tap filter applies.
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={isChecked}
              trackColor={{ false: colors.border, true: colors.primaryGraphic }}
              ios_backgroundColor={colors.border}
              thumbColor={isChecked ? colors.onHero : colors.textMuted}
            />
          </View>
        }
      />
    </PressableRow>
  );
}

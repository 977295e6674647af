import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  segments: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-surface-muted px-1"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableScale
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            className="flex-1 justify-center py-1"
            onPress={() => onChange(segment.value)}
          >
            <View
              className={mergeClasses(
                'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-1',
                isSelected
                  ? 'border-primary-graphic bg-surface'
                  : 'border-surface-muted bg-surface-muted',
              )}
            >
              {segment.icon && <Icon icon={segment.icon} color={color} size={16} />}
              <Text
                variant="labelSmall"
                font="semibold"
                color={color}
                isScaleLimited
                className="shrink text-center"
              >
                {segment.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

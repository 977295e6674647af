import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * A title and its detail line between a leading tile and a trailing control. With large system
 * text, `leading` goes above the title.
 */
export function ListRow({ title, titleColor, detail, leading, trailing }: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {!isLargeText && leading}
      <View className="flex-1">
        {isLargeText && <View className="items-start">{leading}</View>}
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {trailing}
    </View>
  );
}

/** Makes a whole row of a `ListCard` pressable. */
export function PressableRow(props: PressableScaleProps): ReactNode {
  return (
    <PressableScale
      // The negative margin extends the touch target over the padding that ListCard gives a row.
      className="-mx-[18px] -my-3 px-[18px] py-3"
      pressedScale={0.98}
      {...props}
    />
  );
}

function getRowLabel({ title, detail }: ListRowProps): string {
  return [title, detail].filter(Boolean).join(', ');
}

/** A pressable row of a `ListCard`, whose `trailing` defaults to a chevron. */
export function LinkRow({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactNode {
  return (
    <PressableRow aria-label={getRowLabel(rowProps)} onPress={onPress}>
      <ListRow trailing={<Icon icon={ChevronRight} color="textMuted" />} {...rowProps} />
    </PressableRow>
  );
}

/** A `LinkRow` with its own border, for use outside a `ListCard`. */
export function OutlinedLinkRow({
  onPress,
  ...rowProps
}: ListRowProps & { onPress: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale aria-label={getRowLabel(rowProps)} pressedScale={0.98} onPress={onPress}>
      <View
        className={mergeClasses(
          'rounded-panel border border-border bg-surface p-2.5',
          isLargeText && 'pl-4',
        )}
      >
        <ListRow trailing={<Icon icon={ChevronRight} color="textMuted" />} {...rowProps} />
      </View>
    </PressableScale>
  );
}

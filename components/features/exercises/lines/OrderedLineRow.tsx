import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { scaleWithText } from '@/src/theme/scaleWithText';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { getIndentLevel } from './indentLevels';
import { formatLineName, LineText } from './LineText';
import type { LineOrderingState } from './useLineOrdering';

interface OrderedLineRowProps {
  ref?: Ref<View>;
  line: string;
  index: number;
  ordering: LineOrderingState;
  hasError: boolean;
  handle: ReactNode;
}

export function OrderedLineRow({
  ref,
  line,
  index,
  ordering,
  hasError,
  handle,
}: OrderedLineRowProps): ReactNode {
  const lineNumber = index + 1;
  const isSelected = index === ordering.selectedIndex;
  const actions = ordering.listActions(index).filter(({ isEnabled }) => isEnabled);
  return (
    <View
      ref={ref}
      className={mergeClasses(
        'my-0.5 flex-row rounded-xl border',
        hasError ? 'border-danger bg-danger-soft' : 'border-border bg-surface',
        isSelected && 'border-primary',
      )}
    >
      <PressableScale
        aria-label={t('exercises.lines.ordered', { lineNumber, name: formatLineName(line) })}
        aria-expanded={isSelected}
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: t(`exercises.lines.actions.${name}`),
        }))}
        className="-mr-2.5 flex-1"
        pressedScale={0.98}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={() => ordering.selectLine(isSelected ? undefined : index)}
      >
        <View className="min-h-11 flex-row items-center py-1.5 pl-1">
          <View
            className={mergeClasses(
              'mr-1.5 aspect-square items-center justify-center rounded-full',
              isSelected && 'bg-primary',
            )}
            style={{ width: scaleWithText(20, BAR_MAX_FONT_SCALE) }}
          >
            <Text
              isScaleLimited
              variant="badge"
              font="mono"
              color={isSelected ? 'onPrimary' : 'textMuted'}
            >
              {lineNumber}
            </Text>
          </View>
          {Array.from({ length: getIndentLevel(line) }, (_, level) => (
            <View key={level} className="w-4 self-stretch border-l-2 border-primary-graphic/40" />
          ))}
          <LineText line={line} />
        </View>
      </PressableScale>
      {handle}
    </View>
  );
}

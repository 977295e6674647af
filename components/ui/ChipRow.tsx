import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';

import { GradientFill } from './GradientFill';
import { OverflowIndicator } from './OverflowIndicator';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/**
 * A sticky header is translated natively, so `measure` can report its unpinned position and any
 * movement then cancels a press (https://github.com/react/react-native/issues/51763).
 * A scroll still cancels it.
 */
const STICKY_RETENTION_OFFSET = { top: Infinity, bottom: Infinity };

interface ChipRowProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  chips: { value: Value; label: string }[];
  value: Value;
  /** True inside a child that `stickyHeaderIndices` lists. */
  isSticky?: boolean;
  onChange: (value: Value) => void;
}

/**
 * A single choice that scrolls sideways and centres the selected chip. It has the screen's
 * gutters built in, so it goes directly inside a `Screen`, under the header.
 */
export function ChipRow<Value extends string>({
  label,
  chips,
  value,
  isSticky = false,
  onChange,
}: ChipRowProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const metricsRef = useRef({ contentWidth: 0, rowWidth: Infinity, scrollOffset: 0 });
  const [hasLeftOverflow, setHasLeftOverflow] = useState(false);
  const [hasRightOverflow, setHasRightOverflow] = useState(false);
  const selectedCenter = chipCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - viewportWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { contentWidth, rowWidth, scrollOffset } = metricsRef.current;
    setHasLeftOverflow(scrollOffset > SCREEN_GUTTER);
    setHasRightOverflow(contentWidth - rowWidth - scrollOffset > SCREEN_GUTTER);
  }

  function handleRowLayout({ width }: LayoutRectangle): void {
    setViewportWidth(width);
    updateMetrics({ rowWidth: width });
  }

  function handleChipLayout(chipValue: Value, { x, width }: LayoutRectangle): void {
    setChipCenters((centers) => ({ ...centers, [chipValue]: x + width / 2 }));
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="w-full self-center"
      style={{ maxWidth: MAX_CONTENT_WIDTH }}
      onLayout={(event) => handleRowLayout(event.nativeEvent.layout)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        // Otherwise the first tap under a text field only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingVertical: 6 }}
        scrollEventThrottle={16}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
        onScroll={({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.x })}
      >
        {chips.map((chip) => {
          const isSelected = chip.value === value;
          return (
            <PressableScale
              key={chip.value}
              role="radio"
              aria-label={chip.label}
              aria-checked={isSelected}
              pressRetentionOffset={isSticky ? STICKY_RETENTION_OFFSET : undefined}
              onLayout={(event) => handleChipLayout(chip.value, event.nativeEvent.layout)}
              onPress={() => onChange(chip.value)}
            >
              <View
                className={mergeClasses(
                  'min-h-11 min-w-11 items-center justify-center overflow-hidden rounded-full bg-surface',
                  // Android clips away every child of a view that loses its borderWidth.
                  isSelected ? 'border-0 px-[17px]' : 'border border-border px-4',
                )}
              >
                {isSelected && <GradientFill />}
                <Text variant="labelSmall" color={isSelected ? 'onPrimary' : 'text'} isScaleLimited>
                  {chip.label}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </ScrollView>
      {hasLeftOverflow && <OverflowIndicator side="left" />}
      {hasRightOverflow && <OverflowIndicator side="right" />}
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/src/theme/mergeClasses';
import { SCREEN_GUTTER } from '@/src/theme/metrics';

import { Confetti } from './Confetti';
import { Mascot } from './Mascot';
import { Overlay, OverlaySurface } from './Overlay';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';

const MAX_MASCOT_SIZE = 140;
/** Share of the window's height, so that the buttons fit on a short phone. */
const MASCOT_HEIGHT_RATIO = 0.17;

interface DialogProps {
  title: string;
  message: string;
  /** Adds the mascot and confetti. */
  isCelebration?: boolean;
  onDismiss: () => void;
  /** The buttons, most important first. One of them must dismiss the dialog. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  isCelebration = false,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textClassName = mergeClasses(isCelebration && 'text-center');
  return (
    <Overlay onDismiss={onDismiss}>
      <PassThroughView
        className="flex-1 items-center justify-center px-6"
        style={{
          paddingTop: insets.top + SCREEN_GUTTER,
          paddingBottom: insets.bottom + SCREEN_GUTTER,
        }}
      >
        <OverlaySurface
          className="w-full max-w-[400px] rounded-hero"
          onAccessibilityEscape={onDismiss}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-6">
            {isCelebration && (
              <View className="items-center">
                <Mascot
                  pose="success"
                  size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_RATIO)}
                />
              </View>
            )}
            <Text role="heading" variant="title" className={textClassName}>
              {title}
            </Text>
            <Text className={textClassName}>{message}</Text>
            <View className="mt-2 gap-2.5">{children}</View>
          </ScrollView>
        </OverlaySurface>
      </PassThroughView>
      {isCelebration && <Confetti />}
    </Overlay>
  );
}

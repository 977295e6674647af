import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';

import { Confetti } from './Confetti';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { PassThroughView } from './PassThroughView';
import { Text } from './Text';

interface SheetProps {
  /** Without a title, `children` provide the heading and Close floats over them. */
  title?: string;
  hasConfetti?: boolean;
  onDismiss: () => void;
  /** A `SheetScrollView` or a list. */
  children: ReactNode;
}

/** A bottom sheet that is as tall as its content, up to the top safe area. */
export function Sheet({ title, hasConfetti = false, onDismiss, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />;
  return (
    <Overlay onDismiss={onDismiss}>
      <PassThroughView
        className="flex-1 items-center justify-end"
        style={{ paddingTop: insets.top + SCREEN_GUTTER }}
      >
        <View
          className="w-full shrink overflow-hidden rounded-t-hero border border-b-0 border-border bg-background"
          style={{ maxWidth: MAX_CONTENT_WIDTH, paddingBottom: insets.bottom }}
          onAccessibilityEscape={onDismiss}
        >
          {title === undefined ? (
            <View className="absolute right-5 top-4 z-10">{closeButton}</View>
          ) : (
            <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
              <Text role="heading" variant="title" className="flex-1 pl-1">
                {title}
              </Text>
              {closeButton}
            </View>
          )}
          {children}
        </View>
      </PassThroughView>
      {hasConfetti && <Confetti />}
    </Overlay>
  );
}

export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-5 pb-5">
      {children}
    </ScrollView>
  );
}

import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HintCallout } from '@/components/python/HintCallout';
import { Button } from '@/components/ui/Button';
import { scrollOnNextFrame } from '@/components/ui/scrollOnNextFrame';
import { Sheet, SheetScrollView } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Exercise } from '@/src/content/exerciseTypes';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { t } from '@/src/i18n/i18n';

import { SolutionCode } from './SolutionCode';

interface HintsSheetProps {
  exercise: Exercise;
  revealedCount: number;
  onReveal: () => void;
  onDismiss: () => void;
}

export function HintsSheet({
  exercise,
  revealedCount,
  onReveal,
  onDismiss,
}: HintsSheetProps): ReactNode {
  const { hints } = exercise;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const itemCount = Math.min(revealedCount, hints.length + 1);
  useAnnouncement(stripInlineMarkdown(hints[revealedCount - 1] ?? t('exercises.hints.solution')));

  function scrollToItem({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollOnNextFrame(scrollViewRef, { y: layout.y, animated });
  }

  function renderItem(index: number): ReactNode {
    const hint = hints[index];
    if (hint === undefined)
      return <SolutionCode label={t('exercises.hints.solution')} exercise={exercise} />;
    const title = t('exercises.hints.name', { number: index + 1, total: hints.length });
    return <HintCallout title={title} text={hint} />;
  }

  return (
    <Sheet title={t('exercises.hints.title')} onDismiss={onDismiss}>
      <SheetScrollView ref={scrollViewRef}>
        {Array.from({ length: itemCount }, (_, index) => (
          <View
            key={index}
            className="gap-3"
            onLayout={index === itemCount - 1 ? scrollToItem : undefined}
          >
            {renderItem(index)}
          </View>
        ))}
        {revealedCount <= hints.length && (
          <Button
            variant="soft"
            size="small"
            label={t(`exercises.hints.${revealedCount < hints.length ? 'next' : 'showSolution'}`)}
            onPress={onReveal}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

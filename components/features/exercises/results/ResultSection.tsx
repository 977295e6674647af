import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { ResultScroll } from '@/components/editor/useResultScroll';
import type { RunRequest } from '@/src/python/types';

import type { ExerciseAttempt } from '../useExerciseAttempt';

interface ResultSectionProps {
  attempt: ExerciseAttempt;
  resultScroll: ResultScroll;
  children: ReactNode;
}

/** Follows the output of Run, but scrolls only once for a Check, whose message can arrive later. */
export function ResultSection({
  attempt: { run, latestResult },
  resultScroll,
  children,
}: ResultSectionProps): ReactNode {
  const revealedRequestRef = useRef<RunRequest>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    if (run?.request === revealedRequestRef.current) return;
    if (run && run.request === latestResult?.request && event.nativeEvent.layout.height > 0) {
      revealedRequestRef.current = run.request;
    }
    resultScroll.handleResultLayout(event);
  }

  return (
    <View className="gap-3" onLayout={handleLayout}>
      {children}
    </View>
  );
}

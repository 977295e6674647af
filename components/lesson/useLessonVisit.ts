import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { getInitialPosition, type ReadingPosition } from '@/src/domain/readingPosition';
import type { LessonParams } from '@/src/navigation/routes';
import {
  useLessonProgress,
  useRecordLessonOpened,
  useSaveScrollPosition,
} from '@/src/queries/lessonProgress';
import { useAppStateChange } from '@/src/services/useAppStateChange';

const SAVE_DELAY_MS = 400;

interface LessonVisit {
  /** False during a look-up, which changes neither Continue nor the saved position. */
  isStudying: boolean;
  initialPosition: ReadingPosition;
  handlePositionChange: (position: ReadingPosition) => void;
}

/**
 * Records a lesson that is open for study, and saves its position after scrolling and on exit.
 * `lessonId` can be the id of a guide, whose record getCourseProgress ignores.
 */
export function useLessonVisit(
  { lessonId, blockIndex, isLookup }: LessonParams,
  blockCount: number,
): LessonVisit {
  const progress = useLessonProgress(lessonId);
  const [initialProgress] = useState(progress);
  const { mutate: recordLessonOpened } = useRecordLessonOpened();
  const { mutate: saveScrollPosition } = useSaveScrollPosition();
  const positionRef = useRef<ReadingPosition>(null);

  // An answer or a completion updates lastOpenedAt, and so ends a look-up.
  const isStudying =
    !isLookup || progress?.lastOpenedAt.getTime() !== initialProgress?.lastOpenedAt.getTime();

  function savePosition(): void {
    const position = positionRef.current;
    if (!isStudying || !position) return;
    const isSaved =
      position.blockIndex === progress?.blockIndex &&
      position.scrollOffset === progress.scrollOffset;
    if (!isSaved) saveScrollPosition({ lessonId, ...position });
  }

  const scheduleSave = useDebouncedCallback(savePosition, SAVE_DELAY_MS, { flushOnExit: true });
  useAppStateChange(() => scheduleSave.flush());
  useFocusEffect(
    useCallback(() => {
      if (!isStudying) return;
      recordLessonOpened(lessonId);
      // Saves the position that was reached during a look-up.
      scheduleSave();
    }, [isStudying, lessonId, recordLessonOpened, scheduleSave]),
  );

  return {
    isStudying,
    initialPosition: getInitialPosition({
      blockCount,
      blockIndex,
      isLookup,
      progress: initialProgress,
    }),
    handlePositionChange: (position) => {
      positionRef.current = position;
      scheduleSave();
    },
  };
}

import { useState } from 'react';

import type { AnswerResponse } from '@/src/domain/answerEvents';
import { isSolutionRequest, type ItemAnswer, type StoredAnswer } from '@/src/domain/lessonAnswers';
import { useLessonAnswers, useRecordItemAnswer } from '@/src/queries/lessonAnswers';
import { playResultHaptic } from '@/src/services/haptics';

export interface ItemAnswerState {
  /** `undefined` before the first answer is stored, and from startRetry until the next one is. */
  latestAnswer: StoredAnswer | undefined;
  /** True when latestAnswer is a "Show me". Its `response` is then null. */
  isSolutionShown: boolean;
  /** False when latestAnswer was stored before the caller mounted. */
  isNewAnswer: boolean;
  isDone: boolean;
  /** While true, submitAnswer and showSolution do nothing. */
  isSaving: boolean;
  /** The submitted response, until its write has succeeded or failed. */
  pendingResponse: AnswerResponse | undefined;
  submitAnswer: (response: AnswerResponse, isCorrect: boolean) => void;
  /** Stores a task's "Show me", which counts as done and never as correct. */
  showSolution: () => void;
  /** Hides latestAnswer, and writes nothing. */
  startRetry: () => void;
}

/** The stored state of a lesson's quick check or task, and the actions that change it. */
export function useItemAnswer(
  source: ItemAnswer['source'],
  { id: itemId, lessonId }: { id: string; lessonId: string },
): ItemAnswerState {
  const progress = useLessonAnswers(lessonId).data?.[itemId];
  const { mutate: recordAnswer, isPending, isSuccess } = useRecordItemAnswer();
  const [hiddenAnswerId, setHiddenAnswerId] = useState<number>();
  const [pendingResponse, setPendingResponse] = useState<AnswerResponse>();
  const storedAnswer = progress?.latestAnswer;
  const latestAnswer = storedAnswer?.id === hiddenAnswerId ? undefined : storedAnswer;

  return {
    latestAnswer,
    isSolutionShown: latestAnswer !== undefined && isSolutionRequest(latestAnswer),
    isNewAnswer: latestAnswer !== undefined && isSuccess,
    isDone: progress?.isDone ?? false,
    isSaving: isPending,
    pendingResponse,
    submitAnswer: (response, isCorrect) => {
      if (isPending) return;
      setPendingResponse(response);
      recordAnswer(
        { source, itemId, lessonId, response, isCorrect },
        {
          onSuccess: () => playResultHaptic(isCorrect),
          onSettled: () => setPendingResponse(undefined),
        },
      );
    },
    showSolution: () => {
      if (!isPending) recordAnswer({ source, itemId, lessonId, response: null, isCorrect: false });
    },
    startRetry: () => setHiddenAnswerId(storedAnswer?.id),
  };
}

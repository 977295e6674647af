import { useState } from 'react';

import type { TaskAnswerState } from '@/components/question/task/taskAnswerState';
import type { PracticeItem } from '@/src/domain/practiceItems';
import type { ItemResult, PracticeAnswer } from '@/src/domain/practiceRound';
import { useRecordPracticeAnswer } from '@/src/queries/practice';
import { playResultHaptic } from '@/src/services/haptics';

export interface PracticeItemProps<Item extends PracticeItem = PracticeItem> {
  item: Item;
  source: PracticeAnswer['source'];
  /** Called after each answer has been stored. */
  onAnswer: (result: ItemResult) => void;
}

interface PracticeAnswerState extends TaskAnswerState {
  /** The submitted response, until its write has succeeded or failed. */
  pendingResponse: ItemResult['response'] | undefined;
}

/** Like useItemAnswer, but the item starts unanswered whatever is stored. */
export function usePracticeAnswer({
  item,
  source,
  onAnswer,
}: PracticeItemProps): PracticeAnswerState {
  const { mutate: recordAnswer } = useRecordPracticeAnswer();
  const [answers, setAnswers] = useState<ItemResult[]>([]);
  const [hiddenAnswerCount, setHiddenAnswerCount] = useState(0);
  const [pendingResponse, setPendingResponse] = useState<ItemResult['response']>();
  const isSaving = pendingResponse !== undefined;
  const latestAnswer = answers.slice(hiddenAnswerCount).at(-1);

  function submitAnswer(response: ItemResult['response'], isCorrect: boolean): void {
    if (isSaving) return;
    setPendingResponse(response);
    recordAnswer(
      { source, itemId: item.id, lessonId: item.lessonId, response, isCorrect },
      {
        onSuccess: () => {
          const result = { item, response, isCorrect };
          setAnswers((previousAnswers) => [...previousAnswers, result]);
          onAnswer(result);
          if (response !== null) playResultHaptic(isCorrect);
        },
        onSettled: () => setPendingResponse(undefined),
      },
    );
  }

  return {
    latestAnswer: latestAnswer && { ...latestAnswer, id: answers.length },
    isSolutionShown: latestAnswer?.response === null,
    isNewAnswer: latestAnswer !== undefined,
    isDone: answers.some(({ response, isCorrect }) => isCorrect || response === null),
    isSaving,
    pendingResponse,
    submitAnswer,
    showSolution: () => submitAnswer(null, false),
    startRetry: () => setHiddenAnswerCount(answers.length),
  };
}

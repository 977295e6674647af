import { useEffect, useState } from 'react';

import { t } from '@/src/i18n/i18n';
import { splitInputLines } from '@/src/python/inputLines';
import { countCodePoints, MAX_ANSWER_LENGTH, MAX_STDIN_LENGTH } from '@/src/python/limits';

import type { PythonRun, PythonRunController } from '../usePythonRun';

export interface AnswerQueue {
  draft: string;
  /** Present while `draft` is too long to submit. */
  errorMessage: string | undefined;
  /** The number of submitted lines that the program has not requested yet. */
  queuedCount: number;
  setDraft: (text: string) => void;
  /** Queues each line of `draft` as one answer. */
  submitDraft: () => void;
}

/** Holds what is typed during one run, and sends one line for each input request. */
export function useAnswerQueue(
  { inputRequest, inputRequests }: PythonRun,
  sendInput: PythonRunController['sendInput'],
): AnswerQueue {
  const [draft, setDraft] = useState('');
  const [answers, setAnswers] = useState<string[]>([]);
  const draftLines = draft === '' ? [''] : splitInputLines(draft);

  const requestedAnswer = answers[inputRequests.length - 1];
  useEffect(() => {
    if (inputRequest && requestedAnswer !== undefined) sendInput(requestedAnswer);
  }, [inputRequest, requestedAnswer, sendInput]);

  function findErrorMessage(): string | undefined {
    const excessPasteLength = countCodePoints(draft) - MAX_STDIN_LENGTH;
    if (draftLines.length > 1 && excessPasteLength > 0) {
      return t('run.console.linesTooLong', {
        count: excessPasteLength,
        maxLength: MAX_STDIN_LENGTH,
      });
    }
    const excessLength = Math.max(...draftLines.map(countCodePoints)) - MAX_ANSWER_LENGTH;
    if (excessLength <= 0) return undefined;
    return t('run.console.answerTooLong', { count: excessLength, maxLength: MAX_ANSWER_LENGTH });
  }
  const errorMessage = findErrorMessage();

  function submitDraft(): void {
    if (errorMessage) return;
    setAnswers([...answers, ...draftLines]);
    setDraft('');
  }

  const queuedCount = Math.max(0, answers.length - inputRequests.length);
  return { draft, errorMessage, queuedCount, setDraft, submitDraft };
}

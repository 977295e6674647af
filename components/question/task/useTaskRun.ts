import { useState } from 'react';

import { useQueuedRun, type QueuedRun } from '@/components/python/useQueuedRun';
import type { AnswerResponse } from '@/src/domain/answerEvents';
import { createTaskRequest, reachesGoal, wasInterrupted } from '@/src/python/taskRuns';
import type { RunResult } from '@/src/python/types';

import type { TaskProps } from './taskAnswerState';

export interface TaskRunResult extends Pick<RunResult, 'status' | 'stdout' | 'error'> {
  code: string;
}

export interface TaskRun extends Omit<QueuedRun, 'startRun'> {
  /** The result of the latest answer. Absent for one that was stored before the caller mounted. */
  result: TaskRunResult | undefined;
  /** Runs `code`, which is the program that `response` produces, and submits the graded answer. */
  checkResponse: (response: AnswerResponse, code: string) => void;
}

export function useTaskRun({ task, answerState }: TaskProps): TaskRun {
  const { startRun, ...queuedRun } = useQueuedRun();
  // The previous result stays visible until the next answer is stored, and after a failed write.
  const [resultsByResponse, setResultsByResponse] = useState<Record<string, TaskRunResult>>({});
  const { latestAnswer, submitAnswer } = answerState;

  function checkResponse(response: AnswerResponse, code: string): void {
    startRun(createTaskRequest(code, task), (result) => {
      if (wasInterrupted(result)) return;
      const { status, stdout, error } = result;
      setResultsByResponse((results) => ({
        ...results,
        [JSON.stringify(response)]: { code, status, stdout, error },
      }));
      submitAnswer(response, reachesGoal(result, task));
    });
  }

  return {
    ...queuedRun,
    result: latestAnswer && resultsByResponse[JSON.stringify(latestAnswer.response)],
    checkResponse,
  };
}

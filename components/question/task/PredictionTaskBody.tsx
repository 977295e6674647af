import { useState, type ReactNode } from 'react';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { formatCodeSpan } from '@/src/content/formatCodeSpan';
import type { PredictionTask } from '@/src/content/taskTypes';
import { gradePrediction } from '@/src/domain/prediction';
import { t } from '@/src/i18n/i18n';

import { PredictionField } from './PredictionField';
import { isTaskFinished, type TaskProps } from './taskAnswerState';
import { TaskFeedback } from './TaskFeedback';
import { TaskInput } from './TaskInput';

/** Returns inline Markdown for a prediction that is close to the output without being equal. */
function describeDifference(prediction: string, task: PredictionTask): string | undefined {
  const grade = gradePrediction(prediction, task);
  if (grade === 'incorrect' || prediction === task.expectedOutput) return undefined;
  return grade === 'correct'
    ? t('tasks.prediction.exactOutput', { output: formatCodeSpan(task.expectedOutput) })
    : t(`tasks.prediction.${grade}`);
}

/** Its response is the typed text. It needs no run, because expectedOutput is verified. */
export function PredictionTaskBody(props: TaskProps<PredictionTask>): ReactNode {
  const { task, answerState } = props;
  const response = answerState.latestAnswer?.response;
  const storedPrediction = typeof response === 'string' ? response : undefined;
  const [draft = storedPrediction ?? '', setDraft] = useState<string>();
  const isFinished = isTaskFinished(answerState);
  const finalPrediction = storedPrediction ?? draft.trim();

  function submitDraft(): void {
    answerState.submitAnswer(draft.trim(), gradePrediction(draft, task) === 'correct');
  }

  return (
    <>
      <CodeBlock code={task.code}>
        <TaskInput task={task} />
        {isFinished && (
          <>
            {finalPrediction !== '' && finalPrediction !== task.expectedOutput && (
              <CodeOutput label={t('tasks.output.prediction')} text={finalPrediction} />
            )}
            <CodeOutput label={t('tasks.output.final')} text={task.expectedOutput} />
            <ProgramActions code={task.code} stdin={task.stdin} />
          </>
        )}
      </CodeBlock>
      {!isFinished && <PredictionField value={draft} onChange={setDraft} onSubmit={submitDraft} />}
      <TaskFeedback
        {...props}
        note={storedPrediction && describeDifference(storedPrediction, task)}
      />
    </>
  );
}

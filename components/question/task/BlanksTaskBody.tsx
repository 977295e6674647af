import { useState, type ReactNode } from 'react';

import { CodeOutput } from '@/components/code/CodeOutput';
import { CodePanel } from '@/components/code/CodePanel';
import { ProgramActions } from '@/components/code/ProgramActions';
import { fillGaps } from '@/src/content/gaps';
import type { BlanksTask } from '@/src/content/taskTypes';
import {
  clearGap,
  createFilling,
  getFillingResponse,
  insertToken,
  listGapTokens,
  type Filling,
} from '@/src/domain/filling';
import { t } from '@/src/i18n/i18n';

import { GappedCode } from './GappedCode';
import { RunFeedback } from './RunFeedback';
import { ScrollTarget } from './ScrollTarget';
import { isTaskFinished, type TaskProps } from './taskAnswerState';
import { TaskFeedback } from './TaskFeedback';
import { TaskInput } from './TaskInput';
import { TokenList } from './TokenList';
import { useTaskRun } from './useTaskRun';

/** Its response is the token of each gap. The program runs as soon as every gap is filled. */
export function BlanksTaskBody(props: TaskProps<BlanksTask>): ReactNode {
  const { task, answerState } = props;
  const run = useTaskRun(props);
  const storedFilling = createFilling(task, answerState.latestAnswer?.response);
  const [draftFilling = storedFilling, setDraftFilling] = useState<Filling>();
  const [insertedGapIndex, setInsertedGapIndex] = useState<number>();
  const isFinished = isTaskFinished(answerState);
  const isDisabled = isFinished || answerState.isSaving;
  const finalTokens = getFillingResponse(task, storedFilling) ?? task.answers;
  const filling = isFinished ? createFilling(task, finalTokens) : draftFilling;

  function checkTokens(tokens: string[]): void {
    run.checkResponse(tokens, fillGaps(task.code, tokens));
  }

  function handleTokenPress(tokenIndex: number): void {
    const nextFilling = insertToken(task, filling, tokenIndex);
    setDraftFilling(nextFilling);
    setInsertedGapIndex(filling.selectedGapIndex);
    const tokens = getFillingResponse(task, nextFilling);
    if (tokens) checkTokens(tokens);
  }

  function handleGapPress(gapIndex: number): void {
    run.cancelRun();
    setDraftFilling(clearGap(filling, gapIndex));
  }

  return (
    <>
      <ScrollTarget isActive={isFinished && answerState.isNewAnswer}>
        <CodePanel className="pt-3.5">
          <GappedCode
            code={task.code}
            gapTokens={listGapTokens(task, filling)}
            selectedGapIndex={filling.selectedGapIndex}
            insertedGapIndex={insertedGapIndex}
            isFinished={isFinished}
            isDisabled={isDisabled}
            onGapPress={handleGapPress}
          />
          <TaskInput task={task} />
        </CodePanel>
      </ScrollTarget>
      <TokenList
        tokens={task.tokens}
        filling={filling}
        isFinished={isFinished}
        isDisabled={isDisabled}
        onTokenPress={handleTokenPress}
      />
      {isFinished ? (
        <TaskFeedback {...props}>
          <CodePanel>
            <CodeOutput
              label={t('tasks.output.final')}
              text={task.expectedOutput}
              hasDivider={false}
            />
            <ProgramActions code={fillGaps(task.code, finalTokens)} stdin={task.stdin} />
          </CodePanel>
        </TaskFeedback>
      ) : (
        <RunFeedback
          {...props}
          run={run}
          response={getFillingResponse(task, filling)}
          onCheck={checkTokens}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';

import { CodeOutput } from '@/components/code/CodeOutput';
import { CodePanel } from '@/components/code/CodePanel';
import { OutputComparison } from '@/components/code/OutputComparison';
import { ProgramActions } from '@/components/code/ProgramActions';
import { replaceLine } from '@/src/content/replaceLine';
import type { FaultyLineTask } from '@/src/content/taskTypes';
import { t } from '@/src/i18n/i18n';

import { RepairOptions } from './RepairOptions';
import { RunFeedback } from './RunFeedback';
import { ScrollTarget } from './ScrollTarget';
import { SelectableLines } from './SelectableLines';
import { isTaskFinished, type TaskProps } from './taskAnswerState';
import { TaskFeedback } from './TaskFeedback';
import { TaskInput } from './TaskInput';
import { useTaskRun } from './useTaskRun';

/** Its response is the number of a line that is not the faulty one, or the text of a repair. */
export function FaultyLineTaskBody(props: TaskProps<FaultyLineTask>): ReactNode {
  const { task, answerState } = props;
  const run = useTaskRun(props);
  const response = answerState.latestAnswer?.response;
  const storedRepair = task.repairs.find((repair) => repair === response);
  const rejectedLineNumber = typeof response === 'number' ? response : undefined;
  const [chosenRepair = storedRepair, setChosenRepair] = useState<string>();
  const [hasSelectedFaultyLine, setHasSelectedFaultyLine] = useState(false);
  const isFinished = isTaskFinished(answerState);
  const isChoosingRepair = !isFinished && (hasSelectedFaultyLine || chosenRepair !== undefined);

  function selectLine(lineNumber: number): void {
    if (lineNumber === task.lineNumber) setHasSelectedFaultyLine(true);
    else answerState.submitAnswer(lineNumber, false);
  }

  function checkRepair(repair: string): void {
    if (answerState.isSaving) return;
    setChosenRepair(repair);
    run.checkResponse(repair, replaceLine(task.code, task.lineNumber, repair));
  }

  return (
    <>
      <ScrollTarget isActive={isFinished && answerState.isNewAnswer}>
        <CodePanel>
          <SelectableLines
            task={task}
            selectedLineNumber={isChoosingRepair ? task.lineNumber : rejectedLineNumber}
            isRepaired={isFinished}
            isDisabled={isFinished || isChoosingRepair}
            onSelectLine={selectLine}
          />
          <TaskInput task={task} />
          {isFinished ? (
            <>
              <CodeOutput label={t('tasks.output.repaired')} text={task.expectedOutput} />
              <ProgramActions code={task.solutionCode} stdin={task.stdin} />
            </>
          ) : (
            <OutputComparison
              expectedLabel={t('tasks.output.expected')}
              expectedOutput={task.expectedOutput}
              actualLabel={t('tasks.output.faulty')}
              actualOutput={task.actualOutput}
              errorSummary={task.actualError}
            />
          )}
        </CodePanel>
      </ScrollTarget>
      {isChoosingRepair ? (
        <>
          <RepairOptions
            task={task}
            chosenRepair={chosenRepair}
            isRejected={chosenRepair === storedRepair}
            isNew={hasSelectedFaultyLine}
            onChoose={checkRepair}
          />
          <RunFeedback
            {...props}
            run={run}
            response={chosenRepair}
            isAnswerStale={storedRepair === undefined}
            onCheck={checkRepair}
          />
        </>
      ) : (
        <TaskFeedback
          {...props}
          note={
            rejectedLineNumber === undefined
              ? undefined
              : t('tasks.faultyLine.wrongLine', { lineNumber: rejectedLineNumber })
          }
        />
      )}
    </>
  );
}

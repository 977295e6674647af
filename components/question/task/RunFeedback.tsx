import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeOutput } from '@/components/code/CodeOutput';
import { CodePanel } from '@/components/code/CodePanel';
import { OutputComparison } from '@/components/code/OutputComparison';
import { PreparingNotice, StartFailureNotice } from '@/components/python/RunnerNotices';
import { useRunnerState } from '@/components/python/useRunnerState';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Task } from '@/src/content/taskTypes';
import type { ErrorHint } from '@/src/content/types';
import type { AnswerResponse } from '@/src/domain/answerEvents';
import { t } from '@/src/i18n/i18n';
import { fillHintTemplate, selectErrorHint, shortenHint } from '@/src/python/errorHints';
import { formatErrorSummary } from '@/src/python/errors';
import { removeImplausibleGuess } from '@/src/python/spelling';
import type { PythonError } from '@/src/python/types';
import { useCatalog } from '@/src/services/useCatalog';

import { ScrollTarget } from './ScrollTarget';
import type { TaskProps } from './taskAnswerState';
import { TaskFeedback } from './TaskFeedback';
import type { TaskRun, TaskRunResult } from './useTaskRun';

function PreparingStatus(): ReactNode {
  const isPreparing = useRunnerState() === 'preparing';
  useAnnouncement(isPreparing ? t('run.preparing') : undefined);
  if (!isPreparing) return null;
  return (
    <ScrollTarget className="px-2.5 pb-1">
      <PreparingNotice />
    </ScrollTarget>
  );
}

function summarizeError(error: PythonError): string {
  return formatErrorSummary({ ...error, message: removeImplausibleGuess(error.message) });
}

function GoalPanel({ task, run: { result, isRunning } }: { task: Task; run: TaskRun }): ReactNode {
  const isExecuting = useRunnerState() === 'running' && isRunning;
  const expectedLabel = t('tasks.output.expected');
  return (
    <CodePanel>
      {result ? (
        <OutputComparison
          expectedLabel={expectedLabel}
          expectedOutput={task.expectedOutput}
          actualLabel={t('tasks.output.attempt')}
          actualOutput={result.stdout}
          errorSummary={result.error && summarizeError(result.error)}
          hasDivider={false}
        />
      ) : (
        <CodeOutput label={expectedLabel} text={task.expectedOutput} hasDivider={false} />
      )}
      {isExecuting && (
        <View className="absolute right-3.5 top-3">
          <Spinner isDecorative size="small" />
        </View>
      )}
    </CodePanel>
  );
}

/** Returns the cause of a failed run as inline Markdown. The task's own hint gives the advice. */
function explainFailure(
  { code, status, error }: TaskRunResult,
  errorHints: readonly ErrorHint[],
): string | undefined {
  if (status === 'stopped' || status === 'timeout') return t('tasks.infiniteLoop');
  if (!error) return undefined;
  const query = { ...error, code };
  const hint = selectErrorHint(errorHints, query);
  return hint && fillHintTemplate(shortenHint(hint), query);
}

interface RunFeedbackProps<Response> extends TaskProps {
  run: TaskRun;
  /** The complete answer that the card shows, which may not be stored yet. */
  response: Response | undefined;
  isAnswerStale?: boolean;
  onCheck: (response: Response) => void;
}

/** The TaskFeedback of an unfinished task whose answers run. */
export function RunFeedback<Response extends AnswerResponse>({
  task,
  answerState,
  run,
  response,
  isAnswerStale,
  onCheck,
}: RunFeedbackProps<Response>): ReactNode {
  const { errorHints } = useCatalog();
  const isStored = JSON.stringify(response) === JSON.stringify(answerState.latestAnswer?.response);
  const isIdle = response !== undefined && !run.isRunning && !answerState.isSaving;

  function showSolution(): void {
    run.cancelRun();
    answerState.showSolution();
  }

  return (
    <TaskFeedback
      task={task}
      answerState={{ ...answerState, showSolution }}
      note={run.result && explainFailure(run.result, errorHints)}
      isAnswerStale={isAnswerStale}
    >
      {run.isRunning && <PreparingStatus />}
      {isIdle && run.hasStartFailed && (
        <ScrollTarget>
          <StartFailureNotice onRetry={() => onCheck(response)} />
        </ScrollTarget>
      )}
      {/* A failed write or a cancelled run leaves a complete answer without feedback. */}
      {isIdle && !run.hasStartFailed && !isStored && (
        <Button
          variant="soft"
          size="small"
          icon={Play}
          isIconFilled
          label={t('tasks.check')}
          onPress={() => onCheck(response)}
        />
      )}
      {/* A faultyLine task already shows its goal under the code. */}
      {(task.kind === 'blanks' || run.result) && <GoalPanel task={task} run={run} />}
    </TaskFeedback>
  );
}

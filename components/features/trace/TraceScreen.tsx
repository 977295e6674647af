import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ErrorPage } from '@/components/layout/StatePage';
import { AnswerButton } from '@/components/python/console/AnswerButton';
import { ConsoleHost } from '@/components/python/console/ConsoleHost';
import { useRunConsole, type RunConsole } from '@/components/python/console/useRunConsole';
import { StartFailureNotice } from '@/components/python/RunnerNotices';
import { usePythonRun } from '@/components/python/usePythonRun';
import { useRunnerState } from '@/components/python/useRunnerState';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import type { CaseRun, RunRequest } from '@/src/python/types';
import { useProgramFiles } from '@/src/queries/programFiles';

import { TracePlayer } from './TracePlayer';

/** Most recordings end sooner, and the notice would only flash. */
const NOTICE_DELAY_MS = 300;

function RecordingNotice(): ReactNode {
  const runnerState = useRunnerState();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isVisible) return null;

  return (
    <View className="grow items-center justify-center gap-3">
      <Spinner isDecorative size="large" />
      <Text color="textMuted" className="text-center">
        {t(runnerState === 'running' ? 'trace.recording' : 'run.preparing')}
      </Text>
    </View>
  );
}

function PromptNotice({ runConsole }: { runConsole: RunConsole }): ReactNode {
  return (
    <View className="gap-3">
      <Callout title={t('trace.prompt.title')} icon={Keyboard} tone="info">
        <Text variant="bodySmall">{t('trace.prompt.message')}</Text>
      </Callout>
      <AnswerButton onPress={runConsole.openConsole} />
      <Button
        variant="outline"
        size="small"
        label={t('trace.prompt.showSteps')}
        onPress={runConsole.stopRun}
      />
    </View>
  );
}

function TraceRecording({
  code,
  stdin,
  files,
  recording,
  timeLimitMs,
  caseRun,
  areFilesLoading = false,
}: RunRequest & { caseRun?: CaseRun; areFilesLoading?: boolean }): ReactNode {
  const controller = usePythonRun();
  const runConsole = useRunConsole(controller);
  const { run, startRun } = controller;
  const checkComment = t('trace.checkComment');
  useEffect(() => {
    if (areFilesLoading) return;
    const tracedCase = caseRun && { ...caseRun, checkComment };
    const request = { code, stdin, files, recording, timeLimitMs, tracedCase };
    void startRun({ ...request, isInteractive: !caseRun, maxStepCount: MAX_STEP_COUNT });
  }, [
    startRun,
    code,
    stdin,
    files,
    recording,
    timeLimitMs,
    caseRun,
    checkComment,
    areFilesLoading,
  ]);

  let notice = <RecordingNotice />;
  if (run?.phase === 'startFailed') {
    notice = <StartFailureNotice onRetry={() => void startRun(run.request)} />;
  } else if (runConsole.liveRun) {
    notice = <PromptNotice runConsole={runConsole} />;
  }

  return (
    <ConsoleHost title={t('trace.prompt.title')} runConsole={runConsole}>
      <StackHeader title={t('trace.title')} />
      <TracePlayer code={run?.result?.listing ?? code} run={run?.result && run} notice={notice} />
    </ConsoleHost>
  );
}

function ProgramTraceRecording({
  programId,
  ...request
}: RunRequest & { programId: string }): ReactNode {
  const query = useProgramFiles(programId);
  if (query.isLoadingError) {
    return (
      <>
        <StackHeader title={t('trace.title')} />
        <ErrorPage textKey="common.loadFailed" onRetry={() => void query.refetch()} />
      </>
    );
  }
  return <TraceRecording {...request} files={query.data} areFilesLoading={query.isPending} />;
}

export function TraceScreen({ route }: RootScreenProps<'Trace'>): ReactNode {
  const { programId, stdin = '', ...request } = route.params;
  return (
    <Screen>
      {programId === undefined ? (
        <TraceRecording {...request} stdin={stdin} />
      ) : (
        <ProgramTraceRecording {...request} stdin={stdin} programId={programId} />
      )}
    </Screen>
  );
}

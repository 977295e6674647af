import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { StartFailureNotice } from '@/components/python/RunnerNotices';
import { usePythonRun } from '@/components/python/usePythonRun';
import { useRunnerState } from '@/components/python/useRunnerState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/src/navigation/routes';
import { MAX_STEP_COUNT } from '@/src/python/limits';
import type { RunRequest } from '@/src/python/types';
import { useProgramFiles } from '@/src/queries/programFiles';

import { TraceCode } from './TraceCode';
import { TracePlayer } from './TracePlayer';

function RecordingNotice(): ReactNode {
  const { t } = useTranslation();
  const runnerState = useRunnerState();
  return (
    <View className="grow items-center justify-center gap-3">
      <Spinner isDecorative size="large" />
      <Text color="textMuted" className="text-center">
        {t(runnerState === 'running' ? 'trace.recording' : 'run.preparing')}
      </Text>
    </View>
  );
}

function TraceRecording({ code, stdin, files }: RunRequest): ReactNode {
  const { run, startRun } = usePythonRun();
  useEffect(() => {
    void startRun({ code, stdin, files, maxStepCount: MAX_STEP_COUNT });
  }, [startRun, code, stdin, files]);

  if (run?.result) return <TracePlayer code={code} result={run.result} chunks={run.chunks} />;
  return (
    <>
      <TraceCode code={code} />
      <ScreenScrollView>
        {run?.phase === 'startFailed' ? (
          <StartFailureNotice onRetry={() => void startRun(run.request)} />
        ) : (
          <RecordingNotice />
        )}
      </ScreenScrollView>
    </>
  );
}

function ProgramTraceRecording({
  programId,
  ...request
}: RunRequest & { programId: string }): ReactNode {
  const query = useProgramFiles(programId);
  return (
    <QueryBoundary query={query}>
      {(files) => <TraceRecording {...request} files={files} />}
    </QueryBoundary>
  );
}

export function TraceScreen({ route }: RootScreenProps<'Trace'>): ReactNode {
  const { t } = useTranslation();
  const { code, stdin = '', programId } = route.params;
  return (
    <Screen>
      <StackHeader title={t('trace.title')} />
      {programId === undefined ? (
        <TraceRecording code={code} stdin={stdin} />
      ) : (
        <ProgramTraceRecording code={code} stdin={stdin} programId={programId} />
      )}
    </Screen>
  );
}

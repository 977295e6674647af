import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

function TraceRecording({ code, stdin }: { code: string; stdin: string }): ReactNode {
  const { run, startRun } = usePythonRun();
  useEffect(() => {
    void startRun({ code, stdin, maxStepCount: MAX_STEP_COUNT });
  }, [startRun, code, stdin]);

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

export function TraceScreen({ route }: RootScreenProps<'Trace'>): ReactNode {
  const { t } = useTranslation();
  const { code, stdin = '' } = route.params;
  return (
    <Screen>
      <StackHeader title={t('trace.title')} />
      <TraceRecording code={code} stdin={stdin} />
    </Screen>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import type { Test } from '@/src/content/types';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useOpenAttempt, useTestStatus } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

import { AttemptQuestions } from './AttemptQuestions';

function AttemptPage({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation();
  const { attemptInProgress } = useTestStatus(test);
  const { mutate: openAttempt, isSuccess, isError } = useOpenAttempt();

  // Submit and Discard end the attempt. Its last state stays visible while the screen closes.
  const [attempt, setAttempt] = useState(attemptInProgress);
  if (attemptInProgress && attemptInProgress !== attempt) setAttempt(attemptInProgress);

  useEffect(() => openAttempt(test), [openAttempt, test]);

  if (isError) {
    return (
      <>
        <StackHeader title={t('tests.name', { order: test.order })} />
        <ScreenScrollView>
          <EmptyState
            pose="error"
            title={t('tests.openFailed.title')}
            message={t('tests.openFailed.message')}
          >
            <Button label={t('common.tryAgain')} onPress={() => openAttempt(test)} />
          </EmptyState>
        </ScreenScrollView>
      </>
    );
  }
  if (isSuccess && attempt) return <AttemptQuestions test={test} attempt={attempt} />;
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner size="large" />
    </View>
  );
}

export function TestAttemptScreen({ route }: RootScreenProps<'TestAttempt'>): ReactNode {
  const test = useCatalog().getTest(route.params.testId);
  return (
    <Screen>
      <AttemptPage key={test.id} test={test} />
    </Screen>
  );
}

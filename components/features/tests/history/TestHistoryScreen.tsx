import { useState, type ReactNode } from 'react';

import { ListSkeleton } from '@/components/layout/ListSkeleton';
import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Test } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAttemptHistory, useTestStatuses } from '@/src/queries/testAttempts';

import { AttemptList } from './AttemptList';
import { MAX_CHART_ATTEMPT_COUNT } from './ScoreChartCard';

/** Not a valid slug, so it cannot equal a test id. */
const ALL_TESTS_VALUE = '*';

function FilteredHistory({ attemptedTests }: { attemptedTests: Test[] }): ReactNode {
  const [chipValue, setChipValue] = useState(ALL_TESTS_VALUE);
  const [limit, setLimit] = useState(MAX_CHART_ATTEMPT_COUNT);
  // Deleting the last attempt of the selected test removes its chip, which selects all tests.
  const testId = attemptedTests.find(({ id }) => id === chipValue)?.id ?? null;
  const query = useAttemptHistory(testId, limit);
  return (
    <>
      <ChipRow
        label={t('tests.history.filter')}
        chips={[
          { value: ALL_TESTS_VALUE, label: t('tests.history.allTests') },
          ...attemptedTests.map(({ id, order }) => ({
            value: id,
            label: t('tests.name', { order }),
          })),
        ]}
        value={testId ?? ALL_TESTS_VALUE}
        onChange={(value) => {
          setChipValue(value);
          setLimit(MAX_CHART_ATTEMPT_COUNT);
        }}
      />
      <QueryBoundary
        query={query}
        skeleton={
          <ListSkeleton hasLabel isGrouped headerHeight={242} rowHeight={44} tileWidth={60} />
        }
      >
        {(history) => (
          <AttemptList
            key={history.testId}
            history={history}
            onEndReached={() => {
              if (history.attempts.length === limit) setLimit(2 * limit);
            }}
          />
        )}
      </QueryBoundary>
    </>
  );
}

export function TestHistoryScreen({ navigation }: RootScreenProps<'TestHistory'>): ReactNode {
  const attemptedTests = useTestStatuses()
    .filter(({ summary }) => summary)
    .map(({ test }) => test);
  return (
    <Screen>
      <StackHeader title={t('tests.history.title')} />
      {attemptedTests.length > 0 ? (
        <FilteredHistory attemptedTests={attemptedTests} />
      ) : (
        <StatePage
          pose="empty"
          title={t('tests.history.emptyTitle')}
          message={t('tests.history.emptyMessage')}
        >
          <Button
            label={t('tests.history.chooseTest')}
            onPress={() => navigation.popTo('Tabs', { screen: 'TestsTab' })}
          />
        </StatePage>
      )}
    </Screen>
  );
}

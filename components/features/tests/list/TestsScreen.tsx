import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';

import { HeaderButton } from '@/components/layout/HeaderButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { useRowLimit } from '@/components/layout/useRowLimit';
import { findLastUnknownModuleId, findSuggestedTest } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useTestStatuses } from '@/src/queries/testAttempts';

import { TestCard } from './TestCard';

const MIN_CARD_HEIGHT = 200;

export function TestsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const statuses = useTestStatuses();
  const level = useLearnerLevel();
  const { maxRowCount, showAllRows } = useRowLimit(MIN_CARD_HEIGHT);
  const suggestedStatus = findSuggestedTest(statuses, level);
  const passedCount = statuses.filter(({ isPassed }) => isPassed).length;
  return (
    <Screen hasHeaderGradient>
      <TabHeader
        title={t('common.tabs.TestsTab')}
        caption={t('tests.passedCount', { passedCount, total: statuses.length })}
      >
        <HeaderButton
          icon={ChartLine}
          label={t('tests.history.title')}
          onPress={() => navigation.navigate('TestHistory')}
        />
      </TabHeader>
      <ScreenScrollView scrollEventThrottle={16} onScroll={showAllRows}>
        {statuses.slice(0, maxRowCount).map((status) => (
          <TestCard
            key={status.test.id}
            {...status}
            completedModuleCount={
              status.test.moduleIds.filter((id) => level.completedModuleIds.has(id)).length
            }
            unknownModuleId={findLastUnknownModuleId(status.test, level)}
            isSuggested={status === suggestedStatus}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

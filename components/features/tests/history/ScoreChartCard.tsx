import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { AttemptScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useTestStatuses, type AttemptHistory } from '@/src/queries/testAttempts';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { formatTestSummary } from '../formatters';
import { ScoreChart } from './ScoreChart';

/** More points than this are not distinguishable at a phone's width. */
export const MAX_CHART_ATTEMPT_COUNT = 30;

/** The score difference between the last and the first of `attempts`, unless it is 0. */
function TrendBadge({ attempts }: { attempts: AttemptScore[] }): ReactNode {
  const difference = (attempts.at(-1)?.score ?? 0) - (attempts[0]?.score ?? 0);
  if (difference === 0) return null;
  const count = Math.abs(difference);
  const label = t(difference > 0 ? 'tests.chart.increase' : 'tests.chart.decrease', { count });
  return (
    <View accessible role="img" aria-label={label}>
      {difference > 0 ? (
        <Badge icon={TrendingUp} tone="primary" label={`+${count}`} />
      ) : (
        <Badge icon={TrendingDown} tone="neutral" label={`−${count}`} />
      )}
    </View>
  );
}

export function ScoreChartCard({ history }: { history: AttemptHistory }): ReactNode {
  const isLargeText = useIsLargeText();
  const statuses = useTestStatuses();
  const selectedStatus = statuses.find(({ test }) => test.id === history.testId);
  const attemptCount = (selectedStatus ? [selectedStatus] : statuses).reduce(
    (sum, { summary }) => sum + (summary?.attemptCount ?? 0),
    0,
  );
  const attempts = history.attempts.slice(0, MAX_CHART_ATTEMPT_COUNT).reverse();
  const trendBadge = <TrendBadge attempts={attempts} />;
  return (
    <Card className="gap-2">
      {selectedStatus?.summary ? (
        <ListRow
          title={selectedStatus.test.title}
          detail={formatTestSummary(selectedStatus.summary)}
          leading={isLargeText && trendBadge}
          trailing={!isLargeText && trendBadge}
        />
      ) : (
        <ListRow
          title={t('tests.history.allTests')}
          detail={t('tests.history.allSummary', {
            passedCount: statuses.filter(({ isPassed }) => isPassed).length,
            total: statuses.length,
            count: attemptCount,
          })}
        />
      )}
      <ScoreChart attempts={attempts} />
      {attemptCount > MAX_CHART_ATTEMPT_COUNT && (
        <Text variant="caption" className="text-center">
          {t('tests.chart.latest', { count: MAX_CHART_ATTEMPT_COUNT })}
        </Text>
      )}
    </Card>
  );
}

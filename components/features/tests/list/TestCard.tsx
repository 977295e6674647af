import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { QUESTION_COUNT } from '@/src/domain/testAttempts';
import { getTestAction, type TestStatus } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { formatTestSummary } from '../formatters';
import { PassedBadge } from '../PassedBadge';
import { TestCover } from './TestCover';

function ReadinessBadge({ unknownModuleId }: { unknownModuleId: string | undefined }): ReactNode {
  const catalog = useCatalog();
  if (unknownModuleId === undefined) {
    return <Badge icon={Check} tone="primary" label={t('tests.list.ready')} />;
  }
  const { order } = catalog.getModule(unknownModuleId);
  return <Badge tone="neutral" label={t('tests.list.notReady', { order })} />;
}

interface TestCardProps extends TestStatus {
  completedModuleCount: number;
  /** The last module of the test that the learner does not know yet. */
  unknownModuleId: string | undefined;
  /** Gives this card the screen's one filled button. */
  isSuggested: boolean;
}

/** Memoised, because the list stays mounted under TestAttemptScreen, which writes on every tap. */
export const TestCard = memo(function TestCard(props: TestCardProps): ReactNode {
  const { test, summary, attemptInProgress, isPassed, isSuggested } = props;
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const action = t(`tests.actions.${getTestAction(props)}`);

  const detailLines: string[] = [];
  if (attemptInProgress) {
    const number = attemptInProgress.currentIndex + 1;
    detailLines.push(t('tests.list.inProgress', { number, total: QUESTION_COUNT }));
  }
  if (summary) detailLines.push(formatTestSummary(summary));

  return (
    <Card className="px-0 py-0">
      <TestCover test={test} completedModuleCount={props.completedModuleCount} />
      <View
        className={
          isLargeText
            ? 'gap-3 px-[18px] py-3.5'
            : 'flex-row items-center gap-2 py-3.5 pl-[18px] pr-3.5'
        }
      >
        <View className={mergeClasses('items-start gap-1.5', !isLargeText && 'flex-1')}>
          <Text variant="caption">
            {detailLines.join('\n') || t('tests.list.noAttempts', { total: QUESTION_COUNT })}
          </Text>
          {isPassed ? <PassedBadge /> : <ReadinessBadge unknownModuleId={props.unknownModuleId} />}
        </View>
        <Button
          size="small"
          variant={isSuggested ? 'filled' : 'soft'}
          label={action}
          aria-label={t('tests.list.actionLabel', { action, order: test.order, title: test.title })}
          onPress={() => navigation.navigate('TestAttempt', { testId: test.id })}
        />
      </View>
    </Card>
  );
});

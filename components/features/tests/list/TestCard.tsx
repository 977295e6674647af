import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifficultyBadge } from '@/components/course/DifficultyBadge';
import { DIFFICULTY_TONES } from '@/components/course/difficultyTones';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { getTestAction, QUESTION_COUNT, type TestStatus } from '@/src/domain/testAttempts';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { TONES } from '@/src/theme/tones';

import { formatTestSummary } from '../formatters';
import { PassedBadge } from '../PassedBadge';

interface TestCardProps extends TestStatus {
  /** Gives this card the screen's one filled button. */
  isSuggested: boolean;
}

/** Memoised, because the list stays mounted under TestAttemptScreen, which writes on every tap. */
export const TestCard = memo(function TestCard(props: TestCardProps): ReactNode {
  const { test, summary, attemptInProgress, isPassed, isSuggested } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tone = DIFFICULTY_TONES[test.difficulty];
  const action = t(`tests.actions.${getTestAction(props)}`);

  const detailLines: string[] = [];
  if (attemptInProgress) {
    const number = attemptInProgress.currentIndex + 1;
    detailLines.push(t('tests.list.inProgress', { number, total: QUESTION_COUNT }));
  }
  if (summary) detailLines.push(formatTestSummary(t, summary));

  return (
    <Card className="gap-2">
      <ListRow
        leading={
          <TintedView tone={tone} className="h-11 w-11 items-center justify-center rounded-tile">
            <Text variant="label" font="extrabold" color={TONES[tone].foreground} isScaleLimited>
              {test.order}
            </Text>
          </TintedView>
        }
        title={test.title}
        detail={detailLines.join('\n') || t('tests.list.noAttempts', { total: QUESTION_COUNT })}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <DifficultyBadge difficulty={test.difficulty} />
          {isPassed && <PassedBadge />}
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

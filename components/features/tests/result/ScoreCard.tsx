import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useIsCounting } from '@/components/ui/countUp';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import {
  getScorePercent,
  isPassingScore,
  PASS_SCORE,
  QUESTION_COUNT,
  type AttemptResult,
} from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { playResultHaptic } from '@/src/services/haptics';
import { useCatalog } from '@/src/services/useCatalog';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { PassedBadge } from '../PassedBadge';
import type { ReadingVerb } from './LessonsToRead';
import { ScoreRing } from './ScoreRing';

const NEAR_PASS_SCORE = PASS_SCORE - 2;

export interface ScoreCardProps extends AttemptResult {
  /** True directly after Submit, and false for an attempt opened from History. */
  isNewResult: boolean;
  readingVerb: ReadingVerb;
}

function getOutcome(score: number): 'perfect' | 'passed' | 'nearPass' | 'failed' {
  if (score === QUESTION_COUNT) return 'perfect';
  if (isPassingScore(score)) return 'passed';
  return score >= NEAR_PASS_SCORE ? 'nearPass' : 'failed';
}

export function ScoreCard({
  attempt: { testId, score },
  isBestScore,
  isNewResult,
  readingVerb,
}: ScoreCardProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const test = useCatalog().getTest(testId);
  const isCounting = useIsCounting(isNewResult);
  const isPassed = isPassingScore(score);
  const headline = t(`tests.result.headline.${getOutcome(score)}`);
  const scoreLabel = t('tests.result.scoreLabel', {
    score,
    total: QUESTION_COUNT,
    percent: getScorePercent(score),
  });
  const outcomeText = isPassed
    ? t('tests.passed')
    : t('tests.result.toPass', {
        count: PASS_SCORE - score,
        advice: t(`tests.result.${readingVerb}.advice`),
      });

  useAnnouncement(isNewResult ? `${scoreLabel}. ${outcomeText}` : undefined);
  useEffect(() => {
    if (isNewResult) playResultHaptic(isPassed);
  }, [isNewResult, isPassed]);

  return (
    <Card className="mt-1 items-center gap-1 py-5">
      <View className="mb-2 w-full max-w-[360px] flex-row items-center justify-evenly">
        <View accessible role="img" aria-label={scoreLabel}>
          <ScoreRing score={score} isPassed={isPassed} isCounting={isCounting} />
        </View>
        <Mascot pose={isPassed ? 'success' : 'default'} size={isCompact ? 96 : 132} />
      </View>
      {/* Hidden during the count, whose intermediate values would contradict it. */}
      <View
        className="flex-row flex-wrap items-center justify-center gap-x-2.5 gap-y-1"
        style={{ opacity: isCounting ? 0 : 1 }}
      >
        <Text role="heading" variant="title">
          {headline}
        </Text>
        {isPassed && <PassedBadge />}
      </View>
      <Text variant="caption" className="text-center">
        {isBestScore ? t('tests.result.bestSoFar', { title: test.title }) : test.title}
      </Text>
      {!isPassed && (
        <Text variant="bodySmall" className="mt-1 text-center">
          {outcomeText}
        </Text>
      )}
    </Card>
  );
}

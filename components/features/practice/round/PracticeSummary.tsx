import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { gradeRound, type ItemResult } from '@/src/domain/practiceRound';
import { t } from '@/src/i18n/i18n';
import { useReviewQueue } from '@/src/queries/practice';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { formatNextReview } from '../formatNextReview';
import { ExplanationSheet } from './ExplanationSheet';
import { ResultMarkers } from './ResultMarkers';
import { ResultSection } from './ResultSection';

function NextReviewText(): ReactNode {
  const queue = useReviewQueue();
  return (
    <Text variant="caption">
      {queue.dueCount > 0
        ? t('practice.dueCount', { count: queue.dueCount })
        : formatNextReview(queue)}
    </Text>
  );
}

interface PracticeSummaryProps {
  results: ItemResult[];
  /** The seed of the option order in which the questions were asked. */
  seed: string;
  isRetry: boolean;
  isReview: boolean;
  isPoolExhausted: boolean;
  /** The section between the score and the results. */
  children: ReactNode;
}

export function PracticeSummary({
  results,
  seed,
  isRetry,
  isReview,
  isPoolExhausted,
  children,
}: PracticeSummaryProps): ReactNode {
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const [openResult, setOpenResult] = useState<ItemResult>();
  const correctCount = results.filter(({ isCorrect }) => isCorrect).length;
  const grade = gradeRound(correctCount, results.length);
  const title = t(
    `practice.summary.titles.${isRetry && grade === 'perfect' ? 'corrected' : grade}`,
  );
  const scoreText = t('practice.summary.score', { correctCount, total: results.length });
  useAnnouncement(scoreText);
  return (
    <>
      <ScreenScrollView>
        <Card className="gap-3">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text>{scoreText}</Text>
            </View>
            {!isLargeText && (
              <Mascot
                pose={grade === 'perfect' || grade === 'good' ? 'success' : 'default'}
                size={isCompact ? 76 : 104}
              />
            )}
          </View>
          <ResultMarkers results={results} />
          {isReview && <NextReviewText />}
          {isPoolExhausted && <Text variant="caption">{t('practice.summary.poolExhausted')}</Text>}
        </Card>
        {children}
        <ResultSection results={results} isCorrect={false} onOpen={setOpenResult} />
        <ResultSection results={results} isCorrect onOpen={setOpenResult} />
      </ScreenScrollView>
      {openResult && (
        <ExplanationSheet
          result={openResult}
          seed={seed}
          onDismiss={() => setOpenResult(undefined)}
        />
      )}
    </>
  );
}

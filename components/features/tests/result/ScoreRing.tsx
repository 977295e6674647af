import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getScorePercent, QUESTION_COUNT } from '@/src/domain/testAttempts';

import { formatFraction } from '../formatters';

export function ScoreRing({ score, isPassed }: { score: number; isPassed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressRing
      fraction={score / QUESTION_COUNT}
      size={140}
      strokeWidth={12}
      color={isPassed ? 'primaryGraphic' : 'streakGraphic'}
    >
      <Text variant="display" maxFontSizeMultiplier={1.15}>
        {formatFraction(t, score)}
      </Text>
      <Text variant="labelSmall" font="medium" color="textMuted" isScaleLimited>
        {t('tests.percent', { percent: getScorePercent(score) })}
      </Text>
    </ProgressRing>
  );
}

import type { ReactNode } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { getScorePercent, QUESTION_COUNT } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';

import { formatFraction } from '../formatters';
import { CountUpText } from './CountUpText';

interface ScoreRingProps {
  score: number;
  isPassed: boolean;
  isCounting: boolean;
}

export function ScoreRing({ score, isPassed, isCounting }: ScoreRingProps): ReactNode {
  return (
    <ProgressRing
      fraction={score / QUESTION_COUNT}
      size={140}
      strokeWidth={12}
      color={isPassed ? 'primaryGraphic' : 'streakGraphic'}
      isCounting={isCounting}
    >
      <CountUpText
        target={score}
        isCounting={isCounting}
        formatCount={(count) => formatFraction(count)}
        variant="display"
        maxFontSizeMultiplier={1}
      />
      <CountUpText
        target={score}
        isCounting={isCounting}
        formatCount={(count) => t('tests.percent', { percent: getScorePercent(count) })}
        variant="labelSmall"
        font="medium"
        color="textMuted"
        isScaleLimited
      />
    </ProgressRing>
  );
}

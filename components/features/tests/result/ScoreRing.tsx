import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getScorePercent, isPassingScore, QUESTION_COUNT } from '@/src/domain/testAttempts';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { formatFraction } from '../formatters';

const COUNT_STEP_MS = 30;

/** With `isAnimated`, counts up from 0 to `score`, unless Reduce Motion is on. */
export function ScoreRing({
  score,
  isAnimated,
}: {
  score: number;
  isAnimated: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [displayedScore, setDisplayedScore] = useState(isAnimated && !isMotionReduced ? 0 : score);

  useEffect(() => {
    if (displayedScore >= score) return;
    const timeoutId = setTimeout(() => setDisplayedScore(displayedScore + 1), COUNT_STEP_MS);
    return () => clearTimeout(timeoutId);
  }, [displayedScore, score]);

  return (
    <ProgressRing
      fraction={displayedScore / QUESTION_COUNT}
      size={140}
      strokeWidth={12}
      color={isPassingScore(score) ? 'primaryGraphic' : 'streakGraphic'}
    >
      <Text variant="display" maxFontSizeMultiplier={1.15}>
        {formatFraction(t, displayedScore)}
      </Text>
      <Text
        variant="labelSmall"
        font="medium"
        color="textMuted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {t('tests.percent', { percent: getScorePercent(displayedScore) })}
      </Text>
    </ProgressRing>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MasteryMeter } from '@/components/course/MasteryMeter';
import { ListRow } from '@/components/ui/ListRow';
import type { MasteryLevel } from '@/src/domain/mastery';
import type { ModuleRangeScore } from '@/src/domain/placement';

const STRONG_RATIO = 0.75;
const MIN_STRONG_COUNT = 3;

/** Not getMastery, which needs more answers for a range of modules than a placement has. */
function getRangeMastery({ correctCount, answerCount }: ModuleRangeScore): MasteryLevel {
  const ratio = correctCount / answerCount;
  if (ratio >= STRONG_RATIO && correctCount >= MIN_STRONG_COUNT) return 'strong';
  if (ratio > 0.5) return 'gettingThere';
  return correctCount > 0 ? 'needsWork' : 'new';
}

export function ModuleRangeRow(score: ModuleRangeScore): ReactNode {
  const { firstOrder, lastOrder, correctCount, answerCount } = score;
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('placement.moduleRange', {
        firstOrder,
        lastOrder,
        count: lastOrder - firstOrder + 1,
      })}
      detail={t('placement.rangeScore', { correctCount, answerCount })}
      trailing={<MasteryMeter level={getRangeMastery(score)} />}
    />
  );
}

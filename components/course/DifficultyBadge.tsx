import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Difficulty } from '@/src/content/types';

import { DIFFICULTY_TONES } from './difficultyTones';

export function DifficultyBadge({ difficulty }: { difficulty: Difficulty }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.difficulty.${difficulty}`)} tone={DIFFICULTY_TONES[difficulty]} />;
}

import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { Difficulty } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

import { DIFFICULTY_TONES } from './difficultyTones';

export function DifficultyBadge({ difficulty }: { difficulty: Difficulty }): ReactNode {
  return <Badge label={t(`common.difficulty.${difficulty}`)} tone={DIFFICULTY_TONES[difficulty]} />;
}

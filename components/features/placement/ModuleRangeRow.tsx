import type { ReactNode } from 'react';

import { MasteryRow } from '@/components/course/MasteryRow';
import type { ModuleRangeScore } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';

export function ModuleRangeRow({ firstOrder, lastOrder, mastery }: ModuleRangeScore): ReactNode {
  return (
    <MasteryRow
      title={t('placement.moduleRange', {
        firstOrder,
        lastOrder,
        count: lastOrder - firstOrder + 1,
      })}
      mastery={mastery}
    />
  );
}

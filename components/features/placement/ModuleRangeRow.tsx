import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MasteryRow } from '@/components/course/MasteryRow';
import type { ModuleRangeScore } from '@/src/domain/placement';

export function ModuleRangeRow({ firstOrder, lastOrder, mastery }: ModuleRangeScore): ReactNode {
  const { t } = useTranslation();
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

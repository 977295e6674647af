import type { ReactNode } from 'react';

import { CoverTile } from '@/components/course/Cover';
import { formatMasteryScore, MasteryRow } from '@/components/course/MasteryRow';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { getCourseMastery, listTopicChanges } from '@/src/domain/courseMastery';
import type { MasteryAnswer } from '@/src/domain/mastery';
import type { PracticeItem } from '@/src/domain/practiceItems';
import { t } from '@/src/i18n/i18n';
import { useCourseMastery } from '@/src/queries/mastery';
import { useCatalog } from '@/src/services/useCatalog';

interface MasteryChangesProps {
  items: PracticeItem[];
  /** The answers from before the round. */
  initialAnswers: MasteryAnswer[];
}

export function MasteryChanges({ items, initialAnswers }: MasteryChangesProps): ReactNode {
  const catalog = useCatalog();
  const courseMastery = useCourseMastery();
  const changes = listTopicChanges(
    catalog,
    items.map(({ lessonId }) => lessonId),
    getCourseMastery(catalog.lessons, initialAnswers),
    courseMastery,
  );
  if (changes.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('practice.summary.levelSection')} />
      <ListCard>
        {changes.map(({ title, module, mastery, previousLevel }) => (
          <MasteryRow
            key={title}
            title={title}
            mastery={mastery}
            leading={<CoverTile module={module} />}
            detail={
              previousLevel === mastery.level || previousLevel === 'new'
                ? undefined
                : t('practice.summary.changedLevel', {
                    score: formatMasteryScore(mastery),
                    level: t(`practice.mastery.levels.${previousLevel}`),
                  })
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" className="px-1">
        {t('practice.mastery.explanation')}
      </Text>
    </>
  );
}

import type { ReactNode } from 'react';

import { ContinueButton } from '@/components/lesson/ContinueButton';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Guide } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

import { GuideRow } from './GuideRow';

/** The next guide or lesson replaces this screen, so Back returns to where the guide was opened. */
export function GuideEnding({ guide }: { guide: Guide }): ReactNode {
  const navigation = useRootNavigation();
  const { guides } = useCatalog();
  const { nextLesson } = useLearnerLevel();
  const nextGuide = guides.find(({ order }) => order > guide.order);
  return (
    <>
      {nextGuide && (
        <>
          <SectionLabel label={t('reference.guide.nextGuide')} />
          <ListCard>
            <GuideRow
              guide={nextGuide}
              onPress={() => navigation.replace('Guide', { guideId: nextGuide.id })}
            />
          </ListCard>
        </>
      )}
      <SectionLabel label={t('reference.guide.backToCourse')} />
      <ContinueButton
        nextLesson={nextLesson}
        onOpenLesson={(lessonId) => navigation.replace('Lesson', { lessonId })}
      />
    </>
  );
}
